import type { TFunction } from 'i18next';
import type { CivilCalculation } from '../fees/civil/civilInput';
import { describeAllocation, type StageDescription } from './allocationDescription';
import type { AllocationRow, AllocationStep } from './allocationSteps';
import { formatAmountLine, formatHeading, type Paragraph } from './reportText';

function formatRow({ label, description, amountCents }: AllocationRow): string {
  return formatAmountLine(description ? `${label} (${description})` : label, amountCents);
}

function formatStep({ title, rows, remarks }: AllocationStep): Paragraph {
  return [
    title,
    ...rows.map(row => (row.isTotal ? formatRow(row) : `- ${formatRow(row)}`)),
    ...remarks,
  ];
}

function formatStage(stage: StageDescription, t: TFunction): Paragraph[] {
  return [
    [
      formatHeading(`${t('allocation.step.title')} · ${stage.title}`),
      `${t('allocation.rule.title')}: ${stage.ruleExplanation}`,
    ],
    ...stage.steps.map(formatStep),
    [formatRow(stage.balance)],
  ];
}

/** The client's questions first, then the equalisation of each stage and the sums. */
export function formatAllocation(calculation: CivilCalculation, t: TFunction): Paragraph[] {
  const { burden, advance, outcomes, stages, summaries } = describeAllocation(calculation, t);
  return [
    [
      formatHeading(t('allocation.view.allocation')),
      formatAmountLine(burden.label, burden.amountCents),
      `${burden.description}.`,
    ],
    advance ? [formatRow(advance)] : [],
    outcomes ? formatStep(outcomes) : [],
    ...stages.flatMap(stage => formatStage(stage, t)),
    ...summaries.map(summary => formatStep({ ...summary, title: formatHeading(summary.title) })),
  ];
}
