import sharp from 'sharp';
import { type Account, expect, expectAccessible, samplePhoto, test } from '../support';
import {
  addDefect,
  button,
  choosePhotos,
  jpegs,
  loadedImages,
  storedPhotos,
} from './defectActions';

async function uploadedPhoto(url: string, { session }: Account) {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${session.token}` },
  });
  return sharp(Buffer.from(await response.arrayBuffer()));
}

test('a defect is edited, marked fixed and deleted', async ({ page, device, account }) => {
  const plan = await account.seedPlan();
  const { photoPaths } = await account.seedDefect(plan.id, { photos: 2, notes: 'Hairline' });
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  const row = button(page, /Crack.*Bathroom wall/);
  await expect.poll(() => loadedImages(row)).toBe(1);
  await expectAccessible(page);

  await row.click();
  await expectAccessible(page);
  await button(page, 'Photo 2').click();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeAttached();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'Remove photo 1').click();
  await page.getByRole('radio', { name: 'Fixed' }).click();
  const patch = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  expect((await patch).postDataJSON()).toEqual({ status: 'fixed', removedPhotos: [photoPaths[0]] });
  await expect(page.getByText('0 open · 1 fixed')).toBeVisible();

  await row.click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No defects recorded')).toBeVisible();
  await expect.poll(() => account.defects(plan.id)).toEqual([]);
  await expectAccessible(page);
});

test('photos queued offline survive a reload, then show on a second device', async ({
  page,
  device,
  account,
  newDevice,
}) => {
  const plan = await account.seedPlan();
  const path = `/plan/${plan.id}/defects`;
  await device.signIn({ path });
  await device.goOffline();
  await addDefect(page, 'Under the sink', 2);
  await page.reload();
  const row = button(page, /Under the sink.*Waiting to upload/);
  await expect.poll(() => loadedImages(row)).toBe(1);

  await button(page, 'Share').click();
  await expect(page.getByText('Connect to share')).toBeVisible();
  await expect(button(page, 'Create link')).toBeDisabled();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await device.goOnline();
  await device.foreground();
  await expect(button(page, /Under the sink.*2 photos/)).toBeVisible();
  await expect.poll(() => storedPhotos(page, 'waiting-photos')).toBe(0);

  const other = await newDevice();
  await other.signIn({ path });
  await button(other.page, /Leak.*Under the sink/).click();
  for (const name of ['Photo 1', 'Photo 2'])
    await expect.poll(() => loadedImages(button(other.page, name))).toBe(1);
});

test('a half-written defect survives a restart, and discarding it leaves no files', async ({
  page,
  device,
  openPlan,
}) => {
  await openPlan({}, 'defects');
  await button(page, 'Add defect').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Drips when the tap runs');
  await button(page, 'Save').click();
  await expect(page.getByText('Add at least one photo')).toBeVisible();
  await choosePhotos(page, await jpegs(1), 'Take photo');
  await expect(button(page, 'Photo 1')).toBeVisible();

  const reopened = await device.restart('/');
  await expect(reopened.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Drips when the tap runs',
  );
  await expect.poll(() => loadedImages(button(reopened, 'Photo 1'))).toBe(1);

  await button(reopened, 'Close').click();
  await button(reopened, 'Discard').click();
  await expect.poll(() => storedPhotos(reopened, 'waiting-photos')).toBe(0);
  await reopened.reload();
  await expect(reopened.getByText('No defects recorded')).toBeVisible();
  await expect(reopened.getByRole('textbox', { name: 'Notes' })).toBeHidden();
});

test('rotated, transparent and WebP photos arrive small, upright and without EXIF', async ({
  backend,
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan();
  const sideways = sharp(await samplePhoto(0, { width: 4000, height: 3000 }))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const clear = sharp({
    create: { width: 64, height: 48, channels: 4, background: 'transparent' },
  });
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  await button(page, 'Add defect').click();
  await choosePhotos(page, [
    { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer: await sideways.toBuffer() },
    { name: 'clear.png', mimeType: 'image/png', buffer: await clear.png().toBuffer() },
    {
      name: 'chat.webp',
      mimeType: 'image/webp',
      buffer: await sharp(await samplePhoto())
        .webp()
        .toBuffer(),
    },
  ]);
  await expect(page.getByText('Photos (3 of 10)')).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, /3 photos/)).toBeVisible();

  const [{ photoPaths }] = await account.defects(plan.id);
  const [upright, png, webp] = await Promise.all(
    photoPaths.map((path) => uploadedPhoto(backend.url + path, account)),
  );
  expect(await upright.metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  expect((await upright.metadata()).exif).toBeUndefined();
  expect((await png.stats()).channels[0].min).toBeGreaterThan(250);
  expect(await webp.metadata()).toMatchObject({ width: 1200, height: 900 });
});

test('files that cannot be used are left out with the reason, and the rest are kept', async ({
  page,
  openPlan,
}) => {
  await openPlan({}, 'defects');
  await button(page, 'Add defect').click();

  await choosePhotos(page, [
    { name: 'quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') },
  ]);
  await expect(page.getByText('Those files could not be opened')).toBeVisible();

  // The start of an iPhone's HEIC file, a format that Chromium cannot decode.
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const [photo] = await jpegs(1);
  await choosePhotos(page, [
    { name: 'IMG_0001.HEIC', mimeType: 'image/heic', buffer: heic },
    {
      ...photo,
      name: 'huge.jpg',
      buffer: Buffer.concat([photo.buffer, Buffer.alloc(20 * 1024 ** 2)]),
    },
    photo,
  ]);
  await expect(page.getByText('Left out what could not be read as a photo')).toBeVisible();
  await expect(page.getByText('Left out what is over 20 MB or 60 megapixels')).toBeVisible();
  await expect(page.getByText('Photos (1 of 10)')).toBeVisible();
  await expectAccessible(page);

  await choosePhotos(page, await jpegs(12));
  await expect(page.getByText('A defect holds at most 10 photos')).toBeVisible();
  await expect(page.getByText('Photos (10 of 10)')).toBeVisible();
  await expect(button(page, 'Choose photos')).toBeHidden();
  expect(await storedPhotos(page, 'waiting-photos')).toBe(10);
});
