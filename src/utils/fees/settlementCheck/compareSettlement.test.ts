import fc from 'fast-check';
import {
  civilCalculationArbitrary,
  costRuleArbitrary,
  parseCivilCalculation,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import { compareSettlement } from './compareSettlement';
import type { SettlementCheckInput } from './settlementCheckInput';

// On 10,000 € under the 2025 law the burden is 4,776.00 if lost, 0 if won and 2,880.88 if settled.

function compareCase(input: Partial<SettlementCheckInput>, civilInput: object = {}) {
  const calculation = parseCivilCalculation(civilInput);
  return compareSettlement(
    {
      civil: calculation.input,
      winProbabilityPercent: 50,
      settlementCostRule: { kind: 'eachBearsOwnCosts' },
      claimCents: 1_000_000,
      ...input,
    },
    calculation,
  );
}

test('costs and net result can give opposite verdicts', () => {
  expect(compareCase({ offerCents: 700_000 })).toMatchObject({
    costVerdict: 'judgment',
    costDifferenceCents: 49_288,
    netVerdict: 'settlement',
    netDifferenceCents: 150_712,
  });
});

test('without an offer only the figures that need one are null', () => {
  expect(compareCase({})).toMatchObject({
    judgmentNetCents: 261_200,
    breakEvenOfferCents: 549_288,
    settlementNetCents: null,
    netVerdict: null,
  });
});

test('an offer of 0 counts as an offer', () => {
  expect(compareCase({ offerCents: 0 }).settlementNetCents).toBe(-288_088);
});

test('the break-even offer is negative for a hopeless claim', () => {
  expect(compareCase({ winProbabilityPercent: 0 }).breakEvenOfferCents).toBe(-189_512);
});

test.each([
  ['costs without an offer', {}, 'plaintiff', { basis: 'costs', lostCents: 477_600, wonCents: 0 }],
  [
    "a plaintiff's net result",
    { offerCents: 1 },
    'plaintiff',
    { basis: 'net', lostCents: -477_600, wonCents: 1_000_000 },
  ],
  [
    "a defendant's net result",
    { offerCents: 1 },
    'defendant',
    { basis: 'net', lostCents: -1_477_600, wonCents: 0 },
  ],
])('the chart shows %s', (_title, input, clientRole, expected) => {
  expect(compareCase(input, { clientRole }).chart).toMatchObject(expected);
});

test.each([
  // (4,119.12 + 4,776.00) / 14,776.00
  [{ offerCents: 700_000 }, {}, { status: 'withinRange', percent: 60.2 }],
  // (4,776.00 - 2,880.88) / 4,776.00
  [{}, {}, { status: 'withinRange', percent: 39.68 }],
  [{ offerCents: 1_300_000 }, {}, { status: 'settlementAlwaysBetter' }],
  [{ offerCents: 1_200_000 }, { clientRole: 'defendant' }, { status: 'judgmentAlwaysBetter' }],
  [{}, { own: { hasLegalAid: true }, opponent: { hasLawyer: false } }, { status: 'none' }],
])('the break-even probability for %j and %j is %j', (input, civilInput, expected) => {
  expect(compareCase(input, civilInput).breakEvenProbability).toEqual(expected);
});

test('an offer at break-even gives equal net results in any valid case', () => {
  fc.assert(
    fc.property(
      civilCalculationArbitrary.filter(calculation => calculation.input.instances.length > 0),
      costRuleArbitrary,
      fc.nat(10_000),
      (calculation, settlementCostRule, winBasisPoints) => {
        const input = {
          civil: calculation.input,
          settlementCostRule,
          winProbabilityPercent: winBasisPoints / 100,
          claimCents: calculation.input.disputeValueCents,
        };
        const offerCents = compareSettlement(input, calculation).breakEvenOfferCents;

        expect(compareSettlement({ ...input, offerCents }, calculation)).toMatchObject({
          netVerdict: 'tie',
          netDifferenceCents: 0,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
