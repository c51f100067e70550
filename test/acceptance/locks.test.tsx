import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { renderApp, restartApp, type TestServices } from '../renderApp';
import { getHeadline, matchName } from '../screenQueries';
import {
  advanceTime,
  fillField,
  openTab,
  pressControl,
  resumeApp,
  selectLawVersion,
} from '../userActions';

const getCriminalTab = () => screen.getByTestId('tab-Criminal');

/** The 1.3 fee for 5,000 € is 393.90 € under the 2013 law and 460.85 € under the current one. */
async function createTrialDraft() {
  const services = await renderApp({ account: 'trial' });
  await fillField('Gegenstandswert', '5000');
  await selectLawVersion('Ab 08/2013');
  return services;
}

async function expireTrial({ clock }: TestServices) {
  clock.advanceDays(8);
  await resumeApp();
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('acceptance check 7: tapping Criminal in the free state opens the Paywall', async () => {
  await renderApp({ languageTag: 'en-US' });
  await pressControl('Criminal', 'tab');
  expect(screen.getByRole('button', { name: 'Start trial' })).toBeOnTheScreen();
});

describe('the 2013 law', () => {
  test('carries the badge in the free state', async () => {
    await renderApp();
    await pressControl('Gebührenrecht');
    expect(screen.getByRole('radio', { name: matchName('Ab 08/2013, PRO') })).toBeOnTheScreen();
  });

  test('is not selected if the Paywall is closed', async () => {
    await renderApp();
    await fillField('Gegenstandswert', '5000');
    await selectLawVersion('Ab 08/2013');
    await pressControl('Schließen');
    expect(getHeadline()).toHaveTextContent('460,85 €');
  });

  test('is selected after unlocking', async () => {
    await renderApp();
    await fillField('Gegenstandswert', '5000');
    await selectLawVersion('Ab 08/2013');
    await pressControl(/^Dauerhaft freischalten/);
    expect(getHeadline()).toHaveTextContent('393,90 €');
  });
});

describe('a draft with the 2013 law after the trial', () => {
  test.each([
    ['while the app is open', () => advanceTime(60_000)],
    ['on resume', resumeApp],
    ['after a restart', restartApp],
  ])('shows a notice and no other total %s', async (_title, continueUsingApp) => {
    const services = await createTrialDraft();
    services.clock.advanceDays(8);
    await continueUsingApp(services);
    expect(screen.getByText('Dieser Entwurf nutzt PRO')).toBeOnTheScreen();
    expect(getHeadline()).toHaveTextContent('–');
  });

  test('has its total again after unlocking', async () => {
    await expireTrial(await createTrialDraft());
    await pressControl('PRO freischalten');
    await pressControl(/^Dauerhaft freischalten/);
    expect(getHeadline()).toHaveTextContent('393,90 €');
  });

  test('uses the current law after removing the options', async () => {
    await expireTrial(await createTrialDraft());
    await pressControl('Optionen entfernen');
    await pressControl('Entfernen');
    expect(getHeadline()).toHaveTextContent('460,85 €');
  });

  test('is locked as well if the law comes from Settings', async () => {
    const services = await renderApp({ account: 'trial' });
    await fillField('Gegenstandswert', '5000');
    await openTab('Settings');
    await selectLawVersion('Ab 08/2013');
    await openTab('Simple');
    await expireTrial(services);
    expect(getHeadline()).toHaveTextContent('–');
  });
});

describe('setting the clock back', () => {
  test.each([
    ['on resume', resumeApp],
    ['after a restart', restartApp],
  ])('does not revive the trial %s', async (_title, continueUsingApp) => {
    const services = await renderApp({ account: 'trial' });
    await expireTrial(services);
    services.clock.advanceDays(-8);
    await continueUsingApp(services);
    expect(getCriminalTab()).toHaveAccessibleName('Strafrecht, PRO');
  });
});

describe('cached PRO', () => {
  test.each(['fail', 'timeout'] as const)(
    'survives a launch with the store behavior "%s"',
    async behavior => {
      const services = await renderApp({ account: 'pro' });
      services.billing.setBehavior(behavior);
      await restartApp(services);
      await advanceTime(15_000);
      expect(getCriminalTab()).toHaveAccessibleName('Strafrecht');
    },
  );

  test('survives an offline launch', async () => {
    const services = await renderApp({ account: 'pro' });
    services.connectivity.setIsConnected(false);
    await restartApp(services);
    expect(getCriminalTab()).toHaveAccessibleName('Strafrecht');
  });

  test('a refund locks the open PRO screen', async () => {
    const { billing } = await renderApp({ account: 'pro' });
    await openTab('Criminal');
    await act(async () => billing.refundPurchase());
    expect(screen.getByRole('button', { name: 'PRO freischalten' })).toBeOnTheScreen();
  });

  test('a refund stays in effect at an offline launch', async () => {
    const services = await renderApp({ account: 'pro' });
    await act(async () => services.billing.refundPurchase());
    services.connectivity.setIsConnected(false);
    await restartApp(services);
    expect(getCriminalTab()).toHaveAccessibleName('Strafrecht, PRO');
  });
});
