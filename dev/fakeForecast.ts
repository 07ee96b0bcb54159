import {
  ForecastSourceError,
  type ForecastRequest,
  type ForecastSource,
  type LocationForecast,
} from '../core/sources/forecastSource';
import { HOUR_MS } from '../core/time/durations';
import { getSampleWeather, type WeatherModel } from './sampleWeather';

export const FORECAST_MODES = ['normal', 'timeout', 'error', 'no-ensemble'] as const;
export type ForecastMode = (typeof FORECAST_MODES)[number];

interface FakeForecastSettings {
  mode: ForecastMode;
  getWeather: WeatherModel;
}

/** Assign `mode` or `getWeather` to change later replies. The deterministic forecast is member 0. */
export type FakeForecast = ForecastSource & FakeForecastSettings;

function createForecasts({ locations, startMs, endMs }: ForecastRequest, getWeather: WeatherModel): LocationForecast[] {
  const timestampCount = (endMs - startMs) / HOUR_MS + 1;
  return locations.map((location) => {
    const hours = Array.from({ length: timestampCount }, (_, index) => getWeather(location, startMs + index * HOUR_MS));
    const memberCount = Math.max(...hours.map((members) => members.length));
    return {
      startMs,
      members: Array.from({ length: memberCount }, (_, memberIndex) => ({
        precipitationMm: hours.map((members) => members[memberIndex]?.precipitationMm ?? null),
        cloudCoverPercent: hours.map((members) => members[memberIndex]?.cloudCoverPercent ?? null),
        temperatureCelsius: hours.map((members) => members[memberIndex]?.temperatureCelsius ?? null),
      })),
    };
  });
}

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

export function createFakeForecast(settings: Partial<FakeForecastSettings> = {}): FakeForecast {
  async function simulateFailure(signal: AbortSignal): Promise<never> {
    const { mode } = fake;
    if (mode === 'timeout') await waitForAbort(signal);
    throw new ForecastSourceError(`Fake forecast is in mode "${mode}"`);
  }

  const fake: FakeForecast = {
    mode: settings.mode ?? 'normal',
    getWeather: settings.getWeather ?? getSampleWeather,
    attribution: { text: 'Sample data, not a real forecast', url: null },
    async fetchEnsemble(request) {
      if (fake.mode !== 'normal') await simulateFailure(request.signal);
      return createForecasts(request, fake.getWeather);
    },
    async fetchDeterministic(request) {
      if (fake.mode === 'timeout' || fake.mode === 'error') await simulateFailure(request.signal);
      return createForecasts(request, (location, timeMs) => fake.getWeather(location, timeMs).slice(0, 1));
    },
  };
  return fake;
}
