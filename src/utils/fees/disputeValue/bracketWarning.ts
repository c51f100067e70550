import { type FeeTable, findValueBracket, getFullFeeCents } from '../../law/feeTables';
import type { LawVersion } from '../../law/lawVersions';

/** A value is "just above" a bound if it exceeds it by at most this share of its bracket. */
const WARNING_PERCENT_OF_BRACKET = 5;

type BracketWarning = {
  /** The highest value of the bracket below. */
  boundCents: number;
  excessCents: number;
  /** What the excess adds to the 1.0 fee of § 13 RVG and of § 34 GKG. */
  lawyerFeeDifferenceCents: number;
  courtFeeDifferenceCents: number;
};

/** Gebührensprung. The RVG and GKG tables share their bounds. */
export function findBracketWarning(
  valueCents: number,
  lawVersion: LawVersion,
): BracketWarning | null {
  const { fromCents, upToCents } = findValueBracket('rvg', lawVersion, valueCents);
  const boundCents = fromCents - 1;
  const excessCents = valueCents - boundCents;
  const isJustAbove = excessCents * 100 <= (upToCents - boundCents) * WARNING_PERCENT_OF_BRACKET;
  if (boundCents === 0 || !isJustAbove) {
    return null;
  }
  const calculateDifferenceCents = (table: FeeTable): number =>
    getFullFeeCents(table, lawVersion, valueCents) - getFullFeeCents(table, lawVersion, boundCents);
  return {
    boundCents,
    excessCents,
    lawyerFeeDifferenceCents: calculateDifferenceCents('rvg'),
    courtFeeDifferenceCents: calculateDifferenceCents('gkg'),
  };
}
