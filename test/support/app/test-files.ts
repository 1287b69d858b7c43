// msw's responses have Node's streams, which cannot pipe to Expo's polyfill.
import { WritableStream } from 'node:stream/web';
import {
  assertFileSize,
  type FilePicker,
  type PickedFile,
  type SizeLimit,
} from '../../../app/platform/files/file-picker';
import type {
  FileDescription,
  FileSharer,
} from '../../../app/platform/files/file-sharer';

export type RecordedFile = FileDescription & { content: Buffer };

export function createRecordingFileSharer(
  sharedFiles: RecordedFile[],
  viewedFiles: RecordedFile[],
): FileSharer {
  return {
    async shareBytes(file, content) {
      sharedFiles.push({ ...file, content: Buffer.from(content) });
    },
    async viewFile(file, content) {
      viewedFiles.push({ ...file, content: Buffer.from(content) });
    },
    async shareStream(file, writeContent) {
      const chunks: Uint8Array[] = [];
      await writeContent(
        new WritableStream({ write: (chunk) => void chunks.push(chunk) }),
      );
      sharedFiles.push({ ...file, content: Buffer.concat(chunks) });
    },
  };
}

/** Each pick takes the next of `filesToPick`. An empty list means that the user cancels. */
export function createScriptedFilePicker(
  filesToPick: PickedFile[],
): FilePicker {
  const pickNextFile = async (_kind: unknown, limit: SizeLimit) => {
    const file = filesToPick.shift();
    if (file) assertFileSize(file.content.length, limit);
    return file;
  };
  return { pickFile: pickNextFile, pickPhoto: pickNextFile };
}
