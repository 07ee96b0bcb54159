import { sql, type Kysely } from 'kysely';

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
    )
  `.execute(database);
}
