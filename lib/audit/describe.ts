import { MINUTE, personName, toMs, type AuditRow, type Instant } from '@sro/domain';
import { t } from '@/lib/i18n';
import { FIELDS, wordFor, type Names } from './fields';

export interface FieldChange {
  label: string;
  /** Null in a new row, and where `after` tells the change. */
  before: string | null;
  after: string;
}

export interface RowStory {
  id: number;
  subject: string;
  removed: boolean;
  changes: FieldChange[];
}

/** One action, with every row that it changed. */
export interface Deed {
  id: number;
  title: string;
  actor: string;
  at: Instant;
  /** When it was done, if that was well before it reached the server. */
  tappedAt: Instant | null;
  stories: RowStory[];
}

type Values = NonNullable<AuditRow['after']>;

/** The first of these that a row has names it. */
const NAMING = [
  'displayName',
  'partyName',
  'name',
  'label',
  'roomId',
  'staffProfileId',
  'role',
  'businessDate',
];
/** Said by a new row's subject, or true of every new row. */
const UNSAID_WHEN_NEW = ['active', 'businessDate', 'position', 'sortOrder', 'sessionId', 'userId'];
/** Their values are not places in the list, so only the direction of a change means anything. */
const SORT_KEYS = ['position', 'sortOrder'];
const TERMS = ['blockMinutes', 'graceMinutes', 'minimumBlocks'];

function show(field: string, row: Values | null, names: Names): string | undefined {
  const value = row?.[field];
  return value === null || value === undefined ? undefined : FIELDS[field]?.[1](value as never, names);
}

function nameOf(entity: string, row: Values, naming: string | undefined, names: Names): string | undefined {
  if (entity === 'assignments') {
    const name = personName(names.rows, String(row.staffProfileId));
    return t('audit.stay', { name, room: show('sessionId', row, names) });
  }
  const name = naming && show(naming, row, names);
  return naming === 'roomId' ? t('settlement.room', { room: name }) : name;
}

function storyOf({ id, entity, before, after }: AuditRow, names: Names): RowStory {
  const row = after ?? before ?? {};
  const naming = NAMING.find((field) => row[field]);

  function isWorthSaying(field: string): boolean {
    if (!after || (entity === 'rooms' && field === 'sessionId')) return false;
    if (before) return JSON.stringify(before[field]) !== JSON.stringify(after[field]);
    if (field === naming || UNSAID_WHEN_NEW.includes(field)) return false;
    return Boolean(after[field]) && !(entity === 'assignments' && TERMS.includes(field));
  }

  function wordsFor(field: string): Omit<FieldChange, 'label'> {
    if (before && after && SORT_KEYS.includes(field)) {
      return {
        before: null,
        after: t(Number(after[field]) < Number(before[field]) ? 'audit.movedUp' : 'audit.movedDown'),
      };
    }
    return {
      before: before && (show(field, before, names) ?? t('audit.blank')),
      after: show(field, after, names) ?? t('audit.blank'),
    };
  }
  const changes = Object.entries(FIELDS)
    .filter(([field]) => isWorthSaying(field))
    .map(([field, [label]]) => ({ label: t(`audit.fields.${label}`), ...wordsFor(field) }));
  const subject = [wordFor('entities', entity), nameOf(entity, row, naming, names)]
    .filter(Boolean)
    .join(' · ');
  return { id, subject, removed: !after, changes };
}

const causeOf = ({ actorMembershipId, clientId, at, opTable, action }: AuditRow): string =>
  [actorMembershipId, clientId, at, opTable, action].join();

/** Entries, latest first, as a manager reads them. Within an action, the rows that it was aimed at come first. */
export function describeEntries(entries: readonly AuditRow[], names: Names): Deed[] {
  const byCause = new Map<string, [AuditRow, ...AuditRow[]]>();
  for (const entry of entries)
    if (!byCause.get(causeOf(entry))?.push(entry)) byCause.set(causeOf(entry), [entry]);

  return [...byCause.values()].map((group) => {
    const [{ id, opTable, action, actorMembershipId, at, tappedAt }] = group;
    const aside = (entry: AuditRow) => Number(entry.entity !== opTable);
    return {
      id,
      title: wordFor('deeds', opTable, action),
      actor: names.rows.get('memberships', actorMembershipId)?.displayName ?? '',
      at,
      tappedAt: toMs(at) - toMs(tappedAt) > MINUTE ? tappedAt : null,
      stories: group
        .sort((a, b) => aside(a) - aside(b) || a.id - b.id)
        .flatMap((entry, index) => {
          const story = storyOf(entry, names);
          const onlyBookkeeping = entry.before && entry.after && story.changes.length === 0;
          return index > 0 && onlyBookkeeping ? [] : [story];
        }),
    };
  });
}
