import type { Reading, ReadingLocation } from '../api/readingSchemas';
import { getAreaLocations } from '../geo/areaPoints';
import { ForecastSourceError, type ForecastSource, type LocationForecast } from '../sources/forecastSource';
import { SECOND_MS } from '../time/durations';
import { runWithTimeout, TimeoutError } from '../time/runWithTimeout';
import { buildReading } from './buildReading';
import { createReadingTimeline } from './readingTimeline';
import { scoreDay } from './scoreDay';
import { scoreConditions, scoreEstimate } from './scoring';

// Together these stay below the phone's REQUEST_TIMEOUT_MS.
const ENSEMBLE_TIMEOUT_MS = 6 * SECOND_MS;
const DETERMINISTIC_TIMEOUT_MS = 3 * SECOND_MS;

export type ForecastFailure = ForecastSourceError | TimeoutError;

export function isForecastFailure(error: unknown): error is ForecastFailure {
  return error instanceof ForecastSourceError || error instanceof TimeoutError;
}

interface LoadReadingOptions {
  source: ForecastSource;
  location: ReadingLocation;
  nowMs: number;
  /** Called for each failed upstream request, also when the fallback succeeds. */
  onFailure?: (failure: ForecastFailure) => void;
}

/**
 * Scores each day from the ensemble, and the remaining days from the deterministic forecast.
 * Rejects with a ForecastFailure when no day can be scored.
 */
export async function loadReading({ source, location, nowMs, onFailure }: LoadReadingOptions): Promise<Reading> {
  const timeline = createReadingTimeline(location, nowMs);
  const request = { locations: getAreaLocations(location), startMs: timeline.startMs, endMs: timeline.endMs };
  const failures: ForecastFailure[] = [];

  async function fetchArea(
    fetchForecasts: ForecastSource['fetchEnsemble'],
    timeoutMs: number,
  ): Promise<LocationForecast[]> {
    try {
      return await runWithTimeout(timeoutMs, (signal) => fetchForecasts({ ...request, signal }));
    } catch (error) {
      if (!isForecastFailure(error)) throw error;
      failures.push(error);
      onFailure?.(error);
      return [];
    }
  }

  const ensemble = await fetchArea(source.fetchEnsemble, ENSEMBLE_TIMEOUT_MS);
  const estimates = timeline.days.map((day) => scoreDay(day, ensemble, scoreEstimate));
  const needsFallback = estimates.includes(null);
  const deterministic = needsFallback ? await fetchArea(source.fetchDeterministic, DETERMINISTIC_TIMEOUT_MS) : [];
  const scoresByDay = timeline.days.map(
    (day, dayIndex) => estimates[dayIndex] ?? scoreDay(day, deterministic, scoreConditions),
  );

  if (scoresByDay.every((dayScores) => dayScores === null)) {
    throw failures.at(-1) ?? new ForecastSourceError('Forecast source returned no usable values');
  }
  return buildReading({ location, nowMs, attribution: source.attribution, timeline, scoresByDay });
}
