import {
  foundStore,
  intent,
  joinStore,
  RowSet,
  type Delta,
  type Dice,
  type Intent,
  type Membership,
  type Role,
} from '@sro/domain';
import { once } from 'node:events';
import type { Database } from '../../server/src/database';
import { createStores, type Stores } from '../../server/src/store';
import { submitOps } from '../../server/src/store/routes';
import { check, forbiddenRows } from './checks';
import type { Timeline } from './timeline';

const ROLES: Role[] = ['manager', 'manager', 'team_lead', 'sales', 'staff', 'staff'];
/** Short blocks, so that a few minutes give amounts worth comparing. */
const RATE = { name: 'Sample', blockMinutes: 2, pricePerBlock: 50_000, graceMinutes: 0, minimumBlocks: 1 };

const LATEST_TIMER_MS = 5000;

/** One store on the real op engine and database. */
export class Venue {
  stores!: Stores;
  readonly storeId: string;
  readonly members: Membership[] = [];
  /** Each delta that has left the server since the last `settle`. */
  readonly sent: { member: Membership; delta: Delta }[] = [];
  readonly sockets = new Set<() => void>();
  /** The store's rows as its commits have left them, so that a check needs no query. */
  private readonly committed = new RowSet();

  constructor(
    private readonly database: Database,
    private readonly time: Timeline,
    private readonly dice: Dice,
  ) {
    this.storeId = dice.id();
  }

  /** A new process: nothing in memory, and every socket cut. */
  async restart(): Promise<void> {
    for (const cut of [...this.sockets]) cut();
    await this.stores?.close();
    const { database, time, dice } = this;
    // The server's timers run late, so that frames often hold several commits.
    const after = (ms: number, task: () => void): unknown =>
      time.after(dice.between(ms, LATEST_TIMER_MS), () => {
        task();
        return this.settle();
      });
    this.stores = await createStores({ ...database, listen: async () => {} }, () => time.now, after);
    this.stores.onCommit(({ entries }) => {
      for (const { table, id, row } of entries) this.committed.put(table, id, row);
    });
  }

  /** Waits for the server's queue, and checks all that it sent against the rows as they now stand. */
  async settle(): Promise<void> {
    const { pool } = this.database;
    for (;;) {
      // An op is answered one turn of the event loop after its commit.
      await new Promise(setImmediate);
      await new Promise(setImmediate);
      if (pool.waitingCount === 0 && pool.idleCount === pool.totalCount) break;
      await once(pool, 'release');
    }
    const leaks = this.sent
      .splice(0)
      .flatMap(({ member, delta }) => forbiddenRows(this.committed, member, delta));
    check('rows sent to someone who may not read them', leaks, []);
  }

  async open(): Promise<void> {
    await this.restart();
    const { storeId, members } = this;
    const { id } = this.dice;
    const store = { id: storeId, name: 'Sample', timezone: 'Asia/Seoul', businessDayStartHour: 6 };
    const cause = { actorMembershipId: id(), opTable: 'stores', action: 'create' };
    const founder = await this.account();
    const owner = await this.stores.create(storeId, (write) =>
      write.run(cause, (draft) => foundStore(draft, store, founder, cause.actorMembershipId)),
    );
    members.push(owner);
    const teams = [id(), id()];
    const people = [id(), id(), id(), id()];
    const setUp: Intent[] = [
      intent('rate_tables', 'create', { id: id(), ...RATE }),
      ...teams.map((team, n) => intent('teams', 'create', { id: team, name: `Team ${n}` })),
      ...[1, 2, 3, 4].map((n) => intent('rooms', 'create', { id: id(), label: String(n), sortOrder: n })),
      ...people.flatMap((person, n) => [
        intent('staff_profiles', 'create', { id: person, displayName: `Person ${n}`, teamId: teams[n % 2] }),
        intent('staff_profiles', 'clock_in', { id: person, shiftId: id() }),
      ]),
    ];
    await submitOps(
      this.stores,
      owner,
      setUp.map((op) => ({ ...op, clientId: id() })),
    );
    for (const [n, role] of ROLES.entries()) {
      const [account, membershipId] = [await this.account(), id()];
      const invitation = { role, teamId: teams[n % 2]!, staffProfileId: null };
      const member = await this.stores.write(storeId, (write) =>
        write.run(cause, (draft) => joinStore(draft, account, invitation, membershipId)),
      );
      members.push(member);
    }
  }

  private async account(): Promise<{ userId: string; displayName: string }> {
    const [id, displayName] = [this.dice.id(), 'Sample'];
    const createdAt = new Date(this.time.now).toISOString();
    await this.database.db
      .insertInto('users')
      .values({ id, username: id, displayName, passwordHash: '', createdAt })
      .execute();
    return { userId: id, displayName };
  }
}
