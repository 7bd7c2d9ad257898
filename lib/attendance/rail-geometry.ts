import { NARROWEST_TAG, tagShape, type TagShape } from './tag-geometry';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RailCard extends Box {
  /** The team's name and ring: beside the rails on the counter, above them on a phone. */
  head: Box;
  /** Where the rails hang. */
  rails: Box;
  perRow: number;
  rows: number;
}

export interface RailLayout {
  shape: TagShape;
  rowPitch: number;
  cards: RailCard[];
  height: number;
}

const CARD_GAP = 12;
const PADDING = 12;
const ROW_GAP = 5;
/** How far a rail reaches past its first and last tag. */
const OVERHANG = 5;
const TOP_HEAD = 64;
const USUAL_TAG = 76;
const WIDEST_TAG = 104;
/** When nothing fits, the board scrolls, and its tags need not be the smallest. */
const SCROLLING_TAG = 68;
const DEEPEST_SHELF = 8;

const rowPitchOf = (shape: TagShape): number => shape.height + ROW_GAP;
const rowsFor = (people: number, perRow: number): number => Math.max(1, Math.ceil(people / perRow));
const sideHead = (shape: TagShape): number => Math.round(shape.width * 1.6);
const railWidth = (tags: number, shape: TagShape): number =>
  (tags - 1) * shape.pitch + shape.width + 2 * OVERHANG;
const tagsAlong = (width: number, shape: TagShape): number =>
  Math.max(1, Math.floor((width - railWidth(1, shape)) / shape.pitch) + 1);

/** The box of a card's nth tag. */
export function tagBox({ shape, rowPitch }: RailLayout, card: RailCard, index: number): Box {
  return {
    x: card.rails.x + OVERHANG + (index % card.perRow) * shape.pitch,
    y: card.rails.y + Math.floor(index / card.perRow) * rowPitch,
    width: shape.width,
    height: shape.height,
  };
}

/** A phone's layout: one card under another, with tags sized to fill the width. */
export function stackedLayout(teamSizes: readonly number[], width: number): RailLayout {
  const inner = width - 2 * PADDING;
  const perRow = tagsAlong(inner, tagShape(SCROLLING_TAG));
  let shape = tagShape(WIDEST_TAG);
  while (railWidth(perRow, shape) > inner && shape.width > NARROWEST_TAG) shape = tagShape(shape.width - 1);
  const rowPitch = rowPitchOf(shape);
  const along = railWidth(perRow, shape);

  let y = 0;
  const cards = teamSizes.map((people): RailCard => {
    const rows = rowsFor(people, perRow);
    const head = { x: PADDING + OVERHANG, y: y + PADDING, width: inner - 2 * OVERHANG, height: TOP_HEAD };
    const rails = {
      x: Math.floor((width - along) / 2),
      y: head.y + TOP_HEAD + ROW_GAP,
      width: along,
      height: rows * rowPitch - ROW_GAP,
    };
    const card = { x: 0, y, width, height: rails.y + rails.height + PADDING - y, head, rails, perRow, rows };
    y += card.height + CARD_GAP;
    return card;
  });
  return { shape, rowPitch, cards, height: Math.max(0, y - CARD_GAP) };
}

interface Shelf {
  teams: { people: number; width: number }[];
  rows: number;
}

/**
 * Teams in order, side by side where they fit with `depth` rails each. With a depth of 0 every team
 * has the whole width.
 */
function shelve(teamSizes: readonly number[], width: number, shape: TagShape, depth: number): Shelf[] {
  const frame = sideHead(shape) + 2 * PADDING;
  const groups: Shelf['teams'][] = [];
  let spare = 0;
  for (const people of teamSizes) {
    const tags = Math.max(2, Math.ceil(people / Math.max(1, depth)));
    const need = depth === 0 ? width : Math.min(width, frame + railWidth(tags, shape));
    if (need + CARD_GAP > spare) {
      groups.push([]);
      spare = width + CARD_GAP;
    }
    groups.at(-1)?.push({ people, width: need });
    spare -= need + CARD_GAP;
  }
  return groups.map((group) => {
    const room = width - (group.length - 1) * CARD_GAP;
    const needed = group.reduce((sum, team) => sum + team.width, 0);
    const even = group.every((team) => team.width <= room / group.length);
    const teams = group.map(({ people, width: need }) => ({
      people,
      width: Math.floor(even ? room / group.length : need + (room - needed) / group.length),
    }));
    const rows = teams.map((team) => rowsFor(team.people, tagsAlong(team.width - frame, shape)));
    return { teams, rows: Math.max(...rows) };
  });
}

const shelfHeight = (rows: number, shape: TagShape): number =>
  rows * rowPitchOf(shape) - ROW_GAP + 2 * PADDING;
const heightOf = (shelves: Shelf[], shape: TagShape): number =>
  shelves.reduce((sum, { rows }) => sum + shelfHeight(rows, shape) + CARD_GAP, -CARD_GAP);

function place(shelves: Shelf[], shape: TagShape, width: number, height: number): RailLayout {
  const rowPitch = rowPitchOf(shape);
  const spare = Math.max(0, height - heightOf(shelves, shape));
  const stretch = Math.min(shape.width, Math.floor(spare / shelves.length));
  const cards: RailCard[] = [];
  let y = 0;
  for (const shelf of shelves) {
    const tall = shelfHeight(shelf.rows, shape) + stretch;
    let x = 0;
    for (const team of shelf.teams) {
      const wide = team === shelf.teams.at(-1) ? width - x : team.width;
      const head = { x: x + PADDING, y: y + PADDING, width: sideHead(shape), height: tall - 2 * PADDING };
      const along = wide - head.width - 2 * PADDING;
      const perRow = tagsAlong(along, shape);
      const rows = rowsFor(team.people, perRow);
      const rails = {
        x: head.x + head.width,
        y: head.y + Math.floor(stretch / 2),
        width: along,
        height: rows * rowPitch - ROW_GAP,
      };
      cards.push({ x, y, width: wide, height: tall, head, rails, perRow, rows });
      x += wide + CARD_GAP;
    }
    y += tall + CARD_GAP;
  }
  return { shape, rowPitch, cards, height: Math.max(0, y - CARD_GAP) };
}

/**
 * The counter's layout: the largest tags at which everyone fits the frame, with a team to a line where
 * that leaves the tags their usual size. It follows from team sizes alone, so it holds still all night.
 */
export function fittedLayout(teamSizes: readonly number[], width: number, height: number): RailLayout {
  const arrangements = (shape: TagShape, deepest: number): Shelf[][] =>
    Array.from({ length: deepest + 1 }, (_, depth) => shelve(teamSizes, width, shape, depth));

  for (const [narrowest, deepest] of [
    [USUAL_TAG, 0],
    [NARROWEST_TAG, DEEPEST_SHELF],
  ] as const) {
    for (let tagWidth = WIDEST_TAG; tagWidth >= narrowest; tagWidth -= 2) {
      const shape = tagShape(tagWidth);
      const fitting = arrangements(shape, deepest).find((shelves) => heightOf(shelves, shape) <= height);
      if (fitting) return place(fitting, shape, width, height);
    }
  }
  const shape = tagShape(SCROLLING_TAG);
  const [shortest = []] = arrangements(shape, DEEPEST_SHELF).sort(
    (a, b) => heightOf(a, shape) - heightOf(b, shape),
  );
  return place(shortest, shape, width, height);
}
