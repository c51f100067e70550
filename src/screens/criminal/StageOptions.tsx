import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Disclosure } from '../../components/Disclosure';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';
import type { StageLevel } from '../../utils/fees/criminal/feeCodes';
import { getHearingCount, type StageQuestions } from '../../utils/forms/criminal/applicability';
import type { StageForm } from '../../utils/forms/criminal/criminalForm';
import { countSetAnswers, type FieldErrors } from '../../utils/forms/formResult';
import { LawVersionRow } from '../calculator/LawVersionRow';
import { TravelRow } from '../calculator/TravelRow';
import { ConfiscationValueField } from './ConfiscationValueField';
import { HearingCountRow } from './HearingCountRow';

function countSetOptions(stage: StageForm, questions: StageQuestions): number {
  return countSetAnswers([
    questions.trialDays && getHearingCount(stage.nonTrialHearingCount) > 0,
    questions.longDays && getHearingCount(stage.over5HoursDayCount) > 0,
    questions.longDays && getHearingCount(stage.over8HoursDayCount) > 0,
    stage.hasConfiscationFee,
    stage.travel !== null,
    stage.lawVersion !== null,
  ]);
}

type Props = {
  calculator: Calculator<'criminal'>;
  level: StageLevel;
  questions: StageQuestions;
  /** The errors of the fields in this section. */
  errors: FieldErrors;
  updateStage: (changes: Partial<StageForm>) => void;
};

/** The rare inputs of a stage. */
export function StageOptions({
  calculator,
  level,
  questions,
  errors,
  updateStage,
}: Props): ReactElement {
  const { t } = useTranslation();
  const stage = calculator.form[level];
  return (
    <Disclosure
      setCount={countSetOptions(stage, questions)}
      hasError={Object.keys(errors).length > 0}
    >
      {questions.longDays && (
        <HearingCountRow
          label={t('criminal.over5Hours')}
          description={t('criminal.over5HoursDescription')}
          helpId="longHearingDay"
          text={stage.over5HoursDayCount}
          onChangeText={over5HoursDayCount => updateStage({ over5HoursDayCount })}
          error={errors.over5HoursDayCount}
        />
      )}
      {questions.longDays && (
        <HearingCountRow
          label={t('criminal.over8Hours')}
          helpId="longHearingDay"
          text={stage.over8HoursDayCount}
          onChangeText={over8HoursDayCount => updateStage({ over8HoursDayCount })}
          error={errors.over8HoursDayCount}
        />
      )}
      {questions.trialDays && (
        <HearingCountRow
          label={t('criminal.otherHearings')}
          description={t('criminal.otherHearingsDescription')}
          helpId="nonTrialHearing"
          text={stage.nonTrialHearingCount}
          onChangeText={nonTrialHearingCount => updateStage({ nonTrialHearingCount })}
          error={errors.nonTrialHearingCount}
        />
      )}
      <>
        <SwitchRow
          label={t('criminal.confiscation')}
          helpId="confiscationFee"
          isOn={stage.hasConfiscationFee}
          onChange={hasConfiscationFee => updateStage({ hasConfiscationFee })}
        />
        {stage.hasConfiscationFee && (
          <ConfiscationValueField calculator={calculator} level={level} />
        )}
      </>
      <TravelRow
        travel={stage.travel}
        lawVersion={stage.lawVersion ?? calculator.options.lawVersion}
        onChange={travel => updateStage({ travel })}
      />
      <LawVersionRow
        label={t('law.title')}
        lawVersion={stage.lawVersion}
        onSelect={lawVersion => updateStage({ lawVersion })}
        error={errors.lawVersion}
      />
    </Disclosure>
  );
}
