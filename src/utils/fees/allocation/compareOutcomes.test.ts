import {
  createQuotaRule,
  parseCivilCalculation,
} from '../../../../test/fixtures/civilCalculations';
import { compareOutcomes } from './compareOutcomes';

// On 10,000 € under the 2025 law: VV 3100, 3104 and 1003, KV 1210 and 1211.

const FIRST = { level: 'first', ending: 'judgment' };

function compareCase(input: object) {
  const calculation = parseCivilCalculation(input);
  return compareOutcomes(calculation.input, calculation);
}

test('gives the burden on a win, a loss and a settlement under § 98 ZPO', () => {
  expect(compareCase({})).toEqual({
    wonBurdenCents: 0,
    lostBurdenCents: 477_600,
    settledBurdenCents: 288_088,
    settlementCostRule: { kind: 'eachBearsOwnCosts' },
  });
});

test('returns null without an instance', () => {
  expect(compareCase({ outOfCourt: {}, instances: [] })).toBeNull();
});

test.each([
  ['keeps its cost rule', { costRule: createQuotaRule(30) }, 172_853],
  ['drops its additional value', { extraSettlementValueCents: 500_000 }, 288_088],
  ['drops its contested cost decision', { hasContestedCostDecision: true }, 288_088],
])('a settled case %s', (_title, fields, expectedCents) => {
  const instances = [{ ...FIRST, ending: 'settlement', ...fields }];

  expect(compareCase({ instances })?.settledBurdenCents).toBe(expectedCents);
});

test('the outcome replaces the cost rule of every earlier stage', () => {
  const costRule = createQuotaRule(100);
  const instances = [
    { ...FIRST, costRule },
    { level: 'appeal', ending: 'judgment' },
  ];

  expect(compareCase({ paymentOrder: { costRule }, instances })?.wonBurdenCents).toBe(0);
});

test('the awarded business fee counts only on a win', () => {
  expect(compareCase({ outOfCourt: { awardedValueCents: 1_000_000 } })).toMatchObject({
    wonBurdenCents: 0,
    lostBurdenCents: 530_412,
    settledBurdenCents: 340_900,
  });
});

test('an opponent who defaulted without a lawyer has one in the contested outcomes', () => {
  const input = { opponent: { hasLawyer: false }, instances: [{ ...FIRST, ending: 'default' }] };
  expect(compareCase(input)?.lostBurdenCents).toBe(477_600);
});
