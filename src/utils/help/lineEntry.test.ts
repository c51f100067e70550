import { listCaseCalculations, listLines } from '../../../test/fixtures/caseLines';
import { createLine } from '../fees/invoice/costLine';
import { createQuantityLine } from '../fees/invoice/expenseLines';
import { createScheduleLine } from '../fees/invoice/feeLines';
import { findLineEntry } from './lineEntry';

const DEFAULT_LAW_VERSION = '2025-06-01';

test('a value-based line uses its own law version', () => {
  const line = createScheduleLine(
    'courtFee',
    '1210',
    { table: 'gkg', lawVersion: '2021-01-01' },
    1,
  );
  expect(findLineEntry(line, DEFAULT_LAW_VERSION)).toEqual({
    schedule: 'KV',
    code: '1210',
    lawVersion: '2021-01-01',
  });
});

test('any other line uses the default law version', () => {
  const line = createQuantityLine('mileage', '7003', 'km', 10, 42);
  expect(findLineEntry(line, DEFAULT_LAW_VERSION)?.lawVersion).toBe(DEFAULT_LAW_VERSION);
});

test('a line without a number has no entry', () => {
  const line = createLine('disbursement', null, '', 100, { kind: 'entered', description: '' });
  expect(findLineEntry(line, DEFAULT_LAW_VERSION)).toBeNull();
});

test('every numbered line of the cases has an entry', () => {
  const linesWithoutEntry = listCaseCalculations()
    .flatMap(({ calculation }) => listLines(calculation))
    .filter(line => line.code !== '' && findLineEntry(line, DEFAULT_LAW_VERSION) === null);
  expect(linesWithoutEntry).toEqual([]);
});
