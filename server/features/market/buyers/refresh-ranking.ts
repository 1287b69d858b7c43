import { toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import type { Context } from '../../../platform/context';
import { getIngestState } from '../../ingest';
import { processRankingQueue } from './ranking-queue';
import { getFirstCompleteDay, getRankingStart } from './ranking-state';

/** Recounts the totals over the part of the last 12 months that is wholly stored. */
export async function refreshRanking(
  { db, clock }: Context,
  signal: AbortSignal,
): Promise<void> {
  // Read first, so that every header of the period is queued before the queue is read.
  const firstCompleteDay = await getFirstCompleteDay(db);
  const { updatedAt } = await getIngestState(db);
  await processRankingQueue(db, signal);
  const rankingStart = getRankingStart(clock);
  const rankedFrom =
    firstCompleteDay > rankingStart ? firstCompleteDay : rankingStart;
  const rankedTo = toBrasiliaDate(updatedAt ?? clock.now());

  await db.transaction().execute(async (tx) => {
    await tx
      .deleteFrom('rankedTender')
      .where('publishedOn', '<', rankingStart)
      .execute();
    await tx.deleteFrom('buyerTotal').execute();
    await sql`
      WITH state_total AS (
        SELECT buyer_cnpj, uf, count(*) AS tender_count,
          coalesce(sum(value), 0) AS total_value, max(tender_id) AS sample_tender_id
        FROM ranked_tender WHERE published_on BETWEEN ${rankedFrom} AND ${rankedTo}
        GROUP BY buyer_cnpj, uf
      )
      INSERT INTO buyer_total (cnpj, ranking_uf, tender_count, total_value, sample_tender_id)
      SELECT * FROM state_total
      UNION ALL
      SELECT buyer_cnpj, NULL, sum(tender_count), sum(total_value),
        (array_agg(sample_tender_id ORDER BY tender_count DESC, uf))[1]
      FROM state_total GROUP BY buyer_cnpj`.execute(tx);
    await tx
      .updateTable('buyerRankingState')
      .set({ rankedFrom, rankedTo })
      .execute();
  });
  await sql`VACUUM (ANALYZE, SKIP_LOCKED, TRUNCATE false) buyer_total`.execute(
    db,
  );
}
