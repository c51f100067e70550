import * as v from 'valibot';
import { createCopyLines, createTravelLines } from './expenseLines';
import { travelInputSchema } from './travelInput';

// The amounts are those of VV 7000 and 7003 to 7006 in the 2025 law.

function listTravelAmounts(travel: object) {
  const lines = createTravelLines(v.parse(travelInputSchema, travel), '2025-06-01');
  return lines.map(line => [line.code, line.amountCents]);
}

test.each([
  [4, 3000],
  [4.5, 5000],
  [8, 5000],
  [8.5, 8000],
])('an absence of %d hours earns %i cents', (absenceHours, expectedCents) => {
  expect(listTravelAmounts({ absenceHours })).toEqual([['7005', expectedCents]]);
});

test('every travel expense is per trip', () => {
  const travel = {
    tripCount: 2,
    absenceHours: 1,
    distanceKm: 10.5,
    overnightCents: 9000,
    incidentalCents: 300,
  };

  expect(listTravelAmounts(travel)).toEqual([
    ['7003', 882],
    ['7005', 6000],
    ['7006', 18_000],
    ['7006', 600],
  ]);
});

test('the fare replaces the mileage for other transport', () => {
  const travel = { mode: 'other', absenceHours: 1, distanceKm: 100, fareCents: 5900 };

  expect(listTravelAmounts(travel)).toEqual([
    ['7004', 5900],
    ['7005', 3000],
  ]);
});

test.each([
  [50, 0, [2500]],
  [51, 0, [2500, 15]],
  [40, 60, [2000, 5000, 300]],
])('%i pages and %i colour pages cost %j', (pageCount, colorPageCount, expectedCents) => {
  const lines = createCopyLines(pageCount, colorPageCount, '2025-06-01');

  expect(lines.map(line => line.amountCents)).toEqual(expectedCents);
});
