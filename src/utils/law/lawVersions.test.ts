import { getLawVersionInForce } from './lawVersions';

test.each([
  ['2010-01-01T12:00:00', '2013-08-01'],
  ['2020-12-31T23:59:59', '2013-08-01'],
  ['2021-01-01T00:00:00', '2021-01-01'],
  ['2025-05-31T23:59:59', '2021-01-01'],
  ['2025-06-01T00:00:00', '2025-06-01'],
  ['2027-01-11T12:00:00', '2025-06-01'],
])('at local time %s the version %s is in force', (localTime, expectedVersion) => {
  expect(getLawVersionInForce(new Date(localTime))).toBe(expectedVersion);
});
