import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

const CORRUPT_TEXT = '{"formatVersion":1,"da';
const NEWER_TEXT = '{"formatVersion":2,"data":{}}';

test.each([
  ['drafts', CORRUPT_TEXT, /Letzte Eingaben nicht geladen.*beschädigt/],
  ['drafts', NEWER_TEXT, /Letzte Eingaben nicht geladen.*neueren Version/],
  ['settings', CORRUPT_TEXT, /Optionen nicht geladen.*beschädigt/],
  ['settings', NEWER_TEXT, /Optionen nicht geladen.*neueren Version/],
])('reports the %s record %s and leaves it untouched', async (key, text, message) => {
  const { storage } = await renderApp({ storedItems: { [key]: text } });
  await fillField('Gegenstandswert', '5000');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(await storage.getItem(key)).toBe(text);
});

test('reports an unreadable entitlement in Settings', async () => {
  await renderApp({ storedItems: { entitlement: CORRUPT_TEXT } });
  await openTab('Settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/Kaufstatus nicht geladen/);
});

test('keeps the stored drafts after a failing read', async () => {
  const services = await renderApp();
  await fillField('Gegenstandswert', '5000');
  const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await restartApp(services);
  expect(screen.getByText('Letzte Eingaben nicht geladen')).toBeOnTheScreen();
  await fillField('Gegenstandswert', '777');
  getItem.mockRestore();
  await restartApp(services);
  expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
});

test('replaces nothing if the user cancels', async () => {
  const { storage } = await renderApp({ storedItems: { drafts: CORRUPT_TEXT } });
  await pressControl('Daten ersetzen');
  await pressControl('Abbrechen');
  expect(await storage.getItem('drafts')).toBe(CORRUPT_TEXT);
});

test('replaces an unreadable record after confirmation', async () => {
  const services = await renderApp({ storedItems: { drafts: CORRUPT_TEXT } });
  await fillField('Gegenstandswert', '777');
  await pressControl('Daten ersetzen');
  await pressControl('Daten ersetzen');
  expect(screen.queryByRole('alert')).toBeNull();
  await restartApp(services);
  expect(getField('Gegenstandswert')).toHaveDisplayValue('777');
});

test('reports a failing write until a retry succeeds', async () => {
  const services = await renderApp();
  const setItem = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await fillField('Gegenstandswert', '777');
  expect(screen.getByRole('alert')).toHaveTextContent(/Eingaben nicht gesichert/);
  setItem.mockRestore();
  await pressControl('Erneut versuchen');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await services.storage.getItem('drafts')).toContain('"777"');
});
