import { z } from 'zod';
import { opEnvelopeSchema, type Refusal, type WireOp } from '@sro/domain';

/** The format of all that the engine stores. Ops of another format are left as they are. */
export const FORMAT = 1;
export const MAX_ATTEMPTS = 5;

const recordSchema = opEnvelopeSchema.extend({
  v: z.literal(FORMAT),
  /** Its place in the queue. */
  seq: z.number(),
  createdAt: z.string(),
  attempts: z.number(),
  /** `lost`: it was accepted, but the server has since been restored to a time before it. */
  state: z.enum(['pending', 'accepted', 'refused', 'lost']),
  /** Counts its changes of state, so that two tabs agree on which copy is newer. */
  step: z.number(),
  /** The commit that accepted it. */
  updatedAt: z.string().optional(),
  refusal: z.custom<Refusal>().optional(),
  /** The names that the screen showed, for describing the op once its rows are gone. */
  subject: z.object({ name: z.string(), room: z.string(), toRoom: z.string(), date: z.string() }).partial(),
  /** What the uploader needs to find the op's file. */
  attachment: z.record(z.string(), z.unknown()).optional(),
  uploaded: z.boolean().optional(),
});

/** An op as the device keeps it, from the tap until 48 hours after it was accepted. */
export type OpRecord = z.infer<typeof recordSchema>;

export function readJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

export function readRecord(text: string | null): OpRecord | undefined {
  return recordSchema.safeParse(readJson(text)).data;
}

export function wireOp({ clientId, table, payload }: OpRecord): WireOp {
  return { clientId, table, payload };
}

export function actionOf({ table, payload }: Pick<WireOp, 'table' | 'payload'>): string {
  return `${table}.${payload.action}`;
}

export function advance(record: OpRecord, change: Partial<OpRecord>): OpRecord {
  return { ...record, ...change, step: record.step + 1 };
}

export function isFlagged(record: OpRecord): boolean {
  return record.state === 'pending' && record.attempts >= MAX_ATTEMPTS;
}

export function needsReview(record: OpRecord): boolean {
  return record.state === 'refused' || record.state === 'lost' || isFlagged(record);
}

export const LANES = ['board', 'chat', 'upload'] as const;
export type Lane = (typeof LANES)[number];

const CHAT_TABLES = new Set(['chat_rooms', 'messages', 'reactions', 'blocks', 'reports', 'quick_requests']);

/** Each lane keeps its own order, and none waits for another. */
export function laneOf({ table, attachment }: OpRecord): Lane {
  if (attachment) return 'upload';
  return CHAT_TABLES.has(table) ? 'chat' : 'board';
}
