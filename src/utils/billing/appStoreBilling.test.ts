import { readFileSync } from 'node:fs';
import { createScriptedStore, runDialog } from '../../../test/billing/scriptedNativeModule';
import { TRIAL_PRODUCT_ID } from './appStoreBilling';
import { PRO_PRODUCT_ID } from './nativeStore';

test('does not treat a purchase missing from the device cache as a refund', async () => {
  const { billing } = createScriptedStore('ios');
  expect((await billing.getEntitlement()).ownership).toEqual({ state: 'unknown' });
});

test('does not ask for a sign-in during a query', async () => {
  const { billing, nativeModule } = createScriptedStore('ios');
  await billing.getEntitlement();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

test('runs the sign-in of a restore as a dialog', async () => {
  const { billing, nativeModule } = createScriptedStore('ios');
  await expect(billing.restore(() => Promise.reject(new Error('No dialog')))).rejects.toThrow();
  expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
});

test.each([
  ['restore', 'cancel', 'cancelled'],
  ['startTrial', 'cancel', 'cancelled'],
  ['startTrial', 'pending', 'pending'],
] as const)('%s under behavior %s has status %s', async (method, behavior, status) => {
  const { billing, setBehavior } = createScriptedStore('ios');
  setBehavior(behavior);
  expect(await billing[method](runDialog)).toEqual({ status });
});

test('counts a revoked trial as used', async () => {
  const { billing, setPurchase } = createScriptedStore('ios');
  const { purchasedAtMs } = setPurchase(TRIAL_PRODUCT_ID, 'revoked');
  expect((await billing.getEntitlement()).trialStartedAtMs).toBe(purchasedAtMs);
});

describe('an unverified transaction', () => {
  test('fails the purchase', async () => {
    const { billing, nativeModule, setPurchase } = createScriptedStore('ios');
    nativeModule.purchaseProduct.mockResolvedValue(setPurchase(PRO_PRODUCT_ID, 'unverified'));
    await expect(billing.purchase(runDialog)).rejects.toMatchObject({ code: 'failed' });
  });

  test('fails the restore instead of confirming a missing purchase', async () => {
    const { billing, setPurchase } = createScriptedStore('ios');
    setPurchase(PRO_PRODUCT_ID, 'unverified');
    await expect(billing.restore(runDialog)).rejects.toMatchObject({ code: 'failed' });
  });

  test('grants nothing in a query', async () => {
    const { billing, setPurchase } = createScriptedStore('ios');
    setPurchase(PRO_PRODUCT_ID, 'unverified');
    setPurchase(TRIAL_PRODUCT_ID, 'unverified');
    expect(await billing.getEntitlement()).toEqual({
      ownership: { state: 'unknown' },
      trialStartedAtMs: null,
    });
  });
});

test('the StoreKit configuration lists the products that the adapter requests', () => {
  const { products } = JSON.parse(
    readFileSync('modules/store-billing/ios/Streitwerk.storekit', 'utf8'),
  );
  expect(products).toMatchObject([
    { productID: PRO_PRODUCT_ID, type: 'NonConsumable' },
    { productID: TRIAL_PRODUCT_ID, type: 'NonConsumable', displayPrice: '0.00' },
  ]);
});
