import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { hasEarlierStage, isSettledOutOfCourt } from '../../utils/forms/civil/applicability';
import { findStageTotalCents } from '../calculator/findStageTotalCents';
import { OutOfCourtCard } from './OutOfCourtCard';
import { PaymentOrderCard } from './PaymentOrderCard';
import { type StepProps } from './stepProps';

export function OutOfCourtStep({ calculator, report }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;
  const isCourtStagePossible = !isSettledOutOfCourt(form);
  return (
    <>
      <OutOfCourtCard
        calculator={calculator}
        totalCents={findStageTotalCents(report, 'outOfCourt')}
      />
      {isCourtStagePossible && (
        <PaymentOrderCard
          calculator={calculator}
          totalCents={findStageTotalCents(report, 'paymentOrder')}
        />
      )}
      {isCourtStagePossible && hasEarlierStage(form) && (
        <Card>
          <SwitchRow
            label={t('civil.hasLawsuit')}
            helpId="proceedingsFee"
            isOn={form.hasLawsuit}
            onChange={hasLawsuit => updateForm({ hasLawsuit })}
          />
        </Card>
      )}
    </>
  );
}
