import { sumBy } from '../../money/arithmetic';
import { type FieldIssue, findAmountRangeIssues } from '../fieldIssues';
import type { CriminalInput, StageInput } from './criminalInput';
import { STAGE_LEVELS } from './feeCodes';
import { listStageRangeFees, type RangeFee } from './rangeFees';

function createStageIssue(
  stageIndex: number,
  field: keyof StageInput,
  message: string,
): FieldIssue {
  return { path: ['input', 'stages', stageIndex, field], message };
}

/** True for the stages whose codes follow from the fine in a regulatory matter. */
export function isFineRequired({ level }: Pick<StageInput, 'level'>): boolean {
  return level === 'preliminary' || level === 'first';
}

/** True for the stages in which a code follows from the court in a criminal matter. */
export function isCourtRequired({
  level,
  hasDisposalFee,
}: Pick<StageInput, 'level' | 'hasDisposalFee'>): boolean {
  return level === 'first' || (level === 'preliminary' && hasDisposalFee);
}

/** The court or the fine is required only where a fee depends on it. */
function findMissingFieldIssues(input: CriminalInput): FieldIssue[] {
  const { procedureType, court, fineCents, stages } = input;
  if (procedureType === 'regulatory') {
    return stages.some(isFineRequired) && fineCents === undefined
      ? [{ path: ['input', 'fineCents'], message: 'fineRequired' }]
      : [];
  }
  return stages.some(isCourtRequired) && court === undefined
    ? [{ path: ['input', 'court'], message: 'criminalCourtRequired' }]
    : [];
}

function findStageIssues(input: CriminalInput, stage: StageInput, index: number): FieldIssue[] {
  const issues: FieldIssue[] = [];
  const previous = input.stages[index - 1];
  if (input.procedureType === 'regulatory' && stage.level === 'appeal') {
    issues.push(createStageIssue(index, 'level', 'noRegulatoryAppeal'));
  }
  if (previous && STAGE_LEVELS.indexOf(stage.level) <= STAGE_LEVELS.indexOf(previous.level)) {
    issues.push(createStageIssue(index, 'level', 'defenceStagesOutOfOrder'));
  }
  if (previous && stage.lawVersion < previous.lawVersion) {
    issues.push(createStageIssue(index, 'lawVersion', 'defenceLawVersionGoesBack'));
  }
  if (stage.over5HoursDayCount + stage.over8HoursDayCount > stage.hearingDayCount) {
    const field = stage.over8HoursDayCount > 0 ? 'over8HoursDayCount' : 'over5HoursDayCount';
    issues.push(createStageIssue(index, field, 'moreLongDaysThanDays'));
  }
  return issues;
}

function findDayFeeIssues(stage: StageInput, stageIndex: number, fees: RangeFee[]): FieldIssue[] {
  const { hearingDayFeesCents = [] } = stage;
  const dayFees = fees.filter(fee => fee.firstDayIndex !== null);
  // The trial days of an investigation earn no fee, so their amounts have no effect either.
  const dayCount = Math.max(
    stage.hearingDayCount,
    sumBy(dayFees, fee => fee.quantity),
  );
  if (hearingDayFeesCents.length > dayCount) {
    return [createStageIssue(stageIndex, 'hearingDayFeesCents', 'moreDayFeesThanDays')];
  }
  // All days of a stage share one code, and so one range.
  const [range] = dayFees;
  if (range === undefined) {
    return [];
  }
  return hearingDayFeesCents.flatMap((amountCents, dayIndex) =>
    findAmountRangeIssues(
      amountCents,
      range,
      ['input', 'stages', stageIndex, 'hearingDayFeesCents', dayIndex],
      'defenceFeeOutOfRange',
    ),
  );
}

/** § 14 RVG. An amount for a code that does not arise has no effect and is not checked. */
function findAmountIssues(input: CriminalInput, stage: StageInput, index: number): FieldIssue[] {
  const fees = listStageRangeFees(input, stage, index);
  const overrideIssues = fees.flatMap(fee =>
    findAmountRangeIssues(
      input.feeOverridesCents?.[fee.code],
      fee,
      ['input', 'feeOverridesCents', fee.code],
      'defenceFeeOutOfRange',
    ),
  );
  const chosenFeeIssues = fees.flatMap(fee =>
    findAmountRangeIssues(
      stage.chosenFeesCents?.[fee.lineType],
      fee,
      ['input', 'stages', index, 'chosenFeesCents', fee.lineType],
      'defenceFeeOutOfRange',
    ),
  );
  return [...overrideIssues, ...chosenFeeIssues, ...findDayFeeIssues(stage, index, fees)];
}

/** Amounts are checked last, because their ranges follow from the other fields. */
export function findCriminalIssues(input: CriminalInput): FieldIssue[] {
  const structureIssues = [
    ...findMissingFieldIssues(input),
    ...input.stages.flatMap((stage, index) => findStageIssues(input, stage, index)),
  ];
  if (structureIssues.length > 0 || input.isAppointed) {
    return structureIssues;
  }
  return input.stages.flatMap((stage, index) => findAmountIssues(input, stage, index));
}
