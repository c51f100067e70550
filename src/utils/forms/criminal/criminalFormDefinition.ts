import * as v from 'valibot';
import type { CalculationOf } from '../../fees/calculation';
import type { FormDefinition } from '../formDefinition';
import type { CriminalForm } from './criminalForm';

export const criminalFormDefinition: FormDefinition<CriminalForm, CalculationOf<'criminal'>> = {
  schema: v.object({ disputeValue: v.string() }),
  initialForm: { disputeValue: '' },
  parseForm: () => ({ calculation: null, errors: {} }),
  createForm: () => ({ disputeValue: '' }),
};
