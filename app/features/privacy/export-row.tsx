import {
  buildExportFile,
  exportDataEndpoint,
} from '@tender-finder/domain/privacy';
import { MINUTE_MS } from '@tender-finder/domain/time';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useApi } from '../../platform/api/use-api';
import { usePlatform } from '../../platform/platform';
import { ListRow, useActionRunner, useColors } from '../../ui';

// A consultant's vaults can add up to gigabytes.
const EXPORT_TIMEOUT_MS = 30 * MINUTE_MS;

export function ExportRow(): ReactElement {
  const api = useApi();
  const { fileSharer, clock } = usePlatform();
  const colors = useColors();
  const runAction = useActionRunner();
  const [isExporting, setIsExporting] = useState(false);

  async function exportData(): Promise<void> {
    setIsExporting(true);
    await fileSharer
      .shareStream(buildExportFile(clock.now()), (destination) =>
        api.call(
          exportDataEndpoint,
          {},
          { destination, timeoutMs: EXPORT_TIMEOUT_MS },
        ),
      )
      .finally(() => setIsExporting(false));
  }

  return (
    <ListRow
      icon={Download}
      title="Exportar meus dados"
      description={
        isExporting
          ? 'Preparando o arquivo…'
          : 'Um ZIP com a conta, as empresas e o cofre'
      }
      trailing={
        isExporting && <ActivityIndicator aria-hidden color={colors.primary} />
      }
      onPress={isExporting ? undefined : () => runAction(exportData)}
    />
  );
}
