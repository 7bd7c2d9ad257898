import { intent, roomOrder, type Intent, type Room, type Rows } from '@sro/domain';
import { actionOf, type OpRecord } from '@/lib/sync/records';
import type { ReviewItem } from './items';
import { isRecordable, lateWorkOf, recordingOf, type LateWork } from './late-work';

/** What can be done about a refused item besides sending it again as it was. */
export interface Fixes {
  /** One tap: enter finished work afterwards, take the earlier check-out, or put this device's amount on top. */
  quick?: { kind: 'record' | 'earlier' | 'override'; intents: Intent[] };
  /** The stays whose times can be typed anew. */
  work?: LateWork;
  /** Where the party or the person can go instead. */
  rooms?: Room[];
}

const ROOM_TAKEN = ['room_occupied', 'room_not_ready', 'archived'];

function otherRooms({ head }: ReviewItem, rows: Rows): Room[] | undefined {
  const code = head.refusal?.code ?? '';
  const action = actionOf(head);
  const rooms = roomOrder(rows.all('rooms'));
  if (['room_sessions.start', 'room_sessions.move'].includes(action) && ROOM_TAKEN.includes(code)) {
    // Two devices may well have entered the same party.
    const sameParty = (room: Room): boolean =>
      action === 'room_sessions.start' && room.id === head.payload.roomId && room.status === 'occupied';
    return rooms.filter((room) => room.status === 'empty' || sameParty(room));
  }
  const misplaced = head.table === 'assignments' && 'sessionId' in head.payload;
  return misplaced && ['session_ended', 'voided'].includes(code)
    ? rooms.filter((room) => room.status === 'occupied')
    : undefined;
}

export function fixesOf(item: ReviewItem, records: readonly OpRecord[], rows: Rows): Fixes {
  const { refusal, payload } = item.head;
  if (item.kind !== 'refused' || refusal?.code === 'day_closed' || refusal?.code === 'forbidden') return {};
  if (refusal?.code === 'override_changed') {
    const { id, amount, reason } = payload as unknown as {
      id: string;
      amount: number | null;
      reason?: string;
    };
    const previous = rows.get('assignments', id)?.overrideAmount;
    if (previous === undefined) return {};
    return {
      quick: {
        kind: 'override',
        intents: [intent('assignments', 'override', { id, amount, reason, previous })],
      },
    };
  }

  const work = lateWorkOf(item, records, rows);
  const { parties, stays } = work;
  const running = stays.some(({ endAt }) => endAt === null) || !isRecordable(work);
  const rooms = running ? otherRooms(item, rows) : undefined;
  if (!isRecordable(work)) return { rooms };
  const finished = parties.length > 0 || stays.some((stay) => stay.endAt !== null && !stay.onServer);
  const kind = finished ? 'record' : stays.every((stay) => stay.onServer) ? 'earlier' : undefined;
  return {
    quick: kind && { kind, intents: recordingOf(work) },
    rooms,
    work: stays.length > 0 ? work : undefined,
  };
}

/** Rewrites an item's ops for another room. Joining the party that is there drops this device's own. */
export function sendTo({ head }: ReviewItem, room: Room): (op: OpRecord) => OpRecord | null {
  const startsOwn = head.table === 'room_sessions';
  const joins = room.status === 'occupied';
  const old = joins ? (startsOwn ? head.payload.id : head.payload.sessionId) : head.payload.roomId;
  const next = joins ? room.sessionId : room.id;
  const oldLabel = head.subject.toRoom ?? head.subject.room;
  const relabel = (label?: string): string | undefined => (label === oldLabel ? room.label : label);
  return (op) => {
    if (joins && op.table !== 'assignments') return null;
    const fields = Object.entries(op.payload).map(([field, value]) => [field, value === old ? next : value]);
    const subject = { ...op.subject, room: relabel(op.subject.room), toRoom: relabel(op.subject.toRoom) };
    return { ...op, subject, payload: Object.fromEntries(fields) as OpRecord['payload'] };
  };
}
