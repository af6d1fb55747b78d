const path = require('node:path');

const mobileDirectory = path.join(__dirname, 'mobile');

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  setupFiles: ['<rootDir>/test/support/seedPropertyTests.ts'],
  transform: {
    '\\.m?[jt]sx?$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2022',
          parser: { syntax: 'typescript', decorators: true },
          transform: { useDefineForClassFields: false, react: { runtime: 'automatic' } },
        },
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};

// The preset runs the app's modules as iOS does, so these tests cover what the browser flows cannot.
const mobileProject = {
  preset: path.dirname(require.resolve('jest-expo/package.json', { paths: [mobileDirectory] })),
  resolver: '<rootDir>/test/support/reactNativeResolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/test/support/seedPropertyTests.ts',
  ],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./mobile/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom|@shopify|@notifee|@dr.pogodin|@reduxjs|react-redux|immer|uuid))',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: [
        '<rootDir>/{core,backend,ml,dev}/**/*.test.ts',
        '<rootDir>/test/{contracts,release}/*.test.ts',
      ],
    },
    {
      ...mobileProject,
      displayName: 'mobile',
      testMatch: ['<rootDir>/mobile/**/*.test.{ts,tsx}'],
    },
  ],
};
