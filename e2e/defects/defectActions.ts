import type { Page } from '@playwright/test';
import { expect, samplePhoto } from '../support';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** The topmost one, as a sheet's buttons lie over the screen's. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

export function jpegs(count: number): Promise<ChosenFile[]> {
  const jpeg = async (_: unknown, index: number) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await samplePhoto(index),
  });
  return Promise.all(Array.from({ length: count }, jpeg));
}

export async function choosePhotos(page: Page, files: ChosenFile[], source = 'Choose photos') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles(files);
}

export async function addDefect(page: Page, location: string, photoCount: number) {
  await button(page, 'Add defect').click();
  await choosePhotos(page, await jpegs(photoCount));
  await expect(page.getByText(`Photos (${photoCount} of 10)`)).toBeVisible();
  await page.getByRole('radio', { name: 'Leak' }).click();
  await page.getByRole('textbox', { name: 'Location' }).fill(location);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Add defect' })).toBeHidden();
}

/** Gives the link's address. */
export async function createLink(page: Page, locations: string[]) {
  await button(page, 'Share').click();
  for (const name of locations) await page.getByRole('checkbox', { name }).check();
  await button(page, 'Create link').click();
  return page.getByText(/\/s\/[\w-]{22}$/).innerText();
}

/** How many pictures under `scope` really have pixels. */
export function loadedImages(scope: Pick<Page, 'locator'>) {
  return scope
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter(({ naturalWidth }) => naturalWidth > 0).length,
    );
}

/** How many files this browser holds in one of the app's photo stores. */
export function storedPhotos(page: Page, store: 'waiting-photos' | 'photo-copies') {
  return page.evaluate(async (name) => {
    if (!(await indexedDB.databases()).some((database) => database.name === name)) return 0;
    const settled = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open(name));
    return settled(database.transaction('photos').objectStore('photos').count());
  }, `chagok-${store}`);
}
