import { removeCachedKeys } from '../../platform/cache/cache';
import type { Platform } from '../../platform/platform';
import { getUserKeyPrefix, removeKeys } from '../../platform/storage/storage';

export async function eraseDeviceData(
  { storage, cache, localFiles, fileSharer }: Platform,
  userId: string,
): Promise<void> {
  const keyPrefix = getUserKeyPrefix(userId);
  removeKeys(storage, keyPrefix);
  await removeCachedKeys(cache, keyPrefix);
  await removeCachedKeys(localFiles, keyPrefix);
  fileSharer.eraseCopies?.();
}
