import {
  SOCKET_NOT_A_MEMBER,
  toInstant,
  type Cursor,
  type Frame,
  type Instant,
  type Notice,
} from '@sro/domain';
import { deltaSince } from './deltas';
import { createFrames, type Frames } from './frames';
import { asOne, type Commit } from './journal';
import { pack } from './packing';
import type { Snapshot } from './snapshot';
import type { Turns } from './turns';

const TRY_AGAIN_LATER = 1013;

/** Commits that follow a frame this closely wait, and go out together as the next one. */
const BURST_MS = 6;

export interface FeedClock {
  now(): number;
  after(ms: number, task: () => void): unknown;
}

/** One socket, as the feed sees it. */
export interface Outlet {
  /** Takes packed frames in place of text. */
  packed?: boolean;
  send(frame: string | Uint8Array): void;
  close(code: number): void;
}

function send(outlet: Outlet, frame: string): void {
  outlet.send(outlet.packed ? pack(frame) : frame);
}

interface Subscriber extends Cursor {
  membershipId: string;
  outlet: Outlet;
  /** Waits to be caught up from its own cursor, and gets no commits until then. */
  behind: boolean;
  /** Has had its first delta. What it catches up on by that one happened before it came, and notifies nobody. */
  settled?: boolean;
}

/** Sends each of a store's sockets its own share of every commit, as an unbroken chain of deltas. */
export class Feed {
  private readonly subscribers = new Set<Subscriber>();
  private readonly unsent: Commit[] = [];
  private prepared: { commit: Commit; frames: Frames } | undefined;
  private isGathering = false;

  constructor(
    private readonly turns: Turns,
    private readonly time: FeedClock,
  ) {}

  get size(): number {
    return this.subscribers.size;
  }

  /** Returns the function that ends the subscription. */
  subscribe(membershipId: string, cursor: Cursor, outlet: Outlet): () => void {
    const subscriber = { since: cursor.since, scope: cursor.scope, membershipId, outlet, behind: false };
    this.subscribers.add(subscriber);
    this.catchUp(subscriber);
    return () => void this.subscribers.delete(subscriber);
  }

  /** Packs the frames of a commit that is on its way to the disk, so that publishing has only to send them. */
  prepare(snapshot: Snapshot, commit: Commit, clock: Instant): void {
    if (this.subscribers.size === 0 || this.isGathering) return;
    const frames = createFrames(commit, clock, toInstant(this.time.now()));
    this.prepared = { commit, frames };
    for (const { membershipId, outlet } of this.subscribers) {
      const reader = outlet.packed && snapshot.reader(membershipId);
      if (reader) frames.packed(reader);
    }
  }

  publish(commit: Commit): void {
    if (this.subscribers.size === 0) return;
    this.unsent.push(commit);
    if (!this.isGathering) this.sendAndGather();
  }

  notify(membershipId: string, notice: Notice): void {
    const frame: Frame = { type: 'notify', ...notice };
    // The message comes before the notice of it.
    this.flush();
    for (const subscriber of this.subscribers) {
      if (subscriber.settled && subscriber.membershipId === membershipId)
        send(subscriber.outlet, JSON.stringify(frame));
    }
  }

  ping(): void {
    const serverTime = toInstant(this.time.now());
    for (const { outlet, since, behind } of this.subscribers) {
      if (!behind && since)
        send(outlet, JSON.stringify({ type: 'ping', updatedAt: since, serverTime } satisfies Frame));
    }
  }

  private sendAndGather(): void {
    this.isGathering = this.unsent.length > 0;
    this.flush();
    if (this.isGathering) this.time.after(BURST_MS, () => this.sendAndGather());
  }

  private flush(): void {
    const { prepared } = this;
    const { snapshot } = this.turns;
    if (!snapshot || this.unsent.length === 0) return;
    const commit = asOne(this.unsent.splice(0));
    const { clock } = snapshot.head;
    const frames =
      prepared?.commit === commit ? prepared.frames : createFrames(commit, clock, toInstant(this.time.now()));
    this.prepared = undefined;
    for (const subscriber of this.subscribers) {
      if (subscriber.behind) continue;
      const reader = snapshot.reader(subscriber.membershipId);
      if (!reader || reader.scope !== subscriber.scope || commit.gap) {
        this.catchUp(subscriber);
        continue;
      }
      const { outlet, since = null } = subscriber;
      const frame = outlet.packed ? frames.packed(reader) : frames.text(reader, since);
      if (!frame) continue;
      subscriber.since = clock;
      outlet.send(frame);
    }
  }

  private drop(subscriber: Subscriber, code: number): void {
    this.subscribers.delete(subscriber);
    subscriber.outlet.close(code);
  }

  private catchUp(subscriber: Subscriber): void {
    const { turns } = this;
    const { now } = this.time;
    subscriber.behind = true;
    const task = async (): Promise<void> => {
      if (!this.subscribers.has(subscriber)) return;
      const next = await turns.read(async (snapshot, connection) => {
        const reader = snapshot.reader(subscriber.membershipId);
        if (!reader) return undefined;
        const members = await deltaSince(
          { storeId: turns.storeId, snapshot, connection, now },
          reader,
          subscriber,
        );
        return { members, since: snapshot.head.clock, scope: reader.scope };
      });
      if (!next) return this.drop(subscriber, SOCKET_NOT_A_MEMBER);
      // Its delta holds the commits that the others are still to get.
      this.flush();
      Object.assign(subscriber, { since: next.since, scope: next.scope, behind: false, settled: true });
      send(subscriber.outlet, `{"type":"delta",${next.members}}`);
    };
    turns.enqueue(task).catch(() => this.drop(subscriber, TRY_AGAIN_LATER));
  }
}
