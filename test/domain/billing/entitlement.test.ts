import {
  findPlanRefusal,
  findPurchaseRestriction,
  getSavingsPercent,
  isEntitlementFresh,
  planStatusSchema,
} from '@tender-finder/domain/billing';
import { HOUR_MS } from '@tender-finder/domain/time';
import { describe, expect, test } from 'vitest';
import { buildEntitlements } from '../../support/builders/billing';
import { TEST_NOW } from '../../support/test-clock';

describe('findPlanRefusal', () => {
  test.each([
    ['none', 'create', 'card', 4, undefined],
    ['none', 'create', 'card', 5, 'limit_reached'],
    ['none', 'create', 'document', 5, 'limit_reached'],
    ['none', 'create', 'alertProfile', 0, undefined],
    ['none', 'create', 'alertProfile', 1, 'limit_reached'],
    ['none', 'update', 'card', 5, undefined],
    ['none', 'create', 'reminder', 100, undefined],
    ['none', 'create', 'product', 0, 'subscription_required'],
    ['none', 'update', 'product', 1, 'subscription_required'],
    ['grace', 'create', 'card', 500, undefined],
    ['active', 'create', 'card', 9999, undefined],
    ['active', 'create', 'card', 10_000, 'cap_reached'],
    ['expired', 'create', 'card', 0, 'read_only'],
    ['expired', 'update', 'company', 1, 'read_only'],
  ] as const)(
    'status %s: %s of a %s at %i rows gives %s',
    (status, op, entity, rowCount, expected) => {
      expect(findPlanRefusal(status, { entity, op, rowCount })).toBe(expected);
    },
  );

  test.each(planStatusSchema.options)('status %s allows a delete', (status) => {
    expect(
      findPlanRefusal(status, {
        entity: 'product',
        op: 'delete',
        rowCount: 60_000,
      }),
    ).toBeUndefined();
  });
});

test.each([
  [72, true],
  [72.01, false],
  [-100, false],
])('an entitlement that is %d hours old is fresh: %s', (ageHours, expected) => {
  const now = new Date(Date.parse(TEST_NOW) + ageHours * HOUR_MS);

  expect(isEntitlementFresh(TEST_NOW, now)).toBe(expected);
});

test.each([
  ['none', 'google_play', 'admin', undefined],
  ['none', 'app_store', 'member', 'not_admin'],
  ['active', 'app_store', 'admin', undefined],
  ['active', 'google_play', 'admin', 'other_store'],
  ['expired', 'google_play', 'admin', undefined],
] as const)(
  'App Store status %s: buying in %s as %s is restricted by %s',
  (status, store, role, expected) => {
    expect(
      findPurchaseRestriction(buildEntitlements(status, []), store, role),
    ).toBe(expected);
  },
);

test('savings are rounded down', () => {
  expect(getSavingsPercent('m6', 399.9, 79.9)).toBe(16);
});
