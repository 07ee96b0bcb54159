import { createSelector } from '@reduxjs/toolkit';
import type { Interval, Reading } from '../../core/api/readingSchemas';
import { summarizeWeek } from '../../core/forecast/daySummaries';
import { READING_STALE_AGE_MS, type Freshness } from '../../core/forecast/freshness';
import { findIntervalIndex, getIntervalAtMinute } from '../../core/forecast/intervals';
import { OFFSET_STEP_MS } from '../../core/time/localTime';
import { CLOCK_SELECTOR_OPTIONS, selectNowMs } from '../device/deviceSlice';
import { selectDataFreshness } from '../requests/selectDataFreshness';
import type { RootState } from '../types';

export function selectReading(state: RootState, placeId: string): Reading | undefined {
  return state.readings[placeId];
}

/** Now, for every screen. Null without a reading, or past its end. */
export const selectCurrentInterval = createSelector(
  [selectReading, selectNowMs],
  (reading, nowMs) => (reading ? getIntervalAtMinute(reading, nowMs) : null),
  CLOCK_SELECTOR_OPTIONS,
);

/** Null once the interval has ended. */
export function selectPinnedInterval(state: RootState, placeId: string): Interval | null {
  const { pin } = state.session;
  if (pin?.placeId !== placeId) return null;
  const interval = selectReading(state, placeId)?.intervals.find(({ start }) => start === pin.intervalStart);
  return interval && Date.parse(interval.end) > selectNowMs(state) ? interval : null;
}

export function selectFreshness(state: RootState, placeId: string): Freshness | null {
  return selectDataFreshness(state, placeId, selectReading(state, placeId), READING_STALE_AGE_MS);
}

/**
 * The last time at which day summaries could have changed: a possible local midnight, or the end of low sun.
 * Summaries keyed on it survive the clock ticks in between.
 */
const selectSummaryTimeMs = createSelector(
  [selectReading, selectNowMs],
  (reading, nowMs) => {
    const lowSunRange = reading?.intervals[findIntervalIndex(reading, nowMs)]?.lowSunRange;
    const lowSunEndMs = lowSunRange ? Date.parse(lowSunRange.end) : 0;
    return Math.max(nowMs - (nowMs % OFFSET_STEP_MS), lowSunEndMs <= nowMs ? lowSunEndMs : 0);
  },
  CLOCK_SELECTOR_OPTIONS,
);

export const selectWeek = createSelector(
  [selectReading, selectSummaryTimeMs],
  (reading, timeMs) => (reading ? summarizeWeek(reading, timeMs) : []),
  CLOCK_SELECTOR_OPTIONS,
);
