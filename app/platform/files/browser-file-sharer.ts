import { MINUTE_MS } from '@tender-finder/domain/time';
import type { FileDescription, FileSharer } from './file-sharer';

// Browsers give no event for the end of a download or of a viewer tab.
const OBJECT_URL_LIFETIME_MS = 10 * MINUTE_MS;

function createTemporaryUrl(content: BlobPart, contentType: string): string {
  const url = URL.createObjectURL(new Blob([content], { type: contentType }));
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

function downloadFile(
  { fileName, contentType }: FileDescription,
  content: BlobPart,
): void {
  const link = document.createElement('a');
  link.href = createTemporaryUrl(content, contentType);
  link.download = fileName;
  link.click();
}

export const browserFileSharer: FileSharer = {
  shareBytes: (file, content) => Promise.resolve(downloadFile(file, content)),
  async shareStream(file, writeContent) {
    const { readable, writable } = new TransformStream<Uint8Array>();
    const [content] = await Promise.all([
      new Response(readable).blob(),
      writeContent(writable),
    ]);
    downloadFile(file, content);
  },
  viewFile(file, content) {
    // After a slow download, the pop-up blocker refuses the tab.
    const tab = window.open(createTemporaryUrl(content, file.contentType));
    if (!tab) downloadFile(file, content);
    return Promise.resolve();
  },
};
