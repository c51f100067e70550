import * as v from 'valibot';
import type { CalculationOf } from '../fees/calculation';
import { simpleCalculationSchema } from '../fees/simple/simpleInput';
import { createFieldReader } from './fieldReader';
import { createAmountText, createFieldText } from './fieldText';
import type { FormDefinition } from './formDefinition';
import { validateForm } from './formResult';

const schema = v.object({
  disputeValue: v.string(),
  feeRate: v.string(),
  hasLegalAid: v.boolean(),
});

export type SimpleForm = v.InferOutput<typeof schema>;

export const simpleFormDefinition: FormDefinition<SimpleForm, CalculationOf<'simple'>> = {
  schema,
  initialForm: { disputeValue: '', feeRate: '1,3', hasLegalAid: false },

  parseForm(form, options) {
    const reader = createFieldReader();
    const input = {
      disputeValueCents: reader.read('amount', 'disputeValueCents', form.disputeValue),
      feeRate: reader.read('rate', 'feeRate', form.feeRate),
      hasLegalAid: form.hasLegalAid,
    };
    return validateForm(
      simpleCalculationSchema,
      { kind: 'simple', ...options, input },
      reader.errors,
    );
  },

  createForm({ input }) {
    return {
      disputeValue: createAmountText(input.disputeValueCents),
      feeRate: createFieldText('rate', input.feeRate),
      hasLegalAid: input.hasLegalAid,
    };
  },
};
