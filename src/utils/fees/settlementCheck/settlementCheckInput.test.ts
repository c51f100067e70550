import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { settlementCheckCalculationSchema } from './settlementCheckInput';

const CIVIL = { disputeValueCents: 1_000_000, instances: [{ level: 'first', ending: 'judgment' }] };

function createCalculation(input: object) {
  return {
    kind: 'settlementCheck',
    lawVersion: '2025-06-01',
    input: {
      civil: CIVIL,
      winProbabilityPercent: 50,
      settlementCostRule: { kind: 'eachBearsOwnCosts' },
      ...input,
    },
  };
}

function parseCalculation(input: object) {
  return v.parse(settlementCheckCalculationSchema, createCalculation(input));
}

test('the claim defaults to the value of the case', () => {
  expect(parseCalculation({})).toMatchObject({ input: { claimCents: 1_000_000 } });
});

test('parsing its own output returns that output', () => {
  const output = parseCalculation({ offerCents: 700_000 });

  expect(v.parse(settlementCheckCalculationSchema, output)).toEqual(output);
});

test.each([
  ['settlementCheckWithoutInstance', 'civil.instances', { civil: { ...CIVIL, instances: [] } }],
  [
    'outOfCourtWithoutLawyer',
    'civil.own.hasLawyer',
    { civil: { ...CIVIL, outOfCourt: {}, own: { hasLawyer: false } } },
  ],
  ['percentAboveMaximum', 'winProbabilityPercent', { winProbabilityPercent: 101 }],
  ['negative', 'offerCents', { offerCents: -1 }],
])('reports %s at input.%s', (message, path, input) => {
  expect(listIssues(settlementCheckCalculationSchema, createCalculation(input))).toEqual([
    `input.${path}: ${message}`,
  ]);
});
