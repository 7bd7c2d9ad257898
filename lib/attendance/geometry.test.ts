import { formatClock, HOUR, MINUTE } from '@sro/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dutyCounts } from './counts';
import { fitLine, fitTwoLines, textWidth } from './fit-text';
import { axisFor, barsOf, hourMarks, xOf } from './lane-geometry';
import { fittedLayout, stackedLayout, tagBox, type Box, type RailLayout } from './rail-geometry';
import { ringSlices } from './ring-geometry';
import { NARROWEST_TAG, TAG_SHADOW, tagShape } from './tag-geometry';

const RUNS = { seed: 8, numRuns: 200 };
/** What a 1920×1080 window leaves for the rails. */
const WIDE_COUNTER = { width: 1364, height: 848 };
const teamSizes = fc.array(fc.integer({ min: 0, max: 40 }), { minLength: 1, maxLength: 9 });

const isInside = (a: Box, b: Box) =>
  a.x >= b.x && a.y >= b.y && a.x + a.width <= b.x + b.width && a.y + a.height <= b.y + b.height;
const overlap = (a: Box, b: Box) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
const anyOverlap = (boxes: Box[]) =>
  boxes.some((a, index) => boxes.slice(0, index).some((b) => overlap(a, b)));

function expectTidy(layout: RailLayout, sizes: number[], width: number) {
  expect(layout.cards).toHaveLength(sizes.length);
  expect(layout.shape.width).toBeGreaterThanOrEqual(NARROWEST_TAG);
  expect(anyOverlap(layout.cards)).toBe(false);
  layout.cards.forEach((card, team) => {
    const tags = Array.from({ length: sizes[team] }, (_, index) => tagBox(layout, card, index));
    expect(isInside(card, { x: 0, y: 0, width, height: layout.height })).toBe(true);
    expect([card.head, card.rails].every((box) => isInside(box, card))).toBe(true);
    expect(tags.every((tag) => isInside(tag, card.rails))).toBe(true);
    expect(anyOverlap([card.head, ...tags])).toBe(false);
  });
}

test('on a phone nothing overlaps or leaves its card, and four tags fit a rail', () => {
  fc.assert(
    fc.property(teamSizes, fc.integer({ min: 336, max: 875 }), (sizes, width) => {
      const layout = stackedLayout(sizes, width);
      expectTidy(layout, sizes, width);
      expect(layout.cards[0].perRow).toBeGreaterThanOrEqual(4);
    }),
    RUNS,
  );
});

test('on the counter nothing overlaps or leaves its card', () => {
  const frame = [fc.integer({ min: 500, max: 3300 }), fc.integer({ min: 200, max: 1900 })] as const;
  fc.assert(
    fc.property(teamSizes, ...frame, (sizes, width, height) =>
      expectTidy(fittedLayout(sizes, width, height), sizes, width),
    ),
    RUNS,
  );
});

test('80 people fit a 1920×1080 counter, however they are split into teams', () => {
  const cuts = fc.uniqueArray(fc.integer({ min: 1, max: 79 }), { maxLength: 7 });
  fc.assert(
    fc.property(cuts, (points) => {
      const edges = [0, ...points.sort((a, b) => a - b), 80];
      const sizes = edges.slice(1).map((edge, index) => edge - edges[index]);
      const { height } = fittedLayout(sizes, WIDE_COUNTER.width, WIDE_COUNTER.height);
      expect(height).toBeLessThanOrEqual(WIDE_COUNTER.height);
    }),
    { ...RUNS, numRuns: 1000 },
  );
});

test('at every size a tag keeps its name, dial and caption apart', () => {
  const widths = Array.from({ length: 50 }, (_, step) => NARROWEST_TAG + step);
  for (const shape of widths.flatMap((width) => [0, 0.25, 0.5, 0.75, 1].map((air) => tagShape(width, air)))) {
    const twoLines = shape.smallNameSize;
    expect(shape.nameY - twoLines).toBeGreaterThan(shape.eyeletY);
    expect(shape.nameY + twoLines).toBeLessThan(shape.dialY - shape.dialRadius);
    expect(shape.dialY + shape.dialRadius).toBeLessThan(shape.captionY - shape.captionSize / 2);
    expect(shape.captionY + shape.captionSize / 2).toBeLessThan(shape.height - TAG_SHADOW);
    expect(shape.offBottom).toBeGreaterThanOrEqual(44);
  }
});

test('fitted text stays within its width and above its smallest size', () => {
  const name = fc.string({ unit: fc.constantFrom(...'WMil a-김미나😀'), minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(name, fc.integer({ min: 30, max: 100 }), (text, width) => {
      const room = { width, face: 'bold', size: 16, minSize: 11 } as const;
      for (const { lines, size } of [fitLine(text, room), fitTwoLines(text, room)]) {
        expect(size).toBeGreaterThanOrEqual(11);
        for (const line of lines) {
          expect(textWidth(line, size, 'bold')).toBeLessThanOrEqual(width + 1e-9);
          expect(line).not.toMatch(/[\ud800-\udfff]/u);
        }
      }
    }),
    RUNS,
  );
});

test('a long name takes a second line before it is cut', () => {
  const lines = (text: string) => fitTwoLines(text, { width: 68, face: 'bold', size: 16, minSize: 11 }).lines;
  expect(lines('남궁민수')).toEqual(['남궁민수']);
  expect(lines('Alexandria Montgomery')).toEqual(['Alexandria', 'Montgomery']);
  expect(lines('황보아름다운별빛')).toEqual(['황보아름', '다운별빛']);
});

test('a ring is one turn of separate slices, in proportion to the counts', () => {
  const states = fc.array(fc.constantFrom('in_room', 'waiting', 'off'), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(states, (all) => {
      const counts = dutyCounts(all.map((dutyState) => ({ dutyState })));
      const slices = ringSlices(counts);
      const edges = [0, ...slices.flatMap(({ from, to }) => [from, to]), 1 + 1e-9];
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      const drawn = (some: typeof slices) => some.reduce((sum, { from, to }) => sum + to - from, 0);
      const inRooms = drawn(slices.filter(({ part }) => part === 'inRoom'));
      expect(inRooms / drawn(slices)).toBeCloseTo(counts.inRoom / counts.total);
    }),
    RUNS,
  );
});

test('bars keep their order inside the lane, can be seen, and sit where their times are', () => {
  const start = Date.parse('2027-01-08T10:07:31Z');
  const steps = fc.array(fc.tuple(fc.nat(60), fc.nat(120)), { minLength: 1, maxLength: 14 });
  fc.assert(
    fc.property(steps, fc.integer({ min: 200, max: 800 }), (minutes, width) => {
      let now = start;
      const spans = minutes.map(([gap, length], index) => ({
        id: String(index),
        start: (now += gap * MINUTE),
        end: (now += length * MINUTE),
      }));
      const axis = axisFor({ from: start, to: now }, 'Asia/Seoul');
      let edge = 0;
      for (const bar of barsOf(spans, axis, width, now)) {
        expect(bar.x).toBeGreaterThanOrEqual(edge - 1e-9);
        expect(bar.width).toBeGreaterThan(2.99);
        expect(Math.abs(bar.x - xOf(axis, width, bar.start))).toBeLessThanOrEqual(3 * spans.length + 1e-9);
        edge = bar.x + bar.width;
      }
      expect(edge).toBeLessThanOrEqual(width);
    }),
    RUNS,
  );
});

test('the axis holds its extent, with labels on whole hours of the store that stay apart', () => {
  const zone = fc.constantFrom('Asia/Seoul', 'Asia/Kathmandu', 'America/New_York');
  const from = fc.integer({ min: Date.parse('2027-03-13'), max: Date.parse('2027-03-15') });
  fc.assert(
    fc.property(
      zone,
      from,
      fc.nat(40 * HOUR),
      fc.integer({ min: 200, max: 800 }),
      (timezone, at, length, width) => {
        const axis = axisFor({ from: at, to: at + length }, timezone);
        expect(axis.from <= at && axis.to > at + length).toBe(true);
        expect(formatClock(axis.from, timezone)).toMatch(/:[03]0$/);
        const labelled = hourMarks(axis, width, timezone).filter(({ label }) => label !== null);
        expect(labelled.every(({ label }) => label?.endsWith(':00'))).toBe(true);
        labelled.slice(1).forEach(({ x }, index) => expect(x - labelled[index].x).toBeGreaterThan(45));
      },
    ),
    RUNS,
  );
});
