import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table alert_registrations (
      token_hash bytea primary key,
      last_contact_at timestamptz not null
    );

    create table alert_subscriptions (
      token_hash bytea not null references alert_registrations on delete cascade,
      place_id uuid not null,
      lat double precision not null,
      lon double precision not null,
      time_zone text not null,
      threshold smallint not null,
      updated_at timestamptz not null,
      primary key (token_hash, place_id)
    );
    create index alert_subscriptions_inputs_index on alert_subscriptions (lat, lon, time_zone, threshold);

    create table alert_forecasts (
      lat double precision not null,
      lon double precision not null,
      time_zone text not null,
      threshold smallint not null,
      fetched_at timestamptz not null,
      utc_offsets json not null,
      windows json not null,
      primary key (lat, lon, time_zone, threshold)
    );
  `.execute(database);
}
