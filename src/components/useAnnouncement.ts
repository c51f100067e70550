import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that a screen reader is not interrupted between keystrokes. */
const ANNOUNCEMENT_DELAY_MS = 800;

/** Announces each change of `text` after the first render; null announces nothing. */
export function useAnnouncement(text: string | null): void {
  const previousText = useRef(text);
  useEffect(() => {
    const hasChanged = text !== previousText.current;
    previousText.current = text;
    if (text === null || !hasChanged) {
      return undefined;
    }
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
