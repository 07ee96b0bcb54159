import type { ReactNode } from 'react';
import type { Reading } from '../../core/api/readingSchemas';
import { todayStrings } from '../../core/i18n/tabStrings';
import { useAppSelector } from '../../state/hooks';
import { selectWeek } from '../../state/readings/readingSelectors';
import { showDay } from '../navigation/navigation';
import { DaysCard } from '../week/DaysCard';

/** Replaces the chart once today has no low sun left. */
export function TomorrowCard({ placeId, reading }: { placeId: string; reading: Reading }): ReactNode {
  const tomorrow = useAppSelector((state) => selectWeek(state, placeId)[1]);
  if (!tomorrow) return null;
  const link = { label: todayStrings.tomorrow, onPress: () => showDay(tomorrow.date) };
  return <DaysCard icon="moon" label={todayStrings.dayOver} link={link} days={[tomorrow]} reading={reading} />;
}
