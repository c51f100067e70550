import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { CodeBadge } from './CodeBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width per unit of font scale, the number moves above the label. */
const MINIMUM_WIDTH_FOR_COLUMNS = 360;

type Props = {
  reference: string;
  label: string;
  detail: string | null;
  amountCents: number;
  /** Puts the label below number and amount, for long labels or amounts. */
  shouldStack: boolean;
  onPress: () => void;
};

/** One line of an invoice, read as one item. */
export function CostLineRow({
  reference,
  label,
  detail,
  amountCents,
  shouldStack,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MINIMUM_WIDTH_FOR_COLUMNS;
  const isStacked = reference !== '' && (shouldStack || isNarrow);
  const amountText = formatCents(amountCents);
  const badge = reference === '' ? null : <CodeBadge text={reference} />;
  const amount = <Text>{amountText}</Text>;
  const texts = (
    <View style={!isStacked && styles.texts}>
      <Text>{label}</Text>
      {detail !== null && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      aria-label={[reference, label, detail, amountText].filter(Boolean).join(', ')}
      accessibilityHint={t('report.lineHint')}
      onPress={onPress}
      style={[styles.row, !isStacked && styles.columns]}
    >
      {isStacked ? (
        <>
          <View style={styles.columns}>
            {badge}
            <View style={styles.texts} />
            {amount}
          </View>
          {texts}
        </>
      ) : (
        <>
          {badge}
          {texts}
          {amount}
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.small },
  columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  texts: { flex: 1 },
});
