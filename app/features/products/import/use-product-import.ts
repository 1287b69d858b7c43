import {
  importProductsEndpoint,
  type ProductFields,
  type ProductReading,
  readProductsEndpoint,
} from '@tender-finder/domain/products';
import { XLSX_CONTENT_TYPE } from '@tender-finder/domain/text';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getTransferTimeoutMs } from '../../../platform/api/api-client';
import { getUserMessage } from '../../../platform/api/errors';
import { useApi } from '../../../platform/api/use-api';
import { usePlatform } from '../../../platform/platform';
import { useCompany } from '../../companies';
import { useSync } from '../../sync';

// Android's file providers and Windows give a CSV file any of the last four types.
const CONTENT_TYPES = [
  XLSX_CONTENT_TYPE,
  'text/csv',
  'text/tab-separated-values',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export type FileReading = ProductReading & { fileName: string };

interface ProductImport {
  reading: FileReading | undefined;
  chooseFile: () => void;
  saveItems: (items: ProductFields[], onSaved: () => void) => void;
  isReading: boolean;
  isSaving: boolean;
  errorMessage: string | undefined;
}

export function useProductImport(): ProductImport {
  const api = useApi();
  const sync = useSync();
  const { filePicker } = usePlatform();
  const params = { companyId: useCompany().company.id };
  const [reading, setReading] = useState<FileReading>();

  const readMutation = useMutation({
    async mutationFn() {
      const file = await filePicker.pickFile(
        CONTENT_TYPES,
        readProductsEndpoint.upload,
      );
      if (!file) return;
      const timeoutMs = getTransferTimeoutMs(file.content.length);
      const reply = await api.call(
        readProductsEndpoint,
        { params },
        { upload: file.content, timeoutMs },
      );
      setReading({ ...reply, fileName: file.name });
    },
  });
  const saveMutation = useMutation({
    async mutationFn(items: ProductFields[]) {
      const timeoutMs = getTransferTimeoutMs(JSON.stringify(items).length);
      await api.call(
        importProductsEndpoint,
        { params, body: { items } },
        { timeoutMs },
      );
      await sync.syncNow(params.companyId);
    },
  });
  const error = saveMutation.error ?? readMutation.error;

  return {
    reading,
    chooseFile() {
      saveMutation.reset();
      readMutation.mutate();
    },
    saveItems: (items, onSaved) =>
      saveMutation.mutate(items, { onSuccess: onSaved }),
    isReading: readMutation.isPending,
    isSaving: saveMutation.isPending,
    errorMessage: error ? getUserMessage(error) : undefined,
  };
}
