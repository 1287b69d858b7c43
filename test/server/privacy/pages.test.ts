import {
  deletionInstructionsEndpoint,
  privacyNoticeEndpoint,
  termsEndpoint,
} from '@tender-finder/domain/privacy';
import { describe, expect, test } from 'vitest';
import { readConfig } from '../../../server/config';
import { startSharedTestServer } from '../../support/server/test-server';
import { buildTestSettings } from '../../support/server/test-settings';

const configuredServer = await startSharedTestServer({
  settings: {
    OPERATOR_NAME: 'Operadora <Exemplo> & Cia',
    OPERATOR_CNPJ: '11222333000181',
    OPERATOR_ADDRESS: 'Rua Exemplo, 1',
    OPERATOR_EMAIL: 'privacidade@exemplo.test',
    OPERATOR_DATA_OFFICER: 'Setor de Privacidade',
    OPERATOR_PROCESSORS: 'Hospedagem Exemplo (Brasil)',
  },
});
const unconfiguredServer = await startSharedTestServer();

describe.each([
  privacyNoticeEndpoint,
  termsEndpoint,
  deletionInstructionsEndpoint,
])('$path', (endpoint) => {
  test('names the operator, as escaped text', async () => {
    const { bytes, headers } = await configuredServer.call(endpoint, {});

    expect(headers.get('content-type')).toBe('text/html; charset=utf-8');
    expect(bytes.toString()).toContain('Operadora &lt;Exemplo&gt; &amp; Cia');
    expect(bytes.toString()).toContain('11.222.333/0001-81');
  });

  test("says so when the operator's settings are absent", async () => {
    const { bytes } = await unconfiguredServer.call(endpoint, {});

    expect(bytes.toString()).toMatch(/ainda\s+não\s+preencheu/);
  });
});

test('incomplete operator settings stop the start and name what is missing', () => {
  const settings = buildTestSettings({
    DATABASE_URL: 'postgres://127.0.0.1/unused',
    OPERATOR_NAME: 'Operadora',
  });

  expect(() => readConfig(settings)).toThrow('OPERATOR_EMAIL: is required');
});
