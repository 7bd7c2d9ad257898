import {
  addDays,
  DAY,
  hasHistory,
  RECENT_MESSAGES,
  RowSet,
  TABLES,
  toInstant,
  toMs,
  type BusinessDate,
  type Field,
  type Instant,
  type Row,
  type Rows,
  type TableName,
  type TimedTable,
} from '@sro/domain';
import { columnOf, selectRows, type Connection } from './row-sql';

const DATED = 'business_date >= $2';
const OPEN_SESSIONS = 'select id from room_sessions where store_id = $1 and check_out_at is null';
const ANYONE = 'staff_profile_id = any(array(select id from staff_profiles where store_id = $1))';
/** Ended since the start of yesterday in UTC, which is the mirror's `horizon`. */
const RECENT = `${ANYONE} and end_at >= $2::date::timestamp at time zone 'UTC'`;
const CHAT_TAILS = `array(
  select tail.id from chat_rooms room, lateral (
    (select id from messages where store_id = $1 and room_id = room.id order by seq desc limit ${RECENT_MESSAGES})
    union all select room.pinned_message_id
  ) tail where room.store_id = $1
)`;

/**
 * What is loaded of each table that has history: the rows that meet any one condition, where `$2` is
 * yesterday. They cover at least the rows that `isCurrent` accepts.
 */
const LOADED: { [T in TableName]?: string[] } = {
  shifts: [DATED, RECENT, `${ANYONE} and end_at is null`],
  room_sessions: [DATED, 'check_out_at is null'],
  assignments: [DATED, RECENT, `session_id = any(array(${OPEN_SESSIONS}))`],
  queue_entries: [DATED, `status = 'waiting'`],
  day_closes: [DATED],
  messages: [`id = any(${CHAT_TAILS})`],
  reactions: [`message_id = any(${CHAT_TAILS})`],
  quick_requests: [DATED, `status = 'open'`],
  media: [DATED],
};

/** Look-ups of history beyond this many rows make the mirror load afresh. */
const HISTORY_ROWS = 30_000;

/** Thrown through a rule that reads rows which are not in memory yet. */
class Miss {
  constructor(
    readonly table: TableName,
    readonly where: string,
    readonly values: unknown[],
    readonly onLoaded: () => void,
  ) {}
}

/**
 * One store's rows in memory, as of its clock: today's state, and whatever history rules have asked for.
 * Rules stay synchronous: a read that memory cannot answer throws, and `resolve` loads and runs it again.
 */
export class Mirror implements Rows {
  readonly memory = new RowSet();
  /** Room sessions whose stays are all in memory. */
  readonly wholeSessions = new Set<string>();
  private readonly answered = new Set<string>();
  private readonly personHorizons = new Map<string, Instant>();
  private historyRows = 0;

  private constructor(
    private readonly storeId: string,
    private readonly horizon: Instant,
  ) {}

  static async load(connection: Connection, storeId: string, today: BusinessDate): Promise<Mirror> {
    const yesterday = addDays(today, -1);
    const mirror = new Mirror(storeId, toInstant(toMs(yesterday)));
    for (const table of TABLES) {
      for (const where of LOADED[table] ?? ['true']) {
        await mirror.fetch(connection, table, where, where.includes('$2') ? [yesterday] : []);
      }
    }
    for (const session of mirror.all('room_sessions')) mirror.wholeSessions.add(session.id);
    return mirror;
  }

  get overgrown(): boolean {
    return this.historyRows > HISTORY_ROWS;
  }

  /** Runs a function of these rows. The connection must see the store as of the mirror's clock. */
  async resolve<T>(connection: Connection, read: () => T): Promise<T> {
    for (;;) {
      try {
        return read();
      } catch (miss) {
        if (!(miss instanceof Miss)) throw miss;
        this.historyRows += 1 + (await this.fetch(connection, miss.table, miss.where, miss.values));
        miss.onLoaded();
      }
    }
  }

  get<T extends TableName>(table: T, id: string | null | undefined): Row<T> | undefined {
    return id ? (this.peek(table, id) ?? this.require(table, 'id', id)) : undefined;
  }

  by<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[] {
    if (field !== 'sessionId' || !this.wholeSessions.has(key)) this.require(table, field, key);
    return this.held(table, field, key);
  }

  since<T extends TimedTable>(table: T, staffProfileId: string, from: Instant): Row<T>[] {
    const person = table + staffProfileId;
    if (from < (this.personHorizons.get(person) ?? this.horizon)) {
      const horizon = toInstant(toMs(from) - DAY);
      const where = 'staff_profile_id = $2 and end_at >= $3';
      throw new Miss(table, where, [staffProfileId, horizon], () => this.personHorizons.set(person, horizon));
    }
    return this.memory.since(table, staffProfileId, from);
  }

  peek<T extends TableName>(table: T, id: string): Row<T> | undefined {
    return this.memory.peek(table, id);
  }

  all<T extends TableName>(table: T): Row<T>[] {
    return this.memory.all(table);
  }

  held<T extends TableName>(table: T, field: Field<T>, key: string): Row<T>[] {
    return this.memory.held(table, field, key);
  }

  private require(table: TableName, field: string, key: string): undefined {
    if (!hasHistory(table)) return;
    const question = `${table}.${field}=${key}`;
    if (this.answered.has(question)) return;
    throw new Miss(table, `"${columnOf(field)}" = $2`, [key], () => this.answered.add(question));
  }

  private async fetch(
    connection: Connection,
    table: TableName,
    where: string,
    values: unknown[],
  ): Promise<number> {
    const rows = await selectRows(connection, this.storeId, table, where, values);
    for (const row of rows) if (!this.peek(table, row.id)) this.memory.put(table, row.id, row);
    return rows.length;
  }
}
