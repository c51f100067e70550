import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { RowGroup } from './RowGroup';

type Props = {
  /** `rows` divides its children, which bring their own height; `content` pads and spaces them. */
  layout?: 'rows' | 'content';
  testID?: string;
  children: ReactNode;
};

export function Card({ layout = 'rows', testID, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.card, layout === 'content' && styles.content]}>
      {layout === 'rows' ? <RowGroup>{children}</RowGroup> : children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: SIZES.border,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.large,
  },
  content: { paddingVertical: SPACING.large, gap: SPACING.small },
}));
