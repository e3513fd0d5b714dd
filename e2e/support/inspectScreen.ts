import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './expectAccessible';
import { screenshot, untilStill } from './screenshot';

const TARGET_SIZE = 44;

/** Doubles each text's size, as a phone's largest font setting does, and leaves the boxes alone. */
export function doubleText(page: Page) {
  return page.locator(':is(.text, [dir]):not([data-doubled])').evaluateAll((texts) => {
    for (const text of texts) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      if (fontFamily.includes('ionicons')) continue;
      text.dataset.doubled = '';
      text.style.fontSize = `calc(${fontSize} * 2)`;
      text.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}

/** Texts and controls that reach past the screen's sides, and controls too small for a thumb. */
function misfits(page: Page) {
  const controls =
    'input:not([role=switch]), textarea, [role=switch]:not(input), [role=button], [role=tab], [role=radio], [role=checkbox]';
  return page
    .locator(`.text, [dir], ${controls}`)
    .filter({ visible: true })
    .evaluateAll(
      (elements, [selector, least]) =>
        elements.flatMap((element) => {
          const { left, right, width, height } = element.getBoundingClientRect();
          const name = element.ariaLabel ?? element.textContent;
          if (left < -1 || right > innerWidth + 1) return `spills: ${name}`;
          const isSmall = element.matches(selector) && Math.round(Math.min(width, height)) < least;
          return isSmall ? `small: ${name}` : [];
        }),
      [controls, TARGET_SIZE] as const,
    );
}

/** Fails if anything is cut off, too small or flagged by axe. */
export async function inspectScreen(page: Page, name: string, { largeText = false } = {}) {
  await untilStill(page);
  if (largeText) await doubleText(page);
  await screenshot(page, name);
  await expect.poll(() => misfits(page), name).toEqual([]);
  if (!largeText) await expectAccessible(page);
}
