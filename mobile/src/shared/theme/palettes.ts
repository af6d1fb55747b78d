const daylight = {
  page: '#F6ECDC',
  tileStart: '#FFFBF4',
  tileEnd: '#FBF1E2',
  control: '#EFE0C9',
  border: '#E8D7BD',
  outline: '#8A735E',
  text: '#33241A',
  textSecondary: '#634E3D',
  onAccent: '#FFFBF4',
  action: '#993F1C',
  water: '#1B5C85',
  feed: '#735200',
  rotate: '#773F8A',
  safe: '#38602A',
  alert: '#A22626',
  shadow: '#33241A33',
  backdrop: '#1C141099',
};

export type Palette = typeof daylight;
export type ColorToken = keyof Palette;

const evening: Palette = {
  page: '#1C1410',
  tileStart: '#392A20',
  tileEnd: '#291E17',
  control: '#443327',
  border: '#4A382B',
  outline: '#AB937C',
  text: '#F9EEDF',
  textSecondary: '#D8C4AD',
  onAccent: '#24160E',
  action: '#F5AC80',
  water: '#92CAF0',
  feed: '#EFC75E',
  rotate: '#E0B2EC',
  safe: '#AED395',
  alert: '#FFABA0',
  shadow: '#00000066',
  backdrop: '#0A0604B3',
};

export const PALETTES = { daylight, evening };
export type ThemeName = keyof typeof PALETTES;

export const ACCENTS = ['action', 'water', 'feed', 'rotate', 'safe', 'alert'] as const;
export type Accent = (typeof ACCENTS)[number];

/** The highest opacity of an accent tint at which text on a tile still meets WCAG AA. */
export const MAX_TINT_OPACITY = 0.16;

/** Returns the `#RRGGBB` `color` with an alpha channel. */
export function createTint(color: string, opacity = MAX_TINT_OPACITY): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
