import type { CourtBranch, InstanceInput } from './civilInput';
import { CODES_BY_BRANCH } from './courtBranches';
import { isCompleteSettlement, isEndedBeforeGrounds } from './procedureFacts';

/** Gebührenermäßigung (KV 1211, 1222, 1232 and their parallels). */
function isCourtFeeReduced(instance: InstanceInput): boolean {
  switch (instance.ending) {
    case 'acknowledgment':
      return true;
    case 'settlement':
      return isCompleteSettlement(instance);
    case 'disposal':
      return !instance.hasContestedCostDecision;
    case 'withdrawal':
      // Only KV 1211 makes an exception for a decision under § 269 Abs. 3 S. 3 ZPO.
      return instance.level !== 'first' || !instance.hasContestedCostDecision;
    case 'judgment':
    case 'default':
    case 'rejectionOrder':
      return false;
  }
}

/** The KV code of the instance's court fee, given its ending. */
export function getCourtFeeCode(branch: CourtBranch, instance: InstanceInput): string {
  const codes = CODES_BY_BRANCH[branch].court[instance.level];
  if (!isCourtFeeReduced(instance)) {
    return codes.general;
  }
  return isEndedBeforeGrounds(instance) ? codes.beforeGrounds : codes.reduced;
}

/** The provision under which a labour court's fee lapses; null if the fee is due. */
export function findLapseProvision(branch: CourtBranch, instance: InstanceInput): string | null {
  if (branch !== 'labour') {
    return null;
  }
  if (isCompleteSettlement(instance)) {
    return 'Vorbem.\u00A08 KV GKG';
  }
  const hasContestedHearing = instance.hearingCount > 0 && instance.isHearingContested;
  // Unlike KV 8211, the lapse on a withdrawal has no exception for a cost decision.
  const isEndingUncontested = instance.ending === 'withdrawal' || isCourtFeeReduced(instance);
  return instance.level === 'first' &&
    !instance.isRemitted &&
    !hasContestedHearing &&
    isEndingUncontested
    ? 'Anm.\u00A02 zu KV\u00A08210'
    : null;
}
