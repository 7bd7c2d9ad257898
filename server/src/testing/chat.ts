import {
  directChatId,
  intent,
  RowSet,
  storeChatId,
  teamChatId,
  type Delta,
  type Intent,
  type MessagePage,
  type Outcome,
  type Payload,
  type Row,
  type TableName,
} from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { ok } from './client';
import { setUpStore, type Host, type Member } from './set-up-store';

/** Team A has a lead and Mina; Team B has Jun and no lead. */
export async function setUpChatStore(host: Host) {
  const store = await setUpStore(host);
  const [teamA, teamB] = [randomUUID(), randomUUID()];
  await store.owner.send(
    intent('teams', 'create', { id: teamA, name: 'Team A' }),
    intent('teams', 'create', { id: teamB, name: 'Team B' }),
  );
  const manager = await store.join('manager', { name: 'Manager' });
  const lead = await store.join('team_lead', { name: 'Lead', teamId: teamA });
  const mina = await store.join('staff', { name: 'Mina', teamId: teamA });
  const jun = await store.join('staff', { name: 'Jun', teamId: teamB });
  const chats = { hall: storeChatId(store.storeId), chatA: teamChatId(teamA), chatB: teamChatId(teamB) };
  return { ...store, ...chats, teamA, teamB, manager, lead, mina, jun };
}

export function text(roomId: string, body: string, more?: Partial<Payload<'messages', 'send'>>): Intent {
  return intent('messages', 'send', { id: randomUUID(), roomId, kind: 'text', body, ...more });
}

/** Gives the message's id. */
export async function say(member: Member, ...message: Parameters<typeof text>): Promise<string> {
  const op = text(...message);
  await member.send(op);
  return op.payload.id;
}

export const directId = (one: Member, other: Member): string => directChatId(new RowSet(), one.id, other.id);

export async function openDirect(one: Member, other: Member): Promise<string> {
  const id = directId(one, other);
  await one.send(intent('chat_rooms', 'create', { id, kind: 'direct', memberIds: [other.id] }));
  return id;
}

export async function block(blocker: Member, blocked: Member): Promise<string> {
  const id = randomUUID();
  await blocker.send(intent('blocks', 'add', { id, blockedId: blocked.id }));
  return id;
}

/** The status and the words of the answer to one op. */
export async function tryOp(member: Member, op: Intent) {
  const { status, body } = await member.api.post<Outcome>('/ops', { clientId: randomUUID(), ...op });
  return body.ok ? { status } : { status, code: body.code, reason: body.reason };
}

export const stateOf = (member: Member): Promise<Delta> => ok(member.api.get<Delta>('/state'));

export async function rowsOf<T extends TableName>(member: Member, table: T): Promise<Row<T>[]> {
  const { changes } = await stateOf(member);
  return changes.flatMap((change) => (change.table === table ? [change.row as Row<T>] : []));
}

export function pageOf(member: Member, roomId: string, query: Record<string, string> = {}) {
  return ok(member.api.get<MessagePage>(`/chats/${roomId}/messages?${new URLSearchParams(query)}`));
}
