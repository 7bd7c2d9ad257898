import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table chat_rooms (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      kind text not null,
      team_id uuid,
      pinned_message_id uuid,
      last_seq int not null,
      primary key (store_id, id)
    ) with (fillfactor = 70);

    create table chat_members (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      room_id uuid not null,
      membership_id uuid not null,
      last_read_message_id uuid,
      last_read_seq int not null,
      primary key (store_id, id)
    ) with (fillfactor = 70);

    -- Text as search compares it: full-width forms folded, lower case, no spaces.
    create function folded(text) returns text language sql immutable parallel safe
      return regexp_replace(
        lower(case getdatabaseencoding() when 'UTF8' then normalize($1, nfkc) else $1 end), '[[:space:]]+', '', 'g'
      );

    -- Every letter and pair of letters. Trigrams would not find a Korean word of two syllables.
    create function letter_pairs(text) returns text[] language sql immutable parallel safe cost 10000
      return string_to_array($1, null) || array(
        select letter || following
        from unnest(string_to_array($1, null), string_to_array(substr($1, 2), null)) as pair(letter, following)
        where following is not null
      );

    create table messages (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      room_id uuid not null,
      seq int not null,
      sender_id uuid not null,
      kind text not null,
      body text not null,
      media_key uuid,
      file jsonb,
      request jsonb,
      business_date date,
      reply_to_id uuid,
      mentions uuid[] not null,
      created_at timestamptz not null,
      client_id uuid not null,
      search_text text not null generated always as (
        folded(body || case when kind = 'file' then file ->> 'name' else '' end)
      ) stored,
      primary key (store_id, id),
      unique (store_id, room_id, seq)
    );
    create index messages_by_media on messages (store_id, media_key) where media_key is not null;
    create index messages_by_letters on messages using gin (letter_pairs(search_text));

    create table reactions (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      message_id uuid not null,
      room_id uuid not null,
      membership_id uuid not null,
      emoji text not null,
      primary key (store_id, id)
    );
    create index reactions_by_message on reactions (store_id, message_id);

    create table blocks (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      blocker_id uuid not null,
      blocked_id uuid not null,
      primary key (store_id, id)
    );

    create table reports (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      message_id uuid not null,
      reporter_id uuid not null,
      reason text not null,
      created_at timestamptz not null,
      sender_id uuid not null,
      kind text not null,
      body text not null,
      primary key (store_id, id)
    );

    create table quick_requests (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      type text not null,
      note text,
      room_label text,
      staff_profile_id uuid not null,
      sender_id uuid not null,
      team_id uuid,
      status text not null,
      created_at timestamptz not null,
      done_by uuid,
      business_date date not null,
      primary key (store_id, id)
    );
    create index quick_requests_by_date on quick_requests (store_id, business_date);
    create index quick_requests_open on quick_requests (store_id) where status = 'open';

    create table media (
      store_id uuid not null,
      id uuid not null,
      updated_at timestamptz not null,
      uploader_id uuid not null,
      file jsonb not null,
      business_date date not null,
      primary key (store_id, id)
    );
    create index media_by_date on media (store_id, business_date);
  `.execute(db);
}
