import { screen } from '@testing-library/react-native';
import { fill, openTab, press, renderApp, restartApp } from '../renderApp';

test('acceptance check 11: the Criminal calculator works offline with PRO unlocked earlier', async () => {
  const services = await renderApp({ account: 'pro' });
  services.connectivity.setIsConnected(false);
  await restartApp(services);

  await openTab('Criminal');
  await fill('Verhandlungstage', '2');
  await press('Aufstellung');

  // VV 4100, 4104, 4106 and 2 × 4108 at their midpoints, 2 × VV 7002: 1,336.00 plus 19 % VAT.
  expect(screen.getByTestId('result-headline')).toHaveTextContent('1.589,84 €');
  expect(screen.queryByRole('alert')).toBeNull();
});
