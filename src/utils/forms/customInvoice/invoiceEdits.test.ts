import { INITIAL_CUSTOM_INVOICE_FORM, type ItemForm } from './customInvoiceForm';
import { appendItem, createCredit, removeItem } from './invoiceEdits';

function createForm(...codes: string[]) {
  const items = codes.reduce<ItemForm[]>((previous, code) => appendItem(previous, code), []);
  return { ...INITIAL_CUSTOM_INVOICE_FORM, items };
}

test.each([
  [['3100'], true],
  [['3101'], true],
  [['2503'], true],
  [['3104'], false],
  [['3308'], true],
  [['3305', '3308'], false],
])('VV 1008 raises the last of the new items %j: %s', (codes, isIncreased) => {
  expect(createForm(...codes).items.pop()?.hasClientIncrease).toBe(isIncreased);
});

test.each([
  [['3100'], { itemIndex: 0, kind: 'rate', code: '2300' }],
  [['3102'], { itemIndex: 0, kind: 'amount', code: '2302' }],
  [['7001', '4104'], { itemIndex: 1, kind: 'amount', code: '' }],
])('a new credit for the items %j is %j', (codes, expectedCredit) => {
  expect(createCredit(createForm(...codes), '2025-06-01')).toMatchObject(expectedCredit);
});

describe('removing the second of four items', () => {
  const form = createForm('3100', '3101', '1000', '1003');

  test.each([
    [0, 0],
    [1, null],
    [3, 2],
  ])('moves a credit from item %d to %p', (itemIndex, expectedIndex) => {
    const credits = [{ ...createCredit(form, '2025-06-01'), itemIndex }];
    expect(removeItem({ ...form, credits }, 1).credits[0]?.itemIndex).toBe(expectedIndex);
  });

  test('keeps the other items in their caps', () => {
    const caps = [{ itemIndexes: [0, 1] }, { itemIndexes: [2, 3] }];
    expect(removeItem({ ...form, caps }, 1).caps).toEqual([
      { itemIndexes: [0] },
      { itemIndexes: [1, 2] },
    ]);
  });
});
