import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatShortDate } from '../../core/i18n/formatTime';
import { formatChance, joinDetails } from '../../core/i18n/formatValue';
import { reportStrings, shareStrings } from '../../core/i18n/reportStrings';
import type { Report } from '../../core/reports/report';
import { useAppDispatch } from '../../state/hooks';
import { retryReport } from '../../state/reports/sendPendingReports';
import { CARD_PADDING } from '../../theme/metrics';
import { Button } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { IconDisc } from '../primitives/IconDisc';
import { Row } from '../primitives/Row';
import { TitledText } from '../primitives/TextBlocks';
import { SyncStateBadge } from './SyncStateBadge';
import { useObservedTime } from './useObservedTime';

export function ReportRow({ report }: { report: Report }): ReactNode {
  const dispatch = useAppDispatch();
  const { date, time } = useObservedTime(report);
  const { id, seen, syncState, shownValue, mode, card } = report;
  const value = `${formatChance({ value: shownValue, mode })} ${forecastStrings.modes[mode]}`;

  return (
    <Row gap={12} style={styles.row}>
      <IconDisc icon={seen ? 'rainbow' : 'cloud'} size={44} />
      <View style={styles.text}>
        <TitledText
          title={joinDetails(seen ? reportStrings.seen : reportStrings.notSeen, card.placeName)}
          detail={joinDetails(formatShortDate(date), time, value)}
        />
        <Row canWrap style={styles.state}>
          <SyncStateBadge syncState={syncState} />
          {syncState === 'failed' && (
            <Button label={commonStrings.retry} onPress={() => void dispatch(retryReport(id))} />
          )}
        </Row>
      </View>
      {seen && <IconButton icon="share" label={shareStrings.card} onPress={() => router.navigate(`/share/${id}`)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', padding: CARD_PADDING, paddingRight: 8 },
  text: { flex: 1 },
  state: { rowGap: 8, marginTop: 6 },
});
