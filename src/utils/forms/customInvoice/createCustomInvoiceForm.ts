import type {
  CreditInput,
  CustomInvoiceInput,
  FeeItem,
} from '../../fees/customInvoice/customInvoiceInput';
import { createCopiesForm } from '../copiesForm';
import { createAmountText, createFieldText } from '../fieldText';
import { createTravelForm } from '../travelForm';
import type { CreditForm, CustomInvoiceForm, ItemForm } from './customInvoiceForm';

function createItemForm(item: FeeItem): ItemForm {
  const { code, valueCents, rate, amountCents, hasClientIncrease, description = '' } = item;
  return {
    code,
    isValueBased: valueCents !== undefined,
    value: valueCents === undefined ? '' : createAmountText(valueCents),
    rate: rate === undefined ? null : createFieldText('rate', rate),
    amount: amountCents === undefined ? null : createAmountText(amountCents),
    quantity: createFieldText('count', item.quantity),
    hasClientIncrease,
    description,
  };
}

function createCreditForm(credit: CreditInput): CreditForm {
  const { itemIndex, kind, code } = credit;
  const form = { itemIndex, kind, code, rate: '', value: '', amount: '', lawVersion: null };
  if (credit.kind === 'amount') {
    return { ...form, amount: createAmountText(credit.amountCents) };
  }
  return {
    ...form,
    rate: createFieldText('rate', credit.rate),
    value: createAmountText(credit.valueCents),
    lawVersion: credit.lawVersion ?? null,
  };
}

export function createCustomInvoiceForm(input: CustomInvoiceInput): CustomInvoiceForm {
  return {
    payer: input.payer,
    clientCount: createFieldText('count', input.clientCount),
    items: input.items.map(createItemForm),
    credits: input.credits.map(createCreditForm),
    caps: input.caps,
    travel: input.travel ? createTravelForm(input.travel) : null,
    copies: input.copies ? createCopiesForm(input.copies) : null,
    disbursements: input.disbursements.map(({ description, amountCents, isVatFree }) => ({
      description,
      amount: createAmountText(amountCents),
      isVatFree,
    })),
    advances: input.advances.map(({ description, amountCents }) => ({
      description,
      amount: createAmountText(amountCents),
    })),
  };
}
