import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useEntitlement } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';
import { TRIAL_DAY_COUNT } from '../../utils/billing/entitlement';
import { PaywallNotice } from './PaywallNotice';
import { StoreNotice } from './StoreNotice';
import type { ProductState } from './useProduct';
import type { StoreAction, StoreActionState } from './useStoreAction';

type Props = { product: ProductState; storeAction: StoreActionState; onDone: () => void };

export function PurchaseControls({ product, storeAction, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const status = useEntitlement(state => state.status);
  const { displayPrice, loadFailure } = product;
  const { runningAction, failure } = storeAction;
  const isTrialAvailable = status === 'free';
  const isPriceLoading = displayPrice === null && loadFailure === null;
  // App Review Guideline 3.1.1: the price must be stated before a trial starts.
  const isOfferDisabled = displayPrice === null || runningAction !== null;
  const purchaseLabel = t('paywall.purchase');

  function runAction(action: StoreAction): void {
    // The action's notice replaces the one that offers to load the price again.
    if (loadFailure) {
      product.loadProduct();
    }
    storeAction.runAction(action);
  }

  if (status === 'pro') {
    return (
      <View style={[styles.controls, styles.ownedControls]}>
        <StoreNotice kind="owned" />
        <Button label={t('common.done')} onPress={onDone} />
      </View>
    );
  }
  return (
    <View style={styles.controls}>
      <PaywallNotice product={product} failure={failure} onRetry={runAction} />
      {isTrialAvailable && (
        <Button
          label={t('paywall.startTrial', { dayCount: TRIAL_DAY_COUNT })}
          isBusy={runningAction === 'startTrial'}
          isDisabled={isOfferDisabled}
          onPress={() => runAction('startTrial')}
        />
      )}
      <Button
        variant={isTrialAvailable ? 'outlined' : 'filled'}
        label={displayPrice === null ? purchaseLabel : `${purchaseLabel} · ${displayPrice}`}
        isBusy={isPriceLoading || runningAction === 'purchase'}
        isDisabled={isOfferDisabled}
        onPress={() => runAction('purchase')}
      />
      <View>
        {isTrialAvailable && (
          <Text variant="caption" color="textMuted" style={styles.terms}>
            {t('paywall.trialTerms', { dayCount: TRIAL_DAY_COUNT })}
          </Text>
        )}
        <Button
          variant="text"
          label={t('paywall.restore')}
          isBusy={runningAction === 'restore'}
          isDisabled={runningAction !== null}
          onPress={() => runAction('restore')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small },
  ownedControls: { paddingBottom: SPACING.large },
  terms: { textAlign: 'center' },
});
