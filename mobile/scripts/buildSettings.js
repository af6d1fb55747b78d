const { z } = require('zod');

const GOOGLE_CLIENT_ID_PATTERN = /^[\w-]+\.apps\.googleusercontent\.com$/;

const googleClientIdSchema = z
  .string()
  .refine(
    value => value === '' || GOOGLE_CLIENT_ID_PATTERN.test(value),
    'Expected an OAuth client id ending in .apps.googleusercontent.com',
  )
  .default('');

/** Xcode exports GOOGLE_URL_SCHEME to its build phases; in other builds it is undefined. */
function hasMatchingUrlScheme({ EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: clientId, GOOGLE_URL_SCHEME }) {
  if (clientId === '' || GOOGLE_URL_SCHEME === undefined) return true;
  return GOOGLE_URL_SCHEME === clientId.split('.').reverse().join('.');
}

const releaseSettingsSchema = z
  .object({
    EXPO_PUBLIC_SERVER_URL: z
      .string("Expected the server's https:// address")
      .regex(/^https:\/\/[^\s@?#]+$/, 'Expected an https:// address without credentials or a query')
      .pipe(z.url()),
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
    GOOGLE_URL_SCHEME: z.string().optional(),
  })
  .refine(hasMatchingUrlScheme, {
    path: ['GOOGLE_URL_SCHEME'],
    error: 'Expected the reversed EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID; set it in ios/Local.xcconfig',
  });

/** Throws an error that names each invalid variable in `environment`. */
function parseReleaseSettings(environment) {
  const result = releaseSettingsSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid release settings:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

module.exports = { parseReleaseSettings };
