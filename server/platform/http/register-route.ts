import { type Endpoint, problemSchema } from '@tender-finder/domain/api';
import { SECOND_MS } from '@tender-finder/domain/time';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { type AccessChecks, checkAccess, type GrantedAccess } from './access';
import { openUpload, sendDownload } from './file-transfer';
import type { Download, Route } from './route';

const HANDLER_TIMEOUT_MS = 30 * SECOND_MS;

function describeEndpoint({
  access,
  requiresSubscription,
  allowsExpiredPlan,
  upload,
  problems = [],
}: Endpoint): string {
  return [
    `Access: ${access}${requiresSubscription ? ', with a subscription' : ''}.`,
    ...(allowsExpiredPlan ? ['The subscription may have expired.'] : []),
    ...(upload ? [`Body: the file's bytes, at most ${upload.maxBytes}.`] : []),
    ...problems.map(({ status, code }) => `Problem: ${status} \`${code}\`.`),
  ].join(' ');
}

function buildSuccessResponse({ response, download }: Endpoint): object {
  if (response) return { 200: response };
  if (download) return { 200: z.string().meta({ format: 'binary' }) };
  return { 204: z.undefined() };
}

function buildSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: describeEndpoint(endpoint),
    security: endpoint.access === 'public' ? [] : [{ accessToken: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { ...buildSuccessResponse(endpoint), default: problemSchema },
  };
}

/** A blank parameter, as in `?q=&limit=`, means the same as an absent one. */
function omitBlankParameters(query: object): object {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

export function registerRoute(
  fastify: FastifyInstance,
  checks: AccessChecks,
  route: Route,
): void {
  const { endpoint } = route;
  const accessByRequest = new WeakMap<FastifyRequest, GrantedAccess>();

  fastify.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: buildSchema(endpoint),
    bodyLimit: endpoint.maxBodyBytes,
    // A file transfer lasts as long as the client's connection needs.
    handlerTimeout:
      endpoint.upload || endpoint.download ? undefined : HANDLER_TIMEOUT_MS,
    // Access is checked before the body is read or validated.
    async onRequest(request, reply) {
      reply.header('Cache-Control', 'no-store');
      accessByRequest.set(
        request,
        await checkAccess(checks, endpoint, request),
      );
    },
    preValidation(request, _reply, done) {
      request.query = omitBlankParameters(request.query as object);
      done();
    },
    async handler(request, reply) {
      const output = await route.handle({
        ...accessByRequest.get(request),
        params: request.params,
        query: request.query,
        body: request.body,
        upload: endpoint.upload && openUpload(request, endpoint.upload),
        request,
        reply,
      });
      if (endpoint.download) return sendDownload(reply, output as Download);
      return reply.code(endpoint.response ? 200 : 204).send(output);
    },
  });
}
