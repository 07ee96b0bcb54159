import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reading } from '../../core/api/readingSchemas';
import { getPeakTimeMs, type DaySummary } from '../../core/forecast/daySummaries';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatShortDate, formatShortTime, formatShortWeekday } from '../../core/i18n/formatTime';
import { weekStrings } from '../../core/i18n/tabStrings';
import { FaceDirection } from '../forecast/FaceDirection';
import { useTimeFormat } from '../forecast/useTimeFormat';
import { ValuePill } from '../forecast/ValuePill';
import { showDay } from '../navigation/navigation';
import { AppText } from '../primitives/AppText';
import { DisclosureRow } from '../primitives/DisclosureRow';
import { Row } from '../primitives/Row';
import { useTextWidth } from '../primitives/useTextWidth';
import { DaylightAxis, DaylightCells } from './DaylightCells';

const DATE_WIDTH = 50;
const MAX_DATE_FONT_SCALE = 1.4;

interface DayRowProps {
  day: DaySummary;
  isToday: boolean;
  reading: Reading;
  /** The local hours of the cells, the same for every day of the week. */
  daylightHours: number[];
}

export function DayRow({ day, isToday, reading, daylightHours }: DayRowProps): ReactNode {
  const timeFormat = useTimeFormat(reading);
  const { date, status, peak, chance, isTimingApproximate } = day;
  const peakTime = peak && formatShortTime(getPeakTimeMs(peak, isTimingApproximate), timeFormat);
  const dateWidth = useTextWidth(DATE_WIDTH, MAX_DATE_FONT_SCALE);
  const hasAxis = isToday && daylightHours.length > 0;

  return (
    <DisclosureRow onPress={() => showDay(date)} style={hasAxis && styles.rowWithAxis}>
      <View style={{ minWidth: dateWidth }}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {isToday ? commonStrings.tabs.today : formatShortWeekday(date)}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
          {formatShortDate(date)}
        </AppText>
      </View>
      <View style={styles.detail}>
        {hasAxis && <DaylightAxis hours={daylightHours} is24Hour={timeFormat.is24Hour} />}
        {daylightHours.length > 0 && (
          <DaylightCells hours={daylightHours} intervals={day.intervals} utcOffsets={reading.utcOffsets} />
        )}
        <Row isSpread canWrap gap={4}>
          <AppText variant="caption" color="secondary">
            {status === 'possible'
              ? weekStrings.formatPeak(peakTime ?? '', isTimingApproximate)
              : forecastStrings.dayStatuses[status]}
          </AppText>
          {status === 'possible' && peak && <FaceDirection bearing={peak.faceBearing} />}
        </Row>
      </View>
      <ValuePill chance={chance} />
    </DisclosureRow>
  );
}

const styles = StyleSheet.create({
  rowWithAxis: { paddingTop: 31 },
  detail: { flex: 1, gap: 5, marginRight: 2 },
});
