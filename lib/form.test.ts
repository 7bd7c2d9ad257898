import { headcountField, nameField, wonField } from '@sro/domain';
import { afterEach, expect, test } from 'vitest';
import { problemWith } from './form';
import { i18n } from './i18n';
import { typedWhole, typedWon } from './typed-fields';

afterEach(() => i18n.changeLanguage('en'));

test("a schema's complaints are sentences", () => {
  const headcount = typedWhole(headcountField);
  expect(problemWith(nameField, '  ')).toBe('Fill this in.');
  expect(problemWith(headcount, '')).toBe('Fill this in.');
  expect(problemWith(headcount, '1.5')).toBe('Enter a whole number.');
  expect(problemWith(headcount, '0')).toBe('Enter 1 or more.');
  expect(problemWith(headcount, '51')).toBe('Enter 50 or less.');
  expect(problemWith(typedWon(wonField), '12.5')).toBe('Enter whole won, such as 120,000.');
  expect(problemWith(headcount, ' ３０ ')).toBeUndefined();
});

test('they follow the language', async () => {
  await i18n.changeLanguage('ko');
  expect(problemWith(nameField, 'x'.repeat(41))).toBe('너무 깁니다.');
  expect(problemWith(headcountField, 51)).toBe('50 이하여야 합니다.');
});
