import type { ReactNode } from 'react';
import { findBestEstimateDay } from '../../core/forecast/weekOverview';
import { describePeak } from '../../core/i18n/describePeak';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatBearing } from '../../core/i18n/formatValue';
import { weekStrings } from '../../core/i18n/tabStrings';
import { selectNowMs } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import type { PlaceWeek } from '../../state/readings/selectPlaceWeeks';
import { useTimeFormat } from '../forecast/useTimeFormat';
import { NoticeCard } from '../primitives/NoticeCard';
import { LeadCard } from '../sky/LeadCard';

interface BestDayCardProps {
  placeWeeks: PlaceWeek[];
  onDayPress: (placeId: string, date: string) => void;
}

export function BestDayCard({ placeWeeks, onDayPress }: BestDayCardProps): ReactNode {
  const nowMs = useAppSelector(selectNowMs);
  const best = findBestEstimateDay(
    placeWeeks.flatMap(({ days, ...owner }) => days.map((day) => ({ ...day, ...owner }))),
  );
  const timeFormat = useTimeFormat(best?.reading);
  if (!best?.chance) return <NoticeCard icon="cloudSun" {...weekStrings.noBestEstimate} />;

  return (
    <LeadCard
      label={weekStrings.bestThisWeek}
      {...best.chance}
      title={`${best.place.name}, ${describePeak(best, nowMs, timeFormat)}`}
      detail={forecastStrings.formatFace(formatBearing(best.peak.faceBearing))}
      sunElevation={best.peak.sunElevation}
      onPress={() => onDayPress(best.place.id, best.date)}
    />
  );
}
