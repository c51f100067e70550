import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING, type TextVariant } from '../context/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAXIMUM_TITLE_SCALE = 1.3;
/** On a narrower phone, a title shares its line with the actions only at the next smaller size. */
const MINIMUM_WIDTH_FOR_LARGE_TITLE_DP = 360;

function getTitleVariant(hasBackButton: boolean, isNarrow: boolean): TextVariant {
  if (hasBackButton) {
    return isNarrow ? 'subheading' : 'heading';
  }
  return isNarrow ? 'heading' : 'title';
}

type Props = { title: string; hasBackButton: boolean; actions?: ReactNode };

export function ScreenHeader({ title, hasBackButton, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.header, !hasBackButton && styles.inset]}>
      {hasBackButton && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={styles.content}>
        <Text
          role="heading"
          variant={getTitleVariant(hasBackButton, width < MINIMUM_WIDTH_FOR_LARGE_TITLE_DP)}
          maxFontSizeMultiplier={MAXIMUM_TITLE_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.row + SPACING.tiny,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
  },
  inset: { paddingLeft: SPACING.large },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexShrink: 1, paddingRight: SPACING.tiny },
  actions: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
  },
});
