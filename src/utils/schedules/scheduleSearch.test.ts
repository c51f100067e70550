import type { Schedule } from '../law/scheduleAmount';
import { findNamedSchedule, findSearchAlternatives, searchSchedule } from './scheduleSearch';

const searchCodes = (schedule: Schedule, query: string) =>
  searchSchedule(schedule, '2025-06-01', query).map(entry => entry.code);

test.each<[Schedule, string, string]>([
  ['VV', '3100', '3100'],
  ['VV', '3104', '3104'],
  ['VV', 'Nr. 3100 VV', '3100'],
  ['VV', 'Nr.\u00A03100 VV RVG', '3100'],
  ['VV', 'VV3100', '3100'],
  ['VV', 'No. 3100', '3100'],
  ['VV', 'terminsgebuehr', '3104'],
  ['VV', 'Termin Berufung', '3202'],
  ['VV', 'PKH', '3335'],
  ['VV', 'hearing fee', '3104'],
  ['VV', 'business fee', '2300'],
  ['VV', 'settlement fee', '1000'],
  ['VV', 'legal aid', '3335'],
  ['VV', 'VAT', '7008'],
  ['KV', 'KV 1210', '1210'],
  ['KV', 'Mehrvergleich', '1900'],
  ['KV', 'court fee appeal', '1220'],
])('in %s, "%s" ranks %s first', (schedule, query, expectedCode) => {
  expect(searchCodes(schedule, query)[0]).toBe(expectedCode);
});

test('"31" lists the numbers that start with it first, in order', () => {
  expect(searchCodes('VV', '31').slice(0, 6)).toEqual([
    '3100',
    '3101',
    '3102',
    '3104',
    '3105',
    '3106',
  ]);
});

test('"Mehrvergleich" finds the three fees that it affects', () => {
  expect(searchCodes('VV', 'Mehrvergleich').slice(0, 3)).toEqual(['1000', '3101', '3104']);
});

test.each<[Schedule, number]>([
  ['VV', 228],
  ['KV', 356],
])('an empty query lists all of %s: %i entries', (schedule, expectedCount) => {
  expect(searchCodes(schedule, '')).toHaveLength(expectedCount);
});

test('omits an entry that the law version lacks', () => {
  expect(searchSchedule('KV', '2021-01-01', '1216').map(entry => entry.code)).not.toContain('1216');
});

test('a query that names the other schedule finds nothing', () => {
  expect(searchCodes('VV', 'KV 3200')).toEqual([]);
});

test.each([
  ['KV 1210', 'KV'],
  ['1210 GKG', 'KV'],
  ['Nr. 3100 VV', 'VV'],
  ['VKH', undefined],
])('"%s" names the schedule %s', (query, expectedSchedule) => {
  expect(findNamedSchedule(query)).toBe(expectedSchedule);
});

test('suggests the other schedule in the same law version', () => {
  expect(findSearchAlternatives('2021-01-01', '8210')).toMatchObject([
    { schedule: 'KV', lawVersion: '2021-01-01' },
  ]);
});

test('suggests the law version that has the entry', () => {
  expect(findSearchAlternatives('2013-08-01', '1217')).toMatchObject([
    { schedule: 'KV', lawVersion: '2025-06-01' },
  ]);
});
