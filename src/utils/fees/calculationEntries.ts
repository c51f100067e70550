import * as v from 'valibot';
import { lawVersionSchema, vatRateSchema } from './inputSchemas';

const STANDARD_VAT_RATE = 0.19;

/** The entries that a calculation schema has beside `kind` and `input`. */
export const calculationEntries = {
  lawVersion: lawVersionSchema,
  vatRate: v.optional(vatRateSchema, STANDARD_VAT_RATE),
};
