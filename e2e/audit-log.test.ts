import { intent } from '@sro/domain';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useApp } from './harness';

const app = useApp();

test('the Audit Log words a change, filters by kind and member, and pages back to the first day', async () => {
  const store = await app.createStore();
  const manager = await store.addMember('manager', { name: 'Manager Han' });
  const id = await store.assign(await store.addStaff('Mina'), await store.startRoom(3));
  await manager.send(intent('assignments', 'override', { id, amount: 120_000, reason: 'Regular' }));
  await store.owner.send(
    ...Array.from({ length: 120 }, (_, index) =>
      intent('queue_entries', 'add', { id: randomUUID(), partyName: `Party ${index}`, headcount: 2 }),
    ),
  );
  const { page } = await app.open(manager, { path: '/audit-log' });
  const deeds = page.getByTestId('deed');

  await expect(deeds.filter({ hasText: 'Party 119' })).toBeVisible();
  await page.mouse.move(720, 500);
  await expect
    .poll(
      () => page.mouse.wheel(0, 4000).then(() => deeds.filter({ hasText: 'Created the store' }).count()),
      { timeout: 60_000 },
    )
    .toBe(1);

  await page.getByRole('button', { name: 'Filter', exact: true }).click();
  await page.getByRole('radio', { name: 'Stay' }).click();
  await page.getByRole('radio', { name: /Manager Han/ }).click();
  await page.getByRole('button', { name: 'Show changes' }).click();
  await expect(deeds).toHaveCount(1);
  await expect(deeds).toContainText(
    /^Changed the override Manager Han · Fri 13 Mar 2026 22:0\d Stay · Mina in room 3 Override: none → ₩120,000/,
  );
});
