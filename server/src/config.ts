import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';
import { StartupError } from './utils/startup-error.js';

const rateSchema = z.coerce.number().int().positive();
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(12),
  // A request can wait once for a connection and once for a statement; the app waits 15 s.
  DATABASE_TIMEOUT_MS: z.coerce.number().int().positive().default(7_000),
  // The address to listen on. Unset means every interface.
  LISTEN_ADDRESS: z.string().optional(),
  PORT: z.string().pipe(z.coerce.number<string>().int().min(0).max(65535)),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  STORAGE_DIRECTORY: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),

  IOS_BUNDLE_ID: z.string().default('com.lugmark.app'),
  IOS_TEAM_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().default('com.lugmark.app'),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().optional(),
  APP_STORE_URL: httpUrlSchema.optional(),
  GOOGLE_PLAY_URL: httpUrlSchema.optional(),

  APP_STORE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  APP_STORE_ENVIRONMENT: z.enum(['Production', 'Sandbox']).default('Production'),
  GOOGLE_PLAY_PUBLIC_KEY: z.string().optional(),
  WATCH_REGISTRATION_PRODUCT_ID: z.string().default('watch_registration'),
  LISTING_PRODUCT_ID: z.string().default('listing_12_months'),

  RATE_LIMIT_LOOKUPS_PER_MINUTE: rateSchema.default(60),
  RATE_LIMIT_LOOKUPS_PER_DAY: rateSchema.default(600),
  RATE_LIMIT_FAILED_LOGINS_PER_EMAIL: rateSchema.default(10),
  RATE_LIMIT_FAILED_LOGINS_PER_ADDRESS: rateSchema.default(100),
  RATE_LIMIT_WRONG_PASSWORDS_PER_USER: rateSchema.default(5),
  RATE_LIMIT_SIGNUPS_PER_HOUR: rateSchema.default(20),
  RATE_LIMIT_RESETS_PER_HOUR: rateSchema.default(5),
  RATE_LIMIT_POSTS_PER_HOUR: rateSchema.default(60),
  RATE_LIMIT_REPORTS_PER_DAY: rateSchema.default(30),
  RATE_LIMIT_UPLOADS_PER_DAY: rateSchema.default(100),
});

export type Config = z.output<typeof configSchema>;
export type Variables = Record<string, string | undefined>;

/** Validates `variables`. An empty value counts as unset. */
export function parseConfig(variables: Variables): Config {
  const entries = Object.entries(variables).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'required but not set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

/** Precedence: the process environment, then each of `fileNames` in the server directory. */
export function loadVariables(fileNames: string[] = ['.env']): Variables {
  const { parsed } = dotenv.config({
    path: fileNames.map((fileName) => fileURLToPath(new URL(`../${fileName}`, import.meta.url))),
    processEnv: {},
    quiet: true,
  });
  return { ...parsed, ...process.env };
}
