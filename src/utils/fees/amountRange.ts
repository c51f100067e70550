import { multiplyCents } from '../money/arithmetic';
import { type CostLine, createLine, type LineType } from './invoice/costLine';

/** Betragsrahmen, with its Mittelgebühr. */
export type AmountRange = { minimumCents: number; midpointCents: number; maximumCents: number };

export function createAmountRange(minimumCents: number, maximumCents: number): AmountRange {
  const midpointCents = multiplyCents(minimumCents + maximumCents, 1, 2);
  return { minimumCents, midpointCents, maximumCents };
}

/** `percent` of the midpoint, rounded half-up and clamped to the range. */
export function scaleMidpointCents(range: AmountRange, percent: number): number {
  const scaledCents = multiplyCents(range.midpointCents, Math.round(percent * 100), 10_000);
  return Math.min(Math.max(scaledCents, range.minimumCents), range.maximumCents);
}

/** Betragsrahmengebühr: `quantity` fees of `unitCents` each. */
export function createRangeLine(
  type: LineType,
  code: string,
  { minimumCents, midpointCents, maximumCents }: AmountRange,
  quantity: number,
  unitCents: number,
): CostLine {
  return createLine(type, 'VV', code, quantity * unitCents, {
    kind: 'range',
    minimumCents,
    midpointCents,
    maximumCents,
    quantity,
    unitCents,
  });
}
