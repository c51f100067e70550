import type { paywall as german } from '../de/paywall';

export const paywall: typeof german = {
  headline: 'Every fee.\nEvery instance.',
  tagline: 'Buy once. No subscription, no account.',
  ownedTagline: 'Thank you for your purchase.',
  benefit: {
    criminal: 'Criminal and regulatory matters',
    settlementCheck: 'Settlement check',
    civil: 'Civil litigation in full',
    procedures: 'Further procedures',
    customInvoice: 'Custom invoice',
    olderLaw: 'Older fee law',
    schedules: 'VV RVG and KV GKG',
    help: 'Help on PRO',
  },
  description: {
    criminal: 'Private and appointed counsel, confiscation',
    settlementCheck: 'Judgment or settlement, with break-even',
    customInvoice: 'Combine fees yourself',
    olderLaw: 'For instructions before 2021',
    schedules: 'Every number, searchable',
    help: 'Explanations of every PRO function',
  },
  startTrial: 'Start trial',
  purchase: 'Unlock permanently',
  restore: 'Restore purchase',
  trialTerms:
    'The trial is free and ends by itself after {{dayCount}} days. After that the PRO functions are locked; your saved calculations stay readable.',
  trialStarted: 'Your trial has started',
  unlocked: 'PRO is unlocked',
  trialDaysLeft: 'Trial: {{dayCount}} days left',
  trialLastDay: 'Trial: last day',
  trialRunning: 'It ends by itself. Saved PRO calculations stay readable afterwards.',
  notice: {
    owned: {
      title: 'PRO is unlocked permanently',
      message: 'Every function is available to you, offline too.',
    },
    trialUsed: {
      title: 'Your trial has ended',
      message: 'Each store account has one trial. Saved PRO calculations stay readable.',
    },
    pending: {
      title: 'The purchase is not confirmed yet',
      message: 'PRO unlocks as soon as the store reports the payment or approval.',
    },
    disconnected: {
      title: 'You are offline',
      message: 'You need a connection to start the trial, buy or restore.',
    },
    offline: {
      title: 'Store not reachable, try again',
      message: 'Check your internet connection.',
    },
    timeout: {
      title: 'The store is not responding',
      message: 'A purchase that you have already paid for is not lost.',
    },
    failed: {
      title: 'The request failed',
      message: 'Check that you are signed in to the store.',
    },
    refused: {
      title: 'The store declined the purchase',
      message: 'Check the payment method and purchase restrictions of your store account.',
    },
    cancelled: {
      title: 'Cancelled',
      message: 'You have not been charged.',
    },
    nothingToRestore: {
      title: 'No purchase found',
      message: 'Sign in to the store with the account that bought PRO.',
    },
  },
};
