import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCaseFiles } from './caseFiles';

// Anlage 2 RVG (2021): the 1.0 fee on 5,000 € is 334.00.
const PASSING_CASE = {
  id: 'base-fee',
  kind: 'simple',
  lawVersion: '2021-01-01',
  input: { disputeValueCents: 500_000, feeRate: 1 },
  expected: { feeCents: 33_400 },
};
const DEFENCE_FIELDS = {
  kind: 'criminal',
  input: { procedureType: 'criminal', stages: [{ level: 'preliminary' }] },
};

const directory = mkdtempSync(path.join(tmpdir(), 'cases-'));
const filePath = path.join(directory, 'cases.json');

afterAll(() => rmSync(directory, { recursive: true }));

function runText(text: string) {
  writeFileSync(filePath, text);
  return runCaseFiles([filePath]);
}

test('counts passed and failed cases', () => {
  const failingCase = { ...PASSING_CASE, expected: { feeCents: 1 } };
  expect(runText(JSON.stringify([PASSING_CASE, failingCase, null, PASSING_CASE]))).toMatchObject({
    passedCount: 2,
    failedCount: 2,
  });
});

test('accepts a byte order mark', () => {
  expect(runText(`\uFEFF${JSON.stringify([PASSING_CASE])}`).passedCount).toBe(1);
});

test.each(['', '[]', '{}', '[{'])('fails a file with the content "%s"', text => {
  expect(runText(text)).toMatchObject({ passedCount: 0, failedCount: 1 });
});

test('fails a missing file', () => {
  expect(runCaseFiles([path.join(directory, 'missing.json')]).messages).toEqual([
    expect.stringContaining('ENOENT'),
  ]);
});

test.each([
  [
    'a wrong amount',
    { expected: { feeCents: 33_401 } },
    'base-fee: expected.feeCents: expected 33401, calculated 33400',
  ],
  [
    'an amount that does not arise',
    { expected: { legalAidFeeCents: 0 } },
    'expected.legalAidFeeCents: expected 0, calculated no such amount',
  ],
  [
    'an unknown expected key',
    { expected: { feeCent: 33_400 } },
    'expected.feeCent = 33400: rejected by the schema (unknown key)',
  ],
  ['an empty expectation', { expected: {} }, 'expected: contains no amount to compare'],
  ['an unknown case key', { vat: 0.16 }, 'vat = 0.16: rejected by the schema (unknown key)'],
  [
    'an input out of range',
    { input: { disputeValueCents: 500_000, feeRate: 4 } },
    'input.feeRate = 4: rejected by the schema (feeRateOutOfRange, expected <=3)',
  ],
  [
    'the field of a cross-field rule',
    { kind: 'criminal', input: { ...DEFENCE_FIELDS.input, feeOverridesCents: { 4100: 1 } } },
    'input.feeOverridesCents.4100 = 1: rejected by the schema (defenceFeeOutOfRange',
  ],
  [
    'a misspelled stage',
    {
      ...DEFENCE_FIELDS,
      expected: { invoices: [{ stage: 'frist', party: 'own', totalCents: 0 }] },
    },
    'expected.invoices.0.stage = "frist"',
  ],
  [
    'a wrong invoice total',
    { ...DEFENCE_FIELDS, expected: { invoices: [{ stage: 'all', party: 'own', totalCents: 1 }] } },
    '(all, own, main, client): expected 1, calculated 50159',
  ],
])('reports %s', (_title, fields, expectedMessage) => {
  expect(runText(JSON.stringify([{ ...PASSING_CASE, ...fields }])).messages).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
