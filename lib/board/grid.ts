/** `touch` has thumb-sized chips. With a mouse, `roomy` gives way to `dense` where that saves scrolling. */
export type Density = 'touch' | 'roomy' | 'dense';

interface Metrics {
  minWidth: number;
  gap: number;
  /** A card's height without its chips. */
  frame: number;
  /** A chip's least and greatest height, and the space below it. */
  chip: number;
  tallChip: number;
  chipGap: number;
  /** How many people a card should hold before it has to grow. */
  people: number;
}

export const METRICS: Record<Density, Metrics> = {
  touch: { minWidth: 158, gap: 10, frame: 100, chip: 44, tallChip: 44, chipGap: 4, people: 1 },
  roomy: { minWidth: 240, gap: 14, frame: 100, chip: 36, tallChip: 44, chipGap: 4, people: 3 },
  dense: { minWidth: 212, gap: 10, frame: 60, chip: 26, tallChip: 34, chipGap: 2, people: 4 },
};

const MAX_WIDTH = 400;
const MAX_HEIGHT = 280;
const SCROLLING_PEOPLE = 3;

export interface Area {
  width: number;
  height: number;
}

export interface Grid {
  density: Density;
  columns: number;
}

function cardHeight(density: Density, people: number): number {
  const { frame, chip, chipGap } = METRICS[density];
  return frame + people * (chip + chipGap);
}

/** Chips grow into the space that a card of this height has to spare. */
export function chipHeightFor(density: Density, height: number, people: number): number {
  const { frame, chip, tallChip, chipGap } = METRICS[density];
  return Math.max(chip, Math.min(tallChip, Math.floor((height - frame) / people) - chipGap));
}

function mostColumns(density: Density, width: number): number {
  const { minWidth, gap } = METRICS[density];
  return Math.max(1, Math.floor((width + gap) / (minWidth + gap)));
}

/** The largest cards with which every room fits. It ignores who is inside, so rooms keep their places. */
export function gridFor(rooms: number, { width, height }: Area, hasMouse: boolean): Grid {
  if (!hasMouse) return { density: 'touch', columns: mostColumns('touch', width) };
  for (const density of ['roomy', 'dense'] as const) {
    const { gap, people } = METRICS[density];
    for (let columns = Math.ceil(width / MAX_WIDTH); columns <= mostColumns(density, width); columns++) {
      const lines = Math.ceil(rooms / columns);
      if (lines * (cardHeight(density, people) + gap) - gap <= height) return { density, columns };
    }
  }
  return { density: 'dense', columns: mostColumns('dense', width) };
}

/**
 * The height that lines of cards share. `crowdOf` gives the most people in a room of a line: a crowded
 * line is taller, and takes its space from the others before anything has to scroll.
 */
export function lineHeightFor(
  density: Density,
  lines: number,
  height: number,
  crowdOf: (line: number) => number,
): number {
  const { gap, people } = METRICS[density];
  if (density === 'touch') return cardHeight(density, people);
  const scrolling = cardHeight(density, SCROLLING_PEOPLE);
  let left = height - gap * (lines - 1);
  if (left < lines * scrolling) return scrolling;
  const needs = Array.from({ length: lines }, (_, line) => cardHeight(density, crowdOf(line))).sort(
    (a, b) => b - a,
  );
  for (const [index, need] of needs.entries()) {
    const share = Math.floor(left / (lines - index));
    if (need <= share) return Math.max(scrolling, Math.min(share, MAX_HEIGHT));
    left -= need;
  }
  return scrolling;
}

export function inLines<T>(items: readonly T[], columns: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, line) =>
    items.slice(line * columns, (line + 1) * columns),
  );
}
