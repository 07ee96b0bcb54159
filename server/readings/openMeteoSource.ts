import type { Fetch } from '../../core/api/httpClient';
import { getRetryAfterMs } from '../../core/api/retryAfter';
import {
  ForecastSourceError,
  type ForecastRequest,
  type ForecastSource,
  type LocationForecast,
} from '../../core/sources/forecastSource';
import { formatIsoTime } from '../../core/time/durations';
import type { ForecastSettings } from '../settings';
import { getAttribution } from './attribution';
import { createJsonReader, type ReadJson } from './jsonReader';
import { parseForecastReply } from './parseForecastReply';

const DETERMINISTIC_MODEL = 'icon_global';

interface Endpoint {
  baseUrl: string;
  path: string;
  model: string;
  /** One per endpoint, so that the fallback does not queue behind ensemble bodies. */
  readJson: ReadJson;
}

function createRequestUrl({ baseUrl, path, model }: Endpoint, { locations, startMs, endMs }: ForecastRequest): string {
  const query = new URLSearchParams({
    latitude: locations.map(({ lat }) => lat.toFixed(2)).join(','),
    longitude: locations.map(({ lon }) => lon.toFixed(2)).join(','),
    models: model,
    hourly: 'precipitation,cloud_cover,temperature_2m',
    timeformat: 'unixtime',
    // Any other zone shifts the timestamps of half-hour zones.
    timezone: 'GMT',
    // The default selection moves coastal points inland.
    cell_selection: 'nearest',
    start_hour: formatIsoTime(startMs).slice(0, 16),
    end_hour: formatIsoTime(endMs).slice(0, 16),
  });
  return `${baseUrl.replace(/\/+$/, '')}${path}?${query.toString()}`;
}

/** A client for the HTTP protocol of the open-source Open-Meteo server, at the operator's address. */
export function createOpenMeteoSource(settings: ForecastSettings, fetch: Fetch): ForecastSource {
  const { FORECAST_BASE_URL, FORECAST_ENSEMBLE_BASE_URL, FORECAST_ENSEMBLE_MODEL, FORECAST_API_KEY } = settings;
  const headers: Record<string, string> = FORECAST_API_KEY ? { 'x-api-key': FORECAST_API_KEY } : {};

  async function fetchForecasts(endpoint: Endpoint, request: ForecastRequest): Promise<LocationForecast[]> {
    const route = `GET ${endpoint.path}`;
    const response = await fetch(createRequestUrl(endpoint, request), { headers, signal: request.signal }).catch(() => {
      throw new ForecastSourceError(`${route} failed before a response arrived`);
    });
    if (!response.ok) {
      // Releases the connection. The status is the failure to report, also when the body has failed.
      await Promise.allSettled([response.body?.cancel()]);
      throw new ForecastSourceError(`${route} returned status ${response.status}`, getRetryAfterMs(response.headers));
    }
    const reply: unknown = await endpoint.readJson(response).catch(() => {
      throw new ForecastSourceError(`${route} returned truncated or invalid JSON`);
    });
    return parseForecastReply(reply, request.locations.length);
  }

  const ensembleEndpoint = {
    baseUrl: FORECAST_ENSEMBLE_BASE_URL ?? FORECAST_BASE_URL,
    path: '/v1/ensemble',
    model: FORECAST_ENSEMBLE_MODEL,
    readJson: createJsonReader(),
  };
  const deterministicEndpoint = {
    baseUrl: FORECAST_BASE_URL,
    path: '/v1/forecast',
    model: DETERMINISTIC_MODEL,
    readJson: createJsonReader(),
  };
  return {
    attribution: getAttribution([FORECAST_ENSEMBLE_MODEL, DETERMINISTIC_MODEL]),
    fetchEnsemble: (request) => fetchForecasts(ensembleEndpoint, request),
    fetchDeterministic: (request) => fetchForecasts(deterministicEndpoint, request),
  };
}
