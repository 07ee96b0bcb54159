import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './commonSchemas';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;

export const placeSearchQuerySchema = z.object({
  query: z.string().trim().min(MIN_SEARCH_LENGTH).max(MAX_SEARCH_LENGTH),
});

export const geocodeResultSchema = z.object({
  name: z.string(),
  /** Ends with the country: "Vestland, Norway". */
  region: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  timeZone: z.string(),
});

export const geocodeResultsSchema = z.array(geocodeResultSchema);
export const nearestPlaceSchema = geocodeResultSchema.nullable();

export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
