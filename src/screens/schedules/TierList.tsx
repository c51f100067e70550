import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import { formatCents } from '../../utils/money/formatting';
import type { AmountFigure } from '../../utils/schedules/entryFigures';

/** The tiers of an entry inside a result card; their labels are too long to stand side by side. */
export function TierList({ tiers }: { tiers: AmountFigure[] }): ReactElement {
  return (
    <>
      {tiers.map(({ label, amountCents }) => (
        <View key={label} accessible accessibilityLanguage="de" style={styles.row}>
          <Text variant="caption" color="onResultMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="captionStrong" color="onResult">
            {formatCents(amountCents)}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.medium },
  label: { flex: 1 },
});
