import type * as v from 'valibot';
import type { CalculationOptions } from '../fees/inputSchemas';
import type { FormResult } from './formResult';

/** Connects what a calculator's fields hold, the form, with the calculation that it describes. */
export type FormDefinition<Form, Calculation> = {
  /** Validates a stored draft. A form holds typed text, so any text is valid here. */
  schema: v.GenericSchema<unknown, Form>;
  initialForm: Form;
  /** Drops the answers that no longer apply, parses the text and validates the input. */
  parseForm(form: Form, options: CalculationOptions): FormResult<Calculation>;
  /** The inverse of `parseForm`, for editing a saved calculation. */
  createForm(calculation: Calculation): Form;
  /** Only for a free calculator that has PRO options. */
  removeProOptions?(form: Form): Form;
};
