import type { Migration } from 'kysely';
import * as accounts from './001-accounts';
import * as storeRows from './002-store-rows';
import * as deviceSightings from './003-device-sightings';
import * as chat from './004-chat';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-store-rows': storeRows,
  '003-device-sightings': deviceSightings,
  '004-chat': chat,
};
