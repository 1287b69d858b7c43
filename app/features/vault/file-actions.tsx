import { useMutation } from '@tanstack/react-query';
import { buildFileName } from '@tender-finder/domain/text';
import {
  downloadFileEndpoint,
  FILE_EXTENSIONS,
  type VaultDocument,
} from '@tender-finder/domain/vault';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { getTransferTimeoutMs } from '../../platform/api/api-client';
import { getUserMessage, NetworkError } from '../../platform/api/errors';
import { useApi } from '../../platform/api/use-api';
import { usePlatform } from '../../platform/platform';
import { Button, Notice, Row } from '../../ui';
import { useCompany } from '../companies';
import { useSync } from '../sync';

const SHARE_BUTTON = Platform.select({
  web: { label: 'Baixar', icon: Download },
  default: { label: 'Compartilhar', icon: Share2 },
});

function describeError(error: Error): string {
  return error instanceof NetworkError
    ? 'Sem conexão. Este arquivo ainda não foi baixado neste aparelho.'
    : getUserMessage(error);
}

export function FileActions({
  document,
}: {
  document: VaultDocument;
}): ReactElement {
  const { fileSharer } = usePlatform();
  const api = useApi();
  const sync = useSync();
  const { company, replica } = useCompany();
  const { title, fileRef, contentType, sizeBytes } = document;

  async function downloadContent(): Promise<Uint8Array<ArrayBuffer>> {
    const content = await api.call(
      downloadFileEndpoint,
      { params: { companyId: company.id, fileRef } },
      { timeoutMs: getTransferTimeoutMs(sizeBytes) },
    );
    // The user may have signed out meanwhile.
    if (sync.findReplica(company.id))
      await sync.getFiles(replica).cacheFile(fileRef, content);
    return content;
  }

  const { mutate, isPending, variables, error } = useMutation({
    networkMode: 'always',
    async mutationFn(action: 'viewFile' | 'shareBytes') {
      const content =
        (await sync.getFiles(replica).readFile(fileRef)) ??
        (await downloadContent());
      const fileName = buildFileName(title, FILE_EXTENSIONS[contentType]);
      await fileSharer[action]({ fileName, contentType }, content);
    },
  });

  return (
    <>
      <Row wrap>
        <Button
          label="Abrir"
          icon={Eye}
          variant="secondary"
          isLoading={isPending && variables === 'viewFile'}
          onPress={() => mutate('viewFile')}
          style={styles.button}
        />
        <Button
          {...SHARE_BUTTON}
          variant="secondary"
          isLoading={isPending && variables === 'shareBytes'}
          onPress={() => mutate('shareBytes')}
          style={styles.button}
        />
      </Row>
      {error && <Notice tone="danger" message={describeError(error)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
