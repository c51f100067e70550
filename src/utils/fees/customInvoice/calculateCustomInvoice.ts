import { applyRate, convertToThousandths, sumBy } from '../../money/arithmetic';
import { createFileInspectionLines } from '../criminal/fileInspection';
import type { CalculationOptions } from '../inputSchemas';
import { type CostLine, createLine, type LineType, sumLineCents } from '../invoice/costLine';
import { buildReport, buildStage, type CostReport, type ReportNote } from '../invoice/costReport';
import { createTravelLines } from '../invoice/expenseLines';
import {
  createCapLine,
  createCreditLine,
  type Credit,
  rateValue,
  type Tariff,
} from '../invoice/feeLines';
import { buildLawyerInvoice, type Invoice } from '../invoice/invoice';
import type { CreditInput, CustomInvoiceInput, FeeItem } from './customInvoiceInput';
import {
  ACTUAL_POSTAGE_CODE,
  ADVICE_AID_CLIENT_FEE_CODE,
  type FeePricing,
  getFeePricing,
  getFeeTable,
  isRegularFee,
  NO_CODE,
} from './feePricing';
import { createItemLines } from './itemLines';

const CREDIT_PROVISION = '§\u00A015a RVG';
const BUSINESS_FEE_CODE = '2300';

/** An item with its lines: the fee first, then its increase, its credits and a cap. */
type PricedItem = { item: FeeItem; pricing: FeePricing; lines: [CostLine, ...CostLine[]] };

/** A credit by rate uses the earlier matter's law version and the lower of the two values. */
function resolveCredit(credit: CreditInput, target: FeeItem, tariff: Tariff): Credit {
  const common = { type: 'feeCredit', code: credit.code, provision: CREDIT_PROVISION } as const;
  if (credit.kind === 'amount') {
    return { ...common, rated: null, amountCents: credit.amountCents };
  }
  const rated = rateValue(
    { table: tariff.table, lawVersion: credit.lawVersion ?? tariff.lawVersion },
    convertToThousandths(credit.rate),
    Math.min(credit.valueCents, target.valueCents ?? Infinity),
  );
  return { ...common, rated, amountCents: applyRate(rated.fullFeeCents, rated.rateThousandths) };
}

/** Each credit is limited to what the earlier credits have left of the fee. */
function priceItems(input: CustomInvoiceInput, tariff: Tariff): PricedItem[] {
  return input.items.map((item, index) => {
    const pricing = getFeePricing(item.code, tariff.lawVersion, input.payer);
    const lines = createItemLines(item, pricing, input.clientCount, tariff);
    for (const credit of input.credits.filter(({ itemIndex }) => itemIndex === index)) {
      const remainingFee: CostLine = {
        ...lines[0],
        schedule: credit.code === NO_CODE ? null : 'VV',
        amountCents: sumLineCents(lines),
      };
      lines.push(createCreditLine(resolveCredit(credit, item, tariff), remainingFee));
    }
    return { item, pricing, lines };
  });
}

/** § 15 Abs. 3 RVG after credits (OLG Stuttgart 8 W 527/08). The line follows the last item. */
function appendCapLine(cappedItems: PricedItem[], tariff: Tariff): void {
  const lines = cappedItems.flatMap(pricedItem => pricedItem.lines);
  const ratedValues = lines.flatMap(({ basis }) => (basis.kind === 'rate' ? [basis.rated] : []));
  const limit = rateValue(
    tariff,
    Math.max(...ratedValues.map(rated => rated.rateThousandths)),
    sumBy(ratedValues, rated => rated.baseValueCents),
  );
  const capLine = createCapLine(sumLineCents(lines), limit);
  if (capLine) {
    cappedItems[cappedItems.length - 1]?.lines.push(capLine);
  }
}

function createEnteredLine(type: LineType, amountCents: number, description: string): CostLine {
  return createLine(type, null, '', amountCents, { kind: 'entered', description });
}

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

function listNotes(pricedItems: PricedItem[]): ReportNote[] {
  const isAboveThreshold = pricedItems.some(
    ({ item, pricing }) =>
      item.code === BUSINESS_FEE_CODE &&
      pricing.kind === 'rate' &&
      (item.rate ?? 0) > pricing.defaultRate,
  );
  return isAboveThreshold ? ['businessFeeAboveThreshold'] : [];
}

/**
 * One invoice from freely chosen VV entries, with the details that § 10 Abs. 2 RVG requires on
 * its lines. The total is the balance after advances, and negative if they exceed the invoice.
 */
export function calculateCustomInvoice(
  input: CustomInvoiceInput,
  options: CalculationOptions,
): CostReport {
  const tariff: Tariff = { table: getFeeTable(input.payer), lawVersion: options.lawVersion };
  const pricedItems = priceItems(input, tariff);
  for (const { itemIndexes } of input.caps) {
    appendCapLine(
      pricedItems.filter((_pricedItem, index) => itemIndexes.includes(index)),
      tariff,
    );
  }
  const invoice = buildInvoice(input, pricedItems, options);
  return buildReport(
    [buildStage('customInvoice', 'customInvoice', [invoice])],
    listNotes(pricedItems),
  );
}
