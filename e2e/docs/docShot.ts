import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT } from '../../scripts/lib/paths';
import { untilStill } from '../support/screenshot';

/** Writes docs/images/<name>.png, small enough to commit. */
export async function docShot(page: Page, name: string) {
  await untilStill(page);
  await sharp(await page.screenshot({ animations: 'disabled' }))
    .resize({ width: 520 })
    .png({ palette: true, colors: 128, dither: 0 })
    .toFile(path.join(ROOT, 'docs/images', `${name}.png`));
}
