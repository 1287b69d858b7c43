import { reminderEntity } from '@tender-finder/domain/agenda';
import { alertProfileEntity } from '@tender-finder/domain/alerts';
import { bidItemEntity, bidSheetEntity } from '@tender-finder/domain/bids';
import { pricingRatesEntity } from '@tender-finder/domain/calculator';
import { companyEntity } from '@tender-finder/domain/companies';
import { legalDetailsEntity } from '@tender-finder/domain/declarations';
import { cardEntity } from '@tender-finder/domain/funnel';
import {
  itemChoiceEntity,
  productEntity,
} from '@tender-finder/domain/products';
import { userSettingsEntity } from '@tender-finder/domain/settings';
import type { Entity } from '@tender-finder/domain/sync';
import {
  checklistSwitchEntity,
  documentEntity,
} from '@tender-finder/domain/vault';

/** Every kind of row that the app edits offline. */
export const entities: Entity[] = [
  alertProfileEntity,
  bidItemEntity,
  bidSheetEntity,
  cardEntity,
  checklistSwitchEntity,
  companyEntity,
  documentEntity,
  reminderEntity,
  legalDetailsEntity,
  pricingRatesEntity,
  productEntity,
  itemChoiceEntity,
  userSettingsEntity,
];
