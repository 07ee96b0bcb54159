import { z } from 'zod';
import { ForecastSourceError, type HourlySeries, type LocationForecast } from '../../core/sources/forecastSource';
import { HOUR_MS, SECOND_MS } from '../../core/time/durations';

// z.array() would copy each of the 180,000 values of a reply, at several times the cost of parsing them.
const seriesSchema = z.custom<HourlySeries>(
  (series) => Array.isArray(series) && series.every((value) => typeof value === 'number' || value === null),
);
const locationSchema = z.object({ hourly: z.record(z.string(), seriesSchema) });

const PRECIPITATION_KEY_PATTERN = /^precipitation(_member\d+)?$/;

function parseLocation(locationReply: unknown): LocationForecast {
  const result = locationSchema.safeParse(locationReply);
  if (!result.success) throw new ForecastSourceError('Forecast reply field "hourly" is not a set of numeric series');
  const { hourly } = result.data;

  const times = hourly.time ?? [];
  const startMs = (times[0] ?? NaN) * SECOND_MS;
  if (times.length === 0 || times.some((seconds, index) => seconds !== (startMs + index * HOUR_MS) / SECOND_MS)) {
    throw new ForecastSourceError('Forecast reply field "hourly.time" is not a series of consecutive hours');
  }

  const memberSuffixes = Object.keys(hourly)
    .filter((key) => PRECIPITATION_KEY_PATTERN.test(key))
    .map((key) => key.slice('precipitation'.length));
  return {
    startMs,
    members: memberSuffixes.map((suffix) => ({
      precipitationMm: hourly[`precipitation${suffix}`] ?? [],
      cloudCoverPercent: hourly[`cloud_cover${suffix}`] ?? [],
      temperatureCelsius: hourly[`temperature_2m${suffix}`] ?? [],
    })),
  };
}

/** The reply is an object for one location, and an array in request order for several. */
export function parseForecastReply(reply: unknown, expectedLocationCount: number): LocationForecast[] {
  const locationReplies: unknown[] = Array.isArray(reply) ? reply : [reply];
  if (locationReplies.length !== expectedLocationCount) {
    throw new ForecastSourceError(
      `Forecast reply has ${locationReplies.length} locations, expected ${expectedLocationCount}`,
    );
  }
  return locationReplies.map(parseLocation);
}
