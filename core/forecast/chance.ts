import type { Interval, Mode } from '../api/readingSchemas';
import { getSunPhase } from './sunGeometry';

/** A value with what is needed to word and colour it. Values of different modes are not comparable. */
export interface Chance {
  value: number;
  mode: Mode;
  rain: boolean;
}

/** An index into the value colours and the chance words. */
export type ChanceLevel = 0 | 1 | 2 | 3 | 4;

/** The lowest value of levels 1 to 4. */
export const LEVEL_MINIMUMS: Record<Mode, readonly number[]> = {
  estimate: [1, 10, 25, 50],
  conditions: [1, 30, 50, 70],
};

/** Returns null where there is no forecast. */
export function getChance({ value, mode, rain }: Pick<Interval, 'value' | 'mode' | 'rain'>): Chance | null {
  return value === null || mode === null ? null : { value, mode, rain };
}

/** False for a dry Conditions score, which reaches 60 on a clear evening. */
export function isRainbowPossible({ value, mode, rain }: Pick<Interval, 'value' | 'mode' | 'rain'>): boolean {
  return value !== null && value > 0 && (mode === 'estimate' || rain);
}

export function getChanceLevel(chance: Chance): ChanceLevel {
  if (!isRainbowPossible(chance)) return 0;
  return LEVEL_MINIMUMS[chance.mode].filter((minimum) => chance.value >= minimum).length as ChanceLevel;
}

export type ZeroReason = 'sunDown' | 'sunTooHigh' | 'noRain' | 'tooCloudy';

/** Explains an interval for which `isRainbowPossible` is false. */
export function getZeroReason(interval: Interval): ZeroReason {
  const phase = getSunPhase(interval);
  if (phase === 'down') return 'sunDown';
  if (phase === 'high') return 'sunTooHigh';
  return interval.rain ? 'tooCloudy' : 'noRain';
}
