import { intent } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ok, setUpStore, signUp, startTestServer } from '../testing';

const DAY = 86_400_000;
let server,
  store,
  time = Date.parse('2027-03-05T13:00:00Z');
beforeAll(async () => {
  server = await startTestServer({ now: () => time });
  store = await setUpStore(server, 'Moon');
});
afterAll(() => server.close());

const invite = async (body, by = store.owner) => (await ok(by.api.post('/invites', body))).code;
const redeem = (account, code) => account.api.post('/invites/redeem', { code });
const refusal = (reason) => ({ status: 409, body: { reason } });
const remove = (member) => store.owner.send(intent('memberships', 'deactivate', { id: member.id }));
const rows = async (table) =>
  (await ok(store.owner.api.get('/state'))).changes
    .filter((change) => change.table === table)
    .map(({ row }) => row);

async function nameOnly(displayName) {
  const id = randomUUID();
  await store.owner.send(intent('staff_profiles', 'create', { id, displayName, teamId: null }));
  return id;
}

describe('creating a store', () => {
  const settings = () => ({
    name: ' Sun ',
    timezone: 'Asia/Seoul',
    businessDayStartHour: 6,
    setupCode: server.config.setupCode,
  });

  test('makes its founder the owner', async () => {
    const founder = await signUp(server, '서 사장');
    const { store: made, membership } = await ok(founder.api.post('/stores', settings()));
    expect(made).toMatchObject({ name: 'Sun', timezone: 'Asia/Seoul', businessDayStartHour: 6 });
    expect(membership).toMatchObject({
      storeId: made.id,
      userId: founder.userId,
      role: 'owner',
      active: true,
    });
    expect(await ok(founder.api.get('/me'))).toEqual({
      userId: founder.userId,
      username: founder.username,
      displayName: '서 사장',
      memberships: [{ ...membership, storeName: 'Sun' }],
    });
  });

  test.each([
    [{ setupCode: 'a guess' }, 409],
    [{ timezone: 'Mars/Olympus' }, 400],
    [{ businessDayStartHour: 24 }, 400],
  ])('is refused with %o', async (change, status) => {
    const founder = await signUp(server);
    expect((await founder.api.post('/stores', { ...settings(), ...change })).status).toBe(status);
    expect((await ok(founder.api.get('/me'))).memberships).toEqual([]);
    expect((await founder.api.get('/state')).status).toBe(403);
  });
});

describe('an invite', () => {
  test('acceptance check 2: links a name-only profile, and makes no second one', async () => {
    const staffProfileId = await nameOnly('Mina');
    const before = await rows('staff_profiles');
    const mina = await signUp(server, 'Kim Mina');
    const membership = await ok(redeem(mina, await invite({ role: 'staff', staffProfileId })));
    expect(membership).toMatchObject({ role: 'staff', staffProfileId, storeId: store.storeId });
    const after = await rows('staff_profiles');
    expect(after).toHaveLength(before.length);
    expect(after.find(({ id }) => id === staffProfileId)).toMatchObject({
      displayName: 'Mina',
      userId: mina.userId,
    });
    expect(await store.owner.api.post('/invites', { role: 'staff', staffProfileId })).toMatchObject({
      status: 409,
      body: { code: 'already_linked' },
    });
  });

  test('is eight characters, lasts seven days at most, and ignores case, spaces and dashes', async () => {
    const { code, expiresAt } = await ok(
      store.owner.api.post('/invites', { role: 'sales', expiresAt: '2099-01-01T00:00:00Z' }),
    );
    expect(code).toMatch(/^[A-Z2-9]{8}$/);
    expect(Date.parse(expiresAt)).toBe(time + 7 * DAY);
    const typed = ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n`;
    expect(await ok(redeem(await signUp(server), typed))).toMatchObject({
      role: 'sales',
      staffProfileId: null,
    });
  });

  test('is refused when unknown, used or expired, and a member does not use it up', async () => {
    const [code, late, newcomer] = [
      await invite({ role: 'staff' }),
      await invite({ role: 'staff' }),
      await signUp(server),
    ];
    expect(await redeem(newcomer, 'nope')).toMatchObject(refusal('Code invalid'));
    expect(await redeem(store.owner, code)).toMatchObject(refusal('Already a member'));
    await ok(redeem(await signUp(server), code));
    expect(await redeem(newcomer, code)).toMatchObject(refusal('Code invalid'));
    time += 7 * DAY;
    expect(await redeem(newcomer, late)).toMatchObject(refusal('Code expired'));
  });

  test('admits one of twenty who redeem it at once', async () => {
    const code = await invite({ role: 'staff' });
    const crowd = await Promise.all(Array.from({ length: 20 }, () => signUp(server, 'Crowd')));
    const answers = await Promise.all(crowd.map((account) => redeem(account, code)));
    expect(answers.map(({ body }) => body.reason ?? 'joined').sort()).toEqual([
      ...Array(19).fill('Code invalid'),
      'joined',
    ]);
    expect((await rows('memberships')).filter(({ displayName }) => displayName === 'Crowd')).toHaveLength(1);
  });

  test('comes from a manager or owner, for no role above their own and nothing of another store', async () => {
    const asks = async (member, body) => (await member.api.post('/invites', body)).status;
    for (const role of ['team_lead', 'sales', 'staff'])
      expect(await asks(await store.join(role), { role: 'staff' })).toBe(409);
    const manager = await store.join('manager');
    expect([await asks(manager, { role: 'owner' }), await asks(manager, { role: 'manager' })]).toEqual([
      409, 200,
    ]);
    expect(await asks(await signUp(server), { role: 'staff' })).toBe(403);
    const { owner: stranger } = await setUpStore(server);
    expect(await asks(stranger, { role: 'staff', staffProfileId: await nameOnly('Sora') })).toBe(404);
    expect(await asks(manager, { role: 'staff', teamId: randomUUID() })).toBe(404);
  });

  test('lapses when its maker is removed, so it cannot bring them back', async () => {
    const manager = await store.join('manager');
    const code = await invite({ role: 'manager' }, manager);
    await remove(manager);
    expect(await redeem(manager, code)).toMatchObject(refusal('Code invalid'));
  });

  test('gives a removed member their membership and profile back', async () => {
    const staff = await store.join('staff');
    await remove(staff);
    expect((await ok(staff.api.get('/me'))).memberships).toEqual([]);
    expect((await staff.api.get('/state')).status).toBe(403);
    const again = await ok(
      redeem(staff, await invite({ role: 'staff', staffProfileId: staff.staffProfileId })),
    );
    expect(again).toMatchObject({ id: staff.id, staffProfileId: staff.staffProfileId, active: true });
    await ok(staff.api.get('/state'));
  });
});

test('a new display name reaches every store of the account', async () => {
  const { owner } = await setUpStore(server, 'Star');
  await ok(redeem(owner, await invite({ role: 'sales' })));
  const me = await ok(owner.api.post('/me', { displayName: ' 박  준 ' }));
  expect(me).toMatchObject({
    displayName: '박 준',
    memberships: [
      { storeName: 'Moon', displayName: '박 준' },
      { storeName: 'Star', displayName: '박 준' },
    ],
  });
  expect(await rows('memberships')).toContainEqual(
    expect.objectContaining({ userId: owner.userId, displayName: '박 준' }),
  );
});

describe('a reset code', () => {
  const issue = (member, by = store.owner) => by.api.post(`/members/${member.id}/reset-code`);
  const reset = ({ username }, code) =>
    server.client().post('/auth/reset', { username, code, password: 'a new password' });
  const login = ({ username }, password) => server.client().post('/auth/login', { username, password });

  test('sets a new password once, and signs the account out everywhere', async () => {
    const staff = await store.join('staff');
    const { code } = await ok(issue(staff, await store.join('manager')));
    expect(await reset(staff, 'AAAAAAAA')).toMatchObject(refusal('Code invalid'));
    expect(await reset(store.owner, code)).toMatchObject(refusal('Code invalid'));
    await ok(staff.api.get('/me'));

    const { token } = await ok(reset(staff, code.toLowerCase()));
    await ok(server.client(token).get('/state'));
    expect((await staff.api.get('/me')).status).toBe(401);
    expect((await login(staff, staff.password)).status).toBe(401);
    await ok(login(staff, 'a new password'));
    expect(await reset(staff, code)).toMatchObject(refusal('Code invalid'));
  });

  test('is audited, as an invite is, without the code', async () => {
    const staff = await store.join('staff');
    const [{ code }, inviteCode] = [await ok(issue(staff)), await invite({ role: 'staff' })];
    await ok(reset(staff, code));
    const audit = await server.services.database.db.selectFrom('auditEntries').selectAll().execute();
    const actions = audit.filter(({ entityId }) => entityId === staff.id).map(({ action }) => action);
    expect(actions).toEqual(expect.arrayContaining(['issue_reset_code', 'reset_password']));
    expect(audit.map(({ entity }) => entity)).toContain('invites');
    expect(JSON.stringify(audit)).not.toMatch(new RegExp(`${code}|${inviteCode}|argon2`));
  });

  test('is replaced by the next one, and expires after a day', async () => {
    const staff = await store.join('staff');
    const [first, second] = [await ok(issue(staff)), await ok(issue(staff))];
    expect(await reset(staff, first.code)).toMatchObject(refusal('Code invalid'));
    time += DAY;
    expect(await reset(staff, second.code)).toMatchObject(refusal('Code expired'));
  });

  test('is issued only to a lower role of the same store', async () => {
    const [manager, peer, lead, staff, owner] = await Promise.all(
      ['manager', 'manager', 'team_lead', 'staff', 'owner'].map((role) => store.join(role)),
    );
    const { owner: stranger } = await setUpStore(server);
    const tries = [
      [peer, manager],
      [owner, manager],
      [owner, store.owner],
      [staff, lead],
      [staff, stranger],
      [peer, owner],
    ];
    const answers = await Promise.all(tries.map(([member, by]) => issue(member, by)));
    expect(answers.map(({ status }) => status)).toEqual([409, 409, 409, 409, 404, 200]);
  });

  test('never opens an account that has since been promoted, or that is in another store', async () => {
    const [manager, promoted, shared] = await Promise.all(
      ['manager', 'staff', 'staff'].map((role) => store.join(role)),
    );
    const codes = [(await ok(issue(promoted, manager))).code, (await ok(issue(shared, manager))).code];
    await store.owner.send(intent('memberships', 'set_role', { id: promoted.id, role: 'owner' }));
    await ok(redeem(shared, await invite({ role: 'manager' }, (await setUpStore(server)).owner)));
    expect(await reset(promoted, codes[0])).toMatchObject(refusal('Code invalid'));
    expect(await reset(shared, codes[1])).toMatchObject(refusal('Code invalid'));
    expect(await issue(shared)).toMatchObject({ status: 409, body: { code: 'other_store' } });
  });
});
