import type { Board, BoardEntry } from '../../core/api/boardSchemas';
import { getDistanceKm, roundCoordinates } from '../../core/geo/coordinates';
import { sampleSunForMinute } from '../../core/solar/lowSun';
import { createFixedUtcOffsets, getWallClock } from '../../core/time/localTime';
import { getUtcOffsetMinutes } from '../../core/time/timeZones';
import { getCellId } from './boardCells';
import type { TownValue } from './boardStore';

const MAX_ENTRY_COUNT = 50;

/** Keeps one band of showers from filling the board. */
const MIN_ENTRY_DISTANCE_KM = 300;

function formatLocalTime(timeZone: string, nowMs: number): string {
  const wallClock = getWallClock(nowMs, createFixedUtcOffsets(getUtcOffsetMinutes(timeZone, nowMs)));
  return wallClock.toISOString().slice(11, 16);
}

function createEntry(town: TownValue, nowMs: number): BoardEntry {
  const { name, region, timeZone, value, mode } = town;
  const localTime = formatLocalTime(timeZone, nowMs);
  return { cellId: getCellId(town), ...roundCoordinates(town), label: name, region, timeZone, value, mode, localTime };
}

/** Narrows an hour's values, best first, to the minute that contains `nowMs`. */
export function selectBoardEntries(rankedTowns: TownValue[], nowMs: number): Pick<Board, 'cellCount' | 'entries'> {
  const lowSunTowns = rankedTowns.filter((town) => sampleSunForMinute(roundCoordinates(town), nowMs).lowSunRange);
  const entries: BoardEntry[] = [];
  for (const town of lowSunTowns.filter(({ value }) => value > 0)) {
    const coordinates = roundCoordinates(town);
    if (entries.some((entry) => getDistanceKm(entry, coordinates) < MIN_ENTRY_DISTANCE_KM)) continue;
    entries.push(createEntry(town, nowMs));
    if (entries.length === MAX_ENTRY_COUNT) break;
  }
  return { cellCount: lowSunTowns.length, entries };
}
