import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { Divider } from './Divider';

type Props = {
  isFirst: boolean;
  isLast: boolean;
  /** The row reaches the card's edges and pads itself. */
  isFullWidth?: boolean;
  children: ReactNode;
};

/** One row of a virtualized list, drawn as its part of a card. */
export function CardSlice({ isFirst, isLast, isFullWidth, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.inset}>
          <Divider />
        </View>
      )}
      <View style={!isFullWidth && styles.inset}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  slice: {
    overflow: 'hidden',
    marginHorizontal: SPACING.large,
    borderLeftWidth: SIZES.border,
    borderRightWidth: SIZES.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: SIZES.border,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.medium,
    borderBottomWidth: SIZES.border,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  inset: { paddingHorizontal: SPACING.large },
}));
