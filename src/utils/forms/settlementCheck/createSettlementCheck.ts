import { assumeContestedCase, compareOutcomes } from '../../fees/allocation/compareOutcomes';
import type { CalculationOf } from '../../fees/calculation';
import type { CivilCalculation } from '../../fees/civil/civilInput';
import { DEFAULT_WIN_PROBABILITY_PERCENT } from './settlementCheckForm';

/** A check of the case, with the cost rule that its cost allocation shows for a settlement. Null without an instance. */
export function createSettlementCheck(
  civil: CivilCalculation,
): CalculationOf<'settlementCheck'> | null {
  const outcomes = compareOutcomes(civil.input, civil);
  const { instances } = civil.input;
  return (
    outcomes && {
      ...civil,
      kind: 'settlementCheck',
      input: {
        civil: assumeContestedCase(civil.input),
        winProbabilityPercent: DEFAULT_WIN_PROBABILITY_PERCENT,
        settlementCostRule: outcomes.settlementCostRule,
        // An appeal may be about only part of the claim.
        claimCents: (instances[instances.length - 1] ?? civil.input).disputeValueCents,
      },
    }
  );
}
