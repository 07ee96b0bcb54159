import type { Interval } from '../api/readingSchemas';
import { clampValue } from '../clampValue';
import type { SunSample } from '../solar/lowSun';
import { MAX_SUN_ELEVATION } from '../solar/sunPosition';
import type { LocationForecast } from '../sources/forecastSource';
import { HOUR_MS } from '../time/durations';

export const RAIN_THRESHOLD_MM = 0.1;
const SNOW_THRESHOLD_CELSIUS = 1.5;
const CLOUD_THRESHOLD_PERCENT = 80;
const MIN_VALID_MEMBERS = 10;
const RAIN_FLAG_MEMBER_SHARE = 0.25;

/** One point during one UTC hour. */
export interface ScoreInput {
  hourStartMs: number;
  sun: SunSample;
  forecast: LocationForecast;
  /** The forecast at the point that `findSunwardPointIndex` selects. */
  sunwardForecast: LocationForecast;
}

export type Score = Pick<Interval, 'mode' | 'value' | 'memberHits' | 'memberTotal' | 'rainMemberCount' | 'rain'>;

export const MISSING_SCORE: Score = {
  mode: null,
  value: null,
  memberHits: null,
  memberTotal: null,
  rainMemberCount: null,
  rain: false,
};

/** Returns the liquid precipitation of the hour: 0 for snow, and null when an input is missing. */
export function getRainMm(forecast: LocationForecast, memberIndex: number, hourStartMs: number): number | null {
  const member = forecast.members[memberIndex];
  const endIndex = (hourStartMs - forecast.startMs) / HOUR_MS + 1;
  const precipitationMm = member?.precipitationMm[endIndex] ?? null;
  const temperatureCelsius = member?.temperatureCelsius[endIndex] ?? null;
  if (precipitationMm === null || temperatureCelsius === null) return null;
  return temperatureCelsius > SNOW_THRESHOLD_CELSIUS ? precipitationMm : 0;
}

/** Returns the lower of the cloud cover at the hour's start and end, or null when either is missing. */
function getCloudPercent(forecast: LocationForecast, memberIndex: number, hourStartMs: number): number | null {
  const series = forecast.members[memberIndex]?.cloudCoverPercent;
  const startIndex = (hourStartMs - forecast.startMs) / HOUR_MS;
  const startPercent = series?.[startIndex] ?? null;
  const endPercent = series?.[startIndex + 1] ?? null;
  return startPercent === null || endPercent === null ? null : Math.min(startPercent, endPercent);
}

/** The share of members with sunlit rain. Returns null with fewer than MIN_VALID_MEMBERS complete members. */
export function scoreEstimate({ hourStartMs, sun, forecast, sunwardForecast }: ScoreInput): Score | null {
  let memberTotal = 0;
  let rainMemberCount = 0;
  let memberHits = 0;
  for (let memberIndex = 0; memberIndex < forecast.members.length; memberIndex++) {
    const rainMm = getRainMm(forecast, memberIndex, hourStartMs);
    const cloudPercent = getCloudPercent(sunwardForecast, memberIndex, hourStartMs);
    if (rainMm === null || cloudPercent === null) continue;
    memberTotal++;
    if (rainMm <= RAIN_THRESHOLD_MM) continue;
    rainMemberCount++;
    if (sun.lowSunRange && cloudPercent < CLOUD_THRESHOLD_PERCENT) memberHits++;
  }
  if (memberTotal < MIN_VALID_MEMBERS) return null;

  return {
    mode: 'estimate',
    value: Math.round((100 * memberHits) / memberTotal),
    memberHits,
    memberTotal,
    rainMemberCount,
    rain: memberHits > 0 || rainMemberCount >= RAIN_FLAG_MEMBER_SHARE * memberTotal,
  };
}

/** The fallback score of a deterministic forecast. Returns null when an input is missing. */
export function scoreConditions({ hourStartMs, sun, forecast, sunwardForecast }: ScoreInput): Score | null {
  const rainMm = getRainMm(forecast, 0, hourStartMs);
  const cloudPercent = getCloudPercent(sunwardForecast, 0, hourStartMs);
  if (rainMm === null || cloudPercent === null) return null;

  const rainPoints = 40 * clampValue(rainMm, 0, 1);
  const cloudPoints = 30 * clampValue(1 - cloudPercent / 100, 0, 1);
  const sunPoints = 30 * (1 - sun.elevation / MAX_SUN_ELEVATION);
  return {
    mode: 'conditions',
    value: sun.lowSunRange ? Math.round(rainPoints + cloudPoints + sunPoints) : 0,
    memberHits: null,
    memberTotal: null,
    rainMemberCount: null,
    rain: rainMm > RAIN_THRESHOLD_MM,
  };
}
