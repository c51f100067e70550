import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { SIZES, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { Text } from './Text';

export type ResultFigure = { label: string; amountCents: number | null; note?: string };

/** Secondary amounts side by side at the bottom of a result card. */
export function ResultFigures({ figures }: { figures: ResultFigure[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ label, amountCents, note }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, formatCents(amountCents), note].filter(Boolean).join(', ')}
          style={styles.figure}
        >
          <Text variant="caption" color="onResultMuted">
            {label}
          </Text>
          <Text variant="captionStrong" color="onResult">
            {formatCents(amountCents)}
          </Text>
          {note !== undefined && (
            <Text variant="caption" color="onResultMuted">
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
    paddingTop: SPACING.medium,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.resultDivider,
  },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
}));
