import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import type { TextVariant } from '../context/theme/tokens';
import { formatFieldText, type NumberKind } from '../utils/forms/fieldText';
import { TextInput } from './TextInput';
import type { FieldFocus } from './useFieldFocus';

type Props = {
  label: string;
  kind: NumberKind;
  text: string;
  onChangeText: (text: string) => void;
  focus: FieldFocus;
  variant: TextVariant;
  placeholder?: string;
  style?: StyleProp<TextStyle>;
};

/** Shows the typed text while focused and the formatted number afterwards. */
export function NumberInput({ label, kind, text, focus, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  // Swapping the text on focus drops the selection, so that one render selects everything again.
  const [wasFocused, setWasFocused] = useState(false);
  useEffect(() => setWasFocused(focus.isFocused), [focus.isFocused]);
  return (
    <TextInput
      aria-label={label}
      value={focus.isFocused ? text : formatFieldText(kind, text)}
      selection={focus.isFocused && !wasFocused ? { start: 0, end: text.length } : undefined}
      inputMode={kind === 'count' ? 'numeric' : 'decimal'}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      onFocus={focus.onFocus}
      onBlur={focus.onBlur}
      {...inputProps}
    />
  );
}
