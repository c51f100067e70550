import { screen } from '@testing-library/react-native';
import { fill, openTab, press, renderApp, restartApp } from '../renderApp';
import { queryRow, saveAs, swipeRow } from '../savedHelpers';

async function saveProCalculationAndExpireTrial() {
  const services = await renderApp({ account: 'trial' });
  await fill('Gegenstandswert', '5000');
  await press('Gebührenrecht');
  await press('Ab 08/2013', 'radio');
  await saveAs('Altfall 3/19');
  services.clock.advanceDays(8);
  await restartApp(services);
}

test('acceptance check 8: PRO items are locked eight days after the trial started', async () => {
  await saveProCalculationAndExpireTrial();
  expect(screen.getByRole('tab', { name: 'Strafrecht, PRO' })).toBeOnTheScreen();
  await openTab('Criminal');
  expect(screen.getByRole('button', { name: /^Dauerhaft freischalten/ })).toBeOnTheScreen();
});

test('acceptance check 8: a saved PRO calculation then opens read-only', async () => {
  await saveProCalculationAndExpireTrial();
  await openTab('Saved');
  await press('Altfall 3/19');
  expect(screen.getByText('Nur lesbar')).toBeOnTheScreen();
  expect(screen.getByTestId('result-headline')).toHaveTextContent('393,90 €');
  await press('Bearbeiten, PRO');
  expect(screen.getByRole('button', { name: /^Dauerhaft freischalten/ })).toBeOnTheScreen();
});

test('acceptance check 9: undo after a swipe shows the saved calculation again', async () => {
  await renderApp();
  await fill('Gegenstandswert', '5000');
  await saveAs('Miete 1/27');
  await openTab('Saved');

  await swipeRow('Miete 1/27', -300);
  expect(queryRow('Miete 1/27')).toBeNull();
  expect(screen.getByText('Noch nichts gespeichert')).toBeOnTheScreen();

  await press('Rückgängig');
  expect(queryRow('Miete 1/27')).toHaveTextContent(/460,85\s€/);
  expect(screen.queryByText('Noch nichts gespeichert')).toBeNull();
});
