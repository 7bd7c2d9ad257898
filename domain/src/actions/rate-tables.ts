import { z } from 'zod';
import type { Draft } from '../draft';
import { idField, nameField, wonField } from '../fields';
import { termsOf } from '../money';
import { refuse } from '../refusals';
import { storeOf } from '../rows';
import type { Membership, RateTable } from '../tables';
import { defineAction } from './define';

const MINUTES_A_DAY = 1440;

const fields = {
  name: nameField,
  blockMinutes: z.int().min(1).max(MINUTES_A_DAY),
  pricePerBlock: wonField,
  graceMinutes: z.int().min(0).max(MINUTES_A_DAY),
  minimumBlocks: z.int().min(1).max(100),
};

function needActiveRate(draft: Draft, id: string): RateTable {
  const rate = draft.need('rate_tables', id);
  return rate.active ? rate : refuse('rate_replaced');
}

/** Choosing the store's or a team's rate sets pay, so it is the owner's too. */
export function requireRateChoice(
  draft: Draft,
  actor: Membership,
  old: string | null,
  chosen?: string | null,
): void {
  if (chosen === undefined || chosen === old) return;
  if (actor.role !== 'owner') refuse('forbidden');
  if (chosen) needActiveRate(draft, chosen);
}

/** Takes a version out of use. Without a successor, teams fall back to the default, and that to the oldest rate. */
function retire(draft: Draft, id: string, successorId: string | null): void {
  draft.update('rate_tables', id, { active: false });
  for (const team of draft.by('teams', 'rateTableId', id))
    draft.update('teams', team.id, { rateTableId: successorId });
  const store = storeOf(draft);
  if (store.rateTableId !== id) return;
  const [oldest] = draft
    .all('rate_tables')
    .filter((rate) => rate.active)
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  draft.update('stores', store.id, { rateTableId: successorId ?? oldest?.id ?? null });
}

export const rateTables = {
  create: defineAction({
    roles: ['owner'],
    fields,
    run(draft, op, { at }) {
      const store = storeOf(draft);
      draft.insert('rate_tables', {
        ...termsOf(op),
        id: op.id,
        storeId: store.id,
        name: op.name,
        active: true,
        createdAt: at,
      });
      draft.update('stores', store.id, { rateTableId: store.rateTableId ?? op.id });
    },
  }),

  revise: defineAction({
    roles: ['owner'],
    fields: { ...fields, newId: idField },
    run(draft, op) {
      draft.insert('rate_tables', {
        ...needActiveRate(draft, op.id),
        ...termsOf(op),
        id: op.newId,
        name: op.name,
      });
      retire(draft, op.id, op.newId);
    },
  }),

  archive: defineAction({
    roles: ['owner'],
    fields: {},
    run: (draft, op) => retire(draft, needActiveRate(draft, op.id).id, null),
  }),
};
