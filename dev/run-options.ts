import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { DevSource } from './source';
import { StartupError } from './startup-error';

const environmentSchema = z.object({
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  DEV_CORPUS: z
    .string()
    .refine(existsSync, 'must be an existing directory')
    .optional(),
  DEV_LAN_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
  DEV_NOW: z.iso
    .datetime({
      offset: true,
      error: 'must be an instant such as 2025-12-15T12:00:00-03:00',
    })
    .optional(),
});

function readEnvironment(environment: NodeJS.ProcessEnv) {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${path.join('.')}: ${message}.`,
  );
  throw new StartupError(problems.join(' '));
}

function readFlags(args: string[]) {
  const flag = { type: 'boolean', default: false } as const;
  try {
    return parseArgs({
      args,
      options: { 'api-only': flag, live: flag, lan: flag },
    }).values;
  } catch {
    throw new StartupError(
      `Cannot read "${args.join(' ')}". Usage: npm run dev -- [--live] [--lan]`,
    );
  }
}

function findLanAddress(): string {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!network)
    throw new StartupError(
      "--lan found no network. Connect to the phone's Wi-Fi.",
    );
  return network.address;
}

function selectSource(isLive: boolean, corpusDirectory?: string): DevSource {
  if (isLive && corpusDirectory)
    throw new StartupError('Use either --live or DEV_CORPUS, not both.');
  if (isLive) return { kind: 'live' };
  return corpusDirectory
    ? { kind: 'corpus', directory: corpusDirectory }
    : { kind: 'sample' };
}

export function readRunOptions(args: string[], environment: NodeJS.ProcessEnv) {
  const flags = readFlags(args);
  const { PORT, DATABASE_URL, DEV_CORPUS, DEV_LAN_ADDRESS, DEV_NOW } =
    readEnvironment(environment);
  const source = selectSource(flags.live, DEV_CORPUS);
  const namedDatabase =
    DATABASE_URL && decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  return {
    source,
    databaseName: namedDatabase || `tender_finder_${source.kind}`,
    port: PORT,
    lanAddress: flags.lan ? (DEV_LAN_ADDRESS ?? findLanAddress()) : undefined,
    startInstant: DEV_NOW ? new Date(DEV_NOW) : undefined,
    isApiOnly: flags['api-only'],
  };
}
