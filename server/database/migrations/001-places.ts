import { sql, type Kysely } from 'kysely';

// The "C" collation orders keys by code point, so that a prefix is one index range.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table towns (
      id integer primary key,
      name text not null,
      region text not null,
      lat double precision not null,
      lon double precision not null,
      population integer not null,
      time_zone text not null
    );
    create index towns_lat_index on towns (lat);

    create table town_names (
      key text collate "C" not null,
      town_id integer not null,
      region_code text collate "C" not null,
      county_code text collate "C" not null,
      is_primary boolean not null,
      exact_score real not null,
      prefix_score real not null
    );
    create index town_names_key_index on town_names (key);
    create index town_names_primary_key_index on town_names (key) where is_primary;

    create table region_names (
      key text collate "C" not null,
      code text collate "C" not null,
      primary key (key, code)
    );

    create table gazetteer_imports (version text primary key);
  `.execute(database);
}
