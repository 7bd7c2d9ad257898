import { ACTION_LIST, HOUR, type Membership } from '@sro/domain';
import { randomActionName, randomIntent } from '@sro/domain/testing';
import { QueryClient } from '@tanstack/query-core';
import { createEngine, type Engine } from '../../lib/sync/engine';
import { noOtherTabs, type KeyValueStore } from '../../lib/sync/ports';
import { actionOf } from '../../lib/sync/records';
import { createMemoryStorage } from '../../lib/testing/memory-storage';
import { faultyTransport, type World } from './network';

const never = (): Promise<never> => new Promise(() => {});

/** The real sync engine, with a wrong clock and storage that outlives it. */
export class Device {
  engine!: Engine;
  cache!: QueryClient;
  up = true;
  /** The action of each op that the app has told its user is saved, by `clientId`. */
  readonly promised = new Map<string, string>();
  private readonly storage = createMemoryStorage();
  private readonly skew: number;
  private life = 0;
  private lastId = '';

  constructor(
    private readonly world: World,
    readonly member: Membership,
  ) {
    this.skew = world.dice.between(-HOUR, HOUR);
  }

  /** Starts the app. An earlier run is killed where it stands: it never reaches storage or the network again. */
  launch(): void {
    const { time, dice } = this.world;
    const life = ++this.life;
    const alive = (): boolean => life === this.life;
    const slowly =
      (method: keyof KeyValueStore) =>
      async (...args: unknown[]): Promise<unknown> => {
        await new Promise<void>((resolve) => time.after(dice.between(0, 40), resolve));
        return alive() ? Reflect.apply(this.storage[method], null, args) : never();
      };
    const methods = ['getItem', 'setItem', 'getAllKeys', 'multiGet', 'multiSet', 'multiRemove'] as const;
    const transport = faultyTransport(this.world, this.member, () => this.up);
    this.cache = new QueryClient();
    this.engine = createEngine({
      identity: { serverUrl: 'simulated', userId: this.member.userId, storeId: this.member.storeId },
      storage: Object.fromEntries(
        methods.map((method) => [method, slowly(method)]),
      ) as unknown as KeyValueStore,
      transport: {
        get: (path, query) => (alive() ? transport.get(path, query) : never()),
        post: (path, body) => (alive() ? transport.post(path, body) : never()),
        connect: (cursor, listener) => (alive() ? transport.connect(cursor, listener) : () => {}),
      },
      timers: {
        now: () => time.now + this.skew,
        after: (ms, task) => time.after(ms, () => alive() && task()),
      },
      queryClient: this.cache,
      channel: noOtherTabs,
      newId: () => (this.lastId = dice.id()),
      random: () => dice.between(0, 999) / 1000,
    });
    void this.engine.start();
  }

  /** Does something at random with the rows that this device shows. */
  tap(): void {
    const { engine } = this;
    const actor = engine.seat()?.me;
    if (!actor) return;
    const scene = { rows: engine.rows(), actor, now: engine.now(), dice: this.world.dice };
    const action = randomActionName(scene);
    const answer = engine.submit([randomIntent(action, scene)]);
    const clientId = this.lastId;
    void answer.then(({ ok }) => {
      if (ok) this.promised.set(clientId, action);
      // An op that needs a connection is noted only once it has landed, and is promised by its own answer.
      for (const record of engine.records())
        if (!ACTION_LIST.get(actionOf(record))?.online) this.promised.set(record.clientId, actionOf(record));
    });
  }
}
