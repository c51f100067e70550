import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../context/theme/colors';
import { SPACING } from '../context/theme/tokens';
import { ProBadge } from './ProBadge';
import { Text } from './Text';

type Props = { label: string; description?: string; isLocked?: boolean; color?: ColorName };

/** The leading text of a row; takes the free width and wraps. */
export function RowLabel({ label, description, isLocked, color }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.line}>
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {isLocked && <ProBadge />}
      </View>
      {description !== undefined && (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingVertical: SPACING.medium },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.small },
  label: { flexShrink: 1 },
});
