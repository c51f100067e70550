import * as v from 'valibot';
import {
  amountCentsSchema,
  countSchema,
  hasAtMostDecimals,
  MAXIMUM_REPETITION_COUNT,
} from '../inputSchemas';

const MAXIMUM_DISTANCE_KM = 20_000;
const MAXIMUM_ABSENCE_HOURS = 999;
const MAXIMUM_TRIP_EXPENSE_CENTS = 10_000_000;

const tripExpenseCentsSchema = v.optional(
  v.pipe(amountCentsSchema, v.maxValue(MAXIMUM_TRIP_EXPENSE_CENTS, 'tripExpenseAboveMaximum')),
  0,
);

/** Distance, duration and the net amounts are per trip; `distanceKm` is the round trip. */
export const travelInputSchema = v.strictObject({
  tripCount: v.optional(
    v.pipe(
      countSchema,
      v.minValue(1, 'tripCountOutOfRange'),
      v.maxValue(MAXIMUM_REPETITION_COUNT, 'tripCountOutOfRange'),
    ),
    1,
  ),
  mode: v.optional(v.picklist(['car', 'other']), 'car'),
  absenceHours: v.pipe(
    v.number(),
    v.minValue(0, 'negative'),
    v.maxValue(MAXIMUM_ABSENCE_HOURS, 'absenceAboveMaximum'),
  ),
  distanceKm: v.optional(
    v.pipe(
      v.number(),
      v.minValue(0, 'negative'),
      v.maxValue(MAXIMUM_DISTANCE_KM, 'distanceAboveMaximum'),
      v.check(distanceKm => hasAtMostDecimals(distanceKm, 2), 'tooManyDecimals'),
    ),
    0,
  ),
  fareCents: tripExpenseCentsSchema,
  overnightCents: tripExpenseCentsSchema,
  incidentalCents: tripExpenseCentsSchema,
});

export type TravelInput = v.InferOutput<typeof travelInputSchema>;
