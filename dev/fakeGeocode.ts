import type { GeocodeResult } from '../core/api/placeSchemas';
import { getDistanceKm } from '../core/geo/coordinates';
import type { GeocodeSource } from '../core/sources/geocodeSource';

const MAX_NEAREST_DISTANCE_KM = 50;

const CITIES: GeocodeResult[] = [
  { name: 'Bergen', region: 'Vestland, Norway', lat: 60.39, lon: 5.32, timeZone: 'Europe/Oslo' },
  { name: 'Bergen op Zoom', region: 'North Brabant, Netherlands', lat: 51.5, lon: 4.29, timeZone: 'Europe/Amsterdam' },
  { name: 'Galway', region: 'Connacht, Ireland', lat: 53.27, lon: -9.05, timeZone: 'Europe/Dublin' },
  { name: 'Oslo', region: 'Oslo, Norway', lat: 59.91, lon: 10.75, timeZone: 'Europe/Oslo' },
];

export interface FakeGeocode extends GeocodeSource {
  isAvailable: boolean;
}

export function createFakeGeocode(): FakeGeocode {
  function findCities(isMatch: (city: GeocodeResult) => boolean): Promise<GeocodeResult[]> {
    return fake.isAvailable
      ? Promise.resolve(CITIES.filter(isMatch))
      : Promise.reject(new Error('Fake geocoder is unavailable'));
  }

  const fake: FakeGeocode = {
    isAvailable: true,
    search: (text) => findCities(({ name }) => name.toLowerCase().startsWith(text.toLowerCase())),
    findNearest: async (coordinates) =>
      (await findCities((city) => getDistanceKm(city, coordinates) <= MAX_NEAREST_DISTANCE_KM))[0] ?? null,
  };
  return fake;
}
