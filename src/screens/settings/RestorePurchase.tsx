import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useEntitlement } from '../../context/storeHooks';
import { SPACING } from '../../context/theme/tokens';
import { StoreNotice } from '../paywall/StoreNotice';
import { useStoreAction } from '../paywall/useStoreAction';

/** The Restore button with its outcome. A success shows in the status card above it. */
export function RestorePurchase(): ReactElement {
  const { t } = useTranslation();
  const isPurchasePending = useEntitlement(state => state.isPurchasePending);
  const { runningAction, failure, runAction } = useStoreAction();
  const noticeKind = isPurchasePending ? 'pending' : failure?.outcome;
  return (
    <View style={styles.container}>
      {noticeKind && <StoreNotice kind={noticeKind} />}
      <Button
        variant="outlined"
        icon="restore"
        label={t('paywall.restore')}
        isBusy={runningAction !== null}
        onPress={() => runAction('restore')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.medium },
});
