import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import type { CatalogEntry } from '@tender-finder/domain/catalog';
import { type CalendarDate, MINUTE_MS } from '@tender-finder/domain/time';

/** A month of goods is about 20 MB. */
const DOWNLOAD_TIMEOUT_MS = 10 * MINUTE_MS;
const FILE_PREFIXES = { goods: 'material', services: 'servico' };

export interface PriceFileKey {
  /** The first day of the month. */
  month: CalendarDate;
  kind: CatalogEntry['kind'];
}

export function buildPriceFilePath({ month, kind }: PriceFileKey): string {
  const [year, monthNumber] = month.split('-');
  return `/pesquisa_precos/${year}/${monthNumber}/${FILE_PREFIXES[kind]}_${year}_${monthNumber}.csv.zip`;
}

/**
 * Streams `url` to `outputPath` and returns its version. Returns undefined when
 * the file is not published, or is still at `knownVersion`.
 */
export async function downloadPriceFile(
  url: string,
  {
    outputPath,
    knownVersion,
    signal,
  }: { outputPath: string; knownVersion: string | null; signal: AbortSignal },
): Promise<{ version: string | null } | undefined> {
  const timeout = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const { ok, status, headers, body } = await fetch(url, {
    signal: AbortSignal.any([signal, timeout]),
  });
  const version = headers.get('etag') ?? headers.get('last-modified');
  const isKnown = version !== null && version === knownVersion;
  if (ok && body && !isKnown) {
    await pipeline(body, createWriteStream(outputPath), { signal: timeout });
    return { version };
  }
  await body?.cancel();
  if (ok || status === 404) return undefined;
  throw new Error(`GET ${url} answered ${status}`);
}
