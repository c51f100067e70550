import fc from 'fast-check';
import {
  costRuleArbitrary,
  createQuotaRule,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import { createFieldReader } from '../fieldReader';
import { createCostRuleForm, readCostRule } from './costRuleForm';
import { convertToCostRuleForm, createCostRuleFields } from './costRuleFormFields';

test.each([
  ['2/3', 2, 3],
  [' 2 / 3 ', 2, 3],
  ['33,33', 3333, 10_000],
  ['40 %', 4000, 10_000],
])('reads the quota "%s"', (plaintiffQuota, numerator, denominator) => {
  expect(readCostRule(createFieldReader(), { kind: 'quota', plaintiffQuota })).toEqual(
    createQuotaRule(numerator, denominator),
  );
});

test.each([
  [40, 100, '40'],
  [3333, 10_000, '33,33'],
  [2, 3, '2/3'],
])('shows the quota %i/%i as "%s"', (numerator, denominator, expectedText) => {
  expect(createCostRuleForm(createQuotaRule(numerator, denominator)).plaintiffQuota).toBe(
    expectedText,
  );
});

test('a rule survives the conversion to fields and back', () => {
  fc.assert(
    fc.property(costRuleArbitrary, costRule => {
      const form = createCostRuleForm(costRule);
      expect(convertToCostRuleForm(createCostRuleFields(form))).toEqual(form);
    }),
    PROPERTY_OPTIONS,
  );
});
