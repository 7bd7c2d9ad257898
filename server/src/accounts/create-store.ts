import { cleanLine, createStoreInput, foundStore } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/errors';
import { SIGN_INS_PER_MINUTE } from '../http/limits';
import { defineRoute } from '../http/route';
import { readAccount } from './me';
import { sameSecret } from './secrets';

export const createStoreRoute = defineRoute({
  method: 'POST',
  path: '/stores',
  access: 'user',
  summary: "Creates a store with the server's set-up code, and answers {store, membership}",
  perMinute: SIGN_INS_PER_MINUTE,
  schema: { body: createStoreInput },
  async handler({ services: { accounts, config, stores }, user, body: { setupCode, ...fields }, request }) {
    // One count for all accounts, since anyone can make more of them.
    await accounts.throttle('set-up code', request.ip, async () => {
      if (!sameSecret(setupCode, cleanLine(config.setupCode))) {
        throw new HttpError(
          409,
          'wrong_setup_code',
          'The set-up code is wrong. Use the link that the server printed.',
        );
      }
    });
    const [id, membershipId] = [randomUUID(), randomUUID()];
    return stores.create(id, async (write) => {
      const owner = await readAccount(write.db, user.userId);
      const cause = { actorMembershipId: membershipId, opTable: 'stores', action: 'create' };
      const membership = await write.run(cause, (draft) =>
        foundStore(draft, { ...fields, id }, owner, membershipId),
      );
      return { store: await write.read((rows) => rows.get('stores', id)), membership };
    });
  },
});
