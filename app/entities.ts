import { companyEntity } from '@tender-finder/domain/companies';
import { cardEntity } from '@tender-finder/domain/funnel';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import type { Entity } from '@tender-finder/domain/sync';
import {
  checklistSwitchEntity,
  documentEntity,
} from '@tender-finder/domain/vault';

/** Every kind of row that the app edits offline. */
export const entities: Entity[] = [
  cardEntity,
  checklistSwitchEntity,
  companyEntity,
  documentEntity,
  userSettingsEntity,
];
