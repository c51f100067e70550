import {
  type ComponentRef,
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export type ViewRef = ComponentRef<typeof View>;

/** A field reports its container on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: ViewRef | null) => void>(() => {});

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** Scrolls so that the focused field stays visible when the keyboard shrinks the viewport. */
export function FormScrollView({ contentStyle, children }: Props): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewRef>(null);
  const focusedField = useRef<ViewRef>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedField.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height - viewport.current.height);
      if (requiredOffset > viewport.current.offset) {
        scrollViewRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }, []);

  const setFocusedField = useCallback(
    (field: ViewRef | null) => {
      focusedField.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.fill}
      scrollEventThrottle={100}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealFocusedField();
      }}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[styles.fill, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
