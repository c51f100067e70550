import type { CriminalInput, StageInput } from '../../fees/criminal/criminalInput';
import { findChosenCents } from '../../fees/criminal/defenceFeeLines';
import type { StageLevel } from '../../fees/criminal/feeCodes';
import { listStageRangeFees, type RangeFee } from '../../fees/criminal/rangeFees';
import type { LawVersion } from '../../law/lawVersions';
import { createAmountText, createFieldText, createOptionalCountText } from '../fieldText';
import { createTravelForm } from '../travelForm';
import { type CriminalForm, INITIAL_CRIMINAL_FORM, type StageForm } from './criminalForm';
import { getAmountKey, type TypedAmounts } from './typedAmounts';

/** The form has one count for the hearings before the administrative authority; the input has two. */
function mergeAdministrativeHearings(input: CriminalInput): CriminalInput {
  const stages = input.stages.map(stage =>
    input.procedureType === 'regulatory' && stage.level === 'preliminary'
      ? {
          ...stage,
          hearingDayCount: 0,
          nonTrialHearingCount: stage.hearingDayCount + stage.nonTrialHearingCount,
        }
      : stage,
  );
  return { ...input, stages };
}

function createStageForm(
  input: CriminalInput,
  level: StageLevel,
  caseLawVersion: LawVersion,
): StageForm {
  const stage = input.stages.find(candidate => candidate.level === level);
  if (!stage) {
    return { ...INITIAL_CRIMINAL_FORM[level], isActive: false };
  }
  return {
    isActive: true,
    lawVersion: stage.lawVersion === caseLawVersion ? null : stage.lawVersion,
    hearingDayCount: String(stage.hearingDayCount),
    over5HoursDayCount: String(stage.over5HoursDayCount),
    over8HoursDayCount: String(stage.over8HoursDayCount),
    nonTrialHearingCount: String(stage.nonTrialHearingCount),
    isDetained: stage.isDetained,
    hasDisposalFee: stage.hasDisposalFee,
    hasConfiscationFee: stage.hasConfiscationFee,
    travel: stage.travel ? createTravelForm(stage.travel) : null,
  };
}

function listDayFeesCents(
  { hearingDayFeesCents = [] }: StageInput,
  { firstDayIndex, quantity }: RangeFee,
): (number | null)[] {
  return firstDayIndex === null
    ? []
    : hearingDayFeesCents.slice(firstDayIndex, firstDayIndex + quantity);
}

function createTypedAmounts(input: CriminalInput): TypedAmounts {
  const amounts: TypedAmounts = {};
  function addAmount(key: string, cents: number | null | undefined): void {
    if (typeof cents === 'number') {
      amounts[key] = createAmountText(cents);
    }
  }
  input.stages.forEach((stage, stageIndex) => {
    for (const fee of listStageRangeFees(input, stage, stageIndex)) {
      addAmount(getAmountKey(fee), findChosenCents(fee, input, stage));
      listDayFeesCents(stage, fee).forEach((cents, dayIndex) =>
        addAmount(getAmountKey(fee, dayIndex + 1), cents),
      );
    }
  });
  return amounts;
}

export function createCriminalForm(
  savedInput: CriminalInput,
  caseLawVersion: LawVersion,
): CriminalForm {
  const input = mergeAdministrativeHearings(savedInput);
  const { fineCents, fileInspection } = input;
  const hasConfiscationFee = input.stages.some(stage => stage.hasConfiscationFee);
  return {
    procedureType: input.procedureType,
    court: input.court ?? INITIAL_CRIMINAL_FORM.court,
    fine: fineCents === undefined ? '' : createAmountText(fineCents),
    isAppointed: input.isAppointed,
    hasBasicFee: input.hasBasicFee,
    preliminary: createStageForm(input, 'preliminary', caseLawVersion),
    first: createStageForm(input, 'first', caseLawVersion),
    appeal: createStageForm(input, 'appeal', caseLawVersion),
    revision: createStageForm(input, 'revision', caseLawVersion),
    confiscationValue: hasConfiscationFee ? createAmountText(input.confiscationValueCents) : '',
    hasFileInspection: fileInspection !== undefined,
    pageCount: createOptionalCountText(fileInspection?.pageCount),
    colorPageCount: createOptionalCountText(fileInspection?.colorPageCount),
    hasShippingFee: fileInspection?.hasShippingFee ?? INITIAL_CRIMINAL_FORM.hasShippingFee,
    midpointPercent: createFieldText('decimal', input.midpointPercent ?? 100),
    amounts: createTypedAmounts(input),
  };
}
