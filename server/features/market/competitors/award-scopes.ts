import type { CompetitorQuery } from '@tender-finder/domain/market';
import { tenderNotFoundProblem } from '@tender-finder/domain/tenders';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../platform/database';
import { ProblemError } from '../../../platform/http';
import { compileKeyword, type Keyword, loadKeywords } from '../../search';
import { findTender, listTenderItems } from '../../tenders';
import { readProductName } from '../product-name';
import { buildProductQueriesSql } from '../term-vector';

/** A FROM clause that yields some awards under the name `award`. */
export type AwardScope = RawBuilder<unknown>;

// OFFSET 0 keeps the planner to one index scan for each outer row.
function joinAwardsSql(condition: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`
    CROSS JOIN LATERAL (SELECT * FROM award WHERE ${condition} OFFSET 0) AS award`;
}

export function buildSupplierScope(supplierId: string): AwardScope {
  return sql`(SELECT * FROM award WHERE supplier_id = ${supplierId}) AS award`;
}

export function buildBuyerScope(buyerCnpj: string): AwardScope {
  return sql`
    (SELECT id FROM purchase WHERE buyer_cnpj = ${buyerCnpj}) AS purchase
    ${joinAwardsSql(sql`purchase_id = purchase.id`)}`;
}

function buildKeywordScope(keywords: Keyword[]): AwardScope {
  return sql`
    (
      SELECT DISTINCT id FROM unnest(${buildProductQueriesSql(keywords)}) AS query,
      LATERAL (SELECT id FROM awarded_product WHERE terms @@ query OFFSET 0) AS matched
      ORDER BY id
    ) AS product
    ${joinAwardsSql(sql`product_id = product.id`)}`;
}

/**
 * Whoever sells a product competes for it in any size, so only its name counts.
 * Where no item has one (none loaded, or only "lote 01"), the object's does.
 */
async function loadTenderKeywords(
  db: Database,
  controlNumber: string,
  itemNumber: number | undefined,
): Promise<Keyword[]> {
  const tender = await findTender(db, controlNumber);
  if (!tender) {
    throw new ProblemError(
      tenderNotFoundProblem,
      `No tender has controlNumber ${controlNumber}`,
    );
  }
  const keywords = (await listTenderItems(db, tender.id))
    .filter(({ number }) => itemNumber === undefined || number === itemNumber)
    .map(({ description }) => compileKeyword(readProductName(description)));
  if (keywords.some(({ clauses }) => clauses.length > 0)) return keywords;
  return [compileKeyword(readProductName(tender.object, 'object'))];
}

export async function resolveCompetitorScope(
  db: Database,
  { q, catalogCode, controlNumber, itemNumber }: CompetitorQuery,
): Promise<AwardScope> {
  const keywords = controlNumber
    ? await loadTenderKeywords(db, controlNumber, itemNumber)
    : await loadKeywords(db, {
        keywords: q ? [q] : [],
        catalogCodes: catalogCode ? [catalogCode] : [],
      });
  return buildKeywordScope(keywords);
}
