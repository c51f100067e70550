import type { Calculation } from '../fees/calculation';

/** Null for the kinds of calculation that have no single value in dispute. */
export function findDisputeValueCents(calculation: Calculation): number | null {
  switch (calculation.kind) {
    case 'simple':
    case 'civil':
      return calculation.input.disputeValueCents;
    case 'settlementCheck':
      return calculation.input.civil.disputeValueCents;
    default:
      return null;
  }
}
