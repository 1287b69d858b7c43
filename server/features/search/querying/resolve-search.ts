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
import { getCompanyProfile, requireMembership } from '../../companies';
import { readTerms } from '../analysis/thesaurus';
import { loadKeywords } from '../load-keywords';
import type { Keyword } from '../matching/keyword';
import { TIERS } from '../matching/tiers';
import {
  buildBuyerSql,
  buildFilterSql,
  buildRegionSql,
  FILTER_COLUMNS,
  joinConditions,
  type Sql,
} from './filter-sql';
import {
  buildKeywordMatchesSql,
  buildMergedMatchesSql,
  buildUnmatchedSql,
} from './match-sql';
import { parseBuyerCnpj, parseControlNumber } from './parse-reference';
import {
  type ResolvedText,
  resolveText,
  resolveWithoutText,
} from './resolve-text';
import { buildObjectContainsSql } from './simplified-sql';
import type { IndexReader } from './vocabulary';

/** The tenders that meet some criteria, before the value range and with mentions. */
export interface ResolvedSearch extends ResolvedText {
  /** The transaction in which `matches` runs under the search timeout. */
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

async function loadCompanyDefaults(
  db: Database,
  caller: Caller,
  companyId: string | undefined,
): Promise<{ keywords: Keyword[]; region?: Sql }> {
  if (!companyId) return { keywords: [] };
  const scope = await requireMembership(db, caller.userId, companyId);
  const profile = await getCompanyProfile(db, scope);
  return {
    keywords: await loadKeywords(db, profile),
    region: buildRegionSql(profile),
  };
}

/** A pasted reference finds its tender even after it has closed. */
function buildReferenceSql(controlNumber: string): Sql {
  return sql`
    SELECT ${FILTER_COLUMNS}, ${sql.lit(TIERS.objectNamed)} AS tier,
      NULL::varbit AS matched, NULL::varbit AS occurs
    FROM (
      SELECT *, id AS tender_id, true AS has_goods, true AS has_services
      FROM tender WHERE control_number = ${controlNumber}
    ) referenced`;
}

async function resolveCriteria(
  reader: IndexReader,
  caller: Caller,
  criteria: SearchCriteria,
): Promise<ResolvedText> {
  const { q = '', companyId, exactSpelling } = criteria;
  const { keywords, region } = await loadCompanyDefaults(
    reader.db,
    caller,
    companyId,
  );
  const controlNumber = parseControlNumber(q);
  if (controlNumber)
    return resolveWithoutText(buildReferenceSql(controlNumber));

  const buyerCnpj = parseBuyerCnpj(q);
  const query = buyerCnpj ? '' : q;
  const filter = joinConditions([
    buildFilterSql(criteria, reader.now),
    region,
    buyerCnpj && buildBuyerSql(buyerCnpj),
  ]);
  if (criteria.simplified) {
    const containsText = joinConditions([
      filter,
      query && buildObjectContainsSql([query]),
      buildObjectContainsSql(keywords.map(({ label }) => label)),
    ]);
    return resolveWithoutText(buildUnmatchedSql(containsText));
  }

  const keywordMatches = buildKeywordMatchesSql(keywords, filter);
  if (query) {
    const text = await resolveText(reader, { query, exactSpelling }, filter);
    if (keywords.length === 0) return text;
    // IS TRUE has the subquery hashed once. As a join it may run for each row.
    const matches = sql`
      SELECT * FROM (${text.matches}) text_match
      WHERE (tender_id IN (SELECT tender_id FROM (${keywordMatches}) sold)) IS TRUE`;
    return { ...text, matches, isSingleScan: false };
  }
  if (keywords.length === 0)
    return resolveWithoutText(buildUnmatchedSql(filter));
  return {
    matches: buildMergedMatchesSql(keywordMatches),
    terms: keywords.flatMap(({ label }) => readTerms(label)),
    correctedQuery: null,
  };
}

/** Resolves `criteria` and calls `read`, all under the search timeout. */
export async function runSearch<Result>(
  { db, clock }: Context,
  { caller, criteria }: { caller: Caller; criteria: SearchCriteria },
  read: (search: ResolvedSearch) => Promise<Result>,
): Promise<Result> {
  try {
    return await db.transaction().execute(async (transaction) => {
      await SEARCH_SETTINGS.execute(transaction);
      const reader = { db: transaction, now: clock.now() };
      const text = await resolveCriteria(reader, caller, criteria);
      return read({ ...text, db: transaction });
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
