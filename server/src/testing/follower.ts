import { createUnpacker, PACKED, type Cursor, type Delta, type Frame, type Row } from '@sro/domain';
import { randomInt } from 'node:crypto';
import { WebSocket } from 'ws';
import type { Member } from './set-up-store';

export type RowsByKey = Map<string, Row>;

export function applyDelta(rows: RowsByKey, { from, changes }: Delta): RowsByKey {
  if (from === null) rows.clear();
  for (const { table, id, row } of changes) {
    if (row) rows.set(`${table} ${id}`, row);
    else rows.delete(`${table} ${id}`);
  }
  return rows;
}

export interface Follower {
  rows: RowsByKey;
  /** `gaps` are deltas that did not follow on from the one before. */
  counts: { connections: number; deltas: number; wholeStates: number; gaps: number };
  /** The socket, while it is open and has had its first delta. */
  socket(): WebSocket | undefined;
  close(): void;
}

/** Keeps a member's rows from a socket alone, in the frames that the app uses. When it is cut off it connects again, from its cursor. */
export function follow(member: Pick<Member, 'token'>, nextUrl: () => string, retryMs = () => 50): Follower {
  const rows: RowsByKey = new Map();
  const counts = { connections: 0, deltas: 0, wholeStates: 0, gaps: 0 };
  let cursor: Cursor = {};
  let [settled, closed] = [false, false];
  let socket: WebSocket;

  function take(frame: Frame): void {
    if (frame.type !== 'delta') return;
    if (!settled) counts.connections++;
    settled = true;
    counts[frame.from === null ? 'wholeStates' : frame.from === cursor.since ? 'deltas' : 'gaps']++;
    cursor = { since: frame.updatedAt, scope: frame.scope };
    applyDelta(rows, frame);
  }

  function connect(): void {
    if (closed) return;
    const unpack = createUnpacker();
    socket = new WebSocket(`${nextUrl()}/ws?${new URLSearchParams({ ...cursor, frames: PACKED })}`, [
      'bearer',
      member.token,
    ])
      .on('message', (data) => take(unpack(data as Buffer)))
      .on('error', () => {})
      .on('close', () => {
        settled = false;
        setTimeout(connect, retryMs()).unref();
      });
  }

  connect();
  return {
    rows,
    counts,
    socket: () => (settled ? socket : undefined),
    close() {
      closed = true;
      socket.terminate();
    },
  };
}

/** Well past what the system's own buffers hold for one connection. */
const GIVE_UP_BYTES = 64 * 1024 * 1024;

/** Text of three bytes a letter that compression cannot shrink much. */
export const noise = (letters: number): string =>
  Array.from({ length: letters }, () => String.fromCharCode(randomInt(0xac00, 0xd7a4))).join('');

/**
 * Stops reading a socket, and calls `flood` until the server hangs up. That has the server send the socket
 * something, and says how many bytes. Gives their sum.
 */
export async function stallUntilDropped(socket: WebSocket, flood: () => Promise<number>): Promise<number> {
  let [bytes, dropped] = [0, false];
  socket.once('close', () => (dropped = true)).pause();
  while (!dropped) {
    if (bytes > GIVE_UP_BYTES) throw new Error('The server keeps a socket that has stopped reading.');
    bytes += await flood();
    // Only a write tells a socket that is not reading that its peer has gone.
    socket.pong();
  }
  return bytes;
}
