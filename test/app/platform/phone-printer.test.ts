import { beforeEach, expect, jest, test } from '@jest/globals';
import { printAsync, printToFileAsync } from 'expo-print';
import { createPhonePrinter } from '../../../app/platform/printer/phone-printer';
import {
  createRecordingFileSharer,
  type RecordedFile,
} from '../../support/app/test-files';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return {
      bytes: async () => mockFiles.get(uri),
      delete: () => mockFiles.delete(uri),
    };
  },
}));

const PRINTABLE = { fileName: 'Declaração.pdf', html: '<p>Texto</p>' };
const PDF_URI = 'file:///cache/Print/1f3a.pdf';

function createPrinter(sharedFiles: RecordedFile[] = []) {
  return createPhonePrinter(createRecordingFileSharer(sharedFiles, []));
}

function rejectNextPrint(code: string) {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  mockFiles.set(PDF_URI, Buffer.from('%PDF'));
  jest
    .mocked(printToFileAsync)
    .mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

test('prints on A4', async () => {
  await createPrinter().print(PRINTABLE);

  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: PRINTABLE.html, width: 595, height: 842 }),
  );
});

test('dismissing the print dialog is not an error', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');

  await expect(createPrinter().print(PRINTABLE)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');

  await expect(createPrinter().print(PRINTABLE)).rejects.toThrow(
    'ERR_PRINTING_JOB_FAILED',
  );
});

test('shares the PDF under the document’s name', async () => {
  const sharedFiles: RecordedFile[] = [];

  await createPrinter(sharedFiles).sharePdf?.(PRINTABLE);

  expect(sharedFiles).toEqual([
    {
      fileName: 'Declaração.pdf',
      contentType: 'application/pdf',
      content: Buffer.from('%PDF'),
    },
  ]);
});

test('sharing leaves no temporary file', async () => {
  await createPrinter().sharePdf?.(PRINTABLE);

  expect(mockFiles.size).toBe(0);
});
