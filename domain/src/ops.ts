import type { z } from 'zod';
import { assignments } from './actions/assignments';
import { shifts, staffProfiles } from './actions/attendance';
import { dayCloses } from './actions/day-closes';
import type { Action, OpContext } from './actions/define';
import { memberships } from './actions/memberships';
import { queueEntries } from './actions/queue-entries';
import { rateTables } from './actions/rate-tables';
import { roomSessions } from './actions/room-sessions';
import { rooms } from './actions/rooms';
import { stores } from './actions/stores';
import { teams } from './actions/teams';
import { chatRooms } from './chat/chat-rooms';
import { messages, reactions } from './chat/messages';
import { blocks, reports } from './chat/moderation';
import { quickRequests } from './chat/quick-requests';
import { keepStandingChats } from './chat/standing-chats';
import { Draft, type RowChange } from './draft';
import type { Instant, Role } from './fields';
import { refusal, refuse, Refused, type Refusal } from './refusals';
import type { Rows } from './rows';
import type { Membership } from './tables';
import type { WireOp } from './wire';

export const ACTIONS = {
  stores,
  rooms,
  teams,
  rate_tables: rateTables,
  memberships,
  staff_profiles: staffProfiles,
  shifts,
  room_sessions: roomSessions,
  assignments,
  queue_entries: queueEntries,
  day_closes: dayCloses,
  chat_rooms: chatRooms,
  messages,
  reactions,
  blocks,
  reports,
  quick_requests: quickRequests,
};

/** Rules that keep derived rows in step. Each runs after every write, and sees what that write changed. */
const FOLLOW_UPS: ((draft: Draft) => void)[] = [keepStandingChats];

type Actions = typeof ACTIONS;
export type OpTable = keyof Actions;
export type ActionName<T extends OpTable> = keyof Actions[T] & string;
export type Payload<T extends OpTable, A extends ActionName<T>> = Actions[T][A] extends { schema: infer S }
  ? z.input<S>
  : never;

/** Any op that a client can write, before it has a `clientId`. */
export type Intent = {
  [T in OpTable]: {
    [A in ActionName<T>]: { table: T; payload: { action: A } & Payload<T, A> };
  }[ActionName<T>];
}[OpTable];

export function intent<T extends OpTable, A extends ActionName<T>>(
  table: T,
  action: A,
  payload: Payload<T, A>,
): Intent {
  return { table, payload: { action, ...(payload as object) } } as unknown as Intent;
}

/** Every action by `table.action`. */
export const ACTION_LIST: ReadonlyMap<string, Action> = new Map(
  Object.entries(ACTIONS).flatMap(([table, actions]) =>
    Object.entries(actions).map(([name, action]) => [`${table}.${name}`, action as Action] as const),
  ),
);

export function mayDo<T extends OpTable>(role: Role, table: T, action: ActionName<T>): boolean {
  return ACTION_LIST.get(`${table}.${action}`)?.roles.includes(role) ?? false;
}

/** An op that has passed its action's schema. */
export interface Op {
  clientId: string;
  table: string;
  name: string;
  action: Action;
  payload: { id: string; at?: Instant };
}

export type Result<T> = ({ ok: true } & T) | { ok: false; refusal: Refusal };

function malformed(detail: string): { ok: false; refusal: Refusal } {
  return { ok: false, refusal: refusal('malformed', { detail: detail.slice(0, 300) }) };
}

export function parseOp({
  clientId,
  table,
  payload: { action: name, ...fields },
}: WireOp): Result<{ op: Op }> {
  const action = ACTION_LIST.get(`${table}.${name}`);
  if (!action) return malformed(`there is no action ${table}.${name}`);
  const parsed = action.schema.safeParse(fields);
  if (parsed.success)
    return { ok: true, op: { clientId, table, name, action, payload: parsed.data as Op['payload'] } };
  const issues = parsed.error.issues.map(({ path, message }) => `${path.join('.') || 'payload'}: ${message}`);
  return malformed(issues.join('; ').replace(/_/g, ' '));
}

/** Runs a rule on a draft of its own, and gives its row changes or its refusal. `stamp` becomes their `updatedAt`. */
export function runRule<T>(
  rows: Rows,
  stamp: Instant,
  rule: (draft: Draft) => T,
): Result<{ changes: RowChange[]; value: T }> {
  const draft = new Draft(rows, stamp);
  try {
    const value = rule(draft);
    for (const followUp of FOLLOW_UPS) followUp(draft);
    return { ok: true, changes: draft.changes(), value };
  } catch (error) {
    if (error instanceof Refused) return { ok: false, refusal: error.refusal };
    throw error;
  }
}

/** When the op was tapped. A time ahead of `now` counts as now. */
export function tappedAt(op: Op, now: Instant): Instant {
  return op.payload.at !== undefined && op.payload.at < now ? op.payload.at : now;
}

/** What an op does to the rows, on the device and on the server alike. */
export function applyOp(
  rows: Rows,
  op: Op,
  { actor, now, stamp = now }: { actor: Membership; now: Instant; stamp?: Instant },
): Result<{ changes: RowChange[] }> {
  return runRule(rows, stamp, (draft) => {
    if (!actor.active || !op.action.roles.includes(actor.role)) refuse('forbidden');
    const context: OpContext = { actor, clientId: op.clientId, at: tappedAt(op, now), now };
    op.action.run(draft, op.payload, context);
  });
}
