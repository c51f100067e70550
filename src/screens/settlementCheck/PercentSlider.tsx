import type { ReactElement } from 'react';
import { SliderField } from '../../components/SliderField';
import { createFieldText } from '../../utils/forms/fieldText';
import type { FieldError } from '../../utils/forms/formResult';
import type { HelpId } from '../../utils/help/helpIds';

type Props = {
  label: string;
  description?: string;
  helpId: HelpId;
  text: string;
  /** The percentage that `text` stands for; null if it is empty or invalid. */
  percent: number | null;
  error?: FieldError;
  onChangeText: (text: string) => void;
};

export function PercentSlider({ percent, ...fieldProps }: Props): ReactElement {
  return (
    <SliderField
      {...fieldProps}
      kind="decimal"
      slider={{
        value: Math.min(percent ?? 0, 100),
        minimum: 0,
        maximum: 100,
        step: 1,
        onChange: value => fieldProps.onChangeText(createFieldText('decimal', value)),
      }}
    />
  );
}
