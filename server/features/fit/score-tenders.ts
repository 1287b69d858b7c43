import {
  FIT_PARTS,
  type FitPart,
  type FitScore,
} from '@tender-finder/domain/fit';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { matchStoredTenders, type TenderMatches } from '../search';
import type { FitProfile } from './fit-profile';
import {
  buildPointsSql,
  buildScoreSql,
  ITEM_POINTS_SQL,
  KEYWORD_POINTS_SQL,
  PRODUCT_POINTS_SQL,
} from './formula-sql';

/** One digit per keyword and per item, in order: 1 for a match. */
interface MatchBits {
  keywordBits: string;
  itemBits: string;
}

/** A score with each part's points and the match behind the products' part. */
export interface ScoredTender
  extends FitScore, Record<FitPart, number>, MatchBits {
  hasMoreKeywordPoints: boolean;
}

function toMatchBits({ matches, itemCount }: TenderMatches): MatchBits {
  const itemBits = new Uint8Array(itemCount);
  for (const itemIndex of matches.flatMap((match) => match?.itemIndexes ?? []))
    itemBits[itemIndex] = 1;
  return {
    keywordBits: matches.map((match) => (match ? 1 : 0)).join(''),
    itemBits: itemBits.join(''),
  };
}

/** Scores the tenders that exist, in no particular order. */
export async function scoreTenders(
  db: Database,
  profile: FitProfile,
  controlNumbers: string[],
): Promise<ScoredTender[]> {
  const tenders = await matchStoredTenders(
    db,
    profile.keywords,
    controlNumbers,
  );
  const bits = tenders.map(toMatchBits);
  const switchedControlNumbers = profile.switchedControlNumbers.filter(
    (controlNumber) => controlNumbers.includes(controlNumber),
  );
  const points = buildPointsSql(
    { ...profile, switchedControlNumbers },
    PRODUCT_POINTS_SQL,
  );
  const { rows } = await sql<ScoredTender>`
    SELECT control_number, ${buildScoreSql(points)} AS score,
      ${sql.join(FIT_PARTS.map((part) => sql`${points[part]} AS ${sql.id(part)}`))},
      keyword_bits, item_bits, bit_count(keyword_bits) > 0 AS has_product_match,
      ${KEYWORD_POINTS_SQL} > ${ITEM_POINTS_SQL} AS has_more_keyword_points
    FROM unnest(
      ${tenders.map(({ tenderId }) => tenderId)}::integer[],
      ${bits.map(({ keywordBits }) => keywordBits)}::varbit[],
      ${bits.map(({ itemBits }) => itemBits)}::varbit[]
    ) tender_match (tender_id, keyword_bits, item_bits)
    JOIN tender ON id = tender_id`.execute(db);
  return rows;
}
