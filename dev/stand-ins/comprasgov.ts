import { hash } from 'node:crypto';
import Fastify from 'fastify';
import { zipSync } from 'fflate';
import type { PriceFileKey } from '../../server/features/market';
import type { PriceRecord } from '../source-records';
import { LOOPBACK_ADDRESS, type StandIn } from './stand-in';

const FILE_PATH =
  /^\/pesquisa_precos\/(\d{4})\/(\d\d)\/(material|servico)_\1_\2\.csv\.zip$/;
// A fixed date keeps equal content at an equal ETag.
const ENTRY_DATE = '2026-01-01';

/** UTF-8 with semicolons, and with line breaks inside quoted fields. */
export function formatPriceCsv(records: PriceRecord[]): string {
  const columns = [...new Set(records.flatMap(Object.keys))];
  const lines = records.map((record) =>
    columns
      .map((name) => `"${String(record[name] ?? '').replaceAll('"', '""')}"`)
      .join(';'),
  );
  return [columns.join(';'), ...lines, ''].join('\r\n');
}

export function buildPriceArchive(csv: string): Buffer {
  const files = { 'precos.csv': Buffer.from(csv) };
  return Buffer.from(zipSync(files, { level: 1, mtime: ENTRY_DATE }));
}

/** Serves Compras.gov.br's monthly price files. A month without an archive is a 404. */
export async function startComprasgovStandIn(
  findArchive: (key: PriceFileKey) => Buffer | undefined,
): Promise<StandIn> {
  const http = Fastify({ forceCloseConnections: true });
  http.get('/*', ({ url }, reply) => {
    const [, year, monthNumber, prefix] = FILE_PATH.exec(url) ?? [];
    const archive =
      prefix &&
      findArchive({
        month: `${year}-${monthNumber}-01`,
        kind: prefix === 'material' ? 'goods' : 'services',
      });
    if (!archive) return reply.code(404).type('text/html').send('Not Found');
    return reply
      .type('application/zip')
      .header('etag', `"${hash('sha256', archive)}"`)
      .send(archive);
  });
  const url = await http.listen({ host: LOOPBACK_ADDRESS, port: 0 });
  return { url, settings: { COMPRASGOV_URL: url }, stop: () => http.close() };
}
