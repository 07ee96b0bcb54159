import pLimit from 'p-limit';
import { isForecastFailure, type ForecastFailure } from '../../core/forecast/loadReading';
import { scoreConditions, scoreEstimate } from '../../core/forecast/scoring';
import { floorToHour, HOUR_MS } from '../../core/time/durations';
import type { WorkerDependencies } from '../dependencies';
import { createBatchFetcher } from './batchFetcher';
import { listBoardCells, type CellHour } from './boardCells';
import { deleteValuesOutside, listBoardValues, storeBoardValues, type BoardValue } from './boardStore';
import { planHourRefresh, type DueCellHour } from './planHourRefresh';
import { splitIntoBatches } from './requestBatches';
import { scoreCellHours } from './scoreCellHours';

const BATCH_CONCURRENCY = 4;

export interface RefreshResult {
  /** The number of cell hours requested. */
  dueCount: number;
  /** The number of cell hours left without any value. */
  missingCount: number;
  failures: ForecastFailure[];
}

/** Makes the changes that need no forecast, and returns the cell hours of this hour and the next that need one. */
async function prepareRefresh({ database, settings }: WorkerDependencies, nowMs: number): Promise<DueCellHour[]> {
  const currentHourMs = floorToHour(nowMs);
  const hourStartsMs = [currentHourMs, currentHourMs + HOUR_MS];
  const cells = await listBoardCells(database, settings.BOARD_CELL_LIMIT);
  await deleteValuesOutside(database, { townIds: cells.map(({ townId }) => townId), hourStartsMs, nowMs });

  const storedValues = await listBoardValues(database);
  const plans = hourStartsMs.map((hourStartMs) =>
    planHourRefresh({ hourStartMs, cells, storedValues, freshFromMs: currentHourMs }),
  );
  for (const { zeroValues } of plans) await storeBoardValues(database, zeroValues, nowMs);
  return plans.flatMap(({ dueCellHours }) => dueCellHours);
}

function includesCellHour(values: BoardValue[], { townId, hourStartMs }: CellHour): boolean {
  return values.some((value) => value.townId === townId && value.hourStart.getTime() === hourStartMs);
}

/**
 * Scores the cells with low sun in this hour or the next. Each batch is stored as it completes, and estimates fetched
 * during this hour are kept, so a repeated run does only the work that an earlier one left.
 */
export async function refreshBoard(dependencies: WorkerDependencies, abortSignal: AbortSignal): Promise<RefreshResult> {
  const { database, forecastSource, getNowMs } = dependencies;
  const nowMs = getNowMs();
  const dueCellHours = await prepareRefresh(dependencies, nowMs);
  const fetchEnsemble = createBatchFetcher(forecastSource.fetchEnsemble, abortSignal);
  const fetchDeterministic = createBatchFetcher(forecastSource.fetchDeterministic, abortSignal);
  const result: RefreshResult = { dueCount: dueCellHours.length, missingCount: 0, failures: [] };

  function recordFailure(error: unknown): BoardValue[] {
    if (!isForecastFailure(error)) throw error;
    result.failures.push(error);
    return [];
  }

  async function refreshBatch(batch: DueCellHour[]): Promise<void> {
    const estimates = await scoreCellHours(batch, fetchEnsemble, scoreEstimate).catch(recordFailure);
    const unscored = batch.filter((cellHour) => !cellHour.hasStoredValue && !includesCellHour(estimates, cellHour));
    const scores = await scoreCellHours(unscored, fetchDeterministic, scoreConditions).catch(recordFailure);
    await storeBoardValues(database, [...estimates, ...scores], nowMs);
    result.missingCount += unscored.length - scores.length;
  }

  const limit = pLimit(BATCH_CONCURRENCY);
  // After a rejection, the queued batches would otherwise continue beside the next run.
  await limit.map(splitIntoBatches(dueCellHours), refreshBatch).finally(() => limit.clearQueue());
  return result;
}
