import sharp from 'sharp';
import { newPhone } from './support/Phone';

async function openDefectForm() {
  const phone = await newPhone();
  const account = await phone.backend.account();
  const plan = await account.seedPlan({ codes: ['tiling'] });
  const app = phone.launch();
  await app.signIn();
  await app.press(/^Our flat/);
  await app.press('Defects', 'tab');
  await app.press('Add defect');
  return { phone, account, plan, app };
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
  const { source } = (
    await again.waitFor(() => again.screen.UNSAFE_getAllByProps({ resizeMode: 'contain' })[0])
  ).props;
  expect(await sharp(Buffer.from(phone.disk.read(source.uri))).metadata()).toMatchObject({
    width: 2048,
  });
  expect(await account.defects(plan.id)).toHaveLength(1);
});

test('a defect being written comes back, with its photo, when the app is ended mid-pick', async () => {
  const { phone, account, plan, app } = await openDefectForm();
  await app.fill('Location', 'Behind the door');
  const killed = phone.photos.interruptNextPick(() => phone.kill());
  app.fireEvent.press(app.screen.getByRole('button', { name: 'Take photo' }));
  await killed;

  const again = phone.launch();
  await again.screen.findByDisplayValue('Behind the door');
  // Only Android hands over the result of the pick that it cut short.
  if (phone.isIos) await again.press('Take photo');
  await again.screen.findByText('Photos (1 of 10)');
  await again.press('Save');
  await again.waitFor(async () =>
    expect(await account.defects(plan.id)).toMatchObject([{ location: 'Behind the door' }]),
  );
});
