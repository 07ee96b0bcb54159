import { sampleSunForHour } from '../../core/solar/lowSun';
import type { BoardCell, CellHour } from './boardCells';
import type { BoardValue, StoredBoardValue } from './boardStore';

export interface DueCellHour extends CellHour {
  hasStoredValue: boolean;
}

export interface HourPlan {
  /** The cell hours to request from the forecast source. */
  dueCellHours: DueCellHour[];
  /** The values that need no forecast. */
  zeroValues: BoardValue[];
}

interface HourPlanInput {
  hourStartMs: number;
  cells: BoardCell[];
  storedValues: StoredBoardValue[];
  /** An estimate fetched at or after this time is not requested again. */
  freshFromMs: number;
}

export function planHourRefresh({ hourStartMs, cells, storedValues, freshFromMs }: HourPlanInput): HourPlan {
  const lowSunCellHours = cells
    .map((cell) => ({ ...cell, hourStartMs, sun: sampleSunForHour(cell.coordinates, hourStartMs) }))
    .filter(({ sun }) => sun.lowSunRange);

  // A small BOARD_CELL_LIMIT can leave an hour without low sun. Its board is then empty, not unavailable.
  if (lowSunCellHours.length === 0) {
    const hourStart = new Date(hourStartMs);
    return {
      dueCellHours: [],
      zeroValues: cells.map(({ townId }) => ({ townId, hourStart, mode: 'estimate', value: 0 })),
    };
  }

  const hourValues = storedValues.filter(({ hourStart }) => hourStart.getTime() === hourStartMs);
  const storedValueByTownId = new Map(hourValues.map((value) => [value.townId, value]));
  const dueCellHours = lowSunCellHours.flatMap((cellHour) => {
    const storedValue = storedValueByTownId.get(cellHour.townId);
    const isFresh = storedValue?.mode === 'estimate' && storedValue.fetchedAt.getTime() >= freshFromMs;
    return isFresh ? [] : { ...cellHour, hasStoredValue: storedValue !== undefined };
  });
  return { dueCellHours, zeroValues: [] };
}
