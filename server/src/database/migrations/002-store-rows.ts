import { sql, type Kysely } from 'kysely';

// Every key leads with the store's id. The two exclusion constraints are checked at the end of a
// statement, so one statement may end a stay and begin the next.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table store_clocks (
      store_id uuid primary key,
      clock timestamptz not null,
      epoch uuid not null,
      today date not null,
      first_day date not null
    ) with (fillfactor = 50);

    create table store_journal (
      store_id uuid not null,
      updated_at timestamptz not null,
      tags text[] not null,
      body text not null,
      primary key (store_id, updated_at)
    );
    alter table store_journal alter body set storage external;

    create table op_receipts (
      store_id uuid not null,
      membership_id uuid not null,
      client_id uuid not null,
      updated_at timestamptz not null,
      refusal json,
      primary key (store_id, client_id, membership_id)
    );
    create index op_receipts_by_member on op_receipts (store_id, membership_id, updated_at);

    create table audit_entries (
      store_id uuid not null,
      id bigint generated always as identity,
      actor_membership_id uuid not null,
      at timestamptz not null,
      tapped_at timestamptz not null,
      client_id uuid,
      op_table text not null,
      action text not null,
      entity text not null,
      entity_id uuid not null,
      before json,
      after json,
      primary key (store_id, id)
    );
    create index audit_entries_by_row on audit_entries (store_id, entity_id);
    create index audit_entries_by_kind on audit_entries (store_id, entity, actor_membership_id, at, id);

    create table stores (
      store_id uuid not null,
      id uuid not null check (id = store_id),
      updated_at timestamptz not null,
      name text not null,
      timezone text not null,
      business_day_start_hour int not null check (business_day_start_hour between 0 and 23),
      rate_table_id uuid,
      primary key (store_id, id)
    );

    create table memberships (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      user_id uuid not null references users,
      display_name text not null,
      role text not null,
      staff_profile_id uuid,
      active boolean not null,
      primary key (store_id, id),
      unique (user_id, store_id)
    );

    create table teams (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      name text not null,
      lead_membership_id uuid,
      rate_table_id uuid,
      archived boolean not null,
      primary key (store_id, id)
    );

    create table rooms (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      label text not null,
      sort_order int not null,
      status text not null,
      session_id uuid,
      archived boolean not null,
      primary key (store_id, id)
    ) with (fillfactor = 70);

    create table rate_tables (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      name text not null,
      block_minutes int not null check (block_minutes > 0),
      price_per_block bigint not null check (price_per_block >= 0),
      grace_minutes int not null check (grace_minutes >= 0),
      minimum_blocks int not null check (minimum_blocks >= 1),
      active boolean not null,
      created_at timestamptz not null,
      primary key (store_id, id)
    );

    create table staff_profiles (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      team_id uuid,
      display_name text not null,
      user_id uuid,
      duty_state text not null,
      clocked_in_at timestamptz,
      shift_id uuid,
      waiting_since timestamptz,
      archived boolean not null,
      primary key (store_id, id)
    ) with (fillfactor = 70);

    create table shifts (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      staff_profile_id uuid not null,
      team_id uuid,
      start_at timestamptz not null,
      end_at timestamptz check (end_at >= start_at),
      business_date date not null,
      forgotten boolean not null,
      primary key (store_id, id)
    );
    create index shifts_by_date on shifts (store_id, business_date);
    create index shifts_by_person on shifts (store_id, staff_profile_id, end_at);

    create table room_sessions (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      room_id uuid not null,
      handler_membership_id uuid,
      headcount int not null check (headcount between 1 and 50),
      check_in_at timestamptz not null,
      check_out_at timestamptz check (check_out_at >= check_in_at),
      queue_entry_id uuid,
      business_date date not null,
      ended_by_close boolean not null,
      void_reason text,
      primary key (store_id, id),
      constraint one_open_session_a_room
        exclude (store_id with =, room_id with =) where (check_out_at is null) deferrable
    );
    create index room_sessions_by_date on room_sessions (store_id, business_date);

    create table assignments (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      session_id uuid not null,
      staff_profile_id uuid not null,
      team_id uuid,
      rate_table_id uuid not null,
      block_minutes int not null,
      price_per_block bigint not null,
      grace_minutes int not null,
      minimum_blocks int not null,
      business_date date not null,
      start_at timestamptz not null,
      end_at timestamptz check (end_at >= start_at),
      ended_by_room boolean not null,
      computed_amount bigint not null check (computed_amount >= 0),
      override_amount bigint check (override_amount >= 0),
      override_reason text,
      void_reason text,
      primary key (store_id, id),
      constraint one_open_assignment_a_person
        exclude (store_id with =, staff_profile_id with =) where (end_at is null) deferrable
    );
    create index assignments_by_date on assignments (store_id, business_date);
    create index assignments_by_session on assignments (store_id, session_id);
    create index assignments_by_person on assignments (store_id, staff_profile_id, end_at);

    create table queue_entries (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      party_name text not null,
      headcount int not null,
      handler_membership_id uuid,
      reserved_at timestamptz,
      position int not null,
      status text not null,
      created_by uuid not null,
      created_at timestamptz not null,
      business_date date not null,
      primary key (store_id, id)
    );
    create index queue_entries_by_date on queue_entries (store_id, business_date);
    create index queue_entries_waiting on queue_entries (store_id) where status = 'waiting';

    create table day_closes (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      business_date date not null,
      status text not null,
      totals jsonb not null,
      confirmed_by uuid not null,
      confirmed_at timestamptz not null,
      reopen_reason text,
      primary key (store_id, id),
      unique (store_id, business_date)
    );
  `.execute(db);
}
