import type { LawVersion } from '../../law/lawVersions';
import { sumBy } from '../../money/arithmetic';
import { type CostLine, sumLineCents } from '../invoice/costLine';
import { createCapLine, createRatedValue, type Tariff } from '../invoice/feeLines';
import { createCreditLines } from './creditLines';
import type { CustomInvoiceInput, FeeItem } from './customInvoiceInput';
import { type FeePricing, getFeePricing, getFeeTable } from './feePricing';
import { createItemLines } from './itemLines';

/** An item with its lines: the fee first, then its increase, its credits and a cap. */
export type PricedItem = { item: FeeItem; pricing: FeePricing; lines: CostLine[] };

export type PricedInvoice = {
  pricedItems: PricedItem[];
  /** By index in `input.credits`. */
  creditLines: (CostLine | undefined)[];
  /** By index in `input.caps`; null for a cap that reduces nothing. */
  capLines: (CostLine | null)[];
};

/** § 15 Abs. 3 RVG after credits (OLG Stuttgart 8 W 527/08). */
function createItemCapLine(cappedItems: PricedItem[], tariff: Tariff): CostLine | null {
  const lines = cappedItems.flatMap(pricedItem => pricedItem.lines);
  const ratedValues = lines.flatMap(({ basis }) => (basis.kind === 'rate' ? [basis.rated] : []));
  const ratedLimit = createRatedValue(
    tariff,
    Math.max(...ratedValues.map(rated => rated.rateThousandths)),
    sumBy(ratedValues, rated => rated.baseValueCents),
  );
  return createCapLine(sumLineCents(lines), ratedLimit);
}

/** The items with their credits and caps. The line of a cap follows the last of its items. */
export function priceInvoiceItems(
  input: CustomInvoiceInput,
  lawVersion: LawVersion,
): PricedInvoice {
  const tariff: Tariff = { table: getFeeTable(input.payer), lawVersion };
  const creditLines: PricedInvoice['creditLines'] = [];
  const pricedItems = input.items.map((item, index) => {
    const pricing = getFeePricing(item.code, lawVersion, input.payer);
    const itemLines = createItemLines(item, pricing, input.clientCount, tariff);
    const credits = input.credits.filter(({ itemIndex }) => itemIndex === index);
    const itemCreditLines = createCreditLines(credits, item, itemLines, tariff);
    credits.forEach((credit, creditIndex) => {
      creditLines[input.credits.indexOf(credit)] = itemCreditLines[creditIndex];
    });
    return { item, pricing, lines: itemLines.concat(itemCreditLines) };
  });
  const capLines = input.caps.map(({ itemIndexes }) => {
    const cappedItems = pricedItems.filter((_pricedItem, index) => itemIndexes.includes(index));
    const capLine = createItemCapLine(cappedItems, tariff);
    if (capLine) {
      cappedItems[cappedItems.length - 1]?.lines.push(capLine);
    }
    return capLine;
  });
  return { pricedItems, creditLines, capLines };
}
