import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { type Environment, parseEnvironment } from '../../app/settings';
import { type AppleClient, createAppleClient } from './apple';
import { createGoogleVerifier } from './google';
import type { IdentityTokenVerifier } from './identityToken';

/** A provider that is null is not offered. */
export interface IdentityProviders {
  appleClient: AppleClient | null;
  googleVerifier: IdentityTokenVerifier | null;
}

/** Accepts `\n` for a line break, since many hosts keep a variable on one line. */
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected the PEM text of a .p8 file');
    return z.NEVER;
  }
});

const appleSettingsSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
});

function configureApple(environment: Environment): AppleClient | null {
  if (!environment.APPLE_CLIENT_ID?.trim()) return null;
  const settings = parseEnvironment(appleSettingsSchema, environment);
  return createAppleClient({
    clientId: settings.APPLE_CLIENT_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
  });
}

function configureGoogle({ GOOGLE_CLIENT_IDS = '' }: Environment): IdentityTokenVerifier | null {
  const clientIds = GOOGLE_CLIENT_IDS.split(/[\s,]+/).filter(Boolean);
  return clientIds.length > 0 ? createGoogleVerifier(clientIds) : null;
}

export function configureIdentityProviders(environment: Environment): IdentityProviders {
  return { appleClient: configureApple(environment), googleVerifier: configureGoogle(environment) };
}
