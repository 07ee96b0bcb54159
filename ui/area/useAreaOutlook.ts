import { use } from 'react';
import type { Interval, Reading } from '../../core/api/readingSchemas';
import { findBetterPoint, getAreaPoints, getSelectedInterval, type BetterPoint } from '../../core/forecast/area';
import { getZeroReason, isRainbowPossible } from '../../core/forecast/chance';
import { getCompassWord } from '../../core/geo/angles';
import { AREA_RADIUS_KM } from '../../core/geo/areaPoints';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatChance, formatDirection, formatDistance } from '../../core/i18n/formatValue';
import { areaStrings } from '../../core/i18n/tabStrings';
import { getBowGeometry } from '../../core/solar/bowGeometry';
import { getLocalDate } from '../../core/time/localTime';
import { useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { ColorSchemeContext } from '../../theme/colorScheme';
import type { AreaMapProps, FacingCone } from '../map/areaMapProps';
import { showDay } from '../navigation/navigation';
import { useServices } from '../services';

export interface AreaSelection {
  reading: Reading;
  /** An interval's start, or null for now. */
  selectedStart: string | null;
  nowMs: number;
}

interface AreaOutlook {
  mapProps: Omit<AreaMapProps, 'centerName' | 'width' | 'height'>;
  distance: string;
  /** Where to go. */
  headline: string;
  /** Which way to face once there, or why there is no chance. */
  advice: string;
}

function getFacingCone(interval: Interval | null): FacingCone | null {
  if (!interval?.lowSunRange) return null;
  return {
    bearing: interval.faceBearing,
    halfWidth: getBowGeometry(interval.sunElevation, interval.faceBearing).halfWidth,
  };
}

function formatBetterPoint({ bearing, chance, centerChance }: BetterPoint): string {
  return areaStrings.formatBetter(getCompassWord(bearing), formatChance(chance), formatChance(centerChance));
}

export function useAreaOutlook({ reading, selectedStart, nowMs }: AreaSelection): AreaOutlook {
  const { tileBaseUrl } = useServices();
  const colorScheme = use(ColorSchemeContext);
  const { distanceUnit, directionFormat } = useAppSelector(selectDisplayFormat);
  const interval = getSelectedInterval(reading, selectedStart, nowMs);
  const date = getLocalDate(selectedStart ? Date.parse(selectedStart) : nowMs, reading.utcOffsets);
  const points = getAreaPoints(reading, selectedStart, nowMs);
  const betterPoint = findBetterPoint(points);
  const distance = formatDistance(AREA_RADIUS_KM, distanceUnit);

  function describeOutlook(): Pick<AreaOutlook, 'headline' | 'advice'> {
    if (!interval?.mode) return { headline: forecastStrings.noHours.title, advice: forecastStrings.noHours.message };
    const direction = formatDirection(interval.faceBearing, directionFormat);
    if (betterPoint)
      return { headline: formatBetterPoint(betterPoint), advice: areaStrings.formatTravel(distance, direction) };
    const advice = isRainbowPossible(interval)
      ? areaStrings.formatStay(direction)
      : areaStrings.zeroReasons[getZeroReason(interval)];
    return { headline: areaStrings.hereIsBest, advice };
  }

  return {
    ...describeOutlook(),
    distance,
    mapProps: {
      center: { lat: reading.lat, lon: reading.lon },
      points,
      betterPointIndex: betterPoint?.pointIndex ?? null,
      cone: getFacingCone(interval),
      tileUrlTemplate: `${tileBaseUrl}/${colorScheme}/{z}/{x}/{y}.png`,
      onPointPress: (pointIndex) => showDay(date, pointIndex),
    },
  };
}
