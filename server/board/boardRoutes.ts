import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { boardSchema, type Board } from '../../core/api/boardSchemas';
import { errorReplySchema } from '../../core/api/commonSchemas';
import { floorToHour, floorToMinute, formatIsoTime } from '../../core/time/durations';
import type { ServerDependencies } from '../dependencies';
import { getHourVersion, listRankedTowns } from './boardStore';
import { selectBoardEntries } from './selectBoardEntries';

export function registerBoardRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, forecastSource, getNowMs } = dependencies;
  const selectionCache = new LRUCache<string, Pick<Board, 'cellCount' | 'entries'>, number>({
    max: 2,
    // A request in flight still resolves when its entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleSelection, { context: minuteMs }) =>
      selectBoardEntries(await listRankedTowns(database, floorToHour(minuteMs)), minuteMs),
  });

  server.get(
    '/board',
    {
      schema: {
        summary: 'The 50 places on Earth with the highest rainbow values at this minute',
        response: { 200: boardSchema, 503: errorReplySchema },
      },
    },
    async (_request, reply) => {
      const minuteMs = floorToMinute(getNowMs());
      const version = await getHourVersion(database, floorToHour(minuteMs));
      if (!version) return reply.status(503).send({ message: 'The board has no values for the current hour' });

      const selection = await selectionCache.forceFetch(`${minuteMs},${version.revision}`, { context: minuteMs });
      const fetchedAt = formatIsoTime(version.fetchedAt.getTime());
      return { fetchedAt, attribution: forecastSource.attribution, ...selection } satisfies Board;
    },
  );
}
