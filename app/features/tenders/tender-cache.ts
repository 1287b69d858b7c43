import {
  type Tender,
  type TenderDetail,
  tenderSchema,
} from '@tender-finder/domain/tenders';
import { useMemo } from 'react';
import { type Platform, usePlatform } from '../../platform/platform';
import {
  getScopeKeyPrefix,
  getUserKeyPrefix,
} from '../../platform/storage/storage';
import { useUser } from '../accounts';

const MAX_RECENT_COUNT = 50;
const PINNED_KEY_SUFFIX = 'pinnedTenders';

/** The tenders kept on the device: the last ones opened, and the pinned ones. */
export interface TenderCache {
  findTender(controlNumber: string): Promise<TenderDetail | undefined>;
  /** The last opened comes first. */
  listRecentTenders(): Promise<Tender[]>;
  saveOpenedTender(tender: TenderDetail): Promise<void>;
  savePinnedTender(tender: TenderDetail): Promise<void>;
  /** Replaces the company's set of tenders that are never evicted. */
  pinTenders(companyId: string, controlNumbers: readonly string[]): void;
}

export function createTenderCache(
  { cache, storage, locks }: Pick<Platform, 'cache' | 'storage' | 'locks'>,
  userId: string,
): TenderCache {
  const userPrefix = getUserKeyPrefix(userId);
  const detailPrefix = `${userPrefix}tenders/`;
  const recentKey = `${userPrefix}recentTenders`;

  async function listRecentTenders(): Promise<Tender[]> {
    return (await cache.get<Tender[]>(recentKey)) ?? [];
  }

  function saveTender(tender: TenderDetail): Promise<void> {
    return cache.set(detailPrefix + tender.controlNumber, tender);
  }

  async function evictTenders(recentTenders: Tender[]): Promise<void> {
    const retainedNumbers = new Set([
      ...recentTenders.map(({ controlNumber }) => controlNumber),
      ...storage
        .listKeys(userPrefix)
        .filter((key) => key.endsWith(PINNED_KEY_SUFFIX))
        .flatMap((key) => storage.get<string[]>(key) ?? []),
    ]);
    for (const key of await cache.listKeys(detailPrefix)) {
      if (!retainedNumbers.has(key.slice(detailPrefix.length)))
        await cache.remove(key);
    }
  }

  return {
    findTender: (controlNumber) => cache.get(detailPrefix + controlNumber),
    listRecentTenders,
    saveOpenedTender: (tender) =>
      locks.runExclusively(recentKey, async () => {
        const otherTenders = (await listRecentTenders()).filter(
          ({ controlNumber }) => controlNumber !== tender.controlNumber,
        );
        // Parsing drops the items and attachments.
        const recentTenders = [
          tenderSchema.parse(tender),
          ...otherTenders,
        ].slice(0, MAX_RECENT_COUNT);
        await evictTenders(recentTenders);
        await saveTender(tender);
        await cache.set(recentKey, recentTenders);
      }),
    savePinnedTender: saveTender,
    pinTenders: (companyId, controlNumbers) =>
      storage.set(
        getScopeKeyPrefix(userId, companyId) + PINNED_KEY_SUFFIX,
        controlNumbers,
      ),
  };
}

export function useTenderCache(): TenderCache {
  const platform = usePlatform();
  const userId = useUser().id;
  return useMemo(() => createTenderCache(platform, userId), [platform, userId]);
}
