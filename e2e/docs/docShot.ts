import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { ROOT } from '../../scripts/lib/paths';
import { screenshot } from '../support';

/** Writes docs/images/<name>.png, small enough to commit. */
export async function docShot(page: Page, name: string) {
  await sharp(await screenshot(page, `docs-${name}`))
    .resize({ width: 520 })
    .png({ palette: true, colors: 128, dither: 0 })
    .toFile(path.join(ROOT, 'docs/images', `${name}.png`));
}
