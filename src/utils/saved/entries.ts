import type { Calculation } from '../fees/calculation';
import type { SavedCalculation } from '../storage/savedCalculations';

export const SORT_ORDERS = ['date', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A record with the keys that searching, sorting and grouping compare. */
export type SavedEntry = {
  record: SavedCalculation;
  /** Both spellings of the title from `foldSpellings`. */
  searchText: string;
  /** The total and the value in dispute. */
  amountsCents: number[];
  /** Each notation of each amount, preceded by a space. */
  amountText: string;
  sortText: string;
  dayKey: number;
};

const COMBINING_MARKS = /[\u0300-\u036F]/g;
const SORTED_DIGIT_COUNT = 12;

/**
 * Lower case without diacritics: "Müller" is `plain` "muller" and `expanded` "mueller". Unlike
 * `foldText` of the ranked search, it keeps punctuation and "ue", which file numbers and sorting need.
 */
export function foldSpellings(text: string): { plain: string; expanded: string } {
  const decomposed = text.toLowerCase().normalize('NFD').replace(/ß/g, 'ss');
  return {
    plain: decomposed.replace(COMBINING_MARKS, ''),
    expanded: decomposed.replace(/([aou])\u0308/g, '$1e').replace(COMBINING_MARKS, ''),
  };
}

/** The local date as the number yyyymmdd. */
export function getDayKey(date: Date): number {
  return date.getFullYear() * 10_000 + (date.getMonth() + 1) * 100 + date.getDate();
}

/** ` 5765,42 5765.42 5.765,42`. Intl is too slow on Hermes to format every record. */
function listNotations(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const euros = digits.slice(0, -2);
  const fraction = digits.slice(-2);
  const groupedEuros = euros.replace(/\B(?=(\d{3})+$)/g, '.');
  return ` ${euros},${fraction} ${euros}.${fraction} ${groupedEuros},${fraction}`;
}

/** Null for the kinds of calculation that have no single value in dispute. */
function findDisputeValueCents(calculation: Calculation): number | null {
  switch (calculation.kind) {
    case 'simple':
    case 'civil':
      return calculation.input.disputeValueCents;
    case 'settlementCheck':
      return calculation.input.civil.disputeValueCents;
    default:
      return null;
  }
}

export function createEntry(record: SavedCalculation): SavedEntry {
  const { plain, expanded } = foldSpellings(record.title);
  const valueCents = findDisputeValueCents(record.calculation);
  const amountsCents = valueCents === null ? [record.totalCents] : [record.totalCents, valueCents];
  return {
    record,
    searchText: plain === expanded ? plain : `${plain} ${expanded}`,
    amountsCents,
    amountText: amountsCents.map(listNotations).join(''),
    // Padding sorts file number 9/27 before 14/27.
    sortText: plain.replace(/\d+/g, digits => digits.padStart(SORTED_DIGIT_COUNT, '0')),
    dayKey: getDayKey(new Date(record.updatedAt)),
  };
}

function compareTexts(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function compareByDate(left: SavedEntry, right: SavedEntry): number {
  return compareTexts(right.record.updatedAt, left.record.updatedAt);
}

function compareByTitle(left: SavedEntry, right: SavedEntry): number {
  return compareTexts(left.sortText, right.sortText) || compareByDate(left, right);
}

/** Newest first, or by title as in DIN 5007-1, where ä sorts as a. */
export function sortEntries(entries: SavedEntry[], order: SortOrder): SavedEntry[] {
  return [...entries].sort(order === 'date' ? compareByDate : compareByTitle);
}
