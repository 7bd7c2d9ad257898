import { journalOf, windowAt, type Instant, type Window } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type pg from 'pg';
import { isOutage } from '../database/outage';
import { notAMember } from './errors';
import { beginNewStore, beginRead, beginWrite, type Head, type Opening } from './head';
import { commitAt, readJournal, type Commit } from './journal';
import { Mirror } from './mirror';
import type { Connection } from './row-sql';
import type { Save } from './save';
import { Snapshot } from './snapshot';
import { Writing } from './writing';

export interface TurnServices {
  pool: pg.Pool;
  save: Save;
  now(): number;
}

export interface Watcher {
  /** Hears of a commit while the database is at work on it. It may yet fail, so nobody may be told. */
  foresee(snapshot: Snapshot, commit: Commit, clock: Instant): void;
  /** Hears of every commit, this process's or another's, once it is durable and in the snapshot. */
  announce(snapshot: Snapshot, commit: Commit): void;
}

/** Only a transaction that holds the store's lock sees the database as memory has it. */
const UNLOCKED: Connection = { query: () => Promise.reject(new Error("This needs the store's lock.")) };

function sameWindow(a: Window, b: Window): boolean {
  return a.today === b.today && a.firstDay === b.firstDay;
}

/** One store's transactions in this process. They run one at a time, each on a snapshot that is up to date. */
export class Turns {
  snapshot: Snapshot | undefined;
  private loadedEpoch = '';
  private tail: Promise<unknown> = Promise.resolve();

  constructor(
    readonly storeId: string,
    private readonly services: TurnServices,
    private readonly watcher: Watcher,
  ) {}

  /** Runs the task after those before it. The reads and writes below may be called only from inside a task. */
  enqueue<T>(task: () => Promise<T>): Promise<T> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => {});
    return result;
  }

  idle(): Promise<unknown> {
    return this.tail;
  }

  async read<T>(work: (snapshot: Snapshot, connection: Connection) => Promise<T>): Promise<T> {
    const open = async (connection: Connection): Promise<Snapshot> =>
      this.catchUp(connection, await beginRead(connection, this.storeId));
    const done = await this.transaction(async (connection) => {
      const snapshot = await open(connection);
      const window = await this.windowOf(connection, snapshot);
      return sameWindow(window, snapshot.head) ? { value: await work(snapshot, connection) } : undefined;
    });
    if (done) return done.value;
    // The business day has turned. That is a commit of its own, so that every process agrees on when.
    await this.write(async () => {});
    return this.transaction(async (connection) => work(await open(connection), connection));
  }

  async write<T>(
    work: (writing: Writing) => Promise<T>,
    { clientIds = [] as string[], isNew = false } = {},
  ): Promise<T> {
    let started: Writing | undefined;
    const { value, snapshot, saved } = await this.transaction(async (connection) => {
      const opening = await (isNew ? beginNewStore : beginWrite)(connection, this.storeId, clientIds);
      const snapshot = await this.catchUp(connection, opening);
      const writing = (started = new Writing(connection, snapshot, opening.receipts, this.services.now()));
      return { snapshot, value: await work(writing), saved: await this.save(writing, connection) };
    }).catch((error: unknown) => {
      started?.abandon();
      throw error;
    });
    if (saved) this.advance(snapshot, saved.head, saved.commit);
    return value;
  }

  /**
   * A write in one round trip: `work` runs on memory, and its statement takes effect only if the store is still
   * at memory's clock and none of its receipts exists. Gives undefined where that settles nothing: use `write`.
   */
  async writeFromMemory<T>(work: (writing: Writing) => Promise<T>): Promise<T | undefined> {
    const { snapshot } = this;
    if (!snapshot || snapshot.rows.overgrown) return undefined;
    const writing = new Writing(UNLOCKED, snapshot, [], this.services.now());
    const done = await work(writing)
      .then(async (value) => ({ value, saved: await this.save(writing, this.services.pool) }))
      .catch((error: unknown) => {
        writing.abandon();
        if (isOutage(error)) throw error;
      });
    if (!done?.saved) return undefined;
    this.advance(snapshot, done.saved.head, done.saved.commit);
    return done.value;
  }

  private async save(writing: Writing, to: Connection): Promise<{ head: Head; commit: Commit } | undefined> {
    const { connection, snapshot, draft, audit, receipts, stamp } = writing;
    const { storeId } = this;
    const base = snapshot.head;
    const window = await writing.resolve(() => windowAt(draft, Date.parse(writing.now)));
    const moved = !sameWindow(window, base);
    const changes = draft.changes();
    if (!moved && changes.length + audit.length + receipts.length === 0) return undefined;

    const head: Head = { clock: stamp, epoch: moved ? randomUUID() : base.epoch, ...window };
    const entries = await writing.resolve(() => journalOf(snapshot.rows, draft, base));
    const commit = { entries, receipts };
    if (moved) await connection.query('delete from store_journal where store_id = $1', [storeId]);
    const [isSaved] = await Promise.all([
      this.services.save(to, { storeId, base, head, commit, changes, audit }),
      setImmediate().then(() => this.watcher.foresee(snapshot, commit, stamp)),
    ]);
    if (isSaved) return { head, commit };
    throw new Error('The store has changed since it was read.');
  }

  private windowOf(connection: Connection, { rows }: Snapshot): Promise<Window> {
    return rows.resolve(connection, () => windowAt(rows, this.services.now()));
  }

  private advance(snapshot: Snapshot, head: Head, commit: Commit): void {
    snapshot.advance(head, commit.entries);
    this.watcher.announce(snapshot, commit);
  }

  /** Brings memory to the head: through the journal where it reaches, and by loading afresh where not. */
  private async catchUp(connection: Connection, { head }: Opening): Promise<Snapshot> {
    if (!head) throw notAMember();
    const known = this.snapshot;
    const follows =
      known && this.loadedEpoch === head.epoch && (await this.reaches(connection, known.head.clock, head));
    if (follows && known.head.clock !== head.clock) {
      this.advance(known, head, await readJournal(connection, this.storeId, known.head.clock));
    }
    if (follows && !known.rows.overgrown) return known;

    const snapshot = new Snapshot(head, await Mirror.load(connection, this.storeId, head.today));
    this.snapshot = snapshot;
    this.loadedEpoch = head.epoch;
    if (!follows) this.watcher.announce(snapshot, { entries: [], receipts: [], gap: true });
    return snapshot;
  }

  private async reaches(connection: Connection, clock: Instant, head: Head): Promise<boolean> {
    return clock === head.clock || (await commitAt(connection, this.storeId, clock)) === clock;
  }

  private async transaction<T>(work: (connection: Connection) => Promise<T>): Promise<T> {
    const connection = await this.services.pool.connect();
    let broken = false;
    try {
      const result = await work(connection);
      const { command } = await connection.query('commit');
      // PostgreSQL answers the commit of a failed transaction with a rollback, and no error.
      if (command !== 'COMMIT') throw new Error('The transaction was rolled back.');
      return result;
    } catch (error) {
      await connection.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      connection.release(broken);
    }
  }
}
