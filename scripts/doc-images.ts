// `npm run docs:images`: takes the pictures in docs/images from the real app, on the sample store.
import { runCommand } from '@sro/server/operator-error';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { attendanceOf } from '../e2e/attendance-page';
import { startApp } from '../e2e/harness/app';
import type { DeviceOptions } from '../e2e/harness/device';

interface Picture {
  store: 'small' | 'normal';
  size: DeviceOptions['size'];
  /** From the manager's first screen to what is pictured. */
  reach?(page: Page): Promise<void>;
}

const showAttendance = (page: Page): Promise<void> => page.getByRole('tab', { name: 'Attendance' }).click();

const PICTURES: Record<string, Picture> = {
  'board-counter': { store: 'normal', size: 'wideCounter' },
  'attendance-counter': { store: 'small', size: 'counter', reach: showAttendance },
  'attendance-80': { store: 'normal', size: 'wideCounter', reach: showAttendance },
  'attendance-phone': { store: 'small', size: 'phone', reach: showAttendance },
  'attendance-tonight': {
    store: 'small',
    size: 'phone',
    reach: (page) => showAttendance(page).then(() => attendanceOf(page).button('Tonight').click()),
  },
};

/** Long enough for fonts and a screen's entrance. */
const SETTLE_MS = 1500;

runCommand(async () => {
  const app = await startApp();
  try {
    const stores = {
      small: await app.createSampleStore({ size: 'small' }),
      normal: await app.createSampleStore({ size: 'normal' }),
    };
    for (const [name, { store, size, reach }] of Object.entries(PICTURES)) {
      const context = { deviceScaleFactor: size === 'phone' ? 2 : 1 };
      const { page } = await app.open(stores[store].logins.manager, { size, context });
      await reach?.(page);
      await page.waitForTimeout(SETTLE_MS);
      const path = join('docs/images', `${name}.png`);
      await page.screenshot({ path });
      console.log(path);
      await app.closeDevices();
    }
  } finally {
    await app.close();
  }
});
