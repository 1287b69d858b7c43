import type { Entitlements, PlanStatus } from '@tender-finder/domain/billing';

/** The reply for a user whose own subscription gives `status` to every company. */
export function buildEntitlements(
  status: PlanStatus,
  companies: { id: string }[],
): Entitlements {
  return {
    subscription:
      status === 'none'
        ? null
        : {
            plan: 'm12',
            status,
            expiresAt: '2027-12-01T15:00:00.000Z',
            store: 'app_store',
            willRenew: status !== 'expired',
          },
    companies: companies.map(({ id }) => ({ id, status })),
    availableStores: [
      { name: 'app_store', listingUrl: 'https://apple.test/app' },
      { name: 'google_play', listingUrl: 'https://google.test/app' },
    ],
  };
}
