import { randomUUID } from 'node:crypto';
import {
  syncCompanyEndpoint,
  syncUserEndpoint,
} from '@tender-finder/domain/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSyncRules } from '../../../server/sync-rules';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';
import { createSchemaArbitrary } from './schema-arbitrary';

// Raise FUZZ_RUNS for a longer search.
const PROPERTY_OPTIONS = {
  seed: 14133,
  numRuns: Number(process.env.FUZZ_RUNS ?? 30),
  endOnFailure: true,
};

const FILE_PREFIXES = ['', '%PDF-1.7\n', 'PK\x03\x04', 'Produto;Custo\n'];

const server = await startSharedTestServer();
const { controlNumber } = await createTender(server, {
  items: ['Detergente neutro 500 ml'],
});

async function createSubscribedAdmin() {
  const user = await createUser(server);
  await createSubscription(server, user);
  return { user, companyId: (await createCompany(server, user)).id };
}

/** A URL cannot carry half of a surrogate pair. */
function toUrlSafe(parameters: unknown) {
  const entries = Object.entries(parameters ?? {}).map(([name, value]) => {
    const text = [value]
      .flat()
      .map((element) =>
        typeof element === 'object' ? JSON.stringify(element) : element,
      )
      .join();
    return [name, Buffer.from(text).toString()];
  });
  return Object.fromEntries(entries);
}

const fileArbitrary = fc
  .tuple(fc.constantFrom(...FILE_PREFIXES), fc.uint8Array({ size: 'large' }))
  .map(([prefix, bytes]) => Buffer.concat([Buffer.from(prefix), bytes]));

test.each(server.routes.map(({ endpoint }) => endpoint))(
  '$method $path never fails on generated input',
  async (endpoint) => {
    const { user, companyId } = await createSubscribedAdmin();
    const knownValues = { companyId, controlNumber };
    const inputArbitrary = fc.record({
      params: createSchemaArbitrary(endpoint.params, knownValues).map(
        toUrlSafe,
      ),
      query: createSchemaArbitrary(endpoint.query, knownValues).map(toUrlSafe),
      body: createSchemaArbitrary(endpoint.body, knownValues),
      upload: endpoint.upload ? fileArbitrary : fc.constant(undefined),
    });

    await fc.assert(
      fc.asyncProperty(inputArbitrary, async (input) => {
        const { status } = await server.call(endpoint, {
          ...input,
          user,
        } as never);
        expect(status).not.toBe(500);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test.each(createSyncRules().handlers.map(({ entity }) => entity))(
  'sync never fails on generated fields of $name',
  async (entity) => {
    const { user, companyId } = await createSubscribedAdmin();
    const [endpoint, scopeId] =
      entity.scopeKind === 'company'
        ? [syncCompanyEndpoint, companyId]
        : [syncUserEndpoint, user.id];
    const rowIdArbitrary = fc.oneof(
      fc.constant(scopeId),
      fc.uuid({ version: 4 }),
    );
    const fieldsArbitrary = createSchemaArbitrary(entity.fieldsSchema, {
      controlNumber,
    });

    await fc.assert(
      fc.asyncProperty(
        rowIdArbitrary,
        fieldsArbitrary,
        async (rowId, fields) => {
          const edit = {
            deviceId: user.id,
            entity: entity.name,
            rowId,
            fields,
            baseVersion: 0,
            editedAt: server.clock.now().toISOString(),
          };
          const mutations = ['create', 'update', 'delete'].map((op) => ({
            ...edit,
            op,
            id: randomUUID(),
          }));

          const response = await server.call(endpoint, {
            user,
            params: { companyId },
            body: { mutations },
          });

          expect(response.status).toBe(200);
          expect(
            response.body.results.map(({ status }) => status),
          ).not.toContain('failed');
        },
      ),
      PROPERTY_OPTIONS,
    );
  },
);
