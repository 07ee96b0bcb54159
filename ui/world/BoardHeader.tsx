import type { ReactNode } from 'react';
import type { BoardEntry } from '../../core/api/boardSchemas';
import { clampValue } from '../../core/clampValue';
import { commonStrings } from '../../core/i18n/commonStrings';
import { forecastStrings } from '../../core/i18n/forecastStrings';
import { formatAge } from '../../core/i18n/formatTime';
import { capitalizeText, joinDetails } from '../../core/i18n/formatValue';
import { worldStrings } from '../../core/i18n/tabStrings';
import { getSunPosition, MAX_SUN_ELEVATION } from '../../core/solar/sunPosition';
import { BOARD_REQUEST_KEY } from '../../state/board/boardSlice';
import { refreshBoard } from '../../state/board/refreshBoard';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectRequestStatus } from '../../state/requests/requestsSlice';
import { selectDisplayFormat } from '../../state/settings/settingsSelectors';
import { FreshnessBadge } from '../forecast/FreshnessBadge';
import { LoadingCard } from '../forecast/LoadingCard';
import { ScreenTitle } from '../layout/ScreenTitle';
import { EmptyState } from '../primitives/EmptyState';
import { NoticeCard } from '../primitives/NoticeCard';
import { LeadCard } from '../sky/LeadCard';
import { describeBoardEntry } from './BoardRow';
import { useBoard } from './useBoard';

export function BoardHeader({ onEntryPress }: { onEntryPress: (entry: BoardEntry) => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { board, freshness, nowMs } = useBoard();
  const { is24Hour } = useAppSelector(selectDisplayFormat);
  const isOnline = useAppSelector(selectIsOnline);
  const { pendingId, lastResult } = useAppSelector((state) => selectRequestStatus(state, BOARD_REQUEST_KEY));
  const hasFailed = isOnline && lastResult === 'failed';
  const retryAction = {
    label: commonStrings.retry,
    isBusy: pendingId !== null,
    onPress: () => void dispatch(refreshBoard()),
  };
  const leader = board?.entries[0];
  const subtitle =
    board && freshness !== 'live'
      ? capitalizeText(forecastStrings.formatUpdated(formatAge(board.fetchedAt, nowMs)))
      : joinDetails(worldStrings.subtitle, board && worldStrings.formatCellCount(board.cellCount));

  return (
    <>
      <ScreenTitle title={commonStrings.tabs.world} subtitle={subtitle}>
        <FreshnessBadge freshness={freshness} />
      </ScreenTitle>
      {hasFailed && <NoticeCard icon="cloudOff" isWarning {...worldStrings.failed} action={retryAction} />}
      {!board && !isOnline && <EmptyState icon="wifiOff" isWarning {...forecastStrings.offline} />}
      {!board && isOnline && !hasFailed && <LoadingCard />}
      {board && !leader && <EmptyState icon="globe" {...worldStrings.empty} />}
      {leader && (
        <LeadCard
          label={worldStrings.leader}
          value={leader.value}
          mode={leader.mode}
          title={leader.label}
          detail={describeBoardEntry(leader, is24Hour)}
          // A stored board can outlast its leader's low sun.
          sunElevation={clampValue(getSunPosition(leader, nowMs).elevation, 0, MAX_SUN_ELEVATION)}
          onPress={() => onEntryPress(leader)}
        />
      )}
    </>
  );
}
