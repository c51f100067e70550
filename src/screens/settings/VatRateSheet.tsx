import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/NumberField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatVatRate } from '../../utils/money/formatting';
import { parseVatRate } from './parseVatRate';

type Props = { currentRate: number; onSelect: (vatRate: number) => void; onClose: () => void };

/** Applies a rate only on confirmation: on the way to `150`, the `15` must not take effect. */
export function VatRateSheet({ currentRate, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { vatRate, error } = parseVatRate(text);

  function applyRate(): void {
    onSelect(vatRate ?? currentRate);
    onClose();
  }

  return (
    <Sheet
      title={t('settings.vat.sheetTitle')}
      onClose={onClose}
      footer={
        <Button label={t('settings.vat.apply')} isDisabled={vatRate === null} onPress={applyRate} />
      }
    >
      <NumberField
        kind="decimal"
        unit="%"
        label={t('settings.vat.field')}
        placeholder={t('settings.vat.placeholder')}
        text={text}
        onChangeText={setText}
        error={error}
      />
      <Text variant="caption" color="textMuted">
        {t('settings.vat.current', { percent: formatVatRate(currentRate) })}
      </Text>
    </Sheet>
  );
}
