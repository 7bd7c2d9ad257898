import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key,
      username text not null unique,
      display_name text not null,
      password_hash text not null,
      created_at timestamptz not null
    );

    create table tokens (
      id uuid primary key,
      user_id uuid not null references users,
      secret_hash text not null unique,
      created_at timestamptz not null
    );
    create index tokens_by_user on tokens (user_id);

    create table reset_codes (
      user_id uuid primary key references users,
      code_hash text not null,
      store_id uuid not null,
      issued_by uuid not null,
      expires_at timestamptz not null
    );

    create table invites (
      code text primary key,
      id uuid not null,
      store_id uuid not null,
      role text not null,
      staff_profile_id uuid,
      team_id uuid,
      created_by uuid not null,
      created_at timestamptz not null,
      expires_at timestamptz not null,
      used_by uuid references users
    );
  `.execute(db);
}
