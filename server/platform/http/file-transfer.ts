import { Readable } from 'node:stream';
import { commonProblems, type Endpoint } from '@tender-finder/domain/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ProblemError } from './problem-error';
import type { Download } from './route';

type UploadLimit = NonNullable<Endpoint['upload']>;

function assertWithinLimit(
  byteCount: number,
  { maxBytes, tooLargeProblem }: UploadLimit,
): void {
  if (byteCount > maxBytes) {
    throw new ProblemError(
      tooLargeProblem,
      `The request body exceeds ${maxBytes} bytes`,
    );
  }
}

async function* readChunks(
  request: FastifyRequest,
  limit: UploadLimit,
): AsyncGenerator<Buffer> {
  // The socket stays open after a refusal so that the client gets the reply.
  const chunks: AsyncIterable<Buffer> = request.raw.iterator({
    destroyOnReturn: false,
  });
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      assertWithinLimit(byteCount, limit);
      yield chunk;
    }
  } catch (error) {
    if (!request.raw.errored) throw error;
    throw new ProblemError(
      commonProblems.invalidRequest,
      `The upload was aborted after ${byteCount} bytes`,
    );
  } finally {
    // Node discards only a body that was never read. The rest of this one would
    // block the connection, and with it a graceful shutdown.
    request.raw.resume();
  }
}

/** Streams the request body, failing with a `ProblemError` past the limit. */
export function openUpload(
  request: FastifyRequest,
  limit: UploadLimit,
): Readable {
  assertWithinLimit(Number(request.headers['content-length'] ?? 0), limit);
  return Readable.from(readChunks(request, limit), { objectMode: false });
}

/** RFC 8187 encoding, which is stricter than `encodeURIComponent`. */
function encodeHeaderValue(value: string): string {
  return encodeURIComponent(value).replace(
    /['()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}

export function sendDownload(
  reply: FastifyReply,
  { content, contentType, fileName }: Download,
): FastifyReply {
  if (fileName !== undefined) {
    reply.header(
      'Content-Disposition',
      `attachment; filename*=UTF-8''${encodeHeaderValue(fileName)}`,
    );
  }
  return reply.type(contentType).send(content);
}
