import { afterAll, expect, test } from 'vitest';
import { startPncpStandIn } from '../../dev/stand-ins/pncp';
import { createTestClock } from '../support/test-clock';

const pncp = await startPncpStandIn({ clock: createTestClock() });
afterAll(() => pncp.stop());
pncp.publishTender({
  header: { numeroControlePNCP: '00000000000100-1-000012/2027' },
  items: Array(15).fill({}),
});

const VALID_QUERY = {
  dataInicial: '20270108',
  dataFinal: '20270108',
  codigoModalidadeContratacao: '6',
  pagina: '1',
};

test.each([
  ['a valid query', {}, 200],
  ['no modality', { codigoModalidadeContratacao: '' }, 400],
  ['no page', { pagina: '' }, 400],
  ['a page size of 51', { tamanhoPagina: '51' }, 400],
  ['a page size of 5', { tamanhoPagina: '5' }, 400],
  ['a date with dashes', { dataInicial: '2027-01-08' }, 422],
  ['a window of over 365 days', { dataInicial: '20250108' }, 422],
  ['an unknown modality', { codigoModalidadeContratacao: '99' }, 422],
  ['a page past the end', { pagina: '2' }, 204],
])('answers %s as PNCP does', async (_name, overrides, expectedStatus) => {
  const parameters = Object.entries({ ...VALID_QUERY, ...overrides }).filter(
    ([, value]) => value !== '',
  );

  const response = await fetch(
    `${pncp.url}/api/consulta/v1/contratacoes/publicacao?${new URLSearchParams(parameters)}`,
  );

  expect(response.status).toBe(expectedStatus);
});

test('sends only ten items when no page size is given', async () => {
  const response = await fetch(
    `${pncp.url}/api/pncp/v1/orgaos/00000000000100/compras/2027/12/itens`,
  );

  expect(await response.json()).toHaveLength(10);
});
