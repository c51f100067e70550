import * as v from 'valibot';
import { calculationEntries } from '../calculationEntries';
import { feeRateSchema, flagSchema, valueCentsSchema } from '../inputSchemas';

export const simpleInputSchema = v.strictObject({
  disputeValueCents: valueCentsSchema,
  feeRate: feeRateSchema,
  hasLegalAid: flagSchema,
});

export type SimpleInput = v.InferOutput<typeof simpleInputSchema>;

export const simpleCalculationSchema = v.strictObject({
  kind: v.literal('simple'),
  ...calculationEntries,
  input: simpleInputSchema,
});
