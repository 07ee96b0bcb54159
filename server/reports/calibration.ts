import { sql } from 'kysely';
import type { Calibration } from '../../core/api/reportSchemas';
import { formatIsoTime } from '../../core/time/durations';
import type { Database } from '../database/connectDatabase';
import { computeReliability, type ValueCounts } from './computeReliability';

/**
 * Counts one report per install, location and UTC hour. A value is the chance of a rainbow within its hour,
 * so a sighting takes precedence over "not seen", and then the latest observation does.
 */
async function countReportsByValue(database: Database): Promise<ValueCounts[]> {
  const { rows } = await sql<ValueCounts>`
    with counted_reports as (
      select distinct on (install_id, lat_r, lon_r, observed_hour)
        mode, shown_value, seen, date_trunc('hour', observed_at at time zone 'UTC') as observed_hour
      from reports
      order by install_id, lat_r, lon_r, observed_hour, seen desc, observed_at desc, id
    )
    select mode, shown_value, count(*)::integer as report_count, count(*) filter (where seen)::integer as seen_count
    from counted_reports
    group by mode, shown_value
  `.execute(database);
  return rows;
}

/** Recomputes the reliability table from all reports, and replaces the stored one. */
export async function refreshCalibration(database: Database, nowMs: number): Promise<void> {
  const { bands, brierScore } = computeReliability(await countReportsByValue(database));
  const row = { computedAt: new Date(nowMs), brierScore, bands: JSON.stringify(bands) };
  await database
    .insertInto('calibration')
    .values(row)
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet(row))
    .execute();
}

export async function getCalibration(database: Database): Promise<Calibration> {
  const row = await database.selectFrom('calibration').select(['computedAt', 'brierScore', 'bands']).executeTakeFirst();
  if (!row) return { computedAt: null, brierScore: null, bands: [] };
  return { ...row, computedAt: formatIsoTime(row.computedAt.getTime()) };
}
