import type { Interval } from '../api/readingSchemas';
import { getPeakTimeMs } from '../forecast/daySummaries';
import { forecastStrings } from './forecastStrings';
import { formatRelativeDay, formatShortTime, type TimeFormat } from './formatTime';

interface DayPeak {
  peak: Interval;
  isTimingApproximate: boolean;
}

/** "at 18:00" or "around 17:00". */
export function describePeakTime({ peak, isTimingApproximate }: DayPeak, format: TimeFormat): string {
  return forecastStrings.formatPeakTime(
    formatShortTime(getPeakTimeMs(peak, isTimingApproximate), format),
    isTimingApproximate,
  );
}

/** "today at 18:00" or "Saturday around 17:00". */
export function describePeak(dayPeak: DayPeak, nowMs: number, format: TimeFormat): string {
  return `${formatRelativeDay(Date.parse(dayPeak.peak.start), nowMs, format)} ${describePeakTime(dayPeak, format)}`;
}
