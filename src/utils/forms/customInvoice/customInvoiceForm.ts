import * as v from 'valibot';
import { lawVersionSchema } from '../../fees/inputSchemas';
import { copiesFormSchema } from '../copiesForm';
import { travelFormSchema } from '../travelForm';

const itemFormSchema = v.object({
  code: v.string(),
  /** Only for an entry without an amount of its own: it takes a value and a rate, or an amount. */
  isValueBased: v.boolean(),
  value: v.string(),
  /** Null follows the schedule of the law version. */
  rate: v.nullable(v.string()),
  /** Null follows the schedule of the law version. */
  amount: v.nullable(v.string()),
  quantity: v.string(),
  hasClientIncrease: v.boolean(),
  description: v.string(),
});

const creditFormSchema = v.object({
  /** Null after the item has been removed. */
  itemIndex: v.nullable(v.number()),
  kind: v.picklist(['rate', 'amount']),
  code: v.string(),
  rate: v.string(),
  value: v.string(),
  amount: v.string(),
  lawVersion: v.nullable(lawVersionSchema),
});

const capFormSchema = v.object({ itemIndexes: v.array(v.number()) });

const advanceFormSchema = v.object({ description: v.string(), amount: v.string() });

const disbursementFormSchema = v.object({ ...advanceFormSchema.entries, isVatFree: v.boolean() });

export const customInvoiceFormSchema = v.object({
  payer: v.picklist(['client', 'treasury']),
  clientCount: v.string(),
  items: v.array(itemFormSchema),
  credits: v.array(creditFormSchema),
  caps: v.array(capFormSchema),
  travel: v.nullable(travelFormSchema),
  copies: v.nullable(copiesFormSchema),
  disbursements: v.array(disbursementFormSchema),
  advances: v.array(advanceFormSchema),
});

export type CustomInvoiceForm = v.InferOutput<typeof customInvoiceFormSchema>;
export type ItemForm = v.InferOutput<typeof itemFormSchema>;
export type CreditForm = v.InferOutput<typeof creditFormSchema>;
export type AdvanceForm = v.InferOutput<typeof advanceFormSchema>;

export const INITIAL_CUSTOM_INVOICE_FORM: CustomInvoiceForm = {
  payer: 'client',
  clientCount: '1',
  items: [],
  credits: [],
  caps: [],
  travel: null,
  copies: null,
  disbursements: [],
  advances: [],
};
