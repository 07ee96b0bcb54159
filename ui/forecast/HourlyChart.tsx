import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Interval, Reading } from '../../core/api/readingSchemas';
import { getChance } from '../../core/forecast/chance';
import { findIntervalIndex, findPeakInterval, getTodayIntervals } from '../../core/forecast/intervals';
import { getSunPhase } from '../../core/forecast/sunGeometry';
import { commonStrings } from '../../core/i18n/commonStrings';
import { formatShortTime } from '../../core/i18n/formatTime';
import { formatChance, joinPhrases } from '../../core/i18n/formatValue';
import { createStylesHook, useColors } from '../../theme/colorScheme';
import { CARD_PADDING } from '../../theme/metrics';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/typography';
import { useCardWidth } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import { getLevelColors } from './levelColors';
import { useTimeFormat } from './useTimeFormat';
import { ValueText } from './ValueText';

const LABEL_WIDTH = 46;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 58;

/** Keeps a day of small values from filling the chart. */
const MIN_AXIS_VALUE = 30;

function BarLabel({ interval }: { interval: Interval }): ReactNode {
  const phase = getSunPhase(interval);
  if (phase !== 'low') return <Icon name={phase === 'down' ? 'moon' : 'sun'} size={16} color="secondary" />;
  return (
    <ValueText
      chance={getChance(interval)}
      variant={interval.mode === 'conditions' ? 'captionStrong' : 'control'}
      color={interval.value ? 'heading' : 'secondary'}
      maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
    />
  );
}

/** Bars from now to midnight. Late in the day it continues past midnight to fill its width. */
export function HourlyChart({ reading, nowMs }: { reading: Reading; nowMs: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const timeFormat = useTimeFormat(reading);
  const labelCapacity = Math.floor((useCardWidth() - 2 * CARD_PADDING) / LABEL_WIDTH);

  const todayIntervals = getTodayIntervals(reading, nowMs);
  const startIndex = findIntervalIndex(reading, nowMs);
  const intervals = [
    ...todayIntervals,
    ...reading.intervals.slice(startIndex + todayIntervals.length, startIndex + labelCapacity),
  ];
  const times = intervals.map(({ start }, index) =>
    index === 0 ? commonStrings.now : formatShortTime(Date.parse(start), timeFormat),
  );
  const description = joinPhrases(
    ...intervals.map((interval, index) => `${times[index]} ${formatChance(getChance(interval))}`),
  );

  // When not every bar has room for a label, the value labels are spaced so that the peak has one.
  const labelStep = Math.ceil(intervals.length / labelCapacity);
  const peak = findPeakInterval(todayIntervals);
  const peakIndex = peak ? intervals.indexOf(peak) : 0;
  const axisValue = Math.max(MIN_AXIS_VALUE, ...intervals.map(({ value }) => value ?? 0));

  return (
    <View accessible role="img" aria-label={description} style={[styles.chart, labelStep > 1 && styles.denseChart]}>
      {intervals.map((interval, index) => {
        const height = MIN_BAR_HEIGHT + ((MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * (interval.value ?? 0)) / axisValue;
        const backgroundColor = colors[getLevelColors(getChance(interval)).fill];
        return (
          <View key={interval.start} style={[styles.column, index === 0 && labelStep === 1 && styles.currentColumn]}>
            <View style={styles.label}>
              {(index - peakIndex) % labelStep === 0 && <BarLabel interval={interval} />}
            </View>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <View style={styles.label}>
              {index % labelStep === 0 && (
                <AppText variant="small" color={index === 0 ? 'accent' : 'secondary'}>
                  {times[index]}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row' },
  denseChart: { paddingHorizontal: 6 },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingVertical: 6,
    borderRadius: 14,
  },
  currentColumn: { backgroundColor: colors.selected },
  label: { width: LABEL_WIDTH + 14, height: 19, alignItems: 'center', justifyContent: 'center' },
  bar: { width: '72%', maxWidth: 24, borderRadius: 8 },
}));
