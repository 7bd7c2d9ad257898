import { z } from 'zod';
import type { Message, Reaction } from './chat/tables';
import { idField, instantField } from './fields';
import type { Refusal } from './refusals';
import { TABLES, type Row, type TableName } from './tables';

export const MAX_BATCH = 500;
export const PING_MS = 15_000;
/** How far back `/state` carries the caller's outcomes. */
export const OUTCOME_MS = 48 * 3_600_000;

export const opEnvelopeSchema = z.object({
  clientId: idField,
  table: z.string(),
  payload: z.looseObject({ action: z.string() }),
});

/** An op as it travels. `parseOp` checks it against its action. */
export type WireOp = z.infer<typeof opEnvelopeSchema>;

/** `updatedAt` is the commit that holds the op's receipt; only a malformed op has none. */
export type Outcome = { clientId: string; updatedAt?: string } & ({ ok: true } | ({ ok: false } & Refusal));

export const outcomeSchema = z.object({
  clientId: z.string(),
  ok: z.boolean(),
  updatedAt: z.string().optional(),
  code: z.string().optional(),
  reason: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export const changeSchema = z.object({
  table: z.enum(TABLES),
  id: z.string(),
  updatedAt: z.string(),
  row: z.looseObject({}).nullable(),
});

export interface Change<T extends TableName = TableName> {
  table: T;
  id: string;
  updatedAt: string;
  /** Null when the row was deleted or has left the caller's view. */
  row: Row<T> | null;
}

export const deltaSchema = z.object({
  from: z.string().nullable(),
  updatedAt: z.string(),
  scope: z.string(),
  serverTime: z.string(),
  changes: z.array(changeSchema),
  history: z.array(changeSchema).optional(),
  outcomes: z.array(outcomeSchema),
});

/** The one shape of `/state`, `/changes` and socket deltas. `from: null` replaces all rows. */
export interface Delta extends Omit<z.infer<typeof deltaSchema>, 'changes' | 'history' | 'outcomes'> {
  changes: Change[];
  /** Changed rows that the caller may read but that lie outside `/state`, such as a stay of last week. */
  history?: Change[];
  outcomes: Outcome[];
}

export const cursorSchema = z.object({
  since: instantField.optional(),
  scope: z.string().max(100).optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export interface Notice extends Pick<Message, 'kind' | 'request'> {
  title: string;
  body: string;
  chatRoomId: string;
  messageId: string;
  cause: 'request' | 'mention' | 'direct' | 'message';
}

/** A page of a chat's history, newest first, with the reactions to those messages. */
export interface MessagePage {
  rows: Message[];
  next: string | null;
  reactions: Reaction[];
}

export type Frame =
  | ({ type: 'delta' } & Delta)
  | ({ type: 'notify' } & Notice)
  /** `updatedAt` is the cursor of the last delta sent on this socket. */
  | { type: 'ping'; updatedAt: string; serverTime: string };

/** Close codes of the socket; they mean what HTTP 401 and 403 mean. */
export const SOCKET_SIGNED_OUT = 4401;
export const SOCKET_NOT_A_MEMBER = 4403;
