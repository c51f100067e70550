import type { TFunction } from 'i18next';
import type { CostLine, LineType, RatedValue } from '../fees/invoice/costLine';
import { calculateFeeCents } from '../fees/invoice/feeLines';
import { findValueBracket } from '../law/feeTables';
import { applyRate, multiplyCents } from '../money/arithmetic';
import { formatCents, formatNumber, formatPercent, formatRate } from '../money/formatting';
import { describeLawVersion } from './lawLabels';
import {
  type BasisOf,
  describeQuantity,
  describeRatedValue,
  describeSameAs,
} from './lineDescription';

/** One step of how a line's amount was computed. */
export type ExplanationStep = { label: string; value: string; description?: string };

function createStep(label: string, cents: number, description?: string): ExplanationStep {
  return { label, value: formatCents(cents), description };
}

function explainFullFee(
  { table, lawVersion, baseValueCents, fullFeeCents }: RatedValue,
  t: TFunction,
): ExplanationStep[] {
  const { fromCents, upToCents } = findValueBracket(table, lawVersion, baseValueCents);
  return [
    createStep(
      t('report.step.value'),
      baseValueCents,
      t('common.valueBracket', { from: formatCents(fromCents), upTo: formatCents(upToCents) }),
    ),
    createStep(
      t('report.step.fullFee', { provision: t(`report.table.${table}`) }),
      fullFeeCents,
      describeLawVersion(lawVersion, t),
    ),
  ];
}

function explainProduct({ rateThousandths, fullFeeCents }: RatedValue): ExplanationStep {
  return createStep(
    `${formatRate(rateThousandths)} × ${formatCents(fullFeeCents)}`,
    applyRate(fullFeeCents, rateThousandths),
  );
}

function explainRate(
  { rated, increaseThousandths, bound }: BasisOf<'rate'>,
  amountCents: number,
  t: TFunction,
): ExplanationStep[] {
  const steps = explainFullFee(rated, t);
  if (increaseThousandths > 0) {
    steps.push(
      {
        label: t('report.step.baseRate'),
        value: formatRate(rated.rateThousandths - increaseThousandths),
      },
      { label: t('report.step.increase'), value: formatRate(increaseThousandths) },
    );
  }
  steps.push(explainProduct(rated));
  if (bound) {
    steps.push(createStep(t(`report.bound.${bound}`), amountCents));
  }
  return steps;
}

function explainCredit(
  basis: BasisOf<'credit'>,
  amountCents: number,
  t: TFunction,
): ExplanationStep[] {
  const { rated } = basis;
  const steps = rated
    ? [
        ...explainFullFee(rated, t),
        { label: t('report.step.creditedRate'), value: formatRate(rated.rateThousandths) },
      ]
    : [];
  // Several credits against one fee share a limit (§ 15a Abs. 2 RVG), which can reduce this one.
  if (rated && basis.unlimitedCents < applyRate(rated.fullFeeCents, rated.rateThousandths)) {
    steps.push(explainProduct(rated));
  }
  steps.push(createStep(t('report.step.creditable'), basis.unlimitedCents, basis.provision));
  if (basis.absorbedCents > 0) {
    steps.push(createStep(t('report.step.absorbed'), basis.absorbedCents));
  }
  if (-amountCents < basis.unlimitedCents - basis.absorbedCents) {
    steps.push(createStep(t('report.step.creditLimit'), -amountCents));
  }
  return steps;
}

function explainRange(basis: BasisOf<'range'>, t: TFunction): ExplanationStep[] {
  return [
    createStep(t('report.bound.minimum'), basis.minimumCents),
    createStep(t('report.midpoint'), basis.midpointCents),
    createStep(t('report.bound.maximum'), basis.maximumCents),
    createStep(t('report.step.chosen'), basis.unitCents),
    ...(basis.quantity > 1
      ? [{ label: t('report.step.quantity'), value: formatNumber(basis.quantity) }]
      : []),
  ];
}

function explainRerun(basis: BasisOf<'rerun'>, t: TFunction): ExplanationStep[] {
  const { rated, chargedValueCents, chargedFeeCents } = basis;
  const steps = [...explainFullFee(rated, t), explainProduct(rated)];
  const feeCents = calculateFeeCents(rated);
  if (feeCents > applyRate(rated.fullFeeCents, rated.rateThousandths)) {
    steps.push(createStep(t('report.bound.minimum'), feeCents));
  }
  steps.push(
    createStep(
      t('report.step.charged', { value: formatCents(chargedValueCents) }),
      chargedFeeCents,
    ),
  );
  return steps;
}

function getPercentageBaseLabel(type: LineType, t: TFunction): string {
  switch (type) {
    case 'vat':
      return t('report.step.netTotal');
    case 'expenseAllowance':
      return t('report.step.feesBeforeCredit');
    default:
      // The fee that VV 1008 increases.
      return t('report.line.scheduleFee');
  }
}

function explainPercentage(
  line: CostLine,
  { basisPoints, baseCents }: BasisOf<'percentage'>,
  t: TFunction,
): ExplanationStep[] {
  const shareCents = multiplyCents(baseCents, basisPoints, 10_000);
  const steps = [
    createStep(getPercentageBaseLabel(line.type, t), baseCents),
    createStep(t('report.step.share', { percent: formatPercent(basisPoints / 100) }), shareCents),
  ];
  if (line.amountCents < shareCents) {
    steps.push(createStep(t('report.bound.maximum'), line.amountCents));
  }
  return steps;
}

/** The steps that lead to a line's amount; the amount itself is not among them. */
export function explainLine(line: CostLine, t: TFunction): ExplanationStep[] {
  const { basis, amountCents } = line;
  switch (basis.kind) {
    case 'rate':
      return explainRate(basis, amountCents, t);
    case 'credit':
      return explainCredit(basis, amountCents, t);
    case 'cap':
      return [
        ...explainFullFee(basis.rated, t),
        createStep(
          t('report.detail.atMost', { limit: describeRatedValue(basis.rated, t) }),
          basis.limitCents,
          basis.provision,
        ),
        createStep(t('report.step.uncapped'), basis.uncappedCents),
      ];
    case 'rerun':
      return explainRerun(basis, t);
    case 'lapsed':
      return [createStep(t('report.detail.lapsed', { provision: basis.provision }), amountCents)];
    case 'range':
      return explainRange(basis, t);
    case 'quantity':
      return [createStep(describeQuantity(basis, t), amountCents)];
    case 'sameAs':
      return [createStep(describeSameAs(basis, t), amountCents)];
    case 'percentage':
      return explainPercentage(line, basis, t);
    case 'entered':
      return [createStep(t('report.step.entered'), amountCents, basis.description || undefined)];
  }
}
