import { exportFunnelEndpoint } from '@tender-finder/domain/exports';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { IconButton, useActionRunner } from '../../ui';
import { useEntitlement } from '../billing';
import { useCompany } from '../companies';
import { useSync } from '../sync';
import { useSpreadsheetDownload } from './use-spreadsheet-download';

export function FunnelExportButton(): ReactElement | null {
  const { company } = useCompany();
  const sync = useSync();
  const { isPaid, isReadOnly } = useEntitlement();
  const runAction = useActionRunner();
  const { download, isDownloading } = useSpreadsheetDownload(
    exportFunnelEndpoint,
    'Funil',
  );
  if (!isPaid && !isReadOnly) return null;

  async function exportFunnel(): Promise<void> {
    // The server writes the file, so it must first have the queued edits.
    await sync.syncNow(company.id);
    await download({ params: { companyId: company.id } });
  }
  return (
    <IconButton
      icon={FileDown}
      label="Exportar o funil para planilha"
      isDisabled={isDownloading}
      onPress={() => runAction(exportFunnel)}
    />
  );
}
