import { sql } from 'kysely';
import { REPORT_QUOTA, REPORT_QUOTA_PERIOD_MS, type ReportPayload } from '../../core/api/reportSchemas';
import { DAY_MS, HOUR_MS } from '../../core/time/durations';
import type { Database } from '../database/connectDatabase';

/** A report can wait in an offline phone's queue, and a phone's clock can be ahead. */
const MAX_OBSERVATION_AGE_MS = 30 * DAY_MS;
const MAX_CLOCK_SKEW_MS = HOUR_MS;

type StoreReportResult =
  { status: 'stored' } | { status: 'observedAtOutOfRange' } | { status: 'quotaExceeded'; retryAfterMs: number };

function isObservedAtInRange(observedAt: Date, nowMs: number): boolean {
  const ageMs = nowMs - observedAt.getTime();
  return ageMs <= MAX_OBSERVATION_AGE_MS && ageMs >= -MAX_CLOCK_SKEW_MS;
}

/** Serializes one install's requests across API instances, until the transaction ends. */
async function lockInstall(transaction: Database, installId: string): Promise<void> {
  // A UUID is case-insensitive, and the hash is not.
  await sql`select pg_advisory_xact_lock(hashtextextended(${installId.toLowerCase()}, 0))`.execute(transaction);
}

async function isReportStored(database: Database, id: string): Promise<boolean> {
  const report = await database.selectFrom('reports').select('id').where('id', '=', id).executeTakeFirst();
  return report !== undefined;
}

/** Returns the time until the install may send another report; 0 when it may now. */
async function getQuotaDelayMs(database: Database, installId: string, nowMs: number): Promise<number> {
  const oldestCountedReport = await database
    .selectFrom('reports')
    .select('receivedAt')
    .where('installId', '=', installId)
    .orderBy('receivedAt', 'desc')
    .offset(REPORT_QUOTA - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldestCountedReport) return 0;
  return Math.max(0, oldestCountedReport.receivedAt.getTime() + REPORT_QUOTA_PERIOD_MS - nowMs);
}

/** A repeated `id` counts as stored before any other rule applies, so a retry after a lost reply always succeeds. */
export function storeReport(database: Database, report: ReportPayload, nowMs: number): Promise<StoreReportResult> {
  return database.transaction().execute(async (transaction): Promise<StoreReportResult> => {
    await lockInstall(transaction, report.installId);
    if (await isReportStored(transaction, report.id)) return { status: 'stored' };

    const observedAt = new Date(report.observedAt);
    if (!isObservedAtInRange(observedAt, nowMs)) return { status: 'observedAtOutOfRange' };

    const retryAfterMs = await getQuotaDelayMs(transaction, report.installId, nowMs);
    if (retryAfterMs > 0) return { status: 'quotaExceeded', retryAfterMs };

    await transaction
      .insertInto('reports')
      .values({ ...report, observedAt, receivedAt: new Date(nowMs) })
      // The lock does not cover the same `id` under another `installId`.
      .onConflict((conflict) => conflict.column('id').doNothing())
      .execute();
    return { status: 'stored' };
  });
}
