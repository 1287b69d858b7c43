import { commonProblems } from '@tender-finder/domain/api';
import { ProblemError } from '../../platform/http';
import type { Logger } from '../../platform/log';

/** Maps a failure of the store to a 503, which devices retry. A refusal of the upload itself is kept. */
export function toFileStoreProblem(log: Logger, error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  log.error({ err: error }, 'File store operation failed');
  return new ProblemError(
    commonProblems.unavailable,
    'The file store is unavailable',
  );
}
