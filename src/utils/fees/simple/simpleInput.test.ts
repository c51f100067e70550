import * as v from 'valibot';
import { listIssues } from '../../../../test/fixtures/schemaIssues';
import { simpleCalculationSchema } from './simpleInput';

function createCalculation(fields: object) {
  const input = { disputeValueCents: 500_000, feeRate: 1, ...fields };
  return { kind: 'simple', lawVersion: '2025-06-01', input };
}

test.each([
  ['19 % VAT', { vatRate: 0.19 }],
  ['no legal aid', { input: { hasLegalAid: false } }],
])('defaults to %s', (_title, expected) => {
  expect(v.parse(simpleCalculationSchema, createCalculation({}))).toMatchObject(expected);
});

test.each([
  [{ disputeValueCents: 0 }, 'input.disputeValueCents: valueNotPositive'],
  [{ disputeValueCents: 3_000_000_001 }, 'input.disputeValueCents: valueAboveMaximum'],
  [{ feeRate: 0.09 }, 'input.feeRate: feeRateOutOfRange'],
  [{ feeRate: 3.01 }, 'input.feeRate: feeRateOutOfRange'],
])('rejects %j', (fields, expectedIssue) => {
  expect(listIssues(simpleCalculationSchema, createCalculation(fields))).toEqual([expectedIssue]);
});
