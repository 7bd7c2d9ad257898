import { expect, test } from 'vitest';
import { HttpError } from '../http/errors';
import { createThrottle } from './throttle';

function setUp() {
  let time = 0;
  const waits = [];
  const throttle = createThrottle(
    () => time,
    async (ms) => {
      waits.push(ms);
      time += ms;
    },
  );
  const wrong = (account = 'mina', address = 'a') =>
    throttle(account, address, () => Promise.reject(new HttpError(401, 'wrong', 'Wrong.'))).catch(
      (e) => e.status,
    );
  const right = (account = 'mina', address = 'a') => throttle(account, address, async () => 200);
  return { throttle, waits, wrong, right };
}

test('five failures are free, later ones wait up to two seconds, and the right secret still works', async () => {
  const { waits, wrong, right } = setUp();
  for (let i = 0; i < 10; i++) expect(await wrong()).toBe(401);
  expect(waits).toEqual([250, 500, 1000, 2000, 2000]);
  expect(await right('jun')).toBe(200);
  expect(waits).toHaveLength(5);
  expect(await right()).toBe(200);
  expect(await wrong()).toBe(401);
  expect(waits).toHaveLength(6);
});

test('of a hundred guesses sent at once few are checked, and the owner gets in afterwards', async () => {
  const { wrong, right } = setUp();
  const statuses = await Promise.all(Array.from({ length: 100 }, () => wrong()));
  expect(statuses.filter((status) => status === 401)).toHaveLength(13);
  expect(statuses.filter((status) => status === 429)).toHaveLength(87);
  expect(await right()).toBe(200);
});

test('neither simultaneous right tries nor an outage count as failures', async () => {
  const { throttle, waits, right } = setUp();
  for (let i = 0; i < 10; i++)
    await throttle('mina', 'a', () => Promise.reject(new Error('down'))).catch(() => {});
  expect(await Promise.all(Array.from({ length: 30 }, () => right()))).toEqual(Array(30).fill(200));
  expect(waits).toEqual([]);
});
