import type { TFunction } from 'i18next';
import type { CostLine, LineBasis, RatedValue } from '../fees/invoice/costLine';
import { findValueBracket } from '../law/feeTables';
import { applyRate, multiplyCents } from '../money/arithmetic';
import { formatCents, formatNumber, formatPercent, formatRate } from '../money/formatting';
import { describeRatedValue, describeQuantity } from './lineDescription';
import { describeLawVersion } from './reportLabels';

/** One step of how a line's amount was computed. */
export type ExplanationStep = { label: string; value: string; description?: string };

type BasisOf<Kind extends LineBasis['kind']> = Extract<LineBasis, { kind: Kind }>;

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
  const steps = basis.rated
    ? [
        ...explainFullFee(basis.rated, t),
        { label: t('report.step.creditedRate'), value: formatRate(basis.rated.rateThousandths) },
      ]
    : [];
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

function explainPercentage(
  line: CostLine,
  basis: BasisOf<'percentage'>,
  t: TFunction,
): ExplanationStep[] {
  const { basisPoints, baseCents, maximumCents } = basis;
  return [
    createStep(
      t(line.type === 'vat' ? 'report.step.netTotal' : 'report.step.feesBeforeCredit'),
      baseCents,
    ),
    createStep(
      t('report.step.share', { percent: formatPercent(basisPoints / 100) }),
      multiplyCents(baseCents, basisPoints, 10_000),
    ),
    ...(maximumCents === null ? [] : [createStep(t('report.bound.maximum'), maximumCents)]),
  ];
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
        createStep(t('report.step.uncapped'), basis.uncappedCents),
        ...explainFullFee(basis.rated, t),
        createStep(
          t('report.detail.atMost', { limit: describeRatedValue(basis.rated, t) }),
          basis.limitCents,
          basis.provision,
        ),
      ];
    case 'rerun':
      return [
        ...explainFullFee(basis.rated, t),
        explainProduct(basis.rated),
        createStep(
          t('report.step.charged', { value: formatCents(basis.chargedValueCents) }),
          basis.chargedFeeCents,
        ),
      ];
    case 'lapsed':
      return [createStep(t('report.detail.lapsed', { provision: basis.provision }), amountCents)];
    case 'range':
      return explainRange(basis, t);
    case 'quantity':
      return [createStep(describeQuantity(basis, t), amountCents)];
    case 'sameAs':
      return [
        createStep(
          t(basis.isMidpoint ? 'report.detail.sameAsMidpoint' : 'report.detail.sameAs', {
            code: basis.sourceCode,
          }),
          amountCents,
        ),
      ];
    case 'percentage':
      return explainPercentage(line, basis, t);
    case 'entered':
      return [createStep(t('report.step.entered'), amountCents, basis.description || undefined)];
  }
}
