import type { TFunction } from 'i18next';
import type { StageAllocation } from '../fees/allocation/costAllocation';
import { getPlaintiffQuota } from '../fees/allocation/costRules';
import type { CivilInput, CostRule, Quota } from '../fees/civil/civilInput';
import { getOtherSide, getPlaintiffSide } from '../fees/civil/procedureFacts';
import type { Side } from '../fees/invoice/invoice';
import { formatQuota } from '../forms/civil/costRuleForm';

/** The plaintiff first, as in a court's decision. */
export function listSides(input: CivilInput): [Side, Side] {
  const plaintiff = getPlaintiffSide(input);
  return [plaintiff, getOtherSide(plaintiff)];
}

/** `Kläger`; `Antragsteller` if no lawsuit follows the payment order. */
export function getRoleName(input: CivilInput, side: Side, t: TFunction): string {
  const isPlaintiff = side === getPlaintiffSide(input);
  if (input.paymentOrder && input.instances.length === 0) {
    return t(isPlaintiff ? 'allocation.role.applicant' : 'allocation.role.respondent');
  }
  return t(isPlaintiff ? 'allocation.role.plaintiff' : 'allocation.role.defendant');
}

/** `Kläger (Mandant)`. */
export function getPartyName(input: CivilInput, side: Side, t: TFunction): string {
  return `${getRoleName(input, side, t)} (${t(`allocation.side.${side}`)})`;
}

/** The share of `side` in the costs that `rule` divides. */
export function formatShare(input: CivilInput, side: Side, rule: CostRule): string {
  const { numerator, denominator } = getPlaintiffQuota(rule);
  return formatQuota({
    numerator: side === getPlaintiffSide(input) ? numerator : denominator - numerator,
    denominator,
  });
}

function findSoleBearer(input: CivilInput, { numerator, denominator }: Quota): Side | null {
  const [plaintiff, defendant] = listSides(input);
  if (numerator === denominator) {
    return plaintiff;
  }
  return numerator === 0 ? defendant : null;
}

/** `Kläger (Mandant) 1/3, Beklagter (Gegner) 2/3`. */
export function describeCostRule(input: CivilInput, rule: CostRule, t: TFunction): string {
  if (rule.kind === 'eachBearsOwnCosts') {
    return t('allocation.rule.eachBearsOwnCosts');
  }
  const soleBearer = findSoleBearer(input, rule.plaintiffQuota);
  if (soleBearer) {
    return t('allocation.rule.bearsAll', { party: getPartyName(input, soleBearer, t) });
  }
  return listSides(input)
    .map(side => `${getPartyName(input, side, t)} ${formatShare(input, side, rule)}`)
    .join(', ');
}

/** `Kläger 1/3`, for the value of a row. */
export function getCostRuleLabel(input: CivilInput, rule: CostRule, t: TFunction): string {
  if (rule.kind === 'eachBearsOwnCosts') {
    return t('allocation.rule.eachBearsOwnCostsShort');
  }
  const side = findSoleBearer(input, rule.plaintiffQuota) ?? getPlaintiffSide(input);
  return `${getRoleName(input, side, t)} ${formatShare(input, side, rule)}`;
}

/** The rule of `stage` and, unless it was entered there, where it comes from. */
export function explainCostRule(input: CivilInput, stage: StageAllocation, t: TFunction): string {
  const { rule, defaultReason, isInherited } = stage.costRule;
  const ruleText = `${describeCostRule(input, rule, t)}.`;
  if (isInherited) {
    const origin = stage.type === 'paymentOrder' ? 'inheritedFromLawsuit' : 'inherited';
    return `${ruleText} ${t(`allocation.rule.${origin}`)}`;
  }
  return defaultReason ? `${ruleText} ${t(`allocation.rule.reason.${defaultReason}`)}` : ruleText;
}
