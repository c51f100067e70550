import type { TFunction } from 'i18next';
import { type CalculationOf, calculateReport } from '../fees/calculation';
import { compareCriminalTotals, getStageType } from '../fees/criminal/calculateCriminalCosts';
import type { CriminalInput, StageInput } from '../fees/criminal/criminalInput';
import type { ProcedureType, StageLevel } from '../fees/criminal/feeCodes';
import { formatCompactCents } from '../money/formatting';
import { joinParts } from './lineDescription';
import { formatAmountLine, formatHeading, formatReport, type Paragraph } from './reportText';

const COMPARED_TOTALS = [
  'minimumCents',
  'midpointCents',
  'maximumCents',
  'appointedCents',
] as const;

type Comparison = { figures: { label: string; amountCents: number }[]; note: string };

export function getDefenceStageName(
  procedureType: ProcedureType,
  level: StageLevel,
  t: TFunction,
): string {
  return t(`report.stage.${getStageType(procedureType, level)}`);
}

/** `Strafsache · Amtsgericht · Wahlverteidiger`. */
export function describeCriminalCase(input: CriminalInput, t: TFunction): string {
  const { procedureType, court, fineCents, isAppointed } = input;
  return joinParts([
    t(`criminal.procedure.${procedureType}`),
    procedureType === 'criminal'
      ? court && t(`criminal.courtName.${court}`)
      : fineCents !== undefined && `${t('criminal.fine')} ${formatCompactCents(fineCents)}`,
    t(isAppointed ? 'criminal.counsel.appointed' : 'criminal.counsel.private'),
  ]);
}

/** The totals of the same case at other fee levels, with what they include. */
export function describeComparison(
  calculation: CalculationOf<'criminal'>,
  t: TFunction,
): Comparison {
  const { procedureType, isAppointed, stages } = calculation.input;
  const totals = compareCriminalTotals(calculation.input, calculation);
  // Private counsel is not asked for long days.
  const shouldMentionLongDays =
    procedureType === 'criminal' && !isAppointed && stages.some(stage => stage.hearingDayCount > 0);
  const sentences = [
    t('criminal.comparison.basis'),
    stages.some(stage => stage.hasDisposalFee) && t('criminal.comparison.disposalFee'),
    shouldMentionLongDays && t('criminal.comparison.longDays'),
  ];
  return {
    figures: COMPARED_TOTALS.map(key => ({
      label: t(`criminal.comparison.${key}`),
      amountCents: totals[key],
    })),
    note: sentences.filter(Boolean).join(' '),
  };
}

function describeStage(procedureType: ProcedureType, stage: StageInput, t: TFunction): string {
  const { level, hearingDayCount, nonTrialHearingCount } = stage;
  const hearingsLabel = t(level === 'preliminary' ? 'criminal.hearings' : 'criminal.otherHearings');
  return joinParts([
    getDefenceStageName(procedureType, level, t),
    hearingDayCount > 0 && `${t('criminal.hearingDays')}: ${hearingDayCount}`,
    nonTrialHearingCount > 0 && `${hearingsLabel}: ${nonTrialHearingCount}`,
    stage.isDetained && t('criminal.detention'),
  ]);
}

export function formatCriminalCalculation(
  calculation: CalculationOf<'criminal'>,
  t: TFunction,
): Paragraph[] {
  const { input } = calculation;
  const report = calculateReport(calculation);
  const { figures, note } = describeComparison(calculation, t);
  return [
    [
      describeCriminalCase(input, t),
      ...input.stages.map(stage => `- ${describeStage(input.procedureType, stage, t)}`),
    ],
    ...formatReport(report, calculation.kind, t),
    [
      formatHeading(t('criminal.comparison.title')),
      ...figures.map(({ label, amountCents }) => formatAmountLine(label, amountCents)),
      note,
    ],
  ];
}
