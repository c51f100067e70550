import * as v from 'valibot';
import { amountCentsSchema, countSchema, flagSchema, valueCentsSchema } from '../inputSchemas';

export const MAXIMUM_CLAIM_COUNT = 30;
const MAXIMUM_MONTH_COUNT = 999;

const monthlyEntries = {
  monthlyCents: valueCentsSchema,
  /** The months in dispute, if they are limited. Counts only below the statutory period. */
  disputedMonthCount: v.optional(
    v.pipe(
      countSchema,
      v.minValue(1, 'monthCountOutOfRange'),
      v.maxValue(MAXIMUM_MONTH_COUNT, 'monthCountOutOfRange'),
    ),
  ),
};

export const disputeValueInputSchema = v.variant('kind', [
  /** `monthlyCents` is the net rent with any flat-rate service charges. */
  v.strictObject({ kind: v.literal('eviction'), ...monthlyEntries }),
  /** `monthlyCents` is the difference in rent. */
  v.strictObject({ kind: v.literal('rentIncrease'), ...monthlyEntries }),
  v.strictObject({ kind: v.literal('rentReduction'), ...monthlyEntries }),
  /** `monthlyCents` is the gross pay. */
  v.strictObject({ kind: v.literal('dismissal'), ...monthlyEntries }),
  v.strictObject({
    kind: v.literal('recurringPayments'),
    /** `employment` is before a labour court; `publicLaw` is civil service and social law. */
    area: v.picklist(['civil', 'employment', 'publicLaw']),
    ...monthlyEntries,
    /** Amounts due when the action is filed. */
    arrearsCents: v.optional(amountCentsSchema, 0),
  }),
  v.strictObject({
    kind: v.literal('severalClaims'),
    claimsCents: v.pipe(
      v.array(valueCentsSchema),
      v.minLength(1, 'claimCountOutOfRange'),
      v.maxLength(MAXIMUM_CLAIM_COUNT, 'claimCountOutOfRange'),
    ),
  }),
  v.strictObject({
    kind: v.literal('counterclaim'),
    claimCents: valueCentsSchema,
    counterclaimCents: valueCentsSchema,
    isSameSubject: flagSchema,
  }),
]);

export type DisputeValueInput = v.InferOutput<typeof disputeValueInputSchema>;
