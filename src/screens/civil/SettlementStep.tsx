import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { LinkRow } from '../../components/LinkRow';
import { NumberField } from '../../components/NumberField';
import { getActiveInstances } from '../../utils/forms/civil/applicability';
import { changeInstance, type InstanceForm } from '../../utils/forms/civil/civilForm';
import { getInstanceName } from '../../utils/sharing/reportLabels';
import { findStageTotalCents } from '../calculator/findStageTotalCents';
import { useProGate } from '../paywall/useProGate';
import { type StepProps } from './stepProps';

export function SettlementStep({ calculator, report }: StepProps): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const { form, errors, updateForm } = calculator;

  function renderSettlement(instance: InstanceForm, index: number): ReactElement {
    const updateInstance = (changes: Partial<InstanceForm>): void =>
      updateForm({ instances: changeInstance(form, index, changes) });
    return (
      <Card key={index}>
        <CardHeader
          title={getInstanceName(instance, t)}
          amountCents={findStageTotalCents(report, `instance${index}`)}
        />
        <NumberField
          label={t('civil.settlement.settledValue')}
          helpId="settledValue"
          placeholder={t('civil.settlement.settledValuePlaceholder')}
          text={instance.settledValue}
          onChangeText={settledValue => updateInstance({ settledValue })}
          error={errors[`instances.${index}.settledValueCents`]}
          hint={t('civil.settlement.settledValueHint')}
        />
        {gate.isLocked && instance.extraSettlementValue === '' ? (
          <LinkRow
            isLocked
            label={t('civil.settlement.extraValue')}
            description={t('civil.settlement.extraValueHint')}
            helpId="extraSettlementValue"
            onPress={() => gate.openPaywall('extraSettlementValue')}
          />
        ) : (
          <NumberField
            label={t('civil.settlement.extraValue')}
            helpId="extraSettlementValue"
            text={instance.extraSettlementValue}
            onChangeText={extraSettlementValue => updateInstance({ extraSettlementValue })}
            error={errors[`instances.${index}.extraSettlementValueCents`]}
            hint={t('civil.settlement.extraValueHint')}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      {getActiveInstances(form).map(
        (instance, index) => instance.ending === 'settlement' && renderSettlement(instance, index),
      )}
    </>
  );
}
