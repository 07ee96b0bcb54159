import type { AlertWindow } from '../api/alertSchemas';
import type { Interval, Reading } from '../api/readingSchemas';
import { isRainbowPossible } from '../forecast/chance';
import { findIntervalRuns, getLowSunSpan, WATCH_MINIMUMS } from '../forecast/watchWindow';
import { formatIsoTime } from '../time/durations';

function getQualifyingRanges(run: Interval[], threshold: number): AlertWindow['qualifyingRanges'] {
  return run
    .filter(isRainbowPossible)
    .flatMap(({ lowSunRange, value, faceBearing }) =>
      lowSunRange && value !== null && value >= threshold ? { ...lowSunRange, value, faceBearing } : [],
    );
}

/**
 * Returns each run at or above the lower of `threshold` and the watch minimum in which an interval with rain
 * reaches `threshold`. The lower bound keeps a dip between two peaks from causing a second alert.
 */
export function findAlertWindows({ intervals }: Reading, threshold: number): AlertWindow[] {
  const runs = findIntervalRuns(
    intervals,
    ({ value, mode }) => value !== null && mode !== null && value >= Math.min(threshold, WATCH_MINIMUMS[mode]),
  );
  return runs.flatMap((run) => {
    const mode = run[0]?.mode;
    const qualifyingRanges = getQualifyingRanges(run, threshold);
    if (!mode || qualifyingRanges.length === 0) return [];
    const { startMs, endMs } = getLowSunSpan(run);
    return { start: formatIsoTime(startMs), end: formatIsoTime(endMs), mode, qualifyingRanges };
  });
}
