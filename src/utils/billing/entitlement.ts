import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';
import type { Ownership, StoreEntitlement } from './billing';

export const TRIAL_DAY_COUNT = 7;
const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * millisecondsInDay;

const trialSchema = v.object({
  startedAtMs: v.number(),
  /** Trial time used up to `checkedAtMs`. It never decreases. */
  elapsedMs: v.pipe(v.number(), v.minValue(0)),
  /** The device time of the last check. */
  checkedAtMs: v.number(),
});

export const entitlementRecordSchema = v.object({
  /** The store's opaque identifier of the permanent unlock. It never leaves the device. */
  purchaseToken: v.nullable(v.string()),
  trial: v.nullable(trialSchema),
});

type Trial = v.InferOutput<typeof trialSchema>;
export type EntitlementRecord = v.InferOutput<typeof entitlementRecordSchema>;
export type EntitlementStatus = 'free' | 'trial' | 'trialExpired' | 'pro';

export const FREE_ENTITLEMENT_RECORD: EntitlementRecord = { purchaseToken: null, trial: null };

/** Counts a started day as a whole day; 0 before the trial and after it. */
export function getTrialDaysLeft({ trial }: EntitlementRecord): number {
  if (trial === null) {
    return 0;
  }
  return Math.ceil(Math.max(0, TRIAL_DURATION_MS - trial.elapsedMs) / millisecondsInDay);
}

export function getEntitlementStatus(record: EntitlementRecord): EntitlementStatus {
  if (record.purchaseToken !== null) {
    return 'pro';
  }
  if (record.trial === null) {
    return 'free';
  }
  return getTrialDaysLeft(record) > 0 ? 'trial' : 'trialExpired';
}

/**
 * Adds the time since the last check to a running trial. A backward clock change adds nothing and
 * counting continues from the new time, so it neither revives nor pauses the trial.
 * Returns `record` itself if no trial is running.
 */
export function advanceTrial(record: EntitlementRecord, nowMs: number): EntitlementRecord {
  const { trial } = record;
  if (trial === null || trial.elapsedMs >= TRIAL_DURATION_MS) {
    return record;
  }
  const accumulatedMs = trial.elapsedMs + Math.max(0, nowMs - trial.checkedAtMs);
  const elapsedMs = Math.max(accumulatedMs, nowMs - trial.startedAtMs);
  return { ...record, trial: { ...trial, elapsedMs, checkedAtMs: nowMs } };
}

function mergePurchaseToken(cachedToken: string | null, ownership: Ownership): string | null {
  if (ownership.state === 'owned') {
    return ownership.purchaseToken;
  }
  return ownership.state === 'notOwned' ? null : cachedToken;
}

/** The earlier start applies, and a cached trial stays if the store reports none. */
function mergeTrial(cached: Trial | null, startedAtMs: number | null, nowMs: number): Trial | null {
  if (startedAtMs === null) {
    return cached;
  }
  if (cached === null) {
    return { startedAtMs, elapsedMs: 0, checkedAtMs: nowMs };
  }
  return { ...cached, startedAtMs: Math.min(cached.startedAtMs, startedAtMs) };
}

export function applyStoreEntitlement(
  record: EntitlementRecord,
  { ownership, trialStartedAtMs }: StoreEntitlement,
  nowMs: number,
): EntitlementRecord {
  const purchaseToken = mergePurchaseToken(record.purchaseToken, ownership);
  const trial = mergeTrial(record.trial, trialStartedAtMs, nowMs);
  return advanceTrial({ purchaseToken, trial }, nowMs);
}
