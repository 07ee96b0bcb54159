import type { Attribution } from '../api/readingSchemas';
import type { Coordinates } from '../geo/coordinates';

/** Hourly values from `LocationForecast.startMs`. Null or absent means missing. */
export type HourlySeries = readonly (number | null)[];

export interface MemberForecast {
  /** The total of the hour that ends at each timestamp. */
  precipitationMm: HourlySeries;
  cloudCoverPercent: HourlySeries;
  temperatureCelsius: HourlySeries;
}

export interface LocationForecast {
  startMs: number;
  members: MemberForecast[];
}

export interface ForecastRequest {
  locations: readonly Coordinates[];
  /** The first timestamp, on a whole UTC hour. */
  startMs: number;
  /** The last timestamp, inclusive: the end of the last interval to be scored. */
  endMs: number;
  signal: AbortSignal;
}

/** Both methods return one forecast per location, in request order, or reject with ForecastSourceError. */
export interface ForecastSource {
  attribution: Attribution;
  fetchEnsemble: (request: ForecastRequest) => Promise<LocationForecast[]>;
  /** Each forecast has a single member. */
  fetchDeterministic: (request: ForecastRequest) => Promise<LocationForecast[]>;
}

/** The message is logged, so it must not contain coordinates or upstream text. */
export class ForecastSourceError extends Error {
  override name = 'ForecastSourceError';

  constructor(
    message: string,
    /** The upstream Retry-After delay. */
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}
