import {
  errorCodes,
  isErrorWithCode,
  viewDocument,
} from '@react-native-documents/viewer';
import { shareAsync } from 'expo-sharing';
import { UserFacingError } from '../api/errors';
import { clearExportDirectory, createExportFile } from './export-directory';
import type { FileSharer } from './file-sharer';

export const phoneFileSharer: FileSharer = {
  async shareBytes({ fileName, contentType }, content) {
    const file = createExportFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType: contentType });
  },
  async shareStream({ fileName, contentType }, writeContent) {
    const file = createExportFile(fileName);
    try {
      await writeContent(file.writableStream());
    } catch (error) {
      file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType: contentType });
  },
  async viewFile({ fileName, contentType }, content) {
    const file = createExportFile(fileName);
    file.write(content);
    try {
      await viewDocument({ uri: file.uri, mimeType: contentType });
    } catch (error) {
      const isViewerMissing =
        isErrorWithCode(error) &&
        error.code === errorCodes.UNABLE_TO_OPEN_FILE_TYPE;
      if (!isViewerMissing) throw error;
      throw new UserFacingError(
        `No installed app opens ${contentType}`,
        'Nenhum aplicativo deste aparelho abre este arquivo.',
      );
    }
  },
  eraseCopies: clearExportDirectory,
};
