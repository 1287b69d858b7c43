import { randomUUID } from 'node:crypto';
import {
  buildNewCardFields,
  type Card,
  type CardFields,
  type FunnelColumn,
  toCardTender,
} from '@tender-finder/domain/funnel';
import type { Tender } from '@tender-finder/domain/tenders';
import { TEST_NOW } from '../test-clock';
import { buildTender } from './tenders';

export type CardOverrides = Partial<CardFields> & {
  column?: FunnelColumn;
  rank?: string;
};

export function buildCardFields(
  tender: { controlNumber: string },
  { column = 'analysis', rank = 'a0', ...overrides }: CardOverrides = {},
): CardFields {
  return {
    ...buildNewCardFields([], tender.controlNumber),
    placement: { column, rank },
    ...overrides,
  };
}

/** A confirmed card, as a device holds it. */
export function buildCard(
  tenderOverrides: Partial<Tender> = {},
  overrides: CardOverrides = {},
): Card {
  const tender = buildTender(tenderOverrides);
  return {
    ...buildCardFields(tender, overrides),
    tender: toCardTender(tender),
    id: randomUUID(),
    version: 1,
    updatedAt: TEST_NOW,
    updatedBy: null,
  };
}
