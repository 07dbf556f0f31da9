import { DefaultTheme, ThemeProvider as NavigationThemeProvider, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './themes';

/** The icons that Paper's components request by name. */
const PAPER_ICONS: Record<string, LucideIcon> = { check: Check, close: X, magnify: Search };

const paperSettings = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => {
    const NamedIcon = PAPER_ICONS[name];
    if (!NamedIcon) throw new Error(`PAPER_ICONS has no lucide icon for the name "${name}".`);
    return <NamedIcon color={color} size={size} />;
  },
};

/** Themes Paper, the navigators and the status bar after the system's color scheme. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => {
    const { primary, background, onSurface, outlineVariant, error } = theme.colors;
    return {
      ...DefaultTheme,
      dark: theme.dark,
      colors: { primary, background, card: background, text: onSurface, border: outlineVariant, notification: error },
    };
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </PaperProvider>
  );
}

/** Forces the dark theme inside a route, with a light status bar while that route is focused. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <PaperThemeProvider theme={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </PaperThemeProvider>
  );
}
