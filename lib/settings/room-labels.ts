import { ACTIONS, cleanLine, compact } from '@sro/domain';

export const MAX_ROOMS_AT_ONCE = 200;

export type RoomLabels =
  | { ok: true; labels: string[]; existing: string[] }
  | { ok: false; problem: 'empty' | 'backwards' | 'tooMany' | 'badLabel'; part: string };

const SEPARATORS = /[,;、\n\t]/;
const DASHES = '[-~‐‑–—−∼〜]';
/** `1-30`, `A1~A5`, `VIP 1-3`, `1번~10번`: a prefix or suffix may stand on one end or on both. */
const RANGE = new RegExp(`^(\\D*)(\\d{1,9})(\\D*?) ?${DASHES} ?(?:\\1)?(\\d{1,9})(\\D*)$`, 'i');
const labelSchema = ACTIONS.rooms.create.schema.shape.label;

function partsOf(text: string): string[] {
  return text
    .normalize('NFKC')
    .split(SEPARATORS)
    .map(cleanLine)
    .flatMap((part) => {
      const tight = part.replace(new RegExp(` ?(${DASHES}) ?`, 'g'), '$1');
      const words = tight.split(' ');
      return words.every((word) => /^\d/.test(word)) ? words : [part];
    })
    .filter(Boolean);
}

function expand(part: string): string[] | 'backwards' | 'tooMany' {
  const [, prefix, from, firstSuffix, to, suffix] = RANGE.exec(part) ?? [];
  if (!from || !to || (firstSuffix && firstSuffix !== suffix)) return [part];
  const count = Number(to) - Number(from) + 1;
  if (count < 1) return 'backwards';
  if (count > MAX_ROOMS_AT_ONCE) return 'tooMany';
  return Array.from(
    { length: count },
    (_, step) => `${prefix}${String(Number(from) + step).padStart(from.length, '0')}${suffix}`,
  );
}

/** The new rooms that typed text such as "1~30, VIP" names, and those of them that the store has already. */
export function readRoomLabels(text: string, taken: readonly string[]): RoomLabels {
  const wanted = new Map<string, string>();
  for (const part of partsOf(text)) {
    const labels = expand(part);
    if (typeof labels === 'string') return { ok: false, problem: labels, part };
    for (const label of labels) {
      if (!labelSchema.safeParse(label).success) return { ok: false, problem: 'badLabel', part };
      if (!wanted.has(compact(label))) wanted.set(compact(label), label);
    }
    if (wanted.size > MAX_ROOMS_AT_ONCE) return { ok: false, problem: 'tooMany', part };
  }
  if (wanted.size === 0) return { ok: false, problem: 'empty', part: '' };

  const takenKeys = new Set(taken.map(compact));
  const all = [...wanted.values()];
  const isTaken = (label: string) => takenKeys.has(compact(label));
  return { ok: true, labels: all.filter((label) => !isTaken(label)), existing: all.filter(isTaken) };
}
