import * as v from 'valibot';
import { type CivilInput, type CostRule, costRuleSchema } from '../../fees/civil/civilInput';
import { createCostRuleForm, readCostRule } from '../civil/costRuleForm';
import { createFieldReader, type FieldReader } from '../fieldReader';
import type { SettlementCheckForm } from './settlementCheckForm';

// The form holds the client's share of the costs, whereas a CostRule holds the plaintiff's.

/** Converts between the two shares, in either direction. */
function convertShare(rule: CostRule, clientRole: CivilInput['clientRole']): CostRule {
  if (rule.kind !== 'quota' || clientRole === 'plaintiff') {
    return rule;
  }
  const { numerator, denominator } = rule.plaintiffQuota;
  return { ...rule, plaintiffQuota: { numerator: denominator - numerator, denominator } };
}

/** `reader` is positioned at the cost rule. An invalid quota is passed on for the schema to report. */
export function readSettlementCostRule(reader: FieldReader, form: SettlementCheckForm): unknown {
  const rule = readCostRule(reader, {
    kind: form.isEachBearingOwnCosts ? 'eachBearsOwnCosts' : 'quota',
    plaintiffQuota: form.ownCostQuota,
  });
  return v.is(costRuleSchema, rule) ? convertShare(rule, form.civil.clientRole) : rule;
}

/** The client's share as field text, or null if `rule` has no quota. */
export function createOwnCostQuotaText(
  rule: CostRule,
  clientRole: CivilInput['clientRole'],
): string | null {
  if (rule.kind !== 'quota') {
    return null;
  }
  return createCostRuleForm(convertShare(rule, clientRole)).plaintiffQuota.replace(/\/100$/, '');
}

/** The text of a quota field as a percentage with two decimals; null if it is empty or invalid. */
export function findQuotaPercent(text: string): number | null {
  const rule = readCostRule(createFieldReader(), { kind: 'quota', plaintiffQuota: text });
  if (!v.is(costRuleSchema, rule) || rule.kind !== 'quota') {
    return null;
  }
  const { numerator, denominator } = rule.plaintiffQuota;
  return Math.round((numerator * 10_000) / denominator) / 100;
}
