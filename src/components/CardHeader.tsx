import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { Text } from './Text';

type Props = {
  title: string;
  /** Null shows a dash; undefined shows no amount. */
  amountCents?: number | null;
  /** A help or icon button at the end of the row. */
  action?: ReactNode;
};

export function CardHeader({ title, amountCents, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {amountCents !== undefined && <Text variant="bodyStrong">{formatCents(amountCents)}</Text>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  title: { flexShrink: 1 },
});
