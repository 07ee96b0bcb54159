import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { errorReplySchema } from '../../core/api/commonSchemas';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../core/geo/webMercator';
import { DAY_MS, SECOND_MS } from '../../core/time/durations';
import type { ServerDependencies } from '../dependencies';
import { THEMES } from './mapStyle';
import { createTileCache, type TileRequest } from './tileCache';
import { TileDataError } from './tileDataFile';

const CACHE_CONTROL = `public, max-age=${(30 * DAY_MS) / SECOND_MS}`;

const indexParameterSchema = z
  .string()
  .regex(/^\d+$/, { error: 'Expected a non-negative integer', abort: true })
  .transform(Number);

const tileParametersSchema = z
  .object({
    theme: z.enum(THEMES),
    z: indexParameterSchema.pipe(z.number().min(MIN_TILE_ZOOM).max(MAX_TILE_ZOOM)),
    x: indexParameterSchema,
    y: indexParameterSchema,
  })
  .superRefine((tile, context) => {
    const maxIndex = 2 ** tile.z - 1;
    for (const axis of ['x', 'y'] as const) {
      if (tile[axis] <= maxIndex) continue;
      context.addIssue({ code: 'custom', path: [axis], message: `Expected at most ${maxIndex} at zoom ${tile.z}` });
    }
  });

const pngReplySchema = { content: { 'image/png': { schema: z.file() } } };

export function registerTileRoutes(server: FastifyInstance, { settings }: ServerDependencies): void {
  const tileCache = createTileCache(settings.TILE_DATA_DIRECTORY);

  server.get<{ Params: TileRequest }>(
    '/tiles/:theme/:z/:x/:y.png',
    {
      schema: {
        summary: 'A 512 px Web Mercator tile with coasts, lakes and towns (© OpenStreetMap contributors, GeoNames)',
        params: tileParametersSchema,
        response: { 200: pngReplySchema, 400: errorReplySchema, 503: errorReplySchema },
      },
    },
    async ({ params, log }, reply) => {
      try {
        const png = await tileCache.getTilePng(params);
        return reply.type('image/png').header('cache-control', CACHE_CONTROL).send(png);
      } catch (error) {
        if (!(error instanceof TileDataError)) throw error;
        log.error({ err: error.cause }, error.message);
        return reply.status(503).send({ message: 'Tile data is unavailable' });
      }
    },
  );
}
