import { createAmountRange, scaleMidpointCents } from './amountRange';

// VV 4109 (2025): 84.00 to 719.00, midpoint 401.50.
const range = createAmountRange(8400, 71_900);

test.each([
  ['keeps the midpoint at 100 %', 100, 40_150],
  ['rounds half a cent up', 115, 46_173],
  ['takes a fractional percentage', 112.5, 45_169],
  ['stops at the minimum', 10, 8400],
  ['stops at the maximum', 200, 71_900],
])('scaleMidpointCents %s', (_title, percent, expectedCents) => {
  expect(scaleMidpointCents(range, percent)).toBe(expectedCents);
});
