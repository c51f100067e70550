import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { calculateDisputeValue } from './calculateDisputeValue';
import { disputeValueInputSchema } from './disputeValueInput';

function calculateValue(input: object) {
  return calculateDisputeValue(v.parse(disputeValueInputSchema, input));
}

const RECURRING = { kind: 'recurringPayments', monthlyCents: 10_000 };
const COUNTERCLAIM = { kind: 'counterclaim', claimCents: 300_000, counterclaimCents: 500_000 };

test.each([
  [{ kind: 'eviction', monthlyCents: 80_000 }, 960_000, '§ 41 Abs. 2 GKG'],
  [{ kind: 'eviction', monthlyCents: 80_000, disputedMonthCount: 5 }, 400_000, '§ 41 Abs. 2 GKG'],
  [{ kind: 'eviction', monthlyCents: 80_000, disputedMonthCount: 24 }, 960_000, '§ 41 Abs. 2 GKG'],
  [{ kind: 'rentIncrease', monthlyCents: 7550 }, 90_600, '§ 41 Abs. 5 GKG'],
  [{ kind: 'rentReduction', monthlyCents: 12_000 }, 144_000, '§ 41 Abs. 5 GKG'],
  [{ kind: 'dismissal', monthlyCents: 400_000 }, 1_200_000, '§ 42 Abs. 2 GKG'],
  [{ ...RECURRING, area: 'civil' }, 420_000, '§ 48 Abs. 1 GKG, § 9 ZPO'],
  [
    { ...RECURRING, area: 'civil', arrearsCents: 30_000 },
    450_000,
    '§ 48 Abs. 1 GKG, § 9 ZPO, § 42 Abs. 3 GKG',
  ],
  [
    { ...RECURRING, area: 'publicLaw', arrearsCents: 30_000 },
    390_000,
    '§ 42 Abs. 1 GKG, § 42 Abs. 3 GKG',
  ],
  [
    { ...RECURRING, area: 'employment', arrearsCents: 30_000 },
    360_000,
    '§ 42 Abs. 1 GKG, § 42 Abs. 3 GKG',
  ],
  [{ kind: 'severalClaims', claimsCents: [100_000, 25_050] }, 125_050, '§ 39 Abs. 1 GKG'],
  [COUNTERCLAIM, 800_000, '§ 45 Abs. 1 S. 1 GKG'],
  [{ ...COUNTERCLAIM, isSameSubject: true }, 500_000, '§ 45 Abs. 1 S. 3 GKG'],
  [{ ...COUNTERCLAIM, claimCents: 500_000, isSameSubject: true }, 500_000, '§ 45 Abs. 1 S. 3 GKG'],
])('%j has the value %d under %s', (input, expectedCents, expectedProvision) => {
  const { valueCents, provision } = calculateValue(input);
  expect([valueCents, provision.replace(/\s/g, ' ')]).toEqual([expectedCents, expectedProvision]);
});

test('the terms show arrears that do not count', () => {
  expect(calculateValue({ ...RECURRING, area: 'employment', arrearsCents: 30_000 }).terms).toEqual([
    { type: 'months', quantity: 36, unitCents: 10_000, amountCents: 360_000, isCounted: true },
    { type: 'arrears', quantity: 1, unitCents: 30_000, amountCents: 30_000, isCounted: false },
  ]);
});

test('the value is capped at 30 million euros', () => {
  expect(calculateValue({ kind: 'severalClaims', claimsCents: [3_000_000_000, 1] })).toMatchObject({
    valueCents: 3_000_000_000,
    isCapped: true,
  });
});

test.each([
  [{ kind: 'dismissal', monthlyCents: 0 }, 'monthlyCents: valueNotPositive'],
  [
    { kind: 'eviction', monthlyCents: 1, disputedMonthCount: 0 },
    'disputedMonthCount: monthCountOutOfRange',
  ],
  [{ kind: 'severalClaims', claimsCents: [] }, 'claimsCents: claimCountOutOfRange'],
])('rejects %j', (input, expectedIssue) => {
  expect(listIssues(disputeValueInputSchema, input)).toEqual([expectedIssue]);
});
