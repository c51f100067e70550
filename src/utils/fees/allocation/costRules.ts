import { multiplyCents } from '../../money/arithmetic';
import type {
  CivilInput,
  CostRule,
  InstanceInput,
  PaymentOrderInput,
  Quota,
} from '../civil/civilInput';
import {
  getInitiatingSide,
  getLawsuitAfterPaymentOrder,
  getOtherSide,
  getPlaintiffSide,
  isCompleteSettlement,
  isPartialSettlement,
} from '../civil/procedureFacts';
import type { Side } from '../invoice/invoice';
import type { AppliedCostRule, CentsBySide, DefaultRuleReason } from './costAllocation';

type DefaultRule = { rule: CostRule; reason: DefaultRuleReason };

export const EACH_BEARS_OWN_COSTS: CostRule = { kind: 'eachBearsOwnCosts' };
const EQUAL_QUOTA = { numerator: 1, denominator: 2 };

/** § 91 Abs. 1 ZPO: `loser` bears all costs. */
export function createLoserPaysRule(input: CivilInput, loser: Side): CostRule {
  const numerator = loser === getPlaintiffSide(input) ? 100 : 0;
  return { kind: 'quota', plaintiffQuota: { numerator, denominator: 100 } };
}

function getDefaultRule(input: CivilInput, stage: InstanceInput | PaymentOrderInput): DefaultRule {
  const defendant = getOtherSide(getPlaintiffSide(input));

  function chargeSide(loser: Side, reason: DefaultRuleReason): DefaultRule {
    return { rule: createLoserPaysRule(input, loser), reason };
  }

  if (!('ending' in stage)) {
    return chargeSide(defendant, 'paymentOrder');
  }
  switch (stage.ending) {
    case 'judgment':
    case 'disposal':
      return chargeSide('own', 'costRisk');
    case 'settlement':
      return isPartialSettlement(stage)
        ? chargeSide('own', 'costRisk')
        : { rule: EACH_BEARS_OWN_COSTS, reason: 'settlement' };
    case 'default':
      return chargeSide(stage.defaultingParty, 'default');
    case 'acknowledgment':
      return chargeSide(defendant, 'acknowledgment');
    case 'withdrawal':
    case 'rejectionOrder':
      return chargeSide(getInitiatingSide(input, stage), stage.ending);
  }
}

/**
 * The stage's own rule; otherwise the rule of the last instance, entered or default. The costs of a
 * payment order are costs of the lawsuit that follows it (§ 696 Abs. 1 S. 5 ZPO) and take its rule.
 */
export function resolveCostRule(
  input: CivilInput,
  stage: InstanceInput | PaymentOrderInput,
): AppliedCostRule {
  const lawsuit = getLawsuitAfterPaymentOrder(input);
  if (lawsuit && stage === input.paymentOrder && !stage.costRule) {
    return { ...resolveCostRule(input, lawsuit), isInherited: true };
  }
  const lastStage = input.instances[input.instances.length - 1] ?? stage;
  const source = stage.costRule ? stage : lastStage;
  const { rule, reason } = source.costRule
    ? { rule: source.costRule, reason: null }
    : getDefaultRule(input, source);
  return {
    rule,
    defaultReason: reason,
    isInherited: source !== stage,
    isAgreed: 'ending' in source && isCompleteSettlement(source),
  };
}

/**
 * `cents × numerator / denominator`, rounded half-up. Only the remainder is multiplied, so that the
 * product stays an exact integer for large denominators, and `cents` may be negative.
 */
export function calculateShareCents(cents: number, numerator: number, denominator: number): number {
  const quotient = Math.floor(cents / denominator);
  return (
    quotient * numerator + multiplyCents(cents - quotient * denominator, numerator, denominator)
  );
}

/** Without a quota, the sides pay half each of what they share (§ 92 Abs. 1 S. 2 ZPO). */
export function getPlaintiffQuota(rule: CostRule): Quota {
  return rule.kind === 'quota' ? rule.plaintiffQuota : EQUAL_QUOTA;
}

/** Rounds the plaintiff's share and derives the other. */
export function splitCents(input: CivilInput, totalCents: number, rule: CostRule): CentsBySide {
  const { numerator, denominator } = getPlaintiffQuota(rule);
  const plaintiffCents = calculateShareCents(totalCents, numerator, denominator);
  const defendantCents = totalCents - plaintiffCents;
  return input.clientRole === 'plaintiff'
    ? { own: plaintiffCents, opponent: defendantCents }
    : { own: defendantCents, opponent: plaintiffCents };
}
