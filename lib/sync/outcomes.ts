import { HOUR, later, OUTCOME_MS, toInstant, toMs, type Delta, type Outcome } from '@sro/domain';
import type { Outbox } from './outbox';
import { advance, type OpRecord } from './records';

/** Near the edge of the server's memory, a missing outcome proves nothing. */
const REMEMBERED_MS = OUTCOME_MS - HOUR / 6;

/** Records what the server decided, and gives the ops that it has newly refused. */
export function recordOutcomes(outbox: Outbox, outcomes: Outcome[]): OpRecord[] {
  const saved: OpRecord[] = [];
  const removed: string[] = [];
  for (const outcome of outcomes) {
    const record = outbox.get(outcome.clientId);
    if (!record || record.state === 'refused') continue;
    if (outcome.ok) {
      const known = record.state === 'accepted' && (record.updatedAt ?? '') >= (outcome.updatedAt ?? '');
      if (!known) saved.push(advance(record, { state: 'accepted', updatedAt: outcome.updatedAt }));
    } else if (outcome.code === 'discarded') {
      removed.push(record.clientId);
    } else {
      const { code, reason, params = {} } = outcome;
      saved.push(advance(record, { state: 'refused', refusal: { code, reason, params } }));
    }
  }
  outbox.update(saved, removed);
  return saved.filter((record) => record.state === 'refused');
}

export function lastAccepted(records: readonly OpRecord[]): string {
  return records.reduce(
    (last, { state, updatedAt = '' }) => (state === 'accepted' ? later(last, updatedAt) : last),
    '',
  );
}

/**
 * Forgets accepted ops after 48 hours, and marks as lost those that the delta should have carried and does
 * not: the server has been restored from a backup. `known` is a commit that existed before it was asked.
 */
export function auditAccepted(outbox: Outbox, delta: Delta, known: string): OpRecord[] {
  const carried = new Set(delta.outcomes.map(({ clientId }) => clientId));
  const now = toMs(delta.serverTime);
  const from = later(delta.from ?? '', toInstant(now - REMEMBERED_MS));
  const to = delta.from === null ? later(delta.updatedAt, known) : delta.updatedAt;
  const expiry = toInstant(now - OUTCOME_MS);
  const lost: OpRecord[] = [];
  const expired: string[] = [];
  for (const record of outbox.all()) {
    const { state, clientId, updatedAt = '' } = record;
    if (state !== 'accepted') continue;
    if (updatedAt < expiry) expired.push(clientId);
    else if (updatedAt > from && updatedAt <= to && !carried.has(clientId))
      lost.push(advance(record, { state: 'lost' }));
  }
  outbox.update(lost, expired);
  return lost;
}
