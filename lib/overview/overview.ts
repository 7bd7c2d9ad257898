import {
  billOf,
  personName,
  roomOrder,
  staysIn,
  totalOf,
  type Instant,
  type Room,
  type Rows,
} from '@sro/domain';

export interface TileStay {
  id: string;
  name: string;
  minutes: number;
  amount: number | null;
}

export interface Tile {
  id: string;
  label: string;
  status: Room['status'];
  /** Null when the room has no party, or the reader may not see it. */
  party: { handler: string | null; headcount: number; checkInAt: Instant } | null;
  stays: TileStay[];
  total: number | null;
}

/** Every room. With amounts hidden they are left out here, so that nothing can draw one. */
export function overviewTiles(rows: Rows, now: number, hideAmounts: boolean): Tile[] {
  return roomOrder(rows.all('rooms')).map(({ id, label, status, sessionId }) => {
    const session = status === 'occupied' ? rows.get('room_sessions', sessionId) : undefined;
    const stays = session ? staysIn(rows, session.id).sort((a, b) => a.startAt.localeCompare(b.startAt)) : [];
    const handler = rows.get('memberships', session?.handlerMembershipId)?.displayName ?? null;
    return {
      id,
      label,
      status,
      party: session?.checkInAt
        ? { handler, headcount: session.headcount, checkInAt: session.checkInAt }
        : null,
      stays: stays
        .filter((stay) => stay.endAt === null)
        .map((stay) => {
          const { minutes, amount } = billOf(stay, now);
          return {
            id: stay.id,
            name: personName(rows, stay.staffProfileId),
            minutes,
            amount: hideAmounts ? null : amount,
          };
        }),
      total: hideAmounts || stays.length === 0 ? null : totalOf(stays, now),
    };
  });
}
