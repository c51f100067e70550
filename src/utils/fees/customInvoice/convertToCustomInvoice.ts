import { getRateThousandths, getTierCents } from '../../law/schedules';
import { sumBy } from '../../money/arithmetic';
import type { FileInspection } from '../criminal/fileInspection';
import { MAXIMUM_REPETITION_COUNT } from '../inputSchemas';
import type { CostLine, LineBasis, LineType } from '../invoice/costLine';
import type { Invoice } from '../invoice/invoice';
import type { TravelInput } from '../invoice/travelInput';
import type { CreditInput, CustomInvoiceInput, FeeItem } from './customInvoiceInput';
import { getFeeTable } from './feePricing';

type BasisOf<Kind extends LineBasis['kind']> = Extract<LineBasis, { kind: Kind }>;

/** An invoice keeps only the band of VV 7005, so the copy gets a duration within that band. */
const ABSENCE_HOURS_BY_TIER = { upTo4Hours: 4, upTo8Hours: 8, over8Hours: 9 };

function listQuantityBases({ lines }: Invoice, lineType: LineType): BasisOf<'quantity'>[] {
  return lines.flatMap(({ type, basis }) =>
    type === lineType && basis.kind === 'quantity' ? [basis] : [],
  );
}

function sumQuantity(invoice: Invoice, lineType: LineType): number {
  return sumBy(listQuantityBases(invoice, lineType), basis => basis.quantity);
}

function restoreTravel(invoice: Invoice): TravelInput | undefined {
  const [absence] = listQuantityBases(invoice, 'absenceAllowance');
  const [, absenceHours] =
    Object.entries(ABSENCE_HOURS_BY_TIER).find(
      ([tier]) => getTierCents('7005', tier, invoice.lawVersion) === absence?.unitCents,
    ) ?? [];
  if (absence === undefined || absenceHours === undefined) {
    return undefined;
  }
  const getTripCents = (lineType: LineType): number =>
    listQuantityBases(invoice, lineType)[0]?.unitCents ?? 0;
  const fareCents = getTripCents('fare');
  return {
    tripCount: absence.quantity,
    mode: fareCents > 0 ? 'other' : 'car',
    absenceHours,
    distanceKm: Math.round((sumQuantity(invoice, 'mileage') * 100) / absence.quantity) / 100,
    fareCents,
    overnightCents: getTripCents('overnightCosts'),
    incidentalCents: getTripCents('incidentalCosts'),
  };
}

function restoreCopies(invoice: Invoice): FileInspection | undefined {
  const pageCount = sumQuantity(invoice, 'copies');
  const colorPageCount = sumQuantity(invoice, 'colorCopies');
  const hasShippingFee = sumQuantity(invoice, 'fileShipping') > 0;
  return pageCount + colorPageCount > 0 || hasShippingFee
    ? { pageCount, colorPageCount, hasShippingFee }
    : undefined;
}

/** The lowest client count that gives the invoice's VV 1008 increase. */
function restoreClientCount({ lines, lawVersion }: Invoice): number {
  const increases = lines.map(({ basis }) =>
    basis.kind === 'rate' ? basis.increaseThousandths : 0,
  );
  return 1 + Math.ceil(Math.max(...increases) / getRateThousandths('VV', '1008', lawVersion));
}

/** Returns null for a line that is not a fee. */
function convertToItem({ schedule, code, amountCents, basis }: CostLine): FeeItem | null {
  const item = { code, quantity: 1, hasClientIncrease: false };
  switch (basis.kind) {
    case 'rate':
      return {
        ...item,
        valueCents: basis.rated.baseValueCents,
        rate: (basis.rated.rateThousandths - basis.increaseThousandths) / 1000,
        hasClientIncrease: basis.increaseThousandths > 0,
      };
    case 'range':
      return { ...item, amountCents: basis.unitCents, quantity: basis.quantity };
    case 'sameAs':
      return { ...item, amountCents };
    case 'quantity':
      return schedule === 'VV' && basis.unit === 'fee'
        ? { ...item, quantity: basis.quantity }
        : null;
    default:
      return null;
  }
}

/**
 * A credit is copied as its amount if a rate cannot express it: it is from another table, reduced
 * under § 58 Abs. 2 RVG, or at half a rate that already has three decimals.
 */
function convertToCredit(
  { code, amountCents }: CostLine,
  { rated, absorbedCents }: BasisOf<'credit'>,
  itemIndex: number,
  payer: Invoice['payer'],
): CreditInput {
  if (
    rated?.table !== getFeeTable(payer) ||
    absorbedCents > 0 ||
    !Number.isInteger(rated.rateThousandths)
  ) {
    return { kind: 'amount', itemIndex, code, amountCents: Math.abs(amountCents) };
  }
  return {
    kind: 'rate',
    itemIndex,
    code,
    rate: rated.rateThousandths / 1000,
    valueCents: rated.baseValueCents,
    lawVersion: rated.lawVersion,
  };
}

/** A fee on an additional settlement value shares a § 15 Abs. 3 cap with the fee before it. */
function isExtraValueFee({ type }: CostLine, itemIndex: number): boolean {
  return (
    type === 'extraValueProceedingsFee' ||
    type === 'extraValueSettlementFee' ||
    (type === 'substituteProceedingsFee' && itemIndex > 0)
  );
}

/** Days of equal amount become one item, which keeps a long trial within the item limit. */
function appendItem(items: FeeItem[], item: FeeItem): void {
  const equalItem = items.find(
    other =>
      other.amountCents !== undefined &&
      other.amountCents === item.amountCents &&
      other.code === item.code &&
      other.quantity + item.quantity <= MAXIMUM_REPETITION_COUNT,
  );
  if (equalItem) {
    equalItem.quantity += item.quantity;
  } else {
    items.push(item);
  }
}

/**
 * An editable copy of a lawyer's invoice from the simple, civil or criminal calculator. It has
 * the same total under `invoice.lawVersion` and the VAT rate of the original.
 */
export function convertToCustomInvoice(invoice: Invoice): CustomInvoiceInput {
  const items: FeeItem[] = [];
  const credits: CreditInput[] = [];
  const caps: CustomInvoiceInput['caps'] = [];
  for (const line of invoice.lines) {
    const item = convertToItem(line);
    if (item) {
      if (isExtraValueFee(line, items.length)) {
        caps.push({ itemIndexes: [items.length - 1, items.length] });
      }
      appendItem(items, item);
    } else if (line.basis.kind === 'credit') {
      // A credit follows the fee that it reduces.
      credits.push(convertToCredit(line, line.basis, items.length - 1, invoice.payer));
    }
  }
  return {
    payer: invoice.payer,
    clientCount: restoreClientCount(invoice),
    items,
    credits,
    caps,
    travel: restoreTravel(invoice),
    copies: restoreCopies(invoice),
    disbursements: [],
    advances: [],
  };
}
