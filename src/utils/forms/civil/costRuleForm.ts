import * as v from 'valibot';
import type { CostRule, Quota } from '../../fees/civil/civilInput';
import { formatPercent } from '../../money/formatting';
import type { FieldReader } from '../fieldReader';
import { createFieldText } from '../fieldText';

export const costRuleFormSchema = v.object({
  /** `default` leaves the rule to the ending. */
  kind: v.picklist(['default', 'quota', 'eachBearsOwnCosts']),
  /** The plaintiff's share as a percentage, or as a fraction such as 2/3. */
  plaintiffQuota: v.string(),
});

export type CostRuleForm = v.InferOutput<typeof costRuleFormSchema>;

export const DEFAULT_COST_RULE_FORM: CostRuleForm = { kind: 'default', plaintiffQuota: '' };

/** Where the quota's errors are reported, relative to the cost rule. */
const QUOTA_PATH = 'plaintiffQuota.numerator';

export const FRACTION_SLASH = /[/⁄]/;

const PERCENT_DENOMINATOR = 10_000;

/** Null for a quota that reads better as a fraction. */
function findPercent({ numerator, denominator }: Quota): number | null {
  const isPercentage = denominator === 100 || denominator === PERCENT_DENOMINATOR;
  return isPercentage ? (numerator * 100) / denominator : null;
}

/** `33,5 %` or `2/3`, whichever way the quota was entered. */
export function formatQuota(quota: Quota): string {
  const percent = findPercent(quota);
  return percent === null ? `${quota.numerator}/${quota.denominator}` : formatPercent(percent);
}

function readQuota(
  reader: FieldReader,
  text: string,
): { numerator?: number; denominator?: number } {
  const slashIndex = text.search(FRACTION_SLASH);
  if (slashIndex >= 0) {
    return {
      numerator: reader.readRequired('count', QUOTA_PATH, text.slice(0, slashIndex)),
      denominator: reader.readRequired('count', QUOTA_PATH, text.slice(slashIndex + 1)),
    };
  }
  const percent = reader.readRequired('decimal', QUOTA_PATH, text);
  return {
    numerator: percent === undefined ? undefined : Math.round(percent * 100),
    denominator: PERCENT_DENOMINATOR,
  };
}

/** `reader` is positioned at the cost rule. Returns undefined for the default rule. */
export function readCostRule(reader: FieldReader, form: CostRuleForm): unknown {
  switch (form.kind) {
    case 'default':
      return undefined;
    case 'eachBearsOwnCosts':
      return { kind: form.kind };
    case 'quota':
      return { kind: form.kind, plaintiffQuota: readQuota(reader, form.plaintiffQuota) };
  }
}

export function createCostRuleForm(costRule: CostRule | undefined): CostRuleForm {
  if (costRule?.kind !== 'quota') {
    return { ...DEFAULT_COST_RULE_FORM, kind: costRule?.kind ?? 'default' };
  }
  const percent = findPercent(costRule.plaintiffQuota);
  const plaintiffQuota =
    percent === null ? formatQuota(costRule.plaintiffQuota) : createFieldText('decimal', percent);
  return { kind: 'quota', plaintiffQuota };
}
