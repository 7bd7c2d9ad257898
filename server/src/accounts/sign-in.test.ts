import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ok, startTestServer } from '../testing';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const password = 'correct horse';
const register = (username, more = {}) =>
  server.client().post('/auth/register', { username, password, displayName: '김미나', ...more });
const login = (username, typed = password) =>
  server.client().post('/auth/login', { username, password: typed });
const works = async (token) => (await server.services.accounts.authenticate(token)) !== null;

test('a username ignores letter case, outer spaces and full-width letters', async () => {
  const { userId } = await ok(register(' Mina '));
  for (const typed of ['mina', 'MINA\n', 'ｍｉｎａ', '\u200bMina'])
    expect((await ok(login(typed))).userId).toBe(userId);
  expect(await register('MINA')).toMatchObject({ status: 409, body: { code: 'username_taken' } });
});

test('a Hangul password matches whether or not its letters arrive composed', async () => {
  await ok(register('hangul', { password: '비밀번호여덟글자'.normalize('NFD') }));
  await ok(login('hangul', '비밀번호여덟글자'));
});

test('a wrong password and an unknown username get the same answer', async () => {
  await ok(register('jun'));
  const [wrong, unknown] = [await login('jun', 'not the one'), await login('nobody')];
  expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test('of simultaneous sign-ups with one username, one succeeds', async () => {
  const answers = await Promise.all(Array.from({ length: 8 }, () => register('twin')));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
});

test.each([
  ['password', 'short'],
  ['password', 'x'.repeat(257)],
  ['username', '   '],
  ['username', 'a\0b'],
  ['displayName', 'half \ud83d'],
  ['displayName', 7],
])('a bad %s is refused by name (%#)', async (field, value) => {
  const { status, body } = await register('fresh', { [field]: value });
  expect([status, body.code]).toEqual([400, 'invalid']);
  expect(body.reason).toContain(field);
});

test('neither a password nor a token is stored as it was sent', async () => {
  const { token } = await ok(register('stored'));
  const { rows } = await server.services.database.pool.query(
    `select * from users join tokens on user_id = users.id where username = 'stored'`,
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(JSON.stringify(rows)).not.toContain(password);
});

test('signing out ends that token at once, and no other', async () => {
  const [phone, counter] = [await ok(register('out')), await ok(login('out'))];
  const { tokenId } = await server.services.accounts.authenticate(phone.token);
  const revoked = vi.fn();
  server.services.accounts.onRevoked(revoked);
  await ok(
    server.client(phone.token).post('/auth/logout', undefined, { 'content-type': 'application/json' }),
  );
  expect(revoked).toHaveBeenCalledWith([tokenId]);
  expect((await server.client(phone.token).post('/auth/logout')).status).toBe(401);
  expect(await works(counter.token)).toBe(true);
});

test('changing the password needs the current one, and signs the other devices out', async () => {
  const [here, there] = [await ok(register('change')), await ok(login('change'))];
  const change = (current) =>
    server.client(here.token).post('/auth/password', { current, next: 'a new password' });
  expect(await change('a guess')).toMatchObject({ status: 409, body: { code: 'wrong_password' } });
  expect(await works(there.token)).toBe(true);

  await ok(change(password));
  expect([await works(here.token), await works(there.token)]).toEqual([true, false]);
  expect((await login('change')).status).toBe(401);
  await ok(login('change', 'a new password'));
});

test('wrong passwords never lock an account', async () => {
  await ok(register('target'));
  for (let i = 0; i < 6; i++) expect((await login('target', 'a guess')).status).toBe(401);
  await ok(login('target'));
});

test('a hundred people behind one address sign up and in together', async () => {
  const people = Array.from({ length: 100 }, (_, index) => `crowd${index}`);
  const answers = await Promise.all(people.map((name) => ok(register(name)).then(() => login(name))));
  expect(answers.map(({ status }) => status)).toEqual(Array(100).fill(200));
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'a token revoked in one process ends in another, even one that was cut off',
  async () => {
    const other = await startTestServer({ databaseUrl: server.config.databaseUrl });
    const ended = (token) =>
      vi.waitFor(async () => expect(await other.services.accounts.authenticate(token)).toBeNull(), 30_000);
    const [first, second] = [await ok(register('two')), await ok(login('two'))];
    await other.services.accounts.authenticate(first.token);
    const { tokenId } = await other.services.accounts.authenticate(second.token);
    await ok(server.client(first.token).post('/auth/logout'));
    await ended(first.token);

    await server.services.database.pool.query(`delete from tokens where id = '${tokenId}'`);
    await server.services.database.pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()`,
    );
    await ended(second.token);
    await other.close();
  },
);
