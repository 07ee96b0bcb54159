import { magvar } from 'magvar';
import { normalizeBearing, toDegrees } from '../geo/angles';
import type { Coordinates } from '../geo/coordinates';

/** The weight of a new sample in the exponential moving average. */
const SMOOTHING_FACTOR = 0.25;

// The gap between the two keeps sensor noise from toggling the alignment.
const ALIGN_DEGREES = 5;
const RELEASE_DEGREES = 10;

/** Intrinsic Z-X-Y Euler angles in radians. */
export interface DeviceRotation {
  alpha: number;
  beta: number;
  gamma: number;
}

/**
 * Returns the direction that the user faces, clockwise from the reference frame's Y axis. It is derived from the
 * phone's right edge, which stays horizontal whether the phone is held flat, upright or toward the sky.
 */
export function getHeadingFromRotation({ alpha, beta, gamma }: DeviceRotation): number {
  const edgeX = Math.cos(alpha) * Math.cos(gamma) - Math.sin(alpha) * Math.sin(beta) * Math.sin(gamma);
  const edgeY = Math.sin(alpha) * Math.cos(gamma) + Math.cos(alpha) * Math.sin(beta) * Math.sin(gamma);
  return normalizeBearing(-toDegrees(Math.atan2(edgeY, edgeX)));
}

/** In degrees, positive east. */
export function getDeclination({ lat, lon }: Coordinates, timeMs: number): number {
  return magvar(lat, lon, 0, new Date(timeMs));
}

/** Returns the shortest rotation in [-180, 180); positive is clockwise. */
function getAngleDifference(fromBearing: number, toBearing: number): number {
  return normalizeBearing(toBearing - fromBearing + 180) - 180;
}

export function smoothHeading(previousHeading: number, sampledHeading: number): number {
  return normalizeBearing(previousHeading + SMOOTHING_FACTOR * getAngleDifference(previousHeading, sampledHeading));
}

/** Returns how far to turn to face `faceBearing`; positive is to the right. */
export function getTurnDegrees(magneticHeading: number, declination: number, faceBearing: number): number {
  return getAngleDifference(magneticHeading + declination, faceBearing);
}

export function isHeadingAligned(turnDegrees: number, wasAligned: boolean): boolean {
  return Math.abs(turnDegrees) <= (wasAligned ? RELEASE_DEGREES : ALIGN_DEGREES);
}
