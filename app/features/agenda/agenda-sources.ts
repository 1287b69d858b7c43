import {
  type AgendaSources,
  reminderEntity,
} from '@tender-finder/domain/agenda';
import { cardEntity } from '@tender-finder/domain/funnel';
import { documentEntity } from '@tender-finder/domain/vault';
import type { Replica } from '../sync';

export function readAgendaSources(replica: Replica): AgendaSources {
  return {
    cards: replica.listRows(cardEntity),
    documents: replica.listRows(documentEntity),
    reminders: replica.listRows(reminderEntity),
  };
}
