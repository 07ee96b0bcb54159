import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { pingDatabase } from './database/connectDatabase';
import type { ServerDependencies } from './dependencies';

const healthSchema = z.object({ database: z.enum(['up', 'down']) });

export function registerHealthRoutes(server: FastifyInstance, { database }: ServerDependencies): void {
  // The status stays 200 without PostgreSQL, so that a load balancer keeps routing requests for readings.
  server.get('/health', { schema: { summary: 'Readiness', response: { 200: healthSchema } } }, () =>
    pingDatabase(database).then(
      () => ({ database: 'up' }),
      () => ({ database: 'down' }),
    ),
  );
}
