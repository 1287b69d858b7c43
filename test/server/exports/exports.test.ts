import {
  exportFunnelEndpoint,
  exportSearchEndpoint,
} from '@tender-finder/domain/exports';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../support/server/accounts';
import { createSubscription } from '../../support/server/billing';
import { createCompany } from '../../support/server/companies';
import { createCard } from '../../support/server/funnel';
import { createSubscriber } from '../../support/server/market';
import { createTender } from '../../support/server/tenders';
import { startSharedTestServer } from '../../support/server/test-server';

const FORMULA_TEXT = '=HYPERLINK("x";"y")';

const server = await startSharedTestServer();

async function readRecords({ bytes }: { bytes: Buffer }) {
  const [header, ...rows] = await readSheet(bytes);
  return rows.map((row) =>
    Object.fromEntries(row.map((cell, index) => [header[index], cell])),
  );
}

describe('the search export', () => {
  async function exportSearch(query: { q: string; sort?: 'value' | 'fit' }) {
    return readRecords(
      await server.call(exportSearchEndpoint, {
        ...(await createSubscriber(server)),
        query,
      }),
    );
  }

  it('lists the results in the chosen order, with values as numbers', async () => {
    await createTender(server, {
      object: 'Aquisição de bicicletas',
      estimatedValue: '10.50',
    });
    await createTender(server, {
      object: 'Aquisição de bicicletas',
      estimatedValue: '900',
    });
    await createTender(server, { object: 'Aquisição de arroz' });

    expect(await exportSearch({ q: 'bicicleta', sort: 'value' })).toMatchObject(
      [{ 'Valor estimado': 900 }, { 'Valor estimado': 10.5 }],
    );
  });

  it('can follow the fit score', async () => {
    const { controlNumber } = await createTender(server, {
      object: 'Aquisição de violinos',
    });

    expect(await exportSearch({ q: 'violino', sort: 'fit' })).toMatchObject([
      { 'Número no PNCP': controlNumber },
    ]);
  });

  it('keeps an absurd value out of the column of values', async () => {
    await createTender(server, {
      object: 'Aquisição de tratores',
      estimatedValue: '99000000000',
      isValueAbsurd: true,
    });

    expect(await exportSearch({ q: 'trator' })).toMatchObject([
      {
        'Valor estimado': null,
        'Sobre o valor': expect.stringContaining('suspeito'),
      },
    ]);
  });
});

describe('the funnel export', () => {
  async function exportFunnel(
    cards: Parameters<typeof createCard>[3][],
    remainingDays = 30,
  ) {
    const user = await createUser(server);
    const company = await createCompany(server, user);
    for (const card of cards)
      await createCard(
        server,
        company,
        await createTender(server, { object: FORMULA_TEXT }),
        card,
      );
    await createSubscription(server, user, remainingDays);
    return readRecords(
      await server.call(exportFunnelEndpoint, {
        user,
        params: { companyId: company.id },
      }),
    );
  }

  it("lists the cards in the board's order", async () => {
    expect(
      await exportFunnel([
        { column: 'won', bidValue: '1200.5' },
        { column: 'analysis' },
      ]),
    ).toMatchObject([
      { Etapa: 'Análise' },
      { Etapa: 'Ganha', 'Valor da proposta': 1200.5 },
    ]);
  });

  it('keeps text that starts like a formula as text', async () => {
    expect(await exportFunnel([{ notes: '+55 31' }])).toMatchObject([
      { Objeto: FORMULA_TEXT, Anotações: '+55 31' },
    ]);
  });

  it('works after the subscription has expired', async () => {
    expect(await exportFunnel([{}], -1)).toHaveLength(1);
  });
});
