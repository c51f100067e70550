import type { StageLevel } from '../../fees/criminal/feeCodes';
import type { RangeFee } from '../../fees/criminal/rangeFees';
import { type FieldError, type FieldErrors, selectErrors } from '../formResult';
import { listActiveLevels } from './applicability';
import type { CriminalForm } from './criminalForm';
import { listTypedKeys } from './typedAmounts';

/** The errors in the fields of an active stage, with that of the confiscation value if it uses it. */
export function selectStageErrors(
  form: CriminalForm,
  errors: FieldErrors,
  level: StageLevel,
): FieldErrors {
  const stageErrors = selectErrors(errors, `stages.${listActiveLevels(form).indexOf(level)}`);
  const { confiscationValueCents } = errors;
  return form[level].hasConfiscationFee && confiscationValueCents
    ? { ...stageErrors, confiscationValueCents }
    : stageErrors;
}

/** The active stages that have an error in a field or in a typed amount of `fees`. */
export function listInvalidLevels(
  form: CriminalForm,
  errors: FieldErrors,
  fees: RangeFee[],
): StageLevel[] {
  return listActiveLevels(form).filter(level => {
    const stageFees = fees.filter(fee => fee.stage === level);
    return (
      Object.keys(selectStageErrors(form, errors, level)).length > 0 ||
      listTypedKeys(form.amounts, stageFees).some(key => errors[key] !== undefined)
    );
  });
}

/** Separates the error of a stage's main count from those of its rare inputs. */
export function splitStageErrors(
  stageErrors: FieldErrors,
  hasTrial: boolean,
): { countError?: FieldError; optionErrors: FieldErrors } {
  const countField = hasTrial ? 'hearingDayCount' : 'nonTrialHearingCount';
  const { [countField]: countError, ...optionErrors } = stageErrors;
  return { countError, optionErrors };
}
