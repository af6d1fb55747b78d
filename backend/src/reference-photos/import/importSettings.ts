import { z } from 'zod';

import { type Environment, parseEnvironment } from '../../app/settings';

const importSettingsSchema = z.object({
  REFERENCE_PHOTO_DIRECTORY: z.string(),
  COMMONS_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://commons.wikimedia.org/w/api.php'),
  /** The operator's email address or URL, which Wikimedia asks for in the User-Agent header. */
  COMMONS_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'Expected an email address or URL in printable ASCII')
    .optional(),
});
export type ImportSettings = z.infer<typeof importSettingsSchema>;

export function parseImportSettings(environment: Environment): ImportSettings {
  return parseEnvironment(importSettingsSchema, environment);
}
