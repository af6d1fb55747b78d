export * from './metrics';
export * from './palettes';
export * from './ThemeContext';
export * from './typography';
