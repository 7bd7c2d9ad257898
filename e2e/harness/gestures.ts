import type { Locator } from 'playwright-core';

interface Point {
  x: number;
  y: number;
}

const HOLD_MS = 900;
const DRAG_STEPS = 12;

async function centreOf(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${String(locator)} is not on screen.`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Presses, does something and lets go: with a real touch on a phone, and with the mouse on the counter. */
async function press(
  locator: Locator,
  meanwhile: (moveTo: (point: Point) => Promise<unknown>, start: Point) => Promise<void>,
): Promise<void> {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const start = await centreOf(locator);
  if (await page.evaluate(() => navigator.maxTouchPoints === 0)) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await meanwhile(({ x, y }) => page.mouse.move(x, y), start);
    return page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]): Promise<unknown> =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  await meanwhile((point) => touch('touchMove', point), start);
  await touch('touchEnd');
  await session.detach();
}

/** The hold is timed by the page, so that a busy machine cannot let go before the page's own timer fires. */
const hold = (locator: Locator): Promise<void> =>
  locator.page().evaluate((ms) => new Promise<void>((resolve) => setTimeout(resolve, ms)), HOLD_MS);

export const longPress = (locator: Locator): Promise<void> => press(locator, () => hold(locator));

export function drag(from: Locator, to: Locator, { holdFirst = false } = {}): Promise<void> {
  return press(from, async (moveTo, start) => {
    if (holdFirst) await hold(from);
    const end = await centreOf(to);
    for (let step = 1; step <= DRAG_STEPS; step++) {
      const part = step / DRAG_STEPS;
      await moveTo({ x: start.x + (end.x - start.x) * part, y: start.y + (end.y - start.y) * part });
    }
  });
}
