import { z } from 'zod';
import { HOUR_MS } from '../time/durations';
import { isoTimeSchema, roundedLatitudeSchema, roundedLongitudeSchema } from './commonSchemas';
import { modeSchema, valueSchema } from './readingSchemas';

/** An install may send REPORT_QUOTA reports in any REPORT_QUOTA_PERIOD_MS. */
export const REPORT_QUOTA = 10;
export const REPORT_QUOTA_PERIOD_MS = HOUR_MS;

export const MIN_BAND_REPORT_COUNT = 20;

export const reportPayloadSchema = z.strictObject({
  id: z.uuid(),
  installId: z.uuid(),
  seen: z.boolean(),
  observedAt: isoTimeSchema,
  latR: roundedLatitudeSchema,
  lonR: roundedLongitudeSchema,
  shownValue: valueSchema,
  mode: modeSchema,
});

const proportionSchema = z.number().min(0).max(1);

const calibrationBandSchema = z.object({
  mode: modeSchema,
  /** The inclusive range of shown values. */
  minValue: valueSchema,
  maxValue: valueSchema,
  reportCount: z.int(),
  seenShare: proportionSchema,
  /** The 95% Wilson interval of `seenShare`. */
  lowerBound: proportionSchema,
  upperBound: proportionSchema,
});

export const calibrationSchema = z.object({
  /** Null before the job's first run. */
  computedAt: isoTimeSchema.nullable(),
  /** Over the published estimate bands; null when there are none. */
  brierScore: proportionSchema.nullable(),
  /** Only bands with at least MIN_BAND_REPORT_COUNT reports. */
  bands: z.array(calibrationBandSchema),
});

export type ReportPayload = z.infer<typeof reportPayloadSchema>;
export type CalibrationBand = z.infer<typeof calibrationBandSchema>;
export type Calibration = z.infer<typeof calibrationSchema>;
