import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on. */
  children?: ReactNode;
};

/** Fills a screen that has nothing to show: empty, failed or locked. */
export function EmptyState({ icon, title, message, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon name={icon} color="primary" size={SIZES.largeIcon} />
      </View>
      <Text role="heading" variant="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.extraLarge,
  },
  iconTile: {
    padding: SPACING.large,
    marginBottom: SPACING.small,
    borderRadius: RADII.result,
    backgroundColor: colors.primaryContainer,
  },
  text: { textAlign: 'center' },
  actions: { marginTop: SPACING.medium, gap: SPACING.small },
}));
