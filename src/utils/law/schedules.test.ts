import { findScheduleAmount, getRateThousandths, getTierCents } from './schedules';

test('reads the rate of an entry', () => {
  expect(getRateThousandths('VV', '3100', '2025-06-01')).toBe(1300);
});

test('finds no entry in a version that predates it', () => {
  expect(findScheduleAmount('KV', '1216', '2021-01-01')).toBeUndefined();
});

test('names the expected and the actual kind of a mismatched entry', () => {
  expect(() => getRateThousandths('VV', '4100', '2025-06-01')).toThrow(
    'expected kind "rate", found "range"',
  );
});

test('names an unknown tier', () => {
  expect(() => getTierCents('7005', 'upTo2Hours', '2025-06-01')).toThrow('no tier "upTo2Hours"');
});
