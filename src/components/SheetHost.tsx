import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A sheet registers itself while it is open; the returned function unregisters it. */
export const SheetRegistrationContext = createContext<() => () => void>(() => () => {});

/** Hides its children from screen readers while a sheet covers them. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);
  return (
    <SheetRegistrationContext value={registerSheet}>
      <View
        collapsable={false}
        importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </SheetRegistrationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
