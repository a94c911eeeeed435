import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useUserData } from '../../state/hooks';
import { useServices } from '../../state/RuntimeProvider';
import { PaletteContext, PALETTES } from '../../theme';

/** Applies the appearance setting to the app's palette, the navigator and the system's controls. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const appearance = useUserData((userData) => userData.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = PALETTES[appearance === 'system' ? systemScheme : appearance];
  const isDark = palette.scheme === 'dark';

  useEffect(() => system.setAppearance(appearance), [system, appearance]);
  useEffect(() => system.setWindowColor(palette.background), [system, palette]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: palette.background },
    }),
    [isDark, palette],
  );

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
