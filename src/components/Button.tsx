import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../context/theme/colors';
import { createThemedStyles, useTheme } from '../context/theme/theme';
import { DISABLED_OPACITY, RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { appendProLabel, ProBadge } from './ProBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  text: 'primary',
  destructive: 'onError',
  onResult: 'result',
} satisfies Record<string, ColorName>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isLocked?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isLocked,
  isDisabled,
  isBusy,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={appendProLabel(label, isLocked)}
      aria-busy={isBusy}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isBusy && <ActivityIndicator aria-hidden size={SIZES.smallIcon} color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={SIZES.smallIcon} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={SIZES.smallIcon} />}
      {isLocked && <ProBadge />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  filled: { backgroundColor: colors.primary },
  outlined: { borderWidth: SIZES.border, borderColor: colors.primary },
  text: { paddingHorizontal: SPACING.medium },
  destructive: { backgroundColor: colors.error },
  onResult: { backgroundColor: colors.onResult },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, textAlign: 'center' },
}));
