import { screen } from '@testing-library/react-native';
import { renderApp, type TestServices } from '../../../test/renderApp';
import { chooseRowAction, saveAs, TITLE_LABEL } from '../../../test/savedActions';
import { advanceTime, fillField, openTab, pressControl } from '../../../test/userActions';

const TITLE = 'Miete 12/27';

async function saveSimpleFee() {
  const services = await renderApp();
  await fillField('Gegenstandswert', '5000');
  await saveAs(TITLE);
  return services;
}

async function copyText({ clipboard }: TestServices) {
  await pressControl('Weitere Aktionen');
  await pressControl('Text kopieren');
  return clipboard.copyText.mock.lastCall?.[0];
}

async function setVatRateToZero() {
  await openTab('Settings');
  await pressControl('0 %', 'radio');
  await openTab('Simple');
}

test('the text of a saved draft carries its title', async () => {
  const services = await saveSimpleFee();
  expect(await copyText(services)).toContain(TITLE);
});

test('the text of a changed draft does not carry the title of the earlier case', async () => {
  const services = await saveSimpleFee();
  await fillField('Gegenstandswert', '80000');
  expect(await copyText(services)).not.toContain(TITLE);
});

test('the text of a draft does not carry the title of a deleted calculation', async () => {
  const services = await saveSimpleFee();
  await openTab('Saved');
  await chooseRowAction(TITLE, 'Löschen');
  await advanceTime(60_000);
  await openTab('Simple');
  expect(await copyText(services)).not.toContain(TITLE);
});

test('with another title, saving as a new calculation is the first action', async () => {
  await saveSimpleFee();
  await pressControl('Speichern');
  await fillField(TITLE_LABEL, 'Werklohn 13/27');
  const [firstAction] = screen.getAllByRole('button', {
    name: /Als neue Berechnung|Aktualisieren/,
  });
  expect(firstAction).toHaveAccessibleName('Als neue Berechnung speichern');
});

test('a saved draft keeps its VAT rate when the setting changes', async () => {
  await saveSimpleFee();
  await setVatRateToZero();
  expect(screen.getByLabelText('Brutto, 572,21 €')).toBeOnTheScreen();
});

test('a saved draft can take the VAT rate of the settings', async () => {
  await saveSimpleFee();
  await setVatRateToZero();
  await pressControl('Mit 0 % rechnen');
  expect(screen.getByLabelText('Brutto, 480,85 €')).toBeOnTheScreen();
});
