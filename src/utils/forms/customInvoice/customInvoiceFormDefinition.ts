import type { CalculationOf } from '../../fees/calculation';
import { customInvoiceCalculationSchema } from '../../fees/customInvoice/customInvoiceInput';
import { createFieldReader } from '../fieldReader';
import type { FormDefinition } from '../formDefinition';
import { validateForm } from '../formResult';
import { createCustomInvoiceForm } from './createCustomInvoiceForm';
import {
  type CustomInvoiceForm,
  customInvoiceFormSchema,
  INITIAL_CUSTOM_INVOICE_FORM,
} from './customInvoiceForm';
import { readCustomInvoiceInput } from './readCustomInvoiceInput';

export const customInvoiceFormDefinition: FormDefinition<
  CustomInvoiceForm,
  CalculationOf<'customInvoice'>
> = {
  schema: customInvoiceFormSchema,
  initialForm: INITIAL_CUSTOM_INVOICE_FORM,
  parseForm(form, options) {
    const reader = createFieldReader();
    const input = readCustomInvoiceInput(reader, form, options.lawVersion);
    return validateForm(
      customInvoiceCalculationSchema,
      { kind: 'customInvoice', ...options, input },
      reader.errors,
    );
  },
  createForm: ({ input }) => createCustomInvoiceForm(input),
};
