import type { Generated, JSONColumnType } from 'kysely';
import type { CalibrationBand, ReportPayload } from '../../core/api/reportSchemas';

interface ReportRow extends Omit<ReportPayload, 'observedAt'> {
  observedAt: Date;
  receivedAt: Date;
}

interface CalibrationRow {
  /** The primary key. It is always true, which limits the table to one row. */
  isSingleton: Generated<boolean>;
  computedAt: Date;
  brierScore: number | null;
  bands: JSONColumnType<CalibrationBand[]>;
}

export interface ReportTables {
  reports: ReportRow;
  calibration: CalibrationRow;
}
