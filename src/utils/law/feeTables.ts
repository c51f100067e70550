import { LAWS, type LawTables } from './lawData';
import type { LawVersion } from './lawVersions';

/** § 13 RVG, § 49 RVG and § 34 GKG. */
export type FeeTable = 'rvg' | 'legalAid' | 'gkg';

/** Wertstufe: the values from `fromCents` to `upToCents`, both inclusive, share one 1.0 fee. */
export type ValueBracket = { fromCents: number; upToCents: number; feeCents: number };

function findSteppedBracket(table: LawTables['rvg'], valueCents: number): ValueBracket {
  const bracket = { fromCents: 1, upToCents: table.baseUpToCents, feeCents: table.baseFeeCents };
  for (const step of table.steps) {
    if (valueCents <= bracket.upToCents) {
      break;
    }
    const coveredCents = Math.min(valueCents, step.upToCents ?? valueCents) - bracket.upToCents;
    const stepCount = Math.ceil(coveredCents / step.stepSizeCents);
    bracket.feeCents += stepCount * step.incrementCents;
    bracket.upToCents += stepCount * step.stepSizeCents;
    bracket.fromCents = bracket.upToCents - step.stepSizeCents + 1;
  }
  return bracket;
}

/** § 49 RVG: the § 13 fee up to the threshold, then its own rows, then one fee for all values. */
function findLegalAidBracket(tables: LawTables, valueCents: number): ValueBracket {
  const { thresholdCents, rows, maximumFeeCents } = tables.legalAid;
  if (valueCents <= thresholdCents) {
    return findSteppedBracket(tables.rvg, valueCents);
  }
  let fromCents = thresholdCents + 1;
  for (const { upToCents, feeCents } of rows) {
    if (valueCents <= upToCents) {
      return { fromCents, upToCents, feeCents };
    }
    fromCents = upToCents + 1;
  }
  return { fromCents, upToCents: tables.limits.maximumValueCents.value, feeCents: maximumFeeCents };
}

export function findValueBracket(
  table: FeeTable,
  lawVersion: LawVersion,
  valueCents: number,
): ValueBracket {
  const { tables } = LAWS[lawVersion];
  return table === 'legalAid'
    ? findLegalAidBracket(tables, valueCents)
    : findSteppedBracket(tables[table], valueCents);
}

/** The 1.0 fee (volle Gebühr) on `valueCents`. */
export function getFullFeeCents(
  table: FeeTable,
  lawVersion: LawVersion,
  valueCents: number,
): number {
  return findValueBracket(table, lawVersion, valueCents).feeCents;
}

/** Mindestbetrag: § 13 Abs. 3 RVG, which also governs § 49 fees, and § 34 Abs. 2 GKG. */
export function getMinimumFeeCents(table: FeeTable, lawVersion: LawVersion): number {
  const { tables } = LAWS[lawVersion];
  return table === 'gkg' ? tables.gkg.minimumFeeCents : tables.rvg.minimumFeeCents;
}
