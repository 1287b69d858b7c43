import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import {
  analyzeTender,
  type Keyword,
  type KeywordMatch,
  matchKeyword,
  type Sql,
} from '../search';
import { listTenderItems, listTendersByControlNumber } from '../tenders';

/** Bit 0 is the object and bit n the nth item, as in the index. */
function toBitString(
  { isObjectMatch, itemIndexes }: KeywordMatch,
  itemCount: number,
): string {
  const itemBits = new Uint8Array(itemCount);
  for (const itemIndex of itemIndexes) itemBits[itemIndex] = 1;
  return [Number(isObjectMatch), ...itemBits].join('');
}

/** The rows of `buildKeywordMatchesSql` for tenders that are not open, which the index lacks. */
export async function matchUnindexedTenders(
  db: Database,
  keywords: Keyword[],
  controlNumbers: string[],
): Promise<Sql> {
  const rows: { tender_id: number; keyword_index: number; matched: string }[] =
    [];
  const tenders = await listTendersByControlNumber(db, controlNumbers);
  // One tender at a time bounds the memory held and the time between awaits.
  for (const { id, object } of tenders) {
    const items = await listTenderItems(db, id);
    const analyzedTender = analyzeTender({ object, items });
    for (const [keywordIndex, keyword] of keywords.entries()) {
      const match = matchKeyword(keyword, analyzedTender);
      if (!match) continue;
      const matched = toBitString(match, items.length);
      rows.push({ tender_id: id, keyword_index: keywordIndex, matched });
    }
  }
  return sql`
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS (tender_id integer, keyword_index integer, matched varbit)`;
}
