import fc from 'fast-check';
import {
  civilCalculationArbitrary,
  createQuotaRule,
  parseCivilCalculation,
  PROPERTY_OPTIONS,
} from '../../../../test/fixtures/civilCalculations';
import { sumBy } from '../../money/arithmetic';
import { calculateCivilCosts } from '../civil/calculateCivilCosts';
import { allocateCosts } from './allocateCosts';

// On 10,000 € under the 2025 law a judgment costs 1,963.50 per lawyer and 849.00 for the court; a
// settlement 2,739.38 and 283.00.

const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };
const WON = { ...FIRST, costRule: createQuotaRule(0) };

function allocateCase(input: object) {
  const calculation = parseCivilCalculation(input);
  return allocateCosts(calculation.input, calculation);
}

describe('cost rule', () => {
  test('a payment order takes the rule of its lawsuit, not that of the appeal', () => {
    const instances = [
      { ...FIRST, costRule: createQuotaRule(1, 3) },
      { ...APPEAL, costRule: createQuotaRule(0) },
    ];

    expect(allocateCase({ paymentOrder: {}, instances }).stages[0]?.costRule).toMatchObject({
      rule: createQuotaRule(1, 3),
      isInherited: true,
    });
  });

  test.each([
    ['judgment', {}, 100, 'costRisk'],
    ['disposal', {}, 100, 'costRisk'],
    ['settlement', { settledValueCents: 1 }, 100, 'costRisk'],
    ['default', { defaultingParty: 'opponent' }, 0, 'default'],
    ['acknowledgment', {}, 0, 'acknowledgment'],
    ['withdrawal', {}, 100, 'withdrawal'],
    ['withdrawal', { level: 'appeal' }, 0, 'withdrawal'],
    ['rejectionOrder', { level: 'appeal', appellant: 'own' }, 100, 'rejectionOrder'],
  ])(
    'on %s with %j the plaintiff client bears %i percent',
    (ending, fields, percent, defaultReason) => {
      const { stages } = allocateCase({ instances: [{ ...FIRST, ending, ...fields }] });

      expect(stages[0]?.costRule).toMatchObject({ rule: createQuotaRule(percent), defaultReason });
    },
  );

  test('the cost risk falls on a defendant client too', () => {
    expect(allocateCase({ clientRole: 'defendant' }).clientBurdenCents).toBe(477_600);
  });

  test('an earlier instance inherits the default rule of the last one', () => {
    const { stages } = allocateCase({ instances: [FIRST, { ...APPEAL, ending: 'settlement' }] });

    expect(stages[0]?.costRule).toEqual({
      rule: { kind: 'eachBearsOwnCosts' },
      defaultReason: 'settlement',
      isInherited: true,
      isAgreed: true,
    });
  });

  test('an earlier instance keeps its own rule', () => {
    expect(allocateCase({ instances: [WON, APPEAL] }).stages[0]?.costRule).toEqual({
      rule: createQuotaRule(0),
      defaultReason: null,
      isInherited: false,
      isAgreed: false,
    });
  });
});

describe('a settlement of which the plaintiff bears 30 %', () => {
  const input = { instances: [{ ...FIRST, ending: 'settlement', costRule: createQuotaRule(30) }] };

  test('sets out the lawyer costs', () => {
    expect(allocateCase(input).stages[0]?.lawyerCosts).toEqual({
      exclusion: null,
      recoverableCents: { own: 273_938, opponent: 273_938 },
      totalCents: 547_876,
      shareCents: { own: 164_363, opponent: 383_513 },
      balanceCents: 109_575,
    });
  });

  test('sets out the court costs', () => {
    expect(allocateCase(input).stages[0]?.courtCosts).toEqual({
      totalCents: 28_300,
      shareCents: { own: 8490, opponent: 19_810 },
      advance: { payer: 'own', exemption: null, feeCents: 84_900, totalCents: 84_900 },
      surplusCents: 76_410,
      appliedCents: 19_810,
      refundCents: 56_600,
      outstandingCents: { own: 0, opponent: 0 },
      waivedCents: { own: 0, opponent: 0 },
      balanceCents: 19_810,
    });
  });

  test("lists the terms of the client's burden", () => {
    expect(allocateCase(input).clientBurdenTerms).toEqual([
      { type: 'courtStageInvoices', amountCents: 273_938 },
      { type: 'courtAdvances', amountCents: 84_900 },
      { type: 'courtRefunds', amountCents: -56_600 },
      { type: 'costOrderReceivable', amountCents: -129_385 },
    ]);
  });
});

describe('advance', () => {
  test.each([
    ['a plaintiff', { instances: [{ ...FIRST, courtOutlaysCents: 300_000 }] }, 84_900],
    ['a defendant', { clientRole: 'defendant' }, 0],
    ['an aided plaintiff', { own: { hasLegalAid: true } }, 0],
    ['a plaintiff before the labour court', { courtBranch: 'labour' }, 0],
    ['the applicant for a payment order', { paymentOrder: {} }, 14_150],
    ['a client without a court stage', { outOfCourt: {}, instances: [] }, 0],
  ])('the amount that %s pays at filing', (_title, input, expectedCents) => {
    expect(allocateCase(input).clientFilingAdvanceCents).toBe(expectedCents);
  });

  test('the lawsuit after a payment order requires only the remaining 2.5 fees', () => {
    expect(allocateCase({ paymentOrder: {} }).stages[1]?.courtCosts.advance.feeCents).toBe(70_750);
  });

  test("in a rerun the level's original payer advances the outlays", () => {
    const instances = [
      { ...APPEAL, appellant: 'own' },
      { level: 'revision', ending: 'judgment' },
      { ...APPEAL, isRemitted: true, courtOutlaysCents: 100_000 },
    ];

    expect(allocateCase({ instances }).stages[2]?.courtCosts.advance).toMatchObject({
      payer: 'own',
      totalCents: 100_000,
    });
  });

  test('the court collects a KV 1900 fee that the advance does not cover', () => {
    const instance = {
      ...WON,
      ending: 'settlement',
      settledValueCents: 500_000,
      extraSettlementValueCents: 500_000,
    };

    expect(allocateCase({ instances: [instance] }).stages[0]?.courtCosts.outstandingCents).toEqual({
      own: 0,
      opponent: 4263,
    });
  });

  test('the court refunds it if an aided opponent loses', () => {
    const { courtRefundCents } = allocateCase({
      opponent: { hasLegalAid: true },
      instances: [WON],
    });

    expect(courtRefundCents).toEqual({ own: 84_900, opponent: 0 });
  });
});

test.each([
  ['the gross business fee', {}, 103_244],
  ['net of deductible input tax', { own: { isInputTaxDeductible: true } }, 86_760],
  ['nothing before the labour court', { courtBranch: 'labour' }, 0],
])('the awarded damages are %s', (_title, input, expectedCents) => {
  const outOfCourt = { awardedValueCents: 1_000_000 };

  expect(allocateCase({ ...input, outOfCourt, instances: [WON] }).awardedDamagesCents).toBe(
    expectedCents,
  );
});

describe('for any valid case', () => {
  test('without legal aid both burdens sum to the costs, less deductible input tax', () => {
    fc.assert(
      fc.property(civilCalculationArbitrary, calculation => {
        const input = {
          ...calculation.input,
          own: { ...calculation.input.own, hasLegalAid: false },
          opponent: { ...calculation.input.opponent, hasLegalAid: false },
        };
        const report = calculateCivilCosts(input, calculation);
        const inputTaxCents = sumBy(
          report.stages.flatMap(stage => stage.invoices),
          ({ party, vatCents }) =>
            party !== 'court' && input[party].isInputTaxDeductible ? vatCents : 0,
        );

        const { clientBurdenCents, opponentBurdenCents } = allocateCosts(input, calculation);

        expect(clientBurdenCents + opponentBurdenCents).toBe(report.totalCents - inputTaxCents);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the court costs are advanced, outstanding or waived in full', () => {
    fc.assert(
      fc.property(civilCalculationArbitrary, calculation => {
        for (const { courtCosts } of allocateCosts(calculation.input, calculation).stages) {
          const { advance, refundCents, outstandingCents, waivedCents } = courtCosts;
          const partsCents = [
            advance.totalCents - refundCents,
            ...Object.values(outstandingCents),
            ...Object.values(waivedCents),
          ];

          expect(sumBy(partsCents, Math.abs)).toBe(courtCosts.totalCents);
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['is an integer', (value: number) => Number.isSafeInteger(value)],
    ['differs from -0', (value: number) => !Object.is(value, -0)],
  ])('every figure %s', (_title, isValid) => {
    fc.assert(
      fc.property(civilCalculationArbitrary, calculation => {
        const invalidKeys: string[] = [];
        JSON.stringify(allocateCosts(calculation.input, calculation), (key, value) => {
          if (typeof value === 'number' && !isValid(value)) {
            invalidKeys.push(key);
          }
          return value;
        });

        expect(invalidKeys).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
