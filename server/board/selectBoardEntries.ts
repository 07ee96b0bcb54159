import type { Board, BoardEntry } from '../../core/api/boardSchemas';
import { getDistanceKm } from '../../core/geo/coordinates';
import { formatTime } from '../../core/i18n/formatTime';
import { sampleSunForMinute } from '../../core/solar/lowSun';
import { createFixedUtcOffsets } from '../../core/time/localTime';
import { getUtcOffsetMinutes } from '../../core/time/timeZones';
import type { RankedCell } from './boardStore';

const MAX_ENTRY_COUNT = 50;

/** Keeps one band of showers from filling the board. */
const MIN_ENTRY_DISTANCE_KM = 300;

export type BoardSelection = Pick<Board, 'cellCount' | 'entries'>;

function formatLocalTime(timeZone: string, nowMs: number): string {
  return formatTime(nowMs, { utcOffsets: createFixedUtcOffsets(getUtcOffsetMinutes(timeZone, nowMs)), is24Hour: true });
}

/** Narrows an hour's cells, best first, to the minute that contains `nowMs`. */
export function selectBoardEntries(rankedCells: RankedCell[], nowMs: number): BoardSelection {
  const lowSunCells = rankedCells.filter((cell) => sampleSunForMinute(cell, nowMs).lowSunRange);
  const entries: BoardEntry[] = [];
  for (const cell of lowSunCells.filter(({ value }) => value > 0)) {
    if (entries.some((entry) => getDistanceKm(entry, cell) < MIN_ENTRY_DISTANCE_KM)) continue;
    entries.push({ ...cell, localTime: formatLocalTime(cell.timeZone, nowMs) });
    if (entries.length === MAX_ENTRY_COUNT) break;
  }
  return { cellCount: lowSunCells.length, entries };
}
