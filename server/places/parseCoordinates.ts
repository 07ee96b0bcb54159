import { latitudeSchema, longitudeSchema } from '../../core/api/commonSchemas';
import type { Coordinates } from '../../core/geo/coordinates';

/** Each captures the two angles. The first that matches applies. */
const PAIR_PATTERNS = [
  /^([^,;/]+)[,;/]([^,;/]+)$/, // 57.51, -6.18
  /^(\d[^NSEW]*[NSEW])(.+)$/, // 57°30'N 6°11'W
  /^([NSEW][^NSEW]+)(.+)$/, // N 57 30.6 W 6 10.8
  /^(\S+)\s+(\S+)$/, // 57.51 -6.18
  /^(.+)\s(\S+°.*)$/, // 57° 30.6' -6° 10.8'
];

const NUMBER = String.raw`\d+(?:\.\d*)?`;
const ANGLE_PATTERN = new RegExp(
  String.raw`^\s*([NSEW+-])?\s*(${NUMBER})(?:\s+(${NUMBER}))?(?:\s+(${NUMBER}))?\s*([NSEW])?\s*$`,
);
const DECIMAL_COMMA_PATTERN = /(\d+),(\d+)/g;

interface Angle {
  degrees: number;
  /** Set when the angle names a hemisphere. */
  axis?: keyof Coordinates;
}

function normalizeText(text: string): string {
  // In "57,6" and "57.5,6.2" the comma separates the angles.
  const hasDecimalCommas = !text.includes('.') && !/^\D*\d+,\d+\D*$/.test(text);
  return (hasDecimalCommas ? text.replace(DECIMAL_COMMA_PATTERN, '$1.$2') : text)
    .toUpperCase()
    .replace(/[−–—]/g, '-')
    .replace(/[()[\]]/g, '')
    .trim();
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE_PATTERN.exec(text.replace(/[°º˚'′‘’"″“”]/g, ' '));
  if (!match) return null;
  const [, prefix = '', wholeDegrees, minutes = '0', seconds = '0', suffix = ''] = match;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return null;

  const markers = prefix + suffix;
  const sign = /[-SW]/.test(markers) ? -1 : 1;
  const degrees = sign * (Number(wholeDegrees) + Number(minutes) / 60 + Number(seconds) / 3600);
  if (/[NS]/.test(markers)) return { degrees, axis: 'lat' };
  if (/[EW]/.test(markers)) return { degrees, axis: 'lon' };
  return { degrees };
}

/** Latitude comes first unless hemispheres say otherwise. Returns null for other text and for angles out of range. */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  const match = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  const [first, second] = match?.slice(1).map(parseAngle) ?? [];
  if (!first || !second || (first.axis && first.axis === second.axis)) return null;

  const isLongitudeFirst = first.axis === 'lon' || second.axis === 'lat';
  const [lat, lon] = isLongitudeFirst ? [second.degrees, first.degrees] : [first.degrees, second.degrees];
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lon).success ? { lat, lon } : null;
}
