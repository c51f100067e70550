import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../context/theme/theme';
import { SPACING } from '../../context/theme/tokens';
import type { OutlineNode } from '../../utils/schedules/scheduleOutline';
import { joinParts } from '../../utils/sharing/lineDescription';

/** The title of an outline node below its part and parents. Opaque, because it sticks over rows. */
export function OutlineHeader({ path }: { path: OutlineNode[] }): ReactElement {
  const styles = useStyles();
  const titles = path.map(node => node.title);
  return (
    <View accessible role="heading" accessibilityLanguage="de" style={styles.header}>
      <Text variant="caption" color="textMuted">
        {joinParts([path[0]?.label, ...titles.slice(0, -1)])}
      </Text>
      <Text variant="subheading">{titles[titles.length - 1]}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
    backgroundColor: colors.background,
  },
}));
