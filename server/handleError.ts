import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ForecastSourceError } from '../core/sources/forecastSource';
import { TimeoutError } from '../core/time/runWithTimeout';
import { isDatabaseUnavailable } from './database/connectDatabase';

/** Replies with `{message}`. A validation message names each invalid field. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const messages = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
    return reply.status(400).send({ message: messages.join('; ') });
  }
  if (error instanceof TimeoutError) return reply.status(504).send({ message: 'Forecast source timed out' });
  if (error instanceof ForecastSourceError) return reply.status(502).send({ message: 'Forecast source failed' });
  if (error.statusCode && error.statusCode < 500) {
    return reply.status(error.statusCode).send({ message: error.message });
  }

  request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (isDatabaseUnavailable(error)) return reply.status(503).send({ message: 'Database is unavailable' });
  return reply.status(500).send({ message: 'Internal server error' });
}
