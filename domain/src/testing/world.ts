import { joinStore } from '../actions/memberships';
import { foundStore } from '../actions/stores';
import { createDice } from '../dice';
import { Draft, type RowChange } from '../draft';
import type { Role } from '../fields';
import { journalOf, type JournalEntry } from '../journal';
import {
  applyOp,
  intent,
  parseOp,
  runRule,
  type ActionName,
  type Intent,
  type OpTable,
  type Payload,
  type Result,
} from '../ops';
import type { Refusal } from '../refusals';
import { RowSet } from '../rows';
import type { Membership, Row, TableName } from '../tables';
import { MINUTE, toInstant } from '../time';
import { windowAt } from '../window';

export const STANDARD_RATE = {
  name: 'Standard',
  blockMinutes: 30,
  pricePerBlock: 50_000,
  graceMinutes: 5,
  minimumBlocks: 1,
};

/** `seoul('22:00')` is that time on Friday 8 January 2027; a date may come first, as in `01-09 06:10`. */
export function seoul(time: string): string {
  const [clock, day = '01-08'] = time.split(' ').reverse();
  return new Date(`2027-${day}T${clock}+09:00`).toISOString();
}

/** A store in memory, run by the rules alone: five rooms, two teams, the standard rate and a member of each role. */
export class World {
  readonly rows = new RowSet();
  readonly newId: () => string;
  now = Date.parse(seoul('22:00'));
  /** The journal entries of the last write. */
  entries: JournalEntry[] = [];
  readonly members: Record<Role, string>;
  readonly rooms: string[];
  readonly teams: [string, string];
  readonly rate: string;

  constructor(seed = 1) {
    const id = (this.newId = createDice(seed).id);
    const store = { id: id(), name: 'Sample', timezone: 'Asia/Seoul', businessDayStartHour: 6 };
    const draft = new Draft(this.rows, toInstant(this.now));
    const owner = foundStore(draft, store, { userId: id(), displayName: 'Owner' }, id()).id;
    for (const { table, id, after } of draft.changes()) this.rows.put(table, id, after);
    this.members = { owner } as Record<Role, string>;
    this.rate = this.do('rate_tables', 'create', { id: id(), ...STANDARD_RATE });
    this.teams = [
      this.do('teams', 'create', { id: id(), name: 'A' }),
      this.do('teams', 'create', { id: id(), name: 'B' }),
    ];
    this.rooms = [1, 2, 3, 4, 5].map((n) =>
      this.do('rooms', 'create', { id: id(), label: String(n), sortOrder: n }),
    );
    for (const role of ['manager', 'team_lead', 'sales', 'staff'] as const)
      this.members[role] = this.join(role).id;
  }

  row<T extends TableName>(table: T, id: string): Row<T> {
    const row = this.rows.get(table, id);
    if (!row) throw new Error(`There is no such row in ${table}.`);
    return row;
  }

  member(role: Role): Membership {
    return this.row('memberships', this.members[role]);
  }

  /** Moves the clock to a time as `seoul` reads it, or on by some minutes. */
  at(time: string | number): this {
    this.now = typeof time === 'number' ? this.now + time * MINUTE : Date.parse(seoul(time));
    return this;
  }

  join(role: Role, teamId: string | null = this.teams[0], userId = this.newId()): Membership {
    const invitation = { role, teamId, staffProfileId: null };
    const result = runRule(this.rows, toInstant(this.now), (draft) =>
      joinStore(draft, { userId, displayName: `Sample ${role}` }, invitation, this.newId()),
    );
    if (!result.ok) throw new Error(result.refusal.reason);
    this.commit(result.changes);
    return result.value;
  }

  send(op: Intent, actor: Membership = this.member('owner')): Result<{ changes: RowChange[] }> {
    const parsed = parseOp({ ...op, clientId: this.newId() });
    const result = parsed.ok ? applyOp(this.rows, parsed.op, { actor, now: toInstant(this.now) }) : parsed;
    this.commit(result.ok ? result.changes : []);
    return result;
  }

  /** Applies an op that must be accepted, and gives its `id`. */
  do<T extends OpTable, A extends ActionName<T>>(
    table: T,
    action: A,
    payload: Payload<T, A>,
    role: Role = 'owner',
  ): string {
    const refusal = this.refusal(table, action, payload, role);
    if (refusal) throw new Error(refusal.reason);
    return (payload as { id: string }).id;
  }

  /** Applies an op, and gives its refusal if it has one. */
  refusal<T extends OpTable, A extends ActionName<T>>(
    table: T,
    action: A,
    payload: Payload<T, A>,
    role: Role = 'owner',
  ): Refusal | undefined {
    const result = this.send(intent(table, action, payload), this.member(role));
    return result.ok ? undefined : result.refusal;
  }

  /** Adds a person and clocks them in. */
  hire(displayName: string, teamId: string | null = this.teams[0]): string {
    const id = this.do('staff_profiles', 'create', { id: this.newId(), displayName, teamId });
    return this.do('staff_profiles', 'clock_in', { id, shiftId: this.newId() });
  }

  /** Starts the room with this number, and gives its session. */
  start(room: number, handlerMembershipId: string | null = null): string {
    const roomId = this.rooms[room - 1] ?? '';
    return this.do('room_sessions', 'start', { id: this.newId(), roomId, headcount: 2, handlerMembershipId });
  }

  assign(staffProfileId: string, sessionId: string): string {
    return this.do('assignments', 'assign', { id: this.newId(), sessionId, staffProfileId });
  }

  private commit(changes: RowChange[]): void {
    const draft = new Draft(this.rows, toInstant(this.now));
    for (const change of changes) draft.write(change);
    this.entries = journalOf(this.rows, draft, windowAt(this.rows, this.now));
    for (const { table, id, after } of changes) this.rows.put(table, id, after);
  }
}
