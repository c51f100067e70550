import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { CourtStageOptions } from './CourtStageOptions';
import type { InstanceProps } from './instanceProps';

export function InstanceOptions({
  instance,
  questions,
  errors,
  onChange,
}: InstanceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CourtStageOptions
      stage={instance}
      valueLabel={t('civil.instance.value')}
      errors={errors}
      onChange={onChange}
      childAnswers={[
        instance.courtOutlays,
        questions.contestedCostDecision && instance.hasContestedCostDecision,
        questions.creditExpiry && instance.isCreditExpired,
      ]}
    >
      <RowGroup>
        <NumberField
          label={t('civil.instance.outlays')}
          helpId="courtOutlays"
          text={instance.courtOutlays}
          onChangeText={courtOutlays => onChange({ courtOutlays })}
          error={errors.courtOutlaysCents}
        />
        {questions.contestedCostDecision && (
          <SwitchRow
            label={t('civil.instance.contestedCosts')}
            helpId="contestedCostDecision"
            isOn={instance.hasContestedCostDecision}
            onChange={hasContestedCostDecision => onChange({ hasContestedCostDecision })}
          />
        )}
        {questions.creditExpiry && (
          <SwitchRow
            label={t('civil.instance.creditExpired')}
            description={t('civil.instance.creditExpiredDescription')}
            helpId="remittal"
            isOn={instance.isCreditExpired}
            onChange={isCreditExpired => onChange({ isCreditExpired })}
          />
        )}
      </RowGroup>
    </CourtStageOptions>
  );
}
