import type { Mode, Reading, ReadingLocation } from '../../core/api/readingSchemas';
import { buildReading } from '../../core/forecast/buildReading';
import { createReadingTimeline, type TimelineHour } from '../../core/forecast/readingTimeline';
import type { Score } from '../../core/forecast/scoring';
import { formatIsoTime } from '../../core/time/durations';
import { BERGEN, NOW_MS } from './locations';

export interface ReadingFixtureOptions {
  location?: ReadingLocation;
  fetchedAtMs?: number;
  mode?: Mode;
  /** Overrides `mode` by local date; null is a day without a forecast. */
  modeByDate?: Record<string, Mode | null>;
  /** By UTC hour, such as '2027-04-12T15': one value for all nine points, or one per point. */
  values?: Record<string, number | number[]>;
  /** The value of every other low-sun hour. */
  defaultValue?: number;
  /** Whether hours with a value above 0 have rain. */
  rain?: boolean;
}

/** Builds a reading with real sun positions and the given values. Hours without low sun are always 0. */
export function createReadingFixture(options: ReadingFixtureOptions = {}): Reading {
  const { location = BERGEN, fetchedAtMs = NOW_MS, mode = 'estimate', modeByDate = {} } = options;
  const { values = {}, defaultValue = 0, rain = true } = options;

  function createScore({ startMs, sun }: TimelineHour, pointIndex: number, dayMode: Mode): Score {
    const hourValues = values[formatIsoTime(startMs).slice(0, 13)] ?? defaultValue;
    const requestedValue = Array.isArray(hourValues) ? (hourValues[pointIndex] ?? 0) : hourValues;
    const value = sun.lowSunRange ? requestedValue : 0;
    const memberHits = Math.round(value * 0.4);
    const members =
      dayMode === 'estimate'
        ? { memberHits, memberTotal: 40, rainMemberCount: Math.min(40, Math.round(memberHits * 1.6)) }
        : { memberHits: null, memberTotal: null, rainMemberCount: null };
    return { mode: dayMode, value, ...members, rain: rain && requestedValue > 0 };
  }

  const timeline = createReadingTimeline(location, fetchedAtMs);
  const scoresByDay = timeline.days.map(({ date, hours }) => {
    const dayMode = date in modeByDate ? modeByDate[date] : mode;
    if (!dayMode) return null;
    return hours.map((hour) => Array.from({ length: 9 }, (_, pointIndex) => createScore(hour, pointIndex, dayMode)));
  });
  const attribution = { text: 'Sample data, not a real forecast', url: null };
  return buildReading({ location, nowMs: fetchedAtMs, attribution, timeline, scoresByDay });
}
