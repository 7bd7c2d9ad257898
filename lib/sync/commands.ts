import {
  ACTION_LIST,
  derivedId,
  parseOp,
  refusal,
  RowSet,
  toInstant,
  type Intent,
  type Membership,
  type Outcome,
  type Refusal,
  type RefusalCode,
  type WireOp,
} from '@sro/domain';
import type { Clock } from './clock';
import type { Connection } from './connection';
import type { Outbox } from './outbox';
import type { EngineDeps } from './ports';
import { actionOf, advance, FORMAT, laneOf, type OpRecord } from './records';
import { sendOp } from './sender';
import { serial } from './serial';
import { subjectOf } from './subject';
import { play, type View } from './view';

export type ActResult = { ok: true } | { ok: false; refusal: Refusal };
/** `landed`: the server had accepted the op after all, so it stands. */
export type DiscardResult = { ok: true; landed: boolean } | { ok: false; refusal: Refusal };

export interface SubmitOptions {
  /** Puts the op in the upload lane, where the uploader gets this before the op is sent. */
  attachment?: OpRecord['attachment'];
  /** Ops of the review list that these take the place of. */
  replaces?: string[];
}

export interface Commands {
  /** Checks the intents together, stores them and shows them: all of them, or none. */
  submit(intents: readonly Intent[], options?: SubmitOptions): Promise<ActResult>;
  /** Sends refused, lost or flagged ops again as they were tapped. `rewrite` may change or drop a refused one. */
  retry(clientIds: string[], rewrite?: (record: OpRecord) => OpRecord | null): Promise<ActResult>;
  discard(clientIds: string[]): Promise<DiscardResult>;
}

export interface CommandHost {
  outbox: Outbox;
  view: View;
  clock: Clock;
  connection: Connection;
  /** Undefined before the first rows have come, and once the engine has stopped. */
  actor(): Membership | undefined;
  update(saved: OpRecord[], removed?: string[]): void;
  settle(outcomes: Outcome[]): void;
  drain(): Promise<void>;
  drainBoard(): Promise<void>;
}

const MISSING_ROW: RefusalCode[] = ['not_found', 'no_message', 'no_media'];
const OK = { ok: true } as const;
const refused = (code: RefusalCode): { ok: false; refusal: Refusal } => ({
  ok: false,
  refusal: refusal(code),
});

export function createCommands({ transport, timers, newId }: EngineDeps, host: CommandHost): Commands {
  const { outbox, view, clock, connection } = host;
  const inTurn = serial();

  const nextSeq = (): number => Math.max(timers.now(), (outbox.all().at(-1)?.seq ?? 0) + 1);
  const held = (clientIds: string[]): OpRecord[] =>
    outbox.all().filter(({ clientId }) => clientIds.includes(clientId));
  const askToDiscard = (clientId: string): Promise<Outcome> => transport.post('/ops/discard', { clientId });

  function recordOf(op: WireOp, createdAt: string, seq: number, rows = view.rows): OpRecord {
    const subject = subjectOf(rows, op);
    return { v: FORMAT, ...op, seq, createdAt, attempts: 0, state: 'pending', step: 0, subject };
  }

  async function store(records: OpRecord[], replaces: string[] = []): Promise<ActResult> {
    try {
      if (records.length > 0) await outbox.add(records);
    } catch {
      return refused('storage_full');
    }
    if (replaces.length > 0) host.update([], replaces);
    return OK;
  }

  async function enqueue(ops: WireOp[], at: string, options: SubmitOptions): Promise<ActResult> {
    const actor = host.actor();
    if (!actor) return refused('forbidden');
    const trial = new RowSet(view.rows);
    const records: OpRecord[] = [];
    const seq = nextSeq();
    for (const op of ops) {
      const record = { ...recordOf(op, at, seq + records.length, trial), attachment: options.attachment };
      const result = play(trial, record, actor);
      // The server may well have a row that this device lacks.
      if (!result.ok && !MISSING_ROW.includes(result.refusal.code)) return result;
      records.push(record);
    }
    return store(records, options.replaces);
  }

  async function sendDirectly(ops: WireOp[], at: string): Promise<ActResult> {
    if (!connection.isOnline() || !host.actor()) return refused('needs_connection');
    await host.drainBoard();
    const unsent = outbox.all().some((record) => record.state === 'pending' && laneOf(record) === 'board');
    if (unsent && ops.some((op) => actionOf(op) === 'day_closes.confirm')) return refused('changes_pending');
    for (const op of ops) {
      const parsed = parseOp(op);
      if (!parsed.ok) return parsed;
      const record = recordOf(op, at, nextSeq());
      const outcome = await sendOp(transport, op)
        .catch(() => askToDiscard(op.clientId))
        .catch(() => null);
      if (!outcome) return refused('no_answer');
      if (outcome.ok) host.update([advance(record, { state: 'accepted', updatedAt: outcome.updatedAt })]);
      else if (outcome.code === 'discarded') return refused('needs_connection');
      await Promise.all([connection.pull(), outbox.flush()]);
      if (!outcome.ok) {
        return { ok: false, refusal: { code: outcome.code, reason: outcome.reason, params: outcome.params } };
      }
    }
    return OK;
  }

  /** The server repeats a refusal for the same `clientId`. Every tab derives the same new one. */
  function again({ refusal: why, updatedAt: _, ...record }: OpRecord, seq: number): OpRecord {
    const clientId = record.state === 'refused' ? derivedId('retry', record.clientId) : record.clientId;
    // The server deletes an upload that has waited too long for its message.
    const uploaded = why?.code === 'no_media' ? undefined : record.uploaded;
    return advance(record, { clientId, seq, state: 'pending', attempts: 0, uploaded });
  }

  return {
    submit(intents, options = {}) {
      const at = toInstant(clock.now());
      const ops = intents.map(({ table, payload }) => ({
        clientId: newId(),
        table,
        // What is checked is what will be read back from storage.
        payload: JSON.parse(JSON.stringify({ ...payload, at: payload.at ?? at })) as WireOp['payload'],
      }));
      if (ops.some((op) => ACTION_LIST.get(actionOf(op))?.online)) return sendDirectly(ops, at);
      return inTurn(() => enqueue(ops, at, options));
    },

    retry: (clientIds, rewrite = (record) => record) =>
      inTurn(async () => {
        const failed = held(clientIds).filter(({ state }) => state === 'refused' || state === 'lost');
        const seq = nextSeq();
        const renewed = failed
          .flatMap((record) => rewrite(record) ?? [])
          .map((record, index) => again(record, seq + index));
        host.update(renewed.filter(({ clientId }) => outbox.get(clientId)?.state === 'lost'));
        const result = await store(
          renewed.filter(({ clientId }) => !outbox.get(clientId)),
          failed.filter(({ state }) => state === 'refused').map(({ clientId }) => clientId),
        );
        if (connection.isReachable()) void host.drain();
        else void connection.wake();
        return result;
      }),

    async discard(clientIds) {
      let landed = false;
      // Last first, so that no op is set free by the discarding of the one before it.
      for (const { clientId } of held(clientIds).reverse()) {
        if (outbox.get(clientId)?.state === 'pending') {
          const outcome = await askToDiscard(clientId).catch(() => null);
          if (!outcome) return refused('needs_connection');
          if (outcome.ok) host.settle([outcome]);
        }
        if (outbox.get(clientId)?.state === 'accepted') landed = true;
        else host.update([], [clientId]);
      }
      void host.drain();
      return { ok: true, landed };
    },
  };
}
