import { isRecent } from './chat/chats';
import type { BusinessDate } from './fields';
import { storeOf, type Rows } from './rows';
import type { Row, RoomSession, TableName } from './tables';
import { addDays, businessDateOf } from './time';

/** The days that `/state` covers: today, and yesterday until it is confirmed. */
export interface Window {
  today: BusinessDate;
  firstDay: BusinessDate;
}

/** A window that holds every day, for reads of history. */
export const ALL_DAYS: Window = { today: '2000-01-01', firstDay: '2000-01-01' };

export function isDayClosed(rows: Rows, date: BusinessDate): boolean {
  return rows.by('day_closes', 'businessDate', date)[0]?.status === 'confirmed';
}

export function windowAt(rows: Rows, now: number): Window {
  const today = businessDateOf(now, storeOf(rows));
  const yesterday = addDays(today, -1);
  return { today, firstDay: isDayClosed(rows, yesterday) ? today : yesterday };
}

function isSessionCurrent(session: RoomSession | undefined, window: Window): boolean {
  return session !== undefined && (session.checkOutAt === null || session.businessDate >= window.firstDay);
}

type Currency = { [T in TableName]?: (row: Row<T>, window: Window, rows: Rows) => boolean };

const CURRENT: Currency = {
  shifts: (shift, window) => shift.endAt === null || shift.businessDate >= window.firstDay,
  room_sessions: isSessionCurrent,
  assignments: (stay, window, rows) =>
    stay.businessDate >= window.firstDay ||
    isSessionCurrent(rows.peek('room_sessions', stay.sessionId), window),
  queue_entries: (entry, window) => entry.status === 'waiting' || entry.businessDate >= window.firstDay,
  day_closes: (close, window) => close.businessDate >= addDays(window.today, -1),
  messages: (message, _, rows) => isRecent(rows.peek('chat_rooms', message.roomId), message),
  reactions: ({ roomId, messageId }, _, rows) =>
    isRecent(rows.peek('chat_rooms', roomId), rows.peek('messages', messageId)),
  quick_requests: (request, window) => request.status === 'open' || request.businessDate >= window.firstDay,
  media: (media, window) => media.businessDate >= window.firstDay,
};

/** Whether the table has old rows that `/state` leaves out. */
export function hasHistory(table: TableName): boolean {
  return table in CURRENT;
}

/** Whether the row belongs to `/state`: it is still open, lies in the window, or has no date at all. */
export function isCurrent<T extends TableName>(rows: Rows, window: Window, table: T, row: Row<T>): boolean {
  return CURRENT[table]?.(row, window, rows) ?? true;
}
