import { hash } from 'node:crypto';
import { sql } from 'kysely';

const MARKER = '/* prepared */';
// Every connection keeps the plan of each statement that it has run.
const MAX_STATEMENT_COUNT = 64;

/**
 * Starts a statement that each connection parses once and may plan once. Its
 * plan must suit any parameter values, and it must name its result columns,
 * because PostgreSQL refuses to run it after a migration changes them.
 */
export const PREPARED = sql.raw(MARKER);

/** The driver prepares a statement that has a name. */
export type StatementNamer = (text: string) => string | undefined;

export function createStatementNamer(): StatementNamer {
  const namesByText = new Map<string, string>();
  return (text) => {
    if (!text.startsWith(MARKER)) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT)
      namesByText.set(text, hash('sha256', text, 'base64url'));
    return namesByText.get(text);
  };
}
