import type { FastifyInstance } from 'fastify';
import { boardSchema } from '../../core/api/boardSchemas';
import { errorReplySchema } from '../../core/api/commonSchemas';
import type { ServerDependencies } from '../dependencies';
import { createBoardCache } from './boardCache';

export function registerBoardRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, forecastSource, getNowMs } = dependencies;
  const boardCache = createBoardCache(database);

  server.get(
    '/board',
    {
      schema: {
        summary: 'Up to 50 places with the highest rainbow values on Earth at this minute',
        response: { 200: boardSchema, 503: errorReplySchema },
      },
    },
    async (_request, reply) => {
      const board = await boardCache.getBoard(getNowMs());
      if (!board) return reply.status(503).send({ message: 'The board has no values for the current hour' });
      return { ...board, attribution: forecastSource.attribution };
    },
  );
}
