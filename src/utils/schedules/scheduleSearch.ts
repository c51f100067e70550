import { LAW_VERSIONS, type LawVersion } from '../law/lawVersions';
import type { Schedule } from '../law/scheduleAmount';
import { foldText } from '../search/searchTerms';
import { createTextSearch, type TextSearch } from '../search/textSearch';
import {
  getScheduleTexts,
  listScheduleEntries,
  SCHEDULES,
  type ScheduleEntry,
} from './scheduleEntries';
import type { ScheduleText } from './scheduleText';

/** The words around a number in a citation such as "Nr. 3100 VV RVG", also without spaces. */
const CITATION_WORD_PATTERN = /(^|[^a-z])(?:vv|kv|rvg|gkg|nrn?|nummer|no(?= *\d))(?![a-z])/g;

const SCHEDULE_NAME_PATTERNS: [Schedule, RegExp][] = [
  ['VV', /(^|[^a-z])(vv|rvg)(?![a-z])/],
  ['KV', /(^|[^a-z])(kv|gkg)(?![a-z])/],
];

/** The schedule that a query such as "KV 1210" names, if any. */
export function findNamedSchedule(query: string): Schedule | undefined {
  const foldedQuery = foldText(query);
  return SCHEDULE_NAME_PATTERNS.find(([, pattern]) => pattern.test(foldedQuery))?.[0];
}

/** "3100" for "Nr. 3100 VV": the words that entries must match. */
export function removeCitationWords(query: string): string {
  return foldText(query).replace(CITATION_WORD_PATTERN, '$1 ').trim();
}

const searchCache: Partial<Record<Schedule, TextSearch<ScheduleText>>> = {};

function getTextSearch(schedule: Schedule): TextSearch<ScheduleText> {
  searchCache[schedule] ??= createTextSearch(getScheduleTexts(schedule), [
    { getText: text => text.code, weight: 100 },
    { getText: text => text.title, weight: 6 },
    { getText: text => text.keywords?.join(' ') ?? '', weight: 4 },
    { getText: text => text.summary, weight: 1 },
  ]);
  return searchCache[schedule];
}

/** A keystroke without hits searches again for `findSearchAlternatives`, with the same query. */
const lastSearches: Partial<Record<Schedule, { query: string; codes: string[] }>> = {};

/** A query that names the other schedule matches nothing: KV 3100 is not VV 3100. */
function searchCodes(schedule: Schedule, query: string): string[] {
  if ((findNamedSchedule(query) ?? schedule) !== schedule) {
    return [];
  }
  const lastSearch = lastSearches[schedule];
  if (lastSearch?.query === query) {
    return lastSearch.codes;
  }
  const codes = getTextSearch(schedule)(removeCitationWords(query)).map(text => text.code);
  lastSearches[schedule] = { query, codes };
  return codes;
}

/** The entries of `lawVersion` that match, best first; all of them in order for an empty query. */
export function searchSchedule(
  schedule: Schedule,
  lawVersion: LawVersion,
  query: string,
): ScheduleEntry[] {
  return listScheduleEntries(schedule, searchCodes(schedule, query), lawVersion);
}

/** Builds every index ahead of the first keystroke; otherwise the first search that needs one does. */
export function prepareScheduleSearch(): void {
  for (const schedule of SCHEDULES) {
    LAW_VERSIONS.forEach(lawVersion => searchSchedule(schedule, lawVersion, ''));
  }
}

export type SearchAlternative = { schedule: Schedule; lawVersion: LawVersion; hitCount: number };

/** For each schedule, `lawVersion` if `query` has hits there, or else the latest version with hits. */
export function findSearchAlternatives(lawVersion: LawVersion, query: string): SearchAlternative[] {
  const otherVersions = LAW_VERSIONS.filter(version => version !== lawVersion).reverse();
  return SCHEDULES.flatMap(schedule => {
    const codes = searchCodes(schedule, query);
    const alternative = [lawVersion, ...otherVersions]
      .map(version => ({
        schedule,
        lawVersion: version,
        hitCount: listScheduleEntries(schedule, codes, version).length,
      }))
      .find(({ hitCount }) => hitCount > 0);
    return alternative ? [alternative] : [];
  });
}
