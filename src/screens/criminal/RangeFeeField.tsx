import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SliderField } from '../../components/SliderField';
import type { Calculator } from '../../context/useCalculator';
import type { RangeFee } from '../../utils/fees/criminal/rangeFees';
import {
  getAmountKey,
  getDefaultCents,
  getSliderRange,
  setAmount,
} from '../../utils/forms/criminal/typedAmounts';
import { createFieldText } from '../../utils/forms/fieldText';
import { formatAmountText, formatCompactCents } from '../../utils/money/formatting';

type Props = {
  calculator: Calculator<'criminal'>;
  fee: RangeFee;
  /** The field sets this day (from 1) instead of the whole fee. */
  dayNumber?: number;
  label: string;
  description?: string;
};

/** An amount within a fee's range. While it is empty, its placeholder is the amount billed. */
export function RangeFeeField({ calculator, fee, dayNumber, ...labelProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { form, errors, updateForm } = calculator;
  const key = getAmountKey(fee, dayNumber);
  const text = form.amounts[key] ?? '';
  const defaultCents = getDefaultCents(form, fee, dayNumber);
  const setText = (nextText: string): void =>
    updateForm({ amounts: setAmount(form.amounts, key, nextText) });
  return (
    <SliderField
      {...labelProps}
      kind="amount"
      text={text}
      onChangeText={setText}
      placeholder={formatAmountText(defaultCents)}
      slider={{
        ...getSliderRange(fee, text, defaultCents),
        step: 1,
        onChange: euros => setText(createFieldText('decimal', euros)),
      }}
      scaleLabels={[
        formatCompactCents(fee.minimumCents),
        t('criminal.scaleMidpoint', { amount: formatCompactCents(fee.midpointCents) }),
        formatCompactCents(fee.maximumCents),
      ]}
      error={errors[key]}
    />
  );
}
