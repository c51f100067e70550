import type { NativeErrorCode, NativePurchase, Spec } from 'store-billing';
import type { FakeBehavior } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeConnectivity } from '../../dev/connectivity.fake';
import type { DialogRunner } from '../../src/utils/billing/billing';
import { PRO_PRODUCT_ID } from '../../src/utils/billing/nativeStore';
import { createStoreBilling } from '../../src/utils/billing/storeBilling';

export const runDialog: DialogRunner = showDialog => showDialog();

export function createNativeError(code: NativeErrorCode) {
  return Object.assign(new Error(`Scripted native error ${code}`), { code });
}

/** The store adapter over a native module that follows the documented behavior of `platform`. */
export function createScriptedStore(platform: 'android' | 'ios') {
  const isAndroid = platform === 'android';
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const purchases = new Map<string, NativePurchase>();
  const backupValues = new Map<string, string>();
  const loadedProductIds = new Set<string>();
  const listeners = new Set<() => void>();
  let behavior: Exclude<FakeBehavior, 'timeout'> = 'succeed';

  function rejectIf(shouldReject: boolean, code: NativeErrorCode) {
    if (shouldReject) {
      throw createNativeError(code);
    }
  }

  async function connectToStore() {
    rejectIf(!(await connectivity.checkIsConnected()), 'offline');
    rejectIf(behavior === 'fail', 'failed');
  }

  function setPurchase(productId: string, state: NativePurchase['state']) {
    const purchase = {
      productId,
      purchaseToken: `token-${productId}`,
      purchasedAtMs: clock.getNow().getTime(),
      state,
      isAcknowledged: !isAndroid,
    };
    purchases.set(productId, purchase);
    return purchase;
  }

  const nativeModule = {
    loadProduct: jest.fn(async (productId: string) => {
      await connectToStore();
      rejectIf(isAndroid && productId !== PRO_PRODUCT_ID, 'failed');
      loadedProductIds.add(productId);
      return '29,99\u00a0€';
    }),
    purchaseProduct: jest.fn(async (productId: string): Promise<NativePurchase | null> => {
      rejectIf(!loadedProductIds.has(productId), 'failed');
      const existing = purchases.get(productId);
      rejectIf(isAndroid && existing !== undefined, 'alreadyOwned');
      rejectIf(behavior === 'cancel', 'cancelled');
      rejectIf(behavior === 'refuse', 'refused');
      if (existing?.state === 'purchased') {
        return existing;
      }
      if (behavior === 'pending') {
        return isAndroid ? setPurchase(productId, 'pending') : null;
      }
      return setPurchase(productId, 'purchased');
    }),
    queryPurchases: jest.fn(async (productIds: string[]) => {
      rejectIf(behavior === 'fail', 'failed');
      // Offline, this is the worst case: an empty cache.
      const isConnected = await connectivity.checkIsConnected();
      return isConnected ? productIds.flatMap(productId => purchases.get(productId) ?? []) : [];
    }),
    acknowledgePurchase: jest.fn(async (purchaseToken: string) => {
      rejectIf(!isAndroid, 'failed');
      await connectToStore();
      purchases.forEach(purchase => {
        purchase.isAcknowledged ||= purchase.purchaseToken === purchaseToken;
      });
    }),
    syncPurchases: jest.fn(async () => {
      rejectIf(isAndroid, 'failed');
      await connectToStore();
      rejectIf(behavior === 'cancel', 'cancelled');
    }),
    readBackupValue: jest.fn(async (key: string) => {
      rejectIf(!isAndroid, 'failed');
      return backupValues.get(key) ?? null;
    }),
    writeBackupValue: jest.fn(async (key: string, value: string) => {
      rejectIf(!isAndroid, 'failed');
      backupValues.set(key, value);
    }),
    onPurchasesChanged(listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  } satisfies Spec;

  return {
    billing: createStoreBilling(nativeModule, { platform, clock, connectivity }),
    nativeModule,
    clock,
    connectivity,
    setPurchase,
    setBehavior(nextBehavior: typeof behavior) {
      behavior = nextBehavior;
    },
    approvePendingPurchase() {
      setPurchase(PRO_PRODUCT_ID, 'purchased');
      listeners.forEach(listener => listener());
    },
    refundPurchase() {
      if (isAndroid) {
        purchases.delete(PRO_PRODUCT_ID);
      } else {
        setPurchase(PRO_PRODUCT_ID, 'revoked');
      }
    },
  };
}
