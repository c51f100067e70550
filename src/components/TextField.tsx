import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import type { FieldError } from '../utils/forms/formResult';
import { FieldFrame } from './FieldFrame';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { TextInput } from './TextInput';
import { useFieldFocus } from './useFieldFocus';

type Props = {
  label: string;
  text: string;
  onChangeText: (text: string) => void;
  error?: FieldError;
  hint?: string;
  placeholder?: string;
  shouldAutoFocus?: boolean;
  onSubmit?: () => void;
};

export function TextField({
  label,
  text,
  onChangeText,
  error,
  hint,
  placeholder,
  shouldAutoFocus,
  onSubmit,
}: Props): ReactElement {
  const { containerRef, focus } = useFieldFocus();
  return (
    <View ref={containerRef} collapsable={false} style={styles.container}>
      <FieldLabel label={label} />
      <FieldFrame isFocused={focus.isFocused} hasError={error !== undefined}>
        <TextInput
          aria-label={label}
          variant="field"
          value={text}
          onChangeText={onChangeText}
          placeholder={placeholder}
          autoFocus={shouldAutoFocus}
          selectTextOnFocus={shouldAutoFocus}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
          onFocus={focus.onFocus}
          onBlur={focus.onBlur}
          style={styles.input}
        />
      </FieldFrame>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.large },
  input: { flex: 1 },
});
