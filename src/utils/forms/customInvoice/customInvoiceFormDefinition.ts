import * as v from 'valibot';
import type { CalculationOf } from '../../fees/calculation';
import type { FormDefinition } from '../formDefinition';
import type { CustomInvoiceForm } from './customInvoiceForm';

export const customInvoiceFormDefinition: FormDefinition<
  CustomInvoiceForm,
  CalculationOf<'customInvoice'>
> = {
  schema: v.object({ disputeValue: v.string() }),
  initialForm: { disputeValue: '' },
  parseForm: () => ({ calculation: null, errors: {} }),
  createForm: () => ({ disputeValue: '' }),
};
