import type { about as german } from '../de/about';

export const about: typeof german = {
  title: 'About Streitwerk',
  appName: 'Streitwerk',
  tagline: 'Lawyers’ fees and court costs under the RVG and GKG',
  version: 'Version',
  lawStatus: 'Law as of',
  disclaimerTitle: 'Not legal advice',
  disclaimer:
    'The results are calculations based on your entries, not legal advice. Check them before you bill or file an application.',
  authorship:
    'The help texts and the summaries of VV RVG and KV GKG were written by an AI language model. No lawyer has reviewed them; the wording of the statute prevails.',
  privacy: {
    title: 'Privacy',
    headline: 'Streitwerk collects no data',
    summary:
      'There is no account, no server, no advertising and no analytics. The app sends nothing to its publisher.',
    section: {
      storage: {
        title: 'Storage on the device',
        text: 'Your entries, saved calculations, settings and purchase status are kept in the app’s storage on this device. A calculation leaves the app only when you share or copy it.',
      },
      backup: {
        title: 'No backup',
        text: 'Saved calculations are not backed up, not even in the device’s cloud backup. They are lost if you lose or change the device. Share important calculations as text into your file.',
      },
      deletion: {
        title: 'Deletion',
        text: 'You delete single calculations in Saved. Uninstalling the app deletes all entries, calculations and settings.',
      },
      billing: {
        title: 'Store purchases',
        text: 'Your device’s store handles the purchase of PRO under its own privacy terms. The app asks the store for the price and the purchase status, also at launch, and keeps a purchase identifier and the times of the trial. It receives neither your name nor your payment details.',
      },
      blockStore: {
        title: 'The trial on Android',
        text: 'So that the trial runs only once, the app keeps its start time in the Block Store of Google Play services. If Google Backup is on, that time can outlast a reinstallation and move to a new device with the backup.',
      },
    },
    contact: 'Privacy contact',
    policyUrl: 'This statement online',
  },
  licenses: {
    title: 'Licences',
    introduction: 'Streitwerk contains these open-source libraries and fonts.',
  },
  imprint: {
    title: 'Impressum',
    introduction: 'Legal notice under § 5 DDG',
  },
  publisher: {
    name: 'Publisher',
    legalForm: 'Legal form',
    representative: 'Represented by',
    address: 'Address',
    email: 'Email',
    phone: 'Phone',
    registerEntry: 'Register entry',
    vatId: 'VAT ID',
  },
};
