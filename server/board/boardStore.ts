import { sql } from 'kysely';
import type { BoardEntry } from '../../core/api/boardSchemas';
import type { Mode } from '../../core/api/readingSchemas';
import { roundCoordinates } from '../../core/geo/coordinates';
import type { Database } from '../database/connectDatabase';
import { getCellId } from './boardCells';

export interface BoardValue {
  townId: number;
  hourStart: Date;
  mode: Mode;
  value: number;
}

export interface StoredBoardValue extends BoardValue {
  fetchedAt: Date;
}

export type RankedCell = Omit<BoardEntry, 'localTime'>;

export interface HourVersion {
  /** Changes whenever a value of the hour is written or deleted. */
  revision: string;
  /** The fetch time of the hour's oldest value. */
  fetchedAt: Date;
}

export function listBoardValues(database: Database): Promise<StoredBoardValue[]> {
  return database.selectFrom('boardValues').select(['townId', 'hourStart', 'mode', 'value', 'fetchedAt']).execute();
}

export async function storeBoardValues(database: Database, values: BoardValue[], fetchedAtMs: number): Promise<void> {
  if (values.length === 0) return;
  await database
    .insertInto('boardValues')
    .values(values.map((value) => ({ ...value, fetchedAt: new Date(fetchedAtMs) })))
    .onConflict((conflict) =>
      conflict.columns(['hourStart', 'townId']).doUpdateSet((builder) => ({
        mode: builder.ref('excluded.mode'),
        value: builder.ref('excluded.value'),
        fetchedAt: builder.ref('excluded.fetchedAt'),
        revision: builder.ref('excluded.revision'),
      })),
    )
    .execute();
}

interface BoardScope {
  townIds: number[];
  hourStartsMs: number[];
  nowMs: number;
}

/** Deletes the values of other towns and hours, and those dated after `nowMs` by a clock that has since moved back. */
export async function deleteValuesOutside(database: Database, scope: BoardScope): Promise<void> {
  const hourStarts = scope.hourStartsMs.map((hourStartMs) => new Date(hourStartMs));
  await sql`
    delete from board_values
    where town_id <> all(${scope.townIds}) or hour_start <> all(${hourStarts}) or fetched_at > ${new Date(scope.nowMs)}
  `.execute(database);
}

/** Returns null when the hour has no stored value. */
export async function getHourVersion(database: Database, hourStartMs: number): Promise<HourVersion | null> {
  const version = await database
    .selectFrom('boardValues')
    .select(({ fn }) => [fn.sum<string>('revision').as('revision'), fn.min('fetchedAt').as('fetchedAt')])
    .where('hourStart', '=', new Date(hourStartMs))
    .groupBy('hourStart')
    .executeTakeFirst();
  return version ?? null;
}

/** Lists an hour's estimates, then its Conditions scores, each by descending value and then population. */
export async function listRankedCells(database: Database, hourStartMs: number): Promise<RankedCell[]> {
  const towns = await database
    .selectFrom('boardValues')
    .innerJoin('towns', 'towns.id', 'boardValues.townId')
    .select(['name as label', 'region', 'lat', 'lon', 'timeZone', 'mode', 'value'])
    .where('hourStart', '=', new Date(hourStartMs))
    .orderBy(sql`mode = 'estimate' desc, value desc, population desc, id`)
    .execute();
  return towns.map((town) => ({ ...town, ...roundCoordinates(town), cellId: getCellId(town) }));
}
