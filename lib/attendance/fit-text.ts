/** SVG text neither wraps nor shortens itself, so the drawing works both out from letter widths. */

export type Face = 'regular' | 'bold' | 'serif';

const FACE_WIDTHS: Record<Face, number> = { regular: 0.93, bold: 1, serif: 1.2 };

/** Widths in ems of Source Sans 3 Bold, by kind of letter. */
const LATIN_WIDTHS: [RegExp, number][] = [
  [/ /, 0.22],
  [/[ijlI.,:;'!|]/, 0.3],
  [/[frt()\-/]/, 0.39],
  [/[mwMW@%&]/, 0.85],
  [/[aceksvxyzEFJLSTVYZ\d]/, 0.53],
  [/[A-Z\u00c0-\u00de]/, 0.67],
  [/[\u0021-\u024f]/, 0.58],
];

function letterWidth(letter: string, face: Face): number {
  const latin = LATIN_WIDTHS.find(([kind]) => kind.test(letter));
  if (latin) return latin[1] * FACE_WIDTHS[face];
  // Hangul and other scripts come from the system's font, and emoji are wider still.
  return letter.length > 1 || /[\u2600-\u27bf]/.test(letter) ? 1.3 : 1;
}

export function textWidth(text: string, size: number, face: Face): number {
  return [...text].reduce((sum, letter) => sum + letterWidth(letter, face), 0) * size;
}

export interface Room {
  width: number;
  face: Face;
  size: number;
  /** Text shrinks to this before it is cut. */
  minSize: number;
}

export interface Fitted {
  lines: string[];
  size: number;
}

function longestStart(text: string, width: number, size: number, face: Face): string {
  let start = '';
  let used = 0;
  for (const letter of text) {
    used += letterWidth(letter, face) * size;
    if (used > width) break;
    start += letter;
  }
  return start;
}

function shorten(text: string, { width, minSize, face }: Room): string {
  if (textWidth(text, minSize, face) <= width) return text;
  return `${longestStart(text, width - textWidth('…', minSize, face), minSize, face).trimEnd()}…`;
}

/** One line: smaller if it must be, and then cut with an ellipsis. */
export function fitLine(text: string, room: Room): Fitted {
  const size = Math.min(room.size, Math.floor((room.width / textWidth(text, 1, room.face)) * 2) / 2);
  return size >= room.minSize
    ? { lines: [text], size }
    : { lines: [shorten(text, room)], size: room.minSize };
}

/** As `fitLine`, but what would be cut goes on a second line, from a space or hyphen if there is one. */
export function fitTwoLines(text: string, room: Room): Fitted {
  const single = fitLine(text, room);
  if (single.lines[0] === text) return single;
  const most = longestStart(text, room.width, room.minSize, room.face);
  const gap = Math.max(text.lastIndexOf(' ', most.length), most.lastIndexOf('-') + 1);
  const half = [...text].slice(0, Math.ceil([...text].length / 2)).join('');
  const cut = gap > 0 ? gap : Math.min(most.length, half.length);
  return { lines: [text.slice(0, cut), shorten(text.slice(cut).trim(), room)], size: room.minSize };
}
