import { type FeeTable, getFullFeeCents, getMinimumFeeCents } from '../../law/feeTables';
import { getLimit } from '../../law/lawData';
import type { LawVersion } from '../../law/lawVersions';
import type { Schedule, ScheduleAmount } from '../../law/scheduleAmount';
import { findScheduleAmount, getRateThousandths, getScheduleAmount } from '../../law/schedules';
import { applyRate } from '../../money/arithmetic';
import { type CostLine, createLine, type LineType, type RatedValue } from './costLine';

/** The table and law version that price the value-based fees of one invoice. */
export type Tariff = { table: FeeTable; lawVersion: LawVersion };

/** Looks up the 1.0 fee. The value is capped under § 22 Abs. 2 RVG and § 39 Abs. 2 GKG. */
export function createRatedValue(
  { table, lawVersion }: Tariff,
  rateThousandths: number,
  valueCents: number,
): RatedValue {
  const baseValueCents = Math.min(valueCents, getLimit('maximumValueCents', lawVersion));
  const fullFeeCents = getFullFeeCents(table, lawVersion, baseValueCents);
  return { table, lawVersion, rateThousandths, baseValueCents, fullFeeCents };
}

/** The rate times the 1.0 fee, rounded half-up, without a minimum or maximum. */
export function calculateUnboundedCents(rated: RatedValue): number {
  return applyRate(rated.fullFeeCents, rated.rateThousandths);
}

/** Wertgebühr: at least the minimum fee. */
export function calculateFeeCents(rated: RatedValue): number {
  return Math.max(
    calculateUnboundedCents(rated),
    getMinimumFeeCents(rated.table, rated.lawVersion),
  );
}

/** Erhöhungsgebühr (VV 1008) for clients who share one subject matter. */
export function calculateClientIncreaseThousandths(
  clientCount: number,
  lawVersion: LawVersion,
): number {
  if (clientCount === 1) {
    return 0;
  }
  return Math.min(
    (clientCount - 1) * getRateThousandths('VV', '1008', lawVersion),
    getLimit('maximumClientIncreaseThousandths', lawVersion),
  );
}

function getSchedule(tariff: Tariff): Schedule {
  return tariff.table === 'gkg' ? 'KV' : 'VV';
}

/** Applies the bounds that a schedule entry sets for itself, such as the minimum of KV 1100. */
function applyEntryBounds(feeCents: number, amount: ScheduleAmount | undefined): number {
  if (amount?.kind !== 'rate') {
    return feeCents;
  }
  return Math.min(Math.max(feeCents, amount.minimumCents ?? 0), amount.maximumCents ?? Infinity);
}

function findBound(amountCents: number, rated: RatedValue): 'minimum' | 'maximum' | null {
  const unboundedCents = calculateUnboundedCents(rated);
  if (amountCents === unboundedCents) {
    return null;
  }
  return amountCents > unboundedCents ? 'minimum' : 'maximum';
}

function createRatedLine(
  type: LineType,
  code: string,
  rated: RatedValue,
  increaseThousandths: number,
  entryAmount: ScheduleAmount | undefined,
): CostLine {
  const amountCents = applyEntryBounds(calculateFeeCents(rated), entryAmount);
  return createLine(type, getSchedule(rated), code, amountCents, {
    kind: 'rate',
    rated,
    increaseThousandths,
    bound: findBound(amountCents, rated),
  });
}

/** A value-based fee. `rateThousandths` is the rate before the VV 1008 increase. */
export function createRateLine(
  type: LineType,
  code: string,
  tariff: Tariff,
  rateThousandths: number,
  valueCents: number,
  increaseThousandths = 0,
): CostLine {
  const rated = createRatedValue(tariff, rateThousandths + increaseThousandths, valueCents);
  const entryAmount = findScheduleAmount(getSchedule(tariff), code, tariff.lawVersion);
  return createRatedLine(type, code, rated, increaseThousandths, entryAmount);
}

/** A value-based fee at a freely chosen rate, which belongs to no schedule entry. */
export function createFreeRateLine(
  tariff: Tariff,
  rateThousandths: number,
  valueCents: number,
  increaseThousandths = 0,
): CostLine {
  const rated = createRatedValue(tariff, rateThousandths + increaseThousandths, valueCents);
  const { amountCents, basis } = createRatedLine(
    'valueFee',
    '',
    rated,
    increaseThousandths,
    undefined,
  );
  return createLine('valueFee', null, '', amountCents, basis);
}

/** A value-based fee at the rate that the schedule gives for `code`. */
export function createScheduleLine(
  type: LineType,
  code: string,
  tariff: Tariff,
  valueCents: number,
  increaseThousandths = 0,
): CostLine {
  const entryAmount = getScheduleAmount(getSchedule(tariff), code, tariff.lawVersion, 'rate');
  const rated = createRatedValue(
    tariff,
    entryAmount.rateThousandths + increaseThousandths,
    valueCents,
  );
  return createRatedLine(type, code, rated, increaseThousandths, entryAmount);
}

export type Credit = {
  type: LineType;
  /** The code of the earlier fee that is credited. */
  code: string;
  provision: string;
  rated: RatedValue | null;
  /** The credit as a positive amount, before it is limited to the fee it is credited against. */
  amountCents: number;
};

/** Anrechnung: never exceeds the fee it is credited against, and has no minimum. */
export function createCreditLine(
  credit: Credit,
  targetLine: CostLine,
  absorbedCents = 0,
): CostLine {
  const { type, code, provision, rated, amountCents } = credit;
  const creditedCents = Math.min(amountCents - absorbedCents, targetLine.amountCents);
  // Subtraction instead of negation, which would give -0.
  return createLine(type, targetLine.schedule, code, 0 - creditedCents, {
    kind: 'credit',
    provision,
    rated,
    unlimitedCents: amountCents,
    absorbedCents,
  });
}

/**
 * Obergrenze (§ 15 Abs. 3 RVG, § 36 Abs. 3 GKG): fees on parts of a value may not exceed the fee
 * at the highest rate on the whole value, which `rated` describes. Returns null if they do not.
 */
export function createCapLine(uncappedCents: number, rated: RatedValue): CostLine | null {
  const limitCents = calculateFeeCents(rated);
  if (uncappedCents <= limitCents) {
    return null;
  }
  const provision =
    rated.table === 'gkg' ? '§\u00A036 Abs.\u00A03 GKG' : '§\u00A015 Abs.\u00A03 RVG';
  return createLine('feeCap', null, '', limitCents - uncappedCents, {
    kind: 'cap',
    provision,
    rated,
    limitCents,
    uncappedCents,
  });
}
