import { normalizeBearing, toDegrees, toRadians } from './angles';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LATITUDE_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/** Rounds to two decimals, about 1 km. Adding 0 turns -0 into 0. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2)) + 0;
}

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundCoordinate(lat), lon: roundCoordinate(lon) };
}

export function areCoordinatesEqual(first: Coordinates, second: Coordinates): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Great-circle destination. The longitude wraps into [-180, 180). */
export function getDestination(origin: Coordinates, bearing: number, distanceKm: number): Coordinates {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const course = toRadians(bearing);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(course));
  const lonDelta = Math.atan2(
    Math.sin(course) * Math.sin(arc),
    Math.cos(originLat) * Math.cos(arc) - Math.sin(originLat) * Math.sin(arc) * Math.cos(course),
  );
  return { lat: toDegrees(lat), lon: normalizeBearing(origin.lon + toDegrees(lonDelta) + 180) - 180 };
}
