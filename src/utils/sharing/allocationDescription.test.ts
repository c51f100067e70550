import fc from 'fast-check';
import {
  civilCalculationArbitrary,
  createQuotaRule,
  parseCivilCalculation,
  PROPERTY_OPTIONS,
} from '../../../test/fixtures/civilCalculations';
import { createI18n } from '../i18n/createI18n';
import { sumBy } from '../money/arithmetic';
import { describeAllocation } from './allocationDescription';
import type { AllocationRow } from './allocationSteps';

// On 10,000 € under the 2025 law a judgment costs 1,963.50 per lawyer and 849.00 for the court; a
// settlement 2,739.38 and 283.00.

const { t } = createI18n('de');
const FIRST = { level: 'first', ending: 'judgment' };
const APPEAL = { level: 'appeal', ending: 'judgment' };
const WON = { ...FIRST, costRule: createQuotaRule(0) };
const SETTLED = { ...FIRST, ending: 'settlement' };

function describeCase(input: object) {
  return describeAllocation(parseCivilCalculation(input), t);
}

function listFirstStageRemarks(input: object) {
  return describeCase(input).stages[0]?.steps.flatMap(step => step.remarks) ?? [];
}

function sumRowCents(rows: AllocationRow[]) {
  return sumBy(rows, row => row.amountCents);
}

test.each([
  ['an open judgment', {}, 'Kostenrisiko des Mandanten'],
  ['an entered rule', { instances: [WON] }, 'Belastung des Mandanten'],
  [
    'an entered rule in an earlier instance',
    { instances: [WON, APPEAL] },
    'Belastung des Mandanten',
  ],
  ['a settlement', { instances: [SETTLED] }, 'Belastung des Mandanten'],
  ['no court stage', { outOfCourt: {}, instances: [] }, 'Belastung des Mandanten'],
])('labels the burden for %s', (_title, input, expectedLabel) => {
  expect(describeCase(input).burden.label).toBe(expectedLabel);
});

test.each([
  ['a defendant', { clientRole: 'defendant' }, /849,00\s€ zahlt der Gegner/],
  ['an aided client', { own: { hasLegalAid: true } }, /§\s122 ZPO/],
  ['the labour court', { courtBranch: 'labour' }, /§\s11 GKG/],
])('says why nothing is due now for %s', (_title, input, expectedReason) => {
  expect(describeCase(input).advance).toMatchObject({
    amountCents: 0,
    description: expect.stringMatching(expectedReason),
  });
});

test.each([
  [
    'a percentage from the side of a defendant',
    { clientRole: 'defendant', instances: [{ ...FIRST, costRule: createQuotaRule(3333, 10_000) }] },
    'Kläger (Gegner) 33,33\u00A0%, Beklagter (Mandant) 66,67\u00A0%.',
  ],
  [
    'a rule taken from the appeal',
    { instances: [FIRST, { ...APPEAL, costRule: createQuotaRule(0) }] },
    'Beklagter (Gegner) trägt die Kosten. Übernommen aus der letzten Instanz.',
  ],
  [
    'the default rule of a settlement',
    { instances: [SETTLED] },
    'Kosten gegeneinander aufgehoben. Regelfall beim Vergleich, §\u00A098 ZPO.',
  ],
  [
    'a payment order without a lawsuit',
    { paymentOrder: { costRule: createQuotaRule(100) }, instances: [] },
    'Antragsteller (Mandant) trägt die Kosten.',
  ],
])('explains %s', (_title, input, expectedExplanation) => {
  expect(describeCase(input).stages[0]?.ruleExplanation).toBe(expectedExplanation);
});

test('says that the settlement outcome leaves out an additional value', () => {
  const instances = [{ ...SETTLED, extraSettlementValueCents: 500_000 }];

  expect(describeCase({ instances }).outcomes?.remarks).toContain(
    'Der Mehrwert bleibt hier außer Betracht.',
  );
});

test('shows the refund of two court fees after a settlement', () => {
  expect(describeCase({ instances: [SETTLED] }).stages[0]?.steps[0]?.rows).toContainEqual({
    label: 'Gericht zahlt zurück',
    description: 'an den Mandanten',
    amountCents: 56_600,
  });
});

test.each([
  ['the labour court', { courtBranch: 'labour' }, /§\s12a/],
  ['a business fee', { outOfCourt: {} }, /§\s15a/],
  [
    'a win against an aided party',
    { opponent: { hasLegalAid: true }, instances: [WON] },
    /§\s31 Abs\.\s3/,
  ],
  [
    'a settlement with an aided party',
    { opponent: { hasLegalAid: true }, instances: [SETTLED] },
    /§\s31 Abs\.\s4/,
  ],
])('cites the provision for %s', (_title, input, expectedProvision) => {
  expect(listFirstStageRemarks(input)).toContainEqual(expect.stringMatching(expectedProvision));
});

test('the rows of each summary add up to its total', () => {
  fc.assert(
    fc.property(civilCalculationArbitrary, calculation => {
      for (const { rows } of describeAllocation(calculation, t).summaries) {
        expect(sumRowCents(rows.slice(0, -1))).toBe(sumRowCents(rows.slice(-1)));
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test("the debtor's share less the debtor's own costs is the lawyer costs reimbursed", () => {
  fc.assert(
    fc.property(civilCalculationArbitrary, calculation => {
      for (const { steps, balance } of describeAllocation(calculation, t).stages) {
        // The rows after both sides' costs and their total.
        const [share, ownCosts, reimbursement = balance] = steps[1]?.rows.slice(3) ?? [];
        if (share && ownCosts) {
          expect(sumRowCents([share, ownCosts])).toBe(reimbursement.amountCents);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});
