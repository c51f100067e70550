import { type ReactElement, useLayoutEffect, useState } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { useTheme } from '../context/theme/theme';
import { FONTS, type TextVariant, TYPOGRAPHY } from '../context/theme/tokens';

type Props = TextInputProps & { variant: TextVariant };

/** A themed input without a frame; the component around it draws the frame and the focus ring. */
export function TextInput({
  variant,
  style,
  value,
  onChangeText,
  ...inputProps
}: Props): ReactElement {
  const { colors, isDark } = useTheme();
  // In a Sheet, `value` arrives one commit late, and React Native would revert the typed text.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);
  const text = typedText ?? value;
  // No lineHeight: it shifts the text of a single-line input on iOS.
  const { fontSize } = TYPOGRAPHY[variant];
  // A placeholder in the weight of a value would be mistaken for one.
  const fontFamily = text === '' ? FONTS.regular : TYPOGRAPHY[variant].fontFamily;
  return (
    <NativeTextInput
      value={text}
      onChangeText={nextText => {
        setTypedText(nextText);
        onChangeText?.(nextText);
      }}
      autoCorrect={false}
      autoComplete="off"
      keyboardAppearance={isDark ? 'dark' : 'light'}
      cursorColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, alignSelf: 'stretch', outlineWidth: 0, outlineStyle: 'solid' },
});
