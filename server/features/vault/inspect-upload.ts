import {
  type ContentType,
  detectContentType,
  FILE_HEADER_BYTES,
  type FileDetails,
  vaultProblems,
} from '@tender-finder/domain/vault';
import { ProblemError } from '../../platform/http';

export interface InspectedUpload {
  /** The same bytes. Iteration throws as soon as the header shows another type. */
  content: AsyncIterable<Buffer>;
  /** Valid once `content` has been consumed. */
  getDetails: () => FileDetails;
}

function requireContentType(header: Buffer): ContentType {
  const contentType = detectContentType(header);
  if (!contentType)
    throw new ProblemError(
      vaultProblems.unsupportedFileType,
      'The body has no PDF, JPEG or PNG signature',
    );
  return contentType;
}

export function inspectUpload(upload: AsyncIterable<Buffer>): InspectedUpload {
  let header = Buffer.alloc(0);
  let sizeBytes = 0;

  async function* readChunks(): AsyncGenerator<Buffer> {
    for await (const chunk of upload) {
      if (header.length < FILE_HEADER_BYTES) {
        header = Buffer.concat([header, chunk.subarray(0, FILE_HEADER_BYTES)]);
        if (header.length >= FILE_HEADER_BYTES) requireContentType(header);
      }
      sizeBytes += chunk.length;
      yield chunk;
    }
    requireContentType(header);
  }

  return {
    content: readChunks(),
    getDetails: () => ({ contentType: requireContentType(header), sizeBytes }),
  };
}
