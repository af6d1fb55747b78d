import { findForbiddenSources } from '@sunsill/mobile/scripts/checks/bundleSources';

const RELEASE_SOURCES = [
  '/mobile/index.js',
  '/mobile/src/app/App.tsx',
  '/core/src/index.ts',
  '/node_modules/library/dev/index.js',
];

test.each([
  '/dev/preview/fakes/fakeClock.ts',
  '/test/fakes/nodeDatabase.ts',
  '/backend/src/app/settings.ts',
  '/mobile/src/store/__tests__/commitEdits.test.ts',
])('reports only %s', source => {
  expect(findForbiddenSources([...RELEASE_SOURCES, source])).toEqual([source]);
});

test('throws instead of passing when the paths have another format', () => {
  expect(() => findForbiddenSources(['/sunsill/mobile/index.js'])).toThrow('/mobile/index.js');
});
