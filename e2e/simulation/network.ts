import {
  createUnpacker,
  refusal,
  type Cursor,
  type Delta,
  type Dice,
  type Membership,
  type Outcome,
  type WireOp,
} from '@sro/domain';
import { ApiError, noAnswer } from '../../lib/api';
import type { Transport } from '../../lib/sync/ports';
import { HttpError } from '../../server/src/http/errors';
import { submitOps } from '../../server/src/store/routes';
import { check } from './checks';
import type { Timeline } from './timeline';
import type { Venue } from './venue';

const TIMEOUT_MS = 15_000;
const CUT = 1006;

export interface World {
  time: Timeline;
  dice: Dice;
  venue: Venue;
  /** Once set, the network loses nothing more. */
  calm: boolean;
  /** The first answer given for each op. */
  outcomes: Map<string, Outcome>;
}

/** A device's way to the server. It drops, repeats, delays and so reorders requests, answers and frames. */
export function faultyTransport(world: World, member: Membership, isUp: () => boolean): Transport {
  const { time, dice, venue } = world;

  function carry(arrive: () => unknown): void {
    const copies = world.calm ? 1 : !isUp() || dice.chance(0.08) ? 0 : dice.chance(0.08) ? 2 : 1;
    for (let copy = 0; copy < copies; copy++) {
      time.after(dice.between(1, !world.calm && dice.chance(0.15) ? 25_000 : 200), arrive);
    }
  }

  function record(outcomes: Outcome[]): Outcome[] {
    for (const outcome of outcomes) {
      check('a second outcome for one op', outcome, world.outcomes.get(outcome.clientId) ?? outcome);
      check(
        'an op that the rules took and the database refused',
        !outcome.ok && outcome.code === 'not_stored',
        false,
      );
      world.outcomes.set(outcome.clientId, outcome);
    }
    return outcomes;
  }

  async function serve(path: string, input: unknown): Promise<unknown> {
    const { stores } = venue;
    if (path === '/ops/batch')
      return { outcomes: record(await submitOps(stores, member, (input as { ops: WireOp[] }).ops)) };
    if (path === '/ops') return record(await submitOps(stores, member, [input as WireOp]))[0];
    if (path === '/ops/discard') {
      return record(
        await stores.submit(member, [{ ...(input as WireOp), refusal: refusal('discarded') }]),
      )[0];
    }
    const delta = JSON.parse(await stores.delta(member, input as Cursor)) as Delta;
    venue.sent.push({ member, delta });
    return delta;
  }

  function call<T>(path: string, input: unknown = {}): Promise<T> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = time.after(TIMEOUT_MS, () => reject(noAnswer()));
      const request = JSON.stringify(input);
      carry(async () => {
        try {
          const answer = JSON.stringify(await serve(path, JSON.parse(request)));
          carry(() => {
            cancelTimeout();
            resolve(JSON.parse(answer) as T);
          });
        } catch (error) {
          if (!(error instanceof HttpError)) throw error;
          carry(() => reject(new ApiError(error.status, error.code, error.reason)));
        }
        await venue.settle();
      });
    });
  }

  return {
    get: call,
    post: call,
    connect(cursor, listener) {
      let closed = false;
      let unsubscribe = (): void => {};
      function close(code?: number): void {
        closed = true;
        unsubscribe();
        venue.sockets.delete(cut);
        if (code) carry(() => listener.onClose(code));
      }
      const cut = (): void => close(CUT);
      // A socket unpacks its frames in order. The faults come after that.
      const unpack = createUnpacker();
      function send(bytes: Uint8Array): void {
        const frame = unpack(bytes);
        if (frame.type === 'delta') venue.sent.push({ member, delta: frame });
        carry(() => closed || listener.onFrame(frame));
      }
      carry(async () => {
        if (closed || venue.sockets.has(cut)) return;
        venue.sockets.add(cut);
        unsubscribe = venue.stores.subscribe(member, cursor, { packed: true, send, close });
        await venue.settle();
      });
      return () => close();
    },
  };
}
