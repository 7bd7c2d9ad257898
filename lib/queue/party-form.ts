import {
  businessDateOf,
  dateField,
  formatClock,
  headcountField,
  idField,
  intent,
  nameField,
  readTypedTime,
  type Calendar,
  type Instant,
  type Intent,
  type QueueEntry,
} from '@sro/domain';
import { z } from 'zod';
import { anchorFor } from './places';
import { readReservation } from './reservation';

const fields = z.object({
  partyName: nameField,
  headcount: headcountField,
  handlerMembershipId: idField.nullable(),
  time: z.string().refine((text) => !text.trim() || readTypedTime(text, 'UTC', 0) !== null, 'bad_time'),
  /** Null until a day is picked. */
  day: dateField.nullable(),
  /** From 1. */
  place: z.int(),
});

export type PartyInput = z.input<typeof fields>;
export type PartyValues = Omit<z.output<typeof fields>, 'time' | 'day'> & { reservedAt: Instant | null };

export function partySchema(
  store: Calendar,
  now: () => number,
  known: Instant | null,
): z.ZodType<PartyValues, PartyInput> {
  return fields.transform(({ time, day, ...party }) => ({
    ...party,
    reservedAt: readReservation(time, day, store, now(), known),
  }));
}

export function inputOf(entry: QueueEntry, place: number, store: Calendar): PartyInput {
  const { partyName, headcount, handlerMembershipId, reservedAt } = entry;
  return {
    partyName,
    headcount,
    handlerMembershipId,
    time: reservedAt ? formatClock(reservedAt, store.timezone) : '',
    day: reservedAt ? businessDateOf(reservedAt, store) : null,
    place,
  };
}

/** Only what the form changed, so that another device's edit of the rest stands. */
export function editsOf(
  shown: QueueEntry,
  shownPlace: number,
  { place, ...party }: PartyValues,
  line: readonly string[],
): Intent[] {
  const { id } = shown;
  const changed = Object.entries(party).filter(
    ([field, value]) => value !== shown[field as keyof typeof party],
  );
  const beforeId = place === shownPlace ? undefined : anchorFor(line, id, place - 1);
  return [
    ...(changed.length > 0
      ? [intent('queue_entries', 'update', { id, ...Object.fromEntries(changed) })]
      : []),
    ...(beforeId === undefined ? [] : [intent('queue_entries', 'reorder', { id, beforeId })]),
  ];
}
