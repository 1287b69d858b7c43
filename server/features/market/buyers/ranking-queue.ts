import { toBrasiliaDate } from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { buildInsertSql } from '../../../platform/bulk-insert';
import type { Database } from '../../../platform/database';
import type { AnalyzedTender } from '../../search';
import { analyzeStoredTenders } from '../analyze-stored-tenders';
import { buildTenderPurchase } from '../history/award-record';
import { storePurchases } from '../history/store-purchases';
import { runHistoryTransaction } from '../history/transaction';
import { buildTenderVector } from '../term-vector';

const BATCH_SIZE = 200;

function buildRankingTerms({ units }: AnalyzedTender): string {
  return buildTenderVector(units.map(({ text }) => text));
}

/** Cheap enough for ingest's transaction: the analysis is left to a job. */
export async function queueTendersForRanking(
  tx: Database,
  tenderIds: number[],
): Promise<void> {
  // The update locks a queued row, so that the job cannot take it before `tx` commits.
  await sql`
    INSERT INTO ranking_queue SELECT DISTINCT unnest(${tenderIds}::integer[])
    ON CONFLICT (tender_id) DO UPDATE SET tender_id = excluded.tender_id`.execute(
    tx,
  );
}

/** Queues the ranked tenders that the analyser now reads differently. */
export async function queueStaleTenders(
  db: Database,
  signal: AbortSignal,
): Promise<void> {
  let afterId: number | undefined = 0;
  while (afterId !== undefined) {
    signal.throwIfAborted();
    const rows = await db
      .selectFrom('rankedTender')
      .select('tenderId')
      .where('tenderId', '>', afterId)
      .orderBy('tenderId')
      .limit(BATCH_SIZE)
      .execute();
    const tenderIds: number[] = rows.map(({ tenderId }) => tenderId);
    const entries = await analyzeStoredTenders(db, tenderIds);
    await sql`
      INSERT INTO ranking_queue
      SELECT tender_id FROM unnest(
        ${entries.map(({ tender }) => tender.id)}::integer[],
        ${entries.map(({ analysis }) => buildRankingTerms(analysis))}::tsvector[]
      ) AS analysis (tender_id, terms)
      JOIN ranked_tender USING (tender_id) WHERE ranked_tender.terms <> analysis.terms
      ON CONFLICT DO NOTHING`.execute(db);
    afterId = tenderIds.at(-1);
  }
}

/** Returns how many tenders it took from the queue. */
async function processBatch(tx: Database): Promise<number> {
  // Skips the tenders that ingest is writing: it will wait for their queue rows.
  const { rows: queued } = await sql<{ tenderId: number }>`
    DELETE FROM ranking_queue WHERE tender_id = ANY(ARRAY(
      SELECT tender_id FROM ranking_queue JOIN tender ON id = tender_id
      LIMIT ${BATCH_SIZE}
      FOR UPDATE OF ranking_queue SKIP LOCKED FOR KEY SHARE OF tender SKIP LOCKED
    )) RETURNING tender_id`.execute(tx);
  const entries = await analyzeStoredTenders(
    tx,
    queued.map(({ tenderId }) => tenderId),
  );
  if (entries.length === 0) return 0;

  const rows = entries.map(({ tender, analysis }) => ({
    tenderId: tender.id,
    publishedOn: toBrasiliaDate(tender.publishedAt),
    buyerCnpj: tender.buyerCnpj,
    uf: tender.uf,
    value: tender.isValueAbsurd ? null : tender.estimatedValue,
    terms: buildRankingTerms(analysis),
  }));
  await sql`
    ${buildInsertSql('rankedTender', rows)}
    ON CONFLICT (tender_id) DO UPDATE SET (published_on, uf, value, terms) =
      (excluded.published_on, excluded.uf, excluded.value, excluded.terms)`.execute(
    tx,
  );
  // The price files name no buyer's CNPJ. This gives it to their purchases.
  await storePurchases(
    tx,
    entries
      .map(({ tender }) => buildTenderPurchase(tender))
      .filter(({ key, controlNumber }) => key !== controlNumber),
  );
  return entries.length;
}

export async function processRankingQueue(
  db: Database,
  signal: AbortSignal,
): Promise<void> {
  while ((await runHistoryTransaction(db, processBatch)) === BATCH_SIZE) {
    signal.throwIfAborted();
  }
}
