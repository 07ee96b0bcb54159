import { sql, type RawBuilder } from 'kysely';
import { findAlertWindows } from '../../core/alerts/findAlertWindows';
import type { AlertForecast } from '../../core/api/alertSchemas';
import type { Reading, ReadingLocation } from '../../core/api/readingSchemas';
import { floorToHour, formatIsoTime } from '../../core/time/durations';
import type { Database } from '../database/connectDatabase';

/** Matches a row aliased `forecast` to a row aliased `subscription`. */
const HAS_EQUAL_INPUTS = sql<boolean>`
  (forecast.lat, forecast.lon, forecast.time_zone, forecast.threshold) =
  (subscription.lat, subscription.lon, subscription.time_zone, subscription.threshold)
`;

/** True unless the left-joined `forecast` was fetched in the UTC hour of `nowMs`. */
function isForecastStale(nowMs: number): RawBuilder<boolean> {
  return sql`(forecast.fetched_at is null or forecast.fetched_at < ${new Date(floorToHour(nowMs))})`;
}

/** Omits each subscription whose current inputs the job has not processed. */
export async function listAlertForecasts(database: Database, tokenHash: Buffer): Promise<AlertForecast[]> {
  const rows = await database
    .selectFrom('alertSubscriptions as subscription')
    .innerJoin('alertForecasts as forecast', (join) => join.on(HAS_EQUAL_INPUTS))
    .select(['placeId', 'forecast.lat', 'forecast.lon', 'forecast.threshold', 'fetchedAt', 'utcOffsets', 'windows'])
    .where('tokenHash', '=', tokenHash)
    // An older forecast would reveal that another token subscribes to the same location.
    .whereRef('fetchedAt', '>=', sql`date_trunc('second', subscription.updated_at)`)
    .orderBy('placeId')
    .execute();
  return rows.map((row) => ({ ...row, fetchedAt: formatIsoTime(row.fetchedAt.getTime()) }));
}

/** Lists the distinct subscribed locations that have a stale forecast, least recently fetched first. */
export function listStaleLocations(database: Database, nowMs: number): Promise<ReadingLocation[]> {
  const locationColumns = ['subscription.lat', 'subscription.lon', 'subscription.timeZone'] as const;
  return database
    .selectFrom('alertSubscriptions as subscription')
    .leftJoin('alertForecasts as forecast', (join) => join.on(HAS_EQUAL_INPUTS))
    .select(locationColumns)
    .where(isForecastStale(nowMs))
    .groupBy(locationColumns)
    .orderBy(sql`min(forecast.fetched_at) nulls first`)
    .execute();
}

/** Lists the distinct subscribed thresholds at a location that have a stale forecast. */
export async function listStaleThresholds(
  database: Database,
  { lat, lon, timeZone }: ReadingLocation,
  nowMs: number,
): Promise<number[]> {
  const rows = await database
    .selectFrom('alertSubscriptions as subscription')
    .leftJoin('alertForecasts as forecast', (join) => join.on(HAS_EQUAL_INPUTS))
    .select('subscription.threshold')
    .distinct()
    .where('subscription.lat', '=', lat)
    .where('subscription.lon', '=', lon)
    .where('subscription.timeZone', '=', timeZone)
    .where(isForecastStale(nowMs))
    .execute();
  return rows.map(({ threshold }) => threshold);
}

/** Replaces the windows at the reading's location for each of `thresholds`, which must not be empty. */
export async function storeAlertForecasts(database: Database, reading: Reading, thresholds: number[]): Promise<void> {
  const rows = thresholds.map((threshold) => ({
    lat: reading.lat,
    lon: reading.lon,
    timeZone: reading.timeZone,
    threshold,
    fetchedAt: new Date(reading.fetchedAt),
    utcOffsets: JSON.stringify(reading.utcOffsets),
    windows: JSON.stringify(findAlertWindows(reading, threshold)),
  }));
  await database
    .insertInto('alertForecasts')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['lat', 'lon', 'timeZone', 'threshold']).doUpdateSet((builder) => ({
        fetchedAt: builder.ref('excluded.fetchedAt'),
        utcOffsets: builder.ref('excluded.utcOffsets'),
        windows: builder.ref('excluded.windows'),
      })),
    )
    .execute();
}

/** Deletes the forecasts, and with them the coordinates, that no subscription matches. */
export async function deleteUnreferencedForecasts(database: Database): Promise<void> {
  await sql`
    delete from alert_forecasts as forecast
    where not exists (select from alert_subscriptions as subscription where ${HAS_EQUAL_INPUTS})
  `.execute(database);
}
