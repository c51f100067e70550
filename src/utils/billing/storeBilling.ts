import type { Platform } from 'react-native';
import type { Spec } from 'store-billing';
import type { Clock, Connectivity } from '../device/services';
import { createAppStoreBilling } from './appStoreBilling';
import type { Billing, BillingResult } from './billing';
import { hasErrorCode, PRO_PRODUCT_ID, convertToBillingError } from './nativeStore';
import { createPlayStoreBilling } from './playStoreBilling';

type Options = { platform: typeof Platform.OS; clock: Clock; connectivity: Connectivity };

function rethrowAsBillingError(error: unknown): never {
  throw convertToBillingError(error);
}

function recoverFromCancellation(error: unknown): BillingResult {
  return hasErrorCode(error, 'cancelled') ? { status: 'cancelled' } : rethrowAsBillingError(error);
}

/** `Billing` on the App Store or Google Play. `nativeModule` comes from `store-billing`. */
export function createStoreBilling(
  nativeModule: Spec,
  { platform, clock, connectivity }: Options,
): Billing {
  const store =
    platform === 'ios'
      ? createAppStoreBilling(nativeModule)
      : createPlayStoreBilling(nativeModule, clock, connectivity);

  return {
    getProduct: () =>
      nativeModule
        .loadProduct(PRO_PRODUCT_ID)
        .then(displayPrice => ({ displayPrice }), rethrowAsBillingError),
    startTrial: runDialog => store.startTrial(runDialog).catch(recoverFromCancellation),
    purchase: runDialog => store.purchase(runDialog).catch(recoverFromCancellation),
    restore: runDialog => store.restore(runDialog).catch(recoverFromCancellation),
    getEntitlement: () => store.getEntitlement().catch(rethrowAsBillingError),
    subscribe(listener) {
      const subscription = nativeModule.onPurchasesChanged(listener);
      return () => subscription.remove();
    },
  };
}
