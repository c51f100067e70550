import { getLimit } from '../../law/lawData';
import type { LawVersion } from '../../law/lawVersions';
import { convertToThousandths, multiplyCents } from '../../money/arithmetic';
import { createRangeLine } from '../amountRange';
import { type CostLine, createLine } from '../invoice/costLine';
import { createQuantityLine } from '../invoice/expenseLines';
import {
  calculateClientIncreaseThousandths,
  createFreeRateLine,
  createRateLine,
  type Tariff,
} from '../invoice/feeLines';
import type { FeeItem } from './customInvoiceInput';
import { type FeePricing, NO_CODE } from './feePricing';

function createValueFeeLine(
  code: string,
  valueCents: number,
  rate: number,
  clientCount: number,
  tariff: Tariff,
): CostLine {
  const rateThousandths = convertToThousandths(rate);
  const increaseThousandths = calculateClientIncreaseThousandths(clientCount, tariff.lawVersion);
  return code === NO_CODE
    ? createFreeRateLine(tariff, rateThousandths, valueCents, increaseThousandths)
    : createRateLine('scheduleFee', code, tariff, rateThousandths, valueCents, increaseThousandths);
}

function createAmountLine(item: FeeItem, pricing: FeePricing): CostLine {
  const { code, amountCents, quantity, description = '' } = item;
  if (pricing.kind === 'range') {
    const unitCents = amountCents ?? pricing.defaultCents;
    return createRangeLine('scheduleFee', code, pricing, quantity, unitCents);
  }
  if (pricing.kind === 'fixed') {
    return createQuantityLine('scheduleFee', code, 'fee', quantity, pricing.amountCents);
  }
  if (amountCents === undefined) {
    throw new Error(`VV ${code} has pricing kind "${pricing.kind}" and requires amountCents`);
  }
  const schedule = code === NO_CODE ? null : 'VV';
  return createLine('scheduleFee', schedule, code, amountCents, { kind: 'entered', description });
}

/**
 * VV 1008 on a fixed or range fee. Raising both bounds of a range by a percentage raises every
 * amount within it by that percentage, so one rule serves both.
 */
function createIncreaseLine(
  baseCents: number,
  clientCount: number,
  lawVersion: LawVersion,
): CostLine {
  const percent = Math.min(
    (clientCount - 1) * getLimit('clientIncreasePercent', lawVersion),
    getLimit('maximumClientIncreasePercent', lawVersion),
  );
  return createLine('scheduleFee', 'VV', '1008', multiplyCents(baseCents, percent, 100), {
    kind: 'percentage',
    basisPoints: percent * 100,
    baseCents,
    maximumCents: null,
  });
}

/** The item's fee, followed by its VV 1008 increase unless that is part of its rate. */
export function createItemLines(
  item: FeeItem,
  pricing: FeePricing,
  invoiceClientCount: number,
  tariff: Tariff,
): [CostLine, ...CostLine[]] {
  const clientCount = item.hasClientIncrease ? invoiceClientCount : 1;
  const rate = item.rate ?? (pricing.kind === 'rate' ? pricing.defaultRate : null);
  if (item.valueCents !== undefined && rate !== null) {
    return [createValueFeeLine(item.code, item.valueCents, rate, clientCount, tariff)];
  }
  const line = createAmountLine(item, pricing);
  return clientCount > 1
    ? [line, createIncreaseLine(line.amountCents, clientCount, tariff.lawVersion)]
    : [line];
}
