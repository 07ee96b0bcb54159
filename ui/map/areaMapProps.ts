import type { AreaPoint } from '../../core/forecast/area';
import type { Coordinates } from '../../core/geo/coordinates';

/** The bearings that the bow spans, in degrees. */
export interface FacingCone {
  bearing: number;
  halfWidth: number;
}

export interface AreaMapProps {
  center: Coordinates;
  centerName: string;
  points: AreaPoint[];
  betterPointIndex: number | null;
  /** Null unless the sun is low. */
  cone: FacingCone | null;
  /** With `{z}`, `{x}` and `{y}` placeholders. */
  tileUrlTemplate: string;
  width: number;
  height: number;
  onPointPress: (pointIndex: number) => void;
}

/** Leaves room for a marker and the attribution outside the ring. */
const RING_MARGIN = 40;

/** The 12 km ring's radius on screen, in points. */
export function getRingRadius(width: number, height: number): number {
  return Math.min(width, height) / 2 - RING_MARGIN;
}
