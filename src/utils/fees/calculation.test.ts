import fc from 'fast-check';
import * as v from 'valibot';
import { CALCULATION_ARBITRARIES } from '../../../test/fixtures/calculationArbitraries';
import { calculateReport, calculateTotalCents, calculationSchema } from './calculation';
import { compareCriminalTotals } from './criminal/calculateCriminalCosts';

const LAWSUIT = {
  disputeValueCents: 1_000_000,
  instances: [{ level: 'first', ending: 'judgment' }],
};
const SETTLEMENT_CHECK = {
  civil: LAWSUIT,
  winProbabilityPercent: 50,
  settlementCostRule: { kind: 'eachBearsOwnCosts' },
};

// The totals are computed from the 2025 tables and schedules.
describe.each([
  ['the net fee', 'simple', { disputeValueCents: 1_000_000, feeRate: 1.3 }, 84_760],
  ['the report total', 'civil', LAWSUIT, 477_600],
  [
    'the report total',
    'criminal',
    { procedureType: 'criminal', stages: [{ level: 'preliminary' }] },
    54_502,
  ],
  ['the report total', 'customInvoice', { items: [{ code: '3309', valueCents: 500_000 }] }, 15_036],
  ['the settlement cost', 'settlementCheck', SETTLEMENT_CHECK, 288_088],
  ['the net result', 'settlementCheck', { ...SETTLEMENT_CHECK, offerCents: 700_000 }, 411_912],
])('listing %s of kind %s', (_title, kind, input, expectedCents) => {
  const calculation = v.parse(calculationSchema, { kind, lawVersion: '2025-06-01', input });

  test('calculates that amount', () => {
    expect(calculateTotalCents(calculation)).toBe(expectedCents);
  });

  test('the calculation is unchanged by saving and parsing it again', () => {
    expect(v.parse(calculationSchema, JSON.parse(JSON.stringify(calculation)))).toEqual(
      calculation,
    );
  });
});

test('every line of a defence invoice is a whole, non-negative number of cents', () => {
  fc.assert(
    fc.property(CALCULATION_ARBITRARIES.criminal, calculation =>
      calculateReport(calculation)
        .stages.flatMap(stage => stage.invoices.flatMap(invoice => invoice.lines))
        .every(line => Number.isInteger(line.amountCents) && line.amountCents >= 0),
    ),
    { seed: 1 },
  );
});

test("private counsel's total lies between the totals at minimum and maximum", () => {
  fc.assert(
    fc.property(CALCULATION_ARBITRARIES.criminal, calculation => {
      fc.pre(!calculation.input.isAppointed);
      const { minimumCents, maximumCents } = compareCriminalTotals(calculation.input, calculation);
      const totalCents = calculateTotalCents(calculation);
      return minimumCents <= totalCents && totalCents <= maximumCents;
    }),
    { seed: 1 },
  );
});
