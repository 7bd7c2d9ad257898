import { expect, test, vi } from 'vitest';
import { signUp, startTestServer } from '../testing';
import { createTokens } from './tokens';

test('a database that fails again as it returns signs nobody out, and missed revocations are still found', async () => {
  const server = await startTestServer();
  const { database } = server.services;
  let reconnected;
  const deaf = {
    ...database,
    listen: async (_channel, _onPayload, onReconnect) => void (reconnected = onReconnect),
  };
  const tokens = await createTokens(deaf, Date.now);
  const revoked = vi.fn();
  tokens.onRevoked(revoked);
  const [stays, leaves] = [await signUp(server), await signUp(server)];
  await tokens.authenticate(stays.token);
  const { tokenId } = await tokens.authenticate(leaves.token);
  await leaves.api.post('/auth/logout');

  vi.spyOn(database.pool, 'connect').mockRejectedValueOnce(new Error('Connection terminated'));
  await reconnected();
  expect(revoked).not.toHaveBeenCalled();
  await vi.waitFor(() => expect(revoked.mock.calls).toEqual([[[tokenId]]]), 30_000);
  expect(await tokens.authenticate(leaves.token)).toBeNull();
  await server.close();
});
