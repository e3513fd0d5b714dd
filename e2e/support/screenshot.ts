import path from 'node:path';
import type { Page } from '@playwright/test';
import { CACHE_DIR } from '../../scripts/lib/paths';

const STILL_AFTER_MS = 150;

/** Saves the screen, once it has stopped moving, under SCREENSHOT_DIR or .cache/screenshots. */
export async function screenshot(page: Page, name: string) {
  const file = path.resolve(
    process.env.SCREENSHOT_DIR ?? path.join(CACHE_DIR, 'screenshots'),
    `${name}.png`,
  );
  let previous = await page.screenshot();
  for (let tries = 0; tries < 10; tries++) {
    await page.waitForTimeout(STILL_AFTER_MS);
    const current = await page.screenshot({ path: file });
    if (current.equals(previous)) break;
    previous = current;
  }
  return file;
}
