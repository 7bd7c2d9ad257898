import { World } from '@sro/domain/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MOST_NAMES, readRoster } from './roster';
import { planRoster, rosterIntents } from './roster-plan';

const TEAMS = ['Team A', 'B팀'];
const read = (text: string) => readRoster(text, TEAMS).rows.map(({ name, team }) => `${name}|${team}`);

test.each(
  Object.entries({
    tabs: 'Mina\tTeam A\n김미나\tB팀\nYuna\t',
    commas: 'Mina,Team A\n김미나,B팀\nYuna',
    semicolons: 'sep=;\nMina;Team A\n김미나;B팀\nYuna;',
    'a header': 'Name,Team\nMina,Team A\n김미나,B팀\nYuna,',
    'a Korean header under a title':
      '1월 직원 명단\n\n번호\t소속\t이름\t연락처\n1\tTeam A\tMina\t010-1\n2\tB팀\t김미나\t\n3\t\tYuna\t\n4\t\t\t\n합계\t\t3',
    'any title above a header': 'Moonlight January\nName,Team\nMina,Team A\n김미나,B팀\nYuna,',
    'a title above a header in other words':
      'Moonlight January\nHostess,Team\nMina,Team A\n김미나,B팀\nYuna,',
    'a title and no header': 'Friday roster\n\nMina,Team A\n김미나,B팀\nYuna,',
    'Windows line ends and a BOM': '\ufeffName\tTeam\r\nMina\tTeam A\r\n김미나\tB팀\r\nYuna\t\r\n',
    'empty rows and stray spaces': '\n  Mina ,\u00a0Team  A \n,\n\n김미나 , "B팀"\n Yuna\u200b\n',
    'decomposed Hangul': 'Mina,Team A\n김미나,B팀\nYuna'.normalize('NFD'),
    'row numbers and phone numbers': '1,Mina,010-1234-5678,Team A\n2,김미나,010-2,B팀\n3,Yuna,,-',
    'teams first': 'Team A\tMina\nB팀\t김미나\n\tYuna',
    'a Markdown table':
      '```\n| Name | Team |\n|---|---|\n| Mina | Team A |\n| 김미나 | B팀 |\n| Yuna | |\n```',
  }),
)('reads a roster with %s', (_form, text) => {
  expect(read(text)).toEqual(['Mina|Team A', '김미나|B팀', 'Yuna|']);
});

test('reads names alone, on one line or under their teams', () => {
  expect(read('Mina, Sora, Yuna')).toEqual(['Mina|', 'Sora|', 'Yuna|']);
  expect(read('Team A\nMina\nSora\n\nC팀\nYuna')).toEqual(['Mina|Team A', 'Sora|Team A', 'Yuna|C팀']);
  expect(read('Mina\t010-1234-5678\nSora\t010-2222-3333')).toEqual(['Mina|', 'Sora|']);
});

test('leaves out a title, but not a first person who has no team', () => {
  expect(read('Staff\nJanuary\nName\nMina')).toEqual(['Mina|']);
  expect(read('Moonlight January\n\nMina,Team A\nSora,B팀')).toEqual(['Mina|Team A', 'Sora|B팀']);
  expect(read('Yuna\nMina,Team A\nSora,B팀')).toEqual(['Yuna|', 'Mina|Team A', 'Sora|B팀']);
});

test('keeps a comma or a formula in a name as text', () => {
  expect(read('"Kim, Mina",Team A\n=A1+1,B팀')).toEqual(['Kim, Mina|Team A', '=A1+1|B팀']);
  expect(read('Kim, Mina\tTeam A\nSora\tB팀')).toEqual(['Kim, Mina|Team A', 'Sora|B팀']);
});

test('names the row that it cannot read', () => {
  const problem = (text: string) => readRoster(text, TEAMS).problem;
  expect(problem('Mina\n"Sora\nYuna')).toEqual({ code: 'openQuote', line: 2 });
  expect(problem(`Mina\n\n${'x'.repeat(41)}`)).toEqual({ code: 'badName', line: 3 });
  expect(problem('Mina,Te\0am')).toEqual({ code: 'badTeam', line: 1 });
  expect(problem('Name,Team\nMina,Team A\n,Sora')).toEqual({ code: 'noName', line: 3 });
  expect(problem('Name,Team')).toEqual({ code: 'noNames' });
  expect(problem('Mina\n'.repeat(MOST_NAMES + 1))).toEqual({ code: 'tooMany' });
});

test('skips repeats and those already here, and makes the missing teams once', () => {
  const world = new World();
  world.hire('Mina');
  const text = 'mina,Team A\nMina,B\nMina\nSora,Night\n sora ,night\nYuna,Night\nHana';
  const [teams, people] = [world.rows.all('teams'), world.rows.all('staff_profiles')];
  const plan = planRoster(readRoster(text, ['A', 'B']).rows, teams, people, null);
  expect(plan.rows.map(({ status }) => status)).toEqual([
    'exists',
    'new',
    'exists',
    'new',
    'repeat',
    'new',
    'new',
  ]);

  for (const each of rosterIntents(plan, world.newId)) expect(world.send(each).ok).toBe(true);
  const added = world.rows.all('staff_profiles').slice(people.length);
  expect(
    added.map(({ displayName, teamId }) => [displayName, world.rows.get('teams', teamId)?.name]),
  ).toEqual([
    ['Mina', 'B'],
    ['Sora', 'Night'],
    ['Yuna', 'Night'],
    ['Hana', undefined],
  ]);
});

test('whatever is pasted, the rules accept all that the preview offers', () => {
  const pieces = fc.constantFrom(
    'Mina',
    '미나',
    'A',
    'team',
    '팀',
    'Name',
    '1',
    ' ',
    '\t',
    ',',
    '"',
    '\n',
    '\0',
    '😀',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 30 }), (parts) => {
      const world = new World();
      const { rows } = readRoster(parts.join(''), ['A', 'B']);
      const plan = planRoster(rows, world.rows.all('teams'), [], null);
      for (const each of rosterIntents(plan, world.newId)) expect(world.send(each).ok).toBe(true);
    }),
    { seed: 4, numRuns: 150 },
  );
});
