import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  /** Null shows a dash. */
  amountCents: number | null;
  description?: string;
  /** A sum: bold, and as tall as a touch target. */
  isTotal?: boolean;
  onPress?: () => void;
};

/** A label with its amount, read as one item. */
export function AmountRow({
  label,
  amountCents,
  description,
  isTotal,
  onPress,
}: Props): ReactElement {
  const amountText = formatCents(amountCents);
  const variant = isTotal ? 'bodyStrong' : 'body';
  const accessibleName = [label, description, amountText].filter(Boolean).join(', ');
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant={variant}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <Text variant={variant}>{amountText}</Text>
    </>
  );
  if (onPress) {
    return (
      <Touchable aria-label={accessibleName} onPress={onPress} style={[styles.row, styles.tall]}>
        {content}
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="group"
      aria-label={accessibleName}
      style={[styles.row, isTotal && styles.tall]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  tall: { minHeight: SIZES.touchTarget },
  texts: { flex: 1 },
});
