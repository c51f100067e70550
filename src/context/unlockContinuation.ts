import { createContext, type RefObject } from 'react';

/**
 * What the user was about to do when the Paywall opened. It is kept here because navigation
 * parameters must be serializable.
 */
export const UnlockContinuationContext = createContext<RefObject<(() => void) | null>>({
  current: null,
});
