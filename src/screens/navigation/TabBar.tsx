import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { appendProLabel, PRO_LABEL } from '../../components/ProBadge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { ProFeature } from '../../utils/billing/proFeatures';
import { useProGate } from '../paywall/useProGate';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: IconName; proFeature?: ProFeature }[] = [
  { name: 'Simple', icon: 'calculator-variant-outline' },
  { name: 'Civil', icon: 'scale-balance' },
  { name: 'Criminal', icon: 'shield-account-outline', proFeature: 'criminal' },
  { name: 'Saved', icon: 'bookmark-outline' },
  { name: 'Schedules', icon: 'book-open-outline', proFeature: 'schedules' },
  { name: 'Settings', icon: 'cog-outline' },
];

/** Six labels share the width of a phone, so they cannot follow the font scale any further. */
const MAXIMUM_LABEL_SCALE = 1.1;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const gate = useProGate();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon, proFeature }) => {
          const label = t(`common.tab.${name}`);
          const isSelected = state.routes[state.index]?.name === name;
          const isLocked = gate.isLocked && proFeature !== undefined;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isSelected}
              aria-label={appendProLabel(label, isLocked)}
              onPress={() => gate.requirePro(proFeature, () => navigation.navigate(name))}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} color={color} size={SIZES.tabIcon} />
              </View>
              <Text variant="tab" color={color} maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                {label}
              </Text>
              {isLocked && (
                <View style={styles.badge}>
                  <Text variant="tabBadge" color="pro" maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                    {PRO_LABEL}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.divider,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZES.column, alignSelf: 'center' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.hairline,
    paddingVertical: SPACING.small,
    borderRadius: RADII.field,
  },
  indicator: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: SPACING.tiny,
    left: '50%',
    marginLeft: SPACING.hairline,
    paddingHorizontal: SPACING.hairline + SIZES.border,
    paddingVertical: SIZES.border,
    borderRadius: RADII.badge,
    backgroundColor: colors.proContainer,
  },
}));
