import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeBilling } from '../dev/billing.fake';
import { createFakeClock } from '../dev/clock.fake';
import { createFakeConnectivity } from '../dev/connectivity.fake';
import { createMemoryStorage } from '../dev/storage.fake';
import { App } from '../src/App';
import type { TabParams } from '../src/screens/navigation/routes';
import type { EntitlementStatus } from '../src/utils/billing/entitlement';

// Animations, timeouts and delayed announcements run only when a test advances the timers.
jest.useFakeTimers();

type Options = {
  account?: EntitlementStatus;
  languageTag?: string;
  storedItems?: Record<string, string>;
};
type Role = Parameters<typeof screen.getByRole>[0];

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

/** Matches an accessible name that is `name`, or starts with it and a comma. Any space matches. */
export function matchName(name: string | RegExp) {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}(,|$)`)
    : name;
}

function getLast<Item>(items: Item[]) {
  return items[items.length - 1] as Item;
}

/** Presses the last control with that name; in a list of instances, that is the latest one. */
export async function press(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(getLast(screen.getAllByRole(role, { name: matchName(name) })));
  await flushUpdates();
}

export async function openTab(name: keyof TabParams) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await flushUpdates();
}

/** The last text field with that label. */
export function getField(label: string) {
  return getLast(
    screen.getAllByLabelText(label).filter(element => 'onChangeText' in element.props),
  );
}

/** Types into a field and leaves it. */
export async function fill(label: string, text: string) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
  fireEvent(getField(label), 'blur');
  await flushUpdates();
}
