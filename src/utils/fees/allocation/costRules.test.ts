import { calculateShareCents } from './costRules';

test.each([
  ['rounds half a cent up', 101, 1, 2, 51],
  ['rounds a negative half cent up', -101, 1, 2, -50],
  [
    'is exact where the product exceeds 2^53',
    30_015_000_001,
    29_999_999,
    30_000_000,
    30_014_999_000,
  ],
])('a share %s', (_title, cents, numerator, denominator, expectedCents) => {
  expect(calculateShareCents(cents, numerator, denominator)).toBe(expectedCents);
});
