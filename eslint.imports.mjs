import { readdirSync } from 'node:fs';

import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';

const PHONE_ONLY_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-google-signin/google-signin',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-sqlite-storage',
];

/** Maps each workspace to the workspaces that it must not import. */
const FORBIDDEN_WORKSPACES = {
  core: ['mobile', 'backend', 'ml', 'dev', 'test'],
  mobile: ['backend', 'ml', 'dev', 'test'],
  backend: ['mobile', 'ml', 'dev', 'test'],
  ml: ['mobile', 'dev', 'test'],
  dev: ['test'],
};

/** Maps each layer of mobile/src to the layers that it must not import. */
const FORBIDDEN_LAYERS = {
  app: ['native'],
  features: ['app', 'native'],
  store: ['app', 'features', 'native', 'shared'],
  native: ['app', 'features', 'store', 'api', 'data'],
  shared: ['app', 'features', 'store', 'native', 'api', 'data'],
  api: ['app', 'features', 'store', 'native', 'shared', 'data'],
  data: ['app', 'features', 'store', 'native', 'shared', 'api'],
  platform: ['app', 'features', 'store', 'native', 'shared', 'api', 'data'],
};

function createZones(forbiddenImports, parentDirectory) {
  return Object.entries(forbiddenImports).map(([importer, directories]) => ({
    target: `${parentDirectory}/${importer}`,
    from: directories.map(directory => `${parentDirectory}/${directory}`),
  }));
}

function createFeatureZones() {
  const featuresDirectory = './mobile/src/features';
  const features = readdirSync(new URL(featuresDirectory, import.meta.url));
  const indexFiles = features.map(feature => `./${feature}/index.ts`);
  const message = 'Import a feature through its index.';
  return [
    { target: './mobile/src/app', from: featuresDirectory, except: indexFiles, message },
    ...features.map(feature => ({
      target: `${featuresDirectory}/${feature}`,
      from: featuresDirectory,
      except: [`./${feature}`, ...indexFiles],
      message,
    })),
  ];
}

export const importRules = [
  {
    files: ['**/*.{js,ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...createZones(FORBIDDEN_WORKSPACES, '.'),
            ...createZones(FORBIDDEN_LAYERS, './mobile/src'),
            ...createFeatureZones(),
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/**', 'dev/preview/**'],
    ignores: ['mobile/src/native/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: PHONE_ONLY_LIBRARIES }] },
  },
];
