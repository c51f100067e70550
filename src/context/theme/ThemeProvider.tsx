import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Settings } from '../../utils/storage/settings';
import { createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

type Props = { preference: Settings['theme']; children: ReactNode };

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  // Native parts, such as the cursor, the share sheet and the navigation bar, follow the app.
  useEffect(
    () => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    [preference],
  );
  const paperTheme = createPaperTheme(theme);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
