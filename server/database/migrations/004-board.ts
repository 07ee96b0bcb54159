import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  // town_id has no foreign key, so that a gazetteer import can replace `towns` under a live board.
  await sql`
    create table board_values (
      hour_start timestamptz not null,
      town_id integer not null,
      mode text not null check (mode in ('estimate', 'conditions')),
      value smallint not null check (value between 0 and 100),
      fetched_at timestamptz not null,
      revision bigserial,
      primary key (hour_start, town_id)
    )
  `.execute(database);
}
