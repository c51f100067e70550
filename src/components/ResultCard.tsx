import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SPACING, type TextVariant } from '../context/theme/tokens';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The headline is large already; scaling it further would push the fields off the screen. */
const MAXIMUM_HEADLINE_SCALE = 1.2;

/** A longer headline gets a smaller size, so that an amount fits one line at 320 dp. */
function getHeadlineVariant(headline: string): TextVariant {
  if (headline.length <= 11) {
    return 'headline';
  }
  return headline.length <= 14 ? 'display' : 'title';
}

type Props = { caption: string; headline: string; children?: ReactNode };

/** The answer of a screen. Text inside uses the colours `onResult` and `onResultMuted`. */
export function ResultCard({ caption, headline, children }: Props): ReactElement {
  const styles = useStyles();
  const accessibleName = `${caption}, ${headline}`;
  useAnnouncement(accessibleName);
  return (
    <View style={styles.card}>
      <View accessible role="group" aria-label={accessibleName}>
        <Text variant="caption" color="onResultMuted">
          {caption}
        </Text>
        <Text
          testID="result-headline"
          variant={getHeadlineVariant(headline)}
          color="onResult"
          maxFontSizeMultiplier={MAXIMUM_HEADLINE_SCALE}
        >
          {headline}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    padding: SPACING.large,
    gap: SPACING.small,
    borderRadius: RADII.result,
    backgroundColor: colors.result,
  },
}));
