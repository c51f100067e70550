import * as v from 'valibot';
import { feeRateSchema, valueCentsSchema } from '../inputSchemas';

export const simpleInputSchema = v.strictObject({
  disputeValueCents: valueCentsSchema,
  feeRate: feeRateSchema,
  hasLegalAid: v.optional(v.boolean(), false),
});

export type SimpleInput = v.InferOutput<typeof simpleInputSchema>;
