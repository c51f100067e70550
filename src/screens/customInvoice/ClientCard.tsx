import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';
import { MAXIMUM_CLIENT_COUNT } from '../../utils/fees/inputSchemas';
import { findFieldValue } from '../../utils/forms/fieldText';
import { getItemReference } from './itemLabels';

/** For how many clients the fees arise, and who pays them. */
export function ClientCard({
  calculator,
}: {
  calculator: Calculator<'customInvoice'>;
}): ReactElement {
  const { t } = useTranslation();
  const { form, errors, updateForm } = calculator;

  function describeIncrease(): string {
    const references = new Set(
      form.items.filter(item => item.hasClientIncrease).map(item => getItemReference(item, t)),
    );
    return references.size > 0
      ? `${t('customInvoice.increasedFees')} ${Array.from(references).join(', ')}`
      : t('customInvoice.noIncreasedFee');
  }

  return (
    <Card>
      <StepperRow
        kind="count"
        minimum={1}
        maximum={MAXIMUM_CLIENT_COUNT}
        label={t('customInvoice.clientCount')}
        helpId="multipleClients"
        text={form.clientCount}
        onChangeText={clientCount => updateForm({ clientCount })}
        error={errors.clientCount}
        hint={(findFieldValue('count', form.clientCount) ?? 1) > 1 ? describeIncrease() : undefined}
      />
      <SwitchRow
        label={t('customInvoice.treasury')}
        description={t('customInvoice.treasuryDescription')}
        helpId="legalAidFee"
        isOn={form.payer === 'treasury'}
        onChange={isTreasury => updateForm({ payer: isTreasury ? 'treasury' : 'client' })}
      />
    </Card>
  );
}
