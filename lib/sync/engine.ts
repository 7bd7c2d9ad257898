import { replaceEqualDeep } from '@tanstack/query-core';
import type { Change, Delta, Membership, Notice, Outcome, Rows, Store } from '@sro/domain';
import type { Denial } from '../api';
import { createClock } from './clock';
import { createCommands, type Commands } from './commands';
import { createConnection } from './connection';
import { createDisk } from './disk';
import { createOutbox } from './outbox';
import { auditAccepted, lastAccepted, recordOutcomes } from './outcomes';
import type { EngineDeps } from './ports';
import { LANES, needsReview, type OpRecord } from './records';
import { createReplica, type Position } from './replica';
import { createSender } from './sender';
import type { Reading } from './watched-rows';
import { createView, memberOf } from './view';

const CACHE_DELAY_MS = 2000;
/** Writing the cache holds up the screen for longer the more rows it has, so a large one is written less often. */
const CACHE_DELAY_MS_A_ROW = 5;

export interface SyncStatus {
  online: boolean;
  /** Ops that the server has not answered. */
  pending: number;
  /** Ops that are refused, lost or flagged. */
  review: number;
}

export const QUIET: SyncStatus = { online: true, pending: 0, review: 0 };

export interface Seat {
  store: Store;
  me: Membership;
}

export type EngineEvent =
  | { type: 'refused' | 'lost'; records: OpRecord[] }
  | { type: 'notify'; notice: Notice }
  /** The engine has stopped. Its queue stays in storage. */
  | { type: 'denied'; denial: Denial };

export interface Engine extends Commands {
  /** Shows what is stored, then connects. */
  start(): Promise<void>;
  /** With `forget`, the cached rows leave storage. The queue never does. */
  stop(options?: { forget?: boolean }): Promise<void>;
  /** The network is back, or the app is in front again. */
  wake(): void;
  networkLost(): void;
  /** Catches up and sends all that is waiting, once. True if nothing is left. */
  syncNow(): Promise<boolean>;
  /** Writes the cache without waiting for its timer. */
  save(): Promise<void>;
  now(): number;
  newId(): string;
  /** The view. It is one object that changes in place. */
  rows(): Rows;
  read(): Reading;
  /** Null until the first rows have come. */
  seat(): Seat | null;
  position(): Position | null;
  status(): SyncStatus;
  records(): readonly OpRecord[];
  isPending(table: string, id: string): boolean;
  holdHistory(changes: Change[]): void;
  /** Called after every change of the rows, the records or the status. */
  subscribe(listener: () => void): () => void;
  onEvent(listener: (event: EngineEvent) => void): () => void;
  onNotify(listener: (notice: Notice) => void): () => void;
}

function listen<T>(listeners: Set<T>, listener: T): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** One account's rows and queue for one store. A stopped engine keeps its last view and cannot start again. */
export function createEngine(deps: EngineDeps): Engine {
  const { identity, timers } = deps;
  const listeners = new Set<() => void>();
  const eventListeners = new Set<(event: EngineEvent) => void>();
  let phase: 'new' | 'running' | 'stopped' = 'new';
  let seat: Seat | null = null;
  let status = QUIET;
  let cancelSave: (() => void) | null = null;

  const disk = createDisk(deps.storage, identity);
  const clock = createClock(timers, disk);
  const outbox = createOutbox(disk, deps.channel, publish);
  const replica = createReplica(deps.queryClient);
  const view = createView(replica, identity.userId);
  const connection = createConnection(deps, {
    clock,
    apply,
    onDenied,
    position: replica.position,
    lastAccepted: () => lastAccepted(outbox.all()),
    onStatus: publish,
    onNotice: (notice) => emit({ type: 'notify', notice }),
    onReached() {
      replica.renew();
      publish();
      void drain();
    },
  });
  const maySend = (): boolean => phase === 'running' && connection.isReachable();
  const senders = LANES.map((lane) =>
    createSender(lane, deps, { maySend, settle, onDenied, records: outbox.all, save: (op) => update([op]) }),
  );

  function emit(event: EngineEvent): void {
    if ('records' in event && event.records.length === 0) return;
    for (const listener of [...eventListeners]) listener(event);
  }

  function publish(): void {
    if (phase !== 'running') return;
    const records = outbox.all();
    // An accepted op is replayed until the rows have reached its commit. So its chip never flickers, and a
    // cache that is older than the op, after a crash or from another tab, still shows it.
    const cursor = replica.position()?.updatedAt ?? '';
    view.refresh(
      records.filter(
        ({ state, updatedAt = '' }) => state === 'pending' || (state === 'accepted' && updatedAt > cursor),
      ),
    );
    const store = view.rows.get('stores', identity.storeId);
    const me = memberOf(view.rows, identity.userId);
    if (store && me) seat = replaceEqualDeep(seat, { store, me });
    status = replaceEqualDeep(status, {
      online: connection.isOnline(),
      pending: records.filter(({ state }) => state === 'pending').length,
      review: records.filter(needsReview).length,
    });
    for (const listener of [...listeners]) listener();
    if (status.pending > 0) for (const sender of senders) sender.kick();
  }

  function update(saved: OpRecord[], removed?: string[]): void {
    if (phase !== 'running') return;
    outbox.update(saved, removed);
    publish();
  }

  function settle(outcomes: Outcome[]): void {
    if (phase !== 'running') return;
    const refused = recordOutcomes(outbox, outcomes);
    publish();
    emit({ type: 'refused', records: refused });
  }

  function apply(delta: Delta, known: string): void {
    const before = replica.position();
    replica.apply(delta);
    const lost = auditAccepted(outbox, delta, known);
    settle(delta.outcomes);
    emit({ type: 'lost', records: lost });
    if (delta.from === null) saveAfter(0);
    else if (!cancelSave && delta.updatedAt !== before?.updatedAt)
      saveAfter(Math.max(CACHE_DELAY_MS, replica.size() * CACHE_DELAY_MS_A_ROW));
  }

  function saveAfter(ms: number): void {
    cancelSave?.();
    cancelSave = phase === 'running' ? timers.after(ms, () => void save()) : null;
  }

  // Outcomes are stored before the rows that contain them, or a restart would play an op a second time.
  async function save(): Promise<void> {
    const snapshot = cancelSave && replica.snapshot();
    cancelSave?.();
    cancelSave = null;
    const stored = await outbox.flush();
    if (!snapshot || phase !== 'running') return;
    await (stored ? disk.writeCache(snapshot) : disk.removeCache()).catch(() => {});
  }

  async function drain(): Promise<void> {
    await Promise.all(senders.map((sender) => sender.drain()));
  }

  async function stop({ forget = false } = {}): Promise<void> {
    phase = 'stopped';
    cancelSave?.();
    connection.close();
    outbox.close();
    for (const sender of senders) sender.close();
    status = QUIET;
    for (const listener of [...listeners]) listener();
    await outbox.flush();
    if (forget) await disk.removeCache().catch(() => {});
  }

  function onDenied(denial: Denial): void {
    if (phase !== 'running') return;
    void stop({ forget: true });
    emit({ type: 'denied', denial });
  }

  return {
    ...createCommands(deps, {
      outbox,
      view,
      clock,
      connection,
      update,
      settle,
      drain,
      drainBoard: async () => senders[LANES.indexOf('board')]?.drain(),
      actor: () => (phase === 'running' ? seat?.me : undefined),
    }),
    async start() {
      // The cache is read first: ops read after it are at least as new, whatever another tab is writing.
      const cache = await disk.readCache();
      await Promise.all([outbox.load(), clock.load()]);
      if (phase !== 'new') return;
      phase = 'running';
      if (cache) replica.apply({ ...cache, from: null });
      publish();
      void connection.wake();
    },
    stop,
    save,
    wake() {
      if (phase !== 'running') return;
      outbox.load().catch(() => {});
      void connection.wake();
    },
    networkLost() {
      if (phase === 'running') connection.drop();
    },
    async syncNow() {
      if (phase === 'running') await connection.wake();
      await drain();
      await save();
      return outbox.all().every(({ state }) => state !== 'pending');
    },
    now: clock.now,
    newId: deps.newId,
    rows: () => view.rows,
    read: view.read,
    seat: () => seat,
    position: replica.position,
    status: () => status,
    records: outbox.all,
    isPending: view.isPending,
    holdHistory(changes) {
      if (phase !== 'running') return;
      replica.holdHistory(changes);
      publish();
    },
    subscribe: (listener) => listen(listeners, listener),
    onEvent: (listener) => listen(eventListeners, listener),
    onNotify: (listener) =>
      listen(eventListeners, (event) => (event.type === 'notify' ? listener(event.notice) : undefined)),
  };
}
