import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createDraftItems } from '../../../test/draftItems';
import { renderApp } from '../../../test/renderApp';
import { getField, getTotal, matchName } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };

const queryControl = (role: 'button' | 'switch' | 'tab' | 'radio', name: string) =>
  screen.queryByRole(role, { name: matchName(name) });

async function openStep(
  step: string,
  input: object = {},
  account: 'free' | 'pro' | 'trialExpired' = 'free',
) {
  await renderApp({
    account,
    storedItems: createDraftItems('civil', {
      disputeValueCents: 1_000_000,
      instances: [FIRST],
      ...input,
    }),
  });
  await openTab('Civil');
  await pressControl(step, 'tab');
}

afterEach(() => jest.restoreAllMocks());

test('the value alone gives the first-instance total', async () => {
  await renderApp();
  await openTab('Civil');
  await fillField('Streitwert', '10.000');
  expect(getTotal()).toHaveTextContent('4.776,00 €');
});

test('a credited business fee adds its remainder to the total', async () => {
  await openStep('Vorgerichtlich', { disputeValueCents: 1_250_000 });
  await pressControl('Außergerichtliche Tätigkeit', 'switch');
  expect(getTotal()).toHaveTextContent('5.765,42 €');
});

test('the out-of-court stage can stand alone', async () => {
  await openStep('Vorgerichtlich', { outOfCourt: {} });
  await pressControl('Klageverfahren folgt', 'switch');
  expect(getTotal()).toHaveTextContent('1.032,44 €');
});

test('a business fee above 1.3 shows the statutory condition', async () => {
  await openStep('Vorgerichtlich', { outOfCourt: {} });
  await pressControl('Gebührensatz erhöhen');
  expect(screen.getByText(/umfangreiche oder schwierige/)).toBeOnTheScreen();
});

test('a first-instance default presets the opponent to no lawyer', async () => {
  await openStep('Instanzen');
  await pressControl('Versäumnisurteil', 'radio');
  expect(queryControl('switch', 'Gegner hat einen Anwalt')).not.toBeChecked();
});

test('the total of a first-instance default has no opposing lawyer', async () => {
  await openStep('Instanzen');
  await pressControl('Versäumnisurteil', 'radio');
  expect(getTotal()).toHaveTextContent('2.269,38 €');
});

test('another ending clears the preset of a default', async () => {
  await openStep('Instanzen');
  await pressControl('Versäumnisurteil', 'radio');
  await pressControl('Urteil', 'radio');
  expect(getTotal()).toHaveTextContent('4.776,00 €');
});

test('an appeal clears the preset of a default', async () => {
  await openStep('Instanzen');
  await pressControl('Versäumnisurteil', 'radio');
  await pressControl('Berufung hinzufügen');
  await pressControl('Parteien', 'tab');
  expect(queryControl('switch', 'Gegner hat einen Anwalt')).toBeChecked();
});

test('no instance is offered after a withdrawal', async () => {
  await openStep('Instanzen');
  await pressControl('Rücknahme', 'radio');
  expect(queryControl('button', 'Berufung hinzufügen')).toBeNull();
});

test('an appeal that can no longer occur returns with the judgment', async () => {
  await openStep('Instanzen', { instances: [FIRST, APPEAL] });
  await pressControl('1. Instanz');
  await pressControl('Rücknahme', 'radio');
  expect(getTotal()).toHaveTextContent('4.210,00 €');
  await pressControl('Urteil', 'radio');
  expect(getTotal()).toHaveTextContent('10.300,52 €');
});

test('removing an instance with entries asks first', async () => {
  await openStep('Instanzen', { instances: [FIRST, { ...APPEAL, hearingCount: 2 }] });
  await pressControl('Instanz entfernen');
  await pressControl('Entfernen');
  expect(getTotal()).toHaveTextContent('4.776,00 €');
});

test('a settlement adds the fourth step', async () => {
  await openStep('Instanzen');
  expect(queryControl('tab', 'Vergleich')).toBeNull();
  await pressControl('Vergleich', 'radio');
  expect(queryControl('tab', 'Vergleich')).toBeOnTheScreen();
});

test('the total bar leads to the step with the invalid field', async () => {
  await openStep('Vergleich', { instances: [{ ...FIRST, ending: 'settlement' }] });
  await fillField('Verglichener Wert', '20.000');
  await pressControl('Parteien', 'tab');
  await pressControl('Aufstellung');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /darf den Streitwert der Instanz nicht übersteigen/,
  );
});

test.each([
  ['3', false],
  ['4', true],
])('with %s hearings the VV 1010 switch is preset to %s', async (hearingCount, isChecked) => {
  await openStep('Instanzen', {}, 'pro');
  await fillField('Gerichtstermine', hearingCount);
  expect(
    screen.getByRole('switch', { name: 'Zusatzgebühr', checked: isChecked }),
  ).toBeOnTheScreen();
});

test('the travel editor shows a live subtotal', async () => {
  await openStep('Instanzen', {}, 'pro');
  await pressControl('Reisekosten');
  await fillField('Hin und zurück', '600');
  await fillField('Abwesenheit', '9');
  expect(screen.getByLabelText('Reisekosten netto, 332,00 €')).toBeOnTheScreen();
});

test.each([
  ['Vorsteuerabzug', 'switch', 'Parteien', {}],
  ['Prozesskostenhilfe', 'switch', 'Parteien', {}],
  ['Mahnverfahren', 'switch', 'Vorgerichtlich', {}],
  ['Terminsvertreter', 'switch', 'Instanzen', {}],
  ['Reisekosten', 'button', 'Instanzen', {}],
  ['Zusatzgebühr', 'switch', 'Instanzen', { instances: [{ ...FIRST, hearingCount: 3 }] }],
  [
    'Gerichtstermine erhöhen',
    'button',
    'Instanzen',
    { instances: [{ ...FIRST, hearingCount: 3 }] },
  ],
  ['Zurück an die 1. Instanz', 'button', 'Instanzen', { instances: [FIRST, APPEAL] }],
  ['Mehrwert', 'button', 'Vergleich', { instances: [{ ...FIRST, ending: 'settlement' }] }],
] as const)('"%s" opens the Paywall in the free state', async (label, role, step, input) => {
  await openStep(step, input);
  await pressControl(label, role);
  expect(screen.getByText('Kauf wiederherstellen')).toBeOnTheScreen();
});

test('a draft with PRO options has no total after the trial', async () => {
  await openStep('Instanzen', { instances: [{ ...FIRST, hasSubstitute: true }] }, 'trialExpired');
  expect(getTotal()).toHaveTextContent('–');
  expect(screen.getByText(/Enthalten: Terminsvertreter/)).toBeOnTheScreen();
});

test('removing the PRO options of a draft restores its total', async () => {
  await openStep('Instanzen', { instances: [{ ...FIRST, hasSubstitute: true }] }, 'trialExpired');
  await pressControl('Optionen entfernen');
  await pressControl('Entfernen');
  expect(getTotal()).toHaveTextContent('4.776,00 €');
});

test("Android's back button returns to the previous step", async () => {
  await openStep('Parteien');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Vorgerichtlich', 'tab');
  const onBackPress = addListener.mock.lastCall?.[1] as () => boolean;
  act(() => {
    onBackPress();
  });
  expect(getField('Streitwert')).toBeOnTheScreen();
});

test('an appeal after a partial settlement starts with the remaining value', async () => {
  await openStep('Instanzen', {
    instances: [{ ...FIRST, ending: 'settlement', settledValueCents: 800_000 }],
  });
  await pressControl('Berufung hinzufügen');
  await pressControl('Weitere Angaben');
  expect(getField('Streitwert der Instanz')).toHaveDisplayValue('2.000');
});

test('the rerun of an appeal keeps its appellant', async () => {
  const instances = [
    FIRST,
    { ...APPEAL, appellant: 'own' },
    { level: 'revision', ending: 'judgment' },
  ];
  await openStep('Instanzen', { instances }, 'pro');
  await pressControl('Zurück an die Berufung');
  expect(queryControl('radio', 'Mandanten')).toBeChecked();
});

test('a chosen cost rule is shown beside the ending and can be reset', async () => {
  await openStep('Instanzen', {
    instances: [{ ...FIRST, costRule: { kind: 'eachBearsOwnCosts' } }],
  });
  await pressControl('Regelfall verwenden');
  expect(screen.queryByText(/gilt Ihre Kostenregel/)).toBeNull();
});

test('adding an instance asks before it replaces inactive ones', async () => {
  await openStep(
    'Instanzen',
    { instances: [FIRST, APPEAL, { ...FIRST, isRemitted: true }] },
    'pro',
  );
  await pressControl('Berufung');
  await pressControl('Beschluss nach § 522 ZPO', 'radio');
  await pressControl('Revision hinzufügen');
  expect(screen.getByText('Spätere Instanzen ersetzen?')).toBeOnTheScreen();
});
