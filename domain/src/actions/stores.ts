import type { z } from 'zod';
import type { Draft } from '../draft';
import { idField, MANAGERS, nameField, startHourField, timezoneField } from '../fields';
import type { Membership } from '../tables';
import { defineAction } from './define';
import type { Account } from './memberships';
import { requireRateChoice } from './rate-tables';

export const storeFields = { name: nameField, timezone: timezoneField, businessDayStartHour: startHourField };
export type NewStore = z.output<z.ZodObject<typeof storeFields>> & { id: string };

/** The first rows of a store. */
export function foundStore(draft: Draft, store: NewStore, owner: Account, membershipId: string): Membership {
  const { id, name, timezone, businessDayStartHour } = store;
  draft.insert('stores', { id, name, timezone, businessDayStartHour, rateTableId: null });
  return draft.insert('memberships', {
    id: membershipId,
    storeId: id,
    userId: owner.userId,
    displayName: owner.displayName,
    role: 'owner',
    staffProfileId: null,
    active: true,
  });
}

export const stores = {
  update: defineAction({
    roles: MANAGERS,
    fields: {
      name: nameField.optional(),
      timezone: timezoneField.optional(),
      businessDayStartHour: startHourField.optional(),
      rateTableId: idField.optional(),
    },
    run(draft, { id, name, timezone, businessDayStartHour, rateTableId }, { actor }) {
      requireRateChoice(draft, actor, draft.need('stores', id).rateTableId, rateTableId);
      draft.update('stores', id, { name, timezone, businessDayStartHour, rateTableId });
    },
  }),
};
