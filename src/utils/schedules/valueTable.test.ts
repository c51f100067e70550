import type { FeeTable } from '../law/feeTables';
import { createValueTable, findRowIndex } from './valueTable';

function findRow(table: FeeTable, valueCents: number) {
  const valueTable = createValueTable(table, '2025-06-01');
  return valueTable.rows[findRowIndex(valueTable, valueCents)];
}

// Anlage 2 RVG, § 49 RVG and Anlage 2 GKG; above 500,000 €, § 13 Abs. 1 RVG adds 175 € a step.
test.each<[FeeTable, number, number, number]>([
  ['rvg', 1, 500_00, 51_50],
  ['rvg', 5000_00, 5000_00, 354_50],
  ['rvg', 5000_01, 6000_00, 414_00],
  ['rvg', 500_000_01, 550_000_00, 3927_00],
  ['legalAid', 5000_00, 5000_00, 319_00],
  ['gkg', 10_000_00, 10_000_00, 283_00],
])(
  'in %s, %i cents lie in the row up to %i with a fee of %i',
  (table, valueCents, upToCents, feeCents) => {
    expect(findRow(table, valueCents)).toMatchObject({ upToCents, feeCents });
  },
);

test('a table ends at the maximum value of § 22 Abs. 2 RVG', () => {
  expect(createValueTable('rvg', '2025-06-01').rows.pop()?.upToCents).toBe(30_000_000_00);
});

test('the last row of § 49 RVG is open-ended', () => {
  expect(findRow('legalAid', 100_000_00)).toMatchObject({ isOpenEnded: true, feeCents: 786_00 });
});
