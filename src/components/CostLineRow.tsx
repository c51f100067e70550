import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { CodeBadge } from './CodeBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Below this width per unit of font scale, the number moves above the label. */
const MINIMUM_WIDTH_FOR_COLUMNS_DP = 360;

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
  const isNarrow = width / fontScale < MINIMUM_WIDTH_FOR_COLUMNS_DP;
  const amountText = formatCents(amountCents);
  const amount = <Text style={styles.amount}>{amountText}</Text>;
  const texts = (
    <>
      <Text>{label}</Text>
      {detail !== null && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </>
  );

  function renderContent(): ReactElement {
    if (reference === '') {
      return (
        <View style={[styles.columns, styles.wrapping]}>
          <View style={styles.naturalTexts}>{texts}</View>
          {amount}
        </View>
      );
    }
    if (shouldStack || isNarrow) {
      return (
        <>
          <View style={styles.columns}>
            <CodeBadge text={reference} />
            {amount}
          </View>
          {texts}
        </>
      );
    }
    return (
      <View style={styles.columns}>
        <CodeBadge text={reference} />
        <View style={styles.texts}>{texts}</View>
        {amount}
      </View>
    );
  }

  return (
    <Touchable
      aria-label={[reference, label, detail, amountText].filter(Boolean).join(', ')}
      accessibilityHint={t('report.lineHint')}
      onPress={onPress}
      style={styles.row}
    >
      {renderContent()}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingVertical: SPACING.small },
  columns: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  wrapping: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  naturalTexts: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
