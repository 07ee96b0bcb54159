import { toRadians } from './angles';
import { getDestination, type Coordinates } from './coordinates';

export const AREA_RADIUS_KM = 12;
export const CENTER_POINT_INDEX = 0;

/** The centre (null), then the ring clockwise from north. A point's index is its position here. */
const AREA_BEARINGS = [null, 0, 45, 90, 135, 180, 225, 270, 315] as const;

export interface AreaLocation extends Coordinates {
  bearing: number | null;
}

export function getAreaLocations({ lat, lon }: Coordinates): AreaLocation[] {
  return AREA_BEARINGS.map((bearing) => ({
    bearing,
    ...(bearing === null ? { lat, lon } : getDestination({ lat, lon }, bearing, AREA_RADIUS_KM)),
  }));
}

/** Position relative to the centre, in units of the area radius. */
function getUnitOffset(bearing: number | null): { east: number; north: number } {
  if (bearing === null) return { east: 0, north: 0 };
  return { east: Math.sin(toRadians(bearing)), north: Math.cos(toRadians(bearing)) };
}

const POINT_OFFSETS = AREA_BEARINGS.map(getUnitOffset);

/** Returns the index of the area point nearest to the position 12 km from `pointIndex` toward the sun. */
export function findSunwardPointIndex(pointIndex: number, sunAzimuth: number): number {
  const origin = POINT_OFFSETS[pointIndex];
  if (!origin) throw new RangeError(`pointIndex must be 0 to 8, received ${pointIndex}`);
  const sun = getUnitOffset(sunAzimuth);
  const squaredDistances = POINT_OFFSETS.map(
    ({ east, north }) => (origin.east + sun.east - east) ** 2 + (origin.north + sun.north - north) ** 2,
  );
  return squaredDistances.indexOf(Math.min(...squaredDistances));
}
