import { findFineBand } from './fineBand';

test.each([
  ['2013-08-01', 5999, 'low'],
  ['2013-08-01', 6000, 'middle'],
  ['2021-01-01', 5999, 'low'],
  ['2021-01-01', 6000, 'middle'],
  ['2025-06-01', 7999, 'low'],
  ['2025-06-01', 8000, 'middle'],
  ['2025-06-01', 500_000, 'middle'],
  ['2025-06-01', 500_001, 'high'],
] as const)('under %s a fine of %d cents is in the %s band', (lawVersion, fineCents, name) => {
  expect(findFineBand(fineCents, lawVersion).name).toBe(name);
});

test('the bands adjoin', () => {
  expect([0, 8000, 900_000].map(fineCents => findFineBand(fineCents, '2025-06-01'))).toEqual([
    { name: 'low', fromCents: 0, upToCents: 7999 },
    { name: 'middle', fromCents: 8000, upToCents: 500_000 },
    { name: 'high', fromCents: 500_001, upToCents: null },
  ]);
});
