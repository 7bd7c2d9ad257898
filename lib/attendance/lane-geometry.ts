import { formatClock, HOUR, MINUTE } from '@sro/domain';
import type { Span } from './night';

/** From and to a half hour of the store's clock, in epoch ms. */
export interface Axis {
  from: number;
  to: number;
}

const SHORTEST_AXIS = 3 * HOUR;
/** Kept after the last instant, so that the line for now never sits on the edge. */
const LEAD = 10 * MINUTE;
const LABEL_WIDTH = 46;
const THINNEST_BAR = 3;

const HALF_HOUR = HOUR / 2;

/** The last time that the store's clock stood at a multiple of `step`, which is an hour at most. */
function floorTo(step: number, at: number, timezone: string): number {
  const pastTheHour = Number(formatClock(at, timezone).slice(3)) * MINUTE + (at % MINUTE);
  return at - (pastTheHour % step);
}

/** It grows by half hours, so the lanes keep their scale from one minute to the next. */
export function axisFor(extent: Axis, timezone: string): Axis {
  const from = floorTo(HALF_HOUR, extent.from, timezone);
  return {
    from,
    to: Math.max(from + SHORTEST_AXIS, floorTo(HALF_HOUR, extent.to + LEAD, timezone) + HALF_HOUR),
  };
}

export function xOf(axis: Axis, width: number, at: number): number {
  const share = Math.min(1, Math.max(0, (at - axis.from) / (axis.to - axis.from)));
  return Math.round(share * width * 10) / 10;
}

export interface HourMark {
  x: number;
  /** Null where a label would run into its neighbour. */
  label: string | null;
}

export function hourMarks(axis: Axis, width: number, timezone: string): HourMark[] {
  const first = floorTo(HOUR, axis.from + HALF_HOUR, timezone);
  const hours = Math.floor((axis.to - first) / HOUR);
  const every = Math.ceil((LABEL_WIDTH * (axis.to - axis.from)) / HOUR / width);
  return Array.from({ length: hours + 1 }, (_, hour) => {
    const at = first + hour * HOUR;
    return { x: xOf(axis, width, at), label: hour % every === 0 ? formatClock(at, timezone) : null };
  });
}

export interface Bar {
  x: number;
  width: number;
}

/**
 * Bars for spans that follow one another, open ones ending at `now`. However short, each is wide enough
 * to see; it takes that width from the bars before it, so that a running one never passes the line for now.
 */
export function barsOf<S extends Span>(
  spans: readonly S[],
  axis: Axis,
  width: number,
  now: number,
): (S & Bar)[] {
  const thinnest = Math.min(THINNEST_BAR, width / Math.max(1, spans.length));
  const bars: (S & Bar)[] = [];
  let limit = width;
  for (const [index, span] of [...spans.entries()].reverse()) {
    const right = Math.min(limit, Math.max(xOf(axis, width, span.end ?? now), (index + 1) * thinnest));
    limit = Math.max(index * thinnest, Math.min(xOf(axis, width, span.start), right - thinnest));
    bars.unshift({ ...span, x: limit, width: right - limit });
  }
  return bars;
}
