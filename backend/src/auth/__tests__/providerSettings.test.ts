import { generateKeyPairSync } from 'node:crypto';

import { listProviders } from '../auth.service';
import { configureIdentityProviders } from '../providers/providerSettings';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
const appleEnvironment = {
  APPLE_CLIENT_ID: 'com.example.app',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: pem,
};

describe('configureIdentityProviders', () => {
  it.each([
    ['no settings', {}, ['email']],
    ['Google client ids', { GOOGLE_CLIENT_IDS: 'web, ios' }, ['email', 'google']],
    ['Apple settings', appleEnvironment, ['email', 'apple']],
    [
      'a one-line Apple key',
      { ...appleEnvironment, APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n') },
      ['email', 'apple'],
    ],
  ])('enables the providers for %s', (_description, environment, expected) => {
    expect(listProviders(configureIdentityProviders(environment))).toEqual(expected);
  });

  it.each([
    ['APPLE_TEAM_ID', ''],
    ['APPLE_PRIVATE_KEY', 'AuthKey.p8'],
  ])('refuses %s=%j', (name, value) => {
    expect(() => configureIdentityProviders({ ...appleEnvironment, [name]: value })).toThrow(name);
  });
});
