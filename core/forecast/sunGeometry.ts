import type { Interval } from '../api/readingSchemas';
import { roundBearing } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';
import { sampleSunForMinute, type SunSample } from '../solar/lowSun';
import { getFaceBearing, MAX_SUN_ELEVATION } from '../solar/sunPosition';
import { formatIsoTime } from '../time/durations';

/** The part of an interval that needs no forecast. */
export type SunGeometry = Pick<Interval, 'lowSunRange' | 'sunElevation' | 'sunAzimuth' | 'faceBearing'>;

export type SunPhase = 'down' | 'low' | 'high';

export function toSunGeometry({ elevation, azimuth, lowSunRange }: SunSample): SunGeometry {
  return {
    lowSunRange: lowSunRange && { start: formatIsoTime(lowSunRange.startMs), end: formatIsoTime(lowSunRange.endMs) },
    sunElevation: Math.round(elevation * 10) / 10,
    sunAzimuth: roundBearing(azimuth),
    faceBearing: getFaceBearing(azimuth),
  };
}

export function getSunGeometry(coordinates: Coordinates, timeMs: number): SunGeometry {
  return toSunGeometry(sampleSunForMinute(coordinates, timeMs));
}

/** `lowSunRange` decides whether the sun is low, because `sunElevation` is rounded. */
export function getSunPhase({ lowSunRange, sunElevation }: SunGeometry): SunPhase {
  if (lowSunRange) return 'low';
  return sunElevation > MAX_SUN_ELEVATION / 2 ? 'high' : 'down';
}
