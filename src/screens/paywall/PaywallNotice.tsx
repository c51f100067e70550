import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useEntitlement } from '../../context/storeHooks';
import { describeTrialDaysLeft } from './describeTrialDaysLeft';
import { StoreNotice } from './StoreNotice';
import type { ProductState } from './useProduct';
import type { StoreAction, StoreActionState } from './useStoreAction';

type Props = {
  product: ProductState;
  failure: StoreActionState['failure'];
  onRetry: (action: StoreAction) => void;
};

/** The one most relevant notice: a request's outcome precedes the standing state of the account. */
export function PaywallNotice({ product, failure, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { status, trialDaysLeft, isPurchasePending } = useEntitlement(state => state);

  if (failure) {
    return <StoreNotice kind={failure.outcome} onRetry={() => onRetry(failure.action)} />;
  }
  if (!product.isConnected) {
    return <StoreNotice kind="disconnected" />;
  }
  if (product.loadFailure) {
    return <StoreNotice kind={product.loadFailure} onRetry={product.loadProduct} />;
  }
  if (isPurchasePending) {
    return <StoreNotice kind="pending" />;
  }
  if (status === 'trial') {
    return (
      <Notice title={describeTrialDaysLeft(trialDaysLeft, t)} message={t('paywall.trialRunning')} />
    );
  }
  return status === 'trialExpired' ? <StoreNotice kind="trialUsed" /> : null;
}
