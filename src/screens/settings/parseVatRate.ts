import { vatRateSchema } from '../../utils/fees/inputSchemas';
import { createFieldReader } from '../../utils/forms/fieldReader';
import { type FieldError, validateForm } from '../../utils/forms/formResult';

/** Converts a typed percentage such as `7,5` to the rate 0.075. The rate is null on an error. */
export function parseVatRate(percentText: string): { vatRate: number | null; error?: FieldError } {
  const reader = createFieldReader();
  const percent = reader.read('decimal', '', percentText);
  // A percentage has at most two decimals; going through basis points avoids a binary remainder.
  const candidate = percent === undefined ? undefined : Math.round(percent * 100) / 10_000;
  const { calculation: vatRate, errors } = validateForm(vatRateSchema, candidate, reader.errors);
  return { vatRate, error: errors[''] };
}
