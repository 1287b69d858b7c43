import { searchBuyersEndpoint } from '@tender-finder/domain/search';
import { expect, it } from 'vitest';
import { startSearchClient } from './search-client';

const { server, user, createTenders } = await startSearchClient();

const BUYER = {
  buyerCnpj: '11222333000181',
  buyerName: 'FUNDO MUNICIPAL DE SAUDE',
  city: 'Araxá',
  uf: 'MG',
};

it.each(['saúde arax', '11.222.333/0001-81', '11222333000181', 'fundo (*'])(
  'finds a buyer by "%s" and counts its open tenders',
  async (q) => {
    const closedTender = { ...BUYER, proposalCloseAt: '2027-01-02T12:00:00Z' };
    await createTenders(BUYER, BUYER, closedTender, { buyerName: 'CAMARA' });

    const { body } = await server.call(searchBuyersEndpoint, {
      user,
      query: { q },
    });

    expect(body.items).toEqual([{ ...BUYER, tenderCount: 2 }]);
  },
);
