import { fireEvent, screen } from '@testing-library/react-native';
import { createDraftItems } from '../../../test/draftItems';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField, getHeadline, queryButton } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

// Expected amounts: test/cases/settlement-check.json.

const APPEAL_CASE = {
  disputeValueCents: 1_000_000,
  outOfCourt: { awardedValueCents: 1_000_000 },
  instances: [
    { level: 'first', ending: 'judgment' },
    { level: 'appeal', ending: 'judgment' },
  ],
};

async function openCheck(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ account: 'pro', ...options });
  await openTab('Civil');
  await pressControl('Vergleichsrechner');
  return services;
}

function openChoice() {
  return openCheck({ storedItems: createDraftItems('civil', APPEAL_CASE) });
}

/** 10,000 € at 50 %, each side bearing its own costs. */
async function enterCheck(offer: string) {
  const services = await openCheck();
  await fillField('Streitwert', '10000');
  await pressControl('Kosten gegeneinander aufgehoben', 'switch');
  await fillField('Angebot', offer);
  return services;
}

async function reopenChoiceAfterEditing() {
  await openChoice();
  await pressControl('Aktuellen Fall übernehmen');
  await fillField('Angebot', '7000');
  await pressControl('Zurück');
  await pressControl('Vergleichsrechner');
}

test('shows a dash and asks for the value at first', async () => {
  await openCheck();
  expect(getHeadline()).toHaveTextContent('–');
  expect(screen.getByText('Bitte geben Sie den Streitwert ein.')).toBeOnTheScreen();
});

test('labels the verdict as costs only without an offer', async () => {
  await enterCheck('');
  expect(
    screen.getByLabelText('Nur die Kosten, für die Klägerseite, Urteil günstiger'),
  ).toBeOnTheScreen();
});

test('asks for a missing offer', async () => {
  await enterCheck('');
  expect(screen.getByText('Bitte ergänzen Sie das Angebot.')).toBeOnTheScreen();
});

test('shows the net result once there is an offer', async () => {
  await enterCheck('7000');
  expect(getHeadline()).toHaveTextContent('Vergleich günstiger');
  expect(screen.getByLabelText('Vergleich, 4.119,12 €, Kosten 2.880,88 €')).toBeOnTheScreen();
});

test('shows the break-even offer once there is an offer', async () => {
  await enterCheck('7000');
  expect(screen.getByText('Vergleich lohnt sich ab 5.492,88 €.')).toBeOnTheScreen();
});

test('says so when the costs alone favour the other option', async () => {
  await enterCheck('7000');
  expect(
    screen.getByText(/Nach den Kosten allein wäre das Urteil um 492,88 € günstiger/),
  ).toBeOnTheScreen();
});

test('shows a tie at the break-even offer', async () => {
  await enterCheck('5492,88');
  expect(getHeadline()).toHaveTextContent('Beide gleichwertig');
});

test('gives a defendant the most that is worth paying', async () => {
  await enterCheck('4000');
  await pressControl('Beklagter', 'radio');
  expect(screen.getByText('Vergleich lohnt sich bis 4.507,12 €.')).toBeOnTheScreen();
});

test('weighs a claim that differs from the value', async () => {
  await enterCheck('7000');
  await pressControl('Weitere Angaben');
  await fillField('Forderung', '20000');
  expect(screen.getByLabelText('Erwartete Zahlung, 10.000,00 €')).toBeOnTheScreen();
});

test('follows the slider for the chance of winning', async () => {
  await enterCheck('7000');
  fireEvent(screen.getByLabelText('Schieberegler für Erfolgsaussicht'), 'valueChange', 80);
  expect(getField('Erfolgsaussicht')).toHaveDisplayValue('80');
  expect(screen.getByLabelText('Ergebnis des Urteils, 7.044,80 €')).toBeOnTheScreen();
});

test('applies the quota slider to the share of a defendant', async () => {
  await openCheck();
  await fillField('Streitwert', '10000');
  await pressControl('Beklagter', 'radio');
  fireEvent(screen.getByLabelText('Schieberegler für Eigene Kostenquote'), 'valueChange', 10);
  expect(screen.getByLabelText('Bei Vergleich, 576,18 €')).toBeOnTheScreen();
});

test('describes the chart in words', async () => {
  await enterCheck('7000');
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Diagramm. Urteil: −4.776,00 € bei 0 %, 2.612,00 € bei 50 % und 10.000,00 € bei 100 % Erfolgsaussicht. Vergleich: stets 4.119,12 €.',
  );
});

test('rejects a chance of winning above 100 %', async () => {
  await enterCheck('7000');
  await fillField('Erfolgsaussicht', '120');
  expect(screen.getByRole('alert')).toHaveTextContent('Mehr als 100 % sind nicht möglich.');
  expect(getHeadline()).toHaveTextContent('–');
});

test('keeps the entries across a restart', async () => {
  await restartApp(await enterCheck('7000'));
  await openTab('Civil');
  await pressControl('Vergleichsrechner');
  expect(getField('Angebot')).toHaveDisplayValue('7.000');
});

test('shows a saved check with its result and its inputs as text', async () => {
  await enterCheck('7000');
  await pressControl('Speichern');
  await fillField('Titel oder Aktenzeichen', 'Angebot im Termin');
  await pressControl('Speichern');
  await pressControl('Zurück');
  await openTab('Saved');
  await pressControl('Angebot im Termin');
  expect(getHeadline()).toHaveTextContent('Vergleich günstiger');
  expect(screen.getByLabelText('Angebot, 7.000,00 €')).toBeOnTheScreen();
});

test('does not open without PRO', async () => {
  await openCheck({ account: 'free' });
  expect(screen.queryByLabelText('Angebot')).toBeNull();
});

describe('from a civil case', () => {
  test('lists the instances of the case', async () => {
    await openChoice();
    await pressControl('Aktuellen Fall übernehmen');
    expect(
      screen.getByLabelText('Berufung, Urteil oder Vergleich · Wert 10.000 € · 1 Termin'),
    ).toBeOnTheScreen();
  });

  test('names a conflict between a new value and the case', async () => {
    await openChoice();
    await pressControl('Aktuellen Fall übernehmen');
    await fillField('Streitwert', '5000');
    expect(screen.getByRole('alert')).toHaveTextContent(/Der zugesprochene Wert darf/);
  });

  test('does not offer to continue without a draft', async () => {
    await openChoice();
    expect(queryButton('Letzte Prüfung fortsetzen')).toBeNull();
  });

  test('continues the existing draft', async () => {
    await reopenChoiceAfterEditing();
    await pressControl('Letzte Prüfung fortsetzen');
    expect(getField('Angebot')).toHaveDisplayValue('7.000');
  });

  test.each(['Aktuellen Fall übernehmen', 'Leer beginnen'])(
    '"%s" replaces unsaved entries only after asking',
    async action => {
      await reopenChoiceAfterEditing();
      await pressControl(action);
      expect(screen.queryByLabelText('Angebot')).toBeNull();
      await pressControl('Ersetzen');
      expect(getField('Angebot')).toHaveDisplayValue('');
    },
  );
});
