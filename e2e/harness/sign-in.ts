import type { Login } from '@sro/server/sample/members';
import type { Page } from 'playwright-core';

/** Fills in the Sign in screen that the page is showing, in either language, and waits for it to go. */
export async function signIn(page: Page, { username, password }: Omit<Login, 'displayName'>): Promise<void> {
  const field = (label: RegExp) => page.getByLabel(label).and(page.locator('input:visible'));
  const usernameField = field(/^(Username|아이디|사용자 이름)$/);
  await usernameField.fill(username);
  await field(/^(Password|비밀번호)$/).fill(password);
  await page.getByRole('button', { name: /^(Sign in|로그인)$/ }).click();
  await usernameField.waitFor({ state: 'hidden' });
}
