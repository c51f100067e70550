import type { criminalErrors as german } from '../de/criminalErrors';

export const criminalErrors: typeof german = {
  defenceStageRequired: 'Please choose at least one stage.',
  criminalCourtRequired: 'Please choose the court of first instance.',
  fineRequired: 'Please enter the amount of the fine.',
  noRegulatoryAppeal: 'Regulatory proceedings have no appeal on the facts, only a legal complaint.',
  defenceStagesOutOfOrder: 'Each stage is possible only once and in procedural order.',
  defenceLawVersionGoesBack: 'A later stage cannot be billed under older fee law.',
  moreLongDaysThanDays: 'There are more long days than trial days.',
  moreDayFeesThanDays: 'There are more daily amounts than hearings.',
  notDefenceFeeCode: 'This number is not in Part 4 or 5 of the fee schedule.',
  midpointPercentAboveMaximum: 'At most 200 % of the midpoint is possible.',
  defenceFeeOutOfRange: 'The amount must be within the fee range: {{expected}}.',
};
