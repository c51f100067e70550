import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChipOption } from '../../components/ChipGroup';
import { ChoiceField } from '../../components/ChoiceField';
import { formatVatRate } from '../../utils/money/formatting';
import { VatRateSheet } from './VatRateSheet';

/** The standard rate, the one of July to December 2020, and none. */
const COMMON_VAT_RATES = [0.19, 0.16, 0];

type VatChoice = number | 'other';

type Props = { vatRate: number; onSelect: (vatRate: number) => void };

export function VatRateField({ vatRate, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCommonRate = COMMON_VAT_RATES.includes(vatRate);
  const options: ChipOption<VatChoice>[] = [
    ...COMMON_VAT_RATES.map(rate => ({ value: rate, label: formatVatRate(rate) })),
    { value: 'other', label: isCommonRate ? t('settings.vat.other') : formatVatRate(vatRate) },
  ];
  return (
    <>
      <ChoiceField<VatChoice>
        label={t('settings.vat.label')}
        helpId="vat"
        hint={t('settings.vat.hint')}
        columnCount={4}
        options={options}
        selectedValue={isCommonRate ? vatRate : 'other'}
        onSelect={value => (value === 'other' ? setIsSheetOpen(true) : onSelect(value))}
      />
      {isSheetOpen && (
        <VatRateSheet
          currentRate={vatRate}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
