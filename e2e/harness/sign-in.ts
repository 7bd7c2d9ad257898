import type { Login } from '@sro/server/sample/members';
import { ok, type TestServer } from '@sro/server/testing/index';
import type { Page } from 'playwright-core';
import type { Device } from './device';

/** Where the web app keeps its token. */
const TOKEN_KEY = 'sro:token';

/** Gives a device a token of its own and opens a page. For a store's member it waits for the live connection. */
export async function openSignedIn(
  { page, context, url }: Device,
  server: TestServer,
  { username, password }: Login,
  path: string,
): Promise<void> {
  const { token } = await ok(server.client().post<{ token: string }>('/auth/login', { username, password }));
  const { memberships } = await ok(server.client(token).get<{ memberships: unknown[] }>('/me'));
  await context.setStorageState({
    cookies: [],
    origins: [{ origin: url, localStorage: [{ name: TOKEN_KEY, value: token }] }],
  });
  const firstFrame = (): Promise<unknown> =>
    new Promise((resolve, reject) => {
      page.on('websocket', (socket) => socket.once('framereceived', resolve));
      page.waitForEvent('websocket').catch(reject);
    });
  await Promise.all([memberships.length > 0 && firstFrame(), page.goto(path)]);
}

/** Fills in the Sign in screen that the page is showing, in either language, and waits for it to go. */
export async function signIn(page: Page, { username, password }: Omit<Login, 'displayName'>): Promise<void> {
  const field = (label: RegExp) => page.getByLabel(label).and(page.locator('input:visible'));
  const usernameField = field(/^(Username|아이디|사용자 이름)$/);
  await usernameField.fill(username);
  await field(/^(Password|비밀번호)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|로그인)$/ }).click();
  await usernameField.waitFor({ state: 'hidden' });
}
