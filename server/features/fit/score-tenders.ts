import {
  FIT_PARTS,
  type FitPart,
  type FitScore,
} from '@tender-finder/domain/fit';
import { sql } from 'kysely';
import type { Database } from '../../platform/database';
import { buildKeywordMatchesSql, type Sql } from '../search';
import type { FitProfile } from './fit-profile';
import {
  buildPointsSql,
  buildProductFitSql,
  buildScoreSql,
} from './formula-sql';
import { matchUnindexedTenders } from './match-unindexed';

/** A score with each part's points and the match behind the products' part. */
export interface ScoredTender extends FitScore, Record<FitPart, number> {
  keywordIndexes: number[] | null;
  /** One digit per item in the order of their numbers: 1 for a match. */
  itemBits: string | null;
  isKeywordShareLarger: boolean | null;
}

/** `productFit` may refer to the tender as `scored`. */
async function readScores(
  db: Database,
  profile: FitProfile,
  { tenderFilter, productFit }: { tenderFilter: Sql; productFit: Sql },
): Promise<ScoredTender[]> {
  const points = buildPointsSql(profile, sql`product_fit.points`);
  const { rows } = await sql<ScoredTender>`
    SELECT control_number, ${buildScoreSql(points)} AS score,
      ${sql.join(FIT_PARTS.map((part) => sql`${points[part]} AS ${sql.id(part)}`))},
      keyword_indexes IS NOT NULL AS has_product_match,
      keyword_indexes, item_bits, is_keyword_share_larger
    FROM (SELECT id AS tender_id, * FROM tender WHERE ${tenderFilter}) scored
    LEFT JOIN LATERAL (${productFit}) product_fit USING (tender_id)`.execute(
    db,
  );
  return rows;
}

const IS_SCORED_POSTING_SQL = sql`
  proposal_close_at = scored.proposal_close_at AND tender_id = scored.tender_id`;

/** Scores the tenders that exist, in no particular order. */
export async function scoreTenders(
  db: Database,
  companyProfile: FitProfile,
  controlNumbers: string[],
): Promise<ScoredTender[]> {
  const { keywords, switchedControlNumbers } = companyProfile;
  const profile = {
    ...companyProfile,
    switchedControlNumbers: switchedControlNumbers.filter((controlNumber) =>
      controlNumbers.includes(controlNumber),
    ),
  };
  const indexedScores = await readScores(db, profile, {
    tenderFilter: sql`control_number = ANY(${controlNumbers})
      AND id IN (SELECT tender_id FROM search_tender)`,
    productFit: buildProductFitSql(
      profile,
      buildKeywordMatchesSql(keywords, IS_SCORED_POSTING_SQL),
    ),
  });

  const unindexedNumbers = controlNumbers.filter((controlNumber) =>
    indexedScores.every((score) => score.controlNumber !== controlNumber),
  );
  if (unindexedNumbers.length === 0) return indexedScores;
  const unindexedScores = await readScores(db, profile, {
    tenderFilter: sql`control_number = ANY(${unindexedNumbers})`,
    productFit: buildProductFitSql(
      profile,
      await matchUnindexedTenders(db, keywords, unindexedNumbers),
    ),
  });
  return [...indexedScores, ...unindexedScores];
}
