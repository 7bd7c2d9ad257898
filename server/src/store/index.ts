import {
  PING_MS,
  type Cursor,
  type JournalEntry,
  type Membership,
  type Notice,
  type Outcome,
  type Rows,
  type Viewer,
  type Window,
} from '@sro/domain';
import type { Database } from '../database';
import { isOutage } from '../database/outage';
import { deltaSince } from './deltas';
import { notAMember } from './errors';
import { Feed, type FeedClock, type Outlet } from './feed';
import type { Commit } from './journal';
import { findMember } from './members';
import { createOpQueue, type Job, type Submit } from './op-queue';
import { readColumnTypes } from './row-sql';
import { COMMIT_CHANNEL, createSave } from './save';
import type { Reader, Snapshot } from './snapshot';
import { storeWriteOf, type StoreWrite } from './store-write';
import { Turns } from './turns';

type Member = Pick<Membership, 'id' | 'storeId'>;

export interface StoreView {
  rows: Rows;
  window: Window;
  /** The member's viewer, or a 403 if they have been removed. */
  viewer(member: Member): Viewer;
}

export interface CommitEvent {
  storeId: string;
  entries: JournalEntry[];
  /** The store after the commit. Only `peek`, `all`, `held` and tables without history can be read here. */
  rows: Rows;
  viewerOf(membershipId: string): Viewer | undefined;
  /** Sends a `notify` frame to the member's sockets in this process. */
  notify(membershipId: string, notice: Notice): void;
}

export interface Stores {
  /** The caller's membership as the database has it now, or a 403. */
  memberOf(userId: string, storeId: string | undefined): Promise<Membership>;
  /** The same without a query where it is known, for calls that check it again under the store's lock. */
  lastKnownMember(userId: string, storeId: string | undefined): Promise<Membership>;
  submit(member: Member, jobs: Job[]): Promise<Outcome[]>;
  /** The JSON of `/changes`, or of `/state` when the cursor is empty. */
  delta(member: Member, cursor: Cursor): Promise<string>;
  subscribe(member: Member, cursor: Cursor, outlet: Outlet): () => void;
  /** Runs a pure function on one snapshot of the store. It is run again whenever it reads history not yet loaded. */
  read<T>(storeId: string, read: (view: StoreView) => T): Promise<T>;
  write<T>(storeId: string, work: (write: StoreWrite) => Promise<T>): Promise<T>;
  /** A `write` that begins a new store, and must add its `stores` row. */
  create<T>(storeId: string, work: (write: StoreWrite) => Promise<T>): Promise<T>;
  /** Hears every commit, whichever process made it, of the stores that this process has in memory. */
  onCommit(listener: (event: CommitEvent) => void): void;
  /** Pings sockets, and notices a new business day or a missed notification. Runs by itself every 15 s. */
  tick(): Promise<void>;
  close(): Promise<void>;
}

interface OpenStore {
  turns: Turns;
  feed: Feed;
  submit: Submit;
}

function needReader(snapshot: Snapshot, member: Member): Reader {
  const reader = snapshot.reader(member.id);
  if (!reader) throw notAMember();
  return reader;
}

function report(error: unknown): void {
  if (!isOutage(error)) console.error(error);
}

export async function createStores(
  { pool, listen }: Database,
  now: () => number,
  after: FeedClock['after'] = (ms, task) => setTimeout(task, ms),
): Promise<Stores> {
  const save = createSave(await readColumnTypes(pool));
  const open = new Map<string, OpenStore>();
  const listeners: ((event: CommitEvent) => void)[] = [];
  /** By user and `X-Store-Id`. */
  const knownMembers = new Map<string, Membership>();

  function storeFor(storeId: string): OpenStore {
    const known = open.get(storeId);
    if (known) return known;
    function announce(snapshot: Snapshot, commit: Commit): void {
      const { entries } = commit;
      if (entries.some(({ table }) => table === 'memberships')) knownMembers.clear();
      feed.publish(commit);
      const event: CommitEvent = {
        storeId,
        entries,
        rows: snapshot.rows,
        viewerOf: (id) => snapshot.reader(id)?.viewer,
        notify: (id, notice) => feed.notify(id, notice),
      };
      // The commit is on disk by now, so a listener's fault must not look like a failed write.
      for (const listener of listeners) {
        try {
          listener(event);
        } catch (error) {
          report(error);
        }
      }
    }
    const turns = new Turns(
      storeId,
      { pool, save, now },
      { announce, foresee: (...coming) => feed.prepare(...coming) },
    );
    const feed: Feed = new Feed(turns, { now, after });
    const store = { turns, feed, submit: createOpQueue(turns, report) };
    open.set(storeId, store);
    return store;
  }

  /** Catches up with other processes, unless memory has reached `clock` by the time its turn comes. */
  function refresh({ turns, feed }: OpenStore, clock?: string): Promise<void> {
    const isBehind = (): boolean =>
      feed.size > 0 && !(clock && turns.snapshot && turns.snapshot.head.clock >= clock);
    if (!isBehind()) return Promise.resolve();
    return turns.enqueue(async () => (isBehind() ? turns.read(async () => {}) : undefined)).catch(report);
  }

  async function tick(): Promise<void> {
    for (const { feed } of open.values()) feed.ping();
    await Promise.all([...open.values()].map((store) => refresh(store)));
  }

  await listen(
    COMMIT_CHANNEL,
    (payload) => {
      const [storeId = '', clock] = payload.split(' ');
      const store = open.get(storeId);
      if (store) void refresh(store, clock);
    },
    () => open.forEach((store) => void refresh(store)),
  );
  const timer = setInterval(tick, PING_MS).unref();

  function writeTo<T>(storeId: string, work: (write: StoreWrite) => Promise<T>, isNew: boolean): Promise<T> {
    const { turns } = storeFor(storeId);
    return turns.enqueue(() => turns.write((writing) => work(storeWriteOf(writing)), { isNew }));
  }

  return {
    memberOf: (userId, storeId) => findMember(pool, userId, storeId),

    async lastKnownMember(userId, storeId) {
      const key = `${userId} ${storeId?.toLowerCase()}`;
      const member = knownMembers.get(key) ?? (await findMember(pool, userId, storeId));
      knownMembers.set(key, member);
      return member;
    },

    submit: (member, jobs) => storeFor(member.storeId).submit(member.id, jobs),

    async delta(member, cursor) {
      const { storeId } = member;
      const { turns } = storeFor(storeId);
      const members = await turns.enqueue(() =>
        turns.read((snapshot, connection) =>
          deltaSince({ storeId, snapshot, connection, now }, needReader(snapshot, member), cursor),
        ),
      );
      return `{${members}}`;
    },

    subscribe: (member, cursor, outlet) => storeFor(member.storeId).feed.subscribe(member.id, cursor, outlet),

    read(storeId, read) {
      const { turns } = storeFor(storeId);
      return turns.enqueue(() =>
        turns.read((snapshot, connection) => {
          const { rows, head } = snapshot;
          const view: StoreView = {
            rows,
            window: head,
            viewer: (member) => needReader(snapshot, member).viewer,
          };
          return rows.resolve(connection, () => read(view));
        }),
      );
    },

    write: (storeId, work) => writeTo(storeId, work, false),
    create: (storeId, work) => writeTo(storeId, work, true),
    onCommit: (listener) => void listeners.push(listener),
    tick,

    async close() {
      clearInterval(timer);
      const stores = [...open.values()];
      open.clear();
      await Promise.all(stores.map(({ turns }) => turns.idle()));
    },
  };
}
