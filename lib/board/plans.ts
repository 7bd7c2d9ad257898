import {
  billOf,
  defaultRateOf,
  formatWon,
  intent,
  roomLabelOf,
  staysIn,
  totalOf,
  type Assignment,
  type Instant,
  type Intent,
  type Room,
  type RoomSession,
  type Rows,
} from '@sro/domain';
import { t } from '@/lib/i18n';
import { distinctName, namesOf } from './people';

/** One step at the board: its ops, the sentence that reports it, and the ops that take it back. */
export interface Plan {
  intents: Intent[];
  text: string;
  undo?: Intent[];
}

export interface Planner {
  rows: Rows;
  now: number;
  newId(): string;
}

/** A party that people can join. Its session may be made by the same plan. */
export interface Destination {
  sessionId: string;
  room: string;
}

/** Plans how somebody comes to be with a party. */
export type Joining = (planner: Planner, destination: Destination) => Plan;

export interface Party {
  handlerMembershipId: string | null;
  headcount: number;
}

const voiding = (id: string): Intent => intent('assignments', 'void', { id, reason: t('board.undone') });

/** The rate is always named, so that an op sent later is priced as this device showed it. */
function rateFor(rows: Rows, staffProfileId: string, picked: string | null): string | undefined {
  const person = rows.get('staff_profiles', staffProfileId);
  return picked ?? (person && defaultRateOf(rows, person)?.id);
}

export function placePeople(
  { rows, newId }: Planner,
  staffProfileIds: readonly string[],
  { sessionId, room }: Destination,
  rateTableId: string | null,
): Plan {
  const stays = staffProfileIds.map((staffProfileId) => ({
    id: newId(),
    sessionId,
    staffProfileId,
    rateTableId: rateFor(rows, staffProfileId, rateTableId),
  }));
  return {
    intents: stays.map((stay) => intent('assignments', 'assign', stay)),
    text: t('board.done.placed', { names: namesOf(rows, staffProfileIds), room }),
    undo: stays.map(({ id }) => voiding(id)),
  };
}

/** Starts a room, making it ready first if need be. `join` plans who goes in with the party. */
export function startRoom(
  planner: Planner,
  room: Room,
  party: Party & { checkInAt?: Instant; queueEntryId: string | null },
  join?: Joining,
): Plan {
  const id = planner.newId();
  const joining = join?.(planner, { sessionId: id, room: room.label });
  return {
    intents: [
      ...(room.status === 'cleaning' ? readyRoom(room).intents : []),
      intent('room_sessions', 'start', { id, roomId: room.id, ...party }),
      ...(joining?.intents ?? []),
    ],
    text: joining?.text ?? t('board.done.started', { room: room.label }),
    undo: [
      ...(joining?.undo ?? []),
      intent('room_sessions', 'void', { id, reason: t('board.undone'), stayIds: [] }),
    ],
  };
}

export function readyRoom({ id, label, sessionId }: Pick<Room, 'id' | 'label' | 'sessionId'>): Plan {
  return {
    intents: [intent('rooms', 'ready', { id, sessionId })],
    text: t('board.done.ready', { room: label }),
  };
}

/** Sends only what differs from `shown`, so that another device's edit of the rest is kept. */
export function editParty(
  { rows }: Planner,
  shown: RoomSession,
  party: Party & { checkInAt?: Instant },
): Plan {
  const { id } = shown;
  const fields = (['handlerMembershipId', 'headcount', 'checkInAt'] as const).filter(
    (field) => party[field] !== undefined && party[field] !== shown[field],
  );
  const update = (values: typeof party): Intent =>
    intent('room_sessions', 'update', {
      id,
      ...Object.fromEntries(fields.map((field) => [field, values[field]])),
    });
  return {
    intents: [update(party)],
    text: t('board.done.edited', { room: roomLabelOf(rows, id) }),
    undo: [update(shown)],
  };
}

export function moveParty({ rows }: Planner, { id, roomId }: RoomSession, to: Room): Plan {
  return {
    intents: [intent('room_sessions', 'move', { id, roomId: to.id })],
    text: t('board.done.partyMoved', { from: roomLabelOf(rows, id), room: to.label }),
    undo: [
      intent('rooms', 'ready', { id: roomId, sessionId: id }),
      intent('room_sessions', 'move', { id, roomId }),
      intent('rooms', 'ready', { id: to.id, sessionId: id }),
    ],
  };
}

export function checkOutRoom({ rows, now }: Planner, { id }: RoomSession): Plan {
  const amount = formatWon(totalOf(staysIn(rows, id), now));
  return {
    intents: [intent('room_sessions', 'check_out', { id })],
    text: t('board.done.roomCheckedOut', { room: roomLabelOf(rows, id), amount }),
    undo: [intent('room_sessions', 'resume', { id })],
  };
}

export function resumeRoom({ rows }: Planner, { id }: RoomSession): Plan {
  return {
    intents: [intent('room_sessions', 'resume', { id })],
    text: t('board.done.roomResumed', { room: roomLabelOf(rows, id) }),
  };
}

/** `stayIds` are the stays that were shown: one added since refuses the void. */
export function voidRoom({ rows }: Planner, { id }: RoomSession, stayIds: string[], reason: string): Plan {
  return {
    intents: [intent('room_sessions', 'void', { id, reason, stayIds })],
    text: t('board.done.roomVoided', { room: roomLabelOf(rows, id) }),
  };
}

const nameIn = (rows: Rows, stay: Assignment): string => distinctName(rows, stay.staffProfileId);

export function checkOutStay({ rows, now }: Planner, stay: Assignment): Plan {
  const { minutes, amount } = billOf(stay, now);
  return {
    intents: [intent('assignments', 'check_out', { id: stay.id })],
    text: t('board.done.checkedOut', { name: nameIn(rows, stay), minutes, amount: formatWon(amount) }),
    undo: [intent('assignments', 'resume', { id: stay.id })],
  };
}

export function resumeStay({ rows }: Planner, stay: Assignment): Plan {
  return {
    intents: [intent('assignments', 'resume', { id: stay.id })],
    text: t('board.done.resumed', { name: nameIn(rows, stay), room: roomLabelOf(rows, stay.sessionId) }),
  };
}

export function moveStay({ rows, newId }: Planner, stay: Assignment, { sessionId, room }: Destination): Plan {
  const legId = newId();
  return {
    intents: [intent('assignments', 'move', { id: stay.id, newId: legId, sessionId })],
    text: t('board.done.moved', { name: nameIn(rows, stay), room }),
    undo: [voiding(legId), intent('assignments', 'resume', { id: stay.id })],
  };
}

export function correctRoom({ rows }: Planner, stay: Assignment, { sessionId, room }: Destination): Plan {
  return {
    intents: [intent('assignments', 'correct_room', { id: stay.id, sessionId })],
    text: t('board.done.corrected', { name: nameIn(rows, stay), room }),
    undo: [intent('assignments', 'correct_room', { id: stay.id, sessionId: stay.sessionId })],
  };
}

/** `endAt` is left out where the end was not changed. */
export function editTimes(
  { rows }: Planner,
  stay: Assignment,
  times: { startAt: Instant; endAt?: Instant },
): Plan {
  const { id, startAt } = stay;
  const endAt = times.endAt && stay.endAt;
  return {
    intents: [intent('assignments', 'edit_times', { id, ...times })],
    text: t('board.done.timesEdited', { name: nameIn(rows, stay) }),
    undo: [
      ...(times.endAt && stay.endAt === null ? [intent('assignments', 'resume', { id })] : []),
      intent('assignments', 'edit_times', { id, startAt, endAt }),
    ],
  };
}

/** `shown` is the stay as the form showed it. A null amount removes the override. */
export function overrideStay(
  { rows }: Planner,
  shown: Assignment,
  { amount, reason }: { amount: number | null; reason?: string },
): Plan {
  const { id, overrideAmount, overrideReason } = shown;
  const name = nameIn(rows, shown);
  return {
    intents: [intent('assignments', 'override', { id, amount, reason, previous: overrideAmount })],
    text:
      amount === null
        ? t('board.done.overrideRemoved', { name })
        : t('board.done.overridden', { name, amount: formatWon(amount) }),
    undo: [
      intent('assignments', 'override', {
        id,
        amount: overrideAmount,
        reason: overrideReason,
        previous: amount,
      }),
    ],
  };
}

export function voidStay({ rows }: Planner, stay: Assignment, reason: string): Plan {
  return {
    intents: [intent('assignments', 'void', { id: stay.id, reason })],
    text: t('board.done.voided', { name: nameIn(rows, stay) }),
  };
}

interface MissedStay {
  staffProfileId: string;
  rateTableId: string | null;
  startAt: Instant;
  endAt: Instant;
}

export function recordStay({ rows, newId }: Planner, sessionId: string, missed: MissedStay): Plan {
  const id = newId();
  const rateTableId = rateFor(rows, missed.staffProfileId, missed.rateTableId);
  return {
    intents: [intent('assignments', 'record', { ...missed, id, sessionId, rateTableId })],
    text: t('board.done.recorded', { name: distinctName(rows, missed.staffProfileId) }),
    undo: [voiding(id)],
  };
}

export function recordParty(
  id: string,
  room: Room,
  party: Party & { checkInAt: Instant; checkOutAt: Instant },
): Plan {
  return {
    intents: [intent('room_sessions', 'record', { id, roomId: room.id, ...party })],
    text: t('board.done.partyRecorded', { room: room.label }),
    undo: [intent('room_sessions', 'void', { id, reason: t('board.undone'), stayIds: [] })],
  };
}
