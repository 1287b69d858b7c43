import { action, autorun, observable } from 'mobx';
import { useEffect, useMemo, useState } from 'react';
import type { LinkSource } from '../../platform/links';
import { useLock } from './lock-provider';

/**
 * Holds the latest link of `source` until the lock opens. Call it outside
 * `LockGate`, so that it listens before the navigator exists.
 */
export function useHeldLinks(source: LinkSource): LinkSource {
  const lock = useLock();
  const [heldUrl] = useState(() => observable.box<string | undefined>());
  useEffect(
    () => source.subscribe(action((url) => heldUrl.set(url))),
    [source, heldUrl],
  );

  return useMemo(() => {
    const takeHeldUrl = action(() => {
      const url = heldUrl.get();
      heldUrl.set(undefined);
      return url;
    });
    return {
      getInitialURL: async () =>
        takeHeldUrl() ?? (await source.getInitialURL()),
      subscribe: (listener) =>
        autorun(() => {
          const url = heldUrl.get();
          if (url === undefined || lock.isCovered) return;
          takeHeldUrl();
          listener(url);
        }),
    };
  }, [source, lock, heldUrl]);
}
