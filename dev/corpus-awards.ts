import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Imports a corpus's past awards in another process. Analysing them takes as
 * long as the whole ingest, which would otherwise wait for the same thread.
 */
export function startCorpusAwardImport(
  directory: string,
  databaseUrl: string,
  now: Date,
) {
  const child = fork(
    new URL('corpus-awards-main.ts', import.meta.url),
    [directory, now.toISOString()],
    {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );
  const exit = once(child, 'exit');
  return {
    /** Stays true after a failure, which the child has printed. */
    isLoading: async (): Promise<boolean> => child.exitCode !== 0,
    async stop(): Promise<void> {
      child.kill();
      await exit;
    },
  };
}
