import {
  getTenderEndpoint,
  type TenderItem,
} from '@tender-finder/domain/tenders';
import { buildTender, buildTenderItem } from '../builders/tenders';
import { mockEndpoint } from './api-server';

/** Serves one tender. Item numbers default to 1, 2, 3... */
export function mockTenderDetail(itemOverrides: Partial<TenderItem>[] = [{}]) {
  const items = itemOverrides.map((item, index) =>
    buildTenderItem({ number: index + 1, ...item }),
  );
  const tender = { ...buildTender(), items, attachments: [] };
  mockEndpoint(getTenderEndpoint, () => tender);
  return {
    tender,
    path: `licitacao/${encodeURIComponent(tender.controlNumber)}`,
  };
}
