import type { Page } from 'playwright-core';

/** Returns a scene action that presses the first button of each name, in order. */
export function pressButtons(...names: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };
}
