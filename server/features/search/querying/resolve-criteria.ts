import type { SearchCriteria } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Database } from '../../../platform/database';
import type { Caller } from '../../../platform/http';
import { getCompanyProfile, requireMembership } from '../../companies';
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

export function resolveKeywords(
  keywords: Keyword[],
  filter: Sql,
): ResolvedText {
  return {
    matches: buildMergedMatchesSql(buildKeywordMatchesSql(keywords, filter)),
    terms: [],
    keywords,
    correctedQuery: null,
  };
}

export async function resolveCriteria(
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

  if (query) {
    const text = await resolveText(reader, { query, exactSpelling }, filter);
    if (keywords.length === 0) return text;
    const keywordMatches = buildKeywordMatchesSql(keywords, filter);
    // IS TRUE has the subquery hashed once. As a join it may run for each row.
    const matches = sql`
      SELECT * FROM (${text.matches}) text_match
      WHERE (tender_id IN (SELECT tender_id FROM (${keywordMatches}) sold)) IS TRUE`;
    return { ...text, matches, isSingleScan: false };
  }
  if (keywords.length === 0)
    return resolveWithoutText(buildUnmatchedSql(filter));
  return resolveKeywords(keywords, filter);
}
