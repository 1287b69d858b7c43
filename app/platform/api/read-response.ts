import {
  commonProblems,
  type Endpoint,
  problemSchema,
} from '@tender-finder/domain/api';
import { ApiError } from './errors';

export async function readApiError(
  endpoint: Endpoint,
  response: Response,
): Promise<ApiError> {
  const body = problemSchema.safeParse(
    await response.json().catch(() => null),
  ).data;
  // A proxy or a captive portal answered, so the status says nothing about us.
  if (!body)
    return new ApiError(
      commonProblems.unavailable,
      `Status ${response.status} without a problem body`,
    );

  const knownProblems = [
    ...(endpoint.problems ?? []),
    endpoint.upload?.tooLargeProblem,
    ...Object.values(commonProblems),
  ];
  const { message } =
    knownProblems.find((problem) => problem?.code === body.code) ??
    commonProblems.internalError;
  return new ApiError(
    { code: body.code, status: body.status, message },
    body.detail,
  );
}

/**
 * On Android, expo/fetch's `arrayBuffer` resolves with the bytes received so
 * far when the connection drops. Only the body's stream reports the failure.
 */
async function readBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  while (reader) {
    const { done, value } = await reader.read();
    if (done) break;
    chunks.push(value);
  }

  const bytes = new Uint8Array(
    chunks.reduce((sum, { length }) => sum + length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function readResult(
  endpoint: Endpoint,
  response: Response,
  destination: WritableStream<Uint8Array> | undefined,
): Promise<unknown> {
  if (destination) {
    await response.body?.pipeTo(destination);
    return new Uint8Array();
  }
  if (endpoint.download) return readBytes(response);
  return endpoint.response ? response.json() : undefined;
}
