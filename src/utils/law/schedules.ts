import { LAWS } from './lawData';
import type { LawVersion } from './lawVersions';
import type { Schedule, ScheduleAmount } from './scheduleAmount';

/** Returns undefined if `lawVersion` has no entry with that code. */
export function findScheduleAmount(
  schedule: Schedule,
  code: string,
  lawVersion: LawVersion,
): ScheduleAmount | undefined {
  return LAWS[lawVersion][schedule][code];
}

/** For entries that a calculator relies on: throws unless the entry exists and has that kind. */
export function getScheduleAmount<Kind extends ScheduleAmount['kind']>(
  schedule: Schedule,
  code: string,
  lawVersion: LawVersion,
  kind: Kind,
): Extract<ScheduleAmount, { kind: Kind }> {
  const amount = findScheduleAmount(schedule, code, lawVersion);
  if (amount?.kind !== kind) {
    throw new Error(
      `${schedule} ${code} in law version ${lawVersion}: expected kind "${kind}", found "${amount?.kind}"`,
    );
  }
  return amount as Extract<ScheduleAmount, { kind: Kind }>;
}

export function getRateThousandths(
  schedule: Schedule,
  code: string,
  lawVersion: LawVersion,
): number {
  return getScheduleAmount(schedule, code, lawVersion, 'rate').rateThousandths;
}

/** One amount of a VV entry that has several, such as the absence bands of VV 7005. */
export function getTierCents(code: string, tier: string, lawVersion: LawVersion): number {
  const tierCents = getScheduleAmount('VV', code, lawVersion, 'tiers').tiersCents[tier];
  if (tierCents === undefined) {
    throw new Error(`VV ${code} in law version ${lawVersion} has no tier "${tier}"`);
  }
  return tierCents;
}
