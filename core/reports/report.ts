import { z } from 'zod';
import { bearingSchema, type Reading } from '../api/readingSchemas';
import { reportPayloadSchema, type ReportPayload } from '../api/reportSchemas';
import { getChance } from '../forecast/chance';
import { getIntervalAtMinute } from '../forecast/intervals';
import { roundCoordinate } from '../geo/coordinates';
import type { Place } from '../places/place';
import { floorToMinute, formatIsoTime, MINUTE_MS } from '../time/durations';
import { getWallClock } from '../time/localTime';

export const reportSchema = reportPayloadSchema.extend({
  syncState: z.enum(['pending', 'sent', 'failed']),
  /** What the share card needs. It stays on the phone. */
  card: z.object({
    /** Null for a device place with no town near. */
    placeName: z.string().nullable(),
    isNearPlace: z.boolean(),
    utcOffsetMinutes: z.int(),
    /** Null unless the sun was low. */
    sun: z.object({ elevation: z.number(), faceBearing: bearingSchema }).nullable(),
    attributionText: z.string(),
    hasPhoto: z.boolean(),
  }),
});

export type Report = z.infer<typeof reportSchema>;
export type SyncState = Report['syncState'];

interface ReportInput extends Pick<Report, 'id' | 'installId' | 'seen'> {
  observedAtMs: number;
  hasPhoto: boolean;
  place: Place;
  reading: Reading;
}

/** Returns null when the reading has no value at `observedAtMs`. */
export function createReport({
  id,
  installId,
  seen,
  observedAtMs,
  hasPhoto,
  place,
  reading,
}: ReportInput): Report | null {
  const interval = getIntervalAtMinute(reading, observedAtMs);
  const chance = interval && getChance(interval);
  if (!chance) return null;

  return {
    id,
    installId,
    seen,
    observedAt: formatIsoTime(floorToMinute(observedAtMs)),
    latR: roundCoordinate(place.lat),
    lonR: roundCoordinate(place.lon),
    shownValue: chance.value,
    mode: chance.mode,
    syncState: 'pending',
    card: {
      placeName: place.isDevice ? place.nearestTown : place.name,
      isNearPlace: place.isDevice,
      utcOffsetMinutes: (getWallClock(observedAtMs, reading.utcOffsets).getTime() - observedAtMs) / MINUTE_MS,
      sun: interval.lowSunRange && { elevation: interval.sunElevation, faceBearing: interval.faceBearing },
      attributionText: reading.attribution.text,
      hasPhoto,
    },
  };
}

export function toReportPayload({
  id,
  installId,
  seen,
  observedAt,
  latR,
  lonR,
  shownValue,
  mode,
}: Report): ReportPayload {
  return { id, installId, seen, observedAt, latR, lonR, shownValue, mode };
}
