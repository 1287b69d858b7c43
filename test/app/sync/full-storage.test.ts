import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { productEntity } from '@tender-finder/domain/products';
import { Replica } from '../../../app/features/sync/replica';
import { createEvictingStorage } from '../../../app/platform/storage/evicting-storage';
import { createMemoryStorage } from '../../support/memory-storage';
import { createTestClock } from '../../support/test-clock';

const STORAGE_LENGTH = 10_000;

function buildProduct(nameLength: number) {
  return {
    name: 'a'.repeat(nameLength),
    unit: 'un',
    unitCost: '1',
    brand: '',
    code: '',
  };
}

/** A storage nearly filled by the confirmed rows of companies `small` and `large`. */
function createFullStorage() {
  const storage = createEvictingStorage(createMemoryStorage(STORAGE_LENGTH));

  function openReplica(id: string) {
    return new Replica(
      { kind: 'company', id },
      {
        storage,
        clock: createTestClock(),
        generateId: randomUUID,
        deviceId: 'device',
        userId: 'user',
      },
    );
  }

  function pullProduct(companyId: string, nameLength: number) {
    openReplica(companyId).confirmed.applyPull({
      isReset: true,
      cursor: { epoch: 'epoch', version: 1 },
      changes: [
        {
          entity: productEntity.name,
          rowId: 'product',
          fields: buildProduct(nameLength),
          version: 1,
          updatedAt: '2026-01-01T00:00:00Z',
          updatedBy: null,
        },
      ],
    });
  }

  pullProduct('small', 3000);
  pullProduct('large', 6000);
  return { storage, openReplica, pullProduct };
}

test('an edit is stored when confirmed rows fill the storage', () => {
  const { openReplica } = createFullStorage();
  openReplica('small').createRow(productEntity, buildProduct(1000));
  expect(openReplica('small').outbox.queued).toHaveLength(1);
});

test('a session write evicts only the rows of the largest company', () => {
  const { storage, openReplica } = createFullStorage();
  storage.set('session/user', 'a'.repeat(1000));
  expect(openReplica('large').isLoaded).toBe(false);
  expect(openReplica('small').isLoaded).toBe(true);
});

test("one company's rows never evict another's", () => {
  const { openReplica, pullProduct } = createFullStorage();
  pullProduct('third', 2000);
  expect(openReplica('large').isLoaded).toBe(true);
});

test('an edit never evicts an earlier edit', () => {
  const replica = createFullStorage().openReplica('small');
  replica.createRow(productEntity, buildProduct(8000));
  expect(() => replica.createRow(productEntity, buildProduct(8000))).toThrow(
    'Storage refused',
  );
});
