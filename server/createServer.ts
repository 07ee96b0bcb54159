import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '../package.json';
import { registerAlertRoutes } from './alerts/alertRoutes';
import { registerBoardRoutes } from './board/boardRoutes';
import type { ServerDependencies } from './dependencies';
import { handleError } from './handleError';
import { registerHealthRoutes } from './healthRoutes';
import { registerPlaceRoutes } from './places/placeRoutes';
import { registerReadingRoutes } from './readings/readingRoutes';
import { registerReportRoutes } from './reports/reportRoutes';
import { registerTileRoutes } from './tiles/tileRoutes';

/** The largest real body, a report, is about 250 bytes. */
const MAX_BODY_BYTES = 4096;

/** Fastify's own request log contains the URL and the client's address; this one has the route template only. */
class RouteLogController extends LogController {
  override requestCompleted(err: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const { log, method, routeOptions } = request;
    const fields = { method, route: routeOptions.url, statusCode: reply.statusCode };
    log.info({ ...fields, durationMs: Math.round(reply.elapsedTime), err: err ?? undefined }, 'Request completed');
  }

  override headersAlreadySent(err: Error, { log, routeOptions }: FastifyRequest): void {
    log.warn({ err, route: routeOptions.url }, 'Headers were already sent');
  }
}

/** `server.close()` would otherwise wait out the 72 s keep-alive timeout of each connection that was in use. */
function endKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { settings } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance,
    logController: new RouteLogController({ disableRequestLogging: true }),
    // Log lines carry no request id, so no request needs a child logger.
    childLoggerFactory: (logger) => logger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  endKeepAliveOnClose(server);
  // Places and searches must not outlast "Clear all data" in the phone's HTTP cache. Tiles override this.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  await server.register(rateLimit, { max: settings.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await server.register(swagger, {
    openapi: {
      info: { title: 'Sunshower API', version },
      components: { securitySchemes: { alertToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  server.setNotFoundHandler({ preHandler: server.rateLimit() }, (_request, reply) =>
    reply.status(404).send({ message: 'Route not found' }),
  );
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
  registerHealthRoutes(server, dependencies);
  registerReadingRoutes(server, dependencies);
  registerPlaceRoutes(server, dependencies);
  registerTileRoutes(server, dependencies);
  registerAlertRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  registerBoardRoutes(server, dependencies);
  return server;
}
