import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import artNames from '../../../i18n/locales/en/art.json';
import { DEFAULT_ILLUSTRATION_ID, ILLUSTRATION_IDS } from '../plants/illustrations';
import { DEFAULT_POT_ID, POT_IDS } from '../pots/pots';
import { getPottedPlantLayers } from '../pottedPlant';
import { drawLogo } from '../scenery/logo';
import { drawPlank } from '../scenery/plank';
import { drawWindowScene } from '../scenery/window';

const MAX_LAYER_COUNT = 36;
const ARGUMENT_COUNTS = { M: 2, L: 2, Q: 4, C: 6 };

function isValidCommand(command) {
  if (command === 'Z') return true;
  const values = command.slice(1).split(' ');
  return (
    values.length % ARGUMENT_COUNTS[command[0]] === 0 &&
    values.every(value => /^-?\d+(\.\d+)?$/.test(value))
  );
}

// A browser skips invalid path data, but react-native-svg throws on Android.
test.each([
  ...ILLUSTRATION_IDS.map(id => [id, getPottedPlantLayers(id, DEFAULT_POT_ID)]),
  ...POT_IDS.map(id => [id, getPottedPlantLayers(DEFAULT_ILLUSTRATION_ID, id)]),
  ...[0, 288, 379.43].map(width => [`a plank of width ${width}`, drawPlank(width)]),
  ['the day scene', drawWindowScene('day')],
  ['the evening scene', drawWindowScene('evening')],
  ['the logo', drawLogo()],
])('%s has valid path data', (_name, layers) => {
  for (const { path } of layers) {
    expect(path[0]).toBe('M');
    expect(path.split(/(?=[A-Z])/).filter(command => !isValidCommand(command))).toEqual([]);
  }
});

test.each(ILLUSTRATION_IDS)('%s stays within the layer limit in every pot', illustrationId => {
  const layerCounts = POT_IDS.map(potId => getPottedPlantLayers(illustrationId, potId).length);
  expect(Math.max(...layerCounts)).toBeLessThanOrEqual(MAX_LAYER_COUNT);
});

test('every illustration has a display name', () => {
  expect(Object.keys(artNames.illustration)).toEqual(ILLUSTRATION_IDS);
});

test('every pot has a display name', () => {
  expect(Object.keys(artNames.pot)).toEqual(POT_IDS);
});

test('the in-app logo has the same paths as the app icon source', () => {
  const svg = readFileSync(join(__dirname, '../../../../assets/logo.svg'), 'utf8');
  const iconPaths = Array.from(svg.matchAll(/ d="([^"]+)"/g), match => match[1]);
  expect(drawLogo().map(layer => layer.path)).toEqual(iconPaths);
});
