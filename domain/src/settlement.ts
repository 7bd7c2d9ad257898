import { derivedId } from './ids';
import { billOf } from './money';
import { compareNames } from './names';
import type { Rows } from './rows';
import type { Assignment, Settlement, SettlementLine } from './tables';

export const NO_TEAM_NAME = 'No team';

/** Totals of the given stays at `now`, largest line first. Stays without a team share a line with a null id. */
export function settle(rows: Rows, stays: readonly Assignment[], now: number): Settlement {
  const billed = stays
    .filter((stay) => stay.voidReason === null)
    .map((stay) => ({ stay, ...billOf(stay, now) }));

  function linesBy(
    idOf: (stay: Assignment) => string | null,
    nameOf: (id: string | null) => string,
  ): SettlementLine[] {
    const lines = new Map<string | null, SettlementLine>();
    for (const { stay, minutes, amount } of billed) {
      const id = idOf(stay);
      const line = lines.get(id) ?? { id, name: nameOf(id), minutes: 0, amount: 0 };
      lines.set(id, { ...line, minutes: line.minutes + minutes, amount: line.amount + amount });
    }
    return [...lines.values()].sort(
      (a, b) => b.amount - a.amount || compareNames(a.name, b.name) || compareNames(a.id ?? '', b.id ?? ''),
    );
  }

  return {
    total: billed.reduce((sum, { amount }) => sum + amount, 0),
    byStaff: linesBy(
      (stay) => stay.staffProfileId,
      (id) => rows.get('staff_profiles', id)?.displayName ?? '',
    ),
    byTeam: linesBy(
      (stay) => stay.teamId,
      (id) => rows.get('teams', id)?.name ?? NO_TEAM_NAME,
    ),
    byRoom: linesBy(
      (stay) => rows.get('room_sessions', stay.sessionId)?.roomId ?? null,
      (id) => rows.get('rooms', id)?.label ?? '',
    ),
  };
}

/** Changes with any figure of the settlement, and not with a name. */
export function digestOf({ byStaff, byTeam, byRoom }: Settlement): string {
  return derivedId(
    ...[byStaff, byTeam, byRoom].map((lines) =>
      lines
        .map((line) => `${line.id}:${line.minutes}:${line.amount}`)
        .sort()
        .join(),
    ),
  );
}
