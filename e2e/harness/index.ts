import { TONIGHT } from '@sro/server/sample/clock';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';
import { startApp, type App } from './app';
import './matchers';

export type { Account, Member } from '@sro/server/sample/members';
export type { App } from './app';
export type { Device } from './device';
export type { TestStore } from './store';
export { drag, longPress } from './gestures';
export { signIn } from './sign-in';
export { keepToasts } from './toasts';
export { TONIGHT };

const FAILURE_PICTURES = join(import.meta.dirname, '../../.cache/failures');

async function pictureDevices(app: App, testName: string): Promise<void> {
  const name = testName.replace(/[^\p{L}\d]+/gu, '-').slice(0, 80);
  for (const [index, { page }] of app.devices.entries()) {
    const path = join(FAILURE_PICTURES, `${name}-${index + 1}.png`);
    await page.screenshot({ path, timeout: 5000 }).then(() => console.log(`Screen: ${path}`), console.warn);
  }
}

/**
 * One server and browser for the calling test file. Each test starts at 22:00 with no device open, and
 * fails if a page threw an error or called another host.
 */
export function useApp(settings?: Parameters<typeof startApp>[0]): App {
  const app = {} as App;
  beforeAll(async () => void Object.assign(app, await startApp(settings)));
  beforeEach(() => app.clock.set(TONIGHT));
  afterEach(async ({ task }) => {
    const problems = app.devices.flatMap((device) => device.problems);
    if (task.result?.state === 'fail') await pictureDevices(app, task.name);
    await app.closeDevices();
    expect(problems, 'errors in the page, or requests to another host').toEqual([]);
  });
  afterAll(() => app.close());
  return app;
}
