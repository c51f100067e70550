import { isCourtRequired, isFineRequired } from '../../fees/criminal/criminalIssues';
import { type ProcedureType, STAGE_LEVELS, type StageLevel } from '../../fees/criminal/feeCodes';
import { listRangeFees, type RangeFee } from '../../fees/criminal/rangeFees';
import { MAXIMUM_REPETITION_COUNT } from '../../fees/inputSchemas';
import type { LawVersion } from '../../law/lawVersions';
import { findFieldValue } from '../fieldText';
import type { CriminalForm, StageForm } from './criminalForm';

// Which answers of the form apply. The screen hides the others and parsing drops them; the form
// keeps them, so that they return with the answer that they depend on.

export type StageQuestions = Record<'trialDays' | 'longDays' | 'detention', boolean>;

/** The count in a field, limited to the valid range; 0 while the text is no number. */
export function getHearingCount(text: string): number {
  return Math.min(findFieldValue('count', text) ?? 0, MAXIMUM_REPETITION_COUNT);
}

export function listPossibleLevels(procedureType: ProcedureType): StageLevel[] {
  return STAGE_LEVELS.filter(level => procedureType === 'criminal' || level !== 'appeal');
}

export function listActiveLevels(form: CriminalForm): StageLevel[] {
  return listPossibleLevels(form.procedureType).filter(level => form[level].isActive);
}

export function shouldAskForCourt(form: CriminalForm): boolean {
  return (
    form.procedureType === 'criminal' &&
    listActiveLevels(form).some(level => isCourtRequired({ ...form[level], level }))
  );
}

/** The active stages whose fees depend on the fine. */
export function listFineLevels(form: CriminalForm): StageLevel[] {
  return form.procedureType === 'regulatory'
    ? listActiveLevels(form).filter(level => isFineRequired({ level }))
    : [];
}

export function getStageQuestions(
  { procedureType, isAppointed }: Pick<CriminalForm, 'procedureType' | 'isAppointed'>,
  level: StageLevel,
  stage: StageForm,
): StageQuestions {
  const isCriminal = procedureType === 'criminal';
  const hasTrial = level !== 'preliminary';
  return {
    trialDays: hasTrial,
    longDays: isCriminal && isAppointed && hasTrial && getHearingCount(stage.hearingDayCount) > 0,
    detention: isCriminal,
  };
}

/** The fees that private counsel can adjust. Errors in other fields do not empty the list. */
export function listAdjustableFees(form: CriminalForm, caseLawVersion: LawVersion): RangeFee[] {
  const fineCents = findFieldValue('amount', form.fine) ?? undefined;
  const isFineMissing = fineCents === undefined && listFineLevels(form).length > 0;
  if (form.isAppointed || isFineMissing) {
    return [];
  }
  const stages = listActiveLevels(form).map(level => ({
    level,
    lawVersion: form[level].lawVersion ?? caseLawVersion,
    hearingDayCount: level === 'preliminary' ? 0 : getHearingCount(form[level].hearingDayCount),
    nonTrialHearingCount: getHearingCount(form[level].nonTrialHearingCount),
    isDetained: form[level].isDetained,
  }));
  return listRangeFees({ ...form, fineCents, stages });
}
