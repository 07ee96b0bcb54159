import { sql } from 'kysely';
import { roundCoordinates, type Coordinates } from '../../core/geo/coordinates';
import type { SunSample } from '../../core/solar/lowSun';
import type { Database } from '../database/connectDatabase';

/** A 1° cell, sampled at its most populous town. */
export interface BoardCell {
  townId: number;
  /** At two decimals, as the phone requests them for a reading. */
  coordinates: Coordinates;
}

/** One cell during one UTC hour. */
export interface CellHour extends BoardCell {
  hourStartMs: number;
  sun: SunSample;
}

/** Returns the south-west corner of the cell that holds a town, such as "60,5". */
export function getCellId({ lat, lon }: Coordinates): string {
  return `${Math.floor(lat)},${Math.floor(lon)}`;
}

/** Lists the cells that hold a town, from the most populous town down, up to `cellLimit`. */
export async function listBoardCells(database: Database, cellLimit?: number): Promise<BoardCell[]> {
  const largestTowns = database
    .selectFrom('towns')
    .select(['id', 'lat', 'lon', 'population'])
    .distinctOn([sql`floor(lat)`, sql`floor(lon)`])
    .orderBy(sql`floor(lat), floor(lon), population desc, id`);
  const towns = await database
    .selectFrom(largestTowns.as('largestTowns'))
    .select(['id', 'lat', 'lon'])
    .orderBy('population', 'desc')
    .orderBy('id')
    .limit(cellLimit ?? null)
    .execute();
  return towns.map((town) => ({ townId: town.id, coordinates: roundCoordinates(town) }));
}
