import { isLimitedEntityName } from '@tender-finder/domain/billing';
import { SECOND_MS } from '@tender-finder/domain/time';
import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { usePlatform } from '../../platform/platform';
import { type OutboxEntry, useSync } from '../sync';
import { listPaywalledEntries } from './parked-writes';
import type { PaywallReason } from './paywall-reasons';

// An older edit was replayed in the background, and must not interrupt the user.
const MAX_EDIT_AGE_MS = 10 * SECOND_MS;
// A form closes itself after saving. Its `goBack` must come before the paywall opens.
const PROMPT_DELAY_MS = 50;

function getPaywallReason({
  refusal,
  mutation: { entity },
}: OutboxEntry): PaywallReason {
  if (refusal === 'read_only') return 'expired';
  return isLimitedEntityName(entity) ? entity : 'bids';
}

/** Opens the paywall when the plan refuses what the user has just done. Mount it once. */
export function usePaywallPrompt(): void {
  const sync = useSync();
  const { clock } = usePlatform();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      reaction(
        () => sync.replicas.flatMap(listPaywalledEntries),
        (entries, previousEntries) => {
          const previousIds = new Set(
            previousEntries.map(({ mutation }) => mutation.id),
          );
          const entry = entries.find(
            ({ mutation: { id, editedAt } }) =>
              !previousIds.has(id) &&
              clock.now().getTime() - Date.parse(editedAt) < MAX_EDIT_AGE_MS,
          );
          if (entry)
            navigation.navigate('Paywall', { reason: getPaywallReason(entry) });
        },
        { delay: PROMPT_DELAY_MS },
      ),
    [sync, clock, navigation],
  );
}
