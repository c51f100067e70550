import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../components/ChoiceField';

type Props = { isByRate: boolean; onChange: (isByRate: boolean) => void };

/** Whether a fee or a credit is entered as a rate on a value, or as an amount. */
export function PricingChoice({ isByRate, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t('customInvoice.pricing')}
      options={[
        { value: true, label: t('customInvoice.byRate') },
        { value: false, label: t('customInvoice.byAmount') },
      ]}
      selectedValue={isByRate}
      onSelect={onChange}
    />
  );
}
