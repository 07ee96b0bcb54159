import { z } from 'zod';
import { MAX_THRESHOLD, MIN_THRESHOLD, THRESHOLD_STEP, thresholdSchema } from '../api/alertSchemas';
import { isoTimeSchema } from '../api/commonSchemas';
import { geocodeResultSchema, type GeocodeResult } from '../api/placeSchemas';
import { clampValue } from '../clampValue';
import { roundCoordinates } from '../geo/coordinates';
import { formatIsoTime } from '../time/durations';

/** The id of a place opened from the World board, which is never stored. */
export const TEMPORARY_PLACE_ID = 'temporary';

export const placeSchema = geocodeResultSchema.extend({
  id: z.string(),
  createdAt: isoTimeSchema,
  isDevice: z.boolean(),
  /** `locatedAt` and `nearestTown` are null except on the device place. */
  locatedAt: isoTimeSchema.nullable(),
  nearestTown: z.string().nullable(),
  alertEnabled: z.boolean(),
  alertThreshold: thresholdSchema,
  alertLeadHours: z.literal([0, 2]),
});

export type Place = z.infer<typeof placeSchema>;
export type LeadHours = Place['alertLeadHours'];

export function createPlace(id: string, result: GeocodeResult, nowMs: number): Place {
  return {
    id,
    name: result.name,
    region: result.region,
    ...roundCoordinates(result),
    timeZone: result.timeZone,
    createdAt: formatIsoTime(nowMs),
    isDevice: false,
    locatedAt: null,
    nearestTown: null,
    alertEnabled: false,
    alertThreshold: 20,
    alertLeadHours: 2,
  };
}

export function isTemporaryPlace({ id }: Place): boolean {
  return id === TEMPORARY_PLACE_ID;
}

export function clampThreshold(threshold: number): number {
  return clampValue(Math.round(threshold / THRESHOLD_STEP) * THRESHOLD_STEP, MIN_THRESHOLD, MAX_THRESHOLD);
}
