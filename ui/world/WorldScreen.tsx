import { useCallback, type ReactNode } from 'react';
import type { BoardEntry } from '../../core/api/boardSchemas';
import { selectBoard } from '../../state/board/boardSlice';
import { refreshBoard } from '../../state/board/refreshBoard';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { openBoardEntry } from '../../state/places/placeThunks';
import { ForecastFooter } from '../forecast/ForecastFooter';
import { CardList } from '../layout/CardList';
import { useTabListLayout } from '../layout/useTabListLayout';
import { showHome } from '../navigation/navigation';
import { BoardHeader } from './BoardHeader';
import { BoardRow } from './BoardRow';

export function WorldScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const layout = useTabListLayout(refreshBoard());
  const board = useAppSelector(selectBoard);
  const entries = board?.entries ?? [];

  const openEntry = useCallback(
    (entry: BoardEntry) => {
      dispatch(openBoardEntry(entry));
      showHome();
    },
    [dispatch],
  );

  function getRank(entry: BoardEntry): number {
    return entries.filter(({ mode }) => mode === entry.mode).indexOf(entry) + 1;
  }

  return (
    <CardList
      {...layout}
      items={entries.slice(1)}
      getKey={({ cellId }) => cellId}
      renderRow={(entry) => <BoardRow entry={entry} rank={getRank(entry)} onPress={openEntry} />}
      header={<BoardHeader onEntryPress={openEntry} />}
      footer={board && <ForecastFooter attribution={board.attribution} values={entries} />}
    />
  );
}
