import { screen } from '@testing-library/react-native';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getField, getTotal } from '../../../test/screenQueries';
import { fillField, pressControl, typeQuery } from '../../../test/userActions';
import type { ItemForm } from '../../utils/forms/customInvoice/customInvoiceForm';
import { appendItem } from '../../utils/forms/customInvoice/invoiceEdits';
import { createInitialDraft } from '../../utils/storage/drafts';
import { encodeRecord } from '../../utils/storage/recordCodec';

// Amounts are from the 2025 RVG. The 1.0 fee is 354.50 on 5,000 € and 652.00 on 10,000 €.

async function openInvoice() {
  const services = await renderApp({ account: 'pro' });
  await pressControl('Freie Rechnung');
  return services;
}

async function searchFee(query: string) {
  await pressControl('Gebühr hinzufügen');
  await typeQuery(query);
}

async function pickFee(code: string) {
  await searchFee(code);
  await pressControl(`VV ${code}`);
}

async function addValueFee(code: string, value: string) {
  await pickFee(code);
  await fillField('Gegenstandswert', value);
  await pressControl('Fertig');
}

async function startEnforcement() {
  const services = await openInvoice();
  await pressControl('Zwangsvollstreckung');
  await fillField('Gegenstandswert', '5000');
  await pressControl('Fertig');
  return services;
}

async function addAdvance(amount: string) {
  await pressControl('Vorschuss hinzufügen');
  await fillField('Erhaltener Betrag, brutto', amount);
  await pressControl('Fertig');
}

describe('quick starts', () => {
  test('enforcement of 5,000 € costs 150.36 €', async () => {
    await startEnforcement();
    expect(getTotal()).toHaveTextContent('150,36 €');
  });

  test('a consultation takes an amount', async () => {
    await openInvoice();
    await pressControl('Beratung');
    await fillField('Betrag, netto', '190');
    await pressControl('Fertig');
    // (190.00 + 20.00) × 1.19
    expect(getTotal()).toHaveTextContent('249,90 €');
  });

  test.each([
    // (392.00 + 365.00 + 20.00) × 1.19
    ['Sozialgericht', '924,63 €'],
    // (102.00 + 20.00) × 1.19
    ['Beratungshilfe', '145,18 €'],
  ])('%s gives %s without further input', async (label, expectedTotal) => {
    await openInvoice();
    await pressControl(label);
    expect(getTotal()).toHaveTextContent(expectedTotal);
  });
});

describe('the picker', () => {
  test('gives a new item the value of the previous one', async () => {
    await startEnforcement();
    await pickFee('3310');
    expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
  });

  test('opens no editor when it is left without a choice', async () => {
    await startEnforcement();
    await pressControl('Gebühr hinzufügen');
    await pressControl('Zurück');
    expect(screen.queryByRole('button', { name: 'Fertig' })).toBeNull();
  });

  test('explains a number that follows from other inputs', async () => {
    await openInvoice();
    await searchFee('7008');
    expect(screen.getByText(/^Erhöhung, Kopien und Reisekosten geben Sie/)).toBeOnTheScreen();
  });

  test('finds the consultation of § 34 RVG', async () => {
    await openInvoice();
    await searchFee('Erstberatung');
    await pressControl('Beratung nach § 34 RVG');
    expect(getField('Betrag, netto')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  test('a row names its error while another item is incomplete', async () => {
    await openInvoice();
    await pickFee('3309');
    await pressControl('Fertig');
    await pickFee('3102');
    await fillField('Betrag', '2000');
    await pressControl('Fertig');
    expect(screen.getByText(/^Der Betrag muss im Gebührenrahmen liegen/)).toBeOnTheScreen();
  });

  test('a valid item keeps its amount beside an incomplete one', async () => {
    await startEnforcement();
    await pickFee('7001');
    await pressControl('Fertig');
    expect(screen.getByRole('button', { name: /^VV\s3309.*106,35\s€$/ })).toBeOnTheScreen();
  });

  test('the total bar opens the incomplete entry', async () => {
    await openInvoice();
    await pressControl('Zwangsvollstreckung');
    await pressControl('Fertig');
    await pressControl('Aufstellung');
    expect(getField('Gegenstandswert')).toBeOnTheScreen();
  });

  test('an advance that is left blank is dropped', async () => {
    await startEnforcement();
    await addAdvance('');
    expect(getTotal()).toHaveTextContent('150,36 €');
  });
});

test('a second client raises the proceedings fee', async () => {
  await startEnforcement();
  await pressControl('Auftraggeber erhöhen');
  // (0.6 × 354.50 + 20.00) × 1.19
  expect(getTotal()).toHaveTextContent('276,91 €');
});

test('the treasury pays from the table of § 49 RVG', async () => {
  await startEnforcement();
  await pressControl('Staatskasse zahlt', 'switch');
  // (0.3 × 319.00 + 19.14) × 1.19
  expect(getTotal()).toHaveTextContent('136,66 €');
});

test('a credit stays with its fee when an earlier item is removed', async () => {
  await openInvoice();
  await addValueFee('3104', '10000');
  await addValueFee('3100', '10000');
  await pressControl('Anrechnung hinzufügen');
  await pressControl('Anrechnen auf');
  await pressControl('2. VV 3100', 'radio');
  await pressControl('Fertig');
  await pressControl('VV 3104');
  await pressControl('Entfernen');
  expect(
    screen.getByRole('button', { name: /^Anrechnung, Auf VV\s3100.*−423,80\s€$/ }),
  ).toBeOnTheScreen();
});

test('a cap limits two fees to the fee on the total value', async () => {
  await openInvoice();
  await addValueFee('3100', '10000');
  await addValueFee('3101', '5000');
  await pressControl('Obergrenze hinzufügen');
  await pressControl('Fertig');
  // (1.3 × 762.00 + 20.00) × 1.19
  expect(getTotal()).toHaveTextContent('1.202,61 €');
});

test('copies carry VAT', async () => {
  await startEnforcement();
  await pressControl('Kopien');
  await fillField('Seiten schwarz-weiß', '20');
  await pressControl('Fertig');
  // (126.35 + 20 × 0.50) × 1.19
  expect(getTotal()).toHaveTextContent('162,26 €');
});

test('a VAT-free disbursement is added as entered', async () => {
  await startEnforcement();
  await pressControl('Auslage hinzufügen');
  await fillField('Betrag, netto', '100');
  await pressControl('Ohne Umsatzsteuer', 'switch');
  await pressControl('Fertig');
  expect(getTotal()).toHaveTextContent('250,36 €');
});

test("the Breakdown shows an overpayment as a credit in the client's favour", async () => {
  await startEnforcement();
  await addAdvance('200');
  await pressControl('Aufstellung');
  expect(screen.getAllByLabelText('Guthaben des Mandanten, 49,64 €')).not.toHaveLength(0);
});

test('an editor reopens after its help article', async () => {
  await openInvoice();
  await pressControl('Zwangsvollstreckung');
  await fillField('Gegenstandswert', '5000');
  await pressControl('Erläuterung');
  await pressControl('Zurück');
  expect(getField('Gegenstandswert')).toHaveDisplayValue('5.000');
});

test('the draft survives a restart', async () => {
  await restartApp(await startEnforcement());
  await pressControl('Freie Rechnung');
  expect(getTotal()).toHaveTextContent('150,36 €');
});

test('an invoice of 100 items takes no further one', async () => {
  const draft = createInitialDraft('customInvoice');
  const items: ItemForm[] = Array(100).fill(appendItem([], '2503')[0]);
  const drafts = encodeRecord({ customInvoice: { ...draft, form: { ...draft.form, items } } });
  await renderApp({ account: 'pro', storedItems: { drafts } });
  await pressControl('Freie Rechnung');
  expect(screen.getByLabelText('Gebühr hinzufügen')).toBeDisabled();
});
