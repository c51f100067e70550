import { screen, within } from '@testing-library/react-native';
import { createDraftItems } from '../../../test/draftItems';
import { createQuotaRule } from '../../../test/fixtures/civilCalculations';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField, matchName, queryButton } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

// On 10,000 € under the 2025 law a judgment costs 1,963.50 per lawyer and 849.00 for the court.

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };

const getBurden = () => screen.getByTestId('client-burden');
const getStage = (stageId: string) => within(screen.getByTestId(`allocation-${stageId}`));

async function openBreakdown(input: object = {}, account?: 'pro') {
  const services = await renderApp({
    account,
    storedItems: createDraftItems('civil', {
      disputeValueCents: 1_000_000,
      instances: [FIRST],
      ...input,
    }),
  });
  await openTab('Civil');
  await pressControl('Aufstellung');
  return services;
}

async function openAllocation(input?: object, account?: 'pro') {
  const services = await openBreakdown(input, account);
  await pressControl('Kostenverteilung', 'tab');
  return services;
}

async function enterPercent(text: string) {
  await pressControl('Kostenregel');
  await pressControl('Prozent', 'radio');
  await fillField('Anteil in Prozent', text);
}

async function enterFraction(numerator: string, denominator: string) {
  await pressControl('Kostenregel');
  await pressControl('Bruch', 'radio');
  await fillField('Zähler', numerator);
  await fillField('Nenner', denominator);
}

test('opens on the invoices', async () => {
  await openBreakdown();
  expect(screen.getByTestId('invoice-instance0-own-main-client')).toBeOnTheScreen();
});

test('names the value beside the total', async () => {
  await openBreakdown();
  expect(screen.getByLabelText('Gesamtkosten · Streitwert 10.000 €, 4.776,00 €')).toBeOnTheScreen();
});

test.each([
  'Jetzt fällig, Gerichtsgebühr bei Einreichung, 849,00 €',
  'Gewonnen, 0,00 €',
  'Verloren, 4.776,00 €',
  'Vergleich, 2.880,88 €',
  'Kostenrisiko des Mandanten, 4.776,00 €',
  'Kläger erstattet, Mandant an Gegner, 1.963,50 €',
])('shows "%s" without PRO', async label => {
  await openAllocation();
  expect(screen.getAllByLabelText(label)[0]).toBeOnTheScreen();
});

test('a case with three stages shows the steps on request', async () => {
  await openAllocation({ instances: [FIRST, APPEAL, { level: 'revision', ending: 'judgment' }] });
  expect(screen.queryByText('Gerichtskosten')).toBeNull();
  await pressControl('Rechenweg');
  expect(getStage('instance2').getByLabelText('Insgesamt, 1.415,00 €')).toBeOnTheScreen();
});

describe('cost rule', () => {
  test('a percentage changes the burden', async () => {
    await openAllocation();
    await enterPercent('25');
    await pressControl('Fertig');
    expect(getBurden()).toHaveTextContent('1.194,00 €');
  });

  test('a fraction changes the burden', async () => {
    await openAllocation();
    await enterFraction('2', '3');
    await pressControl('Fertig');
    expect(getBurden()).toHaveTextContent('3.184,00 €');
  });

  test('"gegeneinander aufgehoben" leaves the own lawyer and half the court costs', async () => {
    await openAllocation();
    await pressControl('Kostenregel');
    await pressControl('Gegeneinander aufgehoben', 'radio');
    await pressControl('Fertig');
    expect(getBurden()).toHaveTextContent('2.388,00 €');
  });

  test('the default rule can be restored', async () => {
    await openAllocation({ instances: [{ ...FIRST, costRule: createQuotaRule(0) }] });
    await pressControl('Kostenregel');
    await pressControl('Regelfall', 'radio');
    await pressControl('Fertig');
    expect(getBurden()).toHaveTextContent('4.776,00 €');
  });

  test("a quick choice shows the other side's share", async () => {
    await openAllocation();
    await pressControl('Kostenregel');
    await pressControl('Bruch', 'radio');
    await pressControl('1/4', 'radio');
    expect(screen.getByText('Kläger (Mandant) 1/4, Beklagter (Gegner) 3/4.')).toBeOnTheScreen();
  });

  test('the sheet opens with the rule of the draft', async () => {
    await openAllocation({ instances: [{ ...FIRST, costRule: createQuotaRule(2, 7) }] });
    await pressControl('Kostenregel');
    expect(getField('Nenner')).toHaveDisplayValue('7');
  });

  test('the close button keeps a valid rule', async () => {
    await openAllocation();
    await enterPercent('25');
    await pressControl('Schließen');
    expect(getBurden()).toHaveTextContent('1.194,00 €');
  });

  test('closing with an invalid share leaves the previous rule', async () => {
    await openAllocation();
    await enterPercent('15');
    await fillField('Anteil in Prozent', '150');
    await pressControl('Schließen');
    expect(getBurden()).toHaveTextContent('4.776,00 €');
  });

  test.each([
    ['4', '3', 'Die Quote darf 100 % nicht übersteigen.'],
    ['1', '0', 'Der Nenner muss zwischen 1 und 30.000.000 liegen.'],
    ['1', '2,5', 'Bitte geben Sie eine ganze Zahl ein.'],
  ])('the fraction %s/%s gets a message', async (numerator, denominator, expectedMessage) => {
    await openAllocation();
    await enterFraction(numerator, denominator);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('after a payment order, the rule goes to the instance that was pressed', async () => {
    await openAllocation(
      { paymentOrder: {}, instances: [{ ...FIRST, costRule: createQuotaRule(0) }, APPEAL] },
      'pro',
    );
    await enterPercent('25');
    await pressControl('Fertig');
    expect(
      getStage('instance1').getByRole('button', { name: matchName('Kostenregel, Kläger 25 %') }),
    ).toBeOnTheScreen();
  });

  test('a payment order has its own rule', async () => {
    await openAllocation(
      { paymentOrder: {}, instances: [], opponent: { hasLawyer: false } },
      'pro',
    );
    await enterPercent('100');
    await pressControl('Fertig');
    // VV 3305 with VV 7002 and VAT is 799.68; KV 1100 is 141.50.
    expect(getBurden()).toHaveTextContent('941,18 €');
  });

  test('a rule survives a restart', async () => {
    const services = await openAllocation();
    await enterPercent('25');
    await pressControl('Fertig');
    await restartApp(services);
    await openTab('Civil');
    await pressControl('Aufstellung');
    await pressControl('Kostenverteilung', 'tab');
    expect(getBurden()).toHaveTextContent('1.194,00 €');
  });
});

describe('settlement check', () => {
  test('is marked as PRO in the free state', async () => {
    await openAllocation();
    expect(screen.getByRole('button', { name: 'Vergleich prüfen, PRO' })).toBeOnTheScreen();
  });

  test('offers to take over the case', async () => {
    await openAllocation({}, 'pro');
    await pressControl('Vergleich prüfen');
    expect(screen.getByRole('heading', { name: 'Vergleichsrechner' })).toBeOnTheScreen();
  });

  test('is not offered without an instance', async () => {
    await openAllocation({ outOfCourt: {}, instances: [] });
    expect(queryButton('Vergleich prüfen')).toBeNull();
  });
});

describe('saved calculation', () => {
  async function openSavedAllocation() {
    await openBreakdown({ instances: [{ ...FIRST, costRule: createQuotaRule(1, 3) }] });
    await pressControl('Speichern');
    await fillField('Titel oder Aktenzeichen', '12/27');
    await pressControl('Speichern');
    await pressControl('Zurück');
    await openTab('Saved');
    await pressControl('12/27');
    await pressControl('Kostenverteilung', 'tab');
  }

  test('shows its cost rule', async () => {
    await openSavedAllocation();
    expect(screen.getByText('Kläger (Mandant) 1/3, Beklagter (Gegner) 2/3.')).toBeOnTheScreen();
  });

  test.each(['Kostenregel', 'Vergleich prüfen'])('has no button "%s"', async name => {
    await openSavedAllocation();
    expect(queryButton(name)).toBeNull();
  });
});
