import { companyEntity } from '@tender-finder/domain/companies';
import { cardEntity } from '@tender-finder/domain/funnel';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import type { Entity } from '@tender-finder/domain/sync';

/** Every kind of row that the app edits offline. */
export const entities: Entity[] = [
  cardEntity,
  companyEntity,
  userSettingsEntity,
];
