import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';
import type { PaymentOrderForm } from '../../utils/forms/civil/civilForm';
import { selectErrors } from '../../utils/forms/formResult';
import { CourtStageOptions } from './CourtStageOptions';
import { ProSwitchRow } from './ProSwitchRow';

type Props = { calculator: Calculator<'civil'>; totalCents: number | null };

export function PaymentOrderCard({ calculator, totalCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { paymentOrder } = calculator.form;
  const updatePaymentOrder = (changes: Partial<PaymentOrderForm>): void =>
    calculator.updateForm({ paymentOrder: { ...paymentOrder, ...changes } });
  return (
    <Card>
      <ProSwitchRow
        feature="paymentOrder"
        label={t('pro.feature.paymentOrder')}
        description={t('civil.paymentOrder.description')}
        helpId="paymentOrder"
        isOn={paymentOrder.isActive}
        onChange={isActive => updatePaymentOrder({ isActive })}
      />
      {paymentOrder.isActive && (
        <RowGroup>
          <SwitchRow
            label={t('civil.paymentOrder.enforcementOrder')}
            helpId="paymentOrder"
            isOn={paymentOrder.hasEnforcementOrder}
            onChange={hasEnforcementOrder => updatePaymentOrder({ hasEnforcementOrder })}
          />
          <CourtStageOptions
            stage={paymentOrder}
            valueLabel={t('civil.paymentOrder.value')}
            errors={selectErrors(calculator.errors, 'paymentOrder')}
            onChange={updatePaymentOrder}
          />
          <AmountRow isTotal label={t('report.subtotal')} amountCents={totalCents} />
        </RowGroup>
      )}
    </Card>
  );
}
