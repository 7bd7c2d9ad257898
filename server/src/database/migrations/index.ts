import type { Migration } from 'kysely';
import * as accounts from './001-accounts';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
};
