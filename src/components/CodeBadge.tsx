import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SPACING } from '../context/theme/tokens';
import { Text } from './Text';

/** A schedule number or a provision, such as "VV 3100". */
export function CodeBadge({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="badge" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: SPACING.tiny + SPACING.hairline,
    paddingVertical: SPACING.hairline,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceVariant,
  },
}));
