import { v4 as newId } from 'uuid';
import {
  ALL_DAYS,
  cleanCode,
  foundStore,
  intent,
  joinStore,
  PING_MS,
  refusal,
  SOCKET_NOT_A_MEMBER,
  SOCKET_SIGNED_OUT,
  stateOf,
  toInstant,
  viewerOf,
  type Cursor,
  type Intent,
  type Invitation,
  type Membership,
  type Outcome,
  type Role,
  type WireOp,
} from '@sro/domain';
import type { SocketListener } from '../sync/ports';
import { createStandInStore } from './stand-in-store';

export const PASSWORD = 'test-password';
const USUAL_RATE = { blockMinutes: 30, pricePerBlock: 50_000, graceMinutes: 5, minimumBlocks: 1 };

export interface TestAccount {
  userId: string;
  username: string;
  displayName: string;
  token: string;
}
export type TestMember = TestAccount & { member: Membership };
type Answer = [status: number, body: unknown];
type Body = WireOp & { ops: WireOp[] } & Record<'username' | 'password' | 'displayName' | 'code', string>;

const answerOf = (outcome: Outcome): Answer => [
  outcome.ok ? 200 : outcome.code === 'malformed' ? 400 : 409,
  outcome,
];

/**
 * The server in memory, for screen and engine tests: one store in Seoul with rooms 1 to 6 and a rate of
 * ₩50,000 for 30 minutes, a fake login, invites, and an emitter in place of the socket.
 */
export function createStandInServer({ now = () => Date.now(), rooms = 6 } = {}) {
  const accounts: TestAccount[] = [];
  const invites = new Map<string, Invitation & { expiresAt: number }>();
  const sockets = new Set<{ token: string; cursor: Cursor; listener: SocketListener }>();
  const store = createStandInStore(now, broadcast);
  const storeId = newId();
  let invited = 0;
  /** Every op that arrived from a device, repeats included. */
  const received: WireOp[] = [];
  /** Answers for further paths, such as `routes['/audit'] = () => [200, { rows: [] }]`. */
  const routes: Record<string, (query: Record<string, string>, body: unknown) => Answer> = {};

  const accountOf = (token?: string) => accounts.find((account) => account.token === token);
  const memberOf = ({ userId }: TestAccount) =>
    store
      .rows()
      .by('memberships', 'userId', userId)
      .find(({ active }) => active);

  function broadcast() {
    for (const socket of sockets) {
      const account = accountOf(socket.token);
      const member = account && memberOf(account);
      if (member) {
        const delta = store.delta(member, socket.cursor);
        socket.cursor = { since: delta.updatedAt, scope: delta.scope };
        socket.listener.onFrame({ type: 'delta', ...delta });
      } else {
        sockets.delete(socket);
        socket.listener.onClose(account ? SOCKET_NOT_A_MEMBER : SOCKET_SIGNED_OUT);
      }
    }
  }

  function addAccount(displayName: string, username = displayName.toLowerCase()): TestAccount {
    const account = { userId: newId(), username, displayName, token: newId() };
    accounts.push(account);
    return account;
  }

  function invite(role: Role, options: Partial<Invitation> & { expiresAt?: number } = {}) {
    const code = `INVITE${22 + invited++}`;
    invites.set(code, { role, staffProfileId: null, teamId: null, expiresAt: Infinity, ...options });
    return code;
  }

  function redeem(account: TestAccount, code: string): Answer {
    const invitation = invites.get(cleanCode(code));
    if (!invitation) return [409, refusal('code_invalid')];
    if (invitation.expiresAt < now()) return [409, refusal('code_expired')];
    const result = store.write((draft) => joinStore(draft, account, invitation, newId()));
    if (!result.ok) return [409, result.refusal];
    invites.delete(cleanCode(code));
    return [200, result.value];
  }

  function answerMember(member: Membership, path: string, query: Cursor, body: Body): Answer {
    const submit = (op: WireOp) => (received.push(op), store.submit(member, op));
    if (path === '/state' || path === '/changes') return [200, store.delta(member, query)];
    if (path === '/ops') return answerOf(submit(body));
    if (path === '/ops/batch') return [200, { outcomes: body.ops.map(submit) }];
    if (path === '/ops/discard') return [200, store.discard(member, body.clientId)];
    const rows = store.rows();
    const changes = stateOf(rows, ALL_DAYS, viewerOf(rows, member), [
      'shifts',
      'room_sessions',
      'assignments',
    ]);
    const onDay = changes.filter(
      ({ row }) => row && 'businessDate' in row && path === `/days/${row.businessDate}`,
    );
    return path.startsWith('/days/') ? [200, { changes: onDay }] : [404, refusal('not_found')];
  }

  function answer(path: string, query: Record<string, string>, body: Body, token?: string): Answer {
    if (routes[path]) return routes[path](query, body);
    if (path === '/auth/register') return [200, addAccount(body.displayName, body.username)];
    if (path === '/auth/login') {
      const known = body.password === PASSWORD && accounts.find(({ username }) => username === body.username);
      return known ? [200, known] : [401, { code: 'bad_login', reason: 'Wrong username or password.' }];
    }
    const account = accountOf(token);
    if (!account) return [401, { code: 'signed_out', reason: 'Sign in again.' }];
    if (path === '/auth/logout') return (revoke(account), [200, {}]);
    if (path === '/invites/redeem') return redeem(account, body.code);
    const member = memberOf(account);
    if (path === '/me') {
      const memberships = member ? [{ ...member, storeName: 'Test Store' }] : [];
      return [200, { ...account, token: undefined, memberships }];
    }
    if (!member) return [403, { code: 'no_membership', reason: 'You are not a member of this store.' }];
    return answerMember(member, path, query, body);
  }

  function revoke(account: TestAccount) {
    account.token = newId();
    broadcast();
  }

  /** Runs intents as the owner, and throws if one is refused. */
  function run(...intents: Intent[]) {
    for (const each of intents) {
      const outcome = store.submit(owner.member, { clientId: newId(), ...each });
      if (!outcome.ok) throw new Error(outcome.reason);
    }
  }

  const founder = addAccount('Owner');
  const settings = { id: storeId, name: 'Test Store', timezone: 'Asia/Seoul', businessDayStartHour: 6 };
  store.write((draft) => foundStore(draft, settings, founder, newId()));
  const owner: TestMember = Object.assign(founder, { member: memberOf(founder) as Membership });
  const rateId = newId();
  run(intent('rate_tables', 'create', { id: rateId, name: 'Standard', ...USUAL_RATE }));
  for (let room = 1; room <= rooms; room++) {
    run(intent('rooms', 'create', { id: newId(), label: String(room), sortOrder: room }));
  }
  const roomId = (label: number | string) =>
    store.rows().by('rooms', 'label', String(label))[0]?.id as string;
  const ago = (minutes: number) => toInstant(now() - minutes * 60_000);

  return {
    ...{ storeId, rateId, owner, received, routes, answer, run, invite, addAccount, revoke, roomId },
    rows: store.rows,

    addMember(role: Role, name: string = role, options: Partial<Invitation> = {}): TestMember {
      const account = addAccount(name);
      return Object.assign(account, { member: redeem(account, invite(role, options))[1] as Membership });
    },
    addStaff(displayName: string, { teamId = null as string | null, onDuty = true } = {}) {
      const id = newId();
      run(intent('staff_profiles', 'create', { id, displayName, teamId }));
      if (onDuty) run(intent('staff_profiles', 'clock_in', { id, shiftId: newId(), at: ago(180) }));
      return id;
    },
    startRoom(label: number | string, { minutesAgo = 0, handler = owner.member } = {}) {
      const party = { id: newId(), roomId: roomId(label), handlerMembershipId: handler.id, headcount: 4 };
      run(intent('room_sessions', 'start', { ...party, at: ago(minutesAgo) }));
      return party.id;
    },
    assign(staffProfileId: string, sessionId: string, { minutesAgo = 0 } = {}) {
      const id = newId();
      run(intent('assignments', 'assign', { id, sessionId, staffProfileId, at: ago(minutesAgo) }));
      return id;
    },

    connect(token: string, cursor: Cursor, listener: SocketListener) {
      const socket = { token, cursor, listener };
      sockets.add(socket);
      broadcast();
      const ping = setInterval(() => {
        listener.onFrame({ type: 'ping', updatedAt: socket.cursor.since ?? '', serverTime: ago(0) });
      }, PING_MS);
      return () => {
        clearInterval(ping);
        sockets.delete(socket);
      };
    },
    /** Gives the function that restores the store to this moment and ends every socket. */
    backUp() {
      const restore = store.backUp();
      return () => {
        restore();
        for (const { listener } of [...sockets]) listener.onClose(1006);
        sockets.clear();
      };
    },
  };
}

export type StandInServer = ReturnType<typeof createStandInServer>;
