import {
  compact,
  keystrokesOf,
  matchesName,
  sameName,
  type Room,
  type Rows,
  type StaffProfile,
} from '@sro/domain';
import type { Waiter, WaitingTeam } from './waiting';

const ROOM_WORDS = /^(?:room|룸|#)|(?:번방|번룸|번|호실|호|방|룸)$/g;

/** The room that the text names: `3`, `3번`, or `VIP` typed with the keyboard still set to Korean. */
export function roomNamed(rows: Rows, text: string): Room | undefined {
  if (compact(text) === '') return undefined;
  const rooms = rows.all('rooms').filter((room) => !room.archived);
  const bare = (label: string): string => compact(label).replace(ROOM_WORDS, '');
  const [wanted, keys] = [bare(text), keystrokesOf(text)];
  return (
    rooms.find(({ label }) => sameName(label, text)) ??
    rooms.find(({ label }) => wanted !== '' && bare(label) === wanted) ??
    rooms.find(({ label }) => keystrokesOf(label) === keys)
  );
}

/**
 * The teams with only the people whom the text finds. Where it finds nobody, the same keys are tried in
 * the other script, which also covers a half-typed syllable: 민 on the way to 미나.
 */
export function searchTeams(teams: WaitingTeam[], text: string): WaitingTeam[] {
  if (compact(text) === '') return teams;
  const keep = (matches: (name: string) => boolean): WaitingTeam[] =>
    teams
      .map((team) => ({ ...team, people: team.people.filter(({ name }) => matches(name)) }))
      .filter(({ people }) => people.length > 0);
  const found = keep((name) => matchesName(name, text));
  const keys = keystrokesOf(text);
  return found.length > 0 ? found : keep((name) => keystrokesOf(name).includes(keys));
}

export type Typed =
  | { kind: 'nothing' }
  | { kind: 'person'; person: Waiter }
  | { kind: 'room'; room: Room }
  | { kind: 'absent'; person: StaffProfile }
  | { kind: 'unknown' };

interface Typing {
  text: string;
  /** The waiting people whom the text finds, as they are listed. */
  found: Waiter[];
  /** How far the arrow keys have moved from the best match. */
  steps: number;
  somebodyPicked: boolean;
}

/** What Enter would act on. A whole name never gives way to a longer one that merely contains it. */
export function readTyping(rows: Rows, { text, found, steps, somebodyPicked }: Typing): Typed {
  if (compact(text) === '') return { kind: 'nothing' };
  const exact = found.findIndex(({ name }) => sameName(name, text));
  if (steps === 0) {
    const room = exact < 0 || somebodyPicked ? roomNamed(rows, text) : undefined;
    if (room) return { kind: 'room', room };
  }
  const others = rows
    .all('staff_profiles')
    .filter((other) => !other.archived && other.dutyState !== 'waiting');
  const namesake = others.find(({ displayName }) => sameName(displayName, text));
  if (namesake && exact < 0 && steps === 0) return { kind: 'absent', person: namesake };
  const starting = found.findIndex(({ name }) => compact(name).startsWith(compact(text)));
  const best = exact >= 0 ? exact : Math.max(starting, 0);
  const person = found.at((best + steps) % found.length);
  if (person) return { kind: 'person', person };
  const absent = others.find(({ displayName }) => matchesName(displayName, text));
  return absent ? { kind: 'absent', person: absent } : { kind: 'unknown' };
}
