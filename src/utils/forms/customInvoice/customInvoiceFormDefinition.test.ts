import fc from 'fast-check';
import * as v from 'valibot';
import { calculateTotalCents } from '../../fees/calculation';
import { customInvoiceCalculationSchema } from '../../fees/customInvoice/customInvoiceInput';
import { LAW_VERSIONS } from '../../law/lawVersions';
import {
  type CustomInvoiceForm,
  INITIAL_CUSTOM_INVOICE_FORM,
  type ItemForm,
} from './customInvoiceForm';
import { customInvoiceFormDefinition } from './customInvoiceFormDefinition';

const OPTIONS = { lawVersion: '2025-06-01', vatRate: 0.19 } as const;

const FILLED_ITEM: ItemForm = {
  code: '3100',
  isValueBased: false,
  value: '5.000',
  rate: '1,0',
  amount: '300',
  quantity: '2',
  hasClientIncrease: true,
  description: 'Text',
};

const CREDIT = {
  itemIndex: 0,
  kind: 'amount',
  code: '',
  rate: 'x',
  value: '',
  amount: '10',
  lawVersion: null,
} as const;

function parseForm(changes: Partial<CustomInvoiceForm>) {
  const form = { ...INITIAL_CUSTOM_INVOICE_FORM, items: [FILLED_ITEM], ...changes };
  return customInvoiceFormDefinition.parseForm(form, OPTIONS);
}

test.each([
  ['3100', { valueCents: 500_000, rate: 1, quantity: 1, hasClientIncrease: true }],
  ['3102', { amountCents: 30_000, quantity: 2, hasClientIncrease: true }],
  ['2503', { quantity: 2, hasClientIncrease: true }],
  ['1006', { amountCents: 30_000, description: 'Text', quantity: 1, hasClientIncrease: true }],
  ['7001', { amountCents: 30_000, description: 'Text', quantity: 1, hasClientIncrease: false }],
])('VV %s keeps only the fields that it takes', (code, expectedFields) => {
  const { calculation } = parseForm({ items: [{ ...FILLED_ITEM, code }] });
  expect(calculation?.input.items).toEqual([{ code, ...expectedFields }]);
});

test('an amount is dropped once the treasury pays a fixed amount instead', () => {
  const items = [{ ...FILLED_ITEM, code: '4100' }];
  const item = parseForm({ payer: 'treasury', items }).calculation?.input.items[0];
  expect(item).toEqual({ code: '4100', quantity: 2, hasClientIncrease: true });
});

test('a cleared rate is missing instead of falling back to the schedule', () => {
  const { errors } = parseForm({ items: [{ ...FILLED_ITEM, rate: '' }] });
  expect(errors).toEqual({ 'items.0.rate': { code: 'required' } });
});

test.each(['2300', ' VV 2300', 'Nr. 2300 VV RVG', 'VV-RVG\u00A02300'])(
  'the credited fee "%s" is VV 2300',
  code => {
    const { calculation } = parseForm({ credits: [{ ...CREDIT, code }] });
    expect(calculation?.input.credits[0]?.code).toBe('2300');
  },
);

test('a credited fee that is no number is rejected', () => {
  const { errors } = parseForm({ credits: [{ ...CREDIT, code: 'Beratung' }] });
  expect(errors['credits.0.code']?.code).toBe('codeNotFourDigits');
});

test('the form of any calculation parses to the same total', () => {
  const cents = fc.integer({ min: 1, max: 100_000_000 });
  const rate = fc.integer({ min: 100, max: 3000 }).map(thousandths => thousandths / 1000);
  const quantity = fc.integer({ min: 1, max: 999 });
  const description = fc.string();
  const valueItem = fc.record(
    {
      code: fc.constantFrom('3100', '3309'),
      valueCents: cents,
      rate,
      hasClientIncrease: fc.boolean(),
    },
    { requiredKeys: ['code', 'valueCents'] },
  );
  const otherItem = fc.oneof(
    fc.record({ code: fc.constantFrom('', '3401'), valueCents: cents, rate }),
    fc.record({ code: fc.constantFrom('', '1006', '7001'), amountCents: cents, description }),
    fc.record({ code: fc.constantFrom('2500', '2503', '3102', '4100'), quantity }),
    fc.record({ code: fc.constant('3106'), amountCents: fc.integer({ min: 10_000, max: 50_000 }) }),
  );
  const creditEntries = { itemIndex: fc.nat(1), code: fc.constantFrom('', '2300', '2302') };
  const credit = fc.oneof(
    fc.record({ ...creditEntries, kind: fc.constant('amount'), amountCents: cents }),
    fc.record({
      ...creditEntries,
      kind: fc.constant('rate'),
      rate,
      valueCents: cents,
      lawVersion: fc.constantFrom(undefined, ...LAW_VERSIONS),
    }),
  );
  const input = fc.record({
    payer: fc.constantFrom('client', 'treasury'),
    clientCount: fc.integer({ min: 1, max: 30 }),
    items: fc
      .tuple(valueItem, valueItem, fc.array(otherItem))
      .map(([first, second, others]) => [first, second, ...others]),
    credits: fc.array(credit),
    caps: fc.subarray([{ itemIndexes: [0, 1] }]),
    travel: fc.constantFrom(undefined, { distanceKm: 12.5, absenceHours: 5, tripCount: 2 }),
    copies: fc.option(fc.record({ pageCount: fc.nat(5000), hasShippingFee: fc.boolean() }), {
      nil: undefined,
    }),
    disbursements: fc.array(
      fc.record({ description, amountCents: cents, isVatFree: fc.boolean() }),
    ),
    advances: fc.array(fc.record({ description, amountCents: cents })),
  });
  fc.assert(
    fc.property(input, fc.constantFrom(...LAW_VERSIONS), (candidate, lawVersion) => {
      const original = v.parse(customInvoiceCalculationSchema, {
        kind: 'customInvoice',
        lawVersion,
        input: candidate,
      });
      const form = customInvoiceFormDefinition.createForm(original);
      const { calculation } = customInvoiceFormDefinition.parseForm(form, {
        lawVersion,
        vatRate: original.vatRate,
      });
      expect(calculation && calculateTotalCents(calculation)).toBe(calculateTotalCents(original));
    }),
    { seed: 1, numRuns: 200 },
  );
});
