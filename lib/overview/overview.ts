import { roomOrder, type BusinessDate, type Membership, type Room, type Rows } from '@sro/domain';
import { teamCounts, type TeamCounts } from '@/lib/attendance/counts';
import { cardOf, summaryOf, type PartyView } from '@/lib/board/cards';
import { observable } from '@/lib/observable';

/** Kept while the app runs, so that leaving the Overview does not bring the amounts back. */
export const amountsHidden = observable(false);

export interface Tile extends Pick<Room, 'id' | 'label' | 'status'> {
  party: PartyView | null;
  stays: { id: string; name: string; minutes: number; amount: number | null }[];
  total: number | null;
}

export interface Overview {
  date: BusinessDate;
  clock: string;
  occupied: number;
  running: number | null;
  tiles: Tile[];
  teams: TeamCounts[];
}

/** The board's own figures. Hidden amounts are left out here, so that nothing can draw one. */
export function overviewOf(rows: Rows, me: Membership, now: number, hideAmounts: boolean): Overview {
  const shown = (amount: number): number | null => (hideAmounts ? null : amount);
  const { date, clock, occupied, running } = summaryOf(rows, now);
  const tiles = roomOrder(rows.all('rooms'))
    .flatMap((room) => cardOf(rows, room.id, now) ?? [])
    .map(({ id, label, status, party, chips, total }) => ({
      id,
      label,
      status,
      party: status === 'occupied' ? party : null,
      stays: chips.map((chip) => ({
        id: chip.id,
        name: chip.name,
        minutes: chip.minutes,
        amount: shown(chip.amount),
      })),
      total: status === 'occupied' && party ? shown(total) : null,
    }));
  return { date, clock, occupied, running: shown(running), tiles, teams: teamCounts(rows, me) };
}
