import type { Interval, Mode, Reading } from '../api/readingSchemas';
import type { TimeRange } from '../time/durations';
import { getLocalDate } from '../time/localTime';
import { isRainbowPossible } from './chance';
import { findPeakInterval, getDayIntervals, hasLowSunAfter } from './intervals';

export const WATCH_MINIMUMS: Record<Mode, number> = { estimate: 10, conditions: 30 };

/** Under the midnight sun a run can last for days. */
const MAX_WINDOW_HOURS = 24;

export interface WatchWindow extends TimeRange {
  peak: Interval;
}

/** Groups the consecutive intervals that match `isIncluded`. A change of mode starts a new run. */
export function findIntervalRuns(
  intervals: readonly Interval[],
  isIncluded: (interval: Interval) => boolean,
): Interval[][] {
  const runs: Interval[][] = [];
  for (const interval of intervals.filter(isIncluded)) {
    const run = runs.at(-1);
    const previous = run?.at(-1);
    if (run && previous?.end === interval.start && previous.mode === interval.mode) run.push(interval);
    else runs.push([interval]);
  }
  return runs;
}

/** Spans the first to the last low-sun minute of a run. */
export function getLowSunSpan(run: readonly Interval[]): TimeRange {
  const ranges = run.flatMap(({ lowSunRange }) => lowSunRange ?? []);
  return {
    startMs: Math.min(...ranges.map(({ start }) => Date.parse(start))),
    endMs: Math.max(...ranges.map(({ end }) => Date.parse(end))),
  };
}

/** Shortens a run to MAX_WINDOW_HOURS, dropping finished intervals first. */
function limitRun(run: Interval[], nowMs: number): Interval[] {
  const finishedCount = run.filter((interval) => !hasLowSunAfter(interval, nowMs)).length;
  const startIndex = Math.min(finishedCount, Math.max(0, run.length - MAX_WINDOW_HOURS));
  return run.slice(startIndex, startIndex + MAX_WINDOW_HOURS);
}

function reachesWatchMinimum({ value, mode }: Interval): boolean {
  return value !== null && mode !== null && value >= WATCH_MINIMUMS[mode];
}

/** Returns the run around today's best unfinished interval, or null when that is below the watch minimum. */
export function findWatchWindow(reading: Reading, nowMs: number): WatchWindow | null {
  const dayIntervals = getDayIntervals(reading, getLocalDate(nowMs, reading.utcOffsets));
  const peak = findPeakInterval(dayIntervals.filter((interval) => hasLowSunAfter(interval, nowMs)));
  if (!peak) return null;

  const run = findIntervalRuns(reading.intervals, reachesWatchMinimum).find((intervals) => intervals.includes(peak));
  return run ? { ...getLowSunSpan(limitRun(run, nowMs)), peak } : null;
}

/** Returns the first unfinished run in which a rainbow is possible, or null when the reading has none. */
export function findNextChance(reading: Reading, nowMs: number): WatchWindow | null {
  const [firstRun = []] = findIntervalRuns(
    reading.intervals,
    (interval) => isRainbowPossible(interval) && hasLowSunAfter(interval, nowMs),
  );
  const run = limitRun(firstRun, nowMs);
  const peak = findPeakInterval(run);
  return peak && { ...getLowSunSpan(run), peak };
}
