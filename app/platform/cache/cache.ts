/** JSON values too large for `Storage`. The system may evict them. */
export interface Cache {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export async function removeCachedKeys(
  cache: Pick<Cache, 'listKeys' | 'remove'>,
  prefix: string,
): Promise<void> {
  const keys = await cache.listKeys(prefix);
  await Promise.all(keys.map((key) => cache.remove(key)));
}
