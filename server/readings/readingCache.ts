import { LRUCache } from 'lru-cache';
import type { Reading, ReadingLocation } from '../../core/api/readingSchemas';
import { loadReading } from '../../core/forecast/loadReading';
import type { ForecastSource } from '../../core/sources/forecastSource';
import { MINUTE_MS } from '../../core/time/durations';
import { getLocalDate, getLocalDayRange } from '../../core/time/localTime';
import type { Logger } from '../logger';
import { compressReading } from './compressReading';

const ESTIMATE_TTL_MS = 10 * MINUTE_MS;
const FALLBACK_TTL_MS = 2 * MINUTE_MS;

/** About 3,500 readings. */
const MAX_CACHE_BYTES = 16 * 1024 * 1024;

/** Holds readings as gzipped JSON, the form in which phones request them. */
export interface ReadingCache {
  /** Concurrent calls for one location share one upstream request. */
  getGzippedReading: (location: ReadingLocation) => Promise<Buffer>;
  clear: () => void;
}

interface ReadingCacheDependencies {
  forecastSource: ForecastSource;
  getNowMs: () => number;
  logger: Logger;
}

/** An entry also expires at local midnight, when it no longer covers seven days. */
function getTtlMs({ mode, utcOffsets }: Reading, nowMs: number): number {
  const dayEndMs = getLocalDayRange(getLocalDate(nowMs, utcOffsets), utcOffsets).endMs;
  return Math.min(mode === 'estimate' ? ESTIMATE_TTL_MS : FALLBACK_TTL_MS, dayEndMs - nowMs);
}

export function createReadingCache({ forecastSource, getNowMs, logger }: ReadingCacheDependencies): ReadingCache {
  const cache = new LRUCache<string, Buffer, ReadingLocation>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body) => body.byteLength,
    ttl: ESTIMATE_TTL_MS,
    ttlResolution: 0,
    perf: { now: getNowMs },
    // A request in flight still resolves when its entry is evicted.
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleBody, { context: location, options }) {
      const nowMs = getNowMs();
      const reading = await loadReading({
        source: forecastSource,
        location,
        nowMs,
        onFailure: (failure) => logger.warn({ err: failure }, 'Forecast request failed'),
      });
      options.ttl = getTtlMs(reading, nowMs);
      return compressReading(JSON.stringify(reading));
    },
  });

  return {
    getGzippedReading: (location) =>
      cache.forceFetch(`${location.lat},${location.lon},${location.timeZone}`, { context: location }),
    clear: () => cache.clear(),
  };
}
