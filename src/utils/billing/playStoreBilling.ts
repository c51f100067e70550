import type { NativePurchase, Spec } from 'store-billing';
import type { Clock, Connectivity } from '../device/services';
import {
  BillingError,
  type BillingResult,
  type DialogRunner,
  type Ownership,
  type StoreEntitlement,
} from './billing';
import {
  hasErrorCode,
  type PlatformBilling,
  PRO_PRODUCT_ID,
  purchaseProduct,
  convertToOwnership,
} from './nativeStore';

/** Play has no free one-time product, so the trial start is kept in Block Store under this key. */
const TRIAL_START_KEY = 'de.streitwerk.app.trialStartedAtMs';
const ACKNOWLEDGE_RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

export function createPlayStoreBilling(
  nativeModule: Spec,
  clock: Clock,
  connectivity: Connectivity,
): PlatformBilling {
  /**
   * Play refunds a purchase that stays unacknowledged for three days. Access does not wait for the
   * acknowledgement; after the last retry, the next query starts over.
   */
  function acknowledgePurchase(purchaseToken: string, retryIndex = 0): void {
    nativeModule.acknowledgePurchase(purchaseToken).catch(() => {
      const delayMs = ACKNOWLEDGE_RETRY_DELAYS_MS[retryIndex];
      if (delayMs !== undefined) {
        setTimeout(() => acknowledgePurchase(purchaseToken, retryIndex + 1), delayMs);
      }
    });
  }

  function acknowledgeIfRequired(proPurchase: NativePurchase | undefined): void {
    if (proPurchase?.state === 'purchased' && !proPurchase.isAcknowledged) {
      acknowledgePurchase(proPurchase.purchaseToken);
    }
  }

  /** Offline, Play answers from a cache that can have expired. */
  async function queryOwnership(): Promise<Ownership> {
    const isConnectedAtStart = await connectivity.checkIsConnected();
    const [proPurchase] = await nativeModule.queryPurchases([PRO_PRODUCT_ID]);
    acknowledgeIfRequired(proPurchase);
    return convertToOwnership(
      proPurchase,
      isConnectedAtStart && (await connectivity.checkIsConnected()),
    );
  }

  async function readTrialStartMs(): Promise<number | null> {
    const text = await nativeModule.readBackupValue(TRIAL_START_KEY);
    return text !== null && /^\d+$/.test(text) ? Number(text) : null;
  }

  async function readOrWriteTrialStartMs(nowMs: number): Promise<number> {
    const storedStartMs = await readTrialStartMs();
    if (storedStartMs === null) {
      await nativeModule.writeBackupValue(TRIAL_START_KEY, String(nowMs));
    }
    return storedStartMs ?? nowMs;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const [ownership, trialStartedAtMs] = await Promise.all([
      queryOwnership(),
      // A Block Store failure must not hide a purchase; the cached trial stays in effect.
      readTrialStartMs().catch(() => null),
    ]);
    return { ownership, trialStartedAtMs };
  }

  async function startTrial(): Promise<BillingResult> {
    const nowMs = clock.getNow().getTime();
    // Without Block Store the trial still starts, and only the app's own record limits it.
    const trialStartedAtMs = await readOrWriteTrialStartMs(nowMs).catch(() => nowMs);
    return {
      status: 'completed',
      entitlement: { ownership: { state: 'unknown' }, trialStartedAtMs },
    };
  }

  async function purchaseOwnership(runDialog: DialogRunner): Promise<Ownership> {
    try {
      const proPurchase = await purchaseProduct(nativeModule, PRO_PRODUCT_ID, runDialog);
      if (proPurchase === null) {
        return { state: 'pending' };
      }
      acknowledgeIfRequired(proPurchase);
      return convertToOwnership(proPurchase, true);
    } catch (error) {
      if (hasErrorCode(error, 'alreadyOwned')) {
        return queryOwnership();
      }
      throw error;
    }
  }

  async function purchase(runDialog: DialogRunner): Promise<BillingResult> {
    const ownership = await purchaseOwnership(runDialog);
    if (ownership.state === 'pending') {
      return { status: 'pending' };
    }
    if (ownership.state !== 'owned') {
      throw new BillingError('failed', `${PRO_PRODUCT_ID} is already owned but was not listed.`);
    }
    return { status: 'completed', entitlement: { ownership, trialStartedAtMs: null } };
  }

  async function restore(): Promise<BillingResult> {
    const entitlement = await getEntitlement();
    if (entitlement.ownership.state === 'unknown') {
      throw new BillingError('offline', 'The purchase query ran without a connection.');
    }
    return { status: 'completed', entitlement };
  }

  return { startTrial, purchase, restore, getEntitlement };
}
