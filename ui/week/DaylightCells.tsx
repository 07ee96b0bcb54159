import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Interval } from '../../core/api/readingSchemas';
import { getChance } from '../../core/forecast/chance';
import { getLocalHour } from '../../core/forecast/weekOverview';
import { formatAxisHour } from '../../core/i18n/formatTime';
import type { UtcOffsets } from '../../core/time/localTime';
import { useColors } from '../../theme/colorScheme';
import { getLevelColors } from '../forecast/levelColors';
import { useIsCompact } from '../layout/useCardWidth';
import { AppText } from '../primitives/AppText';
import { Row } from '../primitives/Row';

const CELL_GAP = 2;
const AXIS_LABEL_COUNT = 4;
const COMPACT_AXIS_LABEL_COUNT = 3;

interface DaylightCellsProps {
  hours: number[];
  intervals: Interval[];
  utcOffsets: UtcOffsets;
}

/** One cell per local hour, coloured by value. An hour without a value is faded. */
export function DaylightCells({ hours, intervals, utcOffsets }: DaylightCellsProps): ReactNode {
  const colors = useColors();
  const chanceByHour = new Map(intervals.map((interval) => [getLocalHour(interval, utcOffsets), getChance(interval)]));
  return (
    <Row gap={CELL_GAP}>
      {hours.map((hour) => {
        const chance = chanceByHour.get(hour) ?? null;
        const backgroundColor = colors[getLevelColors(chance).fill];
        return <View key={hour} style={[styles.cell, !chance && styles.emptyCell, { backgroundColor }]} />;
      })}
    </Row>
  );
}

/** Hour labels, positioned above the cells that follow it. */
export function DaylightAxis({ hours, is24Hour }: { hours: number[]; is24Hour: boolean }): ReactNode {
  const labelCount = useIsCompact() ? COMPACT_AXIS_LABEL_COUNT : AXIS_LABEL_COUNT;
  const labelStep = Math.ceil(hours.length / labelCount);
  return (
    <Row aria-hidden gap={CELL_GAP} style={styles.axis}>
      {hours.map((hour, index) => (
        <View key={hour} style={styles.axisCell}>
          {index % labelStep === 0 && (
            <AppText variant="small" color="secondary" style={styles.axisLabel}>
              {formatAxisHour(hour, is24Hour)}
            </AppText>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, height: 14, borderRadius: 4 },
  emptyCell: { opacity: 0.4 },
  axis: { position: 'absolute', top: -19, left: 0, right: 0 },
  axisCell: { flex: 1, minWidth: 0 },
  axisLabel: { width: 30 },
});
