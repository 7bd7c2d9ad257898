import {
  billOf,
  blockProgress,
  formatClock,
  formatWon,
  MINUTE,
  minutesBetween,
  priceFor,
  storeOf,
  toMs,
  type Rows,
  type Assignment,
  type Span,
  type Terms,
} from '@sro/domain';
import { t } from '@/lib/i18n';
import { partyOf } from './cards';

/** The sum behind a stay's computed amount: "61 min, 3 blocks × ₩50,000". */
export function sumText(stay: Assignment, now: number): string {
  const { minutes, blocks } = billOf({ ...stay, voidReason: null }, now);
  if (blocks === 0) return t('board.sum.grace', { minutes, grace: stay.graceMinutes });
  const key = blocks > Math.ceil(minutes / stay.blockMinutes) ? 'board.sum.minimum' : 'board.sum.blocks';
  return t(key, { minutes, count: blocks, price: formatWon(stay.pricePerBlock) });
}

export interface MoveEffect {
  minutes: number;
  amount: number;
  /** A time ahead at which to compare: the rest of the block already charged, or else one block. */
  ahead: number;
  moved: number;
  stayed: number;
}

/** What a move now would do: it closes this stay, and the new one starts its blocks from nothing. */
export function moveEffect(stay: Assignment, now: number): MoveEffect {
  const { minutes, amount } = billOf(stay, now);
  const rest = blockProgress(minutes, stay).minutesLeft - 1;
  const ahead = rest > stay.graceMinutes ? rest : stay.blockMinutes;
  return {
    minutes,
    amount,
    ahead,
    moved: amount + priceFor(ahead, stay),
    stayed: stay.overrideAmount ?? priceFor(minutes + ahead, stay),
  };
}

/** "since 22:30" or "22:30–23:10". */
export function spanText({ startAt, endAt }: Span, timezone: string): string {
  const time = formatClock(startAt, timezone);
  return endAt ? `${time}–${formatClock(endAt, timezone)}` : t('board.stay.since', { time });
}

/** What the rate gives for a span: "40 min · ₩100,000". Null for a span that cannot be. */
export function chargeText(stay: Span & Terms, now: number): string | null {
  const end = stay.endAt === null ? now : toMs(stay.endAt);
  if (toMs(stay.startAt) > end + (stay.endAt === null ? MINUTE : 0) || end > now + MINUTE) return null;
  const minutes = minutesBetween(stay.startAt, Math.min(end, now));
  return `${t('common.minutes', { count: minutes })} · ${formatWon(priceFor(minutes, stay))}`;
}

/** "Kim · 4 guests · since 21:35", where the viewer may read the party. */
export function partyText(rows: Rows, sessionId: string | undefined): string | undefined {
  const session = rows.get('room_sessions', sessionId);
  const party = partyOf(rows, session);
  if (!session || !party) return undefined;
  return [
    party.handler ?? t('board.noHandler'),
    t('board.guests', { count: party.headcount }),
    spanText({ startAt: session.checkInAt, endAt: session.checkOutAt }, storeOf(rows).timezone),
  ].join(' · ');
}
