import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../renderApp';
import { getHeadline } from '../screenQueries';
import { fillField, openTab, pressControl } from '../userActions';

test('acceptance check 11: the Criminal calculator works offline with PRO unlocked earlier', async () => {
  const services = await renderApp({ account: 'pro' });
  services.connectivity.setIsConnected(false);
  await restartApp(services);

  await openTab('Criminal');
  await fillField('Verhandlungstage', '2');
  await pressControl('Aufstellung');

  // VV 4100, 4104, 4106 and 2 × 4108 at their midpoints, 2 × VV 7002: 1,336.00 plus 19 % VAT.
  expect(getHeadline()).toHaveTextContent('1.589,84 €');
  expect(screen.queryByRole('alert')).toBeNull();
});
