import { randomUUID } from 'node:crypto';
import {
  type DerivedFields,
  type Entity,
  type Fields,
  type FieldValues,
  type Mutation,
  type MutationResult,
  type RowChange,
  syncCompanyEndpoint,
  type SyncRequest,
  syncUserEndpoint,
} from '@tender-finder/domain/sync';
import type { Clock } from '@tender-finder/domain/time';
import { mockEndpointByDefault } from './api-server';

/** An in-memory sync server for screen tests. The real one has its own tests. */
export function startSyncStandIn(clock: Clock) {
  const rows = new Map<string, RowChange & { scopeId: string }>();
  let version = 0;

  function writeRow(
    scopeId: string,
    entity: string,
    rowId: string,
    fields: FieldValues | null,
  ) {
    const key = `${scopeId}/${entity}/${rowId}`;
    rows.set(key, {
      scopeId,
      entity,
      rowId,
      version: ++version,
      updatedAt: clock.now().toISOString(),
      updatedBy: null,
      fields: fields && { ...rows.get(key)?.fields, ...fields },
    });
  }

  const standIn = {
    /** Every mutation received, in order. */
    mutations: [] as Mutation[],
    /** Replace it to refuse or merge mutations. */
    decideResult: (_mutation: Mutation): Omit<MutationResult, 'id'> => ({
      status: 'applied',
    }),
    /** Replace it to add the fields that the server derives on a create. */
    deriveFields: (_mutation: Mutation): FieldValues => ({}),
    /** Writes a row as another device would, and returns its id. */
    putRow<E extends Entity>(
      scopeId: string,
      entity: E,
      {
        id = randomUUID(),
        ...fields
      }: Partial<Fields<E> & DerivedFields<E>> & { id?: string },
    ) {
      writeRow(scopeId, entity.name, id, fields);
      return id;
    },
  };

  function applyMutation(scopeId: string, mutation: Mutation): MutationResult {
    standIn.mutations.push(mutation);
    const { entity, rowId, op, fields } = mutation;
    const result = standIn.decideResult(mutation);
    if (result.status === 'applied') {
      const derivedFields =
        op === 'create' ? standIn.deriveFields(mutation) : {};
      writeRow(
        scopeId,
        entity,
        rowId,
        op === 'delete' ? null : { ...derivedFields, ...fields },
      );
    }
    return { id: mutation.id, ...result };
  }

  function exchangeChanges(
    scopeId: string,
    { cursor, mutations }: SyncRequest,
  ) {
    const results = mutations.map((mutation) =>
      applyMutation(scopeId, mutation as Mutation),
    );
    const changes = [...rows.values()].filter(
      (row) => row.scopeId === scopeId && row.version > (cursor?.version ?? 0),
    );
    return {
      results,
      changes,
      cursor: { epoch: 'test', version },
      isReset: !cursor,
      more: false,
      serverTime: clock.now().toISOString(),
    };
  }

  mockEndpointByDefault(syncCompanyEndpoint, ({ params, body }) =>
    exchangeChanges(params.companyId, body),
  );
  mockEndpointByDefault(syncUserEndpoint, ({ body }) =>
    exchangeChanges(USER_SCOPE, body),
  );
  return standIn;
}

/** The `scopeId` of the signed-in user's rows. */
export const USER_SCOPE = 'user';
