import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useEffect, useRef } from 'react';

/** Each keystroke renders every mounted row again, so few are mounted beyond the viewport. */
const DRAW_DISTANCE_DP = 80;
/** New results start at the top instead of following the row that was visible. */
const NO_POSITION_ANCHOR = { disabled: true };

type Props<Item> = FlashListProps<Item> & {
  /** A new value scrolls back to the top. */
  scrollKey: string;
  listRef?: RefObject<FlashListRef<Item> | null>;
};

/** A recycling list below a search field. */
export function SearchableList<Item>({
  scrollKey,
  listRef,
  ...listProps
}: Props<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  useEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) {
      ref.current.scrollToTop({ animated: false });
    }
  }, [ref, scrollKey]);
  return (
    <FlashList
      ref={ref}
      drawDistance={DRAW_DISTANCE_DP}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
