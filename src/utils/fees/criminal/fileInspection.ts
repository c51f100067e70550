import * as v from 'valibot';
import type { LawVersion } from '../../law/lawVersions';
import { getScheduleAmount } from '../../law/schedules';
import { flagSchema, pageCountSchema } from '../inputSchemas';
import { type CostLine, createLine } from '../invoice/costLine';
import { createCopyLines } from '../invoice/expenseLines';

export const fileInspectionSchema = v.strictObject({
  pageCount: v.optional(pageCountSchema, 0),
  colorPageCount: v.optional(pageCountSchema, 0),
  hasShippingFee: flagSchema,
});

export type FileInspection = v.InferOutput<typeof fileInspectionSchema>;

/** Aktenversendungspauschale (KV 9003). Counsel owes it, so it carries VAT (BGH IV ZR 232/08). */
function createShippingLine(lawVersion: LawVersion): CostLine {
  const { amountCents } = getScheduleAmount('KV', '9003', lawVersion, 'fixed');
  return createLine('fileShipping', 'KV', '9003', amountCents, {
    kind: 'quantity',
    unit: 'fee',
    quantity: 1,
    unitCents: amountCents,
  });
}

/** Akteneinsicht: the copies (VV 7000) and the shipping of the file. */
export function createFileInspectionLines(
  { pageCount, colorPageCount, hasShippingFee }: FileInspection,
  lawVersion: LawVersion,
): CostLine[] {
  const copyLines = createCopyLines(pageCount, colorPageCount, lawVersion);
  return hasShippingFee ? [...copyLines, createShippingLine(lawVersion)] : copyLines;
}
