import { cleanLine, compact, nameField } from '@sro/domain';
import Papa from 'papaparse';

export const MOST_NAMES = 1000;
const LONGEST_PASTE = 200_000;

export interface RosterRow {
  /** The spreadsheet's row number, from 1. */
  line: number;
  name: string;
  /** Empty when the row names no team. */
  team: string;
}

export type RosterProblem =
  { code: 'tooMany' } | { code: 'openQuote' | 'badName' | 'badTeam' | 'noName'; line: number };

export type Roster = { rows: RosterRow[]; problem: null } | { rows: []; problem: RosterProblem };

const NAME_HEADING =
  /^((staff|full|display|nick|stage|employee|member)?names?|staff|employees?|members?|person|(직원)?(이름|성명|성함)|직원명?|닉네임|예명|활동명)$/;
const TEAM_HEADING = /^((team|group)(name|s)?|(소속)?(팀|조)(명|이름)?|소속|그룹|부서)$/;
const TOTAL = /^((grand|sub)?totals?|sum|합계|총계|소계|총원|총인원)(\d+명?)?$/;
/** Row numbers, phone numbers, dates and rules: whatever has no letter in it. */
const NO_LETTER = /^[\d\s\-+.,:;/()#=_*~]*$/;
/** How far down a heading is looked for, below a title. */
const HEADING_ROWS = 8;

const keyOf = (cell: string): string => compact(cell).replace(/\(.*\)|[-_:*.]/g, '');

/** `A`, `Team A` and `A팀` are one team. */
export function teamKeyOf(name: string): string {
  return compact(name).replace(/^(team|팀)(?=.)|(?<=.)(team|팀)$/, '');
}

interface Line {
  line: number;
  cells: string[];
}

interface Columns {
  name: number;
  team: number;
}

function delimiterOf(text: string): string {
  if (/\S *\t|\t.*\t/.test(text.replace(/\t+ *$/gm, '')) && !/[,;] *\t|\t *[,;]/.test(text)) return '\t';
  const count = (mark: string): number => text.replace(/"[^"]*"/g, '').split(mark).length;
  return [',', ';', '|'].reduce((best, mark) => (count(mark) > count(best) ? mark : best));
}

function headingOf({ cells }: Line): Columns | null {
  const name = cells.findIndex((cell) => NAME_HEADING.test(keyOf(cell)));
  return name < 0 ? null : { name, team: cells.findIndex((cell) => TEAM_HEADING.test(keyOf(cell))) };
}

/** Without a heading: the first column of words holds names and the next teams, unless teams come first. */
function guessColumns(lines: Line[], isTeam: (cell: string) => boolean): Columns {
  const widest = lines.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const filled = (column: number): string[] => lines.map(({ cells }) => cells[column] ?? '').filter(Boolean);
  const share = (column: number, test: (cell: string) => boolean): number =>
    filled(column).filter(test).length / Math.max(1, filled(column).length);
  const columns = Array.from({ length: Math.min(widest, 50) }, (_, column) => column);
  const name = columns.find((column) => share(column, (cell) => !NO_LETTER.test(cell)) > 0.5) ?? 0;
  const team = columns.find(
    (column) => column > name && share(column, (cell) => !NO_LETTER.test(cell) || /^\d\d?$/.test(cell)) > 0.5,
  );
  if (team === undefined) return { name, team: -1 };
  return share(name, isTeam) > share(team, isTeam) ? { name: team, team: name } : { name, team };
}

/** Names and teams from rows pasted out of a spreadsheet or typed with commas. */
export function readRoster(pasted: string, teamNames: readonly string[]): Roster {
  const refused = (problem: RosterProblem): Roster => ({ rows: [], problem });
  if (pasted.length > LONGEST_PASTE) return refused({ code: 'tooMany' });
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n').replace(/[，、]/g, ',');
  const delimiter = delimiterOf(text);
  const unpadded = text.replace(/(^|[\t,;|])[ \u00a0]+"/gm, '$1"');
  const { data, errors } = Papa.parse<string[]>(unpadded, { delimiter, newline: '\n' });
  const [quoteError] = errors;
  if (quoteError) return refused({ code: 'openQuote', line: (quoteError.row ?? 0) + 1 });

  const known = new Set(teamNames.map(teamKeyOf));
  const isTeam = (cell: string): boolean => known.has(teamKeyOf(cell)) || teamKeyOf(cell) !== compact(cell);
  let lines = data
    .map((cells, index) => ({ line: index + 1, cells: cells.map(cleanLine) }))
    .filter(({ cells }) => cells.some((cell) => /[^\s\-=_|:]/.test(cell)));

  const top = lines.slice(0, HEADING_ROWS);
  const headed = top.find((line) => (headingOf(line)?.team ?? -1) >= 0) ?? top.find(headingOf);
  const [only] = lines;
  if (headed) {
    lines = lines.filter((line) => line.line > headed.line);
  } else if (
    lines.length === 1 &&
    only &&
    only.cells.filter(Boolean).length > 2 &&
    !only.cells.some(isTeam)
  ) {
    // One line of three or more is a list of names.
    lines = only.cells.filter((cell) => !NO_LETTER.test(cell)).map((cell) => ({ ...only, cells: [cell] }));
  }
  const columns = (headed && headingOf(headed)) ?? guessColumns(lines, isTeam);

  const rows: RosterRow[] = [];
  for (const { line, cells } of lines) {
    const name = cells[columns.name] ?? '';
    const team = (cells[columns.team] ?? '').replace(/^(-+|n\/a|none|no team|(팀 ?)?없음)$/i, '');
    const first = cells.find(Boolean) ?? '';
    if (TOTAL.test(keyOf(first)) || (headed && NAME_HEADING.test(keyOf(name)))) continue;
    if (name === '') {
      // A numbered row left blank is empty, but a word in the wrong column may be somebody's name.
      if (cells.every((cell) => NO_LETTER.test(cell) || isTeam(cell))) continue;
      return refused({ code: 'noName', line });
    }
    if (!nameField.safeParse(name).success) return refused({ code: 'badName', line });
    if (team !== '' && !nameField.safeParse(team).success) return refused({ code: 'badTeam', line });
    if (rows.push({ line, name, team }) > MOST_NAMES) return refused({ code: 'tooMany' });
  }
  return { rows, problem: null };
}
