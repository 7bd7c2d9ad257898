import { MAX_BATCH, type Outcome, type RefusalCode, type WireOp } from '@sro/domain';
import { ApiError, denialOf, noAnswer, type Denial } from '../api';
import { backoff } from './backoff';
import type { EngineDeps, Transport } from './ports';
import { advance, laneOf, wireOp, type Lane, type OpRecord } from './records';

const MAX_RETRY_MS = 30_000;

function isFinal(error: unknown): error is ApiError {
  return error instanceof ApiError && [400, 409, 413].includes(error.status);
}

function refusedBy(clientId: string, { status, code, reason, params, updatedAt }: ApiError): Outcome {
  return status === 409 || code === 'malformed'
    ? { clientId, ok: false, code: code as RefusalCode, reason, params, updatedAt }
    : { clientId, ok: false, code: 'malformed', reason, params: { detail: reason } };
}

/** The op's outcome. It rejects only if the outcome is still unknown. */
export async function sendOp(transport: Transport, op: WireOp): Promise<Outcome> {
  try {
    return await transport.post<Outcome>('/ops', op);
  } catch (error) {
    if (isFinal(error)) return refusedBy(op.clientId, error);
    throw error;
  }
}

export interface SenderHost {
  records(): readonly OpRecord[];
  maySend(): boolean;
  save(record: OpRecord): void;
  settle(outcomes: Outcome[]): void;
  onDenied(denial: Denial): void;
}

/** Sends one lane's ops, strictly in order. */
export interface Sender {
  /** Sends what is waiting, unless a failure is still being waited out. */
  kick(): void;
  /** Sends at once, and resolves when the lane is empty or has met a failure. */
  drain(): Promise<void>;
  close(): void;
}

export function createSender(lane: Lane, deps: EngineDeps, host: SenderHost): Sender {
  const { transport, timers } = deps;
  let running: Promise<void> | null = null;
  let cancelWait: (() => void) | null = null;
  let limit = MAX_BATCH;
  let closed = false;

  const waiting = (): OpRecord[] =>
    host.records().filter((record) => record.state === 'pending' && laneOf(record) === lane);
  const latest = ({ clientId }: OpRecord): OpRecord | undefined =>
    waiting().find((record) => record.clientId === clientId);

  async function upload(head: OpRecord): Promise<void> {
    try {
      const fields = await (deps.upload?.(head) ?? Promise.reject(noAnswer()));
      const record = latest(head);
      if (record && !record.uploaded) {
        host.save(advance(record, { payload: { ...record.payload, ...fields }, uploaded: true }));
      }
    } catch (error) {
      if (!isFinal(error)) throw error;
      host.settle([refusedBy(head.clientId, error)]);
    }
  }

  async function send(head: OpRecord, batch: OpRecord[]): Promise<void> {
    if (head.attachment && !head.uploaded) return upload(head);
    const outcomes =
      batch.length === 1
        ? [await sendOp(transport, wireOp(head))]
        : (await transport.post<{ outcomes: Outcome[] }>('/ops/batch', { ops: batch.map(wireOp) })).outcomes;
    if (outcomes[0]?.clientId !== head.clientId) throw noAnswer();
    host.settle(outcomes);
  }

  function waitAfterFailure(head: OpRecord): void {
    const record = latest(head);
    if (!record) return;
    cancelWait = timers.after(backoff(record.attempts + 1, MAX_RETRY_MS, deps.random()), () => void drain());
    host.save({ ...record, attempts: record.attempts + 1 });
  }

  async function run(): Promise<void> {
    // `running` has to be set before this can end.
    await Promise.resolve();
    while (host.maySend() && !cancelWait) {
      const batch = waiting().slice(0, lane === 'upload' ? 1 : limit);
      const [head] = batch;
      if (!head) break;
      try {
        await send(head, batch);
        limit = MAX_BATCH;
      } catch (error) {
        const denial = denialOf(error);
        // After a failure the head goes alone, so that it is never flagged for a neighbour's fault.
        limit = isFinal(error) ? Math.ceil(batch.length / 2) : 1;
        if (denial) host.onDenied(denial);
        else if (!isFinal(error) && !closed) waitAfterFailure(head);
      }
    }
    running = null;
  }

  function stopWaiting(): void {
    cancelWait?.();
    cancelWait = null;
  }

  function drain(): Promise<void> {
    stopWaiting();
    return (running ??= run());
  }

  return {
    drain,
    close() {
      closed = true;
      stopWaiting();
    },
    kick() {
      if (!cancelWait && host.maySend()) void drain();
    },
  };
}
