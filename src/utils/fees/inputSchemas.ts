import * as v from 'valibot';
import { getLimit } from '../law/lawData';
import { LATEST_LAW_VERSION, LAW_VERSIONS, type LawVersion } from '../law/lawVersions';

// The message of each check in an input schema is a key of the `errors` catalog, never display text.

export const MAXIMUM_VALUE_CENTS = getLimit('maximumValueCents', LATEST_LAW_VERSION);
export const MAXIMUM_CLIENT_COUNT = 30;
export const MAXIMUM_REPETITION_COUNT = 999;
export const MINIMUM_FEE_RATE = 0.1;
export const MAXIMUM_FEE_RATE = 3;
const MAXIMUM_PAGE_COUNT = 99_999;

/** What every calculation needs besides its input. `vatRate` is a fraction such as 0.19. */
export type CalculationOptions = { lawVersion: LawVersion; vatRate: number };

/** True if `value` has at most `decimalCount` decimals, allowing for floating-point error. */
export function hasAtMostDecimals(value: number, decimalCount: number): boolean {
  return Number(value.toFixed(decimalCount)) === value;
}

/** A boolean that defaults to false. */
export const flagSchema = v.optional(v.boolean(), false);

export const lawVersionSchema = v.picklist(LAW_VERSIONS);

export const vatRateSchema = v.pipe(
  v.number(),
  v.minValue(0, 'negative'),
  v.maxValue(1, 'percentAboveMaximum'),
  v.check(rate => hasAtMostDecimals(rate, 4), 'tooManyDecimals'),
);

export const countSchema = v.pipe(
  v.number(),
  v.integer('notWholeNumber'),
  v.minValue(0, 'negative'),
);

/** A value in dispute: above 0 and within the statutory cap. */
export const valueCentsSchema = v.pipe(
  countSchema,
  v.minValue(1, 'valueNotPositive'),
  v.maxValue(MAXIMUM_VALUE_CENTS, 'valueAboveMaximum'),
);

/** Any other amount, which may be 0. */
export const amountCentsSchema = v.pipe(
  countSchema,
  v.maxValue(MAXIMUM_VALUE_CENTS, 'amountAboveMaximum'),
);

export const feeRateSchema = v.pipe(
  v.number(),
  v.minValue(MINIMUM_FEE_RATE, 'feeRateOutOfRange'),
  v.maxValue(MAXIMUM_FEE_RATE, 'feeRateOutOfRange'),
  v.check(rate => hasAtMostDecimals(rate, 3), 'tooManyRateDecimals'),
);

export const clientCountSchema = v.pipe(
  countSchema,
  v.minValue(1, 'clientCountOutOfRange'),
  v.maxValue(MAXIMUM_CLIENT_COUNT, 'clientCountOutOfRange'),
);

export const hearingCountSchema = v.pipe(
  countSchema,
  v.maxValue(MAXIMUM_REPETITION_COUNT, 'tooManyHearings'),
);

export const pageCountSchema = v.pipe(countSchema, v.maxValue(MAXIMUM_PAGE_COUNT, 'tooManyPages'));

export const percentSchema = v.pipe(
  v.number(),
  v.minValue(0, 'negative'),
  v.maxValue(100, 'percentAboveMaximum'),
  v.check(percent => hasAtMostDecimals(percent, 2), 'tooManyDecimals'),
);
