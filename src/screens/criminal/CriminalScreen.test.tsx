import { fireEvent, screen, within } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField, getTotal } from '../../../test/screenQueries';
import {
  fillField,
  openTab,
  pressControl,
  resumeApp,
  selectLawVersion,
} from '../../../test/userActions';

// Expected totals follow VV Teil 4 and 5 as of 2025-06-01, with 19 % VAT. The initial form bills
// 240 + 198 + 20 for the investigation and 198 + 330 + 20 for the first instance: 1,006.00 net.

const getSlider = (label: string) => screen.getByLabelText(`Schieberegler für ${label}`);

async function openCriminalTab() {
  const services = await renderApp({ account: 'pro' });
  await openTab('Criminal');
  return services;
}

async function typeHearingFee(text: string) {
  await pressControl('Gebühren anpassen');
  await fillField('Terminsgebühr', text);
}

async function openDayEditor(hearingDayCount: string) {
  await fillField('Verhandlungstage', hearingDayCount);
  await pressControl('Gebühren anpassen');
  await pressControl('Einzelne Tage');
}

test('is locked when the app resumes after the trial has ended', async () => {
  const { clock } = await renderApp({ account: 'trial' });
  await openTab('Criminal');
  clock.advanceDays(8);
  await resumeApp();
  expect(screen.getByRole('button', { name: 'PRO freischalten' })).toBeOnTheScreen();
});

describe('case and stages', () => {
  test('shows a total without any input', async () => {
    await openCriminalTab();
    expect(getTotal()).toHaveTextContent('1.197,14 €');
  });

  test('a stage card shows its own total', async () => {
    await openCriminalTab();
    expect(within(screen.getByTestId('stage-first')).getByText('652,12 €')).toBeOnTheScreen();
  });

  test('a removed stage returns with its answers', async () => {
    await openCriminalTab();
    await fillField('Verhandlungstage', '4');
    await pressControl('1. Instanz entfernen');
    expect(getTotal()).toHaveTextContent('545,02 €');
    await pressControl('1. Instanz hinzufügen');
    expect(getField('Verhandlungstage')).toHaveDisplayValue('4');
  });

  test('asks for a stage when all are removed', async () => {
    await openCriminalTab();
    await pressControl('1. Instanz entfernen');
    await pressControl('Ermittlungsverfahren entfernen');
    expect(screen.getByRole('alert')).toHaveTextContent(/mindestens einen Verfahrensabschnitt/);
  });

  test('shows the band of the fine', async () => {
    await openCriminalTab();
    await pressControl('Bußgeldsache', 'radio');
    await fillField('Geldbuße', '80');
    expect(screen.getByText('Mittlere Stufe: 80,00 € bis 5.000,00 €')).toBeOnTheScreen();
  });

  test('shows a band per stage if their law versions differ', async () => {
    await openCriminalTab();
    await pressControl('Bußgeldsache', 'radio');
    await fillField('Geldbuße', '70');
    fireEvent.press(within(screen.getByTestId('stage-preliminary')).getByText('Weitere Angaben'));
    await selectLawVersion('Ab 01/2021');
    expect(screen.getByText(/Mittlere Stufe.*Verwaltungsbehörde.*Untere Stufe/)).toBeOnTheScreen();
  });

  test('a regulatory matter has no appeal and no detention', async () => {
    await openCriminalTab();
    await pressControl('Bußgeldsache', 'radio');
    expect(screen.queryByText(/Berufung|Mandant in Haft/)).toBeNull();
  });

  test('appointed counsel bills a long day: 192 + 158 + 20 + 158 + 264 + 132 + 20', async () => {
    await openCriminalTab();
    await pressControl('Pflichtverteidiger', 'radio');
    await pressControl('Weitere Angaben');
    await fillField('Tage über 5 Std.', '1');
    expect(getTotal()).toHaveTextContent('1.123,36 €');
  });

  test('says why a confiscation below 30 € earns no fee', async () => {
    await openCriminalTab();
    await pressControl('Weitere Angaben');
    await pressControl('Einziehung', 'switch');
    await fillField('Wert der Einziehung', '29,99');
    expect(screen.getByText(/^Unter 30 € Gegenstandswert entsteht keine Gebühr/)).toBeOnTheScreen();
  });

  test('bills the file inspection: 25.00 + 1.50 for pages, 2.00 in colour, 12.00', async () => {
    await openCriminalTab();
    await pressControl('Akteneinsicht', 'switch');
    await fillField('Seiten schwarz-weiß', '60');
    await fillField('Seiten in Farbe', '2');
    expect(getTotal()).toHaveTextContent('1.245,34 €');
  });

  test('the button of the total bar names the section with an error', async () => {
    await openCriminalTab();
    await fillField('Verhandlungstage', '1000');
    await pressControl('Aufstellung');
    expect(screen.getByText('Bitte prüfen Sie: 1. Instanz')).toBeOnTheScreen();
  });
});

describe('amounts of private counsel', () => {
  test('a slider sets a fee', async () => {
    await openCriminalTab();
    await pressControl('Gebühren anpassen');
    fireEvent(getSlider('Terminsgebühr'), 'valueChange', 430);
    expect(getTotal()).toHaveTextContent('1.316,14 €');
  });

  test('an amount outside the range gets a message naming the range', async () => {
    await openCriminalTab();
    await typeHearingFee('577');
    expect(screen.getByRole('alert')).toHaveTextContent(/84,00 € – 576,00 €/);
  });

  test.each([
    ['court', () => pressControl('Landgericht', 'radio')],
    ['detention', () => pressControl('Mandant in Haft', 'switch')],
    ['law version', () => selectLawVersion('Ab 01/2021')],
  ])('a typed amount survives a change of %s', async (_name, changeAnswer) => {
    await openCriminalTab();
    await typeHearingFee('400');
    await changeAnswer();
    expect(getField('Terminsgebühr')).toHaveDisplayValue('400');
  });

  test('a typed amount survives a restart', async () => {
    const services = await openCriminalTab();
    await typeHearingFee('430');
    await restartApp(services);
    await openTab('Criminal');
    expect(getTotal()).toHaveTextContent('1.316,14 €');
  });

  test('a collapsed section opens when its amount leaves the range', async () => {
    await openCriminalTab();
    await pressControl('Landgericht', 'radio');
    await typeHearingFee('600');
    await pressControl('Gebühren anpassen');
    await pressControl('Amtsgericht', 'radio');
    expect(screen.getByRole('alert')).toHaveTextContent(/84,00 € – 576,00 €/);
  });

  test('the percentage does not change a typed amount: 1.5 × 636 + 400 + 40', async () => {
    await openCriminalTab();
    await typeHearingFee('400');
    await fillField('Alle Gebühren', '150');
    expect(getTotal()).toHaveTextContent('1.658,86 €');
  });

  test('the percentage replaces typed amounts after a confirmation: 1.5 × 966 + 40', async () => {
    await openCriminalTab();
    await typeHearingFee('400');
    await fillField('Alle Gebühren', '150');
    await pressControl('Auf alle anwenden');
    await pressControl('Beträge ersetzen');
    expect(getTotal()).toHaveTextContent('1.771,91 €');
  });
});

describe('single hearing days', () => {
  test('mounts five of 999 day sliders', async () => {
    await openCriminalTab();
    await openDayEditor('999');
    expect(screen.getAllByLabelText(/^Schieberegler für Tag/)).toHaveLength(5);
  });

  test('reaches the last of 999 days directly: 676 + 998 × 330 + 500', async () => {
    await openCriminalTab();
    await openDayEditor('999');
    await fillField('Ab Tag', '999');
    await fillField('Tag 999', '500');
    await pressControl('Fertig');
    expect(getTotal()).toHaveTextContent('393.314,04 €');
  });

  test('names the day with an error on another page', async () => {
    await openCriminalTab();
    await openDayEditor('200');
    await fillField('Tag 2', '10');
    await pressControl('Spätere Tage');
    expect(screen.getByRole('alert')).toHaveTextContent(/Tag 2.*84,00 € – 576,00 €/);
  });

  test('leads from the closed editor to the day with an error', async () => {
    await openCriminalTab();
    await openDayEditor('200');
    await fillField('Ab Tag', '120');
    await fillField('Tag 121', '10');
    await pressControl('Fertig');
    await pressControl('Zu Tag 121');
    expect(getField('Tag 121')).toHaveDisplayValue('10');
  });
});
