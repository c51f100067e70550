import { findFieldValue } from '../fieldText';
import type { FieldError } from '../formResult';
import { changeInstance, type CivilForm } from './civilForm';
import { type CostRuleForm, DEFAULT_COST_RULE_FORM, FRACTION_SLASH } from './costRuleForm';

export const COST_RULE_MODES = ['default', 'percent', 'fraction', 'eachBearsOwnCosts'] as const;

/** A cost rule while it is edited. A number keypad has no slash, so a fraction takes two fields. */
export type CostRuleFields = {
  mode: (typeof COST_RULE_MODES)[number];
  percent: string;
  numerator: string;
  denominator: string;
};

export function createCostRuleFields({ kind, plaintiffQuota }: CostRuleForm): CostRuleFields {
  const emptyFields = { percent: '', numerator: '', denominator: '' };
  if (kind !== 'quota') {
    return { ...emptyFields, mode: kind };
  }
  const [numerator = '', denominator] = plaintiffQuota.split(FRACTION_SLASH);
  return denominator === undefined
    ? { ...emptyFields, mode: 'percent', percent: plaintiffQuota }
    : { ...emptyFields, mode: 'fraction', numerator, denominator };
}

export function convertToCostRuleForm(fields: CostRuleFields): CostRuleForm {
  switch (fields.mode) {
    case 'percent':
      return { kind: 'quota', plaintiffQuota: fields.percent };
    case 'fraction':
      return { kind: 'quota', plaintiffQuota: `${fields.numerator}/${fields.denominator}` };
    case 'default':
    case 'eachBearsOwnCosts':
      return { ...DEFAULT_COST_RULE_FORM, kind: fields.mode };
  }
}

/** `instanceIndex` is null for the payment order. */
export function getStageCostRule(form: CivilForm, instanceIndex: number | null): CostRuleForm {
  const stage = instanceIndex === null ? form.paymentOrder : form.instances[instanceIndex];
  return stage?.costRule ?? DEFAULT_COST_RULE_FORM;
}

/** The form with `costRule` in one stage. `instanceIndex` is null for the payment order. */
export function changeStageCostRule(
  form: CivilForm,
  instanceIndex: number | null,
  costRule: CostRuleForm,
): CivilForm {
  return instanceIndex === null
    ? { ...form, paymentOrder: { ...form.paymentOrder, costRule } }
    : { ...form, instances: changeInstance(form, instanceIndex, { costRule }) };
}

/** A fraction reports one error for both of its fields. */
export function isDenominatorError(fields: CostRuleFields, error: FieldError | undefined): boolean {
  return findFieldValue('count', fields.numerator) !== null && error?.code !== 'quotaAboveOne';
}
