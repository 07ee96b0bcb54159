import type { FastifyInstance } from 'fastify';
import { emptyReplySchema, errorReplySchema } from '../../core/api/commonSchemas';
import { calibrationSchema, REPORT_QUOTA, reportPayloadSchema, type ReportPayload } from '../../core/api/reportSchemas';
import { SECOND_MS } from '../../core/time/durations';
import type { ServerDependencies } from '../dependencies';
import { getCalibration } from './calibration';
import { storeReport } from './storeReport';

export function registerReportRoutes(server: FastifyInstance, { database, getNowMs }: ServerDependencies): void {
  server.post<{ Body: ReportPayload }>(
    '/reports',
    {
      schema: {
        summary: 'Store a Seen or Not seen report',
        description: 'A repeated `id` stores nothing and uses no quota. A 429 carries Retry-After, in seconds.',
        body: reportPayloadSchema,
        response: { 200: emptyReplySchema, 400: errorReplySchema, 429: errorReplySchema },
      },
    },
    async ({ body }, reply) => {
      const result = await storeReport(database, body, getNowMs());
      if (result.status === 'observedAtOutOfRange') {
        return reply.status(400).send({ message: 'observedAt: Expected a time from 30 days ago to 1 hour ahead' });
      }
      if (result.status === 'quotaExceeded') {
        return reply
          .status(429)
          .header('retry-after', Math.ceil(result.retryAfterMs / SECOND_MS))
          .send({ message: `An install can send at most ${REPORT_QUOTA} reports an hour` });
      }
      return {};
    },
  );

  server.get(
    '/calibration',
    {
      schema: {
        summary: 'The share of reports that saw a rainbow, per mode and band of shown value',
        response: { 200: calibrationSchema },
      },
    },
    () => getCalibration(database),
  );
}
