import fc from 'fast-check';
import { PRINTED_FEE_TABLES } from '../../../test/fixtures/printedFeeTables';
import { findValueBracket, getFullFeeCents, getMinimumFeeCents } from './feeTables';
import { LAW_VERSIONS } from './lawVersions';

const TABLES = ['rvg', 'gkg', 'legalAid'] as const;

/** The last printed fee plus the step above 500,000 €, and the last row of § 49 RVG. */
const FEES_ABOVE_LAST_ROW_EUROS = {
  '2013-08-01': { rvg: 3363, gkg: 3716, legalAid: 447 },
  '2021-01-01': { rvg: 3704, gkg: 4099, legalAid: 659 },
  '2025-06-01': { rvg: 3927, gkg: 4348, legalAid: 786 },
};

describe.each(LAW_VERSIONS)('law version %s', lawVersion => {
  describe.each(TABLES)('%s table', table => {
    const printedRows = PRINTED_FEE_TABLES[lawVersion][table];
    const rows = printedRows.map(([boundEuros, feeEuros], index) => ({
      boundEuros,
      feeEuros,
      nextFeeEuros: printedRows[index + 1]?.[1] ?? FEES_ABOVE_LAST_ROW_EUROS[lawVersion][table],
    }));

    test.each(rows)('$boundEuros € has the fee $feeEuros €', ({ boundEuros, feeEuros }) => {
      expect(getFullFeeCents(table, lawVersion, boundEuros * 100)).toBe(feeEuros * 100);
    });

    test.each(rows)(
      'one cent above $boundEuros € has the fee $nextFeeEuros €',
      ({ boundEuros, nextFeeEuros }) => {
        expect(getFullFeeCents(table, lawVersion, boundEuros * 100 + 1)).toBe(nextFeeEuros * 100);
      },
    );

    test('the minimum fee is 15 €', () => {
      expect(getMinimumFeeCents(table, lawVersion)).toBe(1500);
    });

    // Values of every magnitude, since uniform ones would all lie above the printed rows.
    const valueCents = fc
      .constantFrom(1e5, 1e6, 1e7, 1e8, 3e9)
      .chain(max => fc.integer({ min: 1, max }));

    test('a fee never falls as its value rises', () => {
      fc.assert(
        fc.property(valueCents, valueCents, (first, second) => {
          expect(getFullFeeCents(table, lawVersion, Math.min(first, second))).toBeLessThanOrEqual(
            getFullFeeCents(table, lawVersion, Math.max(first, second)),
          );
        }),
        { seed: 1 },
      );
    });

    test('a value lies within its bracket', () => {
      fc.assert(
        fc.property(valueCents, value => {
          const { fromCents, upToCents } = findValueBracket(table, lawVersion, value);
          return fromCents <= value && value <= upToCents;
        }),
        { seed: 1 },
      );
    });
  });
});

test.each([
  ['2013-08-01', 25_200, 25_700],
  ['2021-01-01', 27_800, 28_400],
  ['2025-06-01', 29_500, 31_900],
] as const)('§ 49 of %s starts one cent above 4,000 €', (lawVersion, atCents, aboveCents) => {
  const fees = [400_000, 400_001].map(value => getFullFeeCents('legalAid', lawVersion, value));
  expect(fees).toEqual([atCents, aboveCents]);
});

test('a bracket runs from one cent above the previous bound', () => {
  expect(findValueBracket('rvg', '2025-06-01', 1_250_000)).toEqual({
    fromCents: 1_000_001,
    upToCents: 1_300_000,
    feeCents: 70_700,
  });
});
