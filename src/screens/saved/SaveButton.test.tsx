import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createProRecord,
  createRecord,
  createStoredItems,
  readCalculationItems,
} from '../../../test/fixtures/storage/savedRecords';
import { createTestServices, renderApp, restartApp, startApp } from '../../../test/renderApp';
import { chooseRowAction, renderSavedTab, saveAs, TITLE_LABEL } from '../../../test/savedActions';
import { getField, queryButton } from '../../../test/screenQueries';
import { advanceTime, fillField, openTab, pressControl } from '../../../test/userActions';

const OTHER_ITEMS = createStoredItems(createRecord('Andere Akte'));

async function openSaveSheet(storedItems?: Record<string, string>) {
  const services = await renderApp({ storedItems });
  await fillField('Gegenstandswert', '5000');
  await pressControl('Speichern');
  return services;
}

async function editSavedRecord() {
  const services = await renderSavedTab(createRecord('Miete'));
  await pressControl('Miete');
  await pressControl('Bearbeiten');
  await fillField('Gegenstandswert', '12.500');
  return services;
}

test('is disabled without a result', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Speichern' })).toBeDisabled();
});

test('suggests a title', async () => {
  await openSaveSheet();
  expect(getField(TITLE_LABEL)).toHaveDisplayValue('1,3-Gebühr aus 5.000 €');
});

test('keeps a calculation across a restart', async () => {
  const services = await openSaveSheet();
  await fillField(TITLE_LABEL, '  Miete 1/27 ');
  await pressControl('Speichern');
  await restartApp(services);
  await openTab('Saved');
  expect(queryButton('Miete 1/27')).toHaveTextContent(/460,85\s€/);
});

test('adds to a list that is already loaded', async () => {
  await renderSavedTab();
  await openTab('Simple');
  await fillField('Gegenstandswert', '5000');
  await saveAs('Miete');
  await openTab('Saved');
  expect(queryButton('Miete')).toBeOnTheScreen();
});

test('reads no other calculation at launch or when saving', async () => {
  const services = createTestServices({ storedItems: OTHER_ITEMS });
  const getItem = jest.spyOn(services.storage, 'getItem');
  const getMany = jest.spyOn(services.storage, 'getMany');
  await startApp(services);
  await fillField('Gegenstandswert', '5000');
  await saveAs('Miete');
  expect(getItem.mock.calls.flat()).toEqual(['settings', 'drafts', 'entitlement']);
  expect(getMany).not.toHaveBeenCalled();
});

test('saves once on a double tap', async () => {
  const { storage } = await openSaveSheet(OTHER_ITEMS);
  const saveButton = screen.getByRole('button', { name: 'Speichern' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await openTab('Saved');
  expect(screen.getAllByTestId('saved-row')).toHaveLength(2);
  expect(await readCalculationItems(storage)).toMatchObject(OTHER_ITEMS);
});

test('keeps the typed title when the sheet is dismissed', async () => {
  await openSaveSheet();
  await fillField(TITLE_LABEL, 'Miete 1/27');
  await pressControl('Schließen');
  await pressControl('Speichern');
  expect(getField(TITLE_LABEL)).toHaveDisplayValue('Miete 1/27');
});

test.each([
  ['an empty title', '   ', 'Bitte geben Sie einen Titel ein.'],
  ['121 characters', 'a'.repeat(121), 'Der Titel darf höchstens 120 Zeichen lang sein.'],
])('refuses %s', async (_description, title, message) => {
  const { storage } = await openSaveSheet();
  await fillField(TITLE_LABEL, title);
  await pressControl('Speichern');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readCalculationItems(storage)).toEqual({});
});

test.each([
  'Müller ./. Größe',
  'Bau 🏗️👩‍⚖️',
  '„Los 4“ "neu" \'alt\' \\',
  'Zeile 1\nZeile 2',
  '{{value}} $t(common.back)',
  '<b>fett</b> &amp;',
])('shows and shares the title %j as typed', async title => {
  const services = await renderApp();
  await fillField('Gegenstandswert', '5000');
  await saveAs(title);
  await restartApp(services);
  await openTab('Saved');
  expect(screen.getByText(title, { normalizer: text => text })).toBeOnTheScreen();
  await chooseRowAction(title, 'Als Text teilen');
  expect(services.share.shareText.mock.lastCall?.[0].text.slice(0, title.length + 1)).toBe(
    `${title}\n`,
  );
});

describe('a failing write', () => {
  async function failToSave() {
    const services = await openSaveSheet(OTHER_ITEMS);
    await fillField(TITLE_LABEL, 'Miete 1/27');
    jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Speichern');
    return services;
  }

  test('is reported in the sheet, which keeps the title', async () => {
    await failToSave();
    expect(screen.getByRole('alert')).toHaveTextContent(/Nicht gespeichert/);
    expect(getField(TITLE_LABEL)).toHaveDisplayValue('Miete 1/27');
    expect(screen.queryByText('In der Ablage gespeichert')).toBeNull();
  });

  test('adds no record and touches no other', async () => {
    const { storage } = await failToSave();
    expect(await readCalculationItems(storage)).toEqual(OTHER_ITEMS);
  });

  test('can be retried', async () => {
    await failToSave();
    await pressControl('Speichern');
    await openTab('Saved');
    expect(queryButton('Miete 1/27')).toBeOnTheScreen();
  });
});

describe('a reopened calculation', () => {
  test('can be updated', async () => {
    await editSavedRecord();
    await pressControl('Speichern');
    await pressControl('Aktualisieren');
    await openTab('Saved');
    expect(screen.getByTestId('saved-row')).toHaveTextContent(/Miete.*919,10\s€/);
  });

  test('can be saved as a copy', async () => {
    await editSavedRecord();
    await pressControl('Speichern');
    await pressControl('Als Kopie speichern');
    await openTab('Saved');
    expect(queryButton('Miete')).toHaveTextContent(/460,85\s€/);
    expect(queryButton('Miete (Kopie)')).toHaveTextContent(/919,10\s€/);
  });

  test('is not overwritten by the return key', async () => {
    await editSavedRecord();
    await pressControl('Speichern');
    expect(getField(TITLE_LABEL).props.onSubmitEditing).toBeUndefined();
  });

  test.each([
    ['during', 0],
    ['after', 10_000],
  ])('is saved as new %s the undo period of its deletion', async (_time, elapsedMs) => {
    await editSavedRecord();
    await openTab('Saved');
    await chooseRowAction('Miete', 'Löschen');
    await advanceTime(elapsedMs);
    await openTab('Simple');
    await saveAs('Miete');
    await advanceTime(10_000);
    await openTab('Saved');
    expect(screen.getByTestId('saved-row')).toHaveTextContent(/Miete.*919,10\s€/);
  });

  test('says during the undo period that its original was deleted', async () => {
    await editSavedRecord();
    await openTab('Saved');
    await chooseRowAction('Miete', 'Löschen');
    await openTab('Simple');
    await pressControl('Speichern');
    expect(screen.getByText(/wurde gelöscht/)).toBeOnTheScreen();
  });

  test('cannot be updated once it is read-only', async () => {
    const storedItems = createStoredItems(createProRecord('Altfall'));
    const services = await renderApp({ account: 'trial', storedItems });
    await openTab('Saved');
    await pressControl('Altfall');
    await pressControl('Bearbeiten');
    services.clock.advanceDays(8);
    await restartApp(services);
    await pressControl('Optionen entfernen');
    await pressControl('Entfernen');
    await pressControl('Speichern');
    await pressControl('Speichern');
    await openTab('Saved');
    expect(queryButton('Altfall (Kopie)')).toHaveTextContent(/460,85\s€/);
    expect(await readCalculationItems(services.storage)).toMatchObject(storedItems);
  });
});
