import { LRUCache } from 'lru-cache';
import type { Board } from '../../core/api/boardSchemas';
import { floorToHour, floorToMinute, formatIsoTime } from '../../core/time/durations';
import type { Database } from '../database/connectDatabase';
import { getHourVersion, listRankedCells, type RankedCell } from './boardStore';
import { selectBoardEntries, type BoardSelection } from './selectBoardEntries';

interface BoardCache {
  /** Returns null when nothing stored covers the hour of `nowMs`. */
  getBoard: (nowMs: number) => Promise<Omit<Board, 'attribution'> | null>;
}

/** Reads an hour's rows once per revision, and checks their sun once per minute. It never serves an old revision. */
export function createBoardCache(database: Database): BoardCache {
  const cellsByRevision = new LRUCache<string, RankedCell[], number>({
    max: 2,
    // A request in flight still resolves when its entry is evicted.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleCells, { context: hourStartMs }) => listRankedCells(database, hourStartMs),
  });
  let latest: { key: string; selection: BoardSelection } | undefined;

  return {
    async getBoard(nowMs) {
      const hourStartMs = floorToHour(nowMs);
      const version = await getHourVersion(database, hourStartMs);
      if (!version) return null;

      const cells = await cellsByRevision.forceFetch(`${hourStartMs},${version.revision}`, { context: hourStartMs });
      const key = `${floorToMinute(nowMs)},${version.revision}`;
      if (latest?.key !== key) latest = { key, selection: selectBoardEntries(cells, nowMs) };
      return { fetchedAt: formatIsoTime(version.fetchedAt.getTime()), ...latest.selection };
    },
  };
}
