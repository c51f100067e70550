import type { TFunction } from 'i18next';
import { allocateCosts } from '../fees/allocation/allocateCosts';
import { assumeContestedCase, compareOutcomes } from '../fees/allocation/compareOutcomes';
import type { CostAllocation, StageAllocation } from '../fees/allocation/costAllocation';
import type { CivilCalculation, CivilInput } from '../fees/civil/civilInput';
import { getExtraValueCents } from '../fees/civil/procedureFacts';
import { formatCents } from '../money/formatting';
import { describeCostRule, explainCostRule, getCostRuleLabel, listSides } from './allocationLabels';
import {
  type AllocationRow,
  type AllocationStep,
  describeBalance,
  describeBalanceParts,
  describeSteps,
} from './allocationSteps';
import { getStageName } from './reportLabels';

export type StageDescription = {
  /** The stage's id in the `CostReport`. */
  id: string;
  /** The index in `instances`; null for the payment order. */
  instanceIndex: number | null;
  title: string;
  ruleLabel: string;
  ruleExplanation: string;
  steps: AllocationStep[];
  balance: AllocationRow;
};

/** Who pays what, in the words and the order that the screen and the shared text both use. */
export type AllocationDescription = {
  burden: AllocationRow;
  /** Null without a court stage. */
  advance: AllocationRow | null;
  /** Null without an instance. */
  outcomes: AllocationStep | null;
  stages: StageDescription[];
  /** The sums: the cost order if several stages enter it, then the terms of the burden. */
  summaries: AllocationStep[];
};

function describeBurden(allocation: CostAllocation, t: TFunction): AllocationRow {
  const { stages, clientBurdenCents: amountCents } = allocation;
  const isCostRisk =
    stages.length > 0 && stages.every(stage => stage.costRule.defaultReason === 'costRisk');
  if (!isCostRisk) {
    return {
      label: t('allocation.burden.title'),
      description: t('allocation.burden.description'),
      amountCents,
    };
  }
  const description = allocation.awardedDamagesCents > 0 ? 'riskAfterDamages' : 'riskDescription';
  return {
    label: t('allocation.burden.riskTitle'),
    description: t(`allocation.burden.${description}`),
    amountCents,
  };
}

function describeAdvance(allocation: CostAllocation, t: TFunction): AllocationRow | null {
  const advance = allocation.filingAdvance;
  return (
    advance && {
      label: t('allocation.advance.title'),
      description: t(`allocation.advance.${advance.exemption ?? advance.payer}`, {
        amount: formatCents(advance.feeCents),
      }),
      amountCents: allocation.clientFilingAdvanceCents,
    }
  );
}

function describeOutcomes(calculation: CivilCalculation, t: TFunction): AllocationStep | null {
  const outcomes = compareOutcomes(calculation.input, calculation);
  if (!outcomes) {
    return null;
  }
  const hasExtraValue = calculation.input.instances
    .slice(-1)
    .some(last => getExtraValueCents(last) > 0);
  const rule = describeCostRule(calculation.input, outcomes.settlementCostRule, t);
  return {
    title: t('allocation.outcome.title'),
    rows: [
      { label: t('allocation.outcome.won'), amountCents: outcomes.wonBurdenCents },
      { label: t('allocation.outcome.lost'), amountCents: outcomes.lostBurdenCents },
      { label: t('allocation.outcome.settled'), amountCents: outcomes.settledBurdenCents },
    ],
    remarks: [
      t('allocation.outcome.assumption', { rule }),
      ...(assumeContestedCase(calculation.input) === calculation.input
        ? []
        : [t('allocation.outcome.withOpposingLawyer')]),
      ...(hasExtraValue ? [t('allocation.outcome.withoutExtraValue')] : []),
    ],
  };
}

function describeStage(
  input: CivilInput,
  stage: StageAllocation,
  stageIndex: number,
  t: TFunction,
): StageDescription {
  const paymentOrderCount = input.paymentOrder ? 1 : 0;
  return {
    id: stage.id,
    instanceIndex: stage.type === 'paymentOrder' ? null : stageIndex - paymentOrderCount,
    title: getStageName(stage, t),
    ruleLabel: getCostRuleLabel(input, stage.costRule.rule, t),
    ruleExplanation: explainCostRule(input, stage, t),
    steps: describeSteps(input, stage, stageIndex === 0, t),
    balance: { ...describeBalance(input, stage.balanceCents, t), isTotal: true },
  };
}

function describeCostOrder(
  input: CivilInput,
  { stages, costOrderCents }: CostAllocation,
  t: TFunction,
): AllocationStep {
  const parts = stages.map(stage => ({
    label: getStageName(stage, t),
    balanceCents: stage.balanceCents,
  }));
  return {
    title: t('allocation.costOrderTitle'),
    rows: [
      ...describeBalanceParts(parts, costOrderCents),
      { ...describeBalance(input, costOrderCents, t), isTotal: true },
    ],
    remarks: [],
  };
}

function describeBurdenTerms(
  input: CivilInput,
  allocation: CostAllocation,
  t: TFunction,
): AllocationStep {
  const { label, amountCents } = describeBurden(allocation, t);
  const legalAidRemarks = listSides(input)
    .filter(side => input[side].hasLegalAid)
    .map(side => t(`allocation.remark.legalAid.${side}`));
  return {
    title: t('allocation.burden.termsTitle'),
    rows: [
      ...allocation.clientBurdenTerms.map(term => ({
        label: t(`allocation.term.${term.type}`),
        amountCents: term.amountCents,
      })),
      { label, amountCents, isTotal: true },
    ],
    remarks: allocation.stages.length > 0 ? legalAidRemarks : [t('allocation.noCourtStage')],
  };
}

export function describeAllocation(
  calculation: CivilCalculation,
  t: TFunction,
): AllocationDescription {
  const { input } = calculation;
  const allocation = allocateCosts(input, calculation);
  return {
    burden: describeBurden(allocation, t),
    advance: describeAdvance(allocation, t),
    outcomes: describeOutcomes(calculation, t),
    stages: allocation.stages.map((stage, index) => describeStage(input, stage, index, t)),
    summaries: [
      ...(allocation.stages.length > 1 ? [describeCostOrder(input, allocation, t)] : []),
      describeBurdenTerms(input, allocation, t),
    ],
  };
}

/** The rule that applies to the stage with `stageId` and the burden that results. */
export function describeRuleEffect(
  calculation: CivilCalculation,
  stageId: string,
  t: TFunction,
): { ruleExplanation: string; burden: AllocationRow } {
  const allocation = allocateCosts(calculation.input, calculation);
  const stage = allocation.stages.find(candidate => candidate.id === stageId);
  if (!stage) {
    throw new RangeError(`stageId "${stageId}" is not a court stage of the calculation`);
  }
  return {
    ruleExplanation: explainCostRule(calculation.input, stage, t),
    burden: describeBurden(allocation, t),
  };
}
