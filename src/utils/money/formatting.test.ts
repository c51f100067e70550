import {
  formatAmountText,
  formatCents,
  formatCompactCents,
  formatNumber,
  formatPercent,
  formatRate,
} from './formatting';

test.each([
  [123_456, '1.234,56\u00A0€'],
  [0, '0,00\u00A0€'],
  [-0, '0,00\u00A0€'],
  [-42_380, '\u2212423,80\u00A0€'],
  [null, '–'],
])('formatCents(%p) is %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test.each([
  [1_250_000, '12.500'],
  [123_450, '1.234,50'],
])('formatAmountText(%d) is %s', (cents, expectedText) => {
  expect(formatAmountText(cents)).toBe(expectedText);
});

test('formatCompactCents omits the decimals of a whole amount', () => {
  expect(formatCompactCents(1_250_000)).toBe('12.500\u00A0€');
});

test.each([
  [1000, '1,0'],
  [650, '0,65'],
  [1125, '1,125'],
])('formatRate(%d) is %s', (rateThousandths, expectedText) => {
  expect(formatRate(rateThousandths)).toBe(expectedText);
});

test('formatNumber uses German separators', () => {
  expect(formatNumber(1200.5)).toBe('1.200,5');
});

test('formatPercent keeps the sign with its number', () => {
  expect(formatPercent(19)).toBe('19\u00A0%');
});
