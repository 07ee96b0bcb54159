import { CENTER_POINT_INDEX, findSunwardPointIndex } from '../geo/areaPoints';
import type { LocationForecast } from '../sources/forecastSource';
import type { TimelineDay } from './readingTimeline';
import { MISSING_SCORE, type Score, type ScoreInput } from './scoring';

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

  const centerScores = dayScores.map((pointScores) => pointScores[CENTER_POINT_INDEX]);
  const mode = centerScores.find(Boolean)?.mode;
  const coversLowSun = day.hours.every(({ sun }, hourIndex) => !sun.lowSunRange || centerScores[hourIndex]);
  if (!mode || !coversLowSun) return null;

  // An hour without low sun is 0 in any weather, so it keeps the day's mode even where its data is missing.
  const zeroScore: Score = { ...MISSING_SCORE, mode, value: 0 };
  return dayScores.map((pointScores, hourIndex) =>
    day.hours[hourIndex]?.sun.lowSunRange ? pointScores : pointScores.map((score) => score ?? zeroScore),
  );
}
