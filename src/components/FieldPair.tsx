import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../context/theme/tokens';

const MINIMUM_FIELD_WIDTH_DP = 136;

type Props = { isStacked?: boolean; children: ReactNode };

/** Two fields or buttons side by side, or stacked where width or font scale require it. */
export function FieldPair({ isStacked, children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const flexBasis = isStacked ? '100%' : MINIMUM_FIELD_WIDTH_DP * fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.medium, rowGap: SPACING.tiny },
  cell: { flexGrow: 1, flexShrink: 1 },
});
