import type { civilErrors as german } from '../de/civilErrors';

export const civilErrors: typeof german = {
  businessFeeRateOutOfRange: 'The business fee rate must be between 0,5 and 2,5.',
  quotaAboveOne: 'The share cannot exceed 100 %.',
  quotaDenominatorOutOfRange: 'The denominator must be between 1 and 30.000.000.',
  tooManyInstances: 'At most 12 instances are possible.',
  noStage: 'Please choose out-of-court work, a payment order or an instance.',
  outOfCourtWithoutLawyer: 'Out-of-court work requires a lawyer on your side.',
  awardedValueAboveValue: 'The awarded value cannot exceed the out-of-court value.',
  onlineProcedureUnavailable:
    'The online procedure has existed only since 23 December 2025. Please choose the 2025 fee law for the court.',
  onlineValueAboveMaximum:
    'The online procedure is open only to money claims up to 10.000 € (§ 1122 Abs. 2 ZPO).',
  remittalWithoutEarlierInstance:
    'A case can be remitted only to an instance that has already heard it.',
  instanceOutOfOrder: 'Without a remittal, only a higher instance can follow.',
  settledValueAboveValue:
    'The settled value cannot exceed the value of the instance. Claims that are not pending belong in the additional value.',
  terminationBeforeGroundsUnavailable:
    'Only a newly lodged appeal can end before its grounds are filed.',
  rejectionOrderOutsideAppeal:
    'A rejection order under § 522 Abs. 2 ZPO is possible only on appeal (Berufung).',
  substituteInRevision: 'A substitute lawyer is not possible in an appeal on points of law.',
  lawVersionGoesBackwards: 'This stage cannot fall under an older fee law than the one before it.',
  settlementCheckWithoutInstance: 'The settlement check needs at least one instance.',
};
