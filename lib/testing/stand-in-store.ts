import {
  applyOp,
  changeOf,
  Draft,
  foldJournal,
  historyAccess,
  journalOf,
  parseOp,
  refusal,
  RowSet,
  runRule,
  stateAccess,
  stateOf,
  toInstant,
  toMs,
  viewerOf,
  windowAt,
  type Cursor,
  type Delta,
  type JournalEntry,
  type Membership,
  type Outcome,
  type Result,
  type RowChange,
  type WireOp,
} from '@sro/domain';

interface Commit {
  stamp: string;
  changes: RowChange[];
  entries: JournalEntry[];
  receipt?: { memberId: string; outcome: Outcome };
}

/** One store in memory, run by the real rules. */
export function createStandInStore(now: () => number, onCommit: () => void) {
  let rows = new RowSet();
  let commits: Commit[] = [];
  let restores = 0;

  const clock = () => commits.at(-1)?.stamp ?? toInstant(0);
  const nextStamp = () => toInstant(Math.max(now(), toMs(clock()) + 1));
  const receiptOf = (clientId: string) =>
    commits.find(({ receipt }) => receipt?.outcome.clientId === clientId)?.receipt?.outcome;

  function commit(stamp: string, changes: RowChange[], receipt?: Commit['receipt']) {
    const draft = new Draft(rows, stamp);
    changes.forEach((change) => draft.write(change));
    const entries = commits.length > 0 ? journalOf(rows, draft, windowAt(rows, now())) : [];
    for (const { table, id, after } of changes) rows.put(table, id, after);
    commits.push({ stamp, changes, entries, receipt });
    onCommit();
  }

  function decide(
    member: Membership,
    clientId: string,
    judge: (stamp: string) => Result<{ changes: RowChange[] }>,
  ): Outcome {
    const earlier = receiptOf(clientId);
    if (earlier) return earlier;
    const updatedAt = nextStamp();
    const result = judge(updatedAt);
    const outcome: Outcome = result.ok
      ? { clientId, updatedAt, ok: true }
      : { clientId, updatedAt, ok: false, ...result.refusal };
    commit(updatedAt, result.ok ? result.changes : [], { memberId: member.id, outcome });
    return outcome;
  }

  return {
    rows: () => rows,

    write<T>(rule: (draft: Draft) => T) {
      const stamp = nextStamp();
      const result = runRule(rows, stamp, rule);
      if (result.ok) commit(stamp, result.changes);
      return result;
    },

    submit(actor: Membership, op: WireOp): Outcome {
      const parsed = parseOp(op);
      if (!parsed.ok) return { clientId: op.clientId, ok: false, ...parsed.refusal };
      return decide(actor, op.clientId, (stamp) =>
        applyOp(rows, parsed.op, { actor, stamp, now: toInstant(now()) }),
      );
    },

    discard: (actor: Membership, clientId: string) =>
      decide(actor, clientId, () => ({ ok: false, refusal: refusal('discarded') })),

    delta(member: Membership, { since, scope }: Cursor): Delta {
      const viewer = viewerOf(rows, member);
      const window = windowAt(rows, now());
      const head = {
        updatedAt: clock(),
        scope: [restores, window.firstDay, window.today, ...viewer.tags].join(),
        serverTime: toInstant(now()),
      };
      const from = since && scope === head.scope ? since : null;
      const missed = commits.filter(({ stamp }) => stamp > (from ?? ''));
      const outcomes = missed.flatMap(({ receipt }) =>
        receipt?.memberId === member.id ? receipt.outcome : [],
      );
      if (!from) return { ...head, from, outcomes, changes: stateOf(rows, window, viewer) };
      const cut = (accessOf: typeof stateAccess) =>
        foldJournal(missed.flatMap(({ entries }) => entries)).flatMap((entry) => {
          const access = accessOf(viewer, entry);
          return access ? changeOf(entry, access, head.updatedAt) : [];
        });
      return { ...head, from, outcomes, changes: cut(stateAccess), history: cut(historyAccess) };
    },

    /** Gives the function that restores the store to this moment. */
    backUp() {
      const kept = [...commits];
      return () => {
        [commits, rows] = [[...kept], new RowSet()];
        for (const { table, id, after } of kept.flatMap(({ changes }) => changes)) rows.put(table, id, after);
        restores++;
      };
    },
  };
}
