import { z } from 'zod';
import { isoTimeSchema, latitudeSchema, longitudeSchema } from './commonSchemas';
import { attributionSchema, modeSchema, valueSchema } from './readingSchemas';

const boardEntrySchema = z.object({
  cellId: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The name of the cell's most populous town. */
  label: z.string(),
  region: z.string(),
  timeZone: z.string(),
  value: valueSchema,
  mode: modeSchema,
  /** HH:mm in `timeZone` at the time of the request. */
  localTime: z.iso.time({ precision: -1 }),
});

export const boardSchema = z.object({
  fetchedAt: isoTimeSchema,
  /** The number of cells in low sun. */
  cellCount: z.int(),
  attribution: attributionSchema,
  /** Estimates first, then Conditions scores, each from the highest value down. */
  entries: z.array(boardEntrySchema),
});

export type BoardEntry = z.infer<typeof boardEntrySchema>;
export type Board = z.infer<typeof boardSchema>;
