import { PAGE_LAYOUT } from '@tender-finder/domain/printing';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { FileSharer } from '../files/file-sharer';
import type { Printer } from './printer';

const { width, height, margin } = PAGE_LAYOUT;

// expo-print defaults to US Letter. iOS reads `margins`; Android reads `@page`.
const PAGE_OPTIONS = {
  width,
  height,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
};

/** iOS rejects with this code when the user dismisses the print dialog. */
function isPrintCancelled(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_PRINT_INCOMPLETE'
  );
}

export function createPhonePrinter(fileSharer: FileSharer): Printer {
  return {
    async print({ html }) {
      try {
        await printAsync({ html, ...PAGE_OPTIONS });
      } catch (error) {
        if (!isPrintCancelled(error)) throw error;
      }
    },
    async sharePdf({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
      // expo-print names its file at random, and the recipient would see that name.
      const temporaryFile = new File(uri);
      const content = await temporaryFile.bytes();
      temporaryFile.delete();
      await fileSharer.shareBytes(
        { fileName, contentType: 'application/pdf' },
        content,
      );
    },
  };
}
