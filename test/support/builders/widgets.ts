import { compareDeadlines, listDeadlines } from '@tender-finder/domain/agenda';
import type { WidgetData } from '@tender-finder/domain/widgets';
import { TEST_NOW } from '../test-clock';
import { buildAlertHit } from './alerts';
import { buildCard } from './funnel';
import { buildDocumentFields } from './vault';

/** Closings today at 14:00, on 12 and on 20 January, and an expiry on the 9th. */
export function buildWidgetData(
  overrides: Partial<WidgetData> = {},
): WidgetData {
  const cards = [
    buildCard({
      object: 'Aquisição de vassouras',
      proposalCloseAt: '2027-01-20T12:00:00.000Z',
    }),
    buildCard({
      object: 'Aquisição de detergente',
      proposalCloseAt: '2027-01-08T17:00:00.000Z',
      controlNumber: '00000000000100-1-000001/2027',
    }),
    buildCard({
      object: 'Aquisição de baldes',
      proposalCloseAt: '2027-01-12T12:00:00.000Z',
    }),
  ];
  const documents = [
    {
      id: 'document',
      ...buildDocumentFields({
        title: 'Certidão federal',
        expiresAt: '2027-01-09',
      }),
    },
  ];
  return {
    companyId: 'company',
    isLocked: false,
    deadlines: listDeadlines(
      { cards, documents, reminders: [] },
      new Date(TEST_NOW),
    ).sort(compareDeadlines),
    unreadCount: 5,
    newestHits: [buildAlertHit('profile')],
    ...overrides,
  };
}
