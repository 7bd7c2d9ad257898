import { compact, MAX_WON } from './fields';
import type { Assignment, Terms } from './tables';
import { minutesBetween } from './time';

const WARNING_MINUTES = 5;

export function termsOf({ blockMinutes, pricePerBlock, graceMinutes, minimumBlocks }: Terms): Terms {
  return { blockMinutes, pricePerBlock, graceMinutes, minimumBlocks };
}

export function blocksFor(minutes: number, terms: Terms): number {
  if (minutes <= terms.graceMinutes) return 0;
  return Math.max(terms.minimumBlocks, Math.ceil(minutes / terms.blockMinutes));
}

export function priceFor(minutes: number, terms: Terms): number {
  return blocksFor(minutes, terms) * terms.pricePerBlock;
}

export interface Bill {
  minutes: number;
  blocks: number;
  /** What the rate gives. */
  computed: number;
  /** What counts in every total: the override, else the computed amount. */
  amount: number;
}

/** A stay's bill at `now` (epoch ms). A void stay has no minutes and no amount. */
export function billOf(stay: Assignment, now: number): Bill {
  if (stay.voidReason !== null) return { minutes: 0, blocks: 0, computed: 0, amount: 0 };
  const minutes = minutesBetween(stay.startAt, stay.endAt ?? now);
  const computed = priceFor(minutes, stay);
  return { minutes, blocks: blocksFor(minutes, stay), computed, amount: stay.overrideAmount ?? computed };
}

export function totalOf(stays: readonly Assignment[], now: number): number {
  return stays.reduce((sum, stay) => sum + billOf(stay, now).amount, 0);
}

export interface BlockProgress {
  /** How much of the time already charged for has passed, 0 to 1. */
  fraction: number;
  /** Minutes until the amount next rises. */
  minutesLeft: number;
  /** In a charged block's last five minutes. */
  warning: boolean;
}

export function blockProgress(minutes: number, terms: Terms): BlockProgress {
  const inGrace = minutes <= terms.graceMinutes;
  const firstBlocks = blocksFor(terms.graceMinutes + 1, terms);
  const blocks = inGrace ? firstBlocks : blocksFor(minutes, terms);
  const end = blocks * terms.blockMinutes;
  const start = blocks === firstBlocks ? 0 : end - terms.blockMinutes;
  const minutesLeft = (inGrace ? terms.graceMinutes : end) + 1 - minutes;
  return {
    fraction: (minutes - start) / (end - start),
    minutesLeft,
    warning: !inGrace && minutesLeft <= WARNING_MINUTES,
  };
}

export function formatWon(amount: number): string {
  const digits = String(Math.abs(amount)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '−' : ''}₩${digits}`;
}

// A Korean keyboard's ₩ key types a backslash on Windows.
const TYPED_WON = /^(?:₩|\\|krw)?(\d+|\d{1,3}(?:,\d{3})+)(만)?(?:원|won|krw)?$/;

/** Whole won from `120,000`, `₩120000`, `120000원` or `12만`; null for anything else, decimals included. */
export function readTypedWon(text: string): number | null {
  const [, digits, tenThousands] = TYPED_WON.exec(compact(text)) ?? [];
  if (digits === undefined) return null;
  const amount = Number(digits.replace(/,/g, '')) * (tenThousands ? 10_000 : 1);
  return amount <= MAX_WON ? amount : null;
}
