import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { commonStrings } from '../../core/i18n/commonStrings';
import { formatShortTime, formatShortWeekday } from '../../core/i18n/formatTime';
import { areaStrings } from '../../core/i18n/tabStrings';
import { DAY_MS } from '../../core/time/durations';
import { getLocalDate } from '../../core/time/localTime';
import { useTimeFormat } from '../forecast/useTimeFormat';
import { SegmentedControl } from '../primitives/SegmentedControl';
import type { AreaSelection } from './useAreaOutlook';

interface HourSelectorProps extends AreaSelection {
  onChange: (selectedStart: string | null) => void;
}

/** Offers now, and each low-sun hour of the next 24. */
export function HourSelector({ reading, selectedStart, nowMs, onChange }: HourSelectorProps): ReactNode {
  const timeFormat = useTimeFormat(reading);
  const today = getLocalDate(nowMs, reading.utcOffsets);

  const hourOptions = reading.intervals.flatMap(({ start, lowSunRange }) => {
    const startMs = Date.parse(start);
    if (!lowSunRange || startMs <= nowMs || startMs > nowMs + DAY_MS) return [];
    const date = getLocalDate(startMs, reading.utcOffsets);
    const time = formatShortTime(startMs, timeFormat);
    return { value: start, label: date === today ? time : `${formatShortWeekday(date)} ${time}` };
  });

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
      <SegmentedControl
        label={areaStrings.hour}
        options={[{ value: null, label: commonStrings.now }, ...hourOptions]}
        value={selectedStart}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: 12 } });
