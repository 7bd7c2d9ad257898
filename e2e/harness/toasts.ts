import type { Page } from 'playwright-core';
import { READ_MS } from '../../lib/toast';

/** Until the page is next loaded, toasts with an action or a problem stay, however slow the machine is. */
export async function keepToasts(page: Page): Promise<void> {
  await page.evaluate(`{
    const start = setTimeout;
    setTimeout = (task, ms, ...rest) => (ms === ${READ_MS} ? 0 : start(task, ms, ...rest));
  }`);
}
