import { shareAsync } from 'expo-sharing';
import { createExportFile } from './export-directory';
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
};
