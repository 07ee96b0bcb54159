import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Reading } from '../../core/api/readingSchemas';
import { commonStrings } from '../../core/i18n/commonStrings';
import { homeStrings } from '../../core/i18n/homeStrings';
import { HourlyChart } from '../forecast/HourlyChart';
import { SummaryCard } from './SummaryCard';

export function TodaySummary({ reading, nowMs }: { reading: Reading; nowMs: number }): ReactNode {
  return (
    <SummaryCard
      icon="clock"
      label={commonStrings.tabs.today}
      link={{ label: homeStrings.allHours, onPress: () => router.navigate('/today') }}
    >
      <HourlyChart reading={reading} nowMs={nowMs} />
    </SummaryCard>
  );
}
