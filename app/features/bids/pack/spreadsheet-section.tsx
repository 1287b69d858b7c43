import {
  bidSchema,
  buildSpreadsheetFile,
  exportBidEndpoint,
} from '@tender-finder/domain/bids';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useApi } from '../../../platform/api/use-api';
import { usePlatform } from '../../../platform/platform';
import { ListCard, Section } from '../../../ui';
import { useCompany } from '../../companies';
import type { BidStore } from '../bid-store';
import { DownloadRow } from './download-row';

export function SpreadsheetSection({
  store,
}: {
  store: BidStore;
}): ReactElement {
  const api = useApi();
  const { fileSharer } = usePlatform();
  const { company } = useCompany();
  const params = {
    companyId: company.id,
    controlNumber: store.tender.controlNumber,
  };

  function shareSpreadsheet({
    includesCosts,
  }: {
    includesCosts: boolean;
  }): Promise<void> {
    // Parsing drops the rows' sync metadata, which would double the request.
    const body = { ...bidSchema.parse(store.bid), includesCosts };
    return fileSharer.shareStream(
      buildSpreadsheetFile(store.tender, includesCosts),
      (destination) =>
        api.call(exportBidEndpoint, { params, body }, { destination }),
    );
  }

  return (
    <Section title="Planilha">
      <ListCard>
        <DownloadRow
          icon={FileSpreadsheet}
          title="Baixar proposta em XLSX"
          description="Itens, marcas e preços"
          onDownload={() => shareSpreadsheet({ includesCosts: false })}
        />
        <DownloadRow
          icon={FileLock}
          title="Baixar com custos e margens"
          description="Uso interno: não envie ao órgão"
          onDownload={() => shareSpreadsheet({ includesCosts: true })}
        />
      </ListCard>
    </Section>
  );
}
