import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../core/api/readingSchemas';
import type { DaySummary } from '../../core/forecast/daySummaries';
import { listDaylightHours } from '../../core/forecast/weekOverview';
import { CARD_PADDING } from '../../theme/metrics';
import { DividedList, UnpaddedCard } from '../primitives/Card';
import { CardHeading, type CardHeadingProps } from '../primitives/CardHeading';
import { DayRow } from './DayRow';

interface DaysCardProps extends CardHeadingProps {
  days: DaySummary[];
  reading: Reading;
  startsToday?: boolean;
}

/** Week rows under a heading, for the other tabs. */
export function DaysCard({ days, reading, startsToday = false, ...heading }: DaysCardProps): ReactNode {
  const daylightHours = listDaylightHours(reading);
  return (
    <UnpaddedCard>
      <View style={styles.heading}>
        <CardHeading {...heading} />
      </View>
      <DividedList>
        {days.map((day, index) => (
          <DayRow
            key={day.date}
            day={day}
            isToday={startsToday && index === 0}
            reading={reading}
            daylightHours={daylightHours}
          />
        ))}
      </DividedList>
    </UnpaddedCard>
  );
}

const styles = StyleSheet.create({ heading: { padding: CARD_PADDING, paddingBottom: 6 } });
