import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { Text } from './Text';

type Props = {
  title: string;
  /** Null shows a dash; undefined shows no amount. */
  amountCents?: number | null;
};

/** Takes the free width of a row. The amount moves below a title that leaves it no room. */
export function TitleWithAmount({ title, amountCents }: Props): ReactElement {
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {amountCents !== undefined && <Text variant="bodyStrong">{formatCents(amountCents)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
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
