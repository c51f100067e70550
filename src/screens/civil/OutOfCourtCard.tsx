import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';
import { getScheduleAmount } from '../../utils/law/schedules';
import { isBusinessFeeAwardable, hasCourtStage } from '../../utils/forms/civil/applicability';
import type { OutOfCourtForm } from '../../utils/forms/civil/civilForm';
import { findFieldValue } from '../../utils/forms/fieldText';
import { countSetAnswers, selectErrors } from '../../utils/forms/formResult';
import { convertToThousandths } from '../../utils/money/arithmetic';
import { LawVersionRow } from '../calculator/LawVersionRow';

type Props = { calculator: Calculator<'civil'>; totalCents: number | null };

export function OutOfCourtCard({ calculator, totalCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, options, updateForm } = calculator;
  const { outOfCourt } = form;
  const errors = selectErrors(calculator.errors, 'outOfCourt');
  const range = getScheduleAmount(
    'VV',
    '2300',
    outOfCourt.lawVersion ?? options.lawVersion,
    'rateRange',
  );
  const rateThousandths = convertToThousandths(
    findFieldValue('rate', outOfCourt.businessFeeRate) ?? 0,
  );
  const isAboveThreshold = rateThousandths > (range.thresholdRateThousandths ?? Infinity);
  const updateOutOfCourt = (changes: Partial<OutOfCourtForm>): void =>
    updateForm({ outOfCourt: { ...outOfCourt, ...changes } });
  return (
    <Card>
      <SwitchRow
        label={t('civil.outOfCourt.label')}
        description={t('civil.outOfCourt.description')}
        helpId="businessFee"
        isOn={outOfCourt.isActive}
        onChange={isActive => updateOutOfCourt({ isActive })}
      />
      {outOfCourt.isActive && (
        <RowGroup>
          <StepperRow
            kind="rate"
            minimum={range.minimumRateThousandths / 1000}
            maximum={range.maximumRateThousandths / 1000}
            label={t('civil.outOfCourt.rate')}
            helpId="businessFee"
            text={outOfCourt.businessFeeRate}
            onChangeText={businessFeeRate => updateOutOfCourt({ businessFeeRate })}
            error={errors.businessFeeRate}
            hint={isAboveThreshold ? t('report.note.businessFeeAboveThreshold') : undefined}
          />
          {hasCourtStage(form) && (
            <SwitchRow
              label={t('civil.outOfCourt.credited')}
              description={t('civil.outOfCourt.creditedDescription')}
              helpId="businessFeeCredit"
              isOn={outOfCourt.isCredited}
              onChange={isCredited => updateOutOfCourt({ isCredited })}
            />
          )}
          <SwitchRow
            label={t('civil.outOfCourt.settled')}
            description={t('civil.outOfCourt.settledDescription')}
            helpId="settlementFee"
            isOn={outOfCourt.isSettled}
            onChange={isSettled => updateOutOfCourt({ isSettled })}
          />
          <Disclosure
            setCount={countSetAnswers([
              outOfCourt.disputeValue,
              outOfCourt.lawVersion,
              isBusinessFeeAwardable(form) && outOfCourt.awardedValue,
            ])}
            hasError={Boolean(errors.disputeValueCents ?? errors.awardedValueCents)}
          >
            <NumberField
              label={t('civil.outOfCourt.value')}
              helpId="disputeValue"
              placeholder={t('civil.sameAsCaseValue')}
              text={outOfCourt.disputeValue}
              onChangeText={disputeValue => updateOutOfCourt({ disputeValue })}
              error={errors.disputeValueCents}
            />
            {isBusinessFeeAwardable(form) && (
              <NumberField
                label={t('civil.outOfCourt.awardedValue')}
                helpId="awardedValue"
                text={outOfCourt.awardedValue}
                onChangeText={awardedValue => updateOutOfCourt({ awardedValue })}
                error={errors.awardedValueCents}
                hint={t('civil.outOfCourt.awardedValueHint')}
              />
            )}
            <LawVersionRow
              label={t('law.title')}
              lawVersion={outOfCourt.lawVersion}
              onSelect={lawVersion => updateOutOfCourt({ lawVersion })}
            />
          </Disclosure>
          <AmountRow isTotal label={t('report.subtotal')} amountCents={totalCents} />
        </RowGroup>
      )}
    </Card>
  );
}
