/** The `beforeId` that puts a party at `place` in the line; undefined when it is there already. */
export function anchorFor(line: readonly string[], id: string, place: number): string | null | undefined {
  const wanted = Math.max(0, Math.min(line.length - 1, place));
  if (line[wanted] === id) return undefined;
  return line.filter((other) => other !== id)[wanted] ?? null;
}

/** The place of the row that lies under `y`, given where each row begins. */
export function placeAt(tops: readonly number[], y: number): number {
  return Math.max(0, tops.filter((top) => top <= y).length - 1);
}
