import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntitlement, useShowMessage } from '../../context/storeHooks';
import { UnlockContinuationContext } from '../../context/unlockContinuation';
import type { EntitlementStatus } from '../../utils/billing/entitlement';

const ACCESS_LEVELS: Record<EntitlementStatus, number> = {
  free: 0,
  trialExpired: 0,
  trial: 1,
  pro: 2,
};

/**
 * Closes the Paywall and runs the continuation once the access level rises. It observes the status
 * rather than a request, because a pending or timed-out purchase completes outside its request.
 */
export function useCloseOnUnlock(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const continuation = useContext(UnlockContinuationContext);
  const status = useEntitlement(state => state.status);
  // A continuation implies that the user had no access, even if it arrived before this render.
  const previousStatus = useRef(continuation.current ? 'free' : status);
  const isClosed = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        isClosed.current = true;
        continuation.current = null;
      }),
    [navigation, continuation],
  );

  useEffect(() => {
    const hasGainedAccess = ACCESS_LEVELS[status] > ACCESS_LEVELS[previousStatus.current];
    previousStatus.current = status;
    if (hasGainedAccess && !isClosed.current) {
      const runContinuation = continuation.current;
      navigation.goBack();
      showMessage(t(status === 'pro' ? 'paywall.unlocked' : 'paywall.trialStarted'));
      runContinuation?.();
    }
  }, [status, navigation, continuation, showMessage, t]);
}
