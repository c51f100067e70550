import { listCaseCalculations, listLines } from '../../../test/fixtures/caseLines';
import { type CostLine, createLine } from '../fees/invoice/costLine';
import { createRateLine, createRatedValue } from '../fees/invoice/feeLines';
import { createI18n } from '../i18n/createI18n';
import { describeLine } from './lineDescription';
import { explainLine } from './lineExplanation';

const TARIFF = { table: 'rvg', lawVersion: '2025-06-01' } as const;
const CASES = listCaseCalculations().map(
  ({ name, calculation }) => [name, listLines(calculation)] as const,
);
const { t } = createI18n('de');

/** Reads `−1.234,50 €` as -123450. */
function parseDisplayedCents(text = '') {
  return Number(text.replace('−', '-').replace(/[^\d-]/g, ''));
}

/** The amount that a reader arrives at from the displayed steps alone. */
function deriveAmountCents(line: CostLine) {
  const steps = explainLine(line, t);
  const lastStep = steps[steps.length - 1];
  const lastCents = parseDisplayedCents(lastStep?.value);
  const previousCents = parseDisplayedCents(steps[steps.length - 2]?.value);
  switch (line.basis.kind) {
    case 'credit':
      return lastStep?.label === t('report.step.absorbed')
        ? lastCents - previousCents
        : 0 - lastCents;
    case 'cap':
      return previousCents - lastCents;
    case 'rerun':
      return Math.max(previousCents - lastCents, 0);
    case 'range':
      return lastStep?.label === t('report.step.quantity') ? previousCents * lastCents : lastCents;
    default:
      return lastCents;
  }
}

function listStepTexts(line: CostLine) {
  return explainLine(line, t).map(({ label, value }) => `${label}: ${value}`.replace(/\s/g, ' '));
}

describe.each(['de', 'en'] as const)('language %s', language => {
  const i18n = createI18n(language);
  // An unresolved key or placeholder stays in the text as it is written in the source.
  const unresolvedPattern = /\b(report|common|law)\.\w|\{\{|NaN|undefined/;

  test.each(CASES)('every text of case %s resolves', (_name, lines) => {
    const texts = lines
      .flatMap(line => [describeLine(line, i18n.t), ...explainLine(line, i18n.t)])
      .flatMap(Object.values);
    expect(texts.filter(text => unresolvedPattern.test(text ?? ''))).toEqual([]);
  });
});

test.each(CASES)('the steps of case %s lead to each amount', (_name, lines) => {
  expect(lines.map(deriveAmountCents)).toEqual(lines.map(line => line.amountCents));
});

test('a fee for several clients shows the VV 1008 increase', () => {
  const line = createRateLine('proceedingsFee', '3100', TARIFF, 1300, 1_000_000, 600);
  expect(listStepTexts(line)).toEqual([
    'Wert: 10.000,00 €',
    '1,0-Gebühr nach § 13 RVG: 652,00 €',
    'Gebührensatz: 1,3',
    'Erhöhung nach VV 1008: 0,6',
    '1,9 × 652,00 €: 1.238,80 €',
  ]);
});

test('a fee below the minimum ends with the minimum', () => {
  const line = createRateLine('valueFee', '', TARIFF, 100, 50_000);
  expect(listStepTexts(line).slice(-2)).toEqual([
    '0,1 × 51,50 €: 5,15 €',
    'Mindestbetrag: 15,00 €',
  ]);
});

test('a rerun below the minimum shows the minimum before the fee already charged', () => {
  const line = createLine('rerunCourtFee', 'KV', '1210', 0, {
    kind: 'rerun',
    rated: createRatedValue({ ...TARIFF, table: 'gkg' }, 250, 50_000),
    chargedValueCents: 50_000,
    chargedFeeCents: 1500,
  });
  expect(listStepTexts(line).slice(-2)).toEqual([
    'Mindestbetrag: 15,00 €',
    'Bereits erhoben aus 500,00 €: 15,00 €',
  ]);
});

test('an allowance below its maximum does not mention the maximum', () => {
  const line = createLine('expenseAllowance', 'VV', '7002', 1030, {
    kind: 'percentage',
    basisPoints: 2000,
    baseCents: 5150,
    maximumCents: 2000,
  });
  expect(listStepTexts(line)).toEqual(['Gebühren vor Anrechnung: 51,50 €', 'Davon 20 %: 10,30 €']);
});

test('the VV 1008 increase of a fixed fee starts from that fee', () => {
  const line = createLine('scheduleFee', 'VV', '1008', 3060, {
    kind: 'percentage',
    basisPoints: 3000,
    baseCents: 10_200,
    maximumCents: null,
  });
  expect(listStepTexts(line)).toEqual(['Gebühr: 102,00 €', 'Davon 30 %: 30,60 €']);
});

test('a credit reduced by a joint limit first shows its full amount', () => {
  const line = createLine('feeCredit', 'VV', '2300', -19_337, {
    kind: 'credit',
    provision: '§ 15a Abs. 2 RVG',
    rated: createRatedValue(TARIFF, 650, 500_000),
    unlimitedCents: 19_337,
    absorbedCents: 0,
  });
  expect(listStepTexts(line).slice(-2)).toEqual([
    '0,65 × 354,50 €: 230,43 €',
    'Anzurechnen: 193,37 €',
  ]);
});
