import { isTenderOpen } from '@tender-finder/domain/tenders';
import type { Context } from '../../../platform/context';
import {
  type AnalyzedTender,
  analyzeTender,
  type TenderText,
} from '../../search';
import { listTenders, type StoredTender } from '../../tenders';

export interface BatchTender extends Pick<
  StoredTender,
  'id' | 'object' | 'uf' | 'ibgeCityCode' | 'modalityCode'
> {
  estimatedValue: number | null;
  analysis: AnalyzedTender;
  /** The profiles that it hit in earlier batches. */
  hitProfileNumbers: ReadonlySet<number>;
}

type ItemText = TenderText['items'][number];

async function loadItemsByTender(
  { db }: Context,
  tenderIds: number[],
): Promise<Map<number, ItemText[]>> {
  const items = await db
    .selectFrom('tenderItem')
    .select(['tenderId', 'description', 'catalogCode'])
    .where((eb) => eb('tenderId', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
  const itemsByTender = new Map<number, ItemText[]>(
    tenderIds.map((id) => [id, []]),
  );
  for (const item of items) itemsByTender.get(item.tenderId)?.push(item);
  return itemsByTender;
}

async function loadHitProfilesByTender(
  { db }: Context,
  tenderIds: number[],
): Promise<Map<number, number[]>> {
  const rows = await db
    .selectFrom('alertTender')
    .select(['tenderId', 'profileNumbers'])
    .where((eb) => eb('tenderId', '=', eb.fn.any(eb.val(tenderIds))))
    .execute();
  return new Map(rows.map((row) => [row.tenderId, row.profileNumbers]));
}

/** Removes the batch from the queue, and returns those of its tenders that are open. */
export async function dequeueBatchTenders(
  context: Context,
  batchId: number,
): Promise<BatchTender[]> {
  const { db, clock } = context;
  const rows = await db
    .deleteFrom('alertQueue')
    .where('batchId', '=', batchId)
    .returning('tenderId')
    .execute();
  const tenderIds = [...new Set(rows.map(({ tenderId }) => tenderId))];
  const tenders = await listTenders(db, tenderIds);
  const itemsByTender = await loadItemsByTender(context, tenderIds);
  const hitProfilesByTender = await loadHitProfilesByTender(context, tenderIds);

  return tenders
    .filter((tender) => isTenderOpen(tender, clock.now()))
    .map(({ id, object, uf, ibgeCityCode, modalityCode, estimatedValue }) => {
      const items = itemsByTender.get(id) ?? [];
      return {
        id,
        object,
        uf,
        ibgeCityCode,
        modalityCode,
        estimatedValue: estimatedValue === null ? null : Number(estimatedValue),
        analysis: analyzeTender({ object, items }),
        hitProfileNumbers: new Set(hitProfilesByTender.get(id)),
      };
    });
}
