import { parseVatRate } from './parseVatRate';

test.each([
  ['19', 0.19],
  ['7,5', 0.075],
  [' 8.1 %', 0.081],
  ['14,35', 0.1435],
  ['0', 0],
  ['100', 1],
])('"%s" is the rate %d', (text, vatRate) => {
  expect(parseVatRate(text)).toEqual({ vatRate });
});

test.each([
  ['', 'required'],
  ['7,', 'incomplete'],
  ['-7', 'negative'],
  ['100,01', 'percentAboveMaximum'],
  ['7,1234', 'tooManyDecimals'],
  ['7x', 'invalidCharacter'],
])('"%s" has the error %s', (text, code) => {
  expect(parseVatRate(text)).toMatchObject({ vatRate: null, error: { code } });
});
