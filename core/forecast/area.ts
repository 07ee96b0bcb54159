import type { Interval, Reading } from '../api/readingSchemas';
import { CENTER_POINT_INDEX, type AreaLocation } from '../geo/areaPoints';
import { getChance, isRainbowPossible, type Chance } from './chance';
import { getIntervalAtMinute } from './intervals';

/** A ring point must beat the centre by this many points to be named. */
const BETTER_CHANCE_MARGIN = 5;

export interface AreaPoint extends AreaLocation {
  pointIndex: number;
  chance: Chance | null;
}

/** Returns the reading with one area point's values in its intervals, so that every interval function applies. */
export function getPointReading(reading: Reading, pointIndex: number): Reading {
  const series = reading.area[pointIndex];
  const intervals = reading.intervals.map((interval, intervalIndex) => ({
    ...interval,
    value: series?.values[intervalIndex] ?? null,
    rain: series?.rainFlags[intervalIndex] ?? false,
    memberHits: null,
    memberTotal: null,
    rainMemberCount: null,
  }));
  return { ...reading, intervals };
}

/** Returns the interval that starts at `selectedStart`, or now when that is null. */
export function getSelectedInterval(reading: Reading, selectedStart: string | null, nowMs: number): Interval | null {
  if (selectedStart === null) return getIntervalAtMinute(reading, nowMs);
  return reading.intervals.find(({ start }) => start === selectedStart) ?? null;
}

export function getAreaPoints(reading: Reading, selectedStart: string | null, nowMs: number): AreaPoint[] {
  return reading.area.map(({ bearing, lat, lon }, pointIndex) => {
    const interval = getSelectedInterval(getPointReading(reading, pointIndex), selectedStart, nowMs);
    return { pointIndex, bearing, lat, lon, chance: interval && getChance(interval) };
  });
}

export interface BetterPoint {
  pointIndex: number;
  bearing: number;
  chance: Chance;
  centerChance: Chance;
}

/** Returns the best ring point when it beats the centre by the margin. Ties go to the first clockwise from north. */
export function findBetterPoint(points: readonly AreaPoint[]): BetterPoint | null {
  const centerChance = points[CENTER_POINT_INDEX]?.chance;
  if (!centerChance) return null;

  let best: BetterPoint | null = null;
  for (const { pointIndex, bearing, chance } of points) {
    if (bearing === null || !chance || !isRainbowPossible(chance)) continue;
    if (!best || chance.value > best.chance.value) best = { pointIndex, bearing, chance, centerChance };
  }
  return best && best.chance.value - centerChance.value >= BETTER_CHANCE_MARGIN ? best : null;
}
