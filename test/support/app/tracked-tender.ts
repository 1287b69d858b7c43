import { cardEntity } from '@tender-finder/domain/funnel';
import {
  getTenderEndpoint,
  type Tender,
  type TenderItem,
} from '@tender-finder/domain/tenders';
import { buildCard, type CardOverrides } from '../builders/funnel';
import { buildTender } from '../builders/tenders';
import { mockEndpoint } from './api-server';
import { type createTestApp, TEST_COMPANY } from './render-app';

/** Has the API serve an open tender with these items. */
export function mockOpenTender(items: TenderItem[] = []) {
  const tender = buildTender({ itemCount: items.length });
  mockEndpoint(getTenderEndpoint, () => ({
    ...tender,
    items,
    attachments: [],
  }));
  return tender;
}

export function putTrackingCard(
  { sync }: Awaited<ReturnType<typeof createTestApp>>,
  tender: Tender,
  overrides?: CardOverrides,
) {
  const { version, updatedAt, updatedBy, ...card } = buildCard(
    tender,
    overrides,
  );
  sync.putRow(TEST_COMPANY.id, cardEntity, card);
}
