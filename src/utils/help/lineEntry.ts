import type { CostLine } from '../fees/invoice/costLine';
import type { LawVersion } from '../law/lawVersions';
import type { Schedule } from '../law/scheduleAmount';
import { findScheduleAmount } from '../law/schedules';

type LineEntry = { schedule: Schedule; code: string; lawVersion: LawVersion };

/** The schedule entry of a line, or null. Only a value-based line records its law version. */
export function findLineEntry(
  { schedule, code, basis }: CostLine,
  defaultLawVersion: LawVersion,
): LineEntry | null {
  const rated = 'rated' in basis ? basis.rated : null;
  const lawVersion = rated?.lawVersion ?? defaultLawVersion;
  return schedule !== null && findScheduleAmount(schedule, code, lawVersion)
    ? { schedule, code, lawVersion }
    : null;
}
