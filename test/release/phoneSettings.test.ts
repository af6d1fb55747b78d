import { spawnSync } from 'node:child_process';

import { parseReleaseSettings } from '@sunsill/mobile/scripts/buildSettings';
import { MOBILE_DIRECTORY } from '@sunsill/mobile/scripts/directories';

const SERVER_SETTING = { EXPO_PUBLIC_SERVER_URL: 'https://api.sunsill.invalid' };
const GOOGLE_SETTINGS = {
  ...SERVER_SETTING,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
};

test.each(['https://sunsill.invalid', 'https://sunsill.invalid:8443/api/'])(
  'accepts the server address %p',
  url => {
    expect(parseReleaseSettings({ EXPO_PUBLIC_SERVER_URL: url }).EXPO_PUBLIC_SERVER_URL).toBe(url);
  },
);

test.each([
  undefined,
  '',
  'sunsill.invalid',
  'http://sunsill.invalid',
  'https://',
  'https://sunsill.invalid ',
  'https://sunsill.invalid:port',
  'https://sunsill.invalid?version=1',
  'https://user:password@sunsill.invalid',
])('rejects the server address %p', url => {
  expect(() => parseReleaseSettings({ EXPO_PUBLIC_SERVER_URL: url })).toThrow(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test('accepts an empty Google client id', () => {
  const environment = { ...SERVER_SETTING, EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '' };

  expect(parseReleaseSettings(environment)).toMatchObject(environment);
});

test('rejects a malformed Google client id', () => {
  const environment = { ...SERVER_SETTING, EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: '1-web' };

  expect(() => parseReleaseSettings(environment)).toThrow('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
});

test('accepts the reversed iOS client id as the URL scheme', () => {
  const environment = { ...GOOGLE_SETTINGS, GOOGLE_URL_SCHEME: 'com.googleusercontent.apps.1-ios' };

  expect(parseReleaseSettings(environment)).toEqual(environment);
});

test('rejects the default URL scheme in an iOS build with Google sign-in', () => {
  const environment = { ...GOOGLE_SETTINGS, GOOGLE_URL_SCHEME: 'app.sunsill' };

  expect(() => parseReleaseSettings(environment)).toThrow('GOOGLE_URL_SCHEME');
});

test('the release bundler refuses to start with an HTTP server address', () => {
  const { status, stderr } = spawnSync(process.execPath, ['metro.config.js'], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: 'http://sunsill.invalid' },
  });

  expect({ status, stderr }).toEqual({
    status: 1,
    stderr: expect.stringContaining('Expected an https:// address'),
  });
});
