import { parseSearchTerms, type SearchTerm } from './searchTerms';

export type TextSegment = { text: string; isMatch: boolean };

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

/** Splits `text` at the matches of `query`. The segments concatenate to `text`. */
export function splitAtMatches(text: string, query: string): TextSegment[] {
  const patterns = parseSearchTerms(query)
    .sort((first, second) => second.word.length - first.word.length)
    .map(createTermPattern);
  if (patterns.length === 0) {
    return [{ text, isMatch: false }];
  }
  // With a capture group, split puts the matches at the odd indexes.
  return text
    .split(new RegExp(`(${patterns.join('|')})`, 'i'))
    .map((segment, index) => ({ text: segment, isMatch: index % 2 === 1 }))
    .filter(segment => segment.text !== '');
}

export function containsMatch(text: string, query: string): boolean {
  return splitAtMatches(text, query).some(segment => segment.isMatch);
}
