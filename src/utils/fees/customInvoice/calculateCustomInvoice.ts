import type { LawVersion } from '../../law/lawVersions';
import { isBusinessFeeAboveThreshold } from '../civil/operatingFees';
import { createFileInspectionLines } from '../criminal/fileInspection';
import type { CalculationOptions } from '../inputSchemas';
import { type CostLine, createEnteredLine } from '../invoice/costLine';
import { buildReport, buildStage, type CostReport, type ReportNote } from '../invoice/costReport';
import { createTravelLines } from '../invoice/expenseLines';
import { buildLawyerInvoice, type Invoice } from '../invoice/invoice';
import type { CustomInvoiceInput } from './customInvoiceInput';
import {
  ACTUAL_POSTAGE_CODE,
  ADVICE_AID_CLIENT_FEE_CODE,
  BUSINESS_FEE_CODE,
  isRegularFee,
} from './feePricing';
import { type PricedInvoice, type PricedItem, priceInvoiceItems } from './priceInvoiceItems';

export type ItemizedInvoice = Omit<PricedInvoice, 'pricedItems'> & {
  invoice: Invoice;
  notes: ReportNote[];
};

function createDisbursementLines(input: CustomInvoiceInput, isVatFree: boolean): CostLine[] {
  const type = isVatFree ? 'vatFreeDisbursement' : 'disbursement';
  return input.disbursements
    .filter(disbursement => disbursement.isVatFree === isVatFree)
    .map(({ amountCents, description }) => createEnteredLine(type, amountCents, description));
}

function buildInvoice(
  input: CustomInvoiceInput,
  pricedItems: PricedItem[],
  { lawVersion, vatRate }: CalculationOptions,
): Invoice {
  const selectLines = (isSelected: (pricedItem: PricedItem) => boolean): CostLine[] =>
    pricedItems.filter(isSelected).flatMap(pricedItem => pricedItem.lines);
  const feeLines = selectLines(({ item, pricing }) => isRegularFee(item.code, pricing));
  const expenseLines = [
    ...selectLines(({ pricing }) => pricing.kind === 'actual'),
    ...(input.copies ? createFileInspectionLines(input.copies, lawVersion) : []),
    ...(input.travel ? createTravelLines(input.travel, lawVersion) : []),
    ...createDisbursementLines(input, false),
  ];
  // VV 7002 is claimed instead of VV 7001, so beside VV 7001 no fee counts towards it.
  const hasActualPostage = input.items.some(item => item.code === ACTUAL_POSTAGE_CODE);
  const invoice = buildLawyerInvoice({
    party: 'own',
    role: 'main',
    payer: input.payer,
    lawVersion,
    vatRate,
    feeLines: hasActualPostage ? [] : feeLines,
    expenseLines: hasActualPostage ? [...feeLines, ...expenseLines] : expenseLines,
    vatFreeLines: [
      ...selectLines(({ item }) => item.code === ADVICE_AID_CLIENT_FEE_CODE),
      ...createDisbursementLines(input, true),
      ...input.advances.map(({ amountCents, description }) =>
        // Subtraction instead of negation, which would give -0.
        createEnteredLine('advanceReceived', 0 - amountCents, description),
      ),
    ],
  });
  const lines = invoice.lines.filter(
    line => line.type !== 'expenseAllowance' || line.amountCents > 0,
  );
  return { ...invoice, lines };
}

function listNotes(input: CustomInvoiceInput, lawVersion: LawVersion): ReportNote[] {
  const isAboveThreshold = input.items.some(
    ({ code, rate }) =>
      code === BUSINESS_FEE_CODE &&
      rate !== undefined &&
      isBusinessFeeAboveThreshold(rate, lawVersion),
  );
  return isAboveThreshold ? ['businessFeeAboveThreshold'] : [];
}

/**
 * One invoice from freely chosen VV entries, with the details that § 10 Abs. 2 RVG requires on
 * its lines. The total is the balance after advances, and negative if they exceed the invoice.
 */
export function itemizeCustomInvoice(
  input: CustomInvoiceInput,
  options: CalculationOptions,
): ItemizedInvoice {
  const { pricedItems, creditLines, capLines } = priceInvoiceItems(input, options.lawVersion);
  const invoice = buildInvoice(input, pricedItems, options);
  return { invoice, creditLines, capLines, notes: listNotes(input, options.lawVersion) };
}

/** The invoice as a report of one stage. */
export function calculateCustomInvoice(
  input: CustomInvoiceInput,
  options: CalculationOptions,
): CostReport {
  const { invoice, notes } = itemizeCustomInvoice(input, options);
  return buildReport([buildStage('customInvoice', 'customInvoice', [invoice])], notes);
}
