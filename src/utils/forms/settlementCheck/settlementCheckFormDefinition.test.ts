import fc from 'fast-check';
import * as v from 'valibot';
import { CALCULATION_ARBITRARIES } from '../../../../test/fixtures/calculationArbitraries';
import {
  costRuleArbitrary,
  createQuotaRule,
  parseCivilCalculation,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import type { CivilCalculation } from '../../fees/civil/civilInput';
import { compareSettlement } from '../../fees/settlementCheck/compareSettlement';
import { settlementCheckCalculationSchema } from '../../fees/settlementCheck/settlementCheckInput';
import { civilFormDefinition } from '../civil/civilFormDefinition';
import { createSettlementCheck } from './createSettlementCheck';
import type { SettlementCheckForm } from './settlementCheckForm';
import { settlementCheckFormDefinition } from './settlementCheckFormDefinition';

const OPTIONS = { lawVersion: '2025-06-01', vatRate: 0.19 } as const;
const { initialForm, parseForm, createForm } = settlementCheckFormDefinition;

function parseChanges(
  changes: Partial<SettlementCheckForm>,
  clientRole: 'plaintiff' | 'defendant' = 'plaintiff',
) {
  const civil = { ...initialForm.civil, disputeValue: '10000', clientRole };
  return parseForm({ ...initialForm, civil, ...changes }, OPTIONS);
}

function createCaseForm(input: object) {
  const check = createSettlementCheck(parseCivilCalculation(input));
  if (!check) {
    throw new Error('input has no instance');
  }
  return createForm(check);
}

test.each([
  ['plaintiff', '30', 3000, 10_000],
  ['defendant', '30', 7000, 10_000],
  ['plaintiff', '1/3', 1, 3],
  ['defendant', '1/3', 2, 3],
] as const)(
  'a %s with the own quota %s gives the plaintiff quota %d/%d',
  (role, ownCostQuota, numerator, denominator) => {
    expect(parseChanges({ ownCostQuota }, role).calculation?.input.settlementCostRule).toEqual(
      createQuotaRule(numerator, denominator),
    );
  },
);

test('reports a defendant quota above 100 % as too high, not as negative', () => {
  const { errors } = parseChanges({ ownCostQuota: '120' }, 'defendant');
  expect(Object.values(errors)).toMatchObject([{ code: 'quotaAboveOne' }]);
});

test('ignores the quota if each side bears its own costs', () => {
  const { calculation } = parseChanges({ ownCostQuota: 'x', isEachBearingOwnCosts: true });
  expect(calculation?.input.settlementCostRule).toEqual({ kind: 'eachBearsOwnCosts' });
});

test('treats an offer of 0 as an offer', () => {
  expect(parseChanges({ offer: '0' }).calculation?.input.offerCents).toBe(0);
});

test('takes the agreed quota of a settled case as the share of a defendant', () => {
  const form = createCaseForm({
    clientRole: 'defendant',
    instances: [{ level: 'first', ending: 'settlement', costRule: createQuotaRule(30) }],
  });
  expect(form).toMatchObject({ ownCostQuota: '70', isEachBearingOwnCosts: false });
});

test('accepts a value below the settled value of the case', () => {
  const form = createCaseForm({
    instances: [{ level: 'first', ending: 'settlement', settledValueCents: 600_000 }],
  });
  expect(
    parseForm({ ...form, civil: { ...form.civil, disputeValue: '5000' } }, OPTIONS).errors,
  ).toEqual({});
});

test('creates no check for a case without an instance', () => {
  expect(
    createSettlementCheck(parseCivilCalculation({ outOfCourt: {}, instances: [] })),
  ).toBeNull();
});

/** The case as the wizard would hold it, without the answers that do not apply. */
function pruneCase(civil: CivilCalculation) {
  const options = { lawVersion: civil.lawVersion, vatRate: civil.vatRate };
  return civilFormDefinition.parseForm(civilFormDefinition.createForm(civil), options).calculation;
}

test('parseForm(createForm(calculation)) gives the same comparison', () => {
  const entries = fc.record({
    winProbabilityPercent: fc.nat(10_000).map(basisPoints => basisPoints / 100),
    settlementCostRule: costRuleArbitrary,
    offerCents: fc.option(fc.nat(3_000_000_000), { nil: undefined }),
    claimCents: fc.option(fc.nat(3_000_000_000), { nil: undefined }),
  });
  fc.assert(
    fc.property(CALCULATION_ARBITRARIES.civil.map(pruneCase), entries, (civil, input) => {
      fc.pre(civil !== null && civil.input.instances.length > 0);
      const options = { lawVersion: civil.lawVersion, vatRate: civil.vatRate };
      const original = v.parse(settlementCheckCalculationSchema, {
        kind: 'settlementCheck',
        ...options,
        input: { ...input, civil: civil.input },
      });
      const { calculation } = parseForm(createForm(original), options);
      expect(calculation && compareSettlement(calculation.input, options)).toEqual(
        compareSettlement(original.input, options),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
