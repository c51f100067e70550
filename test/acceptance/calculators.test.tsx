import { screen, within } from '@testing-library/react-native';
import { renderApp } from '../renderApp';
import { getHeadline, matchName } from '../screenQueries';
import { fillField, openTab, pressControl, selectLawVersion } from '../userActions';

async function enterCivilValue(value: string) {
  await openTab('Civil');
  await fillField('Streitwert', value);
}

function getInvoice(stageId: string, party: string) {
  return within(screen.getByTestId(`invoice-${stageId}-${party}-main-client`));
}

test('acceptance check 1: the 1.0 fee on 5,000 € is 334.00 € under the 2021 law', async () => {
  await renderApp();
  await selectLawVersion('Ab 01/2021');
  await fillField('Gegenstandswert', '5.000 €');
  await fillField('Gebührensatz', '1,0');
  expect(getHeadline()).toHaveTextContent('334,00 €');
});

test('acceptance check 2: the 1.3 fee on 5,000 € is 434.20 € under the 2021 law', async () => {
  await renderApp();
  await selectLawVersion('Ab 01/2021');
  await fillField('Gegenstandswert', '5.000 €');
  await fillField('Gebührensatz', '1,0');
  await pressControl('1,3', 'radio');
  expect(getHeadline()).toHaveTextContent('434,20 €');
});

test('acceptance check 3: the value 0 gives an inline error and no result', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '0');
  expect(screen.getByRole('alert')).toHaveTextContent('Der Wert muss über 0 € liegen.');
  expect(getHeadline()).toHaveTextContent('–');
});

test('acceptance check 4: three clients raise the proceedings fee to 1.9', async () => {
  await renderApp();
  await enterCivilValue('10.000');
  await fillField('Auftraggeber', '3');
  await pressControl('Aufstellung');
  expect(
    getInvoice('instance0', 'own').getByLabelText(
      /^VV 3100, Verfahrensgebühr, 1,9 aus 10\.000,00 €.*, 1\.238,80 €$/,
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 5: a withdrawal costs one court fee of 161.00 €', async () => {
  await renderApp();
  await enterCivilValue('5.000');
  await selectLawVersion('Ab 01/2021');
  await pressControl('Instanzen', 'tab');
  await pressControl('Rücknahme', 'radio');
  await pressControl('Aufstellung');
  expect(
    getInvoice('instance0', 'court').getByLabelText(
      'KV 1211, Gerichtsgebühr, 1,0 aus 5.000,00 €, 161,00 €',
    ),
  ).toBeOnTheScreen();
});

test('acceptance check 6: the expense allowance is capped at 20.00 €', async () => {
  await renderApp();
  await enterCivilValue('10.000');
  await pressControl('Aufstellung');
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
    await pressControl('Instanzen', 'tab');
    await pressControl('Berufung hinzufügen');
    await pressControl('Revision hinzufügen');
    await pressControl(buttonLabel);
    await pressControl('Aufstellung');
    expect(
      getInvoice('instance3', 'court').getByLabelText(
        matchName(`${reference}, Gerichtsgebühr, Keine zweite Gebühr, § 37 GKG, 0,00 €`),
      ),
    ).toBeOnTheScreen();
  },
);
