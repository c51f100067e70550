/** One word of a query. `stem` is the word without an inflection ending, and is what must match. */
export type SearchTerm = { word: string; stem: string; isPrefixOnly: boolean };

const MINIMUM_INFLECTED_LENGTH = 6;
const MINIMUM_INFIX_LENGTH = 3;

/**
 * Lower-case words separated by spaces. "Gebühr", "Gebuehr" and "Gebuhr" fold to the same
 * text, as do ß and ss. U+0308 is a combining diaeresis and U+00AD a soft hyphen.
 */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\u0308|\u00AD/g, '')
    .replace(/ä|ae/g, 'a')
    .replace(/ö|oe/g, 'o')
    .replace(/ü|ue/g, 'u')
    .replace(/ß/g, 'ss')
    .replace(/[^a-z0-9 \u00E0-\u1FFF]/g, ' ')
    .trim();
}

function createSearchTerm(word: string): SearchTerm {
  return {
    word,
    stem: word.length < MINIMUM_INFLECTED_LENGTH ? word : word.replace(/(en|e|s)$/, ''),
    // Numbers and very short words occur inside too many unrelated words.
    isPrefixOnly: word.length < MINIMUM_INFIX_LENGTH || /^\d/.test(word),
  };
}

export function parseSearchTerms(query: string): SearchTerm[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return Array.from(new Set(words), createSearchTerm);
}
