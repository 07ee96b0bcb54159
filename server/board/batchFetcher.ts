import timers from 'node:timers/promises';
import {
  ForecastSourceError,
  type ForecastRequest,
  type ForecastSource,
  type LocationForecast,
} from '../../core/sources/forecastSource';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { runWithTimeout } from '../../core/time/runWithTimeout';

const BATCH_TIMEOUT_MS = 20 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 5;

/** Enough for a per-minute quota. A longer delay leaves the remaining cells to a later refresh. */
const MAX_RETRY_AFTER_MS = 2 * MINUTE_MS;

export type FetchBatch = (request: Omit<ForecastRequest, 'signal'>) => Promise<LocationForecast[]>;

/**
 * Wraps one upstream route for one refresh. A Retry-After pauses every caller, and the request is then repeated.
 * After one above MAX_RETRY_AFTER_MS, or MAX_ATTEMPT_COUNT for one request, every call rejects without a request.
 */
export function createBatchFetcher(
  fetchForecasts: ForecastSource['fetchEnsemble'],
  abortSignal: AbortSignal,
): FetchBatch {
  const pendingDelays = new Set<Promise<void>>();
  let quotaError: ForecastSourceError | null = null;

  function pauseRequests(delayMs: number): void {
    const delay = timers
      .setTimeout<void>(delayMs, undefined, { signal: abortSignal })
      .finally(() => pendingDelays.delete(delay));
    pendingDelays.add(delay);
  }

  return async (request) => {
    for (let attemptCount = 1; ; attemptCount++) {
      while (pendingDelays.size > 0) await Promise.all(pendingDelays);
      abortSignal.throwIfAborted();
      if (quotaError) throw quotaError;
      try {
        return await runWithTimeout(BATCH_TIMEOUT_MS, (signal) => fetchForecasts({ ...request, signal }), abortSignal);
      } catch (error) {
        if (!(error instanceof ForecastSourceError) || error.retryAfterMs === null) throw error;
        if (error.retryAfterMs > MAX_RETRY_AFTER_MS || attemptCount === MAX_ATTEMPT_COUNT) quotaError = error;
        else pauseRequests(error.retryAfterMs);
      }
    }
  };
}
