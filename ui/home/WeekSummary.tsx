import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { Reading } from '../../core/api/readingSchemas';
import { commonStrings } from '../../core/i18n/commonStrings';
import { homeStrings } from '../../core/i18n/homeStrings';
import { useAppSelector } from '../../state/hooks';
import { selectWeek } from '../../state/readings/readingSelectors';
import { DaysCard } from '../week/DaysCard';

export const WeekSummary = memo(function WeekSummary({
  placeId,
  reading,
}: {
  placeId: string;
  reading: Reading;
}): ReactNode {
  const days = useAppSelector((state) => selectWeek(state, placeId));
  const link = { label: homeStrings.allDays, onPress: () => router.navigate('/week') };
  return (
    <DaysCard icon="calendar" label={commonStrings.tabs.week} link={link} days={days} reading={reading} startsToday />
  );
});
