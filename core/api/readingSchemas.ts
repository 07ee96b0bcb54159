import { z } from 'zod';
import { isValidTimeZone } from '../time/timeZones';
import { coordinatesQuerySchema, isoTimeSchema, latitudeSchema, longitudeSchema } from './commonSchemas';

export const modeSchema = z.enum(['estimate', 'conditions']);
export const valueSchema = z.int().min(0).max(100);
export const bearingSchema = z.int().min(0).max(359);
export const attributionSchema = z.object({ text: z.string(), url: z.string().startsWith('https://').nullable() });
export const utcOffsetsSchema = z.array(z.object({ start: isoTimeSchema, offsetMinutes: z.int() })).min(1);

/** For requests only: it needs the server's time zone database. */
export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'Expected an IANA time zone');

export const readingQuerySchema = coordinatesQuerySchema.extend({ timeZone: timeZoneSchema });

const memberCountSchema = z.int().min(0).nullable();

const intervalSchema = z.object({
  start: isoTimeSchema,
  end: isoTimeSchema,
  lowSunRange: z.object({ start: isoTimeSchema, end: isoTimeSchema }).nullable(),
  sunElevation: z.number(),
  sunAzimuth: bearingSchema,
  faceBearing: bearingSchema,
  /** `mode` and `value` are null on a day without a forecast. */
  mode: modeSchema.nullable(),
  value: valueSchema.nullable(),
  /** The member counts are null outside estimate mode. */
  memberHits: memberCountSchema,
  memberTotal: memberCountSchema,
  rainMemberCount: memberCountSchema,
  rain: z.boolean(),
});

/** `values` and `rainFlags` are parallel to the reading's intervals. */
const areaSeriesSchema = z.object({
  bearing: bearingSchema.nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  values: z.array(valueSchema.nullable()),
  rainFlags: z.array(z.boolean()),
});

export const readingSchema = z.object({
  fetchedAt: isoTimeSchema,
  validUntil: isoTimeSchema,
  /** The mode of the local day of `fetchedAt`. */
  mode: modeSchema.nullable(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: z.string(),
  utcOffsets: utcOffsetsSchema,
  attribution: attributionSchema,
  /** Consecutive UTC hours. */
  intervals: z.array(intervalSchema).min(1),
  area: z.array(areaSeriesSchema).length(9),
});

export type Mode = z.infer<typeof modeSchema>;
export type Attribution = z.infer<typeof attributionSchema>;
export type ReadingLocation = z.infer<typeof readingQuerySchema>;
export type Interval = z.infer<typeof intervalSchema>;
export type AreaSeries = z.infer<typeof areaSeriesSchema>;
export type Reading = z.infer<typeof readingSchema>;
