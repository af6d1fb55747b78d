import { createContext, useContext } from 'react';

import { type Palette, PALETTES, type ThemeName } from './palettes';

export const ThemeContext = createContext<ThemeName>('daylight');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

export function useColors(): Palette {
  return PALETTES[useThemeName()];
}
