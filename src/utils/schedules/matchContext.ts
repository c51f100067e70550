import { createMatchPattern } from '../search/highlight';
import { parseSearchTerms } from '../search/searchTerms';
import type { ScheduleText } from './scheduleText';

const MAXIMUM_KEYWORD_COUNT = 3;
const EXCERPT_RADIUS_WORD_COUNT = 4;

function findExcerpt(text: string, pattern: RegExp): string | null {
  const words = text.split(' ');
  const matchIndex = words.findIndex(word => pattern.test(word));
  if (matchIndex === -1) {
    return null;
  }
  const startIndex = Math.max(matchIndex - EXCERPT_RADIUS_WORD_COUNT, 0);
  const endIndex = matchIndex + EXCERPT_RADIUS_WORD_COUNT + 1;
  const excerpt = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '… ' : ''}${excerpt}${endIndex < words.length ? ' …' : ''}`;
}

/**
 * Explains a search result whose code and title lack a word of `query`: the matching keywords, or
 * else an excerpt of the summary. Returns null if code and title contain every word.
 */
export function findMatchContext(text: ScheduleText, query: string): string | null {
  const heading = `${text.code} ${text.title}`;
  const remainingTerms = parseSearchTerms(query).filter(
    term => !createMatchPattern([term]).test(heading),
  );
  if (remainingTerms.length === 0) {
    return null;
  }
  const pattern = createMatchPattern(remainingTerms);
  const keywords = (text.keywords ?? []).filter(keyword => pattern.test(keyword));
  return keywords.length > 0
    ? keywords.slice(0, MAXIMUM_KEYWORD_COUNT).join(', ')
    : findExcerpt(text.summary, pattern);
}
