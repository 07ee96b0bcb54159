import { sql, type RawBuilder } from 'kysely';
import type { GeocodeResult } from '../../core/api/placeSchemas';
import type { Database } from '../database/connectDatabase';
import { listSingleEdits } from './listSingleEdits';

/** A shorter prefix matches primary names only: "ba" must not find Munich through "Bavaria". */
const MIN_SECONDARY_PREFIX_LENGTH = 4;
/** Ranks Michigan above Mississippi for "jackson mi". */
const REGION_PREFIX_PENALTY = 1.5;
/** More than a reply holds, because one town can match through several keys. */
const ROWS_PER_FILTER = 40;

interface KeyPattern {
  key: string;
  match: 'exact' | 'prefix' | 'typo';
}

export interface TownFilter {
  name: KeyPattern;
  region?: KeyPattern;
}

export interface TownMatch extends GeocodeResult {
  score: number;
  isPrimary: boolean;
}

function createKeyCondition({ key, match }: KeyPattern): RawBuilder<unknown> {
  if (match === 'exact') return sql`key = ${key}`;
  if (match === 'typo') {
    // The subquery stops the planner from estimating each of several hundred keys, which is slower than the lookups.
    return sql`key = any(array(select unnest(string_to_array(${listSingleEdits(key).join()}, ','))))`;
  }
  // A key holds only letters and digits, so it contains no LIKE wildcard.
  return sql`key like ${`${key}%`}`;
}

function createFilterQuery({ name, region }: TownFilter): RawBuilder<unknown> {
  const conditions = [createKeyCondition(name)];
  // The length is in UTF-8 bytes, because names in other scripts are never primary and often short.
  if (name.match === 'prefix' && Buffer.byteLength(name.key) < MIN_SECONDARY_PREFIX_LENGTH) {
    conditions.push(sql`is_primary`);
  }
  if (region) {
    const codes = sql`(select code from region_names where ${createKeyCondition(region)})`;
    // EXISTS is evaluated first, and skips the name lookups when no region has the key.
    if (name.match !== 'exact') conditions.push(sql`exists ${codes}`);
    conditions.push(sql`(region_code in ${codes} or county_code in ${codes})`);
  }
  const scoreColumn = sql.ref(name.match === 'prefix' ? 'prefixScore' : 'exactScore');
  const penalty = region?.match === 'prefix' ? REGION_PREFIX_PENALTY : 0;
  return sql`(
    select town_id, is_primary, ${scoreColumn} - ${penalty} as score
    from town_names
    where ${sql.join(conditions, sql` and `)}
    order by ${scoreColumn} desc, town_id
    limit ${ROWS_PER_FILTER}
  )`;
}

/** Returns the best matches of any of `filters`, in descending order of score. A town can occur more than once. */
export async function findTownMatches(database: Database, filters: TownFilter[]): Promise<TownMatch[]> {
  if (filters.length === 0) return [];
  const { rows } = await sql<TownMatch>`
    select name, region, lat, lon, time_zone, score, is_primary
    from (${sql.join(filters.map(createFilterQuery), sql` union all `)}) as matches
    join towns on towns.id = matches.town_id
    order by score desc, towns.id
  `.execute(database);
  return rows;
}
