import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../renderApp';
import { saveAs, swipeRow } from '../savedActions';
import { getHeadline, queryButton } from '../screenQueries';
import { fillField, openTab, pressControl, selectLawVersion } from '../userActions';

async function saveProCalculationAndExpireTrial() {
  const services = await renderApp({ account: 'trial' });
  await fillField('Gegenstandswert', '5000');
  await selectLawVersion('Ab 08/2013');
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
  await pressControl('Altfall 3/19');
  expect(screen.getByText('Nur lesbar')).toBeOnTheScreen();
  expect(getHeadline()).toHaveTextContent('393,90 €');
  await pressControl('Bearbeiten, PRO');
  expect(screen.getByRole('button', { name: /^Dauerhaft freischalten/ })).toBeOnTheScreen();
});

test('acceptance check 9: undo after a swipe shows the saved calculation again', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  await saveAs('Miete 1/27');
  await openTab('Saved');

  await swipeRow('Miete 1/27', -300);
  expect(queryButton('Miete 1/27')).toBeNull();
  expect(screen.getByText('Noch nichts gespeichert')).toBeOnTheScreen();

  await pressControl('Rückgängig');
  expect(queryButton('Miete 1/27')).toHaveTextContent(/460,85\s€/);
  expect(screen.queryByText('Noch nichts gespeichert')).toBeNull();
});
