import { matchesName, type Membership } from '@sro/domain';

type Person = Pick<Membership, 'id' | 'displayName'>;

const BEING_TYPED = /(^|\s)[@＠]([^@＠\s]*)$/;
const MOST_OFFERED = 20;

/** Those whose name fits the `@…` that the text ends in. */
export function mentionOffers<P extends Person>(text: string, people: P[]): P[] {
  const typed = BEING_TYPED.exec(text)?.[2];
  if (typed === undefined) return [];
  return people.filter(({ displayName }) => matchesName(displayName, typed)).slice(0, MOST_OFFERED);
}

export function withMention(text: string, { displayName }: Person): string {
  return text.replace(BEING_TYPED, (_, space: string) => `${space}@${displayName} `);
}

/** Whom the text names. After each @ the longest name wins, and of two namesakes the one who was picked. */
export function mentionsIn(text: string, people: Person[], pickedIds: string[]): string[] {
  const fold = (words: string): string => words.normalize('NFKC').toLowerCase();
  const named = fold(text)
    .split('@')
    .slice(1)
    .flatMap((rest) => {
      // A Korean name is followed directly by its particle, as in @미나님; a Latin one ends its word.
      const fits = people.filter(({ displayName }) => {
        const name = fold(displayName);
        return rest.startsWith(name) && !/^[a-z\d]/.test(rest.slice(name.length));
      });
      const longest = Math.max(...fits.map(({ displayName }) => displayName.length));
      const namesakes = fits.filter(({ displayName }) => displayName.length === longest).map(({ id }) => id);
      const picked = namesakes.filter((id) => pickedIds.includes(id));
      return picked.length > 0 ? picked : namesakes;
    });
  return [...new Set(named)];
}
