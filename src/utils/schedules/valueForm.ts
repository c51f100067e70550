import * as v from 'valibot';
import { valueCentsSchema } from '../fees/inputSchemas';
import { createFieldReader } from '../forms/fieldReader';
import { type FieldError, validateForm } from '../forms/formResult';

const valueFormSchema = v.object({ valueCents: valueCentsSchema });

type ParsedValue = { valueCents: number | null; error: FieldError | undefined };

/** Reads a value field under the same rules as the calculators. */
export function parseValueText(text: string): ParsedValue {
  const reader = createFieldReader();
  const candidate = { valueCents: reader.read('amount', 'valueCents', text) };
  const { calculation, errors } = validateForm(valueFormSchema, candidate, reader.errors);
  return { valueCents: calculation?.valueCents ?? null, error: errors.valueCents };
}
