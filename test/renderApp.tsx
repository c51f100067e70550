import { act, render, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeClock } from '../dev/clock.fake';
import { createFakeConnectivity } from '../dev/connectivity.fake';
import { createMemoryStorage } from '../dev/storage.fake';
import { App } from '../src/App';
import type { EntitlementStatus } from '../src/utils/billing/entitlement';

// Animations, timeouts and delayed announcements run only when a test advances the timers.
jest.useFakeTimers();

type Options = {
  account?: EntitlementStatus;
  languageTag?: string;
  storedItems?: Record<string, string>;
};

export function createTestServices({ account, languageTag = 'de-DE', storedItems }: Options = {}) {
  const clock = createFakeClock(new Date(2027, 0, 11, 10));
  const connectivity = createFakeConnectivity();
  return {
    clock,
    connectivity,
    billing: createFakeBilling({ clock, connectivity, account }),
    storage: createMemoryStorage(storedItems),
    share: { shareText: jest.fn(async (_content: { subject: string; text: string }) => {}) },
    clipboard: { copyText: jest.fn((_text: string) => {}) },
    locale: { getLanguageTag: () => languageTag },
  };
}

export type TestServices = ReturnType<typeof createTestServices>;

/** Lets pending promises, such as storage reads and store queries, settle and render. */
export async function flushUpdates() {
  await act(async () => {});
}

export async function startApp(services: TestServices) {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

export function renderApp(options?: Options) {
  return startApp(createTestServices(options));
}

/** Ends the app and starts it again on the same storage, store account and clock. */
export async function restartApp(services: TestServices) {
  await flushUpdates();
  screen.unmount();
  await startApp(services);
}
