import type { EndpointInput } from '@tender-finder/domain/api';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { beforeEach } from 'vitest';
import { createUser } from '../../support/server/accounts';
import {
  createTender,
  type TenderOverrides,
} from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

export type Query = EndpointInput<typeof searchTendersEndpoint>['query'];

/** A signed-in user of a server that has no tenders when each test starts. */
export async function startSearchClient() {
  const server = await startSharedTestServer();
  const user = await createUser(server);
  beforeEach(async () => {
    await server.db.deleteFrom('tender').execute();
  });

  const search = (query: Query) =>
    server.call(searchTendersEndpoint, { user, query });

  return {
    server,
    user,
    search,
    async searchObjects(query: Query) {
      const { body } = await search(query);
      return body.items.map(({ object }) => object);
    },
    async createTenders(...tenders: TenderOverrides[]) {
      for (const tender of tenders) await createTender(server, tender);
    },
  };
}
