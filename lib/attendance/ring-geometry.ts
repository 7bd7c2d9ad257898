import type { DutyCounts } from './counts';

const tenth = (value: number): number => Math.round(value * 10) / 10;

/** A clockwise arc between two fractions of a turn, counted from twelve o'clock. */
export function arcPath(cx: number, cy: number, radius: number, from: number, to: number): string {
  const point = (turn: number): string => {
    const angle = turn * 2 * Math.PI;
    return `${tenth(cx + radius * Math.sin(angle))} ${tenth(cy - radius * Math.cos(angle))}`;
  };
  // In thirds, since one SVG arc cannot close a circle.
  const steps = [1, 2, 3].map(
    (step) => `A${radius} ${radius} 0 0 1 ${point(from + ((to - from) * step) / 3)}`,
  );
  return `M${point(from)}${steps.join('')}`;
}

export const RING_PARTS = ['inRoom', 'waiting', 'off'] as const;
export type RingPart = (typeof RING_PARTS)[number];

export interface RingSlice {
  part: RingPart;
  from: number;
  to: number;
}

const SLICE_GAP = 0.014;
/** A larger team gets a slice a state, as its people's would be too thin to count. */
const MOST_COUNTABLE = 16;

/** A team's ring as fractions of a turn: a slice a person, those in rooms first. */
export function ringSlices(counts: DutyCounts): RingSlice[] {
  const shares = RING_PARTS.flatMap((part) => {
    if (counts.total > MOST_COUNTABLE) return counts[part] > 0 ? [{ part, people: counts[part] }] : [];
    return Array.from({ length: counts[part] }, () => ({ part, people: 1 }));
  });
  const gap = shares.length > 1 ? SLICE_GAP : 0;
  const perPerson = (1 - gap * shares.length) / counts.total;
  let turn = gap / 2;
  return shares.map(({ part, people }) => {
    const slice = { part, from: turn, to: turn + people * perPerson };
    turn = slice.to + gap;
    return slice;
  });
}
