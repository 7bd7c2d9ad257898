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
  { code: 'tooMany' | 'noNames' } | { code: 'openQuote' | 'badName' | 'badTeam' | 'noName'; line: number };

export type Roster = { rows: RosterRow[]; problem: null } | { rows: []; problem: RosterProblem };

const NAME_HEADING =
  /^((staff|full|display|nick|stage|employee|member)?names?|staff|employees?|workers?|members?|person|(직원)?(이름|성명|성함)|직원명?|닉네임|예명|활동명)$/;
const TEAM_HEADING = /^((team|group|squad)(name|s)?|(소속)?(팀|조)(명|이름)?|소속|그룹|부서)$/;
const TITLE = /\b(roster|report|list|schedule|attendance|exported)\b|명단|명부|출근부|근무표|현황|목록/i;
const TOTAL = /^((grand|sub)?totals?|sum|합계|총계|소계|총원|총인원)(\d+명?)?$/;
const TEAM_WORD = /^(team|팀) |(?<=.)( team|팀)$/i;
/** Lines that exports and chat apps put around a table. */
const WRAPPING = /^(```.*|sep=.|# .*)$/gm;
/** Row numbers, phone numbers, dates and rules: whatever has no letter in it. */
const NO_LETTER = /^[\d\s\-+.,:;/()#=_*~]*$/;
/** How far down a heading is looked for, below a title. */
const HEADING_ROWS = 8;
const MOST_COLUMNS = 50;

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

type Test = (cell: string) => boolean;

/** The mark that divides the most lines. A tab beside a comma is only spacing. */
function delimiterOf(text: string): string {
  const lines = text
    .replace(/"[^"]*"/g, 'x')
    .split('\n')
    .map((line) => line.trim().replace(/\t,|,\t/g, ','));
  const count = (mark: string): number => lines.filter((line) => line.includes(mark)).length;
  return ['\t', ',', ';', '|'].reduce((best, mark) => (count(mark) > count(best) ? mark : best));
}

function headingOf({ cells }: Line): Columns {
  const find = (heading: RegExp): number => cells.findIndex((cell) => heading.test(keyOf(cell)));
  return { name: find(NAME_HEADING), team: find(TEAM_HEADING) };
}

/** Without a heading: the first column of words holds names and the next teams, unless teams come first. */
function guessColumns(lines: Line[], isTeam: Test): Columns {
  function share(column: number, test: Test): number {
    const filled = lines.map(({ cells }) => cells[column] ?? '').filter(Boolean);
    return filled.filter(test).length / Math.max(1, filled.length);
  }
  const isWord: Test = (cell) => !NO_LETTER.test(cell);
  const columns = Array.from({ length: MOST_COLUMNS }, (_, column) => column);
  const name = columns.find((column) => share(column, isWord) > 0.5) ?? 0;
  const team = columns.find(
    (column) => column > name && share(column, (cell) => isWord(cell) || isTeam(cell)) > 0.5,
  );
  if (team === undefined) return { name, team: -1 };
  return share(name, isTeam) > share(team, isTeam) ? { name: team, team: name } : { name, team };
}

/**
 * With no heading for names: the lines below a heading for teams, below words such as "roster", and below
 * a lone cell that an empty line parts from a table in which every row has a team.
 */
function belowTitle(lines: Line[], isTeam: Test): Line[] {
  const heading = lines.slice(0, HEADING_ROWS).findIndex((line) => headingOf(line).team >= 0);
  const above = lines.slice(0, Math.max(0, heading));
  const rest = above.some(({ cells }) => cells.some(isTeam)) ? lines : lines.slice(heading + 1);
  const table = rest.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  const parted = (rest[table]?.line ?? 0) - (rest[table - 1]?.line ?? Infinity) > 1;
  const allInTeams = rest.slice(table).every(({ cells }) => cells.some(isTeam));
  if (parted && allInTeams && table === 1) return rest.slice(table);
  const first = rest.findIndex(({ cells }) => !TITLE.test(cells.find(Boolean) ?? ''));
  return first < 0 ? [] : rest.slice(first);
}

/** The lines that hold people, without the title and heading above them, and which column holds what. */
function tableOf(lines: Line[], isTeam: Test): { body: Line[]; columns: Columns } {
  const top = lines.slice(0, HEADING_ROWS).map((line) => ({ ...line, ...headingOf(line) }));
  const named = top.filter(({ name }) => name >= 0);
  // "Staff" may be a title, where "Name" is always the heading.
  const plainly = named.find(({ cells, name }) => /name|이름|성명/.test(keyOf(cells[name] ?? '')));
  const heading = named.find(({ team }) => team >= 0) ?? plainly ?? named[0];
  if (heading) return { body: lines.filter(({ line }) => line > heading.line), columns: heading };

  const body = belowTitle(lines, isTeam);
  const words = body[0]?.cells.filter((cell) => !NO_LETTER.test(cell)) ?? [];
  if (body.length === 1 && words.length > 2 && !words.some(isTeam)) {
    // One line of three or more is a list of names.
    return {
      body: words.map((word) => ({ line: body[0]?.line ?? 1, cells: [word] })),
      columns: { name: 0, team: -1 },
    };
  }
  return { body, columns: guessColumns(body, isTeam) };
}

/** Names and teams from rows pasted out of a spreadsheet or typed with commas. */
export function readRoster(pasted: string, teamNames: readonly string[]): Roster {
  const refused = (problem: RosterProblem): Roster => ({ rows: [], problem });
  if (pasted.length > LONGEST_PASTE) return refused({ code: 'tooMany' });
  const text = pasted
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[，、]/g, ',')
    .replace(WRAPPING, '')
    .replace(/(^|[\t,;|])[ \u00a0]+"/gm, '$1"');
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: delimiterOf(text), newline: '\n' });
  const [quoteError] = errors;
  if (quoteError) return refused({ code: 'openQuote', line: (quoteError.row ?? 0) + 1 });

  const lines = data
    .map((cells, index) => ({ line: index + 1, cells: cells.slice(0, MOST_COLUMNS).map(cleanLine) }))
    .filter(({ cells }) => cells.some((cell) => /[^\s\-=_|:]/.test(cell)));
  if (lines.length > 2 * MOST_NAMES) return refused({ code: 'tooMany' });
  const known = new Set(teamNames.map(teamKeyOf));
  const isTeam: Test = (cell) => known.has(teamKeyOf(cell)) || TEAM_WORD.test(cell);
  const { body, columns } = tableOf(lines, isTeam);

  const rows: RosterRow[] = [];
  let section = '';
  for (const { line, cells } of body) {
    const name = cells[columns.name] ?? '';
    const team = (cells[columns.team] ?? section).replace(/^(-+|n\/a|none|no team|(팀 ?)?없음)$/i, '');
    if (TOTAL.test(keyOf(cells.find(Boolean) ?? '')) || NAME_HEADING.test(keyOf(name))) continue;
    if (name === '') {
      // A numbered row left blank is empty, but a word in the wrong column may be somebody's name.
      if (cells.every((cell) => NO_LETTER.test(cell) || isTeam(cell))) continue;
      return refused({ code: 'noName', line });
    }
    if (!nameField.safeParse(name).success) return refused({ code: 'badName', line });
    if (team !== '' && !nameField.safeParse(team).success) return refused({ code: 'badTeam', line });
    // In a single column, a team's name heads the people below it.
    if (columns.team < 0 && (TEAM_WORD.test(name) || teamNames.includes(name))) section = name;
    else if (rows.push({ line, name, team }) > MOST_NAMES) return refused({ code: 'tooMany' });
  }
  return rows.length === 0 && pasted.trim() !== '' ? refused({ code: 'noNames' }) : { rows, problem: null };
}
