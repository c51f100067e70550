import { screen } from '@testing-library/react-native';
import * as v from 'valibot';
import { renderApp } from '../../../test/renderApp';
import { fillField, openTab, pressControl } from '../../../test/userActions';
import { criminalCalculationSchema } from '../../utils/fees/criminal/criminalInput';
import { criminalFormDefinition } from '../../utils/forms/criminal/criminalFormDefinition';
import { createInitialDraft } from '../../utils/storage/drafts';
import { encodeRecord } from '../../utils/storage/recordCodec';

async function pressEditInCivilBreakdown() {
  await openTab('Civil');
  await fillField('Streitwert', '10000');
  await pressControl('Aufstellung');
  await pressControl('Als freie Rechnung bearbeiten');
}

test("opens a copy with the total of the own lawyer's invoice", async () => {
  await renderApp({ account: 'pro' });
  await pressEditInCivilBreakdown();
  // (2.5 × 652.00 + 20.00) × 1.19
  expect(screen.getByLabelText('Rechnungsbetrag, 1.963,50 €')).toBeOnTheScreen();
});

test('asks before it replaces an unsaved invoice', async () => {
  await renderApp({ account: 'pro' });
  await pressControl('Freie Rechnung');
  await pressControl('Beratungshilfe');
  await pressControl('Zurück');
  await pressEditInCivilBreakdown();
  expect(screen.getByText('Eingaben ersetzen?')).toBeOnTheScreen();
});

test('opens the Paywall without PRO', async () => {
  await renderApp();
  await pressEditInCivilBreakdown();
  expect(screen.getByRole('button', { name: /^Dauerhaft freischalten/ })).toBeOnTheScreen();
});

test('names the cause if the copy would have too many items', async () => {
  const hearingDayFeesCents = Array.from({ length: 101 }, (_day, index) => 20_000 + index);
  const stages = [{ level: 'appeal', hearingDayCount: 101, hearingDayFeesCents }];
  const form = criminalFormDefinition.createForm(
    v.parse(criminalCalculationSchema, {
      kind: 'criminal',
      lawVersion: '2025-06-01',
      input: { procedureType: 'criminal', stages },
    }),
  );
  const drafts = encodeRecord({ criminal: { ...createInitialDraft('criminal'), form } });
  await renderApp({ account: 'pro', storedItems: { drafts } });
  await openTab('Criminal');
  await pressControl('Aufstellung');
  await pressControl('Als freie Rechnung bearbeiten');
  expect(screen.getByText(/nicht als freie Rechnung.*höchstens 100 Gebühren/)).toBeOnTheScreen();
});
