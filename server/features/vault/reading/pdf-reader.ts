import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { FileHandle } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { commonProblems } from '@tender-finder/domain/api';
import { SECOND_MS } from '@tender-finder/domain/time';
import pLimit from 'p-limit';
import { ProblemError } from '../../../platform/http';
import type { Logger } from '../../../platform/log';

const PROCESS_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_PROCESS_COUNT = 2;
const MAX_WAITING_COUNT = 32;

export interface PdfReader {
  /** Empty for a scan, and for a locked, corrupt or too costly PDF. */
  readText(file: FileHandle): Promise<string>;
}

/** The build emits the child's entry point beside `main.js`. */
function getNodeArguments(): string[] {
  const resolvePath = (name: string): string =>
    fileURLToPath(new URL(name, import.meta.url));
  return import.meta.url.endsWith('.ts')
    ? ['--import', 'tsx', resolvePath('pdf-process.ts')]
    : [resolvePath('pdf-process.js')];
}

async function runPdfProcess(log: Logger, file: FileHandle): Promise<string> {
  const child = spawn(process.execPath, getNodeArguments(), {
    stdio: [file.fd, 'pipe', 'ignore'],
    // The parser of untrusted files has no need of the server's secrets.
    env: {},
    timeout: PROCESS_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  const chunks: Buffer[] = [];
  child.stdout?.on('data', (chunk: Buffer) => chunks.push(chunk));
  await once(child, 'close');

  const { exitCode, signalCode } = child;
  if (exitCode === 0) return Buffer.concat(chunks).toString();
  log.warn({ exitCode, signalCode }, 'The PDF process did not finish');
  return '';
}

/** Parses each PDF in its own process, which a pathological file can only kill. */
export function createPdfReader(log: Logger): PdfReader {
  const enqueue = pLimit(MAX_PROCESS_COUNT);
  return {
    async readText(file) {
      if (enqueue.pendingCount >= MAX_WAITING_COUNT) {
        throw new ProblemError(
          commonProblems.unavailable,
          `${MAX_WAITING_COUNT} PDFs are already waiting to be read`,
        );
      }
      return enqueue(() => runPdfProcess(log, file));
    },
  };
}
