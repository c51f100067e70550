import * as v from 'valibot';
import { calculationEntries } from '../calculationEntries';
import { feeRateSchema, valueCentsSchema } from '../inputSchemas';

export const simpleInputSchema = v.strictObject({
  disputeValueCents: valueCentsSchema,
  feeRate: feeRateSchema,
  hasLegalAid: v.optional(v.boolean(), false),
});

export type SimpleInput = v.InferOutput<typeof simpleInputSchema>;

export const simpleCalculationSchema = v.strictObject({
  kind: v.literal('simple'),
  ...calculationEntries,
  input: simpleInputSchema,
});
