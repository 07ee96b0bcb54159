import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import type { Board } from '../../core/api/boardSchemas';
import type { Freshness } from '../../core/forecast/freshness';
import { selectBoardFreshness } from '../../state/board/boardSelectors';
import { selectBoard } from '../../state/board/boardSlice';
import { refreshBoardIfDue } from '../../state/board/refreshBoard';
import { selectIsOnline, selectNowMs } from '../../state/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';

/** Returns the stored board, and keeps it current while the calling screen is focused. */
export function useBoard(): { board: Board | null; freshness: Freshness | null; nowMs: number } {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const nowMs = useAppSelector(selectNowMs);

  useEffect(() => {
    if (isFocused && isOnline) void dispatch(refreshBoardIfDue());
  }, [dispatch, isFocused, isOnline, nowMs]);

  return { board: useAppSelector(selectBoard), freshness: useAppSelector(selectBoardFreshness), nowMs };
}
