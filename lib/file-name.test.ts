import { expect, test } from 'vitest';
import { safeFileName } from './file-name';

test.each([
  ['정산 1월.csv', '정산 1월.csv'],
  ['../../notes.txt', '_.._notes.txt'],
  ['a\\b:c?.pdf', 'a_b_c_.pdf'],
  ['..', 'file'],
])('%s is saved as %s', (name, saved) => {
  expect(safeFileName(name)).toBe(saved);
});
