import type { GeocodeResult } from '../api/placeSchemas';
import type { Coordinates } from '../geo/coordinates';

export interface GeocodeSource {
  /** Returns matches, best first. */
  search: (text: string, signal?: AbortSignal) => Promise<GeocodeResult[]>;
  /** Returns the nearest town, or null when none is near. */
  findNearest: (coordinates: Coordinates) => Promise<GeocodeResult | null>;
}
