import { compareNames, type BusinessDate } from '@sro/domain';
import { stringify } from 'csv-stringify/sync';
import type { Kysely } from 'kysely';
import type { Schema } from '../database/schema';
import { personSums, type Sum } from './period';
import type { StayFilter } from './stays';

export interface Names {
  people: ReadonlyMap<string, string>;
  teams: ReadonlyMap<string | null, string>;
}

const COLUMNS = ['Date', 'Name', 'Team', 'Stays', 'Minutes', 'Amount', 'Staff id'];

/** Quotes a text and disarms a formula in it, once for each text: a year repeats every name 366 times. */
function textCells(): (text: string) => string {
  const cells = new Map<string, string>();
  return (text) => {
    if (!cells.has(text)) cells.set(text, stringify([[text]], { escape_formulas: true, eof: false }));
    return cells.get(text) ?? '';
  };
}

interface Line extends Sum {
  personId: string;
  rank: number;
  minutes: number;
  teams: string[];
}

/** A row for each person and day. Whoever reads a stay may read the name that goes with it. */
export async function periodCsv(
  db: Kysely<Schema>,
  filter: StayFilter,
  now: number,
  names: () => Promise<Names>,
): Promise<string> {
  const sums = await personSums(db, filter, now);
  const { people, teams } = await names();
  const ranks = new Map(
    [...people].sort(([, a], [, b]) => compareNames(a, b)).map(([id], rank) => [id, rank]),
  );
  const days = new Map<BusinessDate, Map<string, Line>>();
  for (const { businessDate, staffProfileId: personId, teamId, stays, minutes, amount } of sums) {
    const day = days.get(businessDate) ?? new Map<string, Line>();
    const rank = ranks.get(personId) ?? 0;
    const line = day.get(personId) ?? {
      businessDate,
      personId,
      rank,
      stays: 0,
      minutes: 0,
      amount: 0,
      teams: [],
    };
    const team = teams.get(teamId);
    line.stays += stays;
    line.minutes += minutes;
    line.amount += amount;
    if (team !== undefined && !line.teams.includes(team)) line.teams.push(team);
    days.set(businessDate, day.set(personId, line));
  }

  const cell = textCells();
  function textOf(line: Line): string {
    const name = cell(people.get(line.personId) ?? '');
    const team = cell(line.teams.sort(compareNames).join(' / '));
    return `${line.businessDate},${name},${team},${line.stays},${line.minutes},${line.amount},${line.personId}\r\n`;
  }
  const rows = [...days]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, day]) =>
      [...day.values()]
        .sort((a, b) => a.rank - b.rank)
        .map(textOf)
        .join(''),
    );
  return `\ufeff${COLUMNS.join()}\r\n${rows.join('')}`;
}
