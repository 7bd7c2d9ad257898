import { isRecent } from './chat/chats';
import { isManager } from './fields';
import type { JournalEntry } from './journal';
import type { RowRef, Rows } from './rows';
import type { Assignment, Field, Membership, Row, TableName } from './tables';
import { isCurrent, type Window } from './window';

/** Who may read a row, as tags. A viewer who carries any one of them reads it whole or in brief. */
export interface Audience {
  full: string[];
  brief?: string[];
  /** The member who wrote it; those who block that member do not read it. */
  author?: string;
}

export interface Viewer {
  member: Membership;
  tags: ReadonlySet<string>;
  blocked: ReadonlySet<string>;
}

export type Access = 'full' | 'brief' | 'none';

const EVERYONE = 'all';
const MANAGER = 'manager';
const SALES = 'sales';

type Kind = 'member' | 'person' | 'lead' | 'handler' | 'chat';
type Id = string | null | undefined;

function tag(kind: Kind, id: Id): string[] {
  return id ? [`${kind}:${id}`] : [];
}

export function viewerOf(rows: Rows, member: Membership): Viewer {
  const tags = [EVERYONE, ...tag('member', member.id)];
  if (isManager(member.role)) tags.push(MANAGER);
  else tags.push(...tag('person', member.staffProfileId));
  if (member.role === 'sales') tags.push(SALES, ...tag('handler', member.id));
  if (member.role === 'team_lead') {
    tags.push(...rows.by('teams', 'leadMembershipId', member.id).flatMap((team) => tag('lead', team.id)));
  }
  tags.push(
    ...rows.held('chat_members', 'membershipId', member.id).flatMap((seat) => tag('chat', seat.roomId)),
  );
  const blocked = rows.held('blocks', 'blockerId', member.id).map((block) => block.blockedId);
  return { member, tags: new Set(member.active ? tags : []), blocked: new Set(blocked) };
}

/** Whether the entry touches what `viewerOf` reads. A read mark that moves does not. */
export function changesViewers({ table, kind, row }: JournalEntry): boolean {
  if (table === 'chat_members') return kind === 'created' || row === null;
  return table === 'memberships' || table === 'teams' || table === 'blocks';
}

interface Readers<T extends TableName> {
  audience(row: Row<T>, rows: Rows, window: Window): Audience;
  /** The fields of the brief form, beside `id` and `updatedAt`. */
  brief?: Field<T>[];
  /** The rows whose audience, or place in the window, can depend on this one. */
  affects?(row: Row<T>, rows: Rows): RowRef[];
  /** Where given, those rows depend on these fields of this one and on nothing else about it. */
  links?: Field<T>[];
}

/** In order and each once, so that equal audiences are equal lists. */
function tagsOf<R>(kind: Kind, rows: R[], idOf: (row: R) => Id): string[] {
  const ids = new Set<string>();
  for (const row of rows) {
    const id = idOf(row);
    if (id) ids.add(id);
  }
  return [...ids].sort().map((id) => `${kind}:${id}`);
}

function handlerOf(stay: Assignment, rows: Rows): Id {
  return rows.get('room_sessions', stay.sessionId)?.handlerMembershipId;
}

const everyone = { audience: (): Audience => ({ full: [EVERYONE] }) };

const READERS: { [T in TableName]: Readers<T> } = {
  stores: everyone,
  rooms: everyone,
  teams: everyone,
  rate_tables: { audience: () => ({ full: [MANAGER] }) },
  queue_entries: { audience: () => ({ full: [MANAGER, SALES] }) },
  memberships: {
    audience: (member) => ({ full: [MANAGER, ...tag('member', member.id)], brief: [EVERYONE] }),
    brief: ['storeId', 'displayName', 'role', 'active'],
  },
  day_closes: {
    audience: () => ({ full: [MANAGER], brief: [EVERYONE] }),
    brief: ['storeId', 'businessDate', 'status'],
  },
  staff_profiles: {
    // Whoever reads one of a person's stays or shifts needs the name that goes with it.
    audience(person, rows, window) {
      const current = <T extends 'assignments' | 'shifts'>(table: T): Row<T>[] =>
        rows.held(table, 'staffProfileId', person.id).filter((row) => isCurrent(rows, window, table, row));
      const stays = current('assignments');
      return {
        full: [MANAGER, ...tag('person', person.id), ...tag('lead', person.teamId)],
        brief: [
          ...tagsOf('handler', stays, (stay) => handlerOf(stay, rows)),
          ...tagsOf('lead', [...stays, ...current('shifts')], (row) =>
            row.teamId === person.teamId ? null : row.teamId,
          ),
        ],
      };
    },
    brief: ['storeId', 'displayName'],
  },
  shifts: {
    audience: (shift) => ({
      full: [MANAGER, ...tag('person', shift.staffProfileId), ...tag('lead', shift.teamId)],
    }),
    affects: (shift) => [{ table: 'staff_profiles', id: shift.staffProfileId }],
  },
  room_sessions: {
    audience(session, rows) {
      const stays = rows.by('assignments', 'sessionId', session.id);
      return {
        full: [
          MANAGER,
          ...tag('handler', session.handlerMembershipId),
          ...tagsOf('lead', stays, (stay) => stay.teamId),
        ],
        brief: tagsOf('person', stays, (stay) => stay.staffProfileId),
      };
    },
    brief: ['roomId', 'businessDate'],
    affects: (session, rows) =>
      rows.by('assignments', 'sessionId', session.id).flatMap((stay): RowRef[] => [
        { table: 'assignments', id: stay.id },
        { table: 'staff_profiles', id: stay.staffProfileId },
      ]),
    links: ['handlerMembershipId', 'businessDate', 'checkOutAt'],
  },
  assignments: {
    audience: (stay, rows) => ({
      full: [
        MANAGER,
        ...tag('person', stay.staffProfileId),
        ...tag('lead', stay.teamId),
        ...tag('handler', handlerOf(stay, rows)),
      ],
    }),
    affects: (stay) => [
      { table: 'room_sessions', id: stay.sessionId },
      { table: 'staff_profiles', id: stay.staffProfileId },
    ],
    links: ['sessionId', 'staffProfileId', 'teamId', 'businessDate'],
  },
  chat_rooms: {
    audience: (room) => ({ full: tag('chat', room.id) }),
    affects: (room, rows) =>
      rows
        .held('messages', 'roomId', room.id)
        .filter((message) => isRecent(room, message))
        .map(({ id }) => ({ table: 'messages', id })),
  },
  chat_members: { audience: (seat) => ({ full: tag('chat', seat.roomId) }) },
  messages: {
    audience: (message) => ({ full: tag('chat', message.roomId), author: message.senderId }),
    affects: (message, rows) =>
      rows.held('reactions', 'messageId', message.id).map(({ id }) => ({ table: 'reactions', id })),
  },
  reactions: {
    audience: (reaction) => ({ full: tag('chat', reaction.roomId), author: reaction.membershipId }),
  },
  blocks: { audience: (block) => ({ full: tag('member', block.blockerId) }) },
  reports: {
    audience: (report) => ({ full: [MANAGER, ...tag('member', report.reporterId)], author: report.senderId }),
  },
  quick_requests: {
    audience: (request) => ({
      full: [MANAGER, ...tag('member', request.senderId), ...tag('lead', request.teamId)],
    }),
  },
  media: { audience: (media) => ({ full: tag('member', media.uploaderId) }) },
};

/** The audience of stays turned round, for sums over more rows than memory holds: a stay matches any one part. */
export interface StayReach {
  all: boolean;
  staffProfileIds: string[];
  teamIds: string[];
  handlerIds: string[];
}

export function stayReachOf({ tags }: Viewer): StayReach {
  const ids = (kind: string): string[] =>
    [...tags].flatMap((name) => (name.startsWith(`${kind}:`) ? [name.slice(kind.length + 1)] : []));
  return {
    all: tags.has(MANAGER),
    staffProfileIds: ids('person'),
    teamIds: ids('lead'),
    handlerIds: ids('handler'),
  };
}

/** The one place that says who reads what. */
export function audienceOf<T extends TableName>(rows: Rows, window: Window, table: T, row: Row<T>): Audience {
  return READERS[table].audience(row, rows, window);
}

export function affectedBy<T extends TableName>(rows: Rows, table: T, row: Row<T>): RowRef[] {
  return READERS[table].affects?.(row, rows) ?? [];
}

export function hasSameLinks<T extends TableName>(table: T, a: Row<T>, b: Row<T>): boolean {
  return READERS[table].links?.every((field) => a[field] === b[field]) ?? false;
}

export function accessOf(viewer: Viewer, audience: Audience | null): Access {
  if (!audience || (audience.author && viewer.blocked.has(audience.author))) return 'none';
  for (const name of audience.full) if (viewer.tags.has(name)) return 'full';
  for (const name of audience.brief ?? []) if (viewer.tags.has(name)) return 'brief';
  return 'none';
}

/** The row as that access shows it. A brief row simply lacks the other fields. */
export function project<T extends TableName>(table: T, row: Row<T>, access: Access): Row<T> | null {
  if (access !== 'brief') return access === 'full' ? row : null;
  const fields = ['id', 'updatedAt', ...(READERS[table].brief ?? [])] as Field<T>[];
  return Object.fromEntries(fields.map((field) => [field, row[field]])) as Row<T>;
}

/** The row as this viewer may read it, or null. */
export function visibleRow<T extends TableName>(
  viewer: Viewer,
  rows: Rows,
  window: Window,
  table: T,
  row: Row<T>,
): Row<T> | null {
  return project(table, row, accessOf(viewer, audienceOf(rows, window, table, row)));
}
