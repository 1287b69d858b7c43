import type { Tender, TenderItem } from '@tender-finder/domain/tenders';
import { indexTenders } from '../../../server/features/search';
import { buildTender, buildTenderItem } from '../builders/tenders';
import type { ServerFixture } from './server-fixture';

export type TenderOverrides = Partial<Tender> & {
  /** An item is its description, or its fields. Numbers default to 1, 2, 3... */
  items?: (string | Partial<TenderItem>)[];
};

/** Stores a tender as if ingest had loaded it. */
export async function createTender(
  server: ServerFixture,
  { items: itemOverrides = [], ...overrides }: TenderOverrides = {},
) {
  const items = itemOverrides.map((item, index) =>
    buildTenderItem({
      number: index + 1,
      ...(typeof item === 'string' ? { description: item } : item),
    }),
  );
  const { sourceUrl, ...columns } = buildTender({
    itemCount: items.length,
    hasExclusiveItems: items.some((item) => item.benefit === 'exclusive'),
    ...overrides,
  });
  const { id } = await server.db
    .insertInto('tender')
    .values(columns)
    .returning('id')
    .executeTakeFirstOrThrow();
  if (items.length > 0) {
    await server.db
      .insertInto('tenderItem')
      .values(items.map((item) => ({ ...item, tenderId: id })))
      .execute();
  }
  await indexTenders(server, [id]);
  return { ...columns, id, sourceUrl, items };
}
