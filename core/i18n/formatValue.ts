import type { Mode } from '../api/readingSchemas';
import { getCompassWord, roundBearing } from '../geo/angles';
import type { DirectionFormat, DistanceUnit } from '../settings/settings';

const KM_PER_MILE = 1.609344;

export const MISSING_VALUE = '–';
export const VALUE_UNITS: Record<Mode, string> = { estimate: '%', conditions: '/100' };

/** The user's settings, resolved against the phone's locale. */
export interface DisplayFormat {
  is24Hour: boolean;
  distanceUnit: DistanceUnit;
  directionFormat: DirectionFormat;
}

/** "38%" or "43/100". */
export function formatChance(chance: { value: number; mode: Mode } | null): string {
  return chance ? `${chance.value}${VALUE_UNITS[chance.mode]}` : MISSING_VALUE;
}

/** Whole degrees, with a typographic minus. */
export function formatDegrees(degrees: number): string {
  return `${Math.round(degrees)}°`.replace('-', '−');
}

/** "70° ENE" */
export function formatBearing(bearing: number): string {
  return `${roundBearing(bearing)}° ${getCompassWord(bearing)}`;
}

/** "ENE" or "70°". */
export function formatDirection(bearing: number, format: DirectionFormat): string {
  return format === 'word' ? getCompassWord(bearing) : `${roundBearing(bearing)}°`;
}

export function formatDistance(distanceKm: number, unit: DistanceUnit): string {
  return unit === 'km' ? `${distanceKm} km` : `${(distanceKm / KM_PER_MILE).toFixed(1)} mi`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the parts that are present into text for a screen reader. */
export function joinPhrases(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
