import sharp from 'sharp';
import { samplePhoto } from '../../../../e2e/support/samplePhoto';
import type { Phone } from './support/Phone';
import type { RunningApp } from './support/RunningApp';
import { openPlan } from './support/signedIn';

async function openDefectForm() {
  const opened = await openPlan();
  await opened.app.press('Defects', 'tab');
  await opened.app.press('Add defect');
  return opened;
}

async function fullPhoto(phone: Phone, app: RunningApp) {
  const [image] = await app.waitFor(() =>
    app.screen.UNSAFE_getAllByProps({ resizeMode: 'contain' }),
  );
  return sharp(Buffer.from(phone.disk.read(image.props.source.uri))).metadata();
}

test('with the camera denied the library still works, and the link goes out by text', async () => {
  const { phone, app } = await openDefectForm();
  phone.photos.allowsCamera = false;
  await app.press('Take photo');
  await app.screen.findByText(/Camera access is off/);

  phone.photos.chosenCount = 2;
  await app.press('Choose photos');
  await app.screen.findByText('Photos (2 of 10)');
  await app.press('Save');
  await app.press('Share');
  await app.press('Create link');
  await app.press('Send by text');

  await app.waitFor(() => expect(phone.openedUrls).toHaveLength(1));
  const [scheme, body] = phone.openedUrls[0].split('body=');
  expect(scheme).toBe(phone.isIos ? 'sms:&' : 'sms:?');
  const url = /^Please check the defects at Our flat: (\S+)$/.exec(decodeURIComponent(body))![1];
  const shared = await (await fetch(url, { headers: { accept: 'application/json' } })).json();
  expect(shared.defects[0].photoPaths).toHaveLength(2);
  const photo = await fetch(phone.backend.url + shared.defects[0].photoPaths[0]);
  expect(await sharp(Buffer.from(await photo.arrayBuffer())).metadata()).toMatchObject({
    width: 2048,
    height: 1536,
  });
});

test('a photo taken offline outlives a purged cache, and shows again once it is uploaded', async () => {
  const { phone, account, plan, app } = await openDefectForm();
  phone.setConnected(false);
  await app.press('Take photo');
  await app.screen.findByText('Photos (1 of 10)');
  await app.press('Save');
  await app.screen.findByText('Waiting to upload');

  phone.kill();
  phone.disk.purgeCache();
  phone.setConnected(true);
  const again = phone.launch(`/plan/${plan.id}/defects`);
  await again.press('1 photo');
  await again.press('Photo 1');
  expect(await fullPhoto(phone, again)).toMatchObject({ width: 2048 });
  expect(await account.defects(plan.id)).toHaveLength(1);
});

test('a defect comes back with its photo when the app is killed in the camera and during the upload', async () => {
  const { phone, account, plan, app: first } = await openDefectForm();
  let app = first;
  const endInCamera = async (ended: 'activity' | 'process') => {
    const killed = phone.photos.interruptNextPick(() => phone.kill(), ended);
    app.fireEvent.press(
      await app.screen.findByRole('button', { name: 'Take photo', disabled: false }),
    );
    await killed;
    app = phone.launch();
  };
  phone.disk.writeToCache('ImagePicker/long-ago.jpeg', await samplePhoto(), Date.now() - 60_000);
  await app.fill('Location', 'Behind the door');
  await endInCamera('process');
  await app.screen.findByDisplayValue('Behind the door');
  await app.screen.findByText('Photos (1 of 10)');
  expect(phone.disk.files()).not.toContainEqual(expect.stringContaining('ImagePicker'));

  phone.photos.chosenCount = phone.isIos ? 0 : 1;
  await endInCamera('activity');
  await app.screen.findByText(phone.isIos ? /closed before a photo arrived/ : 'Photos (2 of 10)');

  await new Promise<void>((killed) => {
    phone.network.onAnswer = (request) => {
      if (!request.includes('/photos')) return;
      phone.network.onAnswer = undefined;
      killed(phone.kill());
    };
    app.fireEvent.press(app.screen.getByRole('button', { name: 'Save' }));
  });
  app = phone.launch(`/plan/${plan.id}/defects`);
  await app.press(phone.isIos ? '1 photo' : '2 photos');
  await app.waitFor(() =>
    expect(phone.disk.files()).not.toContainEqual(expect.stringContaining('document')),
  );
  const defects = await account.defects(plan.id);
  expect(defects).toMatchObject([{ location: 'Behind the door' }]);
  for (const path of defects[0].photoPaths) await account.request('HEAD', path);

  phone.setConnected(false);
  await app.press('Photo 1');
  expect(await fullPhoto(phone, app)).toMatchObject({ width: 2048 });
});

test('a transparent picture gets white behind it', async () => {
  const { phone, account, plan, app } = await openDefectForm();
  const clear = { width: 64, height: 64, channels: 4, background: '#00000000' } as const;
  phone.photos.png = await sharp({ create: clear }).png().toBuffer();
  await app.press('Choose photos');
  await app.screen.findByText('Photos (1 of 10)');
  await app.press('Save');

  const headers = { authorization: `Bearer ${account.session.token}` };
  const pixels = await app.waitFor(async () => {
    const [{ photoPaths }] = await account.defects(plan.id);
    const photo = await fetch(phone.backend.url + photoPaths[0], { headers });
    return sharp(Buffer.from(await photo.arrayBuffer()))
      .raw()
      .toBuffer();
  });
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});
