import { roundBearing, toDegrees, toRadians } from '../geo/angles';

// Angular radii around the antisolar point, in degrees.
export const PRIMARY_BOW_RADIUS = 42.4;
const SECONDARY_INNER_RADIUS = 50.4;
const SECONDARY_OUTER_RADIUS = 53.6;

const FULL_FRAME_WIDTH_MM = 36;

/** Angles are in degrees. */
export interface BowGeometry {
  topElevation: number;
  /** The azimuth from the face bearing to each end, on the horizon. */
  halfWidth: number;
  leftBearing: number;
  rightBearing: number;
  secondaryInnerElevation: number;
  secondaryOuterElevation: number;
  /** The longest full-frame lens that holds both ends. */
  focalLengthMm: number;
}

/** `sunElevation` must be from 0 to 42. */
export function getBowGeometry(sunElevation: number, faceBearing: number): BowGeometry {
  const halfWidth = toDegrees(Math.acos(Math.cos(toRadians(PRIMARY_BOW_RADIUS)) / Math.cos(toRadians(sunElevation))));
  return {
    topElevation: PRIMARY_BOW_RADIUS - sunElevation,
    halfWidth,
    leftBearing: roundBearing(faceBearing - halfWidth),
    rightBearing: roundBearing(faceBearing + halfWidth),
    secondaryInnerElevation: SECONDARY_INNER_RADIUS - sunElevation,
    secondaryOuterElevation: SECONDARY_OUTER_RADIUS - sunElevation,
    focalLengthMm: Math.floor(FULL_FRAME_WIDTH_MM / 2 / Math.tan(toRadians(halfWidth))),
  };
}
