import { once } from 'node:events';
import {
  type ClientHttp2Session,
  connect,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';
import { SECOND_MS } from '@tender-finder/domain/time';

const TIMEOUT_MS = 10 * SECOND_MS;

export interface Http2Response {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

interface Http2Client {
  postJson(
    path: string,
    headers: OutgoingHttpHeaders,
    payload: object,
  ): Promise<Http2Response>;
  close: () => void;
}

/** Multiplexes requests on one connection, which is reopened after a GOAWAY or a failure. */
export function createHttp2Client(origin: string): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      // APNs allows a new connection one stream, and then raises the limit.
      currentSession = connect(origin, { peerMaxConcurrentStreams: 1 });
      // Each open request is rejected with the session's error.
      currentSession.on('error', () => undefined);
    }
    return currentSession;
  }

  return {
    async postJson(path, headers, payload) {
      const session = getSession();
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      try {
        const stream = session.request(
          {
            ...headers,
            ':method': 'POST',
            ':path': path,
            'content-type': 'application/json',
          },
          { signal },
        );
        // An aborted stream emits its error after `once` has stopped listening.
        stream.on('error', () => undefined);
        stream.end(JSON.stringify(payload));
        const [responseHeaders] = (await once(stream, 'response', {
          signal,
        })) as [IncomingHttpHeaders];
        return {
          status: Number(responseHeaders[':status']),
          headers: responseHeaders,
          body: await text(stream),
        };
      } catch (error) {
        // A connection that a firewall dropped silently would time out forever.
        session.close();
        throw error;
      }
    },
    close: () => currentSession?.destroy(),
  };
}
