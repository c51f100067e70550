import type { NativeErrorCode, NativePurchase, Spec } from 'store-billing';
import { type Billing, BillingError, type DialogRunner, type Ownership } from './billing';

export const PRO_PRODUCT_ID = 'de.streitwerk.app.pro';

/** The methods that differ between the stores. They may reject with native errors. */
export type PlatformBilling = Omit<Billing, 'getProduct' | 'subscribe'>;

export function hasErrorCode(error: unknown, code: NativeErrorCode): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function convertToBillingError(error: unknown): BillingError {
  const code = (['offline', 'refused'] as const).find(known => hasErrorCode(error, known));
  return new BillingError(code ?? 'failed', String(error));
}

/** `isQueryComplete` says whether a missing `purchase` proves that the account does not own it. */
export function convertToOwnership(
  purchase: NativePurchase | undefined,
  isQueryComplete: boolean,
): Ownership {
  switch (purchase?.state) {
    case 'purchased':
      return { state: 'owned', purchaseToken: purchase.purchaseToken };
    case 'pending':
      return { state: 'pending' };
    case 'revoked':
      return { state: 'notOwned' };
    case 'unverified':
      return { state: 'unknown' };
    case undefined:
      return { state: isQueryComplete ? 'notOwned' : 'unknown' };
  }
}

/** Resolves with the paid purchase, or with null while it is pending. */
export async function purchaseProduct(
  nativeModule: Spec,
  productId: string,
  runDialog: DialogRunner,
): Promise<NativePurchase | null> {
  // Play rejects stale product details, so they are loaded before every purchase.
  await nativeModule.loadProduct(productId);
  const purchase = await runDialog(() => nativeModule.purchaseProduct(productId));
  if (purchase === null || purchase.state === 'pending') {
    return null;
  }
  if (purchase.state !== 'purchased') {
    throw new BillingError('failed', `The purchase of ${productId} has state ${purchase.state}.`);
  }
  return purchase;
}
