import {
  type AgendaEntry,
  buildAgendaEntries,
} from '@tender-finder/domain/agenda';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import { useDeferredValue, useMemo } from 'react';
import { useCompany } from '../companies';
import { useSync } from '../sync';
import { readAgendaSources } from './agenda-sources';

/** Call it inside an `observer` component. */
export function useAgendaEntries(now: Date): AgendaEntry[] {
  const { reminderLeadDays } =
    useSync().userReplica.getSingleton(userSettingsEntity);
  const { cards, documents, reminders } = readAgendaSources(
    useCompany().replica,
  );
  // The tab stays mounted behind the funnel, where a move must not wait for it.
  const deferredCards = useDeferredValue(cards);
  return useMemo(
    () =>
      buildAgendaEntries(
        { cards: deferredCards, documents, reminders },
        reminderLeadDays,
        now,
      ),
    [deferredCards, documents, reminders, reminderLeadDays, now],
  );
}
