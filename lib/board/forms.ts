import {
  compact,
  formatClock,
  headcountField,
  HOUR,
  readTypedEnd,
  readTypedTime,
  reasonField,
  staysSince,
  storeOf,
  toInstant,
  toMs,
  wonField,
  type Assignment,
  type Instant,
  type RoomSession,
  type Rows,
} from '@sro/domain';
import { z } from 'zod';
import { typedWhole, typedWon } from '@/lib/typed-fields';

/** A new time is read as up to 20 hours back. One a little ahead is a slip, which the rules refuse. */
const LOOK_BACK = 8 * HOUR;

const isBlank = (text: string): boolean => compact(text) === '';

function badTime(context: z.RefinementCtx, field: string, text: string): never {
  context.addIssue({ code: 'custom', path: [field], message: isBlank(text) ? 'required' : 'bad_time' });
  return z.NEVER;
}

const partyFields = z.object({
  handlerMembershipId: z.string().nullable(),
  headcount: typedWhole(headcountField),
  checkIn: z.string(),
  checkOut: z.string(),
});
export type PartyInput = z.input<typeof partyFields>;

export interface TypedParty {
  handlerMembershipId: string | null;
  headcount: number;
  /** Left out while the field still reads as it was shown. */
  checkInAt?: Instant;
}

/** `shown` is the check-in that the form opened with: the party's own, or the time of opening. */
export function partyForm(
  timezone: string,
  shown: Instant,
  isNew: boolean,
): z.ZodType<TypedParty, PartyInput> {
  return partyFields.transform(({ handlerMembershipId, headcount, checkIn }, context) => {
    const party = { handlerMembershipId, headcount };
    const near = toMs(shown) - (isNew ? LOOK_BACK : 0);
    const checkInAt = readTypedTime(checkIn, timezone, near, [shown]) ?? badTime(context, 'checkIn', checkIn);
    return checkInAt === shown ? party : { ...party, checkInAt };
  });
}

export type PastParty = Required<TypedParty> & { checkOutAt: Instant };

export function pastPartyForm(timezone: string, now: number): z.ZodType<PastParty, PartyInput> {
  return partyFields.transform(({ checkIn, checkOut, ...party }, context) => {
    const checkInAt = readTypedTime(checkIn, timezone, now - LOOK_BACK);
    if (!checkInAt) return badTime(context, 'checkIn', checkIn);
    const checkOutAt = readTypedEnd(checkOut, timezone, checkInAt) ?? badTime(context, 'checkOut', checkOut);
    return { ...party, checkInAt, checkOutAt };
  });
}

/** The person's other stays around that time, so that a time typed to meet one meets it to the second. */
function neighbours(rows: Rows, staffProfileId: string, near: Instant, exceptId?: string) {
  const from = toInstant(toMs(near) - 12 * HOUR);
  const others = staysSince(rows, staffProfileId, from).filter(({ id }) => id !== exceptId);
  return {
    starts: others.map(({ startAt }) => startAt).sort(),
    ends: others
      .flatMap(({ endAt }) => endAt ?? [])
      .sort()
      .reverse(),
  };
}

const timeFields = z.object({ start: z.string(), end: z.string() });
export type TimesInput = z.input<typeof timeFields>;

export interface TypedTimes {
  startAt: Instant;
  /** Left out unless the end was changed. */
  endAt?: Instant;
}

export function timesShown({ startAt, endAt }: Assignment, timezone: string): TimesInput {
  return { start: formatClock(startAt, timezone), end: endAt ? formatClock(endAt, timezone) : '' };
}

/** A field that still reads as `shown` leaves the stay's time alone, even if another device has changed it. */
export function timesForm(
  rows: Rows,
  stay: Assignment,
  shown: TimesInput,
): z.ZodType<TypedTimes, TimesInput> {
  const { timezone } = storeOf(rows);
  return timeFields.transform(({ start, end }, context) => {
    const { starts, ends } = neighbours(rows, stay.staffProfileId, stay.startAt, stay.id);
    const startAt =
      start === shown.start
        ? stay.startAt
        : readTypedTime(start, timezone, stay.startAt, [stay.startAt, ...ends]);
    if (!startAt) return badTime(context, 'start', start);
    if (compact(end) === shown.end) return { startAt };
    const known = stay.endAt ? [stay.endAt, ...starts] : starts;
    const endAt = readTypedEnd(end, timezone, startAt, known) ?? badTime(context, 'end', end);
    return endAt === stay.endAt ? { startAt } : { startAt, endAt };
  });
}

const missedFields = timeFields.extend({
  staffProfileId: z.string().min(1),
  rateTableId: z.string().nullable(),
});
export type MissedInput = z.input<typeof missedFields>;
export type TypedMissed = Omit<MissedInput, keyof TimesInput> & Required<TypedTimes>;

export function missedStayForm(rows: Rows, session: RoomSession): z.ZodType<TypedMissed, MissedInput> {
  const { timezone } = storeOf(rows);
  return missedFields.transform(({ start, end, ...who }, context) => {
    const { starts, ends } = neighbours(rows, who.staffProfileId, session.checkInAt);
    const startAt = readTypedTime(start, timezone, toMs(session.checkInAt) + LOOK_BACK, ends);
    if (!startAt) return badTime(context, 'start', start);
    const endAt = readTypedEnd(end, timezone, startAt, starts) ?? badTime(context, 'end', end);
    return { ...who, startAt, endAt };
  });
}

export const reasonForm = z.object({ reason: reasonField });

export const overrideForm = reasonForm.extend({
  amount: typedWon(wonField),
});

const USUAL_HEADCOUNT = 2;

/** The fields as they open: for a party, a queue entry, or guests who have just walked in. */
export function partyInput(
  party: Pick<TypedParty, 'handlerMembershipId' | 'headcount'> | undefined,
  checkIn = '',
): PartyInput {
  return {
    handlerMembershipId: party?.handlerMembershipId ?? null,
    headcount: String(party?.headcount ?? USUAL_HEADCOUNT),
    checkIn,
    checkOut: '',
  };
}
