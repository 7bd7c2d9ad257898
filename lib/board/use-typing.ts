import { openStayOf, refusal, roomLabelOf, type Rows } from '@sro/domain';
import { useRef, useState } from 'react';
import { t } from '@/lib/i18n';
import { refusalText, useRows, useStore } from '@/lib/store';
import { useDesk } from './desk';
import { distinctName, namesOf } from './people';
import { readTyping, searchTeams, type Typed } from './typing';
import type { WaitingTeam } from './waiting';

const ARROWS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

function newsOf(rows: Rows, typed: Typed, text: string, picked: string[]): string | undefined {
  switch (typed.kind) {
    case 'nothing':
      return undefined;
    case 'person':
      return t('board.waiting.enterPicks', { name: distinctName(rows, typed.person.id) });
    case 'room':
      return t(picked.length > 0 ? 'board.waiting.enterPlaces' : 'board.waiting.enterOpens', {
        names: namesOf(rows, picked),
        room: typed.room.label,
      });
    case 'absent': {
      const stay = openStayOf(rows, typed.person.id);
      const where = { name: typed.person.displayName, room: roomLabelOf(rows, stay?.sessionId) };
      return refusalText(refusal(stay ? 'already_in_room' : 'not_on_duty', where));
    }
    case 'unknown':
      return t('board.waiting.unknown', { text });
  }
}

export interface Typing {
  text: string;
  type(text: string): void;
  press(key: string): void;
  /** Picks the name, or goes to the room, that the text stands for. Tells whether there was one. */
  enter(): boolean;
  teams: WaitingTeam[];
  nextId: string | undefined;
  /** What Enter would do, or why it would do nothing. */
  news: string | undefined;
}

/** The drawer's search field: a name, Enter, a room, Enter. */
export function useTyping(waiting: WaitingTeam[]): Typing {
  const desk = useDesk();
  const { rows } = useStore();
  const [input, setInput] = useState({ text: '', steps: 0 });
  // Enter can follow the last key before React has drawn it.
  const latest = useRef(input);

  const read = (held: Rows, { text, steps }: typeof input): Typed =>
    readTyping(held, {
      text,
      steps,
      found: searchTeams(waiting, text).flatMap(({ people }) => people),
      somebodyPicked: desk.picks.get().staffProfileIds.length > 0,
    });
  const { nextId, news, isRoom } = useRows((held) => {
    const typed = read(held, input);
    return {
      nextId: typed.kind === 'person' ? typed.person.id : undefined,
      news: newsOf(held, typed, input.text, desk.picks.get().staffProfileIds),
      isRoom: typed.kind === 'room',
    };
  });

  const change = (text: string, steps = 0): void => {
    if (text === latest.current.text && steps === latest.current.steps) return;
    latest.current = { text, steps };
    setInput(latest.current);
  };
  const press = (key: string): void => {
    const { text, steps } = latest.current;
    if (key === 'Escape' && text === '') desk.clear();
    else if (key === 'Escape') change('');
    else if (ARROWS[key] && text !== '') change(text, steps + ARROWS[key]);
  };
  const enter = (): boolean => {
    const typed = read(rows(), latest.current);
    if (typed.kind === 'room') desk.tapRoom(typed.room.id);
    else if (typed.kind === 'person' && desk.canWrite) desk.pick(typed.person.id);
    else return false;
    change('');
    return true;
  };

  const teams = isRoom ? waiting : searchTeams(waiting, input.text);
  return { text: input.text, type: (text) => change(text), press, enter, teams, nextId, news };
}
