import { applyRate, convertToBasisPoints, convertToThousandths, multiplyCents } from './arithmetic';

test('rounds half a cent up: 51.50 × 1.15 is 59.23', () => {
  expect(applyRate(5150, 1150)).toBe(5923);
});

test('rounds less than half a cent down', () => {
  expect(multiplyCents(100, 1, 3)).toBe(33);
});

test('converts a rate that floating point cannot represent', () => {
  expect(convertToThousandths(1.005)).toBe(1005);
});

test('converts a VAT rate that floating point cannot represent', () => {
  expect(convertToBasisPoints(0.07)).toBe(700);
});
