import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table reports (
      id uuid primary key,
      install_id uuid not null,
      seen boolean not null,
      observed_at timestamptz not null,
      lat_r double precision not null,
      lon_r double precision not null,
      shown_value smallint not null check (shown_value between 0 and 100),
      mode text not null check (mode in ('estimate', 'conditions')),
      received_at timestamptz not null
    );
    create index reports_quota_index on reports (install_id, received_at);

    create table calibration (
      is_singleton boolean primary key default true check (is_singleton),
      computed_at timestamptz not null,
      brier_score double precision,
      bands json not null
    );
  `.execute(database);
}
