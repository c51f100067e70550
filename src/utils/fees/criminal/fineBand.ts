import { getLimit } from '../../law/lawData';
import type { LawVersion } from '../../law/lawVersions';

/** The fines from `fromCents` to `upToCents`, both inclusive. The high band has no upper bound. */
export type FineBand = {
  name: 'low' | 'middle' | 'high';
  fromCents: number;
  upToCents: number | null;
};

/** The band of a Geldbuße that selects among VV 5101 to 5112. */
export function findFineBand(fineCents: number, lawVersion: LawVersion): FineBand {
  const fromCents = getLimit('middleFineBandFromCents', lawVersion);
  const upToCents = getLimit('middleFineBandUpToCents', lawVersion);
  if (fineCents < fromCents) {
    return { name: 'low', fromCents: 0, upToCents: fromCents - 1 };
  }
  return fineCents <= upToCents
    ? { name: 'middle', fromCents, upToCents }
    : { name: 'high', fromCents: upToCents + 1, upToCents: null };
}
