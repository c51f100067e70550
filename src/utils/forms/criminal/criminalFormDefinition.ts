import type { CalculationOf } from '../../fees/calculation';
import { criminalCalculationSchema } from '../../fees/criminal/criminalInput';
import { createFieldReader } from '../fieldReader';
import type { FormDefinition } from '../formDefinition';
import { validateForm } from '../formResult';
import { createCriminalForm } from './createCriminalForm';
import { type CriminalForm, criminalFormSchema, INITIAL_CRIMINAL_FORM } from './criminalForm';
import { readCriminalInput } from './readCriminalInput';

export const criminalFormDefinition: FormDefinition<CriminalForm, CalculationOf<'criminal'>> = {
  schema: criminalFormSchema,
  initialForm: INITIAL_CRIMINAL_FORM,
  parseForm(form, options) {
    const reader = createFieldReader();
    const input = readCriminalInput(reader, form, options.lawVersion);
    return validateForm(
      criminalCalculationSchema,
      { kind: 'criminal', ...options, input },
      reader.errors,
    );
  },
  createForm: ({ input, lawVersion }) => createCriminalForm(input, lawVersion),
};
