import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SPACING } from '../context/theme/tokens';
import { formatCents } from '../utils/money/formatting';
import { Button } from './Button';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The bar stays above the keyboard, so it must leave room for the fields. */
const MAXIMUM_FONT_SCALE = 1.3;
const LONG_AMOUNT_LENGTH = 11;
/** Keeps the height steady when a long amount switches to the smaller size. */
export const TOTAL_BAR_HEIGHT_DP = 74;

type Props = {
  caption: string;
  totalCents: number | null;
  action: { label: string; onPress: () => void; isDisabled?: boolean };
};

/** The live total, docked below a form. */
export function TotalBar({ caption, totalCents, action }: Props): ReactElement {
  const styles = useStyles();
  const totalText = formatCents(totalCents);
  const accessibleName = `${caption}, ${totalText}`;
  useAnnouncement(accessibleName);
  return (
    <View style={styles.bar}>
      <View accessible role="group" aria-label={accessibleName} style={styles.texts}>
        <Text variant="caption" color="onResultMuted" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
          {caption}
        </Text>
        <Text
          testID="total-amount"
          variant={totalText.length > LONG_AMOUNT_LENGTH ? 'subheading' : 'title'}
          color="onResult"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {totalText}
        </Text>
      </View>
      <Button variant="onResult" trailingIcon="arrow-right" {...action} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    minHeight: TOTAL_BAR_HEIGHT_DP,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small + SPACING.hairline,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
    backgroundColor: colors.result,
  },
  texts: { maxWidth: '100%' },
}));
