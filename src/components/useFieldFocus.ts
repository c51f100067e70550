import { type RefObject, useContext, useRef, useState } from 'react';
import { FocusedFieldContext, type ViewRef } from './FormScrollView';

export type FieldFocus = { isFocused: boolean; onFocus: () => void; onBlur: () => void };

/** `containerRef` is for the view around the input and its message, which stays above the keyboard. */
export function useFieldFocus(): { containerRef: RefObject<ViewRef | null>; focus: FieldFocus } {
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<ViewRef>(null);
  const setFocusedField = useContext(FocusedFieldContext);

  function onFocus(): void {
    setIsFocused(true);
    setFocusedField(containerRef.current);
  }

  function onBlur(): void {
    setIsFocused(false);
    setFocusedField(null);
  }

  return { containerRef, focus: { isFocused, onFocus, onBlur } };
}
