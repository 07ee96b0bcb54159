import { roundCoordinate, type Coordinates } from '../geo/coordinates';
import type { GeocodeSource } from '../sources/geocodeSource';
import type { ReadingSource } from '../sources/readingSource';
import type { HttpClient } from './httpClient';
import { geocodeResultsSchema, nearestPlaceSchema } from './placeSchemas';
import { readingSchema } from './readingSchemas';

function createCoordinatesQuery({ lat, lon }: Coordinates): Record<string, string> {
  return { lat: String(roundCoordinate(lat)), lon: String(roundCoordinate(lon)) };
}

export function createReadingClient({ sendRequest }: HttpClient): ReadingSource {
  return {
    fetchReading: (location, signal) =>
      sendRequest({
        path: '/readings',
        query: { ...createCoordinatesQuery(location), timeZone: location.timeZone },
        replySchema: readingSchema,
        signal,
      }),
  };
}

export function createGeocodeClient({ sendRequest }: HttpClient): GeocodeSource {
  return {
    search: (text, signal) =>
      sendRequest({ path: '/places', query: { query: text }, replySchema: geocodeResultsSchema, signal }),
    findNearest: (coordinates) =>
      sendRequest({
        path: '/places/nearest',
        query: createCoordinatesQuery(coordinates),
        replySchema: nearestPlaceSchema,
      }),
  };
}
