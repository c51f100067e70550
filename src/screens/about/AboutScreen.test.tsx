import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressControl } from '../../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressControl('Über Streitwerk');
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
  await pressControl('Datenschutz');
  expect(screen.getByText(/Berechnungen werden nicht gesichert/)).toBeOnTheScreen();
});

test('a component opens its licence text', async () => {
  await pressControl('Lizenzen');
  await pressControl('react-native');
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
