import { DAY, MANAGERS, PING_MS, toInstant, type AbsentDevices, type Membership } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import type { WebSocket } from 'ws';
import { isOutage } from '../database/outage';

/** A socket unheard for this long has lost its link, or its server process has died. */
const SILENCE_MS = 3 * PING_MS;
/** A device away for longer than this is taken to be out of use. */
const MEMORY_MS = 3 * DAY;

interface Sighting {
  storeId: string;
  socketId: string;
  tokenId: string;
  membershipId: string;
  seenAt: string;
  connected: boolean;
}

/** Which managers' devices are connected to any server process. A device is one sign-in. */
export interface Presence {
  watch(socket: WebSocket, member: Membership, tokenId: string): void;
  /** Managers' devices that are signed in but not connected, other than the asking one. */
  absent(storeId: string, ownTokenId: string): Promise<AbsentDevices['devices']>;
  /** Records when each socket was last heard, and pings the managers'. Runs by itself every 15 s. */
  beat(): Promise<void>;
  close(): Promise<void>;
}

const RECORD = `
  with forgotten as (delete from device_sightings where seen_at < $3)
  insert into device_sightings
  select s.* from json_to_recordset($1) as s(
    "storeId" uuid, "socketId" uuid, "tokenId" uuid, "membershipId" uuid, "seenAt" timestamptz, connected boolean)
  join memberships m on m.store_id = s."storeId" and m.id = s."membershipId" and m.role = any($2)
  where s."seenAt" >= $3
  on conflict (store_id, socket_id) do update set seen_at = excluded.seen_at, connected = excluded.connected
  returning socket_id as "socketId"`;

const ABSENT = `
  select s.membership_id as "membershipId", max(s.seen_at) as "lastSeenAt"
  from device_sightings s
  join tokens t on t.id = s.token_id
  join memberships m on m.store_id = s.store_id and m.id = s.membership_id and m.active and m.role = any($2)
  where s.store_id = $1 and s.token_id <> $3 and s.seen_at >= $4
  group by s.token_id, s.membership_id
  having not bool_or(s.connected and s.seen_at >= $5)
  order by 2 desc`;

export function createPresence(pool: pg.Pool, now: () => number): Presence {
  const open = new Map<WebSocket, Sighting>();
  const unsaved = new Set<Sighting>();
  let saving: Promise<unknown> = Promise.resolve();
  let closed = false;

  /** One write at a time, of all that is waiting. Gives the ids of the managers' sockets among them. */
  function record(sightings: Iterable<Sighting>): Promise<Set<string>> {
    for (const sighting of sightings) unsaved.add(sighting);
    const written = saving.then(async () => {
      const batch = [...unsaved];
      unsaved.clear();
      if (batch.length === 0 || closed) return new Set<string>();
      const values = [JSON.stringify(batch), MANAGERS, toInstant(now() - MEMORY_MS)];
      const { rows } = await pool.query<{ socketId: string }>(RECORD, values);
      return new Set(rows.map((row) => row.socketId));
    });
    // A lost write mends itself: the next beat repeats an open socket, and a closed one falls silent.
    const settled = written.catch((error: unknown) => {
      if (!isOutage(error)) console.error(error);
      return new Set<string>();
    });
    saving = settled;
    return settled;
  }

  async function beat(): Promise<void> {
    await saving;
    const managers = await record(open.values());
    for (const [socket, { socketId }] of open) if (managers.has(socketId)) socket.ping();
  }

  const timer = setInterval(beat, PING_MS).unref();

  return {
    watch(socket, { storeId, id: membershipId }, tokenId) {
      const seenAt = toInstant(now());
      const sighting = { storeId, socketId: randomUUID(), tokenId, membershipId, seenAt, connected: true };
      open.set(socket, sighting);
      void record([sighting]);
      socket.on('pong', () => (sighting.seenAt = toInstant(now())));
      socket.on('close', () => {
        open.delete(socket);
        sighting.connected = false;
        void record([sighting]);
      });
    },

    async absent(storeId, ownTokenId) {
      const since = [MEMORY_MS, SILENCE_MS].map((age) => toInstant(now() - age));
      return (await pool.query(ABSENT, [storeId, MANAGERS, ownTokenId, ...since])).rows;
    },

    beat,

    async close() {
      clearInterval(timer);
      await saving;
      closed = true;
    },
  };
}
