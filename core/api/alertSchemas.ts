import { z } from 'zod';
import { isoTimeSchema, roundedLatitudeSchema, roundedLongitudeSchema } from './commonSchemas';
import { bearingSchema, modeSchema, timeZoneSchema, utcOffsetsSchema, valueSchema } from './readingSchemas';

export const MIN_THRESHOLD = 5;
export const MAX_THRESHOLD = 95;
export const THRESHOLD_STEP = 5;

export const thresholdSchema = z.int().min(MIN_THRESHOLD).max(MAX_THRESHOLD);

export const registrationSchema = z.object({ token: z.string() });

export const subscriptionParamsSchema = z.object({ placeId: z.uuid() });

/** Lead time and quiet hours stay on the phone, which times the alerts. */
export const subscriptionSchema = z.strictObject({
  lat: roundedLatitudeSchema,
  lon: roundedLongitudeSchema,
  timeZone: timeZoneSchema,
  threshold: thresholdSchema,
});

const alertWindowSchema = z.object({
  start: isoTimeSchema,
  end: isoTimeSchema,
  mode: modeSchema,
  /** The low-sun minutes of each interval that reaches the threshold. */
  qualifyingRanges: z.array(
    z.object({ start: isoTimeSchema, end: isoTimeSchema, value: valueSchema, faceBearing: bearingSchema }),
  ),
});

/** One place's alert windows, with the inputs that produced them. */
export const alertForecastSchema = z.object({
  placeId: z.uuid(),
  lat: roundedLatitudeSchema,
  lon: roundedLongitudeSchema,
  threshold: thresholdSchema,
  fetchedAt: isoTimeSchema,
  utcOffsets: utcOffsetsSchema,
  windows: z.array(alertWindowSchema),
});

/** Omits a subscription until the job has processed it. */
export const alertForecastsSchema = z.array(alertForecastSchema);

export type Subscription = z.infer<typeof subscriptionSchema>;
export type AlertWindow = z.infer<typeof alertWindowSchema>;
export type AlertForecast = z.infer<typeof alertForecastSchema>;
