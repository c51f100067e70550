import type { TFunction } from 'i18next';
import { NO_CODE } from '../../utils/fees/customInvoice/feePricing';
import type { ItemForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { findVvTitle } from '../../utils/schedules/vvTexts';
import { formatReference } from '../../utils/sharing/lineDescription';

/** The title of the VV entry; without a number, the user's description. */
export function getItemTitle({ code, isValueBased, description }: ItemForm, t: TFunction): string {
  if (code !== NO_CODE) {
    return findVvTitle(code) ?? t('report.line.scheduleFee');
  }
  if (isValueBased) {
    return t('report.line.valueFee');
  }
  return description.trim() || t('report.line.scheduleFee');
}

/** `VV 3100`, or the title of an item without a number. */
export function getItemReference(item: ItemForm, t: TFunction): string {
  return item.code === NO_CODE ? getItemTitle(item, t) : formatReference('VV', item.code);
}

/** The references of the items at `indexes`. */
export function listItemReferences(items: ItemForm[], indexes: number[], t: TFunction): string {
  return items
    .filter((_item, index) => indexes.includes(index))
    .map(item => getItemReference(item, t))
    .join(', ');
}
