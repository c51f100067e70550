import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { StageForm } from '../../utils/forms/criminal/criminalForm';
import type { FieldError } from '../../utils/forms/formResult';
import { HearingCountRow } from './HearingCountRow';

type Props = {
  stage: StageForm;
  hasTrial: boolean;
  isDetentionPossible: boolean;
  countError?: FieldError;
  updateStage: (changes: Partial<StageForm>) => void;
};

/** The common inputs of a stage. */
export function StageRows({
  stage,
  hasTrial,
  isDetentionPossible,
  countError,
  updateStage,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {hasTrial ? (
        <HearingCountRow
          label={t('criminal.hearingDays')}
          helpId="trialDayFee"
          text={stage.hearingDayCount}
          onChangeText={hearingDayCount => updateStage({ hearingDayCount })}
          error={countError}
        />
      ) : (
        <HearingCountRow
          label={t('criminal.hearings')}
          description={t('criminal.hearingsDescription')}
          helpId="nonTrialHearing"
          text={stage.nonTrialHearingCount}
          onChangeText={nonTrialHearingCount => updateStage({ nonTrialHearingCount })}
          error={countError}
        />
      )}
      {isDetentionPossible && (
        <SwitchRow
          label={t('criminal.detention')}
          helpId="detention"
          isOn={stage.isDetained}
          onChange={isDetained => updateStage({ isDetained })}
        />
      )}
      <SwitchRow
        label={t('criminal.disposalFee')}
        description={t('criminal.disposalFeeDescription')}
        helpId="disposalFee"
        isOn={stage.hasDisposalFee}
        onChange={hasDisposalFee => updateStage({ hasDisposalFee })}
      />
    </RowGroup>
  );
}
