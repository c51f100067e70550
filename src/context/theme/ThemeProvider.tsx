import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import type { Settings } from '../../utils/storage/settings';
import { createPaperTheme } from './libraryThemes';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './theme';

type Props = { preference: Settings['theme']; children: ReactNode };

export function ThemeProvider({ preference, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
