import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { getButton, getField, getTotal } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

async function openMatter(matterLabel: string) {
  await renderApp();
  await pressControl('Ermitteln');
  await pressControl(matterLabel, 'radio');
}

test.each([
  ['Räumung', 'Nettomiete im Monat', '§ 41 Abs. 2 GKG, 9.600,00 €'],
  ['Mieterhöhung', 'Erhöhung im Monat', '§ 41 Abs. 5 GKG, 9.600,00 €'],
  ['Mietminderung', 'Minderung im Monat', '§ 41 Abs. 5 GKG, 9.600,00 €'],
  ['Kündigungsschutz', 'Bruttoentgelt im Monat', '§ 42 Abs. 2 GKG, 2.400,00 €'],
  ['Wiederkehrende Leistungen', 'Betrag im Monat', '§ 48 Abs. 1 GKG, § 9 ZPO, 33.600,00 €'],
])('%s with 800 € as "%s" shows %s', async (matterLabel, fieldLabel, expectedText) => {
  await openMatter(matterLabel);
  await fillField(fieldLabel, '800');
  expect(screen.getByLabelText(`Streitwert, ${expectedText}`)).toBeOnTheScreen();
});

test('a shorter disputed period lowers the number of months', async () => {
  await openMatter('Räumung');
  await fillField('Nettomiete im Monat', '800');
  await fillField('Streitige Monate', '5');
  expect(screen.getByLabelText('Monatsbeträge, 5 × 800,00 €, 4.000,00 €')).toBeOnTheScreen();
});

test('says that arrears do not count in employment law', async () => {
  await openMatter('Wiederkehrende Leistungen');
  await pressControl('Arbeitsrecht', 'radio');
  await fillField('Betrag im Monat', '100');
  await fillField('Rückstand bei Klageeinreichung', '300');
  expect(screen.getByText('300,00 € zählen nicht')).toBeOnTheScreen();
});

describe('several claims', () => {
  beforeEach(async () => {
    await openMatter('Mehrere Ansprüche');
    await pressControl('Anspruch hinzufügen');
    await fillField('Anspruch 1', '1000');
    await fillField('Anspruch 2', '200');
    await fillField('Anspruch 3', '30');
  });

  test('are added', () => {
    expect(getTotal()).toHaveTextContent('1.230,00 €');
  });

  test('can be removed', async () => {
    await pressControl('Anspruch 2 entfernen');
    expect(getTotal()).toHaveTextContent('1.030,00 €');
  });
});

test('only the higher of claim and counterclaim counts on the same subject', async () => {
  await openMatter('Widerklage');
  await fillField('Wert der Klage', '3000');
  await fillField('Wert der Widerklage', '5000');
  await pressControl('Derselbe Gegenstand', 'switch');
  expect(getTotal()).toHaveTextContent('5.000,00 €');
});

test('names the statutory cap when it applies', async () => {
  await openMatter('Räumung');
  await fillField('Nettomiete im Monat', '3.000.000');
  expect(screen.getByText(/begrenzt den Wert auf 30/)).toBeOnTheScreen();
});

test('an invalid figure cannot be applied', async () => {
  await openMatter('Räumung');
  await fillField('Nettomiete im Monat', '0');
  expect(getButton('Übernehmen')).toBeDisabled();
});

test('applying returns to the Simple calculator with the value', async () => {
  await openMatter('Räumung');
  await fillField('Nettomiete im Monat', '850,55');
  await pressControl('Übernehmen');
  expect(getField('Gegenstandswert')).toHaveDisplayValue('10.206,60');
});

test('applying returns to the Civil calculator with the value', async () => {
  await renderApp();
  await openTab('Civil');
  await pressControl('Ermitteln');
  await fillField('Nettomiete im Monat', '800');
  await pressControl('Übernehmen');
  expect(getField('Streitwert')).toHaveDisplayValue('9.600');
});

test('going back without entries asks nothing', async () => {
  await openMatter('Räumung');
  await pressControl('Zurück');
  expect(getField('Gegenstandswert')).toBeOnTheScreen();
});

describe('going back with entries', () => {
  beforeEach(async () => {
    await openMatter('Räumung');
    await fillField('Nettomiete im Monat', '800');
    await pressControl('Zurück');
  });

  test('keeps them if the user cancels', async () => {
    await pressControl('Abbrechen');
    expect(getField('Nettomiete im Monat')).toHaveDisplayValue('800');
  });

  test('leaves the calculator unchanged if the user discards them', async () => {
    await pressControl('Eingaben verwerfen');
    expect(getField('Gegenstandswert')).toHaveDisplayValue('');
  });
});
