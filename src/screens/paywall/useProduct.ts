import { useCallback, useEffect, useState } from 'react';
import { useAppStores, useEntitlement, useServices } from '../../context/storeHooks';
import type { UnsuccessfulOutcome } from './useStoreAction';

export type ProductState = {
  displayPrice: string | null;
  /** Why there is no price; null while it is loading and once it is known. */
  loadFailure: UnsuccessfulOutcome | null;
  isConnected: boolean;
  loadProduct(): Promise<void>;
};

/** Requests the store's price on mount and whenever the connectivity changes. */
export function useProduct(): ProductState {
  const { entitlement } = useAppStores();
  const { connectivity } = useServices();
  const displayPrice = useEntitlement(state => state.product?.displayPrice ?? null);
  const [failure, setFailure] = useState<UnsuccessfulOutcome | null>(null);
  const [isConnected, setIsConnected] = useState(true);

  const loadProduct = useCallback(async () => {
    setFailure(null);
    const outcome = await entitlement.getState().loadProduct();
    setFailure(outcome === 'success' ? null : outcome);
  }, [entitlement]);

  useEffect(() => {
    connectivity.checkIsConnected().then(setIsConnected);
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);
  useEffect(() => {
    loadProduct();
  }, [loadProduct, isConnected]);

  // A response that arrives after the timeout still sets the price.
  const loadFailure = displayPrice === null ? failure : null;
  return { displayPrice, loadFailure, isConnected, loadProduct };
}
