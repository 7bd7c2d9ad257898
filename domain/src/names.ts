import { convertHangulToQwerty, getChoseong } from 'es-hangul';
import { cleanLine, compact } from './fields';

/** Whether the query occurs in the name. A lone consonant stands for any syllable that begins with it. */
export function matchesName(name: string, query: string): boolean {
  const letters = [...compact(name)];
  const wanted = [...compact(query)];
  const matchesAt = (start: number): boolean =>
    wanted.every((want, offset) => {
      const letter = letters[start + offset];
      return letter !== undefined && (letter === want || compact(getChoseong(letter)) === want);
    });
  return wanted.length === 0 || letters.some((_, start) => matchesAt(start));
}

/** The keys that type the text on a Korean keyboard, whichever script it is set to: 미나 is `alsk`. */
export function keystrokesOf(text: string): string {
  return compact(convertHangulToQwerty(cleanLine(text)));
}

export function sameName(a: string, b: string): boolean {
  return compact(a) === compact(b);
}

const collator = new Intl.Collator('ko', { numeric: true });

/** Alphabetical, with room 2 before room 10. */
export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}
