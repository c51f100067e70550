import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { useHasPro } from '../../context/storeHooks';
import { UnlockContinuationContext } from '../../context/unlockContinuation';
import type { ProFeature } from '../../utils/billing/proFeatures';

type ProGate = {
  /** True without PRO: PRO items carry their badge. */
  isLocked: boolean;
  /** Runs `action` now if `feature` is undefined or unlocked, or else after a successful unlock. */
  requirePro(feature: ProFeature | undefined, action: () => void): void;
  openPaywall(feature?: ProFeature): void;
};

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const continuationRef = useContext(UnlockContinuationContext);
  const isLocked = !useHasPro();

  function openPaywall(feature?: ProFeature, onUnlock: (() => void) | null = null): void {
    continuationRef.current = onUnlock;
    navigation.navigate('Paywall', { feature });
  }

  function requirePro(feature: ProFeature | undefined, action: () => void): void {
    if (isLocked && feature !== undefined) {
      openPaywall(feature, action);
    } else {
      action();
    }
  }

  return { isLocked, requirePro, openPaywall };
}
