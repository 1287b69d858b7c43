import { z } from 'zod';
import {
  appStoreSettingsSchema,
  googlePlaySettingsSchema,
} from './features/billing';
import {
  apnsSettingsSchema,
  fcmSettingsSchema,
} from './features/notifications';
import { operatorSettingsSchema } from './features/privacy';
import { s3SettingsSchema } from './platform/files';
import {
  commaSeparatedListSchema,
  httpUrlSchema,
  requiredText,
} from './platform/setting-schemas';

const port = z.coerce.number().int().min(0).max(65535);

const durationMs = z.coerce.number().int().min(0);

const settingsSchema = z.object({
  ROLE: z.enum(['api', 'worker', 'both']).default('both'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: port.optional(),
  PUBLIC_URL: httpUrlSchema,
  CORS_ORIGINS: commaSeparatedListSchema.default([]),
  TRUSTED_PROXIES: commaSeparatedListSchema
    .default([])
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          'must be an IP address or a CIDR range',
        ),
      ),
    ),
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

  // Unused when the S3_ settings are present.
  FILES_DIRECTORY: z.string().default('.data/files'),

  PNCP_URL: httpUrlSchema.default('https://pncp.gov.br'),
  // PNCP allows 5 list calls in 15 s, then blocks for 40 s, and asks for over
  // 1 s between any two calls.
  PNCP_LIST_PAUSE_MS: durationMs.default(3100),
  PNCP_DETAIL_PAUSE_MS: durationMs.default(1050),
  PNCP_BLOCK_PAUSE_MS: durationMs.default(40_000),
  PNCP_RETRY_PAUSE_MS: durationMs.default(5000),
  PNCP_TIMEOUT_MS: durationMs.min(1).default(75_000),
  INGEST_PARTITION_TIMEOUT_MS: durationMs.min(1).default(600_000),
  COMPRASGOV_URL: httpUrlSchema.default(
    'https://repositorio.dados.gov.br/seges/comprasgov',
  ),
});

const coreConfigSchema = settingsSchema.transform((settings) => ({
  role: settings.ROLE,
  host: settings.HOST,
  port: settings.PORT,
  publicUrl: new URL(settings.PUBLIC_URL).origin,
  corsOrigins: settings.CORS_ORIGINS,
  trustedProxies: settings.TRUSTED_PROXIES,
  metricsAddress: settings.METRICS_PORT
    ? { host: settings.METRICS_HOST, port: settings.METRICS_PORT }
    : undefined,
  logLevel: settings.LOG_LEVEL,
  database: {
    url: settings.DATABASE_URL,
    poolSize: settings.DATABASE_POOL_SIZE,
  },
  workerConcurrency: settings.WORKER_CONCURRENCY,
  jwtSecret: settings.JWT_SECRET,
  smtp: { url: settings.SMTP_URL, from: settings.MAIL_FROM },
  filesDirectory: settings.FILES_DIRECTORY,
  pncp: {
    url: settings.PNCP_URL.replace(/\/$/, ''),
    listPauseMs: settings.PNCP_LIST_PAUSE_MS,
    detailPauseMs: settings.PNCP_DETAIL_PAUSE_MS,
    blockPauseMs: settings.PNCP_BLOCK_PAUSE_MS,
    retryPauseMs: settings.PNCP_RETRY_PAUSE_MS,
    timeoutMs: settings.PNCP_TIMEOUT_MS,
  },
  ingestPartitionTimeoutMs: settings.INGEST_PARTITION_TIMEOUT_MS,
  comprasgovUrl: settings.COMPRASGOV_URL.replace(/\/$/, ''),
}));

/** Settings that are all absent, or valid together once any name starts with `prefix`. */
function defineOptionalGroup<Key extends string, Group>(
  key: Key,
  prefix: string,
  groupSchema: z.ZodType<Group>,
): z.ZodType<Record<Key, Group | undefined>> {
  return z
    .record(z.string(), z.unknown())
    .transform((settings): unknown =>
      Object.keys(settings).some((name) => name.startsWith(prefix))
        ? settings
        : undefined,
    )
    .pipe(groupSchema.optional())
    .transform((group) => ({ [key]: group }) as Record<Key, Group | undefined>);
}

const configSchema = coreConfigSchema
  .and(defineOptionalGroup('apns', 'APNS_', apnsSettingsSchema))
  .and(defineOptionalGroup('appStore', 'APP_STORE_', appStoreSettingsSchema))
  .and(defineOptionalGroup('fcm', 'FCM_', fcmSettingsSchema))
  .and(
    defineOptionalGroup('googlePlay', 'GOOGLE_PLAY_', googlePlaySettingsSchema),
  )
  .and(defineOptionalGroup('operator', 'OPERATOR_', operatorSettingsSchema))
  .and(defineOptionalGroup('s3', 'S3_', s3SettingsSchema));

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
