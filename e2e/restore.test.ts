import { join } from 'node:path';
import { MINUTE } from '@sro/domain';
import { backUp } from '@sro/server/backup/backup';
import { restore } from '@sro/server/backup/restore';
import { expect, test } from 'vitest';
import { useApp } from './harness';
import { chip, waiter } from './harness/board';

const app = useApp();
const button = (page, name) => page.getByRole('button', { name, exact: true }).last();

test.each(['connected', 'offline'])(
  'field case 17: a phone that is %s during a restore resets, and sends its check-out again with the time of its tap',
  async (during) => {
    const { services, config } = app.server;
    const store = await app.createStore();
    const session = await store.startRoom(3, { minutesAgo: 60 });
    await store.assign(await store.addStaff('Mina'), session, { minutesAgo: 35 });
    const phone = await app.open(await store.addMember('manager'), { size: 'phone' });
    const { page } = phone;
    const stay = async () => (await store.rows('assignments'))[0];
    const folder = join(config.backupDir, during);
    await backUp(services, folder);

    await chip(page, 3, 'Mina').click();
    await Promise.all([page.waitForResponse(/\/ops$/), button(page, 'Check out').click()]);
    await expect(waiter(page, 'Mina')).toBeVisible();
    await expect(page.getByRole('button', { name: /Waiting to be sent$/ })).toHaveCount(0);
    const { endAt, computedAmount } = await stay();
    expect(computedAmount).toBe(100_000);

    if (during === 'offline') await phone.goOffline();
    app.clock.set(app.clock.now() + 30 * MINUTE);
    await restore(services, folder);
    if (during === 'offline') await phone.goOnline();
    await expect(chip(page, 3, 'Mina')).toContainText('₩150,000');
    expect((await stay()).endAt).toBeNull();

    await button(page, '1 change to review').click();
    const item = page.getByTestId('review-item');
    await expect(item).toContainText('1 change is missing from the server');
    await expect(item).toContainText('Check out Mina from room 3');
    await button(item, 'Send again').click();
    await expect(page.getByText('Nothing to review')).toBeVisible();
    await expect.poll(stay).toMatchObject({ endAt, computedAmount });
    await page.goto('/board');
    await expect(waiter(page, 'Mina')).toBeVisible();
  },
);
