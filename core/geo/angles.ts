const COMPASS_WORDS = [
  ...['N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE'],
  ...['S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW'],
] as const;

export const COMPASS_STEP_DEGREES = 360 / COMPASS_WORDS.length;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Wraps an angle into [0, 360). */
export function normalizeBearing(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Rounds to whole degrees; 359.6 becomes 0. */
export function roundBearing(degrees: number): number {
  return normalizeBearing(Math.round(degrees));
}

export function getCompassWord(bearing: number): string {
  return COMPASS_WORDS[Math.round(normalizeBearing(bearing) / COMPASS_STEP_DEGREES)] ?? 'N';
}
