import path from 'node:path';
import type { Page } from '@playwright/test';

const STILL_AFTER_MS = 150;
const LONGEST_WAIT_MS = 3000;

/** Resolves once the page has stopped changing. */
export function untilStill(page: Page) {
  return page.evaluate(
    ([quietMs, longestMs]) =>
      new Promise<void>((resolve) => {
        let timer = setTimeout(finish, quietMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, quietMs);
        });
        function finish() {
          observer.disconnect();
          resolve();
        }
        observer.observe(document, { subtree: true, childList: true, attributes: true });
        setTimeout(finish, longestMs);
      }),
    [STILL_AFTER_MS, LONGEST_WAIT_MS],
  );
}

/** Saves the screen under SCREENSHOT_DIR, if that is set. */
export async function screenshot(page: Page, name: string) {
  const dir = process.env.SCREENSHOT_DIR;
  if (!dir) return;
  await untilStill(page);
  await page.screenshot({ path: path.resolve(dir, `${name}.png`), animations: 'disabled' });
}
