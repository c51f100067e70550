import { findBracketWarning } from './bracketWarning';

test('names the bound, the excess and the difference in both 1.0 fees', () => {
  // Anlage 2 (2025): RVG 354.50 and 414.00, GKG 170.50 and 193.00.
  expect(findBracketWarning(500_001, '2025-06-01')).toEqual({
    boundCents: 500_000,
    excessCents: 1,
    lawyerFeeDifferenceCents: 5950,
    courtFeeDifferenceCents: 2250,
  });
});

test('warns up to 5 % of the bracket above the bound', () => {
  expect(findBracketWarning(1_015_000, '2025-06-01')?.excessCents).toBe(15_000);
});

test.each([
  ['at a bound', 500_000],
  ['further above a bound', 1_015_001],
  ['in the lowest bracket', 1],
])('does not warn %s', (_title, valueCents) => {
  expect(findBracketWarning(valueCents, '2025-06-01')).toBeNull();
});
