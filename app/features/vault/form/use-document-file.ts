import {
  type CertificateReading,
  contentTypeSchema,
  detectContentType,
  type FileDetails,
  readCertificateEndpoint,
  uploadFileEndpoint,
  vaultProblems,
} from '@tender-finder/domain/vault';
import { useEffect, useRef, useState } from 'react';
import { getTransferTimeoutMs } from '../../../platform/api/api-client';
import { getUserMessage } from '../../../platform/api/errors';
import { useApi } from '../../../platform/api/use-api';
import type { PickedFile } from '../../../platform/files/file-picker';
import { usePlatform } from '../../../platform/platform';
import { useCompany } from '../../companies';

export type FileSource = 'file' | 'camera' | 'library';
export type DocumentFile = PickedFile & { details: FileDetails };
export type ReadingState = CertificateReading | 'pending' | 'failed';

export interface DocumentFileState {
  file: DocumentFile | undefined;
  /** Undefined unless the file is a PDF. */
  reading: ReadingState | undefined;
  pickError: string | undefined;
  pickFile: (source: FileSource) => void;
}

interface Callbacks {
  onPick: () => void;
  onRead: (reading: CertificateReading) => void;
}

/** Picks a file, checks its content, and has the server read it if it is a PDF. */
export function useDocumentFile({
  onPick,
  onRead,
}: Callbacks): DocumentFileState {
  const { filePicker } = usePlatform();
  const api = useApi();
  const companyId = useCompany().company.id;
  const [file, setFile] = useState<DocumentFile>();
  const [reading, setReading] = useState<ReadingState>();
  const [pickError, setPickError] = useState<string>();
  const readController = useRef<AbortController>(undefined);
  useEffect(() => () => readController.current?.abort(), []);

  async function readPdf(content: PickedFile['content']): Promise<void> {
    readController.current = new AbortController();
    const { signal } = readController.current;
    setReading('pending');
    const result = await api
      .call(
        readCertificateEndpoint,
        { params: { companyId } },
        {
          upload: content,
          timeoutMs: getTransferTimeoutMs(content.length),
          signal,
        },
      )
      .catch(() => 'failed' as const);
    if (signal.aborted) return;
    setReading(result);
    if (result !== 'failed') onRead(result);
  }

  async function selectFile(source: FileSource): Promise<void> {
    const limit = uploadFileEndpoint.upload;
    const picked = await (source === 'file'
      ? filePicker.pickFile(contentTypeSchema.options, limit)
      : filePicker.pickPhoto?.(source, limit));
    if (!picked) return;
    const contentType = detectContentType(picked.content);
    if (!contentType)
      return setPickError(vaultProblems.unsupportedFileType.message);

    readController.current?.abort();
    setReading(undefined);
    setPickError(undefined);
    setFile({
      ...picked,
      details: { contentType, sizeBytes: picked.content.length },
    });
    onPick();
    if (contentType === 'application/pdf') await readPdf(picked.content);
  }

  return {
    file,
    reading,
    pickError,
    pickFile(source) {
      selectFile(source).catch((error: unknown) =>
        setPickError(getUserMessage(error)),
      );
    },
  };
}
