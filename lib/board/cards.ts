import {
  billOf,
  blockProgress,
  businessDateOf,
  formatClock,
  staysIn,
  storeOf,
  totalOf,
  type Assignment,
  type BlockProgress,
  type BusinessDate,
  type Room,
  type RoomSession,
  type Rows,
} from '@sro/domain';
import { distinctName } from './people';

export interface ChipView extends BlockProgress {
  id: string;
  name: string;
  minutes: number;
  amount: number;
  /** Overridden, so the amount no longer follows the clock. */
  fixed: boolean;
}

export interface PartyView {
  handler: string | null;
  headcount: number;
  checkIn: string;
}

export interface CardView extends Pick<Room, 'id' | 'label' | 'status' | 'sessionId'> {
  /** Null in an empty room, and where the viewer may not read the party. */
  party: PartyView | null;
  chips: ChipView[];
  /** How many of the party's stays have ended. They count in the total. */
  finished: number;
  total: number;
}

export function inStartOrder(stays: readonly Assignment[]): Assignment[] {
  return [...stays].sort((a, b) => (a.startAt + a.id < b.startAt + b.id ? -1 : 1));
}

/** Null for a session that the viewer reads only in brief, or not at all. */
export function partyOf(rows: Rows, session: RoomSession | undefined): PartyView | null {
  if (!session?.checkInAt) return null;
  const { timezone } = storeOf(rows);
  return {
    handler: rows.get('memberships', session.handlerMembershipId)?.displayName ?? null,
    headcount: session.headcount,
    checkIn: formatClock(session.checkInAt, timezone),
  };
}

/** A room keeps its last party's id while it is cleaned, also when that party has only changed rooms. */
export function sessionShownIn(rows: Rows, room: Room): RoomSession | undefined {
  const session = room.status === 'empty' ? undefined : rows.get('room_sessions', room.sessionId);
  return session?.roomId === room.id && !session.voidReason ? session : undefined;
}

function chipOf(rows: Rows, stay: Assignment, now: number): ChipView {
  const { minutes, amount } = billOf(stay, now);
  const progress = blockProgress(minutes, stay);
  const fixed = stay.overrideAmount !== null;
  const name = distinctName(rows, stay.staffProfileId);
  return { ...progress, warning: progress.warning && !fixed, id: stay.id, name, minutes, amount, fixed };
}

export function cardOf(rows: Rows, roomId: string, now: number): CardView | null {
  const room = rows.get('rooms', roomId);
  if (!room) return null;
  const session = sessionShownIn(rows, room);
  const stays = session ? staysIn(rows, session.id) : [];
  const open = inStartOrder(stays.filter((stay) => stay.endAt === null));
  return {
    id: room.id,
    label: room.label,
    status: room.status,
    sessionId: room.sessionId,
    party: partyOf(rows, session),
    chips: open.map((stay) => chipOf(rows, stay, now)),
    finished: stays.length - open.length,
    total: totalOf(stays, now),
  };
}

export function peopleIn(rows: Rows, roomId: string): number {
  const room = rows.get('rooms', roomId);
  if (room?.status !== 'occupied' || !room.sessionId) return 0;
  return staysIn(rows, room.sessionId).filter((stay) => stay.endAt === null).length;
}

export interface BoardSummary {
  date: BusinessDate;
  clock: string;
  occupied: number;
  rooms: number;
  /** The totals of the occupied rooms, as far as the viewer reads them. */
  running: number;
}

export function summaryOf(rows: Rows, now: number): BoardSummary {
  const store = storeOf(rows);
  const rooms = rows.all('rooms').filter((room) => !room.archived);
  const occupied = rooms.filter((room) => room.status === 'occupied');
  const stays = occupied.flatMap(({ sessionId }) => (sessionId ? staysIn(rows, sessionId) : []));
  return {
    date: businessDateOf(now, store),
    clock: formatClock(now, store.timezone),
    occupied: occupied.length,
    rooms: rooms.length,
    running: totalOf(stays, now),
  };
}

/** Sessions that count and that the viewer reads whole, newest first. */
export function latestFirst(sessions: readonly RoomSession[]): RoomSession[] {
  return sessions
    .filter((session) => session.checkInAt && session.voidReason === null)
    .sort((a, b) => (a.checkInAt + a.id < b.checkInAt + b.id ? 1 : -1));
}
