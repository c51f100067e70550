import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProBadge } from '../../components/ProBadge';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEntitlement } from '../../context/storeHooks';
import { createThemedStyles } from '../../context/theme/theme';
import { SIZES, SPACING } from '../../context/theme/tokens';
import type { ScreenProps } from '../navigation/routes';
import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';
import { useCloseOnUnlock } from './useCloseOnUnlock';
import { useProduct } from './useProduct';
import { useStoreAction } from './useStoreAction';

const MAXIMUM_HEADLINE_SCALE = 1.3;
/** In dp at font scale 1. Below it, docked controls with a notice could exceed the screen. */
const MINIMUM_DOCKING_HEIGHT_DP = 560;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwned = useEntitlement(state => state.status === 'pro');
  const product = useProduct();
  const storeAction = useStoreAction();
  const { height, fontScale } = useWindowDimensions();
  const shouldDockControls = height / fontScale >= MINIMUM_DOCKING_HEIGHT_DP;
  useCloseOnUnlock();

  const controls = (
    <PurchaseControls product={product} storeAction={storeAction} onDone={navigation.goBack} />
  );
  return (
    <Screen
      pinned={
        <View style={styles.header}>
          <ProBadge />
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        </View>
      }
      footer={shouldDockControls && <View style={styles.footer}>{controls}</View>}
    >
      <View style={styles.introduction}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAXIMUM_HEADLINE_SCALE}>
          {t('paywall.headline')}
        </Text>
        <Text color="textMuted">{t(isOwned ? 'paywall.ownedTagline' : 'paywall.tagline')}</Text>
      </View>
      <BenefitList tappedFeature={route.params.feature} />
      {!shouldDockControls && controls}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.tiny,
    marginRight: -SPACING.medium,
    marginBottom: -SPACING.small,
  },
  introduction: { gap: SPACING.tiny },
  footer: {
    paddingTop: SPACING.medium,
    paddingHorizontal: SPACING.large,
    borderTopWidth: SIZES.border,
    borderTopColor: colors.divider,
  },
}));
