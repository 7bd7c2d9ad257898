import { intent, type Intent } from '@sro/domain';
import type { Engine } from '../sync';
import { newId } from './night';

export const checkOut = (id: string): Intent => intent('assignments', 'check_out', { id });
export const addTeam = (name: string): Intent => intent('teams', 'create', { id: newId(), name });
export const failing = (): [number, object] => [503, { code: 'unavailable', reason: 'Down.' }];

/** Each value that `read` gives in turn, as the engine changes. */
export function watch<T>(engine: Engine, read: () => T): T[] {
  const seen = [read()];
  engine.subscribe(() => seen.at(-1) !== read() && seen.push(read()));
  return seen;
}
