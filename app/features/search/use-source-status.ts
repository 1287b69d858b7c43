import type { EndpointResponse } from '@tender-finder/domain/api';
import { getStatusEndpoint } from '@tender-finder/domain/tenders';
import { MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useApiQuery } from '../../platform/api/use-api';

export const FIRST_LOAD_POLL_INTERVAL_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

type SourceStatus = EndpointResponse<typeof getStatusEndpoint>['source'];

export function useSourceStatus(): SourceStatus | undefined {
  const { data } = useApiQuery(
    getStatusEndpoint,
    {},
    {
      refetchInterval: ({ state }) =>
        state.data?.source.loading
          ? FIRST_LOAD_POLL_INTERVAL_MS
          : POLL_INTERVAL_MS,
    },
  );
  return data?.source;
}

/** Calls `onUpdate` when the server has read the source again. */
export function useSourceUpdateEffect(onUpdate: () => void): void {
  const updatedAt = useSourceStatus()?.updatedAt;
  const previousUpdatedAt = useRef(updatedAt);
  const handleUpdate = useEffectEvent(onUpdate);
  useEffect(() => {
    const previous = previousUpdatedAt.current;
    previousUpdatedAt.current = updatedAt;
    if (previous !== undefined && previous !== updatedAt) handleUpdate();
  }, [updatedAt]);
}
