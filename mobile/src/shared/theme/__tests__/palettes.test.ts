import { ACCENTS, MAX_TINT_OPACITY, PALETTES } from '../palettes';

const parseColor = hex =>
  [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16) / 255);

function getLuminance(color) {
  const [red, green, blue] = color.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foregroundHex, backgrounds) {
  const foreground = getLuminance(parseColor(foregroundHex)) + 0.05;
  const ratios = backgrounds.map(background => foreground / (getLuminance(background) + 0.05));
  return Math.min(...ratios.map(ratio => Math.max(ratio, 1 / ratio)));
}

function blendTint(surface, tint) {
  return surface.map((value, channel) => value + (tint[channel] - value) * MAX_TINT_OPACITY);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, palette) => {
  const accents = ACCENTS.map(accent => parseColor(palette[accent]));
  const tiles = [palette.tileStart, palette.tileEnd].map(parseColor);
  const tintedTiles = tiles.flatMap(tile => accents.map(accent => blendTint(tile, accent)));
  const surfaces = [...[palette.page, palette.control].map(parseColor), ...tiles, ...tintedTiles];

  test.each(['text', 'textSecondary', ...ACCENTS])('%s meets WCAG AA on every surface', token => {
    expect(getLowestContrast(palette[token], surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  test('onAccent meets WCAG AA on every accent', () => {
    expect(getLowestContrast(palette.onAccent, accents)).toBeGreaterThanOrEqual(4.5);
  });

  test('outline meets the non-text contrast minimum on every surface', () => {
    expect(getLowestContrast(palette.outline, surfaces)).toBeGreaterThanOrEqual(3);
  });
});
