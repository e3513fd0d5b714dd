import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT } from '../../scripts/lib/paths';
import { untilStill } from '../support/screenshot';

/** Writes docs/images/<name>.png, small enough to commit. */
export async function docImage(image: string | Buffer, name: string, width: number) {
  await sharp(image)
    .resize({ width })
    .png({ palette: true, colors: 128, dither: 0 })
    .toFile(path.join(ROOT, 'docs/images', `${name}.png`));
}

export async function docShot(page: Page, name: string) {
  await untilStill(page);
  await docImage(await page.screenshot({ animations: 'disabled' }), name, 520);
}
