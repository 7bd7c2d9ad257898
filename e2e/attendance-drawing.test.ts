import { intent } from '@sro/domain';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openAttendance } from './attendance-page';
import { useApp } from './harness';

const app = useApp();
const NAMES = [
  'Alexandria Montgomery-Whitfield',
  '황보아름다운별빛',
  '남궁민수',
  'WWWWWWWWWWWW',
  'Chaewon',
  '🌸Bomi🌸',
];

/** The words that the browser drew outside their tag. */
const spills = (page: Page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    return [...document.querySelectorAll<SVGTextElement>('[data-testid=tag] text')]
      .filter((text) => text.getComputedTextLength() > text.ownerSVGElement!.width.baseVal.value - 2)
      .map((text) => text.textContent);
  });

const tagNames = (page: Page) =>
  page.getByTestId('tag').evaluateAll((tags) => tags.map((tag) => tag.ariaLabel?.split(',')[0]));

test.each(['en', 'ko'] as const)(
  'long names stay on their tags on a 360-wide phone (%s)',
  async (language) => {
    const store = await app.createStore({ teams: ['The Very Long Late Evening Team'] });
    await store.owner.send(intent('rooms', 'update', { id: store.roomId(1), label: 'Royal Suite' }));
    const [first] = await Promise.all(NAMES.map((name) => store.addStaff(name)));
    await store.owner.send(
      intent('staff_profiles', 'create', { id: crypto.randomUUID(), displayName: 'Teamless' }),
    );
    await store.assign(first, await store.startRoom(1, { minutesAgo: 130 }), { minutesAgo: 118 });
    const { page } = await openAttendance(app, store.owner, { size: 'smallPhone', language });

    await expect(page.getByTestId('tag')).toHaveCount(NAMES.length + 1);
    expect(await spills(page)).toEqual([]);
    expect(await page.getByTestId('rails').evaluate((rails) => rails.scrollWidth - rails.clientWidth)).toBe(
      0,
    );
  },
);

test('the rails of 80 people fit 1920×1080, and Tonight scrolls', async () => {
  const { logins } = await app.createSampleStore({ size: 'normal' });
  const { page } = await openAttendance(app, logins.manager, { size: 'wideCounter' });
  const overflow = (id: string) =>
    page.getByTestId(id).evaluate((area) => area.scrollHeight - area.clientHeight);

  await expect(page.getByTestId('tag')).toHaveCount(80);
  expect(await overflow('rails')).toBe(0);
  expect(await overflow('lanes')).toBeGreaterThan(0);
  expect(await spills(page)).toEqual([]);
});

test('of 800 people only those near the view are drawn, and scrolling reaches the last', async () => {
  const { logins } = await app.createSampleStore({ size: 'large' });
  const board = await openAttendance(app, logins.manager);
  await expect(board.ring('Team A')).toBeVisible();
  expect((await tagNames(board.page)).length).toBeLessThan(200);

  await board.page.getByTestId('rails').evaluate((rails) => (rails.scrollTop = rails.scrollHeight));
  await expect(board.ring('Team A')).toBeHidden();
  await board.page.getByTestId('tag').last().click();
  await expect(board.sheet()).toContainText('Team H');
});

test('a tag glides to its new place, the Tab key follows, and reduced motion keeps it still', async () => {
  const store = await app.createStore();
  await store.addStaff('Hana');
  await store.addStaff('Mina');
  const sora = await store.addStaff('Sora');
  const moving = await openAttendance(app, store.owner);
  const still = await openAttendance(app, store.owner, { context: { reducedMotion: 'reduce' } });
  for (const { page, tag } of [moving, still]) {
    await expect(tag('Sora, waiting 3rd')).toBeVisible();
    await page.getByTestId('rails').evaluate((rails) => {
      for (const kind of ['transitionrun', 'animationstart']) {
        rails.addEventListener(kind, () => rails.setAttribute(`data-${kind}`, ''));
      }
    });
  }

  await store.assign(sora, await store.startRoom(3));
  await expect(moving.page.locator('[data-transitionrun][data-animationstart]')).toBeVisible();
  await expect.poll(() => tagNames(still.page), { timeout: 30_000 }).toEqual(['Sora', 'Hana', 'Mina']);
  await expect(still.page.locator('[data-transitionrun], [data-animationstart]')).toBeHidden();

  await still.ring('Team A').focus();
  for (const key of ['Tab', 'Tab', 'Enter']) await still.page.keyboard.press(key);
  await expect(still.page.getByRole('dialog', { name: 'Hana' })).toBeVisible();
});

test('search and the team filter narrow tags, lanes and the list, where one tap clocks in', async () => {
  const store = await app.createStore();
  await store.addStaff('김미나');
  await store.addStaff('Sora');
  await store.addStaff('미나2', { team: 'Team B', onDuty: false });
  const board = await openAttendance(app, store.owner);

  await board.page.getByLabel('Search names').fill('ㅁㄴ');
  await expect(board.page.getByTestId('tag')).toHaveCount(2);
  await expect(board.page.getByTestId('lane')).toHaveCount(1);
  await board.button(/^Filter by team/).click();
  await board.sheet().getByRole('radio', { name: 'Team B' }).click();
  await board.button('Show as a list').click();
  await expect(board.page.getByTestId('person-row')).toHaveCount(1);
  await board.button('Clock in 미나2').click();
  await expect(board.page.getByTestId('person-row')).toContainText('waiting 1st');

  await board.page.getByLabel('Search names').fill('nobody');
  await board.button('Show everyone').click();
  await expect(board.page.getByTestId('person-row')).toHaveCount(3);
});

test('a stay on a lane opens its assignment, also on an earlier day', async () => {
  const { logins } = await app.createSampleStore({ size: 'small', days: 3 });
  const board = await openAttendance(app, logins.manager, { size: 'phone' });
  await board.button('Tonight').click();
  await expect(board.page.getByTestId('now-line')).toBeVisible();
  await board.button('Pick a day').click();
  await board.page.getByLabel('Business day').fill('2026-03-10');

  await expect(board.page.getByTestId('tonight')).toContainText('Tue 10 Mar');
  await expect(board.page.getByTestId('now-line')).toBeHidden();
  const stay = board.lane('.*, room ').first();
  const [name, room] = (await stay.getAttribute('aria-label'))!.split(', ');
  await stay.click();
  await expect(board.sheet()).toContainText(new RegExp(`${name}.*${room}`, 'i'));
});
