import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressControl, typeQuery } from '../../../test/userActions';

async function openLibrary(account?: 'pro') {
  await renderApp({ account });
  await openTab('Settings');
  await pressControl('Hilfe und Erläuterungen');
}

test('lists the topics', async () => {
  await openLibrary();
  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Hilfethemen',
    'Grundlagen',
    'Zivilprozess',
    'Kostenverteilung',
    'Sonderfälle im Zivilprozess',
    'Vergleichsrechner',
    'Straf- und Bußgeldsachen',
    'Weitere Verfahren und Rechnung',
    'Die App',
  ]);
});

test('a PRO article carries the badge without PRO', async () => {
  await openLibrary();
  expect(screen.getByRole('button', { name: 'Mehrvergleich, PRO' })).toBeOnTheScreen();
});

test('no article carries the badge with PRO', async () => {
  await openLibrary('pro');
  expect(screen.queryByRole('button', { name: /, PRO$/ })).toBeNull();
});

test('a search result opens its article', async () => {
  await openLibrary();
  await typeQuery('gebuehrensprung');
  await pressControl('Wertstufen und Gebührentabelle');
  expect(screen.getByRole('heading', { name: 'Wertstufen und Gebührentabelle' })).toBeOnTheScreen();
});

test('a search result names the keyword that matches', async () => {
  await openLibrary();
  await typeQuery('gebuehrensprung');
  expect(screen.getByText('Grundlagen · Gebührensprung')).toBeOnTheScreen();
});

test('a search without a result leads back to the topics', async () => {
  await openLibrary();
  await typeQuery('Notarvertrag');
  await pressControl('Alle Themen zeigen');
  expect(screen.getByRole('heading', { name: 'Grundlagen' })).toBeOnTheScreen();
});
