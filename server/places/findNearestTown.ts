import { sql } from 'kysely';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import { getDistanceKm, KM_PER_LATITUDE_DEGREE, roundCoordinates, type Coordinates } from '../../core/geo/coordinates';
import type { Database } from '../database/connectDatabase';

const MAX_DISTANCE_KM = 50;
const MAX_LAT_DIFFERENCE = MAX_DISTANCE_KM / KM_PER_LATITUDE_DEGREE;

/** Returns null when no town lies within 50 km. */
export async function findNearestTown(database: Database, { lat, lon }: Coordinates): Promise<GeocodeResult | null> {
  const town = await database
    .selectFrom('towns')
    .select(['name', 'region', 'lat', 'lon', 'timeZone'])
    .where((where) => where.between('lat', lat - MAX_LAT_DIFFERENCE, lat + MAX_LAT_DIFFERENCE))
    // The cosine of the central angle needs no special case at the date line or the poles.
    .orderBy(sql`sind(lat) * sind(${lat}) + cosd(lat) * cosd(${lat}) * cosd(lon - ${lon})`, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!town || getDistanceKm({ lat, lon }, town) > MAX_DISTANCE_KM) return null;
  return { ...town, ...roundCoordinates(town) };
}
