import * as v from 'valibot';
import type { CalculationOf } from '../../fees/calculation';
import type { FormDefinition } from '../formDefinition';
import type { SettlementCheckForm } from './settlementCheckForm';

export const settlementCheckFormDefinition: FormDefinition<
  SettlementCheckForm,
  CalculationOf<'settlementCheck'>
> = {
  schema: v.object({ disputeValue: v.string() }),
  initialForm: { disputeValue: '' },
  parseForm: () => ({ calculation: null, errors: {} }),
  createForm: () => ({ disputeValue: '' }),
};
