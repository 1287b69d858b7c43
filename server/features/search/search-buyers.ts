import type { OpenBuyer } from '@tender-finder/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { buildSubstringPattern } from './matching/phrase-pattern';
import { parseBuyerCnpj } from './querying/parse-reference';

const BUYER_COUNT = 8;

/** The buyers with open tenders whose name or place holds every word of `query`, or whose CNPJ it is. */
export async function searchBuyers(
  { db, clock }: Context,
  query: string,
): Promise<OpenBuyer[]> {
  const buyerCnpj = parseBuyerCnpj(query);
  const patterns = (query.match(/[\p{L}\d]+/gu) ?? []).map(
    buildSubstringPattern,
  );
  const isMatch = buyerCnpj
    ? sql`buyer.buyer_cnpj = ${buyerCnpj}`
    : sql`concat_ws(' ', buyer_name, city, uf) ~* ALL(${patterns}::text[])`;
  const { rows } = await sql<OpenBuyer>`
    SELECT buyer.buyer_cnpj, buyer_name, city, uf, tender_count
    FROM (
      SELECT buyer_cnpj, count(*) AS tender_count, max(tender_id) AS tender_id
      FROM search_tender WHERE proposal_close_at > ${clock.now()}
      GROUP BY buyer_cnpj
    ) buyer
    JOIN tender ON tender.id = buyer.tender_id
    WHERE ${isMatch}
    ORDER BY tender_count DESC, buyer_name
    LIMIT ${BUYER_COUNT}`.execute(db);
  return rows;
}
