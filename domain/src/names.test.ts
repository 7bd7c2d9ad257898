import { expect, test } from 'vitest';
import { nameField } from './fields';
import { compareNames, matchesName } from './names';

const found = (query: string) =>
  ['김미나', '미나2', '민아', 'Mina Kim', '소라'].filter((name) => matchesName(name, query));

test('field case 20: name search matches inside words and by initial consonants', () => {
  expect(found('미나')).toEqual(['김미나', '미나2']);
  expect(found('미나'.normalize('NFD'))).toEqual(['김미나', '미나2']);
  expect(found('ㅁㄴ')).toEqual(['김미나', '미나2']);
  expect(found('김ㅁ')).toEqual(['김미나']);
  expect(found(' NA k')).toEqual(['Mina Kim']);
  expect(found('')).toHaveLength(5);
});

test('names are stored trimmed, in NFC and without unseen marks', () => {
  expect(nameField.parse(`\ufeff ${'김미나'.normalize('NFD')}\u200b\u00a0 A\t`)).toBe('김미나 A');
});

test.each([
  ['\u200b ', 'required'],
  ['a\0', 'bad_text'],
  ['\ud83d', 'bad_text'],
  ['가'.repeat(41), 'too_long'],
])('the name %j is refused as %s', (name, message) => {
  expect(nameField.safeParse(name).error?.issues.map((issue) => issue.message)).toEqual([message]);
});

test('room 2 sorts before room 10', () => {
  expect(['10', '2', 'VIP'].sort(compareNames)).toEqual(['2', '10', 'VIP']);
});
