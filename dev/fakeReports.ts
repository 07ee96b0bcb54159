import { HttpStatusError } from '../core/api/httpClient';
import {
  REPORT_QUOTA,
  REPORT_QUOTA_PERIOD_MS,
  reportPayloadSchema,
  type Calibration,
  type ReportPayload,
} from '../core/api/reportSchemas';
import type { ReportGateway } from '../core/sources/reportGateway';

export interface FakeReports extends ReportGateway {
  received: { payload: ReportPayload; receivedAtMs: number }[];
  /** The reply of `fetchCalibration`. */
  calibration: Calibration;
}

/** An in-memory POST /reports, with the server's status codes. */
export function createFakeReports(getNowMs: () => number): FakeReports {
  const fake: FakeReports = {
    received: [],
    calibration: { computedAt: null, brierScore: null, bands: [] },
    sendReport(payload) {
      if (!reportPayloadSchema.safeParse(payload).success) return Promise.reject(new HttpStatusError(400));
      if (fake.received.some((report) => report.payload.id === payload.id)) return Promise.resolve();

      const limitingReport = fake.received
        .filter((report) => report.payload.installId === payload.installId)
        .at(-REPORT_QUOTA);
      const retryAfterMs = limitingReport ? limitingReport.receivedAtMs + REPORT_QUOTA_PERIOD_MS - getNowMs() : 0;
      if (retryAfterMs > 0) return Promise.reject(new HttpStatusError(429, retryAfterMs));

      fake.received.push({ payload, receivedAtMs: getNowMs() });
      return Promise.resolve();
    },
    fetchCalibration: () => Promise.resolve(fake.calibration),
  };
  return fake;
}
