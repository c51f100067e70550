import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { BillingOutcome } from '../../context/entitlementStore';
import { useAppStores, useEntitlement } from '../../context/storeHooks';

export type StoreAction = 'startTrial' | 'purchase' | 'restore';

export type UnsuccessfulOutcome = Exclude<BillingOutcome, 'success'>;

export type StoreActionState = {
  runningAction: StoreAction | null;
  /** Set if the last action ended without unlocking anything. */
  failure: { action: StoreAction; outcome: UnsuccessfulOutcome } | null;
  runAction(action: StoreAction): Promise<void>;
};

/** Runs a store request for the user and announces an unsuccessful outcome to screen readers. */
export function useStoreAction(): StoreActionState {
  const { t } = useTranslation();
  const { entitlement } = useAppStores();
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [lastFailure, setLastFailure] = useState<StoreActionState['failure']>(null);
  const isPurchasePending = useEntitlement(state => state.isPurchasePending);
  // The store can decline a pending purchase later.
  const failure = lastFailure?.outcome === 'pending' && !isPurchasePending ? null : lastFailure;
  useAnnouncement(failure && t(`paywall.notice.${failure.outcome}.title`));

  async function runAction(action: StoreAction): Promise<void> {
    setLastFailure(null);
    setRunningAction(action);
    const outcome = await entitlement.getState()[action]();
    setLastFailure(outcome === 'success' ? null : { action, outcome });
    setRunningAction(null);
  }

  return { runningAction, failure, runAction };
}
