import { intent } from '@sro/domain';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { useApp } from './harness';

const app = useApp();

async function openOverview(page: Page) {
  await page.getByRole('tab', { name: 'Overview' }).click();
  return page.getByTestId('overview-picture');
}

async function exportImage(page: Page, name: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name }).click(),
  ]);
  expect(file.suggestedFilename()).toMatch(/^overview-2026-03-13-\d{4}\.png$/);
  return sharp(await file.path());
}

/** Keeps the text of each drawing that the page turns into an image. */
function watchDrawings() {
  const drawn: string[] = [];
  const { serializeToString } = XMLSerializer.prototype;
  XMLSerializer.prototype.serializeToString = function (node) {
    const copy = node.cloneNode(true) as Element;
    copy.querySelectorAll('style').forEach((style) => style.remove());
    drawn.push(copy.textContent ?? '');
    return serializeToString.call(this, node);
  };
  Object.assign(window, { drawn });
}

const lastDrawing = (page: Page) =>
  page.evaluate(() => (window as unknown as { drawn: string[] }).drawn.at(-1));

test('acceptance check 11: the image saved with amounts hidden has no currency values', async () => {
  const store = await app.createStore();
  const id = await store.assign(await store.addStaff('Mina'), await store.startRoom(3, { minutesAgo: 70 }), {
    minutesAgo: 61,
  });
  await store.assign(await store.addStaff('Sora'), await store.startRoom(5, { minutesAgo: 70 }), {
    minutesAgo: 31,
  });
  await store.addStaff('Hana');
  await store.owner.send(intent('assignments', 'override', { id, amount: 120_000, reason: 'Regular' }));
  const { page } = await app.open(store.owner);
  const picture = await openOverview(page);
  await page.evaluate(watchDrawings);

  await expect(picture).toContainText('Team A 3/3 2 in room · 1 waiting');
  await exportImage(page, 'Save image');
  expect(await lastDrawing(page)).toMatch(/₩220,000.*Mina\d+m ₩120,000/);

  await page.getByRole('switch', { name: 'Hide amounts' }).click();
  await expect(page.locator('body')).not.toContainText('₩');
  for (const way of ['Save image', 'Share image']) {
    const image = await exportImage(page, way);
    expect(await lastDrawing(page)).toMatch(/Mina.*Sora/);
    expect(await lastDrawing(page)).not.toMatch(/₩|000/);
    expect((await image.stats()).entropy).toBeGreaterThan(0.5);
  }
});

test('the image holds every room, also those scrolled out of sight on a phone', async () => {
  const store = await app.createStore({ rooms: 121 });
  await store.startRoom(121);
  const { page } = await app.open(store.owner, { size: 'smallPhone' });
  const picture = await openOverview(page);
  await expect(page.getByTestId('overview-room')).toHaveCount(121);
  const [whole, last] = [
    (await picture.boundingBox())!,
    (await page.getByTestId('overview-room').last().boundingBox())!,
  ];
  expect(last.y).toBeGreaterThan(page.viewportSize()!.height);

  const image = await exportImage(page, 'Save image');
  expect((await image.metadata()).height).toBe(2 * Math.round(whole.height));
  const stripe = {
    left: Math.round(2 * (last.x - whole.x + 1.5)),
    top: Math.round(2 * (last.y - whole.y + last.height / 2)),
    width: 1,
    height: 1,
  };
  expect([...(await image.extract(stripe).removeAlpha().raw().toBuffer())]).toEqual([0x8b, 0, 0]);
});

test("a lead's Overview has every room, and only their own team's people and amounts", async () => {
  const store = await app.createStore();
  const lead = await store.addMember('team_lead');
  const session = await store.startRoom(3, { minutesAgo: 70 });
  await store.assign(await store.addStaff('Mina'), session, { minutesAgo: 61 });
  await store.assign(await store.addStaff('Sora', { team: 'Team B' }), session, { minutesAgo: 61 });
  const { page } = await app.open(lead, { size: 'smallPhone' });
  const picture = await openOverview(page);

  await expect(page.getByTestId('overview-room')).toHaveCount(6);
  await expect(picture).toContainText(/your team ₩150,000.*Team A 1\/1.*Mina/);
  expect(await picture.innerText()).not.toMatch(/Sora|Team B/);
});
