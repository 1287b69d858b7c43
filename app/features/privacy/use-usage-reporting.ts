import { NavigationContainerRefContext } from '@react-navigation/native';
import { MINUTE_MS } from '@tender-finder/domain/time';
import { reaction } from 'mobx';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useApi } from '../../platform/api/use-api';
import { useSync } from '../sync';
import { createUsageBatch, type UsageBatch } from './usage-batch';

const SEND_INTERVAL_MS = MINUTE_MS;

function useScreenEvents({ recordEvent }: UsageBatch): void {
  const container = use(NavigationContainerRefContext);
  useEffect(() => {
    let previousName: string | undefined;
    const recordScreen = (): void => {
      const name = container?.getCurrentRoute()?.name;
      if (name !== previousName) recordEvent(name);
      previousName = name;
    };
    recordScreen();
    return container?.addListener('state', recordScreen);
  }, [container, recordEvent]);
}

function useActionEvents({ recordEvent }: UsageBatch): void {
  const sync = useSync();
  useEffect(
    () =>
      reaction(
        () =>
          sync.replicas.flatMap(({ outbox }) =>
            outbox.entries.map(({ mutation }) => mutation),
          ),
        (mutations, previousMutations) => {
          const previousIds = new Set(previousMutations.map(({ id }) => id));
          for (const { id, entity, op } of mutations) {
            if (!previousIds.has(id)) recordEvent(`${entity}.${op}`);
          }
        },
      ),
    [sync, recordEvent],
  );
}

/** Reports screen views and edits by name. Call it once, inside a ready navigation container. */
export function useUsageReporting(): void {
  const api = useApi();
  const { userReplica } = useSync();
  const [batch] = useState(() => createUsageBatch(api, userReplica));
  useScreenEvents(batch);
  useActionEvents(batch);

  useEffect(() => {
    const timer = setInterval(batch.sendEvents, SEND_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') batch.sendEvents();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [batch]);
}
