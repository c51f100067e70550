import type { FeeItem } from '../../fees/customInvoice/customInvoiceInput';
import { type FeePricing, getFeePricing, isRegularFee } from '../../fees/customInvoice/feePricing';
import type { LawVersion } from '../../law/lawVersions';
import { readCopies } from '../copiesForm';
import type { FieldReader } from '../fieldReader';
import { readTravel } from '../travelForm';
import type { AdvanceForm, CreditForm, CustomInvoiceForm, ItemForm } from './customInvoiceForm';

/** True if the item is priced by a value and a rate. */
export function isValueFee(item: ItemForm, pricing: FeePricing): boolean {
  return pricing.kind === 'rate' || (pricing.kind === 'derived' && item.isValueBased);
}

/** Reads only the fields that `pricing` takes. */
function readPriceFields(
  reader: FieldReader,
  item: ItemForm,
  pricing: FeePricing,
): Partial<FeeItem> {
  const readRate = (): number | undefined => reader.readRequired('rate', 'rate', item.rate ?? '');
  const readAmount = (): number | undefined =>
    reader.readRequired('amount', 'amountCents', item.amount ?? '');
  const readQuantity = (): number | undefined =>
    reader.readRequired('count', 'quantity', item.quantity);

  if (isValueFee(item, pricing)) {
    return {
      valueCents: reader.readRequired('amount', 'valueCents', item.value),
      rate: item.rate === null && pricing.kind === 'rate' ? undefined : readRate(),
    };
  }
  switch (pricing.kind) {
    case 'range':
      return {
        amountCents: item.amount === null ? undefined : readAmount(),
        quantity: readQuantity(),
      };
    case 'fixed':
      return { quantity: readQuantity() };
    case 'derived':
    case 'actual':
      return { amountCents: readAmount(), description: item.description };
    default:
      return {};
  }
}

function readItem(reader: FieldReader, item: ItemForm, pricing: FeePricing): Partial<FeeItem> {
  return {
    code: item.code,
    hasClientIncrease: item.hasClientIncrease && isRegularFee(item.code, pricing),
    ...readPriceFields(reader, item, pricing),
  };
}

/** Reduces a citation such as `Nr. 2300 VV RVG` to its number. */
function normalizeCode(text: string): string {
  return text.replace(/vv|rvg|nr|no|[\s.-]/gi, '');
}

function readCredit(reader: FieldReader, credit: CreditForm): object {
  const { kind, itemIndex } = credit;
  const code = normalizeCode(credit.code);
  if (itemIndex === null) {
    reader.addError('itemIndex', { code: 'creditNeedsFee' });
  }
  if (kind === 'amount') {
    const amountCents = reader.read('amount', 'amountCents', credit.amount);
    return { kind, itemIndex, code, amountCents };
  }
  return {
    kind,
    itemIndex,
    code,
    rate: reader.read('rate', 'rate', credit.rate),
    valueCents: reader.read('amount', 'valueCents', credit.value),
    lawVersion: credit.lawVersion ?? undefined,
  };
}

function readPayment(reader: FieldReader, { description, amount }: AdvanceForm): object {
  return { description, amountCents: reader.read('amount', 'amountCents', amount) };
}

/** The unvalidated input of a form; `reader` collects the errors of its text. */
export function readCustomInvoiceInput(
  reader: FieldReader,
  form: CustomInvoiceForm,
  lawVersion: LawVersion,
): object {
  const { payer, caps, travel, copies } = form;
  return {
    payer,
    clientCount: reader.readRequired('count', 'clientCount', form.clientCount),
    items: form.items.map((item, index) =>
      readItem(reader.enter(`items.${index}`), item, getFeePricing(item.code, lawVersion, payer)),
    ),
    credits: form.credits.map((credit, index) =>
      readCredit(reader.enter(`credits.${index}`), credit),
    ),
    caps,
    travel: travel ? readTravel(reader.enter('travel'), travel) : undefined,
    copies: copies ? readCopies(reader.enter('copies'), copies) : undefined,
    disbursements: form.disbursements.map((disbursement, index) => ({
      ...readPayment(reader.enter(`disbursements.${index}`), disbursement),
      isVatFree: disbursement.isVatFree,
    })),
    advances: form.advances.map((advance, index) =>
      readPayment(reader.enter(`advances.${index}`), advance),
    ),
  };
}
