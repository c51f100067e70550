import { millisecondsInDay } from 'date-fns/constants';
import type { Clock } from '../src/utils/device/services';

export type FakeClock = Clock & {
  /** A negative `dayCount` sets the clock back. */
  advanceDays(dayCount: number): void;
};

/** A clock that starts at `startDate` and runs with real time. */
export function createFakeClock(startDate: Date = new Date()): FakeClock {
  let offsetMs = startDate.getTime() - Date.now();
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    advanceDays(dayCount) {
      offsetMs += dayCount * millisecondsInDay;
    },
  };
}
