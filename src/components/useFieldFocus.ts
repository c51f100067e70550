import { type RefObject, useContext, useRef, useState } from 'react';
import { FocusedFieldContext, type ViewRef } from './FormScrollView';

export type FieldFocus = {
  isFocused: boolean;
  /** For the view around the input and its message, which is kept above the keyboard. */
  containerRef: RefObject<ViewRef | null>;
  onFocus: () => void;
  onBlur: () => void;
};

export function useFieldFocus(): FieldFocus {
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useRef<ViewRef>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  return {
    isFocused,
    containerRef,
    onFocus: () => {
      setIsFocused(true);
      setFocusedField(containerRef.current);
    },
    onBlur: () => {
      setIsFocused(false);
      setFocusedField(null);
    },
  };
}
