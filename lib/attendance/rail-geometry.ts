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
const PHONE_AIR = 0.25;
const MOST_ABREAST = 6;
/** A long scroll is easier to follow with a team to a line. */
const MOST_TO_PACK = 120;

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
  let shape = tagShape(WIDEST_TAG, PHONE_AIR);
  while (railWidth(perRow, shape) > inner && shape.width > NARROWEST_TAG)
    shape = tagShape(shape.width - 1, PHONE_AIR);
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

/** Teams that stand side by side, and the number of rails in the deepest of them. */
interface Shelf {
  teams: { people: number; width: number }[];
  rows: number;
}

const shelfHeight = (rows: number, shape: TagShape): number =>
  rows * rowPitchOf(shape) - ROW_GAP + 2 * PADDING;
const heightOf = (shelves: Shelf[], shape: TagShape): number =>
  shelves.reduce((total, { rows }) => total + shelfHeight(rows, shape) + CARD_GAP, -CARD_GAP);
const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

/** The shallowest shelf that holds these teams, or null if they cannot stand side by side. */
function shelfOf(teamSizes: readonly number[], width: number, shape: TagShape): Shelf | null {
  const room = width - (teamSizes.length - 1) * CARD_GAP;
  const needsAt = (rows: number): number[] =>
    teamSizes.map(
      (people) => sideHead(shape) + 2 * PADDING + railWidth(Math.max(1, Math.ceil(people / rows)), shape),
    );
  if (teamSizes.length > 1 && sum(needsAt(Infinity)) > room) return null;
  let rows = rowsFor(sum(teamSizes), tagsAlong(room, shape));
  while (sum(needsAt(rows)) > room && rows < Math.max(...teamSizes)) rows++;

  const needs = needsAt(rows);
  const even = room / needs.length;
  const extra = (room - sum(needs)) / needs.length;
  const widths = needs.map((need) => Math.floor(Math.max(...needs) <= even ? even : need + extra));
  return { rows, teams: teamSizes.map((people, index) => ({ people, width: widths[index] ?? 0 })) };
}

/** The lowest way to break the teams, in order, into shelves of at most `abreast`. */
function shelve(teamSizes: readonly number[], width: number, shape: TagShape, abreast: number): Shelf[] {
  const lowest: Shelf[][] = [[]];
  for (let end = 1; end <= teamSizes.length; end++) {
    const ways = lowest.slice(-abreast).flatMap((before, index, starts) => {
      const shelf = shelfOf(teamSizes.slice(end - starts.length + index, end), width, shape);
      return shelf ? [[...before, shelf]] : [];
    });
    lowest.push(ways.reduce((best, way) => (heightOf(way, shape) <= heightOf(best, shape) ? way : best)));
  }
  return lowest.at(-1) ?? [];
}

function place(shelves: Shelf[], tight: TagShape, width: number, height: number): RailLayout {
  const airy = [1, 0.75, 0.5, 0.25].map((air) => tagShape(tight.width, air));
  const shape = airy.find((each) => heightOf(shelves, each) <= height) ?? tight;
  const rowPitch = rowPitchOf(shape);
  const spare = Math.max(0, height - heightOf(shelves, shape));
  const stretch = Math.min(1.5 * shape.width, Math.floor(spare / shelves.length));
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
 * The counter's layout: the largest tags at which everyone fits the frame, with a team to a line unless
 * that makes them much smaller. It follows from team sizes alone, so it holds still all night.
 */
export function fittedLayout(teamSizes: readonly number[], width: number, height: number): RailLayout {
  function largest(abreast: number): RailLayout | null {
    for (let tagWidth = WIDEST_TAG; tagWidth >= NARROWEST_TAG; tagWidth -= 2) {
      const shape = tagShape(tagWidth);
      const shelves = shelve(teamSizes, width, shape, abreast);
      if (heightOf(shelves, shape) <= height) return place(shelves, shape, width, height);
    }
    return null;
  }
  const [inLines, packed] = [largest(1), largest(MOST_ABREAST)];
  if (packed) {
    const enough = Math.min(USUAL_TAG, packed.shape.width * 0.88);
    return inLines && inLines.shape.width >= enough ? inLines : packed;
  }
  const shape = tagShape(SCROLLING_TAG);
  const abreast = sum(teamSizes) <= MOST_TO_PACK ? MOST_ABREAST : 1;
  return place(shelve(teamSizes, width, shape, abreast), shape, width, height);
}
