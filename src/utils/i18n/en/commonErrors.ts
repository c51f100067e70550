import type { commonErrors as german } from '../de/commonErrors';

export const commonErrors: typeof german = {
  required: 'Please enter a value.',
  incomplete: 'The number is incomplete. Please add the missing digits.',
  tooLong: 'The entry can be at most 30 characters long.',
  negative: 'Negative values are not possible.',
  exponent: 'Please write the number out, without an exponent.',
  invalidCharacter: '“{{character}}” does not belong in a number.',
  misplacedSeparator: 'A separator is in the wrong position. Example: 1.234,50',
  ambiguousComma: 'Ambiguous: do you mean {{grouped}} or {{decimal}}?',
  tooManyDecimals: 'Please enter at most two decimal places.',
  tooManyRateDecimals: 'Please enter at most three decimal places.',
  notWholeNumber: 'Please enter a whole number.',
  valueNotPositive: 'The value must be above 0 €.',
  valueAboveMaximum:
    'The law caps the value at 30 million euros (§ 22 Abs. 2 RVG, § 39 Abs. 2 GKG).',
  amountAboveMaximum: 'The amount can be at most 30.000.000 €.',
  feeRateOutOfRange: 'The fee rate must be between 0,1 and 3,0.',
  percentAboveMaximum: 'More than 100 % is not possible.',
  clientCountOutOfRange: 'From 1 to 30 people are possible.',
  tooManyHearings: 'At most 999 hearings are possible.',
  tooManyPages: 'At most 99.999 pages are possible.',
  tripCountOutOfRange: 'From 1 to 999 trips are possible.',
  distanceAboveMaximum: 'At most 20.000 km per trip are possible.',
  absenceAboveMaximum: 'At most 999 hours per trip are possible.',
  tripExpenseAboveMaximum: 'At most 100.000 € per trip is possible.',
};
