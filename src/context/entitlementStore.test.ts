import { AppState, type AppStateStatus } from 'react-native';
import { createFakeBilling } from '../../dev/billing.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeConnectivity } from '../../dev/connectivity.fake';
import type { StoreEntitlement } from '../utils/billing/billing';
import {
  type EntitlementRecord,
  entitlementRecordSchema,
  type EntitlementStatus,
} from '../utils/billing/entitlement';
import { decodeRecord, encodeRecord } from '../utils/storage/recordCodec';
import { createEntitlementStore } from './entitlementStore';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

function changeAppState(appState: AppStateStatus) {
  appStateListeners.forEach(listener => listener(appState));
}

/** A device whose entitlement record survives across the stores that `launchApp` creates. */
function createDevice(account: EntitlementStatus = 'free') {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  const billing = createFakeBilling({ clock, connectivity, account });
  let storedText = '';

  async function load() {
    const result = decodeRecord(storedText, entitlementRecordSchema);
    return result.problem === null ? result.value : null;
  }

  async function save(value: EntitlementRecord) {
    storedText = encodeRecord(value);
  }

  async function launchApp() {
    const record = { load, save, overwrite: save };
    const cached = await load();
    return createEntitlementStore({ billing, clock, connectivity, record, cached }).getState;
  }

  return { clock, connectivity, billing, launchApp };
}

async function launchMonitoredApp(account?: EntitlementStatus) {
  const device = createDevice(account);
  const getState = await device.launchApp();
  const stopMonitoring = getState().startMonitoring();
  await flushPromises();
  return { ...device, getState, stopMonitoring };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') });
  appStateListeners.clear();
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

describe('monitoring', () => {
  test.each([
    ['free', false, 0],
    ['trial', true, 7],
    ['trialExpired', false, 0],
    ['pro', true, 0],
  ] as const)('reads a %s account at launch', async (status, hasPro, trialDaysLeft) => {
    const { getState } = await launchMonitoredApp(status);
    expect(getState()).toMatchObject({ status, hasPro, trialDaysLeft });
  });

  test('queries the store on reconnection', async () => {
    const { getState, billing, connectivity } = await launchMonitoredApp('pro');
    connectivity.setIsConnected(false);
    billing.refundPurchase();
    await flushPromises();
    connectivity.setIsConnected(true);
    await flushPromises();
    expect(getState().status).toBe('free');
  });

  test('ends every subscription and timer on cleanup', async () => {
    const { billing, connectivity, stopMonitoring } = await launchMonitoredApp();
    const getEntitlement = jest.spyOn(billing, 'getEntitlement');
    stopMonitoring();
    billing.emitChange();
    connectivity.setIsConnected(true);
    changeAppState('active');
    expect(getEntitlement).not.toHaveBeenCalled();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('trial', () => {
  test('starts with seven days', async () => {
    const { getState } = await launchMonitoredApp();
    expect(await getState().startTrial()).toBe('success');
    expect(getState()).toMatchObject({ status: 'trial', hasPro: true, trialDaysLeft: 7 });
  });

  test('expires while the app is open', async () => {
    const { getState, clock } = await launchMonitoredApp('trial');
    clock.advanceDays(7);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getState().status).toBe('trialExpired');
  });

  test('expires on resume without waiting for the store', async () => {
    const { getState, clock, billing } = await launchMonitoredApp('trial');
    billing.setBehavior('timeout');
    clock.advanceDays(8);
    changeAppState('active');
    expect(getState().status).toBe('trialExpired');
  });

  test('is expired in the initial state of a launch eight days later', async () => {
    const { clock, launchApp } = await launchMonitoredApp('trial');
    clock.advanceDays(8);
    const getState = await launchApp();
    expect(getState().status).toBe('trialExpired');
  });

  test('stays expired across launches when the clock is set back', async () => {
    const { clock, launchApp } = await launchMonitoredApp('trial');
    clock.advanceDays(8);
    const getExpiredState = await launchApp();
    await getExpiredState().refresh();
    clock.advanceDays(-8);
    const getState = await launchApp();
    await getState().refresh();
    expect(getState().status).toBe('trialExpired');
  });

  test('is not extended by setting the clock back', async () => {
    const { getState, clock } = await launchMonitoredApp('trial');
    clock.advanceDays(-30);
    await getState().refresh();
    clock.advanceDays(7);
    await getState().refresh();
    expect(getState().status).toBe('trialExpired');
  });

  test('cannot be repeated after a reinstallation', async () => {
    const getState = await createDevice('trialExpired').launchApp();
    expect(await getState().startTrial()).toBe('trialUsed');
  });

  test('cannot be repeated if only the device has a record of it', async () => {
    const { getState, billing } = await launchMonitoredApp('trialExpired');
    billing.setAccountState({ purchaseState: 'notOwned', trialStartedAtMs: null });
    expect(await getState().startTrial()).toBe('trialUsed');
  });
});

describe('purchase', () => {
  test.each([
    ['succeed', 'success', 'pro'],
    ['cancel', 'cancelled', 'free'],
    ['refuse', 'refused', 'free'],
    ['fail', 'failed', 'free'],
    ['pending', 'pending', 'free'],
    ['timeout', 'timeout', 'free'],
  ] as const)('under behavior %s has outcome %s and status %s', async (behavior, ...expected) => {
    const { billing, launchApp } = createDevice();
    const getState = await launchApp();
    billing.setBehavior(behavior);
    const outcome = getState().purchase();
    await jest.advanceTimersByTimeAsync(15_000);
    expect([await outcome, getState().status]).toEqual(expected);
  });

  test('stays pending until it is approved', async () => {
    const { getState, billing } = await launchMonitoredApp();
    billing.setBehavior('pending');
    await getState().purchase();
    expect(getState().isPurchasePending).toBe(true);
    billing.approvePendingPurchase();
    await flushPromises();
    expect(getState()).toMatchObject({ status: 'pro', isPurchasePending: false });
  });

  test('is not removed by the late response to an earlier query', async () => {
    const { billing, launchApp } = createDevice();
    const getState = await launchApp();
    const staleResponse: StoreEntitlement = await billing.getEntitlement();
    jest
      .spyOn(billing, 'getEntitlement')
      .mockReturnValue(new Promise(resolve => setTimeout(() => resolve(staleResponse), 5_000)));
    getState().refresh();
    await getState().purchase();
    await jest.advanceTimersByTimeAsync(5_000);
    expect(getState().status).toBe('pro');
  });
});

describe('cached purchase', () => {
  test('is honored on an offline launch', async () => {
    const { connectivity, launchApp } = await launchMonitoredApp('pro');
    connectivity.setIsConnected(false);
    const getState = await launchApp();
    await getState().refresh();
    expect(getState().status).toBe('pro');
  });

  test.each(['fail', 'timeout'] as const)('survives a query under behavior %s', async behavior => {
    const { getState, billing } = await launchMonitoredApp('pro');
    billing.setBehavior(behavior);
    billing.refundPurchase();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(getState().status).toBe('pro');
  });

  test('is removed from storage by a confirmed refund', async () => {
    const { billing, launchApp } = await launchMonitoredApp('pro');
    billing.refundPurchase();
    await flushPromises();
    const getState = await launchApp();
    expect(getState().status).toBe('free');
  });
});

describe('restore', () => {
  test.each([
    ['pro', 'success'],
    ['trial', 'success'],
    ['trialExpired', 'nothingToRestore'],
    ['free', 'nothingToRestore'],
  ] as const)('of a %s account on a new device has outcome %s', async (account, outcome) => {
    const getState = await createDevice(account).launchApp();
    expect([await getState().restore(), getState().status]).toEqual([outcome, account]);
  });

  test('finds nothing beyond a trial that is already running', async () => {
    const { getState } = await launchMonitoredApp('trial');
    expect(await getState().restore()).toBe('nothingToRestore');
  });

  test('applies a result that arrives after the timeout', async () => {
    const { billing, launchApp } = createDevice('pro');
    const getState = await launchApp();
    const result = await billing.restore(showDialog => showDialog());
    jest
      .spyOn(billing, 'restore')
      .mockReturnValue(new Promise(resolve => setTimeout(() => resolve(result), 20_000)));
    const outcome = getState().restore();
    await jest.advanceTimersByTimeAsync(20_000);
    expect([await outcome, getState().status]).toEqual(['timeout', 'pro']);
  });
});

test('loads the product', async () => {
  const { getState } = await launchMonitoredApp();
  expect(await getState().loadProduct()).toBe('success');
  expect(getState().product).toEqual({ displayPrice: '29,99\u00a0€' });
});

test.each([
  ['loadProduct', 'getProduct'],
  ['startTrial', 'startTrial'],
  ['purchase', 'purchase'],
  ['restore', 'restore'],
] as const)('%s reports offline without calling the store', async (action, billingMethod) => {
  const { getState, billing, connectivity } = await launchMonitoredApp();
  const billingSpy = jest.spyOn(billing, billingMethod);
  connectivity.setIsConnected(false);
  expect(await getState()[action]()).toBe('offline');
  expect(billingSpy).not.toHaveBeenCalled();
});
