import {
  findOverlap,
  intent,
  personName,
  roomLabelOf,
  staysIn,
  type Assignment,
  type Instant,
  type Intent,
  type Rows,
} from '@sro/domain';
import type { OpRecord } from '@/lib/sync/records';
import { tapTime, type ReviewItem } from './items';

export interface LateStay {
  id: string;
  sessionId: string;
  staffProfileId: string;
  rateTableId?: string | null;
  startAt: Instant;
  endAt: Instant | null;
  name: string;
  room: string;
  /** The server has this stay, and only its times are to be corrected. */
  onServer: boolean;
  /** An end that another device gave it, which counts only if this one gave none. */
  endedElsewhere?: Instant | null;
  override?: { amount: number; reason: string };
}

export interface LateParty {
  id: string;
  roomId: string;
  handlerMembershipId?: string | null;
  headcount: number;
  checkInAt: Instant;
  checkOutAt: Instant | null;
}

/** What an item's ops say happened on the floor, whatever the server made of them. */
export interface LateWork {
  parties: LateParty[];
  stays: LateStay[];
}

/** The fields of the actions that are read here. Each action has only its own. */
interface Fields extends Omit<LateParty, 'checkInAt' | 'checkOutAt'> {
  newId: string;
  sessionId: string;
  staffProfileId: string;
  rateTableId?: string | null;
  startAt?: Instant;
  endAt?: Instant | null;
  checkInAt?: Instant | null;
  checkOutAt?: Instant;
  amount: number | null;
  reason: string;
}

function earliest(...times: (Instant | null | undefined)[]): Instant | null {
  return times.filter(Boolean).sort()[0] ?? null;
}

export function lateWorkOf(item: ReviewItem, records: readonly OpRecord[], rows: Rows): LateWork {
  const parties = new Map<string, LateParty>();
  const stays = new Map<string, LateStay>();
  const staysOf = (sessionId: string): LateStay[] =>
    [...stays.values()].filter((stay) => stay.sessionId === sessionId);

  function endEarlier(row: Assignment | undefined, endAt: Instant): void {
    if (!row || row.voidReason !== null || endAt < row.startAt || (row.endAt !== null && row.endAt <= endAt))
      return;
    const { id, sessionId, staffProfileId, startAt } = row;
    const names = { name: personName(rows, staffProfileId), room: roomLabelOf(rows, sessionId) };
    stays.set(id, { id, sessionId, staffProfileId, startAt, endAt, ...names, onServer: true });
  }

  function end(id: string, at: Instant): void {
    const stay = stays.get(id);
    if (stay) stay.endAt ??= at;
    else endEarlier(rows.get('assignments', id), at);
  }

  function followStay(op: OpRecord, fields: Fields, at: Instant): void {
    const { id, sessionId, startAt = at, endAt = null } = fields;
    const { name = '', room = '', toRoom = '' } = op.subject;
    const stay = stays.get(id);
    const { action } = op.payload;
    if (action === 'assign' || action === 'record') {
      const { staffProfileId, rateTableId } = fields;
      stays.set(id, {
        id,
        sessionId,
        staffProfileId,
        rateTableId,
        startAt,
        endAt,
        name,
        room,
        onServer: false,
      });
    } else if (action === 'move') {
      const row = rows.get('assignments', id);
      const { staffProfileId, rateTableId } = stay ?? row ?? {};
      end(id, at);
      if (!staffProfileId) return;
      const leg = { id: fields.newId, sessionId, staffProfileId, rateTableId, startAt: at, endAt: null };
      const endedElsewhere = row?.endAt ?? stay?.endedElsewhere;
      stays.set(leg.id, { ...leg, name, room: toRoom, onServer: false, endedElsewhere });
    } else if (action === 'check_out') end(id, at);
    else if (action === 'void') stays.delete(id);
    else if (!stay) return;
    else if (action === 'resume') stay.endAt = null;
    else if (action === 'correct_room') Object.assign(stay, { sessionId, room: toRoom });
    else if (action === 'edit_times') Object.assign(stay, { startAt, endAt: endAt ?? stay.endAt });
    else if (action === 'override') {
      stay.override = fields.amount === null ? undefined : { amount: fields.amount, reason: fields.reason };
    }
  }

  function followParty(op: OpRecord, fields: Fields, at: Instant, own: boolean): void {
    const { id, roomId, handlerMembershipId, headcount, checkInAt, checkOutAt = null } = fields;
    const party = parties.get(id);
    const { action } = op.payload;
    if (own && (action === 'start' || action === 'record')) {
      parties.set(id, { id, roomId, handlerMembershipId, headcount, checkInAt: checkInAt ?? at, checkOutAt });
    } else if (action === 'check_out') {
      if (party) party.checkOutAt = at;
      for (const stay of staysOf(id)) stay.endAt ??= at;
      if (!own || op.refusal?.code !== 'session_ended') return;
      for (const row of staysIn(rows, id)) if (row.endedByRoom) endEarlier(row, at);
    } else if (action === 'resume') {
      const undone = records.findLast(
        (other) => other.seq < op.seq && other.payload.id === id && other.payload.action === 'check_out',
      );
      if (party) party.checkOutAt = null;
      for (const stay of staysOf(id)) if (undone && stay.endAt === tapTime(undone)) stay.endAt = null;
    } else if (action === 'void') {
      parties.delete(id);
      for (const stay of staysOf(id)) stays.delete(stay.id);
    } else if (party) {
      const changed = Object.entries({ roomId, handlerMembershipId, headcount, checkInAt });
      Object.assign(party, Object.fromEntries(changed.filter(([, value]) => value !== undefined)));
    }
  }

  // A room's check-out ends the item's stays even if that op was accepted, or is listed apart.
  for (const op of records.filter(({ seq }) => seq >= item.head.seq)) {
    const own = item.ops.some(({ clientId }) => clientId === op.clientId);
    const fields = op.payload as unknown as Fields;
    if (op.table === 'room_sessions') followParty(op, fields, tapTime(op), own);
    else if (op.table === 'assignments' && own) followStay(op, fields, tapTime(op));
  }

  for (const stay of stays.values()) {
    const ends = [stay.endedElsewhere, rows.get('room_sessions', stay.sessionId)?.checkOutAt];
    stay.endAt ??= earliest(...ends.filter((at) => at && at > stay.startAt));
  }
  const told = [...stays.values()].filter((stay) => !stay.onServer || stay.endAt !== null);
  return { parties: [...parties.values()], stays: mergeTwins(told, rows) };
}

/** A stay that another device entered too is one stay, with the earlier of each pair of taps. */
function mergeTwins(stays: LateStay[], rows: Rows): LateStay[] {
  const taken = new Set(stays.map(({ id }) => id));
  return stays.flatMap((stay) => {
    const twin = stay.onServer ? undefined : findOverlap(rows, stay.staffProfileId, stay);
    if (twin?.sessionId !== stay.sessionId || taken.has(twin.id)) return stay;
    taken.add(twin.id);
    const startAt = earliest(stay.startAt, twin.startAt) ?? twin.startAt;
    const endAt = earliest(stay.endAt, twin.endAt);
    const adds = startAt !== twin.startAt || endAt !== twin.endAt || stay.override;
    return adds ? { ...stay, id: twin.id, startAt, endAt, onServer: true } : [];
  });
}

/** A party can be entered afterwards only once it has left. */
export function isRecordable({ parties, stays }: LateWork): boolean {
  return parties.length + stays.length > 0 && parties.every(({ checkOutAt }) => checkOutAt !== null);
}

function timesIntent({
  id,
  sessionId,
  staffProfileId,
  rateTableId,
  startAt,
  endAt,
  onServer,
}: LateStay): Intent {
  const placing = { id, sessionId, staffProfileId, rateTableId };
  if (onServer) return intent('assignments', 'edit_times', { id, startAt, endAt });
  return endAt === null
    ? intent('assignments', 'assign', { ...placing, at: startAt })
    : intent('assignments', 'record', { ...placing, startAt, endAt });
}

function stayIntents(stay: LateStay): Intent[] {
  const { id, override } = stay;
  if (!override) return [timesIntent(stay)];
  return [timesIntent(stay), intent('assignments', 'override', { id, ...override, previous: null })];
}

/** The ops that enter the work afterwards. A stay that is still running is assigned from its start. */
export function recordingOf({ parties, stays }: LateWork): Intent[] {
  return [
    ...parties.flatMap(({ checkOutAt, ...party }) =>
      checkOutAt === null ? [] : intent('room_sessions', 'record', { ...party, checkOutAt }),
    ),
    ...stays.flatMap(stayIntents),
  ];
}
