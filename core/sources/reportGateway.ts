import type { Calibration, ReportPayload } from '../api/reportSchemas';

export interface ReportGateway {
  /** Rejects with HttpStatusError 400 for an invalid report, and 429 beyond the quota. */
  sendReport: (payload: ReportPayload, signal?: AbortSignal) => Promise<void>;
  fetchCalibration: (signal?: AbortSignal) => Promise<Calibration>;
}
