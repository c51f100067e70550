import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsHeightLimited } from '../../components/useIsHeightLimited';
import { useCalculator } from '../../context/useCalculator';
import { calculateSimpleFee } from '../../utils/fees/simple/calculateSimpleFee';
import { findFieldValue } from '../../utils/forms/fieldText';
import { CalculatorMenu } from '../calculator/CalculatorMenu';
import { DisputeValueField } from '../calculator/DisputeValueField';
import { DraftNotices } from '../calculator/DraftNotices';
import { LawVersionButton } from '../calculator/LawVersionButton';
import { useProGate } from '../paywall/useProGate';
import { SaveButton } from '../saved/SaveButton';
import { FeeRateField } from './FeeRateField';
import { GrossCard } from './GrossCard';
import { SimpleResultCard } from './SimpleResultCard';

export function SimpleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gate = useProGate();
  const isHeightLimited = useIsHeightLimited();
  const calculator = useCalculator('simple');
  const { form, errors, options, calculation, updateForm } = calculator;
  const fee = calculation && calculateSimpleFee(calculation.input, calculation);
  const feeRate = errors.feeRate ? null : findFieldValue('rate', form.feeRate);
  return (
    <Screen
      title={t('simple.title')}
      actions={
        <>
          <LawVersionButton lawVersion={options.lawVersion} onSelect={calculator.setLawVersion} />
          <SaveButton calculator={calculator} />
          <CalculatorMenu calculator={calculator} />
        </>
      }
      pinned={
        <SimpleResultCard
          fee={fee}
          feeRate={feeRate}
          hasLegalAid={form.hasLegalAid}
          hasFigures={!isHeightLimited}
        />
      }
    >
      <DraftNotices calculator={calculator} />
      <Card>
        <DisputeValueField label={t('common.subjectValue')} calculator={calculator} />
        <FeeRateField text={form.feeRate} error={errors.feeRate} updateForm={updateForm} />
        <SwitchRow
          label={t('simple.legalAid')}
          helpId="legalAidFee"
          isOn={form.hasLegalAid}
          onChange={hasLegalAid => updateForm({ hasLegalAid })}
        />
      </Card>
      {fee && <GrossCard fee={fee} vatRate={options.vatRate} />}
      <Card>
        <LinkRow
          icon="text-box-edit-outline"
          label={t('pro.feature.customInvoice')}
          description={t('simple.customInvoiceDescription')}
          isLocked={gate.isLocked}
          onPress={() =>
            gate.requirePro('customInvoice', () => navigation.navigate('CustomInvoice'))
          }
        />
      </Card>
    </Screen>
  );
}
