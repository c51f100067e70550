import fc from 'fast-check';
import { formatAmountText, formatCents, formatCompactCents, formatRate } from './formatting';
import { parseAmountCents, parseCount, parseDecimal, parseFeeRate } from './parsing';

describe('parseAmountCents', () => {
  test.each([
    '5000',
    '5.000',
    '5 000',
    '5.000 €',
    '€ 5.000,00',
    'EUR 5000',
    '5.000,-',
    '5000,–',
    '5\u00A0000,00\u00A0€',
    '5\u2009000',
    '5\u202F000',
    '5.000,-- €',
    '5.000,- EUR',
    '5.000,00 Euro',
    '5000€',
    "5'000",
    '\t5.000,00 €\r\n',
    '\u202A5.000,00\u202C',
    '005000',
  ])('reads %j as 5,000 euros', text => {
    expect(parseAmountCents(text)).toEqual({ status: 'valid', value: 500_000 });
  });

  test.each(['1234,5', '1.234,50', '1234.5', '1234.50', '1,234.50', '1 234.50'])(
    'reads %j as 1,234.50 euros',
    text => {
      expect(parseAmountCents(text)).toEqual({ status: 'valid', value: 123_450 });
    },
  );

  test.each([
    ['1,15', 115],
    [',5', 50],
    ['0', 0],
    ['1,234,567', 123_456_700],
    ['30.000.000', 3_000_000_000],
  ])('reads %j as %d cents', (text, value) => {
    expect(parseAmountCents(text)).toEqual({ status: 'valid', value });
  });

  test.each([
    ['5000,', 'incomplete'],
    ['5.', 'incomplete'],
    ['1.234.5', 'incomplete'],
    ['€', 'incomplete'],
    ['1.23.456', 'misplacedSeparator'],
    ['12abc', 'invalidCharacter'],
    ['5 Mio. €', 'invalidCharacter'],
    ['$5000', 'invalidCharacter'],
    ['1e6', 'exponent'],
    ['-5', 'negative'],
    ['\u22125,00 €', 'negative'],
    ['1234,567', 'tooManyDecimals'],
    ['0.125', 'tooManyDecimals'],
    ['1'.repeat(31), 'tooLong'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseAmountCents(text)).toMatchObject({ status: 'invalid', code });
  });

  test('offers both readings of an ambiguous comma', () => {
    expect(parseAmountCents('7,999')).toEqual({
      status: 'invalid',
      code: 'ambiguousComma',
      params: { grouped: '7.999', decimal: '7,99' },
    });
  });

  test('names the first invalid character', () => {
    expect(parseAmountCents('12abc')).toMatchObject({ params: { character: 'a' } });
  });

  test.each(['', '  ', '\u200B'])('treats %j as empty', text => {
    expect(parseAmountCents(text)).toEqual({ status: 'empty' });
  });

  test.each([formatCents, formatAmountText, formatCompactCents])(
    'returns the amount that %p formatted',
    format => {
      fc.assert(
        fc.property(fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: 3e9 })), cents => {
          expect(parseAmountCents(format(cents))).toEqual({ status: 'valid', value: cents });
        }),
        { seed: 1, numRuns: 500 },
      );
    },
  );

  test('never accepts text as a negative, fractional or missing number of cents', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0159.,- €e'), maxLength: 12 });
    fc.assert(
      fc.property(text, typedText => {
        const result = parseAmountCents(typedText);
        return result.status !== 'valid' || (Number.isInteger(result.value) && result.value >= 0);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('parseFeeRate', () => {
  test.each([
    ['1,3', 1.3],
    ['1.3', 1.3],
    ['0,65', 0.65],
    [',5', 0.5],
    ['1.300', 1.3],
  ])('reads %j as %d', (text, value) => {
    expect(parseFeeRate(text)).toEqual({ status: 'valid', value });
  });

  test.each([
    ['0,', 'incomplete'],
    ['1,3333', 'tooManyRateDecimals'],
    ['1,3,', 'misplacedSeparator'],
  ])('rejects %j as %s', (text, code) => {
    expect(parseFeeRate(text)).toMatchObject({ status: 'invalid', code });
  });

  test('returns the rate that formatRate formatted', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 3000 }), thousandths => {
        expect(parseFeeRate(formatRate(thousandths))).toEqual({
          status: 'valid',
          value: thousandths / 1000,
        });
      }),
      { seed: 1 },
    );
  });
});

describe('parseCount', () => {
  test.each([
    ['3', 3],
    ['1.200', 1200],
    ['3,0', 3],
  ])('reads %j as %d', (text, value) => {
    expect(parseCount(text)).toEqual({ status: 'valid', value });
  });

  test('rejects a fraction', () => {
    expect(parseCount('2,5')).toMatchObject({ status: 'invalid', code: 'notWholeNumber' });
  });
});

describe('parseDecimal', () => {
  test.each([
    ['19 %', 19],
    ['123,4 km', 123.4],
    ['4,5 Std.', 4.5],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimal(text)).toEqual({ status: 'valid', value });
  });
});
