import { expect, test } from 'vitest';
import { dateLabel, instantDateLabel } from './dates';
import { en } from './locales/en';
import { ko } from './locales/ko';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const slots = (text) => [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name);

test('Korean text asks for no value that the English text lacks', () => {
  const english = new Map(flatten(en));
  const strays = flatten(ko).filter(([key, text]) =>
    slots(text).some((slot) => slot !== 'count' && !slots(english.get(key)).includes(slot)),
  );
  expect(strays).toEqual([]);
});

test('dates read naturally in both languages', () => {
  expect(dateLabel('2027-01-08', 'en')).toBe('Fri 8 Jan');
  expect(dateLabel('2027-01-08', 'ko')).toBe('1월 8일 (금)');
});

test("an instant's day is the store's, whatever the device's zone", () => {
  expect(instantDateLabel('2027-01-08T15:30:00Z', 'Asia/Seoul', 'en')).toBe('Sat 9 Jan');
  expect(instantDateLabel('2027-01-08T15:30:00Z', 'America/New_York', 'en')).toBe('Fri 8 Jan');
});
