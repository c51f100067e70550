import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { openTab, press, renderApp } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await press('Über Streitwerk');
});

test('shows the version of the package', () => {
  expect(screen.getByLabelText(`Version, ${version}`)).toBeOnTheScreen();
});

test('shows the date of the law status', () => {
  expect(screen.getByLabelText('Rechtsstand, 02.01.2027')).toBeOnTheScreen();
});

test('says that results are not legal advice', () => {
  expect(screen.getByRole('heading', { name: 'Keine Rechtsberatung' })).toBeOnTheScreen();
});

test('says that the texts are model-written and not reviewed', () => {
  expect(screen.getByText(/Sprachmodell verfasst.*nicht anwaltlich geprüft/)).toBeOnTheScreen();
});

test('the privacy statement says that saved calculations are not backed up', async () => {
  await press('Datenschutz');
  expect(screen.getByText(/Berechnungen werden nicht gesichert/)).toBeOnTheScreen();
});

test('a component opens its licence text', async () => {
  await press('Lizenzen');
  await press('react-native');
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
