import {
  type SearchCriteria,
  searchProblems,
} from '@tender-finder/domain/search';
import { SECOND_MS } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import pg from 'pg';
import type { Context } from '../../../platform/context';
import type { Database } from '../../../platform/database';
import { type Caller, ProblemError } from '../../../platform/http';
import { resolveCriteria } from './resolve-criteria';
import { resolveDirectly } from './resolve-directly';
import type { ResolvedText } from './resolve-text';

/** The tenders that meet some criteria, before the value range and with mentions. */
export interface ResolvedSearch extends ResolvedText {
  /** Where to run `matches`. */
  db: Database;
}

// Below the app's 8 s, which leaves it time to ask for the simplified search.
const STATEMENT_TIMEOUT_MS = 3 * SECOND_MS;
const QUERY_CANCELED_SQLSTATE = '57014';

// Compiling a plan or starting workers takes longer than a search does.
const SEARCH_SETTINGS = sql.raw(`
  SET LOCAL statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET LOCAL jit = off;
  SET LOCAL max_parallel_workers_per_gather = 0;
  SET LOCAL work_mem = '32MB'`);

export async function runWithTimeout<Result>(
  db: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.transaction().execute(async (transaction) => {
      await SEARCH_SETTINGS.execute(transaction);
      return operation(transaction);
    });
  } catch (error) {
    const isTimeout =
      error instanceof pg.DatabaseError &&
      error.code === QUERY_CANCELED_SQLSTATE;
    if (!isTimeout) throw error;
    throw new ProblemError(
      searchProblems.timeout,
      `A search statement exceeded ${STATEMENT_TIMEOUT_MS} ms`,
    );
  }
}

interface SearchRequest {
  caller: Caller;
  criteria: SearchCriteria;
}

/** Resolves `criteria` and hands the matches to `read`, under the timeout. */
export function runSearchWithTimeout<Result>(
  { db, clock }: Context,
  { caller, criteria }: SearchRequest,
  read: (search: ResolvedSearch) => Promise<Result>,
): Promise<Result> {
  return runWithTimeout(db, async (transaction) => {
    const text = await resolveCriteria(
      { db: transaction, now: clock.now() },
      caller,
      criteria,
    );
    return read({ ...text, db: transaction });
  });
}

/**
 * Skips the timeout's three round trips for a single scan, which the number of
 * open tenders bounds. `read` must not join the matches to other postings.
 */
export function runSearch<Result>(
  context: Context,
  request: SearchRequest,
  read: (search: ResolvedSearch) => Promise<Result>,
): Promise<Result> {
  const directText = resolveDirectly(request.criteria, context.clock.now());
  return directText
    ? read({ ...directText, db: context.db })
    : runSearchWithTimeout(context, request, read);
}
