import { z } from 'zod';

const requiredText = z.string('is required');

const settingsSchema = z.object({
  ROLE: z.enum(['api', 'worker', 'both']).default('both'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: requiredText.pipe(z.url({ protocol: /^https?$/ })),
  CORS_ORIGINS: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),

  DATABASE_URL: requiredText.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(8),

  JWT_SECRET: requiredText.min(32, 'must have at least 32 characters'),

  SMTP_URL: requiredText.pipe(z.url({ protocol: /^smtps?$/ })),
  MAIL_FROM: requiredText,
});

const configSchema = settingsSchema.transform((settings) => ({
  role: settings.ROLE,
  host: settings.HOST,
  port: settings.PORT,
  publicUrl: new URL(settings.PUBLIC_URL).origin,
  corsOrigins:
    settings.CORS_ORIGINS?.split(',').map((origin) => origin.trim()) ?? [],
  logLevel: settings.LOG_LEVEL,
  database: {
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
  },
  workerConcurrency: settings.WORKER_CONCURRENCY,
  jwtSecret: settings.JWT_SECRET,
  smtp: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
}));

export type Config = z.output<typeof configSchema>;

export type Settings = Record<string, string | undefined>;

export class ConfigError extends Error {
  override readonly name = 'ConfigError';
}

/** Validates the settings. An empty value counts as unset. */
export function readConfig(settings: Settings = process.env): Config {
  const result = configSchema.safeParse(
    Object.fromEntries(
      Object.entries(settings).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
    );
    throw new ConfigError(
      ['Invalid settings (see docs/operations.md):', ...lines].join('\n'),
    );
  }
  return result.data;
}
