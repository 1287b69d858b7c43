import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform';
import { useSync } from '../sync';

/** Reloads the data when a push arrives or is tapped. Mount it once. */
export function useRefreshOnPush(): void {
  const { notifier } = usePlatform();
  const sync = useSync();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!notifier) return undefined;
    const refreshData = (): void => {
      void sync.syncNow();
      void queryClient.invalidateQueries();
    };
    const disposers = [
      notifier.subscribeToPushes(refreshData),
      notifier.links.subscribe(refreshData),
    ];
    return () => disposers.forEach((dispose) => dispose());
  }, [notifier, sync, queryClient]);
}
