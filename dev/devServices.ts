import {
  applyStoreEntitlement,
  type EntitlementStatus,
  FREE_ENTITLEMENT_RECORD,
} from '../src/utils/billing/entitlement';
import type { KeyValueStorage, Services } from '../src/utils/device/services';
import { encodeRecord } from '../src/utils/storage/recordCodec';
import {
  createFakeBilling,
  type FakeAccountState,
  type FakeBehavior,
  type FakeBilling,
} from './billing.fake';
import { createFakeClock, type FakeClock } from './clock.fake';
import type { FakeConnectivity } from './connectivity.fake';
import { writeSampleCalculations } from './sampleCalculations';

const FAKE_STATE_KEY = 'dev.fakeState';

type FakeState = { accountState: FakeAccountState; clockOffsetMs: number };

export type PlatformServices = Omit<Services, 'billing' | 'clock'>;
export type DevServices = PlatformServices & { billing: FakeBilling; clock: FakeClock };

export type LaunchOptions = {
  /** Resets the store account, the app's cached entitlement and the clock. */
  account?: EntitlementStatus;
  behavior?: FakeBehavior;
  isOffline?: boolean;
  /** The default set of saved calculations, or a count. */
  samples?: 'default' | number;
};

async function readFakeState(storage: KeyValueStorage): Promise<FakeState | null> {
  return JSON.parse((await storage.getItem(FAKE_STATE_KEY)) ?? 'null');
}

function writeFakeState({ storage, billing, clock }: DevServices): Promise<void> {
  const state: FakeState = {
    accountState: billing.getAccountState(),
    clockOffsetMs: clock.getNow().getTime() - Date.now(),
  };
  return storage.setItem(FAKE_STATE_KEY, JSON.stringify(state));
}

/** Caches what an earlier launch with this account would have cached. */
async function writeCachedEntitlement({ storage, billing, clock }: DevServices): Promise<void> {
  const entitlement = await billing.getEntitlement();
  const nowMs = clock.getNow().getTime();
  const record = applyStoreEntitlement(FREE_ENTITLEMENT_RECORD, entitlement, nowMs);
  await storage.setItem('entitlement', encodeRecord(record));
}

/** Adds the fake store and clock, whose account and offset persist across launches. */
export async function createDevServices(
  platformServices: PlatformServices,
  storeConnectivity: FakeConnectivity,
  { account, behavior = 'succeed', isOffline = false, samples }: LaunchOptions,
): Promise<DevServices> {
  const { storage } = platformServices;
  const storedState = account === undefined ? await readFakeState(storage) : null;
  const clock = createFakeClock(new Date(Date.now() + (storedState?.clockOffsetMs ?? 0)));
  const billing = createFakeBilling({ clock, connectivity: storeConnectivity, account });
  const services = { ...platformServices, billing, clock };

  if (storedState) {
    billing.setAccountState(storedState.accountState);
  } else {
    storeConnectivity.setIsConnected(true);
    await writeCachedEntitlement(services);
    await writeFakeState(services);
  }
  billing.subscribe(() => writeFakeState(services));
  billing.setBehavior(behavior);
  storeConnectivity.setIsConnected(!isOffline);
  if (samples !== undefined) {
    await writeSampleCalculations(
      storage,
      clock.getNow(),
      samples === 'default' ? undefined : samples,
    );
  }
  return services;
}
