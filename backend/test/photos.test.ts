import { randomUUID } from 'node:crypto';
import { LIMITS } from '@chagok/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { newDefect, plainImage, plainJpeg } from '../testing/samples';
import { addDefect, addPlan } from '../testing/furnish';
import { furnishedBackend, refusal, startBackend } from './support/backend';

async function uploaded(user, bytes, size = 'full') {
  const { status, body } = await user.upload(bytes);
  expect(status).toBe(201);
  return user.ok('GET', `${body.path}?size=${size}`);
}

async function colourAt(jpeg, left, top) {
  const pixel = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((value) => Math.round(value / 255));
}

/** 60 by 40, blue, with its top left corner red. */
async function marked() {
  const corner = { create: { width: 20, height: 20, channels: 3, background: '#f00' } };
  const base = sharp({ create: { width: 60, height: 40, channels: 3, background: '#00f' } });
  return sharp(
    await base
      .composite([{ input: corner, left: 0, top: 0 }])
      .png()
      .toBuffer(),
  ).removeAlpha();
}

const noise = () =>
  sharp({
    create: {
      width: 400,
      height: 300,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

test('a photo is turned upright, whichever way the phone was held', async () => {
  const user = await (await startBackend()).user();
  // Where each EXIF orientation puts the stored top left corner.
  const corners = {
    1: [5, 5],
    2: [55, 5],
    3: [55, 35],
    4: [5, 35],
    5: [5, 5],
    6: [35, 5],
    7: [35, 55],
    8: [5, 55],
  };

  for (const [orientation, corner] of Object.entries(corners)) {
    const photo = await uploaded(
      user,
      await (await marked()).withMetadata({ orientation: +orientation }).jpeg().toBuffer(),
    );

    expect((await sharp(photo).metadata()).width).toBe(+orientation < 5 ? 60 : 40);
    expect(await colourAt(photo, ...corner), orientation).toEqual([1, 0, 0]);
  }
});

test('a photo loses its EXIF, its position and anything appended to it', async () => {
  const user = await (await startBackend()).user();
  const exif = {
    IFD0: { Make: 'PrivateMake' },
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' },
  };
  const original = Buffer.concat([
    await plainImage().withExif(exif).jpeg().toBuffer(),
    Buffer.from('PrivateVideo'),
  ]);
  expect((await sharp(original).metadata()).exif).toBeDefined();

  for (const size of ['full', 'thumb']) {
    const photo = await uploaded(user, original, size);
    expect((await sharp(photo).metadata()).exif).toBeUndefined();
    expect(photo.includes('Private')).toBe(false);
  }
});

test.each([
  ['PNG', (image) => image.png()],
  ['interlaced 16-bit PNG', (image) => image.toColourspace('rgb16').png({ progressive: true })],
  ['WebP', (image) => image.webp()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['CMYK JPEG', (image) => image.withIccProfile('cmyk').toColourspace('cmyk').jpeg()],
  ['wide-gamut JPEG', (image) => image.withIccProfile('p3').jpeg()],
])('a %s becomes an ordinary JPEG with the same colours', async (_, encode) => {
  const user = await (await startBackend()).user();

  const photo = await uploaded(user, await encode(await marked()).toBuffer());

  expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', width: 60 });
  expect(await colourAt(photo, 5, 5)).toEqual([1, 0, 0]);
});

test('a transparent background turns white, not black', async () => {
  const user = await (await startBackend()).user();
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } });

  expect(await colourAt(await uploaded(user, await clear.png().toBuffer()), 0, 0)).toEqual([
    1, 1, 1,
  ]);
});

test('a JPEG with stray bytes between its parts, as some phones write, is accepted', async () => {
  const user = await (await startBackend()).user();
  const jpeg = await noise().jpeg().toBuffer();
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));

  const photo = await uploaded(
    user,
    Buffer.concat([jpeg.subarray(0, scan), Buffer.alloc(3), jpeg.subarray(scan)]),
  );

  expect((await sharp(photo).metadata()).width).toBe(400);
});

test('a large photo is scaled down and has a thumbnail', async () => {
  const user = await (await startBackend()).user();
  const original = await plainImage(4000, 3000).jpeg().toBuffer();

  expect(await sharp(await uploaded(user, original)).metadata()).toMatchObject({
    width: 2560,
    height: 1920,
  });
  expect(await sharp(await uploaded(user, original, 'thumb')).metadata()).toMatchObject({
    width: 480,
    height: 360,
  });
});

const cutShort = (bytes) => bytes.subarray(0, bytes.length / 2);

test.each([
  ['an empty file', async () => Buffer.alloc(0), /JPEG, PNG or WebP/],
  ['text', async () => Buffer.from('<html>not a photo</html>'), /JPEG, PNG or WebP/],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    /JPEG/,
  ],
  ['TIFF', () => plainImage().tiff().toBuffer(), /JPEG/],
  ['HEIF', () => plainImage().heif({ compression: 'av1' }).toBuffer(), /HEIC/],
  ['half a JPEG', async () => cutShort(await noise().jpeg().toBuffer()), /damaged/],
  ['half a PNG', async () => cutShort(await noise().png().toBuffer()), /damaged/],
])('%s is refused with the reason, and nothing is kept', async (_, make, reason) => {
  const { user, rows, photoFiles } = await startBackend();

  const answer = await (await user()).upload(await make());

  expect(answer).toMatchObject(refusal(415, 'not_an_image', 'photo'));
  expect(answer.body.message).toMatch(reason);
  expect((await rows()).photos).toEqual([]);
  expect(await photoFiles()).toEqual([]);
});

test('an upload needs an id and a photo, in either order', async () => {
  const user = await (await startBackend()).user();
  const photo = new Blob([await plainJpeg()]);
  function post(...parts) {
    const form = new FormData();
    for (const part of parts) form.append(...part);
    return user.postForm('/photos', form);
  }

  expect((await post(['photo', photo], ['id', randomUUID()])).status).toBe(201);
  expect(await post(['photo', photo])).toMatchObject(refusal(400, 'invalid', 'id'));
  expect(await post(['id', '../up'], ['photo', photo])).toMatchObject(
    refusal(400, 'invalid', 'id'),
  );
  expect(await post(['id', randomUUID()], ['photo', 'text'])).toMatchObject(
    refusal(400, 'invalid', 'photo'),
  );
  expect(await post(['id', randomUUID()], ['photo', photo], ['photo', photo])).toMatchObject(
    refusal(400, 'invalid', 'body'),
  );
  expect(await user.call('POST', '/photos', { id: randomUUID() })).toMatchObject(
    refusal(400, 'invalid', 'body'),
  );
});

test('a repeated upload is stored once, and is cached privately', async () => {
  const { user, rows } = await startBackend();
  const [owner, id, jpeg] = [await user(), randomUUID(), await plainJpeg()];

  const answers = await Promise.all([owner.upload(jpeg, id), owner.upload(jpeg, id)]);

  expect(answers).toMatchObject(
    Array(2).fill({ status: 201, body: { id, path: `/photos/${id}` } }),
  );
  expect((await rows()).photos).toHaveLength(1);
  expect((await owner.call('GET', `/photos/${id}`)).headers.get('cache-control')).toMatch(
    /^private.*immutable/,
  );
});

test('a full account refuses photos until a defect is deleted', async () => {
  const { db, owner, plan, defect } = await furnishedBackend();
  await db
    .updateTable('photos')
    .set({ bytes: LIMITS.photoBytesPerUser - 1 })
    .execute();

  expect(await owner.upload(await plainJpeg())).toMatchObject(refusal(409, 'photo_quota'));

  await owner.ok('DELETE', `/plans/${plan.id}/defects/${defect.id}`);
  expect((await owner.upload(await plainJpeg())).status).toBe(201);
});

test('deleting a defect erases its photos, but not one that another defect names', async () => {
  const { owner, plan, photoFiles } = await furnishedBackend();
  const {
    id,
    photoPaths: [own, common],
  } = await addDefect(owner, plan.id, {}, 2);
  await owner.ok('POST', `/plans/${plan.id}/defects`, newDefect([common]));

  await owner.ok('DELETE', `/plans/${plan.id}/defects/${id}`);

  expect((await owner.call('GET', own)).status).toBe(404);
  expect((await owner.call('GET', common)).status).toBe(200);
  await expect.poll(photoFiles).toHaveLength(4);
});

test('a defect keeps its photos in the order given', async () => {
  const { owner, plan, defect } = await furnishedBackend();
  const photoPaths = Array.from({ length: 10 }, () => `/photos/${randomUUID()}`);

  expect(await owner.ok('PATCH', `/plans/${plan.id}/defects/${defect.id}`, { photoPaths })).toEqual(
    { ...defect, photoPaths },
  );
});

test.each(['defect', 'plan'])('a photo taken off a defect goes with the %s', async (deleted) => {
  const { user, photoFiles } = await startBackend();
  const owner = await user();
  const plan = await addPlan(owner);
  const planUrl = `/plans/${plan.id}`;
  const { id, photoPaths } = await addDefect(owner, plan.id, {}, 2);
  const defectUrl = `${planUrl}/defects/${id}`;
  await owner.ok('PATCH', defectUrl, { photoPaths: photoPaths.slice(1) });

  await owner.ok('DELETE', deleted === 'plan' ? planUrl : defectUrl);

  expect((await owner.call('GET', photoPaths[0])).status).toBe(404);
  expect(await photoFiles()).toEqual([]);
});
