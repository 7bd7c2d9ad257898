import { intent, type Delta, type Role, type Row, type TableName, type Terms } from '@sro/domain';
import type { SampleHost } from '@sro/server/sample/index';
import type { Invitation } from '@sro/server/sample/members';
import { ok, setUpStore, type Member } from '@sro/server/testing/index';
import { randomUUID } from 'node:crypto';

const USUAL_RATE: Terms = { blockMinutes: 30, pricePerBlock: 50_000, graceMinutes: 5, minimumBlocks: 1 };

export interface StoreOptions {
  name?: string;
  /** How many rooms, labelled from 1. */
  rooms?: number;
  teams?: string[];
  /** Null makes a store with no rate. */
  rate?: Partial<Terms> | null;
}

export interface TestStore {
  id: string;
  owner: Member;
  rateId: string;
  roomId(label: number | string): string;
  teamId(name: string): string;
  /** Joins through a real invite. Staff go in the first team, and a team lead leads it, unless `team` is given. */
  addMember(role: Role, options?: { name?: string; team?: string; staffProfileId?: string }): Promise<Member>;
  /** Adds a name with no account, clocked in three hours ago unless `onDuty` is false. Gives the profile's id. */
  addStaff(name: string, options?: { team?: string; onDuty?: boolean }): Promise<string>;
  clockIn(staffProfileId: string, options?: { minutesAgo?: number }): Promise<void>;
  /** Gives the room session's id. */
  startRoom(
    label: number | string,
    options?: { handler?: Member; headcount?: number; minutesAgo?: number },
  ): Promise<string>;
  /** Gives the assignment's id. */
  assign(staffProfileId: string, sessionId: string, options?: { minutesAgo?: number }): Promise<string>;
  /** A table's rows in `/state`, as the owner or another member gets them. */
  rows<T extends TableName>(table: T, reader?: Member): Promise<Row<T>[]>;
}

function lookUpIn(ids: Map<string, string>): (name: number | string) => string {
  return (name) => {
    const id = ids.get(String(name));
    if (!id) throw new Error(`The store was made with ${[...ids.keys()].join(', ')}, but no ${name}.`);
    return id;
  };
}

/** A store in Seoul whose day starts at 06:00, made through the API. */
export async function createStore(
  { url, setupCode, clock }: SampleHost,
  { name = 'Test Store', rooms = 6, teams = ['Team A', 'Team B'], rate = {} }: StoreOptions = {},
): Promise<TestStore> {
  const { owner, join } = await setUpStore({ url, config: { setupCode } }, name, 'Owner Seo');
  const roomIds = new Map(Array.from({ length: rooms }, (_, index) => [`${index + 1}`, randomUUID()]));
  const teamIds = new Map(teams.map((team) => [team, randomUUID()]));
  const [roomId, teamId, rateId] = [lookUpIn(roomIds), lookUpIn(teamIds), randomUUID()];
  await owner.send(
    ...[...roomIds].map(([label, id]) => intent('rooms', 'create', { id, label, sortOrder: Number(label) })),
    ...[...teamIds].map(([team, id]) => intent('teams', 'create', { id, name: team })),
    ...(rate
      ? [intent('rate_tables', 'create', { id: rateId, name: 'Standard', ...USUAL_RATE, ...rate })]
      : []),
  );

  const clockIn: TestStore['clockIn'] = (id, { minutesAgo = 180 } = {}) =>
    owner.send(
      intent('staff_profiles', 'clock_in', { id, shiftId: randomUUID(), at: clock.minutesAgo(minutesAgo) }),
    );

  return {
    id: owner.storeId,
    owner,
    rateId,
    roomId,
    teamId,
    clockIn,

    async addMember(role, { name: displayName = `Test ${role}`, team = teams[0], staffProfileId } = {}) {
      const invitation: Omit<Invitation, 'role'> = { staffProfileId };
      if (role === 'staff' && team && !staffProfileId) invitation.teamId = teamId(team);
      const member = await join(role, { ...invitation, name: displayName });
      if (role === 'team_lead' && team) {
        await owner.send(intent('teams', 'update', { id: teamId(team), leadMembershipId: member.id }));
      }
      return member;
    },

    async addStaff(displayName, { team = teams[0], onDuty = true } = {}) {
      const id = randomUUID();
      await owner.send(intent('staff_profiles', 'create', { id, displayName, teamId: team && teamId(team) }));
      if (onDuty) await clockIn(id);
      return id;
    },

    async startRoom(label, { handler = owner, headcount = 4, minutesAgo = 0 } = {}) {
      const party = { id: randomUUID(), roomId: roomId(label), handlerMembershipId: handler.id, headcount };
      await owner.send(intent('room_sessions', 'start', { ...party, at: clock.minutesAgo(minutesAgo) }));
      return party.id;
    },

    async assign(staffProfileId, sessionId, { minutesAgo = 0 } = {}) {
      const stay = { id: randomUUID(), sessionId, staffProfileId };
      await owner.send(intent('assignments', 'assign', { ...stay, at: clock.minutesAgo(minutesAgo) }));
      return stay.id;
    },

    async rows<T extends TableName>(table: T, reader = owner) {
      const { changes } = await ok(reader.api.get<Delta>('/state'));
      return changes.flatMap((change) =>
        change.table === table && change.row ? [change.row as Row<T>] : [],
      );
    },
  };
}
