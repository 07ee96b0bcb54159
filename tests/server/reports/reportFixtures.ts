import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { ReportPayload } from '../../../core/api/reportSchemas';

/** Has a new `id` and a new `installId`. */
export function createReportPayloadFixture(): ReportPayload {
  return {
    id: randomUUID(),
    installId: randomUUID(),
    seen: true,
    observedAt: '2027-04-12T15:40:00Z',
    latR: 59.91,
    lonR: 10.76,
    shownValue: 40,
    mode: 'estimate',
  };
}

/** `overrides` is untyped, so that a test can send invalid and unknown fields. */
export function postReport(server: FastifyInstance, overrides: object = {}) {
  return server.inject({ method: 'POST', url: '/reports', body: { ...createReportPayloadFixture(), ...overrides } });
}

export function postReportsConcurrently(
  server: FastifyInstance,
  count: number,
  overrides: Partial<ReportPayload> = {},
) {
  return Promise.all(Array.from({ length: count }, () => postReport(server, overrides)));
}
