import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField, getHeadline, matchName } from '../../../test/screenQueries';
import { fillField, openTab, pressControl } from '../../../test/userActions';

test('shows a dash and no error before a value is entered', async () => {
  await renderApp();
  expect(getHeadline()).toHaveTextContent('–');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('uses the law in force today by default', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '12.500');
  expect(getHeadline()).toHaveTextContent('919,10 €');
});

test('shows the value bracket', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  expect(screen.getByText('Wertstufe 4.000,01 € bis 5.000,00 €')).toBeOnTheScreen();
});

test('shows the gross amount with VV 7002 and VAT', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  expect(screen.getByLabelText('Brutto nach § 13 RVG, 572,21 €')).toBeOnTheScreen();
});

test('shows the 1.0 court fee', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '10000');
  expect(screen.getByLabelText('1,0-Gerichtsgebühr, § 34 GKG, 283,00 €')).toBeOnTheScreen();
});

test('shows the § 49 fee beside the regular one', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  await pressControl('Prozesskostenhilfe', 'switch');
  expect(screen.getByLabelText('PKH (§ 49), 414,70 €')).toBeOnTheScreen();
});

test('a rate chip sets the rate', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '10000');
  await pressControl('0,65', 'radio');
  expect(getHeadline()).toHaveTextContent('423,80 €');
});

test('keeps the typed text while focused', async () => {
  await renderApp();
  fireEvent(getField('Gegenstandswert'), 'focus');
  fireEvent.changeText(getField('Gegenstandswert'), 'EUR 1234.5');
  expect(getField('Gegenstandswert')).toHaveDisplayValue('EUR 1234.5');
});

test('formats the typed text after the focus leaves', async () => {
  await renderApp();
  fireEvent(getField('Gegenstandswert'), 'focus');
  fireEvent.changeText(getField('Gegenstandswert'), 'EUR 1234.5');
  fireEvent(getField('Gegenstandswert'), 'blur');
  expect(getField('Gegenstandswert')).toHaveDisplayValue('1.234,50');
});

test('an incomplete number is an error only after the focus leaves', async () => {
  await renderApp();
  fireEvent(getField('Gegenstandswert'), 'focus');
  fireEvent.changeText(getField('Gegenstandswert'), '5000,');
  expect(screen.queryByRole('alert')).toBeNull();
  fireEvent(getField('Gegenstandswert'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/unvollständig/);
});

test('an ambiguous amount names both readings', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '7,999');
  expect(screen.getByRole('alert')).toHaveTextContent(/7\.999 oder 7,99/);
});

test('an ambiguous amount clears the result', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  await fillField('Gegenstandswert', '7,999');
  expect(getHeadline()).toHaveTextContent('–');
});

test('offers to calculate with 30 million above the cap', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '31.000.000');
  await pressControl('Mit 30 Mio. € rechnen');
  expect(getHeadline()).toHaveTextContent('139.102,60 €');
});

test('warns when the value lies just above a bracket bound', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5010');
  expect(
    screen.getByText(/nur 10 € über der Stufe bis 5\.000 €.*59,50 €.*22,50 €/),
  ).toBeOnTheScreen();
});

test('the draft survives a tab switch', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  await openTab('Civil');
  await openTab('Simple');
  expect(getHeadline()).toHaveTextContent('460,85 €');
});

test('the draft survives a restart', async () => {
  const services = await renderApp();
  await fillField('Gegenstandswert', '5000');
  await restartApp(services);
  expect(getHeadline()).toHaveTextContent('460,85 €');
});

test('start over asks before it clears the entries', async () => {
  await renderApp();
  await fillField('Gegenstandswert', '5000');
  await pressControl('Weitere Aktionen');
  await pressControl('Neu beginnen');
  await pressControl('Eingaben verwerfen');
  expect(getField('Gegenstandswert')).toHaveDisplayValue('');
});

test('reports a failed share', async () => {
  const { share } = await renderApp();
  share.shareText.mockRejectedValue(new Error('No share target'));
  await fillField('Gegenstandswert', '5000');
  await pressControl('Weitere Aktionen');
  await pressControl('Als Text teilen');
  expect(screen.getByText(/Teilen ist fehlgeschlagen/)).toBeOnTheScreen();
});

test('uses English on a device that is not German', async () => {
  await renderApp({ languageTag: 'fr-FR' });
  expect(screen.getByRole('switch', { name: matchName('Legal aid') })).toBeOnTheScreen();
});
