import { actionOf, isFlagged, type OpRecord } from '@/lib/sync/records';

/** Something to decide about: one failed op, with the ops that failed because of it. */
export interface ReviewItem {
  kind: 'refused' | 'flagged' | 'lost';
  head: OpRecord;
  /** In the order in which they were tapped, the head first. */
  ops: OpRecord[];
}

const CREATING = new Set(['create', 'add', 'send', 'start', 'assign', 'record']);

/** What a later op can be missing if this one fails. */
function gives(op: OpRecord): unknown[] {
  const { action, id, newId, shiftId } = op.payload;
  if (actionOf(op) === 'room_sessions.check_out') return [`vacated ${id}`];
  return [CREATING.has(action) && id, newId, action === 'clock_in' && shiftId].filter(Boolean);
}

function needs(op: OpRecord): unknown[] {
  const named = Object.values(op.payload).flat();
  return actionOf(op) === 'rooms.ready' ? [...named, `vacated ${op.payload.sessionId}`] : named;
}

function groupRefused(refused: OpRecord[]): OpRecord[][] {
  let groups: { ops: OpRecord[]; given: Set<unknown> }[] = [];
  for (const op of refused) {
    const needed = needs(op);
    const causes = groups.filter(({ given }) => needed.some((id) => given.has(id)));
    const ops = [...causes.flatMap((group) => group.ops), op].sort((a, b) => a.seq - b.seq);
    groups = [
      ...groups.filter((group) => !causes.includes(group)),
      { ops, given: new Set(ops.flatMap(gives)) },
    ];
  }
  return groups.map(({ ops }) => ops);
}

/** Oldest first, which is the order in which dealing with one can clear the way for the next. */
export function reviewItems(records: readonly OpRecord[]): ReviewItem[] {
  const item = (kind: ReviewItem['kind'], ops: OpRecord[]): ReviewItem[] =>
    ops[0] ? [{ kind, head: ops[0], ops }] : [];
  const inState = (state: OpRecord['state']): OpRecord[] => records.filter((op) => op.state === state);
  return [
    ...item('lost', inState('lost')),
    ...groupRefused(inState('refused')).flatMap((ops) => item('refused', ops)),
    ...records.filter(isFlagged).flatMap((op) => item('flagged', [op])),
  ].sort((a, b) => a.head.seq - b.head.seq);
}

export function clientIdsOf(...items: ReviewItem[]): string[] {
  return items.flatMap(({ ops }) => ops.map(({ clientId }) => clientId));
}

export function tapTime({ payload, createdAt }: OpRecord): string {
  return typeof payload.at === 'string' ? payload.at : createdAt;
}
