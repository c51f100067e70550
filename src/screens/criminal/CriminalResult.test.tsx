import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { openTab, pressControl } from '../../../test/userActions';

// The initial form: VV 4100, 4104, 4106 and 4108 as of 2025-06-01, 2 × VV 7002 and 19 % VAT.

async function openBreakdown() {
  const services = await renderApp({ account: 'pro' });
  await openTab('Criminal');
  await pressControl('Aufstellung');
  return services;
}

test.each([
  ['48 + 48 + 48 + 84, with 19.20 as the first VV 7002', 'Minimum, 317,97 €'],
  ['240 + 198 + 198 + 330', 'Mittelgebühr, 1.197,14 €'],
  ['432 + 348 + 348 + 576', 'Maximum, 2.075,36 €'],
  ['192 + 158 + 158 + 264', 'Als Pflichtverteidiger, 966,28 €'],
])('compares the total for fees of %s', async (_fees, expectedLabel) => {
  await openBreakdown();
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows the range of a fee', async () => {
  await openBreakdown();
  expect(screen.getByLabelText(/^VV 4108.*Rahmen 84,00 € bis 576,00 €/)).toBeOnTheScreen();
});

test.each([
  'Strafsache · Amtsgericht · Wahlverteidiger\n- Ermittlungsverfahren\n- 1. Instanz · Verhandlungstage: 1',
  'VERTEIDIGERVERGÜTUNG: 1.197,14 €',
  'Minimum: 317,97 €\nMittelgebühr: 1.197,14 €\nMaximum: 2.075,36 €\nAls Pflichtverteidiger: 966,28 €',
])('the shared text contains %j', async expectedText => {
  const { share } = await openBreakdown();
  await pressControl('Teilen');
  await pressControl('Als Text teilen');
  expect(share.shareText.mock.calls[0]?.[0].text.replace(/\u00A0/g, ' ')).toContain(expectedText);
});
