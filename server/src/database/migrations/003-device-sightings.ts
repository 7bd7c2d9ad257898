import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table device_sightings (
      store_id uuid not null,
      socket_id uuid not null,
      token_id uuid not null,
      membership_id uuid not null,
      seen_at timestamptz not null,
      connected boolean not null,
      primary key (store_id, socket_id)
    ) with (fillfactor = 50);
  `.execute(db);
}
