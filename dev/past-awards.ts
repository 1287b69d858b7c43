import { splitControlNumber } from '@tender-finder/domain/tenders';
import {
  addDays,
  type CalendarDate,
  toBrasiliaDate,
} from '@tender-finder/domain/time';
import { sql } from 'kysely';
import { parseTenderItem } from '../server/features/ingest';
import {
  type AwardRecord,
  buildTenderPurchase,
  parseItemResults,
  runHistoryTransaction,
  storeAwards,
  vacuumHistory,
} from '../server/features/market';
import type { Context } from '../server/platform/context';
import type { SourceTender } from './source-records';

const BATCH_SIZE = 5000;
const FEDERAL_CATALOG = { id: 1 };

/** Reads the header leniently: many in a corpus give only a buyer and a state. */
export function listSourceAwards(
  { header, items, results }: SourceTender,
  today: CalendarDate,
): AwardRecord[] {
  const { cnpj } = splitControlNumber(header.numeroControlePNCP);
  const purchase = buildTenderPurchase({
    controlNumber: header.numeroControlePNCP,
    buyerCnpj: cnpj,
    buyerName: header.orgaoEntidade?.razaoSocial ?? cnpj,
    uf: header.unidadeOrgao?.ufSigla ?? '',
    originUrl: String(header.linkSistemaOrigem ?? ''),
  });
  const defaultDate =
    header.dataEncerramentoProposta?.slice(0, 10) ?? addDays(today, -1);

  return items
    .flatMap((record) => {
      const itemResults = results.filter(
        ({ numeroItem }) => numeroItem === record.numeroItem,
      );
      if (itemResults.length === 0) return [];
      // Items copied from Compras.gov.br carry a federal code without saying so.
      const item = parseTenderItem({ catalogo: FEDERAL_CATALOG, ...record });
      return parseItemResults(itemResults, { purchase, item, defaultDate });
    })
    .filter(({ awardedOn }) => awardedOn <= today);
}

/**
 * Hands the importer the results that a server would have gathered from PNCP
 * over the months before this one started. Does nothing on a later start.
 */
export async function importPastAwards(
  { db, clock }: Context,
  tenders: SourceTender[],
): Promise<void> {
  const { rows: markers } = await sql`
    SELECT 1 FROM pg_tables WHERE tablename = 'dev_past_awards_imported'`.execute(
    db,
  );
  if (markers.length > 0) return;
  const today = toBrasiliaDate(clock.now());
  const records = tenders
    .flatMap((tender) => listSourceAwards(tender, today))
    .sort((left, right) => left.awardedOn.localeCompare(right.awardedOn));
  await runHistoryTransaction(db, async (tx) => {
    while (records.length > 0)
      await storeAwards(tx, records.splice(0, BATCH_SIZE), 'pncp');
    await sql`CREATE TABLE dev_past_awards_imported ()`.execute(tx);
  });
  await vacuumHistory(db);
}
