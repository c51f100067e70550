import { screen } from '@testing-library/react-native';
import { createTestServices, renderApp, restartApp, startApp } from '../../../test/renderApp';
import { getButton, getHeadline, matchName } from '../../../test/screenQueries';
import {
  advanceTime,
  fillField,
  openTab,
  pressControl,
  selectLawVersion,
} from '../../../test/userActions';

const getGrossAmount = () => screen.getByLabelText(/^Brutto nach § 13 RVG/);

async function openSettings(options?: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}

/** The 1.3 fee for 5,000 € is 460.85 € under the current law, and 480.85 € with VV 7002. */
async function calculateInSimple() {
  await openTab('Simple');
  await fillField('Gegenstandswert', '5000');
}

async function typeVatRate(text: string) {
  await pressControl('Anderer', 'radio');
  await fillField('Steuersatz', text);
}

describe('purchase status', () => {
  test.each([
    ['free', 'Basisversion, PRO 7 Tage kostenlos testen'],
    ['trial', 'PRO im Test, Testphase: noch 7 Tage'],
    ['trialExpired', 'Basisversion, Testphase beendet. PRO freischalten'],
    ['pro', 'Streitwerk PRO, Dauerhaft freigeschaltet'],
  ] as const)('%s reads "%s"', async (account, label) => {
    await openSettings({ account });
    expect(getButton(label)).toBeOnTheScreen();
  });

  test.each([
    [2, 'Testphase: noch 5 Tage'],
    [6, 'Testphase: letzter Tag'],
  ])('after %d days the trial reads "%s"', async (dayCount, label) => {
    const { clock } = await openSettings({ account: 'trial' });
    clock.advanceDays(dayCount);
    await advanceTime(60_000);
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test('Restore unlocks a purchase that the launch could not query', async () => {
    const services = createTestServices({ account: 'pro' });
    services.billing.setBehavior('fail');
    await startApp(services);
    await openTab('Settings');
    services.billing.setBehavior('succeed');
    await pressControl('Kauf wiederherstellen');
    expect(getButton('Streitwerk PRO')).toBeOnTheScreen();
  });

  test('Restore says so if the account has no purchase', async () => {
    await openSettings();
    await pressControl('Kauf wiederherstellen');
    expect(screen.getByText('Kein Kauf gefunden')).toBeOnTheScreen();
  });
});

describe('default fee law', () => {
  test('is always the current law on a fresh install', async () => {
    await openSettings();
    expect(getButton('Gebührenrecht, Immer aktuell')).toBeOnTheScreen();
  });

  test('applies in Simple after a restart', async () => {
    const services = await openSettings();
    await selectLawVersion('Ab 01/2021');
    await restartApp(services);
    await calculateInSimple();
    expect(getHeadline()).toHaveTextContent('434,20 €');
  });

  test('the 2013 law is selected after unlocking', async () => {
    await openSettings();
    await selectLawVersion('Ab 08/2013, PRO');
    await pressControl('7 Tage kostenlos testen');
    expect(getButton('Gebührenrecht, Ab 08/2013')).toBeOnTheScreen();
  });
});

describe('VAT rate', () => {
  test.each([
    ['16 %', /557,79/],
    ['0 %', /480,85/],
  ])('%s applies in Simple', async (label, grossAmount) => {
    await openSettings();
    await pressControl(label, 'radio');
    await calculateInSimple();
    expect(getGrossAmount()).toHaveAccessibleName(grossAmount);
  });

  test('a typed rate applies in Simple after a restart', async () => {
    const services = await openSettings();
    await typeVatRate('7,5');
    await pressControl('Übernehmen');
    await restartApp(services);
    await calculateInSimple();
    expect(getGrossAmount()).toHaveAccessibleName(/516,91/);
  });

  test('a typed rate shows on its chip', async () => {
    await openSettings();
    await typeVatRate('7,5');
    await pressControl('Übernehmen');
    expect(screen.getByRole('radio', { name: matchName('7,5 %') })).toBeChecked();
  });

  test('an invalid rate has an inline message', async () => {
    await openSettings();
    await typeVatRate('150');
    expect(screen.getByRole('alert')).toHaveTextContent('Mehr als 100 % sind nicht möglich.');
  });

  test('an invalid rate cannot be applied', async () => {
    await openSettings();
    await typeVatRate('150');
    expect(getButton('Übernehmen')).toBeDisabled();
  });

  test('an invalid rate keeps the last rate, not its own valid prefix', async () => {
    await openSettings();
    await pressControl('16 %', 'radio');
    await typeVatRate('15');
    await fillField('Steuersatz', '150');
    await pressControl('Schließen');
    expect(screen.getByRole('radio', { name: matchName('16 %') })).toBeChecked();
  });
});

describe('language', () => {
  test('changes at once', async () => {
    await openSettings();
    await pressControl('English', 'radio');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('overrides the device language after a restart', async () => {
    const services = await openSettings({ languageTag: 'en-US' });
    await pressControl('Deutsch', 'radio');
    await restartApp(services);
    expect(screen.getByRole('tab', { name: 'Optionen' })).toBeOnTheScreen();
  });
});

test.each(['Hilfe und Erläuterungen', 'Über Streitwerk'])('"%s" opens its screen', async label => {
  await openSettings();
  await pressControl(label);
  expect(getButton('Zurück')).toBeOnTheScreen();
});
