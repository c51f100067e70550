import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { saveAs } from '../../../test/savedActions';
import { getHeadline, queryButton } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

/** Saves a calculation, then makes the next render of a calculator throw. */
async function crashAfterSaving() {
  const { clock } = await renderApp();
  await fillField('Gegenstandswert', '5000');
  await saveAs('Miete');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getNow = jest.spyOn(clock, 'getNow').mockImplementation(() => {
    throw new Error('clock.getNow failed');
  });
  await openTab('Civil');
  getNow.mockRestore();
}

afterEach(() => jest.restoreAllMocks());

test('a render error shows a message instead of ending the app', async () => {
  await crashAfterSaving();
  expect(screen.getByText('Etwas ist schiefgelaufen')).toBeOnTheScreen();
});

test('the draft is intact after the way back', async () => {
  await crashAfterSaving();
  await pressControl('Zur Startseite');
  expect(getHeadline()).toHaveTextContent('460,85 €');
});

test('saved calculations are intact after the way back', async () => {
  await crashAfterSaving();
  await pressControl('Zur Startseite');
  await openTab('Saved');
  expect(queryButton('Miete')).toBeOnTheScreen();
});
