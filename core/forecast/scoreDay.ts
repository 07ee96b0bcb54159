import { CENTER_POINT_INDEX, findSunwardPointIndex } from '../geo/areaPoints';
import type { LocationForecast } from '../sources/forecastSource';
import type { TimelineDay } from './readingTimeline';
import type { Score, ScoreInput } from './scoring';

/** Indexed by hour, then by area point. Null where data is missing. */
export type DayScores = (Score | null)[][];

/**
 * Scores the nine points for every hour of a day, so that the whole day has one mode.
 * Returns null when the centre has no data for a low-sun hour, or for any hour at all.
 */
export function scoreDay(
  day: TimelineDay,
  areaForecasts: LocationForecast[],
  scorePoint: (input: ScoreInput) => Score | null,
): DayScores | null {
  const dayScores = day.hours.map(({ startMs, sun }) =>
    areaForecasts.map((forecast, pointIndex) => {
      const sunwardForecast = areaForecasts[findSunwardPointIndex(pointIndex, sun.azimuth)];
      return sunwardForecast ? scorePoint({ hourStartMs: startMs, sun, forecast, sunwardForecast }) : null;
    }),
  );

  const hasDataByHour = dayScores.map((pointScores) => Boolean(pointScores[CENTER_POINT_INDEX]));
  const coversLowSun = day.hours.every(({ sun }, hourIndex) => !sun.lowSunRange || hasDataByHour[hourIndex]);
  return coversLowSun && hasDataByHour.includes(true) ? dayScores : null;
}
