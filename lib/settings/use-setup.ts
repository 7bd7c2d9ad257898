import {
  compareNames,
  mayDo,
  roomOrder,
  type Membership,
  type RateTable,
  type Room,
  type Store,
  type Team,
} from '@sro/domain';
import { useRows, useStore } from '@/lib/store';

export interface Setup {
  store: Store;
  me: Membership;
  maySetRates: boolean;
  rooms: Room[];
  teams: Team[];
  rates: RateTable[];
  members: Membership[];
}

/** The store's rooms, teams, rates and members that are in use, each in the order that lists show. */
export function useSetup(): Setup {
  const { store, me } = useStore();
  const lists = useRows((rows) => ({
    rooms: roomOrder(rows.all('rooms')),
    teams: rows
      .all('teams')
      .filter((team) => !team.archived)
      .sort((a, b) => compareNames(a.name, b.name)),
    rates: rows
      .all('rate_tables')
      .filter((rate) => rate.active)
      .sort((a, b) => compareNames(a.createdAt, b.createdAt)),
    members: rows
      .all('memberships')
      .filter((member) => member.active)
      .sort((a, b) => compareNames(a.displayName, b.displayName)),
  }));
  return { store, me, maySetRates: mayDo(me.role, 'rate_tables', 'create'), ...lists };
}
