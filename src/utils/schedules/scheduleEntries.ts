import type { LawVersion } from '../law/lawVersions';
import type { Schedule, ScheduleAmount } from '../law/scheduleAmount';
import { findScheduleAmount } from '../law/schedules';
import { KV_TEXTS } from './kvTexts';
import type { ScheduleText } from './scheduleText';
import { VV_TEXTS } from './vvTexts';

/** The text of a schedule number with its amount under one law version. */
export type ScheduleEntry = ScheduleText & {
  schedule: Schedule;
  lawVersion: LawVersion;
  amount: ScheduleAmount;
};

export const SCHEDULES: Schedule[] = ['VV', 'KV'];

/** The texts of all law versions, in the order of the statute. */
export function getScheduleTexts(schedule: Schedule): ScheduleText[] {
  return schedule === 'VV' ? VV_TEXTS : KV_TEXTS;
}

export function findScheduleText(schedule: Schedule, code: string): ScheduleText | undefined {
  return getScheduleTexts(schedule).find(text => text.code === code);
}

const entryCache = new Map<string, Map<string, ScheduleEntry>>();

/** Cached, so that an entry keeps its identity and a keystroke copies no text. */
function getEntriesByCode(schedule: Schedule, lawVersion: LawVersion): Map<string, ScheduleEntry> {
  const cacheKey = schedule + lawVersion;
  const cachedEntries = entryCache.get(cacheKey);
  if (cachedEntries) {
    return cachedEntries;
  }
  const entries = new Map<string, ScheduleEntry>();
  for (const text of getScheduleTexts(schedule)) {
    const amount = findScheduleAmount(schedule, text.code, lawVersion);
    if (amount) {
      entries.set(text.code, { ...text, schedule, lawVersion, amount });
    }
  }
  entryCache.set(cacheKey, entries);
  return entries;
}

/** Returns undefined if `lawVersion` has no entry with that code. */
export function findScheduleEntry(
  schedule: Schedule,
  code: string,
  lawVersion: LawVersion,
): ScheduleEntry | undefined {
  return getEntriesByCode(schedule, lawVersion).get(code);
}

/** The entries for `codes` in that order, without those that `lawVersion` lacks. */
export function listScheduleEntries(
  schedule: Schedule,
  codes: readonly string[],
  lawVersion: LawVersion,
): ScheduleEntry[] {
  const entries = getEntriesByCode(schedule, lawVersion);
  return codes.map(code => entries.get(code)).filter(entry => entry !== undefined);
}
