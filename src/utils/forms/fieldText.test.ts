import { createAmountText, formatFieldText, stepFieldText } from './fieldText';

test.each([
  ['amount', '12500', '12.500'],
  ['amount', '1234.5', '1.234,50'],
  ['amount', '12abc', '12abc'],
  ['amount', '9'.repeat(25), '9'.repeat(25)],
  ['rate', '1', '1,0'],
  ['rate', '.65', '0,65'],
] as const)('the %s field shows %s as %s', (kind, text, expectedText) => {
  expect(formatFieldText(kind, text)).toBe(expectedText);
});

test('text that the app fills in has no grouping', () => {
  expect(createAmountText(123_456_789)).toBe('1234567,89');
});

test.each([
  ['1,3', 1, '1,4'],
  ['0,65', 1, '0,7'],
  ['0,65', -1, '0,6'],
  ['3,0', 1, '3,0'],
  ['0,1', -1, '0,1'],
  ['9', -1, '3,0'],
  ['', 1, '0,1'],
] as const)('stepping the rate "%s" by %i gives %s', (text, direction, expectedText) => {
  expect(stepFieldText(text, direction, { kind: 'rate', minimum: 0.1, maximum: 3 })).toBe(
    expectedText,
  );
});
