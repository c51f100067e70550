import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { FakeBehavior } from '../../../dev/billing.fake';
import { createTestServices, renderApp, startApp } from '../../../test/renderApp';
import { getButton, queryButton } from '../../../test/screenQueries';
import { advanceTime, openTab, pressControl } from '../../../test/userActions';
import { PRO_FEATURES } from '../../utils/billing/proFeatures';
import { pro } from '../../utils/i18n/de/pro';

const TRIAL = '7 Tage kostenlos testen';
const PURCHASE = /^Dauerhaft freischalten/;
const RESTORE = 'Kauf wiederherstellen';
const RETRY = 'Erneut versuchen';
const INITIAL_WINDOW = Dimensions.get('window');

const queryHeadline = () => screen.queryByRole('heading', { name: /Jede Gebühr/ });
const getSelectedTab = () =>
  screen.getByRole('tab', { selected: true, name: /^(Einfach|Strafrecht|Optionen)/ });

async function openPaywall(
  options?: Parameters<typeof renderApp>[0],
  behavior: FakeBehavior = 'succeed',
) {
  const services = await renderApp(options);
  services.billing.setBehavior(behavior);
  await openTab('Criminal');
  return services;
}

async function openPaywallOffline(options?: Parameters<typeof renderApp>[0]) {
  const services = createTestServices(options);
  services.connectivity.setIsConnected(false);
  await startApp(services);
  await openTab('Criminal');
  return services;
}

/** Opens the Paywall from Settings, which sets no continuation. */
async function pressStatusCard(title: string) {
  await openTab('Settings');
  await pressControl(title);
}

beforeEach(() => Dimensions.set({ window: INITIAL_WINDOW }));

describe('the offer', () => {
  test('names every PRO feature', async () => {
    await openPaywall();
    const missingFeatures = PRO_FEATURES.filter(
      feature => screen.queryAllByText(pro.feature[feature], { exact: false }).length === 0,
    );
    expect(missingFeatures).toEqual([]);
  });

  test('lists the tapped feature first', async () => {
    await renderApp();
    await openTab('Schedules');
    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/VV RVG und KV GKG/);
  });

  test('highlights only the tapped feature', async () => {
    await openPaywall();
    const [tappedRow, nextRow] = screen.getAllByRole('listitem');
    expect(tappedRow).toHaveStyle({ backgroundColor: '#F6EACB' });
    expect(nextRow).not.toHaveStyle({ backgroundColor: '#F6EACB' });
  });

  test('shows the price as the store formats it', async () => {
    const { billing } = await renderApp();
    jest.spyOn(billing, 'getProduct').mockResolvedValue({ displayPrice: 'CHF 31.00' });
    await openTab('Criminal');
    expect(getButton('Dauerhaft freischalten · CHF 31.00')).toBeEnabled();
  });

  test('states the duration of the trial and what follows it', async () => {
    await openPaywall();
    expect(screen.getByText(/endet nach 7 Tagen.*PRO-Funktionen gesperrt/)).toBeOnTheScreen();
  });

  test.each(['Start trial', 'Unlock permanently · 29,99 €', 'Restore purchase'])(
    'has the English button %s',
    async label => {
      await openPaywall({ languageTag: 'en-US' });
      expect(getButton(label)).toBeEnabled();
    },
  );

  test('keeps a running request when a larger font moves the buttons into the list', async () => {
    const { billing } = await openPaywall();
    billing.setBehavior('timeout');
    await pressControl(PURCHASE);
    act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, height: 568, fontScale: 2 } }));
    expect(getButton(PURCHASE)).toBeBusy();
  });
});

describe('loading the price', () => {
  test('shows a spinner before the price is known', async () => {
    await openPaywall({}, 'timeout');
    expect(getButton(PURCHASE)).toBeBusy();
  });

  test('offers no trial before the price is known', async () => {
    await openPaywall({}, 'timeout');
    expect(getButton(TRIAL)).toBeDisabled();
  });

  test('times out after 15 s', async () => {
    await openPaywall({}, 'timeout');
    await advanceTime(14_999);
    expect(screen.queryByRole('alert')).toBeNull();
    await advanceTime(1);
    expect(screen.getByRole('alert')).toHaveTextContent(/Der Store antwortet nicht/);
  });

  test('a price that arrives after the timeout replaces the message', async () => {
    const { billing } = await openPaywall({}, 'timeout');
    await advanceTime(15_000);
    await act(async () => billing.setBehavior('succeed'));
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton(PURCHASE)).toBeEnabled();
  });

  test.each([RETRY, RESTORE])('%s loads the price again after a failure', async label => {
    const { billing } = await openPaywall({}, 'fail');
    billing.setBehavior('succeed');
    await pressControl(label);
    expect(getButton(PURCHASE)).toBeEnabled();
  });
});

describe('offline', () => {
  test('shows a notice', async () => {
    await openPaywallOffline();
    expect(screen.getByText('Sie sind offline')).toBeOnTheScreen();
  });

  test('Restore reports the store as unreachable', async () => {
    await openPaywallOffline({ languageTag: 'en-US' });
    await pressControl('Restore purchase');
    expect(screen.getByText('Store not reachable, try again')).toBeOnTheScreen();
  });

  test('the offer returns with the connection', async () => {
    const { connectivity } = await openPaywallOffline();
    await act(async () => connectivity.setIsConnected(true));
    expect(screen.queryByText('Sie sind offline')).toBeNull();
    expect(getButton(TRIAL)).toBeEnabled();
  });
});

describe('a request', () => {
  test.each([TRIAL, PURCHASE, RESTORE])(
    '%s is busy and disables all three buttons',
    async label => {
      const { billing } = await openPaywall();
      billing.setBehavior('timeout');
      await pressControl(label);
      expect(getButton(label)).toBeBusy();
      [TRIAL, PURCHASE, RESTORE].forEach(name => expect(getButton(name)).toBeDisabled());
    },
  );

  test('offers a retry after 15 s, which repeats the purchase', async () => {
    const { billing } = await openPaywall();
    billing.setBehavior('timeout');
    await pressControl(PURCHASE);
    await advanceTime(15_000);
    await act(async () => billing.setBehavior('succeed'));
    await pressControl(RETRY);
    expect(billing.getAccountState().purchaseState).toBe('owned');
  });

  test('does not time out while the store dialog is open', async () => {
    const { billing } = await openPaywall();
    jest
      .spyOn(billing, 'purchase')
      .mockImplementation(runDialog => runDialog(() => new Promise(() => {})));
    await pressControl(PURCHASE);
    await advanceTime(59_000);
    expect(getButton(PURCHASE)).toBeBusy();
  });

  test.each([
    ['cancel', 'Vorgang abgebrochen'],
    ['refuse', 'Der Store hat den Kauf abgelehnt'],
    ['fail', 'Die Anfrage ist fehlgeschlagen'],
    ['pending', 'Der Kauf ist noch nicht bestätigt'],
  ] as const)(
    'a purchase under "%s" stays on the Paywall with a message',
    async (behavior, message) => {
      const { billing } = await openPaywall();
      billing.setBehavior(behavior);
      await pressControl(PURCHASE);
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getButton(PURCHASE)).toBeEnabled();
    },
  );

  test('a pending purchase is still shown when the Paywall opens again', async () => {
    await openPaywall({}, 'pending');
    await pressControl(PURCHASE);
    await pressControl('Schließen');
    await openTab('Criminal');
    expect(screen.getByText('Der Kauf ist noch nicht bestätigt')).toBeOnTheScreen();
  });

  test('the pending notice disappears when the store declines the payment', async () => {
    const { billing } = await openPaywall({}, 'pending');
    await pressControl(PURCHASE);
    await act(async () => billing.setAccountState({ purchaseState: 'notOwned' }));
    expect(screen.queryByText('Der Kauf ist noch nicht bestätigt')).toBeNull();
  });

  test('Restore says so if the account has no purchase', async () => {
    await openPaywall();
    await pressControl(RESTORE);
    expect(screen.getByText('Kein Kauf gefunden')).toBeOnTheScreen();
  });
});

describe('the account', () => {
  test('a running trial shows its days left and no second trial', async () => {
    await renderApp({ account: 'trial' });
    await pressStatusCard('PRO im Test');
    expect(screen.getByText('Testphase: noch 7 Tage')).toBeOnTheScreen();
    expect(queryButton(TRIAL)).toBeNull();
  });

  test('a used trial is explained and not offered again', async () => {
    await openPaywall({ account: 'trialExpired' });
    expect(screen.getByText('Ihre Testphase ist beendet')).toBeOnTheScreen();
    expect(queryButton(TRIAL)).toBeNull();
  });

  test('an owner is offered nothing to buy', async () => {
    await renderApp({ account: 'pro' });
    await pressStatusCard('Streitwerk PRO');
    expect(screen.getByText('PRO ist dauerhaft freigeschaltet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: PURCHASE })).toBeNull();
  });
});

describe('after an unlock', () => {
  test.each([TRIAL, PURCHASE])('%s leads to the tapped tab', async label => {
    await openPaywall();
    await pressControl(label);
    expect(getSelectedTab()).toHaveAccessibleName('Strafrecht');
  });

  test('Restore leads to the tapped tab', async () => {
    const services = createTestServices({ account: 'pro' });
    services.billing.setBehavior('fail');
    await startApp(services);
    await openTab('Criminal');
    services.billing.setBehavior('succeed');
    await pressControl(RESTORE);
    expect(getSelectedTab()).toHaveAccessibleName('Strafrecht');
  });

  test('the approval of a pending purchase leads to the tapped tab', async () => {
    const { billing } = await openPaywall({}, 'pending');
    await pressControl(PURCHASE);
    await act(async () => billing.approvePendingPurchase());
    expect(getSelectedTab()).toHaveAccessibleName('Strafrecht');
  });

  test('a purchase that completes after its timeout leads to the tapped tab', async () => {
    const { billing } = await openPaywall();
    billing.setBehavior('timeout');
    await pressControl(PURCHASE);
    await advanceTime(15_000);
    await act(async () => {
      billing.setBehavior('succeed');
      billing.setAccountState({ purchaseState: 'owned' });
    });
    expect(getSelectedTab()).toHaveAccessibleName('Strafrecht');
  });

  test('PRO that arrives between the tap and the first render leads to the tapped tab', async () => {
    const { billing } = await renderApp();
    await act(async () => {
      fireEvent.press(screen.getByTestId('tab-Criminal'));
      billing.setAccountState({ purchaseState: 'owned' });
    });
    expect(getSelectedTab()).toHaveAccessibleName('Strafrecht');
  });

  test('a purchase during the trial closes the Paywall with a confirmation', async () => {
    await renderApp({ account: 'trial' });
    await pressStatusCard('PRO im Test');
    await pressControl(PURCHASE);
    expect(queryHeadline()).toBeNull();
    expect(screen.getByText('PRO ist freigeschaltet')).toBeOnTheScreen();
  });

  test('a later purchase does not run the continuation again', async () => {
    const { billing } = await openPaywall();
    await pressControl(TRIAL);
    await openTab('Simple');
    await act(async () => billing.setAccountState({ purchaseState: 'owned' }));
    expect(getSelectedTab()).toHaveAccessibleName('Einfach');
  });

  test('closing discards the continuation', async () => {
    const { billing } = await openPaywall({}, 'pending');
    await pressControl(PURCHASE);
    await pressControl('Schließen');
    await act(async () => billing.approvePendingPurchase());
    expect(getSelectedTab()).toHaveAccessibleName('Einfach');
  });
});
