import * as v from 'valibot';
import { customInvoiceCalculationSchema } from '../fees/customInvoice/customInvoiceInput';
import { createI18n } from '../i18n/createI18n';
import { formatCustomInvoice } from './customInvoiceText';

const ENFORCEMENT_ITEMS = [{ code: '3309', valueCents: 500_000 }];

/** The lines of the text, with plain spaces. */
function listTextLines(input: object) {
  const calculation = v.parse(customInvoiceCalculationSchema, {
    kind: 'customInvoice',
    lawVersion: '2025-06-01',
    input: { items: ENFORCEMENT_ITEMS, ...input },
  });
  return formatCustomInvoice(calculation, createI18n('de').t)
    .flat()
    .map(line => line.replace(/\s/g, ' '));
}

test('states everything that § 10 Abs. 2 RVG requires', () => {
  expect(
    listTextLines({
      disbursements: [{ description: 'Gerichtsvollzieher', amountCents: 3360, isVatFree: true }],
      advances: [{ description: 'Zahlung vom 03.02.', amountCents: 10_000 }],
    }),
  ).toEqual([
    'Gegenstandswert: 5.000,00 €',
    '- VV 3309 Verfahrensgebühr, Zwangsvollstreckung (0,3 aus 5.000,00 €): 106,35 €',
    '- VV 7002 Auslagenpauschale (20 %, max. 20,00 €): 20,00 €',
    'Nettosumme: 126,35 €',
    '- VV 7008 Umsatzsteuer (19 % aus 126,35 €): 24,01 €',
    '- Auslage ohne Umsatzsteuer (Gerichtsvollzieher): 33,60 €',
    'Rechnungsbetrag: 183,96 €',
    '- Vorschuss (Zahlung vom 03.02.): −100,00 €',
    'NOCH ZU ZAHLEN: 83,96 €',
  ]);
});

test.each([
  ['client', 'GUTHABEN DES MANDANTEN: 49,64 €'],
  // § 49 RVG: 0.3 × 319.00 = 95.70, + 19.14, plus VAT = 136.66.
  ['treasury', 'GUTHABEN DER STAATSKASSE: 63,34 €'],
])('states an overpayment by the %s as a credit', (payer, expectedLine) => {
  expect(listTextLines({ payer, advances: [{ amountCents: 20_000 }] })).toContain(expectedLine);
});

test('passes a description on as typed', () => {
  const items = [{ code: '', amountCents: 19_000, description: '$t(common.back) {{a}} <b>' }];
  expect(listTextLines({ items })).toContain('- Gebühr ($t(common.back) {{a}} <b>): 190,00 €');
});
