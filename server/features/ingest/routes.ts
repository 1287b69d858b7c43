import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import { defineRoute, type Route } from '../../platform/http';
import type { IngestContext } from './context';
import { getIngestState } from './state';

/** Tells whether another feature's share of the first load is still running. */
export type LoadingCheck = () => Promise<boolean>;

export function createIngestRoutes(
  { db, clock, pncp }: Pick<IngestContext, 'db' | 'clock' | 'pncp'>,
  loadingChecks: LoadingCheck[],
): Route[] {
  async function isAnyFeatureLoading(): Promise<boolean> {
    const results = await Promise.all(
      loadingChecks.map((isLoading) => isLoading()),
    );
    return results.includes(true);
  }

  return [
    defineRoute(getStatusEndpoint, async () => {
      const { updatedAt, isFirstLoadDone } = await getIngestState(db);
      return {
        serverTime: clock.now().toISOString(),
        source: {
          updatedAt,
          loading: !isFirstLoadDone || (await isAnyFeatureLoading()),
          isOfficial: pncp.isOfficial,
        },
      };
    }),
  ];
}
