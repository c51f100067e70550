import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { ExplanationStep } from '../../utils/sharing/lineExplanation';

/** Figures set like a fee note: the last row is the result and closes with a double rule. */
export function FigureTable({ rows }: { rows: ExplanationStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      {rows.map(({ label, value, description }, index) => {
        const isResult = index === rows.length - 1;
        const variant = isResult ? 'bodyStrong' : 'body';
        return (
          <View
            key={index}
            accessible
            role="group"
            aria-label={[label, description, value].filter(Boolean).join(', ')}
            style={isResult && styles.result}
          >
            <View style={styles.columns}>
              <Text variant={variant} style={styles.label}>
                {label}
              </Text>
              <View>
                <Text variant={variant}>{value}</Text>
                {isResult && <View style={styles.doubleRule} />}
              </View>
            </View>
            {description !== undefined && (
              <Text variant="caption" color="textMuted">
                {description}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { gap: SPACING.small },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  label: { flex: 1 },
  result: {
    paddingTop: SPACING.small,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.divider,
  },
  doubleRule: {
    height: SPACING.tiny,
    borderTopWidth: SIZES.border,
    borderBottomWidth: SIZES.border,
    borderColor: colors.pro,
  },
}));
