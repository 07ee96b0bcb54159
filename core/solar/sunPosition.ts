import { getPosition } from 'suncalc';
import { roundBearing } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';

/** With the sun at or above this elevation, the primary bow is below the horizon. */
export const MAX_SUN_ELEVATION = 42;

/** In degrees: apparent (refracted) elevation, and azimuth clockwise from true north. */
export interface SunPosition {
  elevation: number;
  azimuth: number;
}

export function getSunPosition({ lat, lon }: Coordinates, timeMs: number): SunPosition {
  const { altitude, azimuth } = getPosition(new Date(timeMs), lat, lon);
  return { elevation: altitude, azimuth };
}

export function isLowSun(elevation: number): boolean {
  return elevation > 0 && elevation < MAX_SUN_ELEVATION;
}

/** The whole-degree bearing opposite the sun. */
export function getFaceBearing(sunAzimuth: number): number {
  return roundBearing(sunAzimuth + 180);
}
