import {
  buildDocumentPackFile,
  downloadDocumentPackEndpoint,
  planDocumentPack,
} from '@tender-finder/domain/bids';
import { formatCount } from '@tender-finder/domain/numbers';
import type { Tender } from '@tender-finder/domain/tenders';
import { MINUTE_MS } from '@tender-finder/domain/time';
import {
  checklistSwitchEntity,
  describeChecklistState,
  documentEntity,
} from '@tender-finder/domain/vault';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { observer } from 'mobx-react-lite';
import { useApi } from '../../../platform/api/use-api';
import { useAppNavigation } from '../../../platform/navigation';
import { usePlatform } from '../../../platform/platform';
import { useNow } from '../../../platform/use-now';
import { ListCard, ListRow, Section } from '../../../ui';
import { describeRow, useChecklist } from '../../checklist';
import { useCompany } from '../../companies';
import { DownloadRow } from './download-row';

const PACK_TIMEOUT_MS = 15 * MINUTE_MS;
const PACKED_ENTITY_NAMES: string[] = [
  documentEntity.name,
  checklistSwitchEntity.name,
];
const ROW_TITLE = 'Baixar documentos em ZIP';

export const DocumentSection = observer(function DocumentSection({
  tender,
}: {
  tender: Tender;
}) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { fileSharer } = usePlatform();
  const { company, replica } = useCompany();
  const { controlNumber } = tender;
  const { documents, problemRows } = planDocumentPack(
    useChecklist(useNow(), tender),
  );
  // The server packs its own copy of the vault, which would lack these edits.
  const hasUnsentEdits = replica.outbox.queued.some(({ mutation }) =>
    PACKED_ENTITY_NAMES.includes(mutation.entity),
  );
  const contents = formatCount(documents.length, 'documento', 'documentos');

  function sharePack(): Promise<void> {
    return fileSharer.shareStream(
      buildDocumentPackFile(tender),
      (destination) =>
        api.call(
          downloadDocumentPackEndpoint,
          { params: { companyId: company.id, controlNumber } },
          { destination, timeoutMs: PACK_TIMEOUT_MS },
        ),
    );
  }

  return (
    <Section title="Documentos de habilitação">
      <ListCard>
        {problemRows.map((row) => {
          const { icon, color } = describeRow(row);
          return (
            <ListRow
              key={row.item.id}
              icon={icon}
              color={color}
              title={row.item.label}
              description={describeChecklistState(row)}
              onPress={() =>
                navigation.navigate('Checklist', { controlNumber })
              }
            />
          );
        })}
        {hasUnsentEdits ? (
          <ListRow
            icon={FolderArchive}
            color="muted"
            title={ROW_TITLE}
            description="Disponível quando o cofre terminar de sincronizar"
          />
        ) : (
          <DownloadRow
            icon={FolderArchive}
            title={ROW_TITLE}
            description={
              problemRows.length > 0
                ? `${contents} e a lista de pendências`
                : `${contents}, sem pendências`
            }
            onDownload={sharePack}
          />
        )}
      </ListCard>
    </Section>
  );
});
