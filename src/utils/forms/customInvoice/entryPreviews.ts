import {
  createFileInspectionLines,
  fileInspectionSchema,
} from '../../fees/criminal/fileInspection';
import { priceInvoiceItems } from '../../fees/customInvoice/priceInvoiceItems';
import type { CalculationOptions } from '../../fees/inputSchemas';
import { type CostLine, sumLineCents } from '../../fees/invoice/costLine';
import type { LawVersion } from '../../law/lawVersions';
import { type CopiesForm, readCopies } from '../copiesForm';
import { createFieldReader } from '../fieldReader';
import { type FieldErrors, selectErrors, validateForm } from '../formResult';
import {
  type CustomInvoiceForm,
  INITIAL_CUSTOM_INVOICE_FORM,
  type ItemForm,
} from './customInvoiceForm';
import { customInvoiceFormDefinition } from './customInvoiceFormDefinition';

/** `amountCents` is null if the entry cannot be priced. `errors` are relative to the entry. */
type EntryPreview = { amountCents: number | null; errors: FieldErrors };

/** Prices one item before credits and caps, so that an error elsewhere does not hide its amount. */
export function previewItem(
  item: ItemForm,
  { payer, clientCount }: Pick<CustomInvoiceForm, 'payer' | 'clientCount'>,
  options: CalculationOptions,
): EntryPreview & { lines: CostLine[] } {
  const { calculation, errors } = customInvoiceFormDefinition.parseForm(
    { ...INITIAL_CUSTOM_INVOICE_FORM, payer, clientCount, items: [item] },
    options,
  );
  if (!calculation) {
    return { amountCents: null, lines: [], errors: selectErrors(errors, 'items.0') };
  }
  const { pricedItems } = priceInvoiceItems(calculation.input, options.lawVersion);
  const lines = pricedItems.flatMap(pricedItem => pricedItem.lines);
  return { amountCents: sumLineCents(lines), lines, errors };
}

export function previewCopies(copies: CopiesForm, lawVersion: LawVersion): EntryPreview {
  const reader = createFieldReader();
  const { calculation: input, errors } = validateForm(
    fileInspectionSchema,
    readCopies(reader, copies),
    reader.errors,
  );
  return {
    amountCents: input && sumLineCents(createFileInspectionLines(input, lawVersion)),
    errors,
  };
}
