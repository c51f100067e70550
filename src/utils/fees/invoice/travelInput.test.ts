import * as v from 'valibot';
import { travelInputSchema } from './travelInput';

test.each([
  [{ tripCount: 0 }, 'tripCountOutOfRange'],
  [{ tripCount: 1000 }, 'tripCountOutOfRange'],
  [{ distanceKm: 20_001 }, 'distanceAboveMaximum'],
  [{ distanceKm: 1.005 }, 'tooManyDecimals'],
  [{ absenceHours: 1000 }, 'absenceAboveMaximum'],
  [{ fareCents: 10_000_001 }, 'tripExpenseAboveMaximum'],
])('rejects %j with %s', (travel, message) => {
  const { issues } = v.safeParse(travelInputSchema, { absenceHours: 1, ...travel });

  expect(issues?.map(issue => issue.message)).toEqual([message]);
});
