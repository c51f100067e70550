import type { settings as german } from '../de/settings';

export const settings: typeof german = {
  status: {
    free: {
      title: 'Basic version',
      message: 'Try PRO free for {{dayCount}} days',
    },
    trial: {
      title: 'PRO trial',
    },
    trialExpired: {
      title: 'Basic version',
      message: 'Trial ended. Unlock PRO',
    },
    pro: {
      title: 'Streitwerk PRO',
      message: 'Unlocked permanently',
    },
  },
  defaults: 'Defaults for calculations',
  currentLaw: 'Always current',
  vat: {
    label: 'VAT',
    hint: 'Saved calculations keep the fee law and the VAT rate that they were saved with.',
    other: 'Other',
    sheetTitle: 'Other VAT rate',
    field: 'VAT rate',
    placeholder: 'e.g. 7,5',
    current: '{{percent}} applies until you set a new rate.',
    apply: 'Set rate',
  },
  display: 'Display',
  theme: {
    label: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: {
    label: 'Language',
    system: 'System',
    de: 'Deutsch',
    en: 'English',
  },
  information: 'Information',
  helpLibrary: 'Help and explanations',
  about: 'About Streitwerk',
};
