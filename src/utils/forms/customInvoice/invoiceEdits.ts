import {
  BUSINESS_FEE_CODE,
  getFeePricing,
  isRegularFee,
  NO_CODE,
  RANGE_BUSINESS_FEE_CODE,
} from '../../fees/customInvoice/feePricing';
import type { LawVersion } from '../../law/lawVersions';
import { findVvTitle } from '../../schedules/vvTexts';
import type { FieldErrors } from '../formResult';
import { removeEntry } from '../listEdits';
import type { AdvanceForm, CreditForm, CustomInvoiceForm, ItemForm } from './customInvoiceForm';
import { isValueFee } from './readCustomInvoiceInput';

const ENTRY_LISTS = ['items', 'credits', 'caps', 'disbursements', 'advances'] as const;

export type EntryList = (typeof ENTRY_LISTS)[number];

/** The position of an entry in the form. */
export type EntryLocation = { list: EntryList; index: number };

/** Anm. 1 to VV 1008: it raises a proceedings or business fee. */
const INCREASED_TITLE_PATTERN = /Verfahrensgebühr|Geschäftsgebühr/;
const PAYMENT_ORDER_CODE = '3305';
const ENFORCEMENT_ORDER_CODE = '3308';
/** The fees against which VV 2302 is credited (Vorbem. 2.3 Abs. 4 and Vorbem. 3 Abs. 4 VV RVG). */
const RANGE_CREDIT_TARGET_CODES = [RANGE_BUSINESS_FEE_CODE, '3102'];
/** Half of the usual business fee of 1.3. */
const USUAL_CREDIT_RATE_TEXT = '0,65';

/** VV 3308 is not raised if VV 3305 has been (Anm. to VV 3308). */
function shouldIncrease(code: string, items: ItemForm[]): boolean {
  const isAfterPaymentOrder =
    code === ENFORCEMENT_ORDER_CODE && items.some(item => item.code === PAYMENT_ORDER_CODE);
  return !isAfterPaymentOrder && INCREASED_TITLE_PATTERN.test(findVvTitle(code) ?? '');
}

/** The new item takes over the last value among `items`. */
export function appendItem(items: ItemForm[], code: string, description = ''): ItemForm[] {
  const value = items.filter(item => item.value !== '').pop()?.value ?? '';
  const item: ItemForm = {
    code,
    isValueBased: code !== NO_CODE && value !== '',
    value,
    rate: null,
    amount: null,
    quantity: '1',
    hasClientIncrease: shouldIncrease(code, items),
    description,
  };
  return [...items, item];
}

/** Credits and caps follow their items. A credit against the removed item is left without one. */
export function removeItem(
  form: CustomInvoiceForm,
  index: number,
): Pick<CustomInvoiceForm, 'items' | 'credits' | 'caps'> {
  function shiftIndex(itemIndex: number | null): number | null {
    if (itemIndex === null || itemIndex === index) {
      return null;
    }
    return itemIndex > index ? itemIndex - 1 : itemIndex;
  }

  return {
    items: removeEntry(form.items, index),
    credits: form.credits.map(credit => ({ ...credit, itemIndex: shiftIndex(credit.itemIndex) })),
    caps: form.caps.map(cap => ({
      itemIndexes: cap.itemIndexes.flatMap(itemIndex => shiftIndex(itemIndex) ?? []),
    })),
  };
}

/** The indexes of the items that a credit can reduce. */
export function listCreditTargets(form: CustomInvoiceForm, lawVersion: LawVersion): number[] {
  return form.items.flatMap(({ code }, index) =>
    isRegularFee(code, getFeePricing(code, lawVersion, form.payer)) ? index : [],
  );
}

/** The indexes of the value-based items that belong to no cap. */
export function listUncappedItems(form: CustomInvoiceForm, lawVersion: LawVersion): number[] {
  const cappedIndexes = form.caps.flatMap(cap => cap.itemIndexes);
  return form.items.flatMap((item, index) =>
    isValueFee(item, getFeePricing(item.code, lawVersion, form.payer)) &&
    !cappedIndexes.includes(index)
      ? index
      : [],
  );
}

/** The usual credit against the first fee: half a business fee. */
export function createCredit(form: CustomInvoiceForm, lawVersion: LawVersion): CreditForm {
  const [itemIndex = null] = listCreditTargets(form, lawVersion);
  const item = itemIndex === null ? undefined : form.items[itemIndex];
  const credit = { itemIndex, rate: USUAL_CREDIT_RATE_TEXT, amount: '', lawVersion: null };
  if (item && isValueFee(item, getFeePricing(item.code, lawVersion, form.payer))) {
    return { ...credit, kind: 'rate', code: BUSINESS_FEE_CODE, value: item.value };
  }
  const isRangeTarget = item !== undefined && RANGE_CREDIT_TARGET_CODES.includes(item.code);
  const code = isRangeTarget ? RANGE_BUSINESS_FEE_CODE : NO_CODE;
  return { ...credit, kind: 'amount', code, value: '' };
}

export function isBlankEntry({ description, amount }: AdvanceForm): boolean {
  return description.trim() === '' && amount.trim() === '';
}

export function hasEntries(form: CustomInvoiceForm): boolean {
  return (
    ENTRY_LISTS.some(list => form[list].length > 0) || form.travel !== null || form.copies !== null
  );
}

/** The first entry of a list that has an error. */
export function findInvalidEntry(errors: FieldErrors): EntryLocation | undefined {
  return Object.keys(errors).flatMap(path => {
    const [name, indexText] = path.split('.');
    const list = ENTRY_LISTS.find(entryList => entryList === name);
    return list && indexText !== undefined ? { list, index: Number(indexText) } : [];
  })[0];
}
