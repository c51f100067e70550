import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SPACING } from '../context/theme/tokens';
import { Text } from './Text';

export const PRO_LABEL = 'PRO';

/** The accessible name of a control, which says so if the control carries the badge. */
export function appendProLabel(label: string, isLocked: boolean | undefined): string {
  return isLocked ? `${label}, ${PRO_LABEL}` : label;
}

export function ProBadge(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="badge" color="pro">
        {PRO_LABEL}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    backgroundColor: colors.proContainer,
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.tiny + SPACING.hairline,
  },
}));
