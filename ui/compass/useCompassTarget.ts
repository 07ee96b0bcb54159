import { isRainbowPossible } from '../../core/forecast/chance';
import { getSunGeometry, getSunPhase, type SunGeometry } from '../../core/forecast/sunGeometry';
import { getDeclination } from '../../core/heading/heading';
import { compassStrings } from '../../core/i18n/compassStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatDayAtTime } from '../../core/i18n/formatTime';
import { homeStrings } from '../../core/i18n/homeStrings';
import type { Place } from '../../core/places/place';
import { findNextLowSunMs } from '../../core/solar/lowSun';
import { floorToHour } from '../../core/time/durations';
import { usePlaceForecast } from '../forecast/usePlaceForecast';

interface CompassTarget {
  /** Always a low sun. */
  sun: SunGeometry;
  declination: number;
  /** Says which moment is shown when it is not now, or that no rain is forecast. */
  note: string | null;
}

/** Targets the pinned interval or now; without low sun then, the next moment that has it. */
export function useCompassTarget(place: Place): CompassTarget {
  const { pinnedInterval, currentInterval, nowMs, timeFormat } = usePlaceForecast(place);
  const declination = getDeclination(place, floorToHour(nowMs));
  const sun = pinnedInterval ?? getSunGeometry(place, nowMs);
  const startMs = pinnedInterval ? Date.parse(pinnedInterval.start) : nowMs;
  const phase = getSunPhase(sun);

  if (phase !== 'low') {
    const returnMs = findNextLowSunMs(place, startMs);
    const note = compassStrings.formatNextLowSun(
      forecastStrings.sunPhases[phase],
      formatDayAtTime(returnMs, nowMs, timeFormat),
    );
    return { sun: getSunGeometry(place, returnMs), declination, note };
  }
  if (pinnedInterval)
    return { sun, declination, note: homeStrings.formatPinned(formatDayAtTime(startMs, nowMs, timeFormat)) };
  const isForecast = currentInterval !== null && isRainbowPossible(currentInterval);
  return { sun, declination, note: isForecast ? null : compassStrings.unforecastRainTip };
}
