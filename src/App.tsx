import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetHost } from './components/SheetHost';
import { type AppStores, loadAppStores } from './context/appStores';
import { LanguageProvider } from './context/LanguageProvider';
import { AppStoresContext, useSettings } from './context/storeHooks';
import { ThemeProvider } from './context/theme/ThemeProvider';
import { UnlockContinuationContext } from './context/unlockContinuation';
import { ErrorBoundary } from './screens/navigation/ErrorBoundary';
import { MessageBar } from './screens/navigation/MessageBar';
import { RootNavigator } from './screens/navigation/RootNavigator';
import type { Services } from './utils/device/services';

function AppContent({ children }: { children?: ReactNode }): ReactElement {
  const { theme } = useSettings();
  const unlockContinuation = useRef<(() => void) | null>(null);
  return (
    <LanguageProvider>
      <ThemeProvider preference={theme}>
        <UnlockContinuationContext value={unlockContinuation}>
          <SheetHost>
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <MessageBar />
            {children}
          </SheetHost>
        </UnlockContinuationContext>
      </ThemeProvider>
    </LanguageProvider>
  );
}

type Props = {
  services: Services;
  /** Rendered above the screens, inside the theme. */
  children?: ReactNode;
};

export function App({ services, children }: Props): ReactElement | null {
  const [stores, setStores] = useState<AppStores | null>(null);

  useEffect(() => {
    loadAppStores(services).then(setStores);
  }, [services]);
  useEffect(() => stores?.entitlement.getState().startMonitoring(), [stores]);

  // Nothing is drawn before the settings are known, so no screen appears in the wrong theme.
  if (!stores) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoresContext value={stores}>
          <AppContent>{children}</AppContent>
        </AppStoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
