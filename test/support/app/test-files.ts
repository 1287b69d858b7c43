import type {
  FileDescription,
  FileSharer,
} from '../../../app/platform/files/file-sharer';

export type RecordedFile = FileDescription & { content: Buffer };

/** Appends each shared file to `sharedFiles`. */
export function createRecordingFileSharer(
  sharedFiles: RecordedFile[],
): FileSharer {
  return {
    async shareBytes(file, content) {
      sharedFiles.push({ ...file, content: Buffer.from(content) });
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
