import type { CriminalInput, StageInput } from '../../fees/criminal/criminalInput';
import type { StageLevel } from '../../fees/criminal/feeCodes';
import type { RangeFee } from '../../fees/criminal/rangeFees';
import { findAmountRangeIssues } from '../../fees/fieldIssues';
import type { LawVersion } from '../../law/lawVersions';
import { readCopies } from '../copiesForm';
import type { FieldReader } from '../fieldReader';
import { readTravel } from '../travelForm';
import {
  getStageQuestions,
  listActiveLevels,
  listAdjustableFees,
  listFineLevels,
  shouldAskForCourt,
} from './applicability';
import type { CriminalForm } from './criminalForm';
import { getAmountKey, listTypedDayNumbers, type TypedAmounts } from './typedAmounts';

/** The shape of `Input` before validation. */
type Candidate<Input> = Partial<Record<keyof Input, unknown>>;

/** Checks the range here, so that the error has the key of its field and waits for no other field. */
function readAmount(
  reader: FieldReader,
  amounts: TypedAmounts,
  fee: RangeFee,
  dayNumber?: number,
): number | undefined {
  const key = getAmountKey(fee, dayNumber);
  const cents = reader.read('amount', key, amounts[key] ?? '');
  const [issue] = findAmountRangeIssues(cents, fee, [key], 'defenceFeeOutOfRange');
  if (issue) {
    reader.addError(key, { code: 'defenceFeeOutOfRange', params: { expected: issue.expected } });
    return undefined;
  }
  return cents;
}

function readStageAmounts(
  reader: FieldReader,
  amounts: TypedAmounts,
  fees: RangeFee[],
): Pick<StageInput, 'chosenFeesCents' | 'hearingDayFeesCents'> {
  const chosenFeesCents: StageInput['chosenFeesCents'] = {};
  const sparseDayFeesCents: (number | undefined)[] = [];
  for (const fee of fees) {
    const feeCents = readAmount(reader, amounts, fee);
    if (feeCents !== undefined) {
      chosenFeesCents[fee.lineType] = feeCents;
    }
    for (const dayNumber of listTypedDayNumbers(amounts, fee)) {
      const dayIndex = (fee.firstDayIndex ?? 0) + dayNumber - 1;
      sparseDayFeesCents[dayIndex] = readAmount(reader, amounts, fee, dayNumber);
    }
  }
  return {
    chosenFeesCents,
    hearingDayFeesCents: Array.from(sparseDayFeesCents, cents => cents ?? null),
  };
}

/** `reader` is positioned at the stage. */
function readStage(
  reader: FieldReader,
  form: CriminalForm,
  level: StageLevel,
): Candidate<StageInput> {
  const stage = form[level];
  const questions = getStageQuestions(form, level, stage);
  const readCount = (field: Extract<keyof typeof stage, `${string}Count`>): number | undefined =>
    reader.readRequired('count', field, stage[field]);
  return {
    level,
    lawVersion: stage.lawVersion ?? undefined,
    hearingDayCount: questions.trialDays ? readCount('hearingDayCount') : 0,
    over5HoursDayCount: questions.longDays ? readCount('over5HoursDayCount') : 0,
    over8HoursDayCount: questions.longDays ? readCount('over8HoursDayCount') : 0,
    nonTrialHearingCount: readCount('nonTrialHearingCount'),
    isDetained: questions.detention && stage.isDetained,
    hasDisposalFee: stage.hasDisposalFee,
    hasConfiscationFee: stage.hasConfiscationFee,
    travel: stage.travel ? readTravel(reader.enter('travel'), stage.travel) : undefined,
  };
}

/** The answers that apply, as a candidate for the input schema. */
export function readCriminalInput(
  reader: FieldReader,
  form: CriminalForm,
  caseLawVersion: LawVersion,
): Candidate<CriminalInput> {
  const levels = listActiveLevels(form);
  const fees = listAdjustableFees(form, caseLawVersion);
  const shouldAskForFine = listFineLevels(form).length > 0;
  const hasConfiscationFee = levels.some(level => form[level].hasConfiscationFee);
  return {
    procedureType: form.procedureType,
    court: shouldAskForCourt(form) ? form.court : undefined,
    fineCents: shouldAskForFine ? reader.readRequired('amount', 'fineCents', form.fine) : undefined,
    isAppointed: form.isAppointed,
    hasBasicFee: form.hasBasicFee,
    stages: levels.map((level, index) => ({
      ...readStage(reader.enter(`stages.${index}`), form, level),
      ...readStageAmounts(
        reader,
        form.amounts,
        fees.filter(fee => fee.stage === level),
      ),
    })),
    confiscationValueCents: hasConfiscationFee
      ? reader.readRequired('amount', 'confiscationValueCents', form.confiscationValue)
      : 0,
    fileInspection: form.hasFileInspection
      ? readCopies(reader.enter('fileInspection'), form)
      : undefined,
    midpointPercent: form.isAppointed
      ? undefined
      : reader.read('decimal', 'midpointPercent', form.midpointPercent),
  };
}
