import { randomUUID } from 'node:crypto';
import { signInEndpoint } from '@tender-finder/domain/accounts';
import { listCompaniesEndpoint } from '@tender-finder/domain/companies';
import {
  buildNewCardFields,
  cardEntity,
  type CardFields,
  createPlacement,
  type FunnelColumn,
} from '@tender-finder/domain/funnel';
import { searchTendersEndpoint } from '@tender-finder/domain/search';
import { type Mutation, syncCompanyEndpoint } from '@tender-finder/domain/sync';
import type { Tender } from '@tender-finder/domain/tenders';
import Big from 'big.js';
import { callEndpoint } from '../call-endpoint';
import { SAMPLE_ACCOUNT } from './account';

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
  const { body: user } = await callEndpoint(apiUrl, signInEndpoint, {
    body: SAMPLE_ACCOUNT,
  });
  const companies = await callEndpoint(apiUrl, listCompaniesEndpoint, { user });
  // The developer may have changed the password or deleted the company.
  const companyId = companies.body.items?.[0]?.id;
  if (!companyId) return;

  const sendMutations = (mutations: Mutation[]) =>
    callEndpoint(apiUrl, syncCompanyEndpoint, {
      user,
      params: { companyId },
      body: { mutations },
    });
  const { changes, serverTime } = (await sendMutations([])).body;
  if (changes.some(({ entity }) => entity === cardEntity.name)) return;

  const search = await callEndpoint(apiUrl, searchTendersEndpoint, {
    user,
    query: { q: 'material de limpeza' },
  });
  // The first results stay untracked, for trying "Acompanhar".
  const tenders = search.body.items.slice(-SAMPLE_CARDS.length);
  await sendMutations(
    SAMPLE_CARDS.flatMap((card, index) => {
      const tender = tenders[index];
      if (!tender) return [];
      return {
        id: randomUUID(),
        deviceId: randomUUID(),
        entity: cardEntity.name,
        rowId: randomUUID(),
        op: 'create',
        fields: buildCardFields(tender, card),
        baseVersion: 0,
        editedAt: serverTime,
      };
    }),
  );
}
