import type { Endpoint, EndpointInput } from '@tender-finder/domain/api';
import { buildFileName, XLSX_CONTENT_TYPE } from '@tender-finder/domain/text';
import { SECOND_MS } from '@tender-finder/domain/time';
import { useState } from 'react';
import { useApi } from '../../platform/api/use-api';
import { usePlatform } from '../../platform/platform';

const TIMEOUT_MS = 30 * SECOND_MS;

interface SpreadsheetDownload<E extends Endpoint> {
  download: (input: EndpointInput<E>) => Promise<void>;
  isDownloading: boolean;
}

/** Hands the user the XLSX file of `endpoint`, named after `title`. */
export function useSpreadsheetDownload<E extends Endpoint & { download: true }>(
  endpoint: E,
  title: string,
): SpreadsheetDownload<E> {
  const api = useApi();
  const { fileSharer } = usePlatform();
  const [isDownloading, setIsDownloading] = useState(false);
  const file = {
    fileName: buildFileName(title, 'xlsx'),
    contentType: XLSX_CONTENT_TYPE,
  };

  function download(input: EndpointInput<E>): Promise<void> {
    setIsDownloading(true);
    return api
      .call(endpoint, input, { timeoutMs: TIMEOUT_MS })
      .then((content) => fileSharer.shareBytes(file, content))
      .finally(() => setIsDownloading(false));
  }
  return { download, isDownloading };
}
