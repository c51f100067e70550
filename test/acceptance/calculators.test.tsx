import { screen, within } from '@testing-library/react-native';
import { fill, matchName, openTab, press, renderApp } from '../renderApp';

async function selectLaw2021() {
  await press('Gebührenrecht');
  await press('Ab 01/2021', 'radio');
}

async function enterCivilValue(value: string) {
  await openTab('Civil');
  await fill('Streitwert', value);
}

function getInvoice(stageId: string, party: string) {
  return within(screen.getByTestId(`invoice-${stageId}-${party}-main-client`));
}

test('acceptance check 1: the 1.0 fee on 5,000 € is 334.00 € under the 2021 law', async () => {
  await renderApp();
  await selectLaw2021();
  await fill('Gegenstandswert', '5.000 €');
  await fill('Gebührensatz', '1,0');
  expect(screen.getByTestId('result-headline')).toHaveTextContent('334,00 €');
});

test('acceptance check 2: the 1.3 fee on 5,000 € is 434.20 € under the 2021 law', async () => {
  await renderApp();
  await selectLaw2021();
  await fill('Gegenstandswert', '5.000 €');
  await fill('Gebührensatz', '1,0');
  await press('1,3', 'radio');
  expect(screen.getByTestId('result-headline')).toHaveTextContent('434,20 €');
});

test('acceptance check 3: the value 0 gives an inline error and no result', async () => {
  await renderApp();
  await fill('Gegenstandswert', '0');
  expect(screen.getByRole('alert')).toHaveTextContent('Der Wert muss über 0 € liegen.');
  expect(screen.getByTestId('result-headline')).toHaveTextContent('–');
});

test('acceptance check 4: three clients raise the proceedings fee to 1.9', async () => {
  await renderApp();
  await enterCivilValue('10.000');
  await fill('Auftraggeber', '3');
  await press('Aufstellung');
  expect(
    getInvoice('instance0', 'own').getByLabelText(
      /^VV 3100, Verfahrensgebühr, 1,9 aus 10\.000,00 €.*, 1\.238,80 €$/,
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 5: a withdrawal costs one court fee of 161.00 €', async () => {
  await renderApp();
  await enterCivilValue('5.000');
  await selectLaw2021();
  await press('Instanzen', 'tab');
  await press('Rücknahme', 'radio');
  await press('Aufstellung');
  expect(
    getInvoice('instance0', 'court').getByLabelText(
      'KV 1211, Gerichtsgebühr, 1,0 aus 5.000,00 €, 161,00 €',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 6: the expense allowance is capped at 20.00 €', async () => {
  await renderApp();
  await enterCivilValue('10.000');
  await press('Aufstellung');
  expect(
    getInvoice('instance0', 'own').getByLabelText(/^VV 7002, Auslagenpauschale, .*, 20,00 €$/),
  ).toBeOnTheScreen();
});

test.each([
  ['the first instance', 'Zurück an die 1. Instanz', 'KV 1210'],
  ['the appeal court', 'Zurück an die Berufung', 'KV 1220'],
])(
  'acceptance check 12: a remittal to %s costs no second court fee',
  async (_target, buttonLabel, reference) => {
    await renderApp({ account: 'pro' });
    await enterCivilValue('10.000');
    await press('Instanzen', 'tab');
    await press('Berufung hinzufügen');
    await press('Revision hinzufügen');
    await press(buttonLabel);
    await press('Aufstellung');
    expect(
      getInvoice('instance3', 'court').getByLabelText(
        matchName(`${reference}, Gerichtsgebühr, Keine zweite Gebühr, § 37 GKG, 0,00 €`),
      ),
    ).toBeOnTheScreen();
  },
);
