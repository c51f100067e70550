import { screen } from '@testing-library/react-native';
import {
  createProRecord,
  createRecord,
  createStoredItems,
} from '../../../test/fixtures/storage/savedRecords';
import { renderApp } from '../../../test/renderApp';
import { renderSavedTab, TITLE_LABEL } from '../../../test/savedActions';
import { getField, getHeadline, queryButton } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';
import { encodeRecord } from '../../utils/storage/recordCodec';
import { DEFAULT_SETTINGS } from '../../utils/storage/settings';

async function openRecord(record = createRecord('Miete')) {
  const services = await renderSavedTab(record);
  await pressControl(record.title);
  return services;
}

async function chooseAction(label: string) {
  await pressControl('Weitere Aktionen');
  await pressControl(label);
}

test('shows the title, the date and the result', async () => {
  await openRecord();
  expect(screen.getByRole('heading', { name: 'Miete' })).toBeOnTheScreen();
  expect(screen.getByText('Gespeichert am 11.01.2027')).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('460,85 €');
});

test('keeps its law version and VAT rate under other settings', async () => {
  const settings = { ...DEFAULT_SETTINGS, defaultLawVersion: '2021-01-01', vatRate: 0.16 };
  await renderApp({
    storedItems: { settings: encodeRecord(settings), ...createStoredItems(createRecord('Miete')) },
  });
  await openTab('Saved');
  await pressControl('Miete');
  await pressControl('Bearbeiten');
  expect(screen.getByLabelText('Brutto nach § 13 RVG, 572,21 €')).toBeOnTheScreen();
});

test('shows both totals if the recalculated one differs', async () => {
  await openRecord(createRecord('Miete', { totalCents: 46_084 }));
  expect(screen.getByLabelText('Gespeichert, 460,84 €')).toBeOnTheScreen();
  expect(screen.getByLabelText('Neu berechnet, 460,85 €')).toBeOnTheScreen();
});

test('shows no second total if both agree', async () => {
  await openRecord();
  expect(screen.queryByText('Neu berechnet')).toBeNull();
});

test('shows the new title after renaming', async () => {
  await openRecord();
  await chooseAction('Umbenennen');
  await fillField(TITLE_LABEL, 'Pacht');
  await pressControl('Speichern');
  expect(screen.getByRole('heading', { name: 'Pacht' })).toBeOnTheScreen();
});

test('passes a new title on to the draft that was opened from it', async () => {
  const { share } = await openRecord();
  await pressControl('Bearbeiten');
  await openTab('Saved');
  await pressControl('Miete');
  await chooseAction('Umbenennen');
  await fillField(TITLE_LABEL, 'Pacht');
  await pressControl('Speichern');
  await pressControl('Zurück');
  await openTab('Simple');
  await chooseAction('Als Text teilen');
  expect(share.shareText.mock.lastCall?.[0].subject).toBe('Pacht');
});

describe('editing over unsaved work', () => {
  async function requestEditing() {
    await renderApp({ storedItems: createStoredItems(createRecord('Miete')) });
    await fillField('Gegenstandswert', '777');
    await openTab('Saved');
    await pressControl('Miete');
    await pressControl('Bearbeiten');
  }

  test('keeps the work if the user cancels', async () => {
    await requestEditing();
    await pressControl('Abbrechen');
    await pressControl('Zurück');
    await openTab('Simple');
    expect(getField('Gegenstandswert')).toHaveDisplayValue('777');
  });

  test('replaces the work if the user confirms', async () => {
    await requestEditing();
    await pressControl('Ersetzen');
    expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
  });
});

describe('a PRO calculation without PRO', () => {
  test('can be shared', async () => {
    const { share } = await openRecord(createProRecord('Altfall'));
    await pressControl('Teilen');
    await pressControl('Als Text teilen');
    expect(share.shareText.mock.lastCall?.[0].text).toMatch(/^Altfall\n[^]*393,90\s€/);
  });

  test('can be deleted, with undo in the list', async () => {
    await openRecord(createProRecord('Altfall'));
    await chooseAction('Löschen');
    expect(queryButton('Altfall')).toBeNull();
    expect(screen.getByRole('button', { name: 'Rückgängig' })).toBeOnTheScreen();
  });

  test.each(['Umbenennen', 'Duplizieren'])('opens the Paywall on %s', async label => {
    await openRecord(createProRecord('Altfall'));
    await chooseAction(label);
    expect(screen.getByRole('button', { name: /^Dauerhaft freischalten/ })).toBeOnTheScreen();
  });

  test('opens in its calculator after unlocking', async () => {
    await openRecord(createProRecord('Altfall'));
    await pressControl('Bearbeiten');
    await pressControl(/^Dauerhaft freischalten/);
    expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
  });
});
