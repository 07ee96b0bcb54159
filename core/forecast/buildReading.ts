import type { Attribution, Reading, ReadingLocation } from '../api/readingSchemas';
import { CENTER_POINT_INDEX, getAreaLocations } from '../geo/areaPoints';
import { formatIsoTime, HOUR_MS } from '../time/durations';
import { getLocalDate } from '../time/localTime';
import type { ReadingTimeline } from './readingTimeline';
import type { DayScores } from './scoreDay';
import { MISSING_SCORE } from './scoring';
import { toSunGeometry } from './sunGeometry';

/** About 10 m, so that markers stay on the 12 km ring at every map zoom. */
const AREA_POINT_DECIMALS = 4;

interface ReadingInput {
  location: ReadingLocation;
  nowMs: number;
  attribution: Attribution;
  timeline: ReadingTimeline;
  /** Parallel to `timeline.days`; null for a day without a forecast. */
  scoresByDay: (DayScores | null)[];
}

export function buildReading({ location, nowMs, attribution, timeline, scoresByDay }: ReadingInput): Reading {
  const today = getLocalDate(nowMs, timeline.utcOffsets);
  const hours = timeline.days.flatMap(({ date, hours: dayHours }, dayIndex) =>
    dayHours.map(({ startMs, sun }, hourIndex) => {
      const pointScores = scoresByDay[dayIndex]?.[hourIndex] ?? [];
      return { date, startMs, sun, pointScores, centerScore: pointScores[CENTER_POINT_INDEX] ?? MISSING_SCORE };
    }),
  );

  return {
    fetchedAt: formatIsoTime(nowMs),
    validUntil: formatIsoTime(timeline.endMs),
    mode: hours.find(({ date }) => date === today)?.centerScore.mode ?? null,
    lat: location.lat,
    lon: location.lon,
    timeZone: location.timeZone,
    utcOffsets: timeline.utcOffsets,
    attribution,
    intervals: hours.map(({ startMs, sun, centerScore }) => ({
      start: formatIsoTime(startMs),
      end: formatIsoTime(startMs + HOUR_MS),
      ...toSunGeometry(sun),
      ...centerScore,
    })),
    area: getAreaLocations(location).map(({ bearing, lat, lon }, pointIndex) => ({
      bearing,
      lat: Number(lat.toFixed(AREA_POINT_DECIMALS)),
      lon: Number(lon.toFixed(AREA_POINT_DECIMALS)),
      values: hours.map(({ pointScores }) => pointScores[pointIndex]?.value ?? null),
      rainFlags: hours.map(({ pointScores }) => pointScores[pointIndex]?.rain ?? false),
    })),
  };
}
