import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';

type Props = { isFocused: boolean; hasError: boolean; children: ReactNode };

export function FieldFrame({ isFocused, hasError, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    minHeight: SIZES.touchTarget + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium + SIZES.border,
    borderRadius: RADII.field,
    borderWidth: SIZES.border,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.background,
  },
  focused: {
    borderWidth: SIZES.focusBorder,
    borderColor: colors.primary,
    paddingHorizontal: SPACING.medium,
  },
  invalid: { borderColor: colors.error },
}));
