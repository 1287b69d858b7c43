import type { EndpointInput } from '@tender-finder/domain/api';
import {
  exportSearchEndpoint,
  MAX_EXPORTED_TENDER_COUNT,
} from '@tender-finder/domain/exports';
import { formatNumber } from '@tender-finder/domain/numbers';
import type { ReactElement } from 'react';
import { InlineButton, Text, useActionRunner, useConfirm } from '../../ui';
import { useEntitlement } from '../billing';
import { useCompany } from '../companies';
import { useSpreadsheetDownload } from './use-spreadsheet-download';

interface SearchExportButtonProps {
  query: EndpointInput<typeof exportSearchEndpoint>['query'];
  resultCount: number;
}

export function SearchExportButton({
  query,
  resultCount,
}: SearchExportButtonProps): ReactElement | null {
  const { company } = useCompany();
  const { isPaid } = useEntitlement();
  const confirm = useConfirm();
  const runAction = useActionRunner();
  const { download, isDownloading } = useSpreadsheetDownload(
    exportSearchEndpoint,
    'Licitações',
  );
  if (!isPaid || resultCount === 0) return null;
  if (isDownloading)
    return (
      <Text variant="label" color="muted">
        Exportando…
      </Text>
    );

  async function exportSearch(): Promise<void> {
    const isAccepted =
      resultCount <= MAX_EXPORTED_TENDER_COUNT ||
      (await confirm({
        title: `Exportar as ${formatNumber(MAX_EXPORTED_TENDER_COUNT)} primeiras?`,
        message: `A busca tem ${formatNumber(resultCount)} licitações. Para levar todas, divida-a com os filtros.`,
        confirmLabel: 'Exportar',
      }));
    if (isAccepted)
      await download({ params: { companyId: company.id }, query });
  }
  return (
    <InlineButton label="Exportar" onPress={() => runAction(exportSearch)} />
  );
}
