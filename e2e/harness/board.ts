import type { Locator, Page } from 'playwright-core';

export const card = (page: Page, room: number | string): Locator => page.getByTestId(`room-${room}`);

export const chip = (page: Page, room: number | string, name: string): Locator =>
  card(page, room).getByTestId('chip').filter({ hasText: name });

export const waiter = (page: Page, name: string): Locator =>
  page.getByTestId('waiter').filter({ hasText: name });

/** Taps a room's heading, which is the same as tapping the card. */
export const tapRoom = (page: Page, room: number | string): Promise<void> =>
  card(page, room)
    .getByRole('button', { name: `Room ${room},` })
    .click();

/** The two taps that place somebody. */
export async function place(page: Page, name: string, room: number | string): Promise<void> {
  await waiter(page, name).click();
  await tapRoom(page, room);
}

/** Presses Undo on the toast with these words. Call `keepToasts` first. */
export const undo = (page: Page, words: string): Promise<void> =>
  page.getByTestId('toast').filter({ hasText: words }).getByRole('button', { name: 'Undo' }).click();
