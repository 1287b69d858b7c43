import { bidResultEntity } from '@tender-finder/domain/bids';
import { getTenderEndpoint } from '@tender-finder/domain/tenders';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { afterAll } from 'vitest';
import { BidStore } from '../../../app/features/bids/bid-store';
import type { SourceChange } from '../../../dev/stand-ins/pncp/tender-changes';
import { BID_RATES } from '../../support/builders/bids';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { startIngestTestServer } from '../../support/server/ingest';
import { startPushStandIns } from '../../support/server/push';
import { createSyncDevice } from '../../support/sync-device';

/** Three lines of 150.00 each. */
export const SHEET_FIELDS = {
  ...BID_RATES,
  chosenItems: [1, 2, 3].map((number) => ({ number, unitCost: '1' })),
};

export async function startBidFixture() {
  const push = await startPushStandIns({ now: (): Date => server.clock.now() });
  const server = await startIngestTestServer({ settings: push.settings });
  afterAll(async () => {
    await server.stop();
    await push.stop();
  });

  /** A company that tracks a tender of four items, 100 units each. */
  async function trackTender({ isSubscribed = true } = {}) {
    const user = await createUser(server);
    if (isSubscribed) await createSubscription(server, user);
    const company = await createCompany(server, user);
    const controlNumber = server.pncp.publishTender({
      items: [{}, {}, {}, {}],
    });
    await server.runIngest();
    const card = await createCard(server, company, { controlNumber });
    const { body: tender } = await server.call(getTenderEndpoint, {
      user,
      params: { controlNumber },
    });

    return {
      user,
      company,
      card,
      tender,
      async openDevice() {
        const device = createSyncDevice(server, { user, company });
        await device.synchronize();
        return {
          ...device,
          bid: new BidStore(device.replica, tender),
          getBidValue: () => device.funnel.cards[0].bidValue,
          listResults: () => device.replica.listRows(bidResultEntity),
        };
      },
      async changeSource(change: SourceChange) {
        server.clock.advance(MINUTE_MS);
        server.pncp.changeTender(controlNumber, change);
        await server.runIngest();
      },
    };
  }

  async function createPricedSheet() {
    const tracking = await trackTender();
    const device = await tracking.openDevice();
    device.bid.updateSheet(SHEET_FIELDS);
    await device.synchronize();
    return { ...tracking, device };
  }

  return { server, push, trackTender, createPricedSheet };
}
