import { parseSearchTerms, type SearchTerm } from './searchTerms';

type TextSegment = { text: string; isMatch: boolean };

/** The spellings that `foldText` maps to each folded form. */
const SPELLING_PATTERNS: Record<string, string> = {
  a: '(?:ä|a[e\u0308]?)',
  o: '(?:ö|o[e\u0308]?)',
  u: '(?:ü|u[e\u0308]?)',
  ss: '(?:ß|ss)',
};

/** Folded text has only letters and digits, so nothing needs escaping. */
function createSpellingPattern(foldedText: string): string {
  return foldedText.replace(/ss|[aou]/g, folded => SPELLING_PATTERNS[folded] ?? folded);
}

function createTermPattern({ word, stem, isPrefixOnly }: SearchTerm): string {
  const pattern = `(?:${createSpellingPattern(word)}|${createSpellingPattern(stem)})`;
  // \b alone would take an umlaut for a word boundary.
  return isPrefixOnly ? `(?<![a-z0-9äöüß])${pattern}` : pattern;
}

/** Matches any of `terms` in unfolded text and captures the match. `terms` must not be empty. */
export function createMatchPattern(terms: readonly SearchTerm[]): RegExp {
  const patterns = [...terms]
    .sort((first, second) => second.word.length - first.word.length)
    .map(createTermPattern);
  return new RegExp(`(${patterns.join('|')})`, 'i');
}

/** Splits `text` at the matches of `query`. The segments concatenate to `text`. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return [{ text, isMatch: false }];
  }
  // With a capture group, split puts the matches at the odd indexes.
  return text
    .split(createMatchPattern(terms))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

export function containsMatch(text: string, query: string): boolean {
  return splitAtMatches(text, query).some(segment => segment.isMatch);
}
