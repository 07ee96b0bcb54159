import type { Interval, Reading } from '../api/readingSchemas';
import { addDays, countDaysBetween, getLocalDate } from '../time/localTime';
import { getChance, isRainbowPossible, type Chance } from './chance';
import { findPeakInterval, getDayIntervals, hasLowSunAfter } from './intervals';
import { FORECAST_DAY_COUNT } from './readingTimeline';

/** From the fourth day after the fetch, the model's steps are 6 to 12 hours. */
const FIRST_APPROXIMATE_DAY_INDEX = 3;

/** 'possible', or the reason that the rest of the day has no chance. */
export type DayStatus = 'possible' | 'noRain' | 'tooCloudy' | 'sunDown' | 'noForecast';

export interface DaySummary {
  date: string;
  status: DayStatus;
  /** Every interval of the date in the reading, finished ones included. */
  intervals: Interval[];
  /** The best unfinished interval; null when all are 0. */
  peak: Interval | null;
  /** The peak's value, or 0; null without a forecast. */
  chance: Chance | null;
  isTimingApproximate: boolean;
}

export function isTimingApproximate(reading: Reading, date: string): boolean {
  const fetchDate = getLocalDate(Date.parse(reading.fetchedAt), reading.utcOffsets);
  return countDaysBetween(fetchDate, date) >= FIRST_APPROXIMATE_DAY_INDEX;
}

/** The time to name for a peak: its first low-sun minute, or its start when the timing is approximate. */
export function getPeakTimeMs(peak: Interval, isApproximate: boolean): number {
  return Date.parse(isApproximate || !peak.lowSunRange ? peak.start : peak.lowSunRange.start);
}

function getDayStatus(lowSunIntervals: Interval[]): DayStatus {
  if (lowSunIntervals.length === 0) return 'sunDown';
  if (lowSunIntervals.some(isRainbowPossible)) return 'possible';
  return lowSunIntervals.some(({ rain }) => rain) ? 'tooCloudy' : 'noRain';
}

export function summarizeDay(reading: Reading, date: string, nowMs: number): DaySummary {
  const intervals = getDayIntervals(reading, date);
  const mode = intervals[0]?.mode ?? null;
  const lowSunIntervals = intervals.filter((interval) => hasLowSunAfter(interval, nowMs));
  const peak = findPeakInterval(lowSunIntervals);
  return {
    date,
    status: mode ? getDayStatus(lowSunIntervals) : 'noForecast',
    intervals,
    peak,
    chance: getChance(peak ?? { value: 0, mode, rain: false }),
    isTimingApproximate: isTimingApproximate(reading, date),
  };
}

/** Summarises today and the next six local days, also where an old reading no longer covers them. */
export function summarizeWeek(reading: Reading, nowMs: number): DaySummary[] {
  const today = getLocalDate(nowMs, reading.utcOffsets);
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) =>
    summarizeDay(reading, addDays(today, dayIndex), nowMs),
  );
}
