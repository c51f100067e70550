import type { pro as german } from '../de/pro';

export const pro: typeof german = {
  feature: {
    criminal: 'Criminal and regulatory matters',
    settlementCheck: 'Settlement check',
    customInvoice: 'Custom invoice',
    extraSettlementValue: 'Additional settlement value',
    legalAid: 'Legal aid',
    inputTaxDeduction: 'Input tax deduction',
    substitute: 'Substitute lawyer',
    extensiveEvidence: 'Additional fee and more than three hearings',
    remittal: 'Remittal',
    travel: 'Travel costs',
    paymentOrder: 'Payment order',
    labourCourt: 'Labour court',
    onlineProcedure: 'Online procedure',
    olderLaw: 'Older fee law',
    schedules: 'VV RVG and KV GKG',
  },
  unlock: 'Unlock PRO',
  removeOptions: 'Remove options',
  removeOptionsTitle: 'Remove PRO options?',
  removeOptionsMessage: 'Your entries for these options will be discarded: {{features}}.',
  removeDefaultLawMessage: 'The default in Settings also changes to the current fee law.',
  lockedDraftTitle: 'This draft uses PRO',
  lockedDraftMessage:
    'It contains: {{features}}. Unlock PRO, or remove these options; the total may change as a result.',
  lockedMessage: 'This function is part of PRO. Your entries and saved calculations are kept.',
};
