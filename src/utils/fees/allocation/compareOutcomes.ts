import type { CivilInput, CostRule, InstanceInput } from '../civil/civilInput';
import { isPartialSettlement } from '../civil/procedureFacts';
import type { CalculationOptions } from '../inputSchemas';
import { allocateCosts } from './allocateCosts';
import type { OutcomeComparison } from './costAllocation';
import { createLoserPaysRule, EACH_BEARS_OWN_COSTS } from './costRules';

type Scenario = { ending: 'judgment' | 'settlement'; costRule: CostRule; isWon: boolean };

function endInstance(instance: InstanceInput, { ending, costRule }: Scenario): InstanceInput {
  return {
    ...instance,
    ending,
    costRule,
    settledValueCents: instance.disputeValueCents,
    extraSettlementValueCents: 0,
    hasContestedCostDecision: false,
  };
}

/** Ends the last instance as `scenario` says. Earlier stages lose their rule and so inherit its rule. */
function applyScenario(input: CivilInput, scenario: Scenario): CivilInput {
  const { outOfCourt, paymentOrder, instances } = input;
  return {
    ...input,
    outOfCourt:
      outOfCourt && !scenario.isWon ? { ...outOfCourt, awardedValueCents: 0 } : outOfCourt,
    paymentOrder: paymentOrder && { ...paymentOrder, costRule: undefined },
    instances: instances.map((instance, index) =>
      index === instances.length - 1
        ? endInstance(instance, scenario)
        : { ...instance, costRule: undefined },
    ),
  };
}

/** The client's burden if the last instance is won, lost, or settled in full. */
export function calculateOutcomeBurdens(
  input: CivilInput,
  options: CalculationOptions,
  settlementCostRule: CostRule,
): OutcomeComparison {
  function calculateBurdenCents(scenario: Scenario): number {
    return allocateCosts(applyScenario(input, scenario), options).clientBurdenCents;
  }

  return {
    wonBurdenCents: calculateBurdenCents({
      ending: 'judgment',
      costRule: createLoserPaysRule(input, 'opponent'),
      isWon: true,
    }),
    lostBurdenCents: calculateBurdenCents({
      ending: 'judgment',
      costRule: createLoserPaysRule(input, 'own'),
      isWon: false,
    }),
    settledBurdenCents: calculateBurdenCents({
      ending: 'settlement',
      costRule: settlementCostRule,
      isWon: false,
    }),
    settlementCostRule,
  };
}

/** An opponent who defaulted without a lawyer would have had one in a contested case. */
export function assumeContestedCase(input: CivilInput): CivilInput {
  const lastInstance = input.instances[input.instances.length - 1];
  const hasDefaulted =
    lastInstance?.ending === 'default' && lastInstance.defaultingParty === 'opponent';
  return hasDefaulted && !input.opponent.hasLawyer
    ? { ...input, opponent: { ...input.opponent, hasLawyer: true } }
    : input;
}

/**
 * The three outcomes side by side; null without an instance. The settlement takes the case's rule if
 * the case is settled in full, and otherwise that of § 98 ZPO.
 */
export function compareOutcomes(
  input: CivilInput,
  options: CalculationOptions,
): OutcomeComparison | null {
  const lastInstance = input.instances[input.instances.length - 1];
  if (!lastInstance) {
    return null;
  }
  const isSettled = lastInstance.ending === 'settlement' && !isPartialSettlement(lastInstance);
  const agreedRule = isSettled ? lastInstance.costRule : undefined;
  return calculateOutcomeBurdens(
    assumeContestedCase(input),
    options,
    agreedRule ?? EACH_BEARS_OWN_COSTS,
  );
}
