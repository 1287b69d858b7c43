import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { commonProblems } from '@tender-finder/domain/api';
import { MINUTE_MS, SECOND_MS } from '@tender-finder/domain/time';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Metrics } from '../metrics';
import type { AccessChecks } from './access';
import { compileSerializer } from './compile-serializer';
import { handleError, sendProblem } from './error-handler';
import { registerRoute } from './register-route';
import type { Route } from './route';
import { isScreenRequest, registerWebApp } from './web-app';

// Long enough for the largest upload on a slow connection.
const REQUEST_BODY_TIMEOUT_MS = 15 * MINUTE_MS;
// Smaller replies are left to the operator's proxy to compress.
const MIN_COMPRESSED_BYTES = 32 * 1024;
const IDLE_SWEEP_INTERVAL_MS = 100;

export interface HttpOptions {
  /** Addresses and ranges whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  /** Browser origins other than the server's own that may call the API. */
  corsOrigins: string[];
  /** The exported web app. Omit to serve the API alone. */
  webAppDirectory?: string;
}

export interface HttpServerDependencies {
  log: FastifyBaseLogger;
  metrics: Metrics;
  routes: Route[];
  accessChecks: AccessChecks;
}

async function registerPlugins(
  fastify: FastifyInstance,
  { corsOrigins }: HttpOptions,
): Promise<void> {
  await fastify.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'frame-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'blob:'],
        // TLS ends at the operator's proxy, and HSTS already covers upgrades.
        'upgrade-insecure-requests': null,
      },
    },
  });
  await fastify.register(cors, {
    origin: corsOrigins,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await fastify.register(cookie);
  await fastify.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Public Tender Finder API', version: '1' },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: jsonSchemaTransform,
  });
}

async function registerRoutes(
  fastify: FastifyInstance,
  { routes, accessChecks }: HttpServerDependencies,
): Promise<void> {
  for (const route of routes.filter(({ endpoint }) => !endpoint.upload)) {
    registerRoute(fastify, accessChecks, route);
  }
  // Upload routes stream the body themselves, whatever its content type.
  await fastify.register((uploadScope, _options, done) => {
    uploadScope.removeAllContentTypeParsers();
    uploadScope.addContentTypeParser(
      '*',
      (_request, _payload, finishParsing) => {
        finishParsing(null);
      },
    );
    for (const route of routes.filter(({ endpoint }) => endpoint.upload)) {
      registerRoute(uploadScope, accessChecks, route);
    }
    done();
  });
}

/**
 * Closing the server ends only the connections that are idle at that moment.
 * One that is busy would delay the shutdown by its keep-alive timeout.
 */
function closeConnectionsOnShutdown(fastify: FastifyInstance): void {
  fastify.addHook('preClose', (done) => {
    const timer = setInterval(() => {
      fastify.server.closeIdleConnections();
    }, IDLE_SWEEP_INTERVAL_MS).unref();
    fastify.server.once('close', () => {
      clearInterval(timer);
    });
    done();
  });
}

export async function createHttpServer(
  dependencies: HttpServerDependencies,
  options: HttpOptions,
): Promise<FastifyInstance> {
  const fastify = Fastify({
    loggerInstance: dependencies.log,
    // The default request log holds the URL, with the user's search text.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    trustProxy: options.trustedProxies,
    requestTimeout: REQUEST_BODY_TIMEOUT_MS,
  });
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(compileSerializer);
  fastify.setErrorHandler(handleError);
  fastify.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    dependencies.metrics.requestDuration.observe(
      labels,
      reply.elapsedTime / SECOND_MS,
    );
    request.log.info(
      { ...labels, durationMs: Math.round(reply.elapsedTime) },
      'Request completed',
    );
    done();
  });
  closeConnectionsOnShutdown(fastify);

  await registerPlugins(fastify, options);
  await registerRoutes(fastify, dependencies);
  if (options.webAppDirectory)
    await registerWebApp(fastify, options.webAppDirectory);

  fastify.setNotFoundHandler((request, reply) => {
    if (options.webAppDirectory && isScreenRequest(request)) {
      reply.sendFile('index.html');
    } else {
      sendProblem(
        reply,
        commonProblems.notFound,
        'No route matches the method and path',
      );
    }
  });
  return fastify;
}
