import type { Page } from 'playwright-core';
import type { Account, App } from './harness';
import type { OpenOptions } from './harness/app';

/** The attendance board's parts, found as a person finds them. */
export function attendanceOf(page: Page) {
  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const sheet = () => page.getByRole('dialog').last();
  const tag = (words: string) => page.getByTestId('tag').and(page.getByLabel(new RegExp(`^${words}`)));
  const press = (name: string | RegExp) => sheet().getByRole('button', { name, exact: true }).click();
  return {
    page,
    button,
    sheet,
    /** A tag by how its accessible name begins, such as `Mina, waiting 1st`. */
    tag,
    /** Presses a button of the uppermost sheet or dialog. */
    press,
    ring: (words: string) => page.getByTestId('team-head').and(page.getByLabel(new RegExp(`^${words}`))),
    lane: (words: string) => page.getByTestId('lane').getByLabel(new RegExp(`^${words}`)),
    /** Opens a person's sheet and presses one of its buttons. */
    async choose(name: string, action: string | RegExp) {
      await tag(`${name},`).click();
      await press(action);
    },
  };
}

export async function openAttendance(app: App, person: Account, options?: OpenOptions) {
  const device = await app.open(person, options);
  await device.page.getByRole('tab', { name: /^(Attendance|출근)$/ }).click();
  await device.page.getByTestId('duty-counts').waitFor();
  return { ...device, ...attendanceOf(device.page) };
}
