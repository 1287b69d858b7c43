import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { SAMPLE_ACCOUNT } from '../../dev/sample-data/account';
import { listDocuments } from '../../server/features/vault';
import {
  DESKTOP_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
} from '../support/browser/chromium';
import { test as base, expect, signIn } from '../support/browser/fixtures';
import { createCard } from '../support/server/funnel';
import { createAwards } from '../support/server/market';
import { createTender } from '../support/server/tenders';

const SUPPLIER_CNPJ = '11444777000161';
const ITEM = { description: 'Sextante de bronze', unit: 'Unidade' };

/** Each screen's path, with its page title. */
const SIGNED_OUT_SCREENS = {
  '/boas-vindas': 'Boas-vindas',
  '/entrar': 'Entrar',
  '/criar-conta': 'Criar conta',
  '/redefinir-senha': 'Redefinir senha',
};
const RESPONSIVE_SCREENS = {
  '/buscar?q=detergente': 'Buscar',
  '/buscar?view=map': 'Buscar',
  '/buscar?view=calendar': 'Buscar',
  '/funil': 'Funil',
  '/agenda': 'Agenda',
  '/cofre': 'Cofre',
  '/mais': 'Mais',
  '/empresas': 'Todas as empresas',
  '/calculadora': 'Calculadora',
};
const SINGLE_COLUMN_SCREENS = {
  '/agenda/lembrete': 'Lembrete',
  '/alertas': 'Alertas',
  '/alertas?view=profiles': 'Alertas',
  '/alertas/editar': 'Alerta',
  '/assinatura': 'Assinatura',
  '/checklist': 'Checklist',
  '/cofre/guardar': 'Guardar documento',
  '/compradores': 'Maiores compradores',
  '/concorrentes?q=detergente': 'Concorrentes',
  '/configuracoes': 'Configurações',
  '/confirmar-email': 'Confirmar e-mail',
  '/convites': 'Convites',
  '/declaracoes': 'Declarações',
  '/declaracoes/previa?templateIds=no_minors': 'Prévia',
  '/empresa': 'Perfil da empresa',
  '/empresa/nova': 'Cadastro da empresa',
  '/empresa/representante': 'Endereço e representante',
  '/equipe': 'Equipe',
  '/excluir-conta': 'Excluir conta',
  '/excluir-empresa': 'Excluir empresa',
  '/nao-sincronizado': 'Não sincronizado',
  '/planos': 'Planos',
  '/precos?q=detergente': 'Consultar preços',
  '/produtos': 'Meus produtos',
  '/produtos/importar': 'Importar planilha',
  '/produtos/produto': 'Produto',
  '/sobre': 'Sobre',
};

const test = base.extend<{ company: { id: string } }>({
  /** Signs in to the sample account, whose lists are filled. */
  company: async ({ page, server }, use) => {
    await signIn(page, SAMPLE_ACCOUNT, SAMPLE_ACCOUNT.password);
    await use(
      await server.db
        .selectFrom('company')
        .innerJoin('userAccount', 'userAccount.id', 'ownerUserId')
        .select('company.id')
        .where('email', '=', SAMPLE_ACCOUNT.email)
        .executeTakeFirstOrThrow(),
    );
  },
});

async function createTrackedTender(server, company) {
  // Without a closing date, the tender stays out of other tests' searches.
  const tender = await createTender(server, {
    items: [ITEM],
    proposalCloseAt: null,
  });
  const card = await createCard(server, company, tender);
  return {
    tender,
    card,
    tenderSegment: encodeURIComponent(tender.controlNumber),
  };
}

async function expectAccessible(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Carregando' }),
  ).toHaveCount(0);
  // Legacy mode skips cross-origin frames, which the app lacks, and saves opening a page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousViolations, page.url()).toEqual([]);
}

async function expectAccessibleScreens(
  page: Page,
  titlesByPath: Record<string, string>,
) {
  for (const [path, title] of Object.entries(titlesByPath)) {
    await page.goto(path);
    await expect(page).toHaveTitle(new RegExp(`^${title}`));
    await expectAccessible(page);
  }
}

async function expectAccessibleSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
}

for (const [layout, options] of Object.entries({
  'a small phone': { viewport: SMALL_PHONE_VIEWPORT },
  'a dark desktop': {
    viewport: DESKTOP_VIEWPORT,
    colorScheme: 'dark' as const,
  },
})) {
  test.describe(`on ${layout}`, () => {
    test.use(options);

    test('axe finds nothing serious on the responsive screens', async ({
      page,
      server,
      company,
    }) => {
      await createTrackedTender(server, company);

      await expectAccessibleScreens(page, RESPONSIVE_SCREENS);
    });

    test('axe finds nothing serious on the way to a proposal', async ({
      page,
      server,
      company,
    }) => {
      const { tenderSegment } = await createTrackedTender(server, company);
      await page.goto(`/planilha/${tenderSegment}`);

      await page.getByRole('button', { name: 'Todos (1)' }).click();
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Precificar' }).click();
      await page.getByRole('textbox', { name: 'Custo do item 1' }).fill('10');
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Gerar proposta' }).click();
      await expect(page).toHaveTitle(/^Proposta/);
      await expectAccessible(page);
    });
  });
}

test('axe finds nothing serious on the signed-out screens', async ({
  page,
}) => {
  await expectAccessibleScreens(page, SIGNED_OUT_SCREENS);
});

test('axe finds nothing serious on the single-column screens', async ({
  page,
}) => {
  test.slow();
  await signIn(page, SAMPLE_ACCOUNT, SAMPLE_ACCOUNT.password);

  await expectAccessibleScreens(page, SINGLE_COLUMN_SCREENS);
});

test('axe finds nothing serious on the detail screens', async ({
  page,
  server,
  company,
}) => {
  await createAwards(
    server,
    Array(3).fill({ ...ITEM, supplierTaxId: SUPPLIER_CNPJ }),
  );
  const { tender, tenderSegment } = await createTrackedTender(server, company);
  const [document] = await listDocuments(server.db, company.id);

  await expectAccessibleScreens(page, {
    [`/cofre/documento/${document.id}`]: 'Documento',
    [`/fornecedor/${SUPPLIER_CNPJ}`]: 'Fornecedor',
    [`/licitacao/${tenderSegment}`]: 'Licitação',
    [`/orgao/${tender.buyerCnpj}`]: 'Órgão comprador',
    [`/precos/${tenderSegment}/1`]: 'Preço de referência',
  });
});

test('axe finds nothing serious in the card and filter sheets', async ({
  page,
  server,
  company,
}) => {
  const { card } = await createTrackedTender(server, company);

  await page.goto(`/funil?cardId=${card.id}`);
  await expectAccessibleSheet(page);
  await page.goto('/buscar');
  await page.getByRole('button', { name: /filtros/i }).click();
  await expectAccessibleSheet(page);
});
