import { millisecondsInDay } from 'date-fns/constants';
import { loadAppStores } from '../src/context/appStores';
import { createTestServices } from '../test/renderApp';
import { createDevServices, type LaunchOptions } from './devServices';

/** Returns a function that launches the development services on one storage. */
function createLauncher() {
  const platformServices = createTestServices();
  return (options: LaunchOptions = {}) =>
    createDevServices(platformServices, platformServices.connectivity, options);
}

test('the store account persists across launches', async () => {
  const launchServices = createLauncher();
  (await launchServices()).billing.setAccountState({ purchaseState: 'owned' });
  expect((await launchServices()).billing.getAccountState().purchaseState).toBe('owned');
});

test('the clock offset persists across launches', async () => {
  const launchServices = createLauncher();
  const { clock, billing } = await launchServices();
  clock.advanceDays(8);
  billing.emitChange();
  const nowMs = (await launchServices()).clock.getNow().getTime();
  expect(nowMs - Date.now()).toBe(8 * millisecondsInDay);
});

test('the account option replaces a cached trial', async () => {
  const launchServices = createLauncher();
  await launchServices({ account: 'trialExpired' });
  const { entitlement } = await loadAppStores(await launchServices({ account: 'free' }));
  expect(entitlement.getState().status).toBe('free');
});

test('the account option applies to an offline launch', async () => {
  const services = await createLauncher()({ account: 'pro', isOffline: true });
  expect((await loadAppStores(services)).entitlement.getState().status).toBe('pro');
});
