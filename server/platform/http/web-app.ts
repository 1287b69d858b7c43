import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Every screen has a URL, and all of them load the same page. */
export function isScreenRequest(request: FastifyRequest): boolean {
  return (
    request.method === 'GET' &&
    !request.url.startsWith('/v1/') &&
    (request.headers.accept ?? '').includes('text/html')
  );
}

export async function registerWebApp(
  fastify: FastifyInstance,
  directory: string,
): Promise<void> {
  await fastify.register(fastifyStatic, {
    root: directory,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'Cache-Control',
        CONTENT_HASH.test(path)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
}
