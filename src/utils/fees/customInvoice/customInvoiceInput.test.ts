import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { customInvoiceCalculationSchema } from './customInvoiceInput';

const VALUE_ITEM = { code: '3100', valueCents: 500_000 };

function createCalculation(fields: object) {
  const input = { items: [VALUE_ITEM, VALUE_ITEM, { code: '2500' }], ...fields };
  return { kind: 'customInvoice', lawVersion: '2025-06-01', input };
}

test.each([
  [{ code: '9999' }, 'code: codeNotInLawVersion'],
  [{ code: 'constructor' }, 'code: codeNotInLawVersion'],
  [{ code: '1008' }, 'code: codeNotPickable'],
  [{ code: '7003' }, 'code: codeNotPickable'],
  [{ code: '4110' }, 'code: codeNeedsTreasury'],
  [{ code: '3100' }, 'valueCents: required'],
  [{ code: '', valueCents: 500_000 }, 'rate: required'],
  [{ code: '3401', valueCents: 500_000 }, 'rate: required'],
  [{ code: '4141' }, 'amountCents: required'],
  [{ code: '7001' }, 'amountCents: required'],
  [{ ...VALUE_ITEM, rate: 3.1 }, 'rate: itemRateOutOfRange'],
  [{ code: '2300', valueCents: 500_000, rate: 0.4 }, 'rate: itemRateOutOfRange'],
  [{ code: '3102', amountCents: 71_901 }, 'amountCents: itemAmountOutOfRange'],
  [{ code: '4141', amountCents: 100_000_001 }, 'amountCents: itemAmountAboveMaximum'],
  [{ ...VALUE_ITEM, amountCents: 100 }, 'amountCents: fieldNotForCode'],
  [{ ...VALUE_ITEM, quantity: 2 }, 'quantity: fieldNotForCode'],
  [{ code: '2503', amountCents: 100 }, 'amountCents: fieldNotForCode'],
  [{ code: '2503', description: 'Text' }, 'description: fieldNotForCode'],
  [{ code: '2503', quantity: 0 }, 'quantity: quantityOutOfRange'],
  [{ code: '2500', hasClientIncrease: true }, 'hasClientIncrease: fieldNotForCode'],
])('rejects the item %j', (item, expectedIssue) => {
  expect(listIssues(customInvoiceCalculationSchema, createCalculation({ items: [item] }))).toEqual([
    `input.items.0.${expectedIssue}`,
  ]);
});

test.each([
  ['items: invoiceItemRequired', { items: [] }],
  ['items: tooManyInvoiceItems', { items: Array(101).fill(VALUE_ITEM) }],
  ['advances: tooManyInvoiceEntries', { advances: Array(31).fill({ amountCents: 1 }) }],
  [
    'disbursements.0.description: descriptionTooLong',
    { disbursements: [{ description: 'x'.repeat(121), amountCents: 1 }] },
  ],
  [
    'credits.0.itemIndex: creditNeedsFee',
    { credits: [{ kind: 'amount', itemIndex: 3, amountCents: 1 }] },
  ],
  [
    'credits.0.rate: creditRateOutOfRange',
    { credits: [{ kind: 'rate', itemIndex: 0, rate: 0, valueCents: 1 }] },
  ],
  ['caps.0.itemIndexes: capNeedsTwoItems', { caps: [{ itemIndexes: [0] }] }],
  ['caps.0.itemIndexes: capNeedsValueFees', { caps: [{ itemIndexes: [0, 2] }] }],
  ['caps.1.itemIndexes: itemCappedTwice', { caps: Array(2).fill({ itemIndexes: [0, 1] }) }],
])('reports %s', (expectedIssue, fields) => {
  expect(listIssues(customInvoiceCalculationSchema, createCalculation(fields))).toEqual([
    `input.${expectedIssue}`,
  ]);
});

test('a rate outside its range is rejected with the range', () => {
  const calculation = createCalculation({ items: [{ code: '2300', valueCents: 1, rate: 2.6 }] });
  expect(v.safeParse(customInvoiceCalculationSchema, calculation).issues).toMatchObject([
    { expected: '0,5 – 2,5' },
  ]);
});
