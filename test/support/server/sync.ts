import { randomUUID } from 'node:crypto';
import {
  type Mutation,
  syncCompanyEndpoint,
  type SyncCursor,
} from '@tender-finder/domain/sync';
import { TEST_NOW } from '../test-clock';
import type { ServerFixture } from './server-fixture';

const DEFAULT_DEVICE_ID = '00000000-0000-4000-8000-000000000001';

export interface SyncCaller {
  user: { accessToken: string };
  company: { id: string };
}

export type MutationOverrides = Pick<Mutation, 'entity' | 'op'> &
  Partial<Mutation>;

export function buildMutation(overrides: MutationOverrides): Mutation {
  return {
    id: randomUUID(),
    deviceId: DEFAULT_DEVICE_ID,
    rowId: randomUUID(),
    fields: {},
    baseVersion: 0,
    editedAt: TEST_NOW,
    ...overrides,
  };
}

/** One exchange with the company's scope. Without a cursor it pulls every row. */
export function sendMutations(
  server: ServerFixture,
  { user, company }: SyncCaller,
  mutations: MutationOverrides[],
  cursor: SyncCursor | null = null,
) {
  return server.call(syncCompanyEndpoint, {
    user,
    params: { companyId: company.id },
    body: { cursor, mutations: mutations.map(buildMutation) },
  });
}
