import {
  PING_MS,
  SOCKET_NOT_A_MEMBER,
  SOCKET_SIGNED_OUT,
  type Cursor,
  type Delta,
  type Frame,
  type Notice,
} from '@sro/domain';
import { denialOf, type Denial } from '../api';
import { backoff } from './backoff';
import type { Clock } from './clock';
import type { EngineDeps } from './ports';
import type { Position } from './replica';

const SILENCE_MS = 2 * PING_MS + 5000;
const MAX_RETRY_MS = 10_000;
const STATE_TIMEOUT_MS = 60_000;
const DENIALS: Record<number, Denial> = { [SOCKET_SIGNED_OUT]: 401, [SOCKET_NOT_A_MEMBER]: 403 };

export interface ConnectionHost {
  clock: Clock;
  position(): Position | null;
  /** The newest commit that is known to have accepted one of this device's ops. */
  lastAccepted(): string;
  /** `known` is what `lastAccepted` was before the server was asked. */
  apply(delta: Delta, known: string): void;
  /** The server answers again, and the rows have caught up. */
  onReached(): void;
  onStatus(): void;
  onNotice(notice: Notice): void;
  onDenied(denial: Denial): void;
}

export interface Connection {
  /** False from the moment that the socket fails until it is back; true during the very first try. */
  isOnline(): boolean;
  /** Whether calls are getting through, which they may without the socket. */
  isReachable(): boolean;
  /** Connects at once, or checks a connection that seems to be up. */
  wake(): Promise<void>;
  /** Gives up on the connection, and tries again after a wait. */
  drop(): void;
  /** Fetches what has changed up to now. False if that failed. */
  pull(): Promise<boolean>;
  close(): void;
}

export function createConnection(
  { transport, timers, random }: EngineDeps,
  host: ConnectionHost,
): Connection {
  let online = true;
  let reachable = false;
  let closed = false;
  let failures = 0;
  /** Counts connections; whatever arrives for an earlier one is ignored. */
  let round = 0;
  let applied = 0;
  let closeSocket: (() => void) | null = null;
  let cancelTimer = (): void => {};
  let pulling: Promise<boolean> | null = null;
  let pullAgain = false;
  let socketCursor: string | null = null;

  function cursor(): Cursor {
    const position = host.position();
    return position ? { since: position.updatedAt, scope: position.scope } : {};
  }

  function schedule(ms: number, task: () => void): void {
    cancelTimer();
    cancelTimer = timers.after(ms, task);
  }

  function setOnline(value: boolean): void {
    if (online === value) return;
    online = value;
    host.onStatus();
  }

  function hangUp(): void {
    round++;
    reachable = false;
    pulling = null;
    socketCursor = null;
    cancelTimer();
    closeSocket?.();
    closeSocket = null;
  }

  function fail(denial?: Denial | null): void {
    if (closed) return;
    hangUp();
    if (denial) return host.onDenied(denial);
    schedule(backoff(failures++, MAX_RETRY_MS, random()), () => void open());
    setOnline(false);
  }

  function apply(delta: Delta, known: string): void {
    applied++;
    host.apply(delta, known);
  }

  /** Moving the cursor for nothing would make the socket's next delta start before it. */
  function onlyLeavesSocket({ from, scope, changes, history = [], outcomes }: Delta): boolean {
    const empty = changes.length + history.length + outcomes.length === 0;
    return empty && from !== null && from === socketCursor && scope === cursor().scope;
  }

  async function fetchChanges(): Promise<boolean> {
    const mine = round;
    try {
      do {
        pullAgain = false;
        const [before, known, askedAt, query] = [applied, host.lastAccepted(), timers.now(), cursor()];
        const delta = await (query.since
          ? transport.get<Delta>('/changes', query)
          : transport.get<Delta>('/state', {}, { timeoutMs: STATE_TIMEOUT_MS }));
        if (mine !== round) return false;
        host.clock.measure(delta.serverTime, askedAt);
        // An answer fits only the rows that it was asked for, and a frame may have overtaken it.
        if (before !== applied) pullAgain ||= delta.updatedAt > (cursor().since ?? '');
        else if (!onlyLeavesSocket(delta)) apply(delta, known);
      } while (pullAgain && mine === round);
      return mine === round;
    } catch (error) {
      if (mine === round) fail(denialOf(error));
      return false;
    } finally {
      if (mine === round) pulling = null;
    }
  }

  function pull(): Promise<boolean> {
    if (closed) return Promise.resolve(false);
    pullAgain = true;
    return (pulling ??= fetchChanges());
  }

  function receive(frame: Frame, known: string): void {
    if (frame.type === 'notify') return host.onNotice(frame);
    const { since = '', scope } = cursor();
    socketCursor = frame.updatedAt;
    const timely = host.clock.observe(frame.serverTime);
    if (frame.type === 'ping') {
      if (frame.updatedAt > since || !timely) void pull();
    } else if (
      frame.from === null ? frame.updatedAt >= since : frame.from === since && frame.scope === scope
    ) {
      apply(frame, known);
    } else if (frame.updatedAt > since || frame.scope !== scope) {
      void pull();
    }
  }

  async function open(): Promise<void> {
    hangUp();
    const mine = round;
    if (!(await pull()) || mine !== round) return;
    reachable = true;
    const known = host.lastAccepted();
    schedule(SILENCE_MS, fail);
    closeSocket = transport.connect(cursor(), {
      onFrame(frame) {
        if (mine !== round) return;
        failures = 0;
        schedule(SILENCE_MS, fail);
        receive(frame, known);
        setOnline(true);
      },
      onClose(code = 0) {
        if (mine === round) fail(DENIALS[code]);
      },
    });
    host.onReached();
  }

  return {
    isOnline: () => online,
    isReachable: () => reachable,
    pull,
    drop: () => fail(),
    async wake() {
      if (closed) return;
      failures = 0;
      if (!host.position()) setOnline(true);
      await (online && reachable ? pull() : open());
    },
    close() {
      closed = true;
      hangUp();
    },
  };
}
