import {
  createNativeError,
  createScriptedStore,
  runDialog,
} from '../../../test/billing/scriptedNativeModule';
import { PRO_PRODUCT_ID } from './nativeStore';

const NOW = new Date('2027-01-11T10:00:00Z');

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('acknowledgement', () => {
  test('acknowledges a new purchase', async () => {
    const { billing, nativeModule } = createScriptedStore('android');
    await billing.purchase(runDialog);
    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token-de.streitwerk.app.pro']]);
  });

  test('acknowledges a purchase that completed outside the app, once', async () => {
    const { billing, nativeModule, setPurchase } = createScriptedStore('android');
    setPurchase(PRO_PRODUCT_ID, 'purchased');
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  test('does not acknowledge a pending purchase', async () => {
    const { billing, nativeModule, setPurchase } = createScriptedStore('android');
    setPurchase(PRO_PRODUCT_ID, 'pending');
    await billing.getEntitlement();
    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test('completes a purchase whose acknowledgement fails', async () => {
    const { billing, nativeModule } = createScriptedStore('android');
    nativeModule.acknowledgePurchase.mockRejectedValue(createNativeError('offline'));
    expect(await billing.purchase(runDialog)).toMatchObject({ status: 'completed' });
  });

  test('retries after 2, 4 and 8 seconds, then stops', async () => {
    const { billing, nativeModule } = createScriptedStore('android');
    const attemptTimesMs: number[] = [];
    nativeModule.acknowledgePurchase.mockImplementation(async () => {
      attemptTimesMs.push(Date.now() - NOW.getTime());
      throw createNativeError('offline');
    });
    await billing.purchase(runDialog);
    await jest.runAllTimersAsync();
    expect(attemptTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
  });
});

describe('ownership', () => {
  test('reports a second attempt at a pending purchase as pending', async () => {
    const { billing, setPurchase } = createScriptedStore('android');
    setPurchase(PRO_PRODUCT_ID, 'pending');
    expect(await billing.purchase(runDialog)).toEqual({ status: 'pending' });
  });

  test('fails if Play reports "already owned" but lists no purchase', async () => {
    const { billing, nativeModule } = createScriptedStore('android');
    nativeModule.purchaseProduct.mockRejectedValue(createNativeError('alreadyOwned'));
    await expect(billing.purchase(runDialog)).rejects.toMatchObject({ code: 'failed' });
  });

  test.each([
    ['starts', false],
    ['ends', true],
  ])('does not trust an empty query that %s offline', async (_phase, isConnectedAtStart) => {
    const { billing, nativeModule, connectivity } = createScriptedStore('android');
    connectivity.setIsConnected(isConnectedAtStart);
    nativeModule.queryPurchases.mockImplementation(async () => {
      connectivity.setIsConnected(!isConnectedAtStart);
      return [];
    });
    expect((await billing.getEntitlement()).ownership).toEqual({ state: 'unknown' });
  });
});

describe('Block Store', () => {
  test.each(['readBackupValue', 'writeBackupValue'] as const)(
    'starts the trial although %s fails',
    async method => {
      const { billing, nativeModule } = createScriptedStore('android');
      nativeModule[method].mockRejectedValue(createNativeError('failed'));
      expect(await billing.startTrial(runDialog)).toMatchObject({
        entitlement: { trialStartedAtMs: NOW.getTime() },
      });
    },
  );

  test('does not overwrite a trial start that it could not read', async () => {
    const { billing, nativeModule } = createScriptedStore('android');
    nativeModule.readBackupValue.mockRejectedValue(createNativeError('failed'));
    await billing.startTrial(runDialog);
    expect(nativeModule.writeBackupValue).not.toHaveBeenCalled();
  });

  test('reports a purchase although Block Store fails', async () => {
    const { billing, nativeModule, setPurchase } = createScriptedStore('android');
    setPurchase(PRO_PRODUCT_ID, 'purchased');
    nativeModule.readBackupValue.mockRejectedValue(createNativeError('failed'));
    expect((await billing.getEntitlement()).ownership.state).toBe('owned');
  });

  test.each(['', 'abc', '-5'])('ignores the stored trial start "%s"', async text => {
    const { billing, nativeModule } = createScriptedStore('android');
    nativeModule.readBackupValue.mockResolvedValue(text);
    expect((await billing.getEntitlement()).trialStartedAtMs).toBeNull();
  });
});
