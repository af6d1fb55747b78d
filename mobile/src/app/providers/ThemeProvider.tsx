import { type ReactNode, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider, useTheme } from 'react-native-paper';

import { useServices } from '../../shared/hooks';
import { PALETTES, ThemeContext, type ThemeName } from '../../shared/theme';
import { selectDeviceSettings, selectIsLoaded, useAppSelector } from '../../store';

const COLOR_SCHEMES = { daylight: 'light', evening: 'dark', system: 'unspecified' } as const;

/** Extends the default that `useTheme` returns: importing `MD3LightTheme` bundles all of Paper. */
function usePaperTheme(themeName: ThemeName) {
  const defaultTheme = useTheme();
  return useMemo(() => {
    const { action, backdrop } = PALETTES[themeName];
    const colors = { ...defaultTheme.colors, primary: action, backdrop };
    return { ...defaultTheme, dark: themeName === 'evening', colors };
  }, [defaultTheme, themeName]);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const themeSetting = useAppSelector(state => selectDeviceSettings(state).theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'evening' : 'daylight';
  const themeName = themeSetting === 'system' ? systemThemeName : themeSetting;
  const paperTheme = usePaperTheme(themeName);

  const isLoaded = useAppSelector(selectIsLoaded);
  useEffect(() => {
    // Before loading, `themeSetting` is the default, which would reset a dark splash screen.
    if (isLoaded) device.setColorScheme(COLOR_SCHEMES[themeSetting]);
  }, [device, isLoaded, themeSetting]);

  return (
    <ThemeContext value={themeName}>
      <StatusBar barStyle={themeName === 'evening' ? 'light-content' : 'dark-content'} />
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
