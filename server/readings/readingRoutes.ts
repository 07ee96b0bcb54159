import type { FastifyInstance } from 'fastify';
import { gunzipSync } from 'node:zlib';
import { errorReplySchema } from '../../core/api/commonSchemas';
import { readingQuerySchema, readingSchema, type ReadingLocation } from '../../core/api/readingSchemas';
import { roundCoordinates } from '../../core/geo/coordinates';
import type { ServerDependencies } from '../dependencies';

/** Matches an Accept-Encoding that lists gzip with a weight above 0. */
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=[0.]+\s*(,|$))/i;

export function registerReadingRoutes(server: FastifyInstance, { readingCache }: ServerDependencies): void {
  server.get<{ Querystring: ReadingLocation }>(
    '/readings',
    {
      // The cached body is already compressed.
      compress: false,
      schema: {
        summary: 'Hourly rainbow values for seven days at a location and eight points around it',
        querystring: readingQuerySchema,
        response: { 200: readingSchema, 400: errorReplySchema, 502: errorReplySchema, 504: errorReplySchema },
      },
    },
    async ({ query, headers }, reply) => {
      const body = await readingCache.getGzippedReading({ ...roundCoordinates(query), timeZone: query.timeZone });
      reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
      if (!ACCEPTS_GZIP_PATTERN.test(headers['accept-encoding'] ?? '')) return gunzipSync(body);
      reply.header('content-encoding', 'gzip');
      return body;
    },
  );
}
