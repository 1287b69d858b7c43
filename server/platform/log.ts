import {
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
  pino,
} from 'pino';

export type { Logger };

/** Drops an error's other properties: PostgreSQL's `detail` quotes row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
  };
}

/** Writes to standard output unless given a `destination`. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
