import type { Interval } from '../../core/api/readingSchemas';
import { getChance, getChanceLevel, getZeroReason, isRainbowPossible } from '../../core/forecast/chance';
import { getSunPhase, type SunGeometry } from '../../core/forecast/sunGeometry';
import { findWatchWindow, getLowSunSpan } from '../../core/forecast/watchWindow';
import type { Coordinates } from '../../core/geo/coordinates';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatDayAtTime, formatTimeRange } from '../../core/i18n/formatTime';
import { formatBearing, formatDegrees, MISSING_VALUE } from '../../core/i18n/formatValue';
import { homeStrings } from '../../core/i18n/homeStrings';
import { findNextLowSunMs } from '../../core/solar/lowSun';
import type { PlaceForecast } from '../forecast/usePlaceForecast';
import type { Figure } from '../sky/FigureRow';

export function formatHeading(interval: Interval | null, isPinned: boolean): string {
  const chance = interval && getChance(interval);
  if (!chance) return isPinned ? forecastStrings.dayStatuses.noForecast : forecastStrings.noForecastNow;
  if (chance.value > 0 && !isRainbowPossible(chance)) return forecastStrings.dayStatuses.noRain;

  const words = chance.mode === 'estimate' ? forecastStrings.chanceWords : forecastStrings.conditionsWords;
  const heading = words[getChanceLevel(chance)];
  return isPinned ? heading : homeStrings.formatHeadingNow(heading);
}

/** The member count behind an estimate, or the reason for a zero. A Conditions score above 0 has neither. */
export function formatExplanation(
  interval: Interval | null,
  place: Coordinates,
  { isLoading, nowMs, timeFormat }: PlaceForecast,
): string | null {
  if (!interval || interval.value === null) return isLoading ? null : homeStrings.directionOnly;
  const { value, memberHits, memberTotal } = interval;
  if (memberHits && memberTotal) return homeStrings.formatMembers(memberHits, memberTotal);
  if (value !== 0) return null;

  const reason = getZeroReason(interval);
  if (reason === 'noRain' || reason === 'tooCloudy') return homeStrings.zeroReasons[reason];
  const returnMs = findNextLowSunMs(place, Math.max(nowMs, Date.parse(interval.start)));
  const formatReturn = reason === 'sunDown' ? homeStrings.formatSunrise : homeStrings.formatLowSunReturn;
  return formatReturn(formatDayAtTime(returnMs, nowMs, timeFormat));
}

function formatWindow({ reading, currentInterval, pinnedInterval, nowMs, timeFormat }: PlaceForecast): string {
  if (pinnedInterval?.value) return formatTimeRange(getLowSunSpan([pinnedInterval]), timeFormat);
  if (pinnedInterval || !reading || !currentInterval) return MISSING_VALUE;
  const window = findWatchWindow(reading, nowMs);
  return window ? formatTimeRange(window, timeFormat) : homeStrings.noWindow;
}

export function listFigures(sun: SunGeometry, interval: Interval | null, forecast: PlaceForecast): Figure[] {
  const phase = getSunPhase(sun);
  const watch = { label: homeStrings.watch, value: formatWindow(forecast) };
  if (phase !== 'low') return [{ label: homeStrings.face, value: forecastStrings.sunPhases[phase] }, watch];

  const lastFigure =
    interval?.mode === 'conditions'
      ? { label: forecastStrings.rain, value: interval.rain ? homeStrings.rainExpected : homeStrings.noRain }
      : { label: homeStrings.sun, value: homeStrings.formatSunHeight(formatDegrees(sun.sunElevation)) };
  return [{ label: homeStrings.face, value: formatBearing(sun.faceBearing) }, watch, lastFigure];
}
