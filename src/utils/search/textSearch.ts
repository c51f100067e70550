import { foldText, parseSearchTerms, type SearchTerm } from './searchTerms';

/** A match in a field with a higher `weight` ranks higher. */
type SearchField<Item> = { getText: (item: Item) => string; weight: number };

/** Returns the matching items, best first. A query without words returns all items in order. */
export type TextSearch<Item> = (query: string) => Item[];

/** `text` is folded and padded with spaces, so that a space marks every word boundary. */
type IndexedField = { text: string; weight: number };

const WHOLE_WORD_FACTOR = 2;
const PREFIX_FACTOR = 1.5;

/** The score of the first field that contains the term, or 0. `fields` is sorted by weight. */
function scoreTerm(fields: IndexedField[], { word, stem, isPrefixOnly }: SearchTerm): number {
  const pattern = isPrefixOnly ? ` ${stem}` : stem;
  const field = fields.find(({ text }) => text.includes(pattern));
  if (!field) {
    return 0;
  }
  if (field.text.includes(` ${word} `)) {
    return field.weight * WHOLE_WORD_FACTOR;
  }
  return field.text.includes(` ${stem}`) ? field.weight * PREFIX_FACTOR : field.weight;
}

/** The sum over all terms, or 0 unless every term matches. */
function scoreItem(fields: IndexedField[], terms: SearchTerm[]): number {
  let score = 0;
  for (const term of terms) {
    const termScore = scoreTerm(fields, term);
    if (termScore === 0) {
      return 0;
    }
    score += termScore;
  }
  return score;
}

/**
 * A ranked search that requires every word of the query. It matches substrings instead of tokens,
 * because German compounds hide their parts: "gebühr" must find "Verfahrensgebühr".
 */
export function createTextSearch<Item>(
  items: readonly Item[],
  fields: readonly SearchField<Item>[],
): TextSearch<Item> {
  const sortedFields = [...fields].sort((first, second) => second.weight - first.weight);
  const indexedItems = items.map(item => ({
    item,
    fields: sortedFields.map(({ getText, weight }) => ({
      text: ` ${foldText(getText(item))} `,
      weight,
    })),
  }));

  return function searchItems(query: string): Item[] {
    const terms = parseSearchTerms(query);
    if (terms.length === 0) {
      return [...items];
    }
    return indexedItems
      .map((indexed, index) => ({
        item: indexed.item,
        index,
        score: scoreItem(indexed.fields, terms),
      }))
      .filter(({ score }) => score > 0)
      .sort((first, second) => second.score - first.score || first.index - second.index)
      .map(({ item }) => item);
  };
}
