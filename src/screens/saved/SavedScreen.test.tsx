import { fireEvent, screen } from '@testing-library/react-native';
import {
  createProRecord,
  createRecord,
  createStoredItems,
  readCalculationItems,
} from '../../../test/fixtures/storage/savedRecords';
import { flushUpdates, renderApp, restartApp } from '../../../test/renderApp';
import { chooseRowAction, renderSavedTab, swipeRow, TITLE_LABEL } from '../../../test/savedActions';
import { getField, queryButton } from '../../../test/screenQueries';
import { advanceTime, fillField, openTab, pressControl } from '../../../test/userActions';

const RENT = createRecord('Miete');
const LOAN = createRecord('Darlehen', { updatedAt: new Date(2026, 11, 3).toISOString() });
const SEARCH_LABEL = 'Titel oder Betrag suchen';

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: /^Aktionen, / })
    .map(button => button.props.accessibilityLabel.replace('Aktionen, ', ''));
}

test('leads from the empty state to Simple', async () => {
  await renderApp({ languageTag: 'en-US' });
  await openTab('Saved');
  expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
  await pressControl('Calculate a fee');
  expect(screen.getByTestId('tab-Simple')).toBeSelected();
});

test('shows no empty state while loading', async () => {
  const { storage } = await renderApp();
  jest.spyOn(storage, 'getAllKeys').mockReturnValue(new Promise(() => {}));
  await openTab('Saved');
  expect(screen.getByLabelText('Wird geladen')).toBeOnTheScreen();
  expect(screen.queryByText('Noch nichts gespeichert')).toBeNull();
});

test('groups by date, newest first', async () => {
  await renderSavedTab(LOAN, RENT);
  expect(listRowTitles()).toEqual(['Miete', 'Darlehen']);
  expect(screen.getByText('Heute')).toBeOnTheScreen();
  expect(screen.getByText('Dezember 2026')).toBeOnTheScreen();
});

test('drops the date groups when sorted by title', async () => {
  await renderSavedTab(LOAN, RENT);
  await pressControl('Sortieren');
  await pressControl('Titel von A bis Z', 'radio');
  expect(screen.queryByText('Heute')).toBeNull();
  expect(screen.getByRole('button', { name: 'Sortieren, Titel von A bis Z' })).toBeOnTheScreen();
});

test('filters by the search text', async () => {
  await renderSavedTab(LOAN, RENT);
  await fillField(SEARCH_LABEL, 'darl');
  expect(listRowTitles()).toEqual(['Darlehen']);
});

test('leads from a search without a match back to the list', async () => {
  await renderSavedTab(RENT);
  await fillField(SEARCH_LABEL, 'Erbschein');
  expect(screen.getByText('Keine Treffer')).toBeOnTheScreen();
  await pressControl('Alle anzeigen');
  expect(listRowTitles()).toEqual(['Miete']);
});

test('marks only the rows that are locked as PRO', async () => {
  await renderSavedTab(RENT, createProRecord('Altfall'));
  expect(queryButton('Altfall')).toHaveTextContent(/PRO/);
  expect(queryButton('Miete')).not.toHaveTextContent(/PRO/);
});

test('a new title survives a restart', async () => {
  const services = await renderSavedTab(RENT);
  await chooseRowAction('Miete', 'Umbenennen');
  await fillField(TITLE_LABEL, 'Pacht');
  await pressControl('Speichern');
  await restartApp(services);
  await openTab('Saved');
  expect(listRowTitles()).toEqual(['Pacht']);
});

test('duplicates a calculation under the current date', async () => {
  await renderSavedTab(LOAN);
  await chooseRowAction('Darlehen', 'Duplizieren');
  expect(queryButton('Darlehen (Kopie)')).toHaveTextContent(/460,85\s€/);
  expect(queryButton('Darlehen')).toBeOnTheScreen();
  expect(screen.getByText('Heute')).toBeOnTheScreen();
});

test('reports a duplicate that could not be written', async () => {
  const { storage } = await renderSavedTab(RENT);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await chooseRowAction('Miete', 'Duplizieren');
  expect(screen.getByText('Die Kopie ließ sich nicht speichern.')).toBeOnTheScreen();
  expect(listRowTitles()).toEqual(['Miete']);
});

test('offers the menu entries as accessibility actions', async () => {
  await renderSavedTab(RENT);
  fireEvent(screen.getByRole('button', { name: /^Miete/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Umbenennen' },
  });
  await flushUpdates();
  expect(getField(TITLE_LABEL)).toHaveDisplayValue('Miete');
});

describe('deleting', () => {
  test('ignores a short swipe', async () => {
    await renderSavedTab(RENT);
    await swipeRow('Miete', -40);
    expect(listRowTitles()).toEqual(['Miete']);
  });

  test('removes only that record after the undo period', async () => {
    const { storage } = await renderSavedTab(RENT, LOAN);
    await swipeRow('Miete', -300);
    await advanceTime(10_000);
    expect(screen.queryByText('Rückgängig')).toBeNull();
    expect(await readCalculationItems(storage)).toEqual(createStoredItems(LOAN));
  });

  test('undoes several deletions one by one', async () => {
    await renderSavedTab(RENT, LOAN);
    await swipeRow('Miete', -300);
    await swipeRow('Darlehen', -300);
    await pressControl('Rückgängig');
    expect(listRowTitles()).toEqual(['Darlehen']);
    await pressControl('Rückgängig');
    expect(listRowTitles().sort()).toEqual(['Darlehen', 'Miete']);
  });

  test('gives a later deletion its full undo period', async () => {
    const { storage } = await renderSavedTab(RENT, LOAN);
    await chooseRowAction('Miete', 'Löschen');
    await advanceTime(9_000);
    await chooseRowAction('Darlehen', 'Löschen');
    await advanceTime(9_000);
    await pressControl('Rückgängig');
    await advanceTime(10_000);
    expect(await readCalculationItems(storage)).toEqual(createStoredItems(LOAN));
  });

  test('loses nothing on a restart during the undo period', async () => {
    const services = await renderSavedTab(RENT, LOAN);
    await swipeRow('Miete', -300);
    await restartApp(services);
    await advanceTime(10_000);
    await openTab('Saved');
    expect(listRowTitles()).toEqual(['Miete', 'Darlehen']);
    expect(await readCalculationItems(services.storage)).toEqual(createStoredItems(RENT, LOAN));
  });

  test('shows a record again that could not be removed', async () => {
    const { storage } = await renderSavedTab(RENT);
    jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('I/O error'));
    await chooseRowAction('Miete', 'Löschen');
    await advanceTime(10_000);
    expect(screen.getByText(/Löschen ist fehlgeschlagen/)).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Miete']);
  });
});

describe.each([
  ['corrupt', '{"formatVersion":1,"da', /1 Berechnung ist beschädigt/],
  ['newer', '{"formatVersion":2,"data":{}}', /1 Berechnung stammt aus einer neueren Version/],
])('a %s record', (_problem, text, message) => {
  const unreadableItems = { 'calculation:unreadable': text };

  async function renderWithUnreadableRecord() {
    const storedItems = { ...unreadableItems, ...createStoredItems(RENT) };
    const services = await renderApp({ storedItems });
    await openTab('Saved');
    return services;
  }

  test('is reported, and the others load', async () => {
    await renderWithUnreadableRecord();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Miete']);
  });

  test('stays stored and reported when the others are deleted', async () => {
    const { storage } = await renderWithUnreadableRecord();
    await chooseRowAction('Miete', 'Löschen');
    await advanceTime(10_000);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readCalculationItems(storage)).toEqual(unreadableItems);
  });
});

describe('a failing read', () => {
  async function failToLoad() {
    const services = await renderApp({ storedItems: createStoredItems(RENT) });
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('I/O error'));
    await openTab('Saved');
    return services;
  }

  test('is reported and touches no record', async () => {
    const { storage } = await failToLoad();
    expect(screen.getByText('Ablage nicht geladen')).toBeOnTheScreen();
    expect(await readCalculationItems(storage)).toEqual(createStoredItems(RENT));
  });

  test('can be retried', async () => {
    await failToLoad();
    await pressControl('Erneut versuchen');
    expect(listRowTitles()).toEqual(['Miete']);
  });
});
