import { type ReactNode, useEffect, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { useServices } from '../../shared/hooks';
import { PALETTES, ThemeContext, type ThemeName } from '../../shared/theme';
import { selectDeviceSettings, selectIsLoaded, useAppSelector } from '../../store';

const COLOR_SCHEMES = { daylight: 'light', evening: 'dark', system: 'unspecified' } as const;

function createPaperTheme(themeName: ThemeName) {
  const baseTheme = themeName === 'evening' ? MD3DarkTheme : MD3LightTheme;
  const { action, backdrop } = PALETTES[themeName];
  return { ...baseTheme, colors: { ...baseTheme.colors, primary: action, backdrop } };
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { device } = useServices();
  const themeSetting = useAppSelector(state => selectDeviceSettings(state).theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'evening' : 'daylight';
  const themeName = themeSetting === 'system' ? systemThemeName : themeSetting;
  const paperTheme = useMemo(() => createPaperTheme(themeName), [themeName]);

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
