import {
  addDays,
  businessDateOf,
  intent,
  RowSet,
  TABLES,
  toInstant,
  type DayReport,
  type Role,
  type Rows,
} from '@sro/domain';
import { STANDARD_RATE } from '@sro/domain/testing';
import { randomUUID as id } from 'node:crypto';
import { block, say, setUpChatStore } from './chat';
import { ok } from './client';
import type { Member } from './set-up-store';
import type { TestServer } from './test-server';

/** In every text that `setUpVenue` stores, so that a test can tell when one is given away. */
export const SECRET = 'Venue';

export type Venue = Awaited<ReturnType<typeof setUpVenue>>;

/** A store with a member of each role, a removed manager, and at least one row in every table. */
export async function setUpVenue(server: TestServer) {
  const store = await setUpChatStore(server);
  const { owner, manager, lead, mina, jun, hall, storeId } = store;
  const [sales, removed] = [await store.join('sales'), await store.join('manager')];
  const now = server.services.now();
  const today = businessDateOf(now, { timezone: 'Asia/Seoul', businessDayStartHour: 6 });
  const yesterday = addDays(today, -1);
  const at = (minutesAgo: number): string => toInstant(now - minutesAgo * 60_000);
  const [roomIds, sessionIds, stayId, ended, archived] = [
    [id(), id(), id(), id()],
    [id(), id()],
    id(),
    id(),
    id(),
  ];
  const handled = { headcount: 2, handlerMembershipId: sales.id };
  const waitingId = id();
  const { digest } = await ok(owner.api.get<DayReport>(`/reports/days/${yesterday}`));

  await owner.send(
    intent('stores', 'update', { id: storeId, name: `${SECRET} One` }),
    intent('memberships', 'deactivate', { id: removed.id }),
    intent('day_closes', 'confirm', { id: id(), businessDate: yesterday, digest }),
    ...[1, 2].map((n) =>
      intent('rate_tables', 'create', { ...STANDARD_RATE, id: id(), name: `${SECRET} ${n}` }),
    ),
    ...roomIds.map((id, sortOrder) =>
      intent('rooms', 'create', { id, label: `${SECRET} ${sortOrder}`, sortOrder }),
    ),
    ...[waitingId, archived].map((id) =>
      intent('staff_profiles', 'create', { id, displayName: `${SECRET} Sora` }),
    ),
    intent('staff_profiles', 'archive', { id: archived }),
    ...[mina.staffProfileId!, jun.staffProfileId!, waitingId].flatMap((id, index) => [
      intent('staff_profiles', 'update', { id, displayName: `${SECRET} Person ${index}` }),
      intent('staff_profiles', 'clock_in', { id, at: at(120) }),
    ]),
    ...sessionIds.map((id, index) =>
      intent('room_sessions', 'start', { ...handled, id, roomId: roomIds[index]!, at: at(90) }),
    ),
    intent('assignments', 'assign', {
      id: stayId,
      sessionId: sessionIds[0]!,
      staffProfileId: mina.staffProfileId!,
      at: at(61),
    }),
    intent('assignments', 'assign', {
      id: ended,
      sessionId: sessionIds[1]!,
      staffProfileId: jun.staffProfileId!,
      at: at(61),
    }),
    intent('room_sessions', 'check_out', { id: sessionIds[1]!, at: at(20) }),
    ...[1, 2].map((n) =>
      intent('queue_entries', 'add', { ...handled, id: id(), partyName: `${SECRET} Party ${n}` }),
    ),
  );

  const form = new FormData();
  form.append('file', new Blob([`${SECRET} file`]), `${SECRET}.txt`);
  const { mediaKey } = await ok(mina.api.post<{ mediaKey: string }>('/media', form));
  const messageId = await say(mina, hall, `${SECRET} message`, { kind: 'file', mediaKey });
  await mina.send(intent('quick_requests', 'create', { id: id(), type: 'other', note: `${SECRET} note` }));
  await owner.send(
    intent('reactions', 'add', { id: id(), messageId, emoji: '👍' }),
    intent('reports', 'add', { id: id(), messageId, reason: `${SECRET} reason` }),
  );
  await block(owner, jun);

  const members: Record<Role, Member> = { owner, manager, team_lead: lead, sales, staff: mina };
  /** A copy of today's rows, whoever may read them. */
  const rows = (): Promise<Rows> =>
    server.services.stores.read(storeId, (view) => {
      const copy = new RowSet();
      for (const table of TABLES) for (const row of view.rows.all(table)) copy.put(table, row.id, row);
      return copy;
    });
  return { ...store, server, members, removed, today, stayId, mediaKey, messageId, rows };
}
