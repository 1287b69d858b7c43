import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readSheet } from 'read-excel-file/node';
import { DESKTOP_VIEWPORT } from '../support/browser/chromium';
import {
  type AcceptanceServer,
  expect,
  signInWithNewAccount,
  test,
} from '../support/browser/fixtures';
import { recordPrintedTexts } from '../support/browser/printing';
import { importProducts } from '../support/browser/products';
import { buildResultRecord, RIVAL } from '../support/builders/bids';
import { TYPED_LEGAL_DETAILS } from '../support/builders/declarations';
import { readZip } from '../support/read-zip';
import { createCard } from '../support/server/funnel';
import { createTender } from '../support/server/tenders';
import { createDocument } from '../support/server/vault';

const PRODUCTS_CSV = [
  'Produto;Un.;Preço de custo;Marca',
  'Violão acústico;UN;R$ 400,00;Acorde',
  'Flauta doce;UN;20,00;Sopro',
].join('\n');

const TENDER_DRAFT = {
  header: { objetoCompra: 'Aquisição de instrumentos para o conservatório' },
  items: [
    {
      descricao: 'Violão acústico',
      quantidade: 10,
      valorUnitarioEstimado: 700,
    },
    {
      descricao: 'Piano de cauda',
      quantidade: 1,
      valorUnitarioEstimado: 38_000,
    },
    {
      descricao: 'Flauta doce soprano',
      quantidade: 100,
      valorUnitarioEstimado: 35,
    },
  ],
};

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function runIngest({ controlUrl }: AcceptanceServer) {
  return fetch(`${controlUrl}/ingest`, { method: 'POST' });
}

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

test('a supplier goes from a product list to a partial win', async ({
  page,
  server,
}) => {
  const controlNumber = server.standIns.pncp.publishTender(TENDER_DRAFT);
  await runIngest(server);
  const printedTexts = await recordPrintedTexts(page);
  const { company } = await signInWithNewAccount(page, server);
  await createDocument(server, company);

  await test.step('import products', () => importProducts(page, PRODUCTS_CSV));

  await test.step('find and track the tender', async () => {
    await page.goto('/');
    await page.getByLabel('Buscar licitações').fill('flauta doce soprano');
    await page.keyboard.press('Enter');
    await page.getByText('Instrumentos para o conservatório').click();
    await pressButton(page, 'Acompanhar');
    await pressButton(page, 'Ver no funil');
  });

  await test.step('price the matched items offline', async () => {
    await pressButton(page, 'Planilha de preços e proposta');
    await pressButton(page, 'Precificar 2 itens');
    await page.context().setOffline(true);
    await expect(getField(page, 'Custo do item 1')).toHaveValue('400,00');
    await getField(page, 'Margem %').fill('20');
    await getField(page, 'Impostos %').fill('20');
    await expect(getField(page, 'Preço do item 3')).toHaveValue('30,00');
    await getField(page, 'Preço do item 3').fill('30,90');
    await expect(page.getByTestId('bid-total')).toHaveText('R$ 9.090,00');
  });

  await test.step('print the proposal offline', async () => {
    await pressButton(page, 'Gerar proposta');
    await pressButton(page, 'Preencher dados para imprimir');
    for (const [label, text] of Object.entries(TYPED_LEGAL_DETAILS))
      await getField(page, label).fill(text);
    await pressButton(page, 'Salvar');
    await pressButton(page, 'Imprimir ou salvar em PDF');
    await expect
      .poll(() => printedTexts[0])
      .toMatch(
        /Violão.*Acorde.*600,00.*Flauta.*Sopro.*30,90.*nove mil e noventa reais/s,
      );
  });

  await test.step('download the pack', async () => {
    await page.context().setOffline(false);
    const rows = await readSheet(
      await downloadFile(page, 'Baixar proposta em XLSX'),
    );
    expect(rows.map((row) => row.at(-1))).toEqual(['Total', 6000, 3090, 9090]);
    const files = await readZip(
      await downloadFile(page, 'Baixar documentos em ZIP'),
    );
    expect([...files.keys()]).toEqual([
      '00 - PENDÊNCIAS.txt',
      '01 - Certidão federal.pdf',
    ]);
  });

  await test.step('the source publishes a partial win', async () => {
    const winner = { id: company.cnpj, name: company.legalName };
    server.standIns.pncp.changeTender(controlNumber, {
      type: 'publish_results',
      results: [
        buildResultRecord(1, winner, 590),
        buildResultRecord(3, RIVAL, 30),
      ],
    });
    await runIngest(server);
    await expect
      .poll(() =>
        server.db
          .selectFrom('bidResult')
          .select('lostItemCount')
          .where('companyId', '=', company.id)
          .execute(),
      )
      .toEqual([{ lostItemCount: 1 }]);
  });

  await test.step('the card shows it', async () => {
    await page.goto('/funil');
    const card = page.getByTestId('funnel-card');
    await expect(card).toContainText(/Ganhou 1 de 2 itens.*R\$\s9\.090,00/);
    await card.click();
    await expect(page.getByTestId('bid-result')).toContainText(
      /Você ganhou.*Concorrente Exemplo.*Perdeu por 3%; seu preço mínimo teria vencido/,
    );
    await pressButton(page, 'Mover para Ganha');
    await expect(page.getByTestId('funnel-summary')).toHaveText(
      '100% de vitórias (1 de 1) · R$ 5.900,00 ganhos',
    );
  });
});

test('the table is filled from the keyboard, past the rows on screen', async ({
  page,
  server,
}) => {
  const tender = await createTender(server, {
    items: Array(30).fill('Vassoura'),
  });
  const { company } = await signInWithNewAccount(page, server);
  await createCard(server, company, tender);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`/planilha/${encodeURIComponent(tender.controlNumber)}`);
  await pressButton(page, 'Todos (30)');
  await pressButton(page, 'Precificar 30 itens');
  await getField(page, 'Custo do item 1').click();
  const keySequences = [['Enter'], ['ArrowDown'], ['Tab', 'Tab', 'Tab', 'Tab']];

  for (const { number } of tender.items) {
    await expect(getField(page, `Custo do item ${number}`)).toBeFocused();
    await page.keyboard.type('12');
    for (const key of keySequences[number % keySequences.length])
      await page.keyboard.press(key);
  }

  await expect(page.getByTestId('bid-total')).toHaveText('R$ 36.000,00');
});
