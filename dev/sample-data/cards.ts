import {
  buildNewCardFields,
  cardEntity,
  type CardFields,
  createPlacement,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import type { Tender } from '@tender-finder/domain/tenders';
import Big from 'big.js';
import { callEndpoint } from '../call-endpoint';
import { openSampleSession } from './session';

interface SampleCard {
  column: FunnelColumn;
  notes?: string;
  /** The bid as a share of the estimate. */
  bidRatio?: number;
}

const SAMPLE_CARDS: SampleCard[] = [
  {
    column: 'analysis',
    notes: 'Conferir o prazo de entrega no termo de referência.',
  },
  { column: 'analysis' },
  { column: 'analysis' },
  { column: 'preparing', notes: 'Pedir cotação de frete.' },
  { column: 'preparing', bidRatio: 0.93 },
  { column: 'submitted', bidRatio: 0.88 },
  { column: 'dropped', notes: 'Exige atestado que ainda não temos.' },
];

function buildCardFields(
  tender: Tender,
  { column, notes = '', bidRatio }: SampleCard,
): CardFields {
  const { controlNumber, estimatedValue } = tender;
  return {
    ...buildNewCardFields([], controlNumber),
    placement: createPlacement([], { column, index: 0 }),
    notes,
    bidValue:
      bidRatio && estimatedValue
        ? new Big(estimatedValue).times(bidRatio).toFixed(2)
        : null,
  };
}

/** Tracks some open tenders as the sample account, unless it has ever had a card. */
export async function createSampleCards(apiUrl: string): Promise<void> {
  const session = await openSampleSession(apiUrl);
  if (
    !session ||
    session.changes.some(({ entity }) => entity === cardEntity.name)
  )
    return;

  const search = await callEndpoint(apiUrl, searchTendersEndpoint, {
    user: session.user,
    query: { q: 'material de limpeza', limit: 50 },
  });
  // Spreads the deadlines, and leaves the first results for trying "Acompanhar".
  const { items } = search.body;
  const stride = Math.floor(items.length / SAMPLE_CARDS.length) || 1;
  const tenders = items.filter((_, index) => (index + 1) % stride === 0);
  await session.createRows(
    SAMPLE_CARDS.flatMap((card, index) => {
      const tender = tenders[index];
      if (!tender) return [];
      return { entity: cardEntity, fields: buildCardFields(tender, card) };
    }),
  );
}
