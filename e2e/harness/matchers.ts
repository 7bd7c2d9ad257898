import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator } from 'playwright-core';
import { expect, type MatcherState } from 'vitest';
import { PATIENCE_MS } from './browser';

type Text = string | RegExp;

/** Makes a matcher that reads a locator again and again until it matches or, after `.not`, stops matching. */
function waiting<Found, Wanted = void>(
  wording: string,
  read: (locator: Locator) => Promise<Found>,
  matches: (found: Found, wanted: Wanted) => boolean,
) {
  return async function (this: MatcherState, locator: Locator, wanted: Wanted) {
    const deadline = Date.now() + PATIENCE_MS;
    let found = await read(locator);
    while (matches(found, wanted) === Boolean(this.isNot) && Date.now() < deadline) {
      await sleep(50);
      found = await read(locator);
    }
    const pass = matches(found, wanted);
    const shown = pass === Boolean(this.isNot) ? await locator.page().locator('body').innerText() : '';
    const message = (): string =>
      `Expected ${String(locator)} ${this.isNot ? 'not ' : ''}to ${wording} ${wanted ?? ''}\n` +
      `Found: ${JSON.stringify(found)}\nThe page shows: ${shown.replace(/\s+/g, ' ').slice(0, 1500)}`;
    return { pass, message };
  };
}

const visibleCount = (locator: Locator): Promise<number> => locator.filter({ visible: true }).count();
const text = async (locator: Locator): Promise<string> =>
  (await locator.innerText()).replace(/\s+/g, ' ').trim();
const is = (found: string, wanted: Text): boolean =>
  wanted instanceof RegExp ? wanted.test(found) : found === wanted;
const has = (found: string, wanted: Text): boolean => is(found, wanted) || found.includes(String(wanted));

// Screens further down the navigation stack stay in the page, hidden, so only what is visible is counted.
expect.extend({
  toBeVisible: waiting('be visible', visibleCount, (count) => count > 0),
  toBeHidden: waiting('be hidden', visibleCount, (count) => count === 0),
  toHaveCount: waiting('have a count of', visibleCount, (count, wanted: number) => count === wanted),
  toHaveText: waiting('have the text', text, is),
  toContainText: waiting('contain the text', text, has),
  toHaveValue: waiting('have the value', (locator) => locator.inputValue(), is),
  toBeEnabled: waiting('be enabled', (locator) => locator.isEnabled(), Boolean),
  toBeDisabled: waiting('be disabled', (locator) => locator.isDisabled(), Boolean),
  toBeChecked: waiting('be checked', (locator) => locator.isChecked(), Boolean),
});
