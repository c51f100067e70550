import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeConnectivity } from '../../dev/connectivity.fake';
import { BillingError } from '../../src/utils/billing/billing';
import { createScriptedStore, runDialog } from './scriptedNativeModule';

const NOW = new Date('2027-01-11T10:00:00Z');
const OWNED = { state: 'owned', purchaseToken: expect.any(String) };

function createFakeStore() {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const billing = createFakeBilling({ clock, connectivity });
  const { setBehavior, approvePendingPurchase, refundPurchase } = billing;
  return { billing, clock, connectivity, setBehavior, approvePendingPurchase, refundPurchase };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe.each([
  ['the fake', createFakeStore],
  ['the Android adapter', () => createScriptedStore('android')],
  ['the iOS adapter', () => createScriptedStore('ios')],
])('Billing contract: %s', (_name, createStore) => {
  let store: ReturnType<typeof createStore>;

  beforeEach(() => {
    store = createStore();
  });

  async function getOwnership() {
    return (await store.billing.getEntitlement()).ownership;
  }

  test("returns the store's display price", async () => {
    expect(await store.billing.getProduct()).toEqual({ displayPrice: '29,99\u00a0€' });
  });

  test('reports neither a purchase nor a trial for a new account', async () => {
    expect(await store.billing.restore(runDialog)).toEqual({
      status: 'completed',
      entitlement: { ownership: { state: 'notOwned' }, trialStartedAtMs: null },
    });
  });

  test('completes a purchase with a token', async () => {
    expect(await store.billing.purchase(runDialog)).toMatchObject({
      status: 'completed',
      entitlement: { ownership: OWNED },
    });
  });

  test('reports a purchase in later queries', async () => {
    await store.billing.purchase(runDialog);
    expect(await getOwnership()).toEqual(OWNED);
  });

  test('restores a purchase', async () => {
    await store.billing.purchase(runDialog);
    expect(await store.billing.restore(runDialog)).toMatchObject({
      entitlement: { ownership: OWNED },
    });
  });

  test('completes the purchase of an owned product with the same token', async () => {
    const firstResult = await store.billing.purchase(runDialog);
    expect(await store.billing.purchase(runDialog)).toEqual(firstResult);
  });

  test('purchases nothing outside the dialog runner', async () => {
    const rejectDialog = () => Promise.reject(new Error('No dialog'));
    await expect(store.billing.purchase(rejectDialog)).rejects.toThrow('No dialog');
    expect(await getOwnership()).not.toEqual(OWNED);
  });

  test.each([
    ['cancel', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('grants nothing when the dialog ends with %s', async (behavior, status) => {
    store.setBehavior(behavior);
    expect(await store.billing.purchase(runDialog)).toEqual({ status });
    expect(await getOwnership()).not.toEqual(OWNED);
  });

  test.each([
    ['refuse', 'refused'],
    ['fail', 'failed'],
  ] as const)('rejects a purchase under behavior %s with code %s', async (behavior, code) => {
    store.setBehavior(behavior);
    const result = store.billing.purchase(runDialog);
    await expect(result).rejects.toBeInstanceOf(BillingError);
    await expect(result).rejects.toMatchObject({ code });
  });

  test('emits a change when a pending purchase is approved', async () => {
    store.setBehavior('pending');
    await store.billing.purchase(runDialog);
    const listener = jest.fn();
    store.billing.subscribe(listener);
    store.approvePendingPurchase();
    expect(listener).toHaveBeenCalledTimes(1);
    expect(await getOwnership()).toEqual(OWNED);
  });

  test('emits no change after unsubscribing', async () => {
    store.setBehavior('pending');
    await store.billing.purchase(runDialog);
    const listener = jest.fn();
    const unsubscribe = store.billing.subscribe(listener);
    unsubscribe();
    store.approvePendingPurchase();
    expect(listener).not.toHaveBeenCalled();
  });

  test('confirms a refund', async () => {
    await store.billing.purchase(runDialog);
    store.refundPurchase();
    expect(await getOwnership()).toEqual({ state: 'notOwned' });
  });

  test('does not confirm a missing purchase while offline', async () => {
    await store.billing.purchase(runDialog);
    store.connectivity.setIsConnected(false);
    const ownership = await getOwnership().catch(() => ({ state: 'unknown' }));
    expect(ownership).toEqual({ state: 'unknown' });
  });

  test('rejects a query that fails', async () => {
    store.setBehavior('fail');
    await expect(store.billing.getEntitlement()).rejects.toMatchObject({ code: 'failed' });
  });

  test.each(['getProduct', 'purchase', 'restore'] as const)('rejects %s offline', async method => {
    store.connectivity.setIsConnected(false);
    await expect(store.billing[method](runDialog)).rejects.toMatchObject({ code: 'offline' });
  });

  test('starts the trial at the current time', async () => {
    expect(await store.billing.startTrial(runDialog)).toMatchObject({
      status: 'completed',
      entitlement: { trialStartedAtMs: NOW.getTime() },
    });
  });

  test('reports the trial in later queries', async () => {
    await store.billing.startTrial(runDialog);
    expect(await store.billing.getEntitlement()).toMatchObject({ trialStartedAtMs: NOW.getTime() });
  });

  test('keeps the original start when the trial is requested again', async () => {
    await store.billing.startTrial(runDialog);
    store.clock.advanceDays(8);
    expect(await store.billing.startTrial(runDialog)).toMatchObject({
      entitlement: { trialStartedAtMs: NOW.getTime() },
    });
  });

  test('does not report a trial as a purchase', async () => {
    await store.billing.startTrial(runDialog);
    expect(await getOwnership()).not.toEqual(OWNED);
  });
});
