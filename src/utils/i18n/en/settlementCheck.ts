import type { settlementCheck as german } from '../de/settlementCheck';

export const settlementCheck: typeof german = {
  open: {
    fromCase: 'Use the current case',
    fromCaseDescription: 'Value {{value}}, with all its entries',
    continueDraft: 'Continue the last check',
    blank: 'Start blank',
    blankDescription: 'One instance, two lawyers',
  },
  role: 'Client',
  roles: {
    plaintiff: 'Plaintiff',
    defendant: 'Defendant',
  },
  offer: 'Offer',
  offerPlaceholder: 'Amount',
  winProbability: 'Chance of winning',
  ownCostQuota: 'Own cost quota',
  fraction: 'About {{percent}}',
  eachBearsOwnCosts: 'Each side bears its own costs',
  costRule: 'Costs if settled',
  eachBearsOwnCostsShort: 'Each side bears its own',
  claim: 'Claim',
  claimPlaceholder: 'Same as the value',
  claimHint: 'What the defendant pays if the plaintiff wins in full',
  entries: 'Entries',
  caption: {
    costs: {
      plaintiff: 'Costs only, for the plaintiff',
      defendant: 'Costs only, for the defendant',
    },
    net: {
      plaintiff: 'Result after costs, for the plaintiff',
      defendant: 'Result after costs, for the defendant',
    },
  },
  verdict: {
    costs: {
      settlement: 'Settlement cheaper',
      judgment: 'Judgment cheaper',
      tie: 'Costs are the same',
    },
    net: {
      settlement: 'Settlement better',
      judgment: 'Judgment better',
      tie: 'Both are equivalent',
    },
  },
  enterValue: 'Please enter the value in dispute.',
  enterOffer: 'Please add the offer.',
  withoutOffer: 'Without an offer, only costs count.',
  judgment: 'Judgment',
  expectedJudgment: 'Judgment (expected)',
  settlement: 'Settlement',
  costsNote: 'Costs {{amount}}',
  breakEvenOffer: {
    plaintiff: 'Worth settling from {{amount}}.',
    defendant: 'Worth settling up to {{amount}}.',
  },
  negativeBreakEvenOffer: {
    plaintiff: 'Worth settling even for no payment.',
    defendant: 'Not worth settling at any amount.',
  },
  breakEvenProbability: {
    costs: {
      judgmentAbove: 'Above a {{percent}} chance of winning, the judgment costs less.',
      settlementBelow: 'Below a {{percent}} chance of winning, the settlement costs less.',
      settlementAlwaysBetter: 'The settlement costs less at any chance of winning.',
      judgmentAlwaysBetter: 'The judgment costs less at any chance of winning.',
      none: 'Both cost the same at any chance of winning.',
    },
    net: {
      judgmentAbove: 'Above a {{percent}} chance of winning, the judgment is better.',
      settlementBelow: 'Below a {{percent}} chance of winning, the settlement is better.',
      settlementAlwaysBetter: 'The settlement is better at any chance of winning.',
      judgmentAlwaysBetter: 'The judgment is better at any chance of winning.',
      none: 'Both are equivalent at any chance of winning.',
    },
  },
  contraryCosts: {
    settlement:
      'On costs alone, the settlement would be {{amount}} cheaper. With the payment, the judgment comes out ahead.',
    judgment:
      'On costs alone, the judgment would be {{amount}} cheaper. With the payment, the settlement comes out ahead.',
  },
  chart: {
    title: {
      costs: 'Costs by chance of winning',
      net: 'Result by chance of winning',
    },
    description:
      'Chart. Judgment: {{lost}} at 0 %, {{judgment}} at {{percent}} and {{won}} at a 100 % chance of winning. Settlement: always {{settlement}}.',
  },
  burdens: {
    title: 'The client’s costs',
    lost: 'If lost',
    won: 'If won',
    settled: 'If settled',
    difference: {
      settlement: 'Settlement costs less by',
      judgment: 'Judgment costs less by',
      tie: 'Difference',
    },
  },
  net: {
    title: 'Result after costs',
    expectedPayment: 'Expected payment',
    expectedCosts: 'Expected costs',
    judgmentResult: 'Result of a judgment',
    settlementResult: 'Result of settling',
    settlementPayment: 'Settlement payment',
    settlementCosts: 'Settlement costs',
    difference: {
      settlement: 'Advantage of settling',
      judgment: 'Advantage of a judgment',
      tie: 'Difference',
    },
  },
  case: {
    title: 'The case assumed',
    hint: 'Set further instances and options under “Civil”, and open the check from there.',
    problem: 'The case does not fit your entries',
    problemRemedy: 'To change that, edit the case under “Civil” and use it here again.',
    openEnding: 'Judgment or settlement',
    value: 'Value {{value}}',
    hearings_one: '1 hearing',
    hearings_other: '{{count}} hearings',
    businessFee: 'Business fee {{rate}}',
    awardedValue: 'Awarded on {{value}} if won',
    outlays: 'Court outlays {{amount}}',
    court: 'Procedure',
    side: {
      own: 'Own side',
      opponent: 'Opposing side',
    },
    withLawyer: 'With a lawyer',
    withoutLawyer: 'Without a lawyer',
    persons: '{{personCount}} persons',
  },
  exclusions: 'Interest, the opponent’s insolvency and further appeals are not included.',
};
