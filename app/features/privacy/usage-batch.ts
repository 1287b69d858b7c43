import {
  MAX_USAGE_BATCH_SIZE,
  recordUsageEndpoint,
  type UsageEventName,
  usageEventNameSchema,
} from '@tender-finder/domain/privacy';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import type { ApiClient } from '../../platform/api/api-client';
import type { Replica } from '../sync';

export interface UsageBatch {
  /** Ignores a name outside the vocabulary. */
  recordEvent: (name: string | undefined) => void;
  /** Best effort: a batch that fails is dropped. */
  sendEvents: () => void;
}

export function createUsageBatch(
  api: ApiClient,
  userReplica: Replica,
): UsageBatch {
  const pendingNames: UsageEventName[] = [];
  const isSharingOn = (): boolean =>
    userReplica.getSingleton(userSettingsEntity).shareUsageData;

  return {
    recordEvent(name) {
      const eventName = usageEventNameSchema.safeParse(name).data;
      if (
        eventName &&
        isSharingOn() &&
        pendingNames.length < MAX_USAGE_BATCH_SIZE
      )
        pendingNames.push(eventName);
    },
    sendEvents() {
      // Before the first pull, the user's choice is unknown.
      if (!userReplica.isLoaded) return;
      const eventNames = pendingNames.splice(0);
      if (eventNames.length === 0 || !isSharingOn()) return;
      api
        .call(recordUsageEndpoint, { body: { eventNames } })
        .catch(() => undefined);
    },
  };
}
