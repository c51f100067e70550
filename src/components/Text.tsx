import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../context/theme/colors';
import { useTheme } from '../context/theme/theme';
import { type TextVariant, TYPOGRAPHY } from '../context/theme/tokens';

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
