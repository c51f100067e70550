import { convertToThousandths } from '../money/arithmetic';
import { formatAmountText, formatFeeRate, formatNumber } from '../money/formatting';
import {
  parseAmountCents,
  parseCount,
  parseDecimal,
  parseFeeRate,
  type ParseResult,
} from '../money/parsing';

export type NumberKind = 'amount' | 'rate' | 'count' | 'decimal';

const PARSERS: Record<NumberKind, (text: string) => ParseResult> = {
  amount: parseAmountCents,
  rate: parseFeeRate,
  count: parseCount,
  decimal: parseDecimal,
};

const FORMATTERS: Record<NumberKind, (value: number) => string> = {
  amount: formatAmountText,
  rate: formatFeeRate,
  count: formatNumber,
  decimal: formatNumber,
};

export function parseFieldText(kind: NumberKind, text: string): ParseResult {
  return PARSERS[kind](text);
}

/** The number in a field, or null if it is empty or invalid. */
export function findFieldValue(kind: NumberKind, text: string): number | null {
  const result = parseFieldText(kind, text);
  return result.status === 'valid' ? result.value : null;
}

/** What a field shows without the focus. Text that is no exact number stays as typed. */
export function formatFieldText(kind: NumberKind, text: string): string {
  const value = findFieldValue(kind, text);
  return value === null || value > Number.MAX_SAFE_INTEGER ? text : FORMATTERS[kind](value);
}

/** Text for a field that the app fills. It has no grouping: deleting a digit of 12.500 gives 12,50. */
export function createFieldText(kind: NumberKind, value: number): string {
  return FORMATTERS[kind](value).replace(/\./g, '');
}

export function createAmountText(cents: number): string {
  return createFieldText('amount', cents);
}

/** Like `createAmountText`, but empty for the amount that an empty field stands for. */
export function createOptionalAmountText(cents: number, defaultCents = 0): string {
  return cents === defaultCents ? '' : createAmountText(cents);
}

/** Empty for 0, which an empty field stands for. */
export function createOptionalCountText(count = 0): string {
  return count === 0 ? '' : createFieldText('count', count);
}

export type StepRange = { kind: 'rate' | 'count'; minimum: number; maximum: number };

/** Moves a count by 1, or a rate to the next multiple of 0.1, within the range. */
export function stepFieldText(
  text: string,
  direction: 1 | -1,
  { kind, minimum, maximum }: StepRange,
): string {
  const value = findFieldValue(kind, text);
  if (value === null) {
    return createFieldText(kind, minimum);
  }
  const stepThousandths = kind === 'rate' ? 100 : 1000;
  const stepCount = convertToThousandths(value) / stepThousandths;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextValue = (nextStepCount * stepThousandths) / 1000;
  return createFieldText(kind, Math.min(Math.max(nextValue, minimum), maximum));
}
