import fc from 'fast-check';
import {
  advanceTrial,
  applyStoreEntitlement,
  type EntitlementRecord,
  FREE_ENTITLEMENT_RECORD,
  getEntitlementStatus,
  getTrialDaysLeft,
} from './entitlement';

const DAY_MS = 86_400_000;
const START_MS = Date.parse('2027-01-11T10:00:00Z');

function applyTrial(record: EntitlementRecord, trialStartedAtMs: number | null, nowMs: number) {
  const entitlement = { ownership: { state: 'unknown' }, trialStartedAtMs } as const;
  return applyStoreEntitlement(record, entitlement, nowMs);
}

const NEW_TRIAL = applyTrial(FREE_ENTITLEMENT_RECORD, START_MS, START_MS);

/** Checks a new trial at each device time, given in days since its start. */
function checkTrialOnDays(days: number[]) {
  return days.reduce((record, day) => advanceTrial(record, START_MS + day * DAY_MS), NEW_TRIAL);
}

describe('trial', () => {
  test.each([
    [0, 'trial', 7],
    [DAY_MS - 1, 'trial', 7],
    [DAY_MS, 'trial', 6],
    [7 * DAY_MS - 1, 'trial', 1],
    [7 * DAY_MS, 'trialExpired', 0],
    [400 * DAY_MS, 'trialExpired', 0],
  ])('after %i ms has status %s and %i days left', (elapsedMs, status, daysLeft) => {
    const record = advanceTrial(NEW_TRIAL, START_MS + elapsedMs);
    expect([getEntitlementStatus(record), getTrialDaysLeft(record)]).toEqual([status, daysLeft]);
  });

  test('stays expired when the clock is set back', () => {
    expect(getEntitlementStatus(checkTrialOnDays([8, 1]))).toBe('trialExpired');
  });

  test('keeps counting after the clock is set back', () => {
    expect(getTrialDaysLeft(checkTrialOnDays([3, -30, -28]))).toBe(2);
  });

  test('never gains a day, however the clock moves', () => {
    const dayArbitrary = fc.integer({ min: -10, max: 10 });
    const property = fc.property(
      fc.array(dayArbitrary, { maxLength: 4 }),
      dayArbitrary,
      (days, nextDay) => {
        const daysLeftBefore = getTrialDaysLeft(checkTrialOnDays(days));
        return getTrialDaysLeft(checkTrialOnDays([...days, nextDay])) <= daysLeftBefore;
      },
    );
    fc.assert(property, { seed: 1 });
  });

  test('has at most seven days if the store reports a start in the future', () => {
    const record = applyTrial(FREE_ENTITLEMENT_RECORD, START_MS + 30 * DAY_MS, START_MS);
    expect(getTrialDaysLeft(record)).toBe(7);
  });

  test.each([
    ['an earlier start', START_MS - 2 * DAY_MS, 2],
    ['a later start', START_MS + 2 * DAY_MS, 4],
    ['no trial', null, 4],
  ])('uses the earliest start when the store reports %s', (_title, startedAtMs, daysLeft) => {
    const record = applyTrial(NEW_TRIAL, startedAtMs, START_MS + 3 * DAY_MS);
    expect(getTrialDaysLeft(record)).toBe(daysLeft);
  });
});

describe('cached purchase', () => {
  test.each([
    ['unknown', 'pro'],
    ['pending', 'pro'],
    ['notOwned', 'free'],
  ] as const)('with ownership %s has status %s', (state, expected) => {
    const entitlement = { ownership: { state }, trialStartedAtMs: null };
    const record = applyStoreEntitlement({ purchaseToken: 'token', trial: null }, entitlement, 0);
    expect(getEntitlementStatus(record)).toBe(expected);
  });

  test('takes precedence over an expired trial', () => {
    expect(getEntitlementStatus({ ...checkTrialOnDays([8]), purchaseToken: 'token' })).toBe('pro');
  });
});
