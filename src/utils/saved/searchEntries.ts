import { parseAmountCents } from '../money/parsing';
import { foldSpellings, type SavedEntry } from './entries';

type EntryPredicate = (entry: SavedEntry) => boolean;

/** A term matches anywhere in the title, or at the start of an amount. */
function createTermPredicate(term: string): EntryPredicate {
  const { plain, expanded } = foldSpellings(term);
  const amountPrefix = /^\d/.test(term) ? ` ${term.replace(/,[-–]+$/, ',00')}` : null;
  return entry =>
    entry.searchText.includes(plain) ||
    (expanded !== plain && entry.searchText.includes(expanded)) ||
    (amountPrefix !== null && entry.amountText.includes(amountPrefix));
}

/** An amount without cents also matches every amount with those euros. */
function createAmountPredicate(queryCents: number): EntryPredicate {
  const maximumCents = queryCents % 100 === 0 ? queryCents + 99 : queryCents;
  const isMatch = (cents: number): boolean =>
    Math.abs(cents) >= queryCents && Math.abs(cents) <= maximumCents;
  return entry => entry.amountsCents.some(isMatch);
}

/** The entries that match every term of `query`, or `query` as a whole if it is an amount. */
export function searchEntries(entries: SavedEntry[], query: string): SavedEntry[] {
  const terms = query
    .replace(/(^|\s)[-−](?=\d)/g, '$1')
    .split(/[\s€]+/)
    .filter(term => term !== '');
  if (terms.length === 0) {
    return entries;
  }
  const matchesTerms = terms
    .map(createTermPredicate)
    .reduce((left, right) => entry => left(entry) && right(entry));
  const amount = parseAmountCents(query);
  if (amount.status !== 'valid') {
    return entries.filter(matchesTerms);
  }
  const matchesAmount = createAmountPredicate(amount.value);
  return entries.filter(entry => matchesTerms(entry) || matchesAmount(entry));
}
