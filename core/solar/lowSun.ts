import type { Coordinates } from '../geo/coordinates';
import { floorToMinute, MINUTE_MS, type TimeRange } from '../time/durations';
import { getSunPosition, isLowSun, MAX_SUN_ELEVATION, type SunPosition } from './sunPosition';

/** An upper bound on the sun's vertical speed: the Earth turns 0.2507° a minute. */
const MAX_DEGREES_PER_MINUTE = 0.26;

/** The sun's position during a period, and the span of that period's low-sun minutes. */
export interface SunSample extends SunPosition {
  lowSunRange: TimeRange | null;
}

/** Counts the minutes, this one included, during which the sun cannot cross 0° or 42°. */
function countStableMinutes(elevation: number): number {
  const margin = Math.min(Math.abs(elevation), Math.abs(elevation - MAX_SUN_ELEVATION));
  return 1 + Math.floor(margin / MAX_DEGREES_PER_MINUTE);
}

function listLowSunMinutes(coordinates: Coordinates, hourStartMs: number): number[] {
  const lowSunMinutes: number[] = [];
  let minute = 0;
  while (minute < 60) {
    const { elevation } = getSunPosition(coordinates, hourStartMs + minute * MINUTE_MS);
    const stableEnd = Math.min(60, minute + countStableMinutes(elevation));
    for (; minute < stableEnd; minute++) {
      if (isLowSun(elevation)) lowSunMinutes.push(minute);
    }
  }
  return lowSunMinutes;
}

/** Samples the sun at the hour's median low-sun minute, or at the half hour when it has none. */
export function sampleSunForHour(coordinates: Coordinates, hourStartMs: number): SunSample {
  const minutes = listLowSunMinutes(coordinates, hourStartMs);
  const getTimeMs = (minute: number): number => hourStartMs + minute * MINUTE_MS;
  const medianMinute = minutes[Math.floor(minutes.length / 2)];
  if (medianMinute === undefined) return { ...getSunPosition(coordinates, getTimeMs(30)), lowSunRange: null };
  return {
    ...getSunPosition(coordinates, getTimeMs(medianMinute)),
    lowSunRange: { startMs: getTimeMs(Math.min(...minutes)), endMs: getTimeMs(Math.max(...minutes) + 1) },
  };
}

/** Samples the sun at the start of the minute that contains `timeMs`. */
export function sampleSunForMinute(coordinates: Coordinates, timeMs: number): SunSample {
  const startMs = floorToMinute(timeMs);
  const position = getSunPosition(coordinates, startMs);
  return { ...position, lowSunRange: isLowSun(position.elevation) ? { startMs, endMs: startMs + MINUTE_MS } : null };
}

/** Returns the first low-sun minute from `fromMs` on. At a pole it is up to six months ahead. */
export function findNextLowSunMs(coordinates: Coordinates, fromMs: number): number {
  let timeMs = floorToMinute(fromMs);
  let { elevation } = getSunPosition(coordinates, timeMs);
  while (elevation <= 0 || elevation >= MAX_SUN_ELEVATION) {
    timeMs += countStableMinutes(elevation) * MINUTE_MS;
    ({ elevation } = getSunPosition(coordinates, timeMs));
  }
  return timeMs;
}
