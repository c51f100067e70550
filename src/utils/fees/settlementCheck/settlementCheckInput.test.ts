import * as v from 'valibot';
import { settlementCheckCalculationSchema } from './settlementCheckInput';

const CIVIL = { disputeValueCents: 1_000_000, instances: [{ level: 'first', ending: 'judgment' }] };

function parseCalculation(input: object) {
  return v.safeParse(settlementCheckCalculationSchema, {
    kind: 'settlementCheck',
    lawVersion: '2025-06-01',
    input: {
      civil: CIVIL,
      winProbabilityPercent: 50,
      settlementCostRule: { kind: 'eachBearsOwnCosts' },
      ...input,
    },
  });
}

test('the claim defaults to the value of the case', () => {
  expect(parseCalculation({}).output).toMatchObject({ input: { claimCents: 1_000_000 } });
});

test('parsing its own output returns that output', () => {
  const { output } = parseCalculation({ offerCents: 700_000 });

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
  const issues = parseCalculation(input).issues ?? [];

  expect(issues.map(issue => [issue.message, v.getDotPath(issue)])).toEqual([
    [message, `input.${path}`],
  ]);
});
