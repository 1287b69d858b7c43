import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { LOOPBACK_ADDRESS } from '../../dev/stand-ins/stand-in';

type Mode = 'forward' | 'refuse' | 'hang';
type Direction = 'request' | 'reply';

/** A TCP proxy in front of `targetUrl`. Faults affect only the connections made through it. */
export async function startFaultProxy(targetUrl: string, defaultPort?: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const clients = new Set<Socket>();
  let mode: Mode = 'forward';
  let trigger:
    { direction: Direction; pattern: RegExp; resolve: () => void } | undefined;

  function forwardData(
    source: Socket,
    destination: Socket,
    direction: Direction,
  ) {
    source.on('close', () => destination.destroy());
    source.on('data', (chunk: Buffer) => {
      if (
        trigger?.direction === direction &&
        trigger.pattern.test(chunk.toString('latin1'))
      ) {
        trigger.resolve();
        trigger = undefined;
        source.destroy();
      } else {
        destination.write(chunk);
      }
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client));
    client.on('error', () => client.destroy());
    if (mode === 'refuse') client.resetAndDestroy();
    if (mode !== 'forward') return;
    const upstream = connect({ ...target, noDelay: true });
    upstream.on('error', () => upstream.destroy());
    forwardData(client, upstream, 'request');
    forwardData(upstream, client, 'reply');
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  url.host = `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;

  function dropConnections() {
    for (const client of clients) client.destroy();
  }

  return {
    url: url.href,
    dropConnections,
    /** Applies to new connections. */
    setMode(newMode: Mode) {
      mode = newMode;
    },
    /** Drops the next connection that carries `pattern`, without delivering that data. */
    dropConnectionOn: (direction: Direction, pattern: RegExp) =>
      new Promise<void>((resolve) => {
        trigger = { direction, pattern, resolve };
      }),
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
