import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BoardEntry } from '../../core/api/boardSchemas';
import { formatMinuteOfDay, parseMinuteOfDay } from '../../core/i18n/formatTime';
import { joinDetails } from '../../core/i18n/formatValue';
import { worldStrings } from '../../core/i18n/tabStrings';
import { useAppSelector } from '../../state/hooks';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { CARD_PADDING } from '../../theme/metrics';
import { ValuePill } from '../forecast/ValuePill';
import { AppText } from '../primitives/AppText';
import { DisclosureRow } from '../primitives/DisclosureRow';
import { TitledText } from '../primitives/TextBlocks';

export function describeBoardEntry({ region, localTime }: BoardEntry, is24Hour: boolean): string {
  return joinDetails(region, formatMinuteOfDay(parseMinuteOfDay(localTime), is24Hour));
}

/** The name, region, local time and value, for use inside a row. */
export function BoardEntrySummary({ entry }: { entry: BoardEntry }): ReactNode {
  const { is24Hour } = useAppSelector(selectDisplayFormat);
  return (
    <>
      <View style={styles.text}>
        <TitledText title={entry.label} detail={describeBoardEntry(entry, is24Hour)} />
      </View>
      <ValuePill chance={{ value: entry.value, mode: entry.mode, rain: true }} />
    </>
  );
}

interface BoardRowProps {
  entry: BoardEntry;
  /** From 1, among the entries of the same mode. */
  rank: number;
  onPress: (entry: BoardEntry) => void;
}

export const BoardRow = memo(function BoardRow({ entry, rank, onPress }: BoardRowProps): ReactNode {
  return (
    <>
      {rank === 1 && (
        <AppText role="heading" variant="label" color="secondary" style={styles.heading}>
          {worldStrings.scoresHeading}
        </AppText>
      )}
      <DisclosureRow onPress={() => onPress(entry)}>
        <AppText variant="rowStrong" color="secondary" style={styles.rank}>
          {rank}
        </AppText>
        <BoardEntrySummary entry={entry} />
      </DisclosureRow>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_PADDING, paddingTop: 18, paddingBottom: 2 },
  rank: { minWidth: 22 },
  text: { flex: 1 },
});
