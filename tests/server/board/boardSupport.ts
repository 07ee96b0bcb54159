import type { JobHelpers } from 'graphile-worker';
import { vi } from 'vitest';
import { boardSchema, type Board } from '../../../core/api/boardSchemas';
import { getDistanceKm } from '../../../core/geo/coordinates';
import type { TemporaryDatabase } from '../../../dev/databases';
import { createFakeForecast } from '../../../dev/fakeForecast';
import { createFixedMembers, type WeatherModel } from '../../../dev/sampleWeather';
import { createBoardJob } from '../../../server/board/boardJob';
import type { TownRow } from '../../../server/places/tables';
import { createTestServer } from '../../support/testServer';

type TestTown = Omit<TownRow, 'id' | 'population'> & {
  population?: number;
  /** The members of 40 with sunlit rain within 13 km of the town. The default of 10 gives the value 25. */
  hitCount?: number;
};

/** Returns up to 800 towns, one per cell, each with low sun in the hours from 15:00 and 16:00 UTC on 12 April. */
export function createTownGrid(townCount: number): TestTown[] {
  return Array.from({ length: townCount }, (_, index) => ({
    name: `Town ${index}`,
    region: 'Grid',
    lat: -30 + Math.floor(index / 8),
    lon: -5 + 3 * (index % 8),
    timeZone: 'UTC',
  }));
}

async function replaceTowns({ database }: TemporaryDatabase, towns: TestTown[]): Promise<void> {
  const rows = towns.map(({ name, region, lat, lon, timeZone, population = 1000 }, id) => {
    return { id, name, region, lat, lon, timeZone, population };
  });
  await database.deleteFrom('boardValues').execute();
  await database.deleteFrom('towns').execute();
  await database.insertInto('towns').values(rows).execute();
}

function createTownWeather(towns: TestTown[]): WeatherModel {
  return (location) => createFixedMembers(towns.find((town) => getDistanceKm(town, location) < 13)?.hitCount ?? 10);
}

/** Stores `towns` under an empty board, and creates a server and a job that share a clock and a fake forecast. */
export async function createTestBoard(testDatabase: TemporaryDatabase, towns: TestTown[]) {
  await replaceTowns(testDatabase, towns);
  const forecast = createFakeForecast({ getWeather: createTownWeather(towns) });
  const fetchEnsemble = vi.spyOn(forecast, 'fetchEnsemble');
  const fetchDeterministic = vi.spyOn(forecast, 'fetchDeterministic');
  const context = await createTestServer(testDatabase, { forecastSource: forecast });

  async function runJob(abortSignal = new AbortController().signal): Promise<void> {
    const { tasks, hourlyTaskName } = createBoardJob(context.dependencies);
    await tasks[hourlyTaskName]?.({}, { abortSignal } as JobHelpers);
  }

  async function fetchBoard(): Promise<Board> {
    return boardSchema.parse((await context.server.inject('/board')).json());
  }

  /** Returns each entry as "label value mode". */
  async function fetchEntries(): Promise<string[]> {
    return (await fetchBoard()).entries.map(({ label, value, mode }) => `${label} ${value} ${mode}`);
  }

  return { ...context, forecast, fetchEnsemble, fetchDeterministic, runJob, fetchBoard, fetchEntries };
}
