const MAXIMUM_FIELD_LENGTH = 30;

export type ParseErrorCode =
  | 'incomplete'
  | 'tooLong'
  | 'negative'
  | 'exponent'
  | 'invalidCharacter'
  | 'misplacedSeparator'
  | 'ambiguousComma'
  | 'tooManyDecimals'
  | 'tooManyRateDecimals'
  | 'notWholeNumber';

export type ParseResult =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  | { status: 'invalid'; code: ParseErrorCode; params?: Record<string, string> };

type DecimalDigits = { status: 'digits'; integer: string; fraction: string };
type ParseFailure = Exclude<ParseResult, { status: 'valid' }>;

// Zero-width and direction marks, which text copied from PDFs and web pages carries.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const CURRENCY_UNIT = /^(?:€|euro?)|(?:€|euro?)$/i;
const DASH_FOR_ZERO_CENTS = /[.,]\s*[-–—]{1,2}$/;

/** Complete notations; group 1 is the integer part with its separators, group 2 the fraction. */
const GROUPED_NOTATIONS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/, // 1.234,50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d+))?$/, // 1 234,50
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d+)$/, // 1,234.50
  /^([1-9]\d{0,2}(?:,\d{3}){2,})$/, // 1,234,567
];
const UNGROUPED_NOTATION = /^(\d*)(?:[.,](\d+))?$/;
const AMBIGUOUS_COMMA = /^([1-9]\d{0,2}),(\d{3})$/;
/** Text that further digits would turn into one of the complete notations. */
const INCOMPLETE_NOTATIONS = [
  /^\d*[.,]$/,
  /^[1-9]\d{0,2}(?:[. ]\d{3})+(?:,|\.\d{0,2})$/,
  /^[1-9]\d{0,2}(?: \d{3})* \d{1,2}$/,
  /^[1-9]\d{0,2}(?:,\d{3})+(?:\.|,\d{0,2})$/,
];

function createFailure(code: ParseErrorCode, params?: Record<string, string>): ParseFailure {
  return { status: 'invalid', code, params };
}

/** Reduces `text` to digits, dots, commas and single spaces, or says why that is impossible. */
function normalizeText(text: string, unit?: RegExp): string | ParseFailure {
  const trimmedText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  if (trimmedText.length > MAXIMUM_FIELD_LENGTH) {
    return createFailure('tooLong');
  }
  const numberText = (unit ? trimmedText.replace(unit, '') : trimmedText)
    .replace(/[\s'’]+/g, ' ')
    .trim()
    .replace(DASH_FOR_ZERO_CENTS, '');
  if (numberText === '') {
    return trimmedText === '' ? { status: 'empty' } : createFailure('incomplete');
  }
  if (/^[-–—−]/.test(numberText)) {
    return createFailure('negative');
  }
  if (/^[\d.,]+e[+-]?\d+$/i.test(numberText)) {
    return createFailure('exponent');
  }
  const invalidCharacter = /[^\d., ]/u.exec(numberText);
  return invalidCharacter
    ? createFailure('invalidCharacter', { character: invalidCharacter[0] })
    : numberText;
}

function matchNotation(numberText: string, notations: RegExp[]): DecimalDigits | ParseFailure {
  for (const notation of notations) {
    const match = notation.exec(numberText);
    if (match) {
      const [, integer = '', fraction = ''] = match;
      return { status: 'digits', integer: integer.replace(/\D/g, ''), fraction };
    }
  }
  const isIncomplete = INCOMPLETE_NOTATIONS.some(notation => notation.test(numberText));
  return createFailure(isIncomplete ? 'incomplete' : 'misplacedSeparator');
}

/** Reads a number that may have thousands separators: a dot before exactly three digits is one. */
function readGroupedDigits(text: string, unit?: RegExp): DecimalDigits | ParseFailure {
  const numberText = normalizeText(text, unit);
  if (typeof numberText !== 'string') {
    return numberText;
  }
  const ambiguousMatch = AMBIGUOUS_COMMA.exec(numberText);
  if (ambiguousMatch) {
    return createFailure('ambiguousComma', {
      grouped: numberText.replace(',', '.'),
      decimal: numberText.slice(0, -1),
    });
  }
  return matchNotation(numberText, [...GROUPED_NOTATIONS, UNGROUPED_NOTATION]);
}

/** Scales by string concatenation, because 1.15 × 100 is not 115 in floating point. */
function scaleDigits(digits: DecimalDigits, decimalCount: number): number {
  return Number(digits.integer + digits.fraction.padEnd(decimalCount, '0'));
}

function parseHundredths(text: string, unit: RegExp): ParseResult {
  const digits = readGroupedDigits(text, unit);
  if (digits.status !== 'digits') {
    return digits;
  }
  return digits.fraction.length > 2
    ? createFailure('tooManyDecimals')
    : { status: 'valid', value: scaleDigits(digits, 2) };
}

/** Parses a euro amount in German or English notation into cents. */
export function parseAmountCents(text: string): ParseResult {
  return parseHundredths(text, CURRENCY_UNIT);
}

/** Parses a percentage, a distance or a duration with up to two decimals. */
export function parseDecimal(text: string): ParseResult {
  const result = parseHundredths(text, /(?:%|km|h|std\.?)$/i);
  return result.status === 'valid' ? { status: 'valid', value: result.value / 100 } : result;
}

/** Parses a fee rate with up to three decimals. A rate has no thousands, so a dot is decimal. */
export function parseFeeRate(text: string): ParseResult {
  const numberText = normalizeText(text);
  const digits =
    typeof numberText === 'string' ? matchNotation(numberText, [UNGROUPED_NOTATION]) : numberText;
  if (digits.status !== 'digits') {
    return digits;
  }
  return digits.fraction.length > 3
    ? createFailure('tooManyRateDecimals')
    : { status: 'valid', value: scaleDigits(digits, 3) / 1000 };
}

export function parseCount(text: string): ParseResult {
  const digits = readGroupedDigits(text);
  if (digits.status !== 'digits') {
    return digits;
  }
  return Number(digits.fraction) > 0
    ? createFailure('notWholeNumber')
    : { status: 'valid', value: Number(digits.integer) };
}
