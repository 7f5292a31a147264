import { z } from 'zod';
import { StartupError } from './startupError';

const commaSeparatedListSchema = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

const positiveIntegerSchema = z.coerce.number().int().positive();

const certificateFingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'Expected a SHA-256 fingerprint as 32 colon-separated hex bytes');

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^mysql$/ }),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().min(3),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),

  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: commaSeparatedListSchema,
  REDIS_URL: z.url({ protocol: /^rediss?$/ }).optional(),

  HOURLY_SIGN_IN_LIMIT_PER_EMAIL: positiveIntegerSchema.default(8),
  HOURLY_SIGN_IN_LIMIT_PER_IP: positiveIntegerSchema.default(1000),
  HOURLY_AI_CHAT_LIMIT_PER_USER: positiveIntegerSchema.default(60),
  HOURLY_TRANSCRIPTION_LIMIT_PER_USER: positiveIntegerSchema.default(120),
  HOURLY_POST_LIMIT_PER_USER: positiveIntegerSchema.default(20),
  HOURLY_REPLY_LIMIT_PER_USER: positiveIntegerSchema.default(60),
  HOURLY_POST_REPORT_LIMIT_PER_USER: positiveIntegerSchema.default(30),

  AI_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
  AI_API_KEY: z.string().optional(),
  AI_CHAT_MODEL: z.string().default('default'),
  AI_TRANSCRIPTION_MODEL: z.string().default('default'),

  STUN_URLS: commaSeparatedListSchema,
  TURN_URLS: commaSeparatedListSchema,
  TURN_SECRET: z.string().optional(),

  APPLE_APP_IDS: commaSeparatedListSchema,
  ANDROID_PACKAGE_NAME: z.string().default('app.evenday'),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedListSchema.pipe(z.array(certificateFingerprintSchema)),
});

export type Config = z.output<typeof configSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  // An empty variable counts as unset; otherwise `HOST=` would listen on every interface.
  const nonEmptyVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (!result.success) throw new StartupError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  const config = parseEnvironment(configSchema, environment);
  if (config.TURN_URLS.length > 0 && !config.TURN_SECRET) {
    throw new StartupError('Invalid configuration: TURN_URLS requires TURN_SECRET');
  }
  return config;
}

/** For commands that need no other variable. */
export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
