import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from './useKeyboardHeight';

const MINIMUM_FREE_HEIGHT_DP = 440;

/** True if the keyboard or the font scale leaves so little height that pinned content must shrink. */
export function useIsHeightLimited(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return (height - useKeyboardHeight()) / fontScale < MINIMUM_FREE_HEIGHT_DP;
}
