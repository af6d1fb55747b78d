import { z } from 'zod';

const numberSchema = z.coerce.number({
  error: issue => (Number.isNaN(issue.input) ? 'Not a number' : undefined),
});
const countSchema = numberSchema.int().positive();

export const portSchema = numberSchema.int().min(0).max(65_535);

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: countSchema.min(2).default(10),
  SECRET_KEY: z.string().min(32),
  HOST: z.string().default('0.0.0.0'),
  PORT: portSchema.default(3000),
  /** With 0, `X-Forwarded-For` is ignored, so a caller cannot choose its own rate limit key. */
  TRUSTED_PROXY_COUNT: numberSchema.int().nonnegative().default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  MODEL_DIRECTORY: z.string(),
  MODEL_MIRROR_URL: z.url({ protocol: /^https?$/ }).optional(),
  REFERENCE_PHOTO_DIRECTORY: z.string(),
  MEDIA_DIRECTORY: z.string(),

  IDENTIFY_PER_MINUTE: countSchema.default(20),
  CUTOUT_PER_MINUTE: countSchema.default(10),
  SIGN_IN_PER_HOUR: countSchema.default(60),
  ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(1200),
  MEDIA_QUOTA_MEGABYTES: numberSchema.positive().default(2000),
  RECORD_QUOTA: countSchema.default(500_000),

  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** A start-up failure whose message tells the operator what to change. */
export class ConfigurationError extends Error {}

/** Validates `environment` against `schema`. Values are trimmed, and a blank one counts as unset. */
export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: Environment,
): Output {
  const entries = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: issue => (issue.input === undefined ? 'Not set' : undefined),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(issue => `${issue.path.join('.')} (${issue.message})`);
  throw new ConfigurationError(`Invalid settings: ${problems.join(', ')}.`);
}

export function parseSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}
