import type { CompanyProfile } from '@tender-finder/domain/companies';
import type {
  MatchedItem,
  SearchPage,
  SearchQuery,
  SearchResult,
  SearchSort,
} from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http';
import { toStoredTender } from '../tenders';
import type { Keyword } from './matching/keyword';
import { buildExcerpt, buildKeywordExcerpt } from './querying/build-excerpt';
import {
  buildFilterSql,
  buildRegionSql,
  joinConditions,
  type Sql,
} from './querying/filter-sql';
import {
  buildPageSql,
  encodeCursor,
  type Hit,
  type PageQuery,
} from './querying/page-sql';
import { resolveKeywords } from './querying/resolve-criteria';
import {
  type ResolvedSearch,
  runSearch,
  runWithTimeout,
} from './querying/run-search';

/** The response schema drops each result's `id`. */
type StoredSearchPage = Omit<SearchPage, 'items'> & {
  items: (SearchResult & { id: number })[];
};

/** Ascending. Ties go to the tender that closes first. */
const SORT_KEYS: Record<SearchSort, Sql> = {
  relevance: sql`tier`,
  deadline: sql`0`,
  value: sql`-coalesce(estimated_value, 0)`,
  newest: sql`-date_part('epoch', published_at)::bigint`,
};

function toMatchedItem(
  { item }: Hit,
  { terms, keywords }: ResolvedSearch,
): MatchedItem | null {
  if (!item) return null;
  const { number, description, otherItemCount } = item;
  const segments = keywords
    ? buildKeywordExcerpt(description, keywords)
    : buildExcerpt(description, new Set(terms));
  return { number, segments, otherItemCount };
}

/** `sortKey` is a numeric expression over the columns of `search.matches`. */
export async function readSearchPage(
  search: ResolvedSearch,
  query: PageQuery,
  sortKey: Sql,
): Promise<StoredSearchPage> {
  const { db, correctedQuery } = search;
  const { rows } = await buildPageSql(search, query, sortKey).execute(db);
  const { total = 0, mentionCount = 0, unknownValueCount = 0 } = rows[0] ?? {};
  const hits = rows.filter((row) => row.id !== null).slice(0, query.limit);
  const lastHit = hits.at(-1);
  return {
    items: hits.map((hit) =>
      Object.assign(toStoredTender(hit), {
        matchedItem: toMatchedItem(hit, search),
        isMention: hit.isMention,
      }),
    ),
    total,
    nextCursor:
      lastHit && rows.length > query.limit ? encodeCursor(lastHit) : null,
    mentionCount,
    unknownValueCount,
    correctedQuery,
  };
}

export function searchTenders(
  context: Context,
  caller: Caller,
  query: SearchQuery,
): Promise<StoredSearchPage> {
  return runSearch(context, { caller, criteria: query }, (search) =>
    readSearchPage(search, query, SORT_KEYS[query.sort]),
  );
}

type KeywordProfile = Pick<CompanyProfile, 'regionUfs' | 'regionCities'> & {
  keywords: Keyword[];
};

/** The open tenders in the profile's regions that buy any of its keywords. */
export function searchByKeywords(
  { db, clock }: Context,
  profile: KeywordProfile,
  query: Omit<SearchQuery, 'q' | 'companyId'>,
): Promise<StoredSearchPage> {
  const filter = joinConditions([
    buildFilterSql(query, clock.now()),
    buildRegionSql(profile),
  ]);
  const text = resolveKeywords(profile.keywords, filter);
  return runWithTimeout(db, (transaction) =>
    readSearchPage({ ...text, db: transaction }, query, SORT_KEYS[query.sort]),
  );
}
