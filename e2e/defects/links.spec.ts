import { expect, expectAccessible, test } from '../support';
import { addDefect, button, createLink, loadedImages } from './defectActions';

const DAY_MS = 86_400_000;

test.use({ standIn: true, permissions: ['clipboard-read', 'clipboard-write'] });

test('acceptance 8: a link shows the defect and its 3 photos in a browser without the app', async ({
  page,
  device,
  account,
  newDevice,
}) => {
  const plan = await account.seedPlan();
  await account.seedDefect(plan.id, { location: 'Not for this crew' });
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  await addDefect(page, 'Balcony <b>ceiling</b>', 3);
  const url = await createLink(page, ['Balcony']);
  await expectAccessible(page);
  await button(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  const { page: worker } = await newDevice();
  await worker.goto(url);
  await expect(worker.getByRole('heading', { name: 'Our flat' })).toBeVisible();
  await expect(worker.getByText('Balcony <b>ceiling</b>')).toBeVisible();
  await expect(worker.getByText('Not for this crew')).toBeHidden();
  await expect.poll(() => loadedImages(worker)).toBe(3);
  const { width, stretch } = await worker
    .getByRole('img')
    .first()
    .evaluate((image: HTMLImageElement) => ({
      width: image.width,
      stretch: image.width / image.height / (image.naturalWidth / image.naturalHeight),
    }));
  expect(width).toBeGreaterThan(300);
  expect(stretch).toBeCloseTo(1, 1);
});

test('acceptance 9: a link opened 8 days on has expired', async ({
  page,
  device,
  account,
  backend,
  newDevice,
  problems,
}) => {
  const plan = await account.seedPlan();
  await account.seedDefect(plan.id);
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  const url = await createLink(page, ['Bathroom wall']);
  await button(page, 'Close').click();
  await expect(button(page, /1 defect.*Expires Wed 13 Jan, 10:/)).toBeVisible();

  await backend.advanceClock(8 * DAY_MS);
  problems.allowStatus(410);
  const { page: worker } = await newDevice();
  expect((await worker.goto(url))?.status()).toBe(410);
  await expect(worker.getByText('This link has expired')).toBeVisible();

  await device.setNow('2027-01-14T10:00:00+09:00');
  await page.reload();
  await expect(button(page, /Bathroom wall/)).toBeVisible();
  await expect(page.getByText('Active links')).toBeHidden();
});

test('a link to all open defects is listed, sent again and revoked', async ({
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan();
  await account.seedDefect(plan.id, { location: 'Hall' });
  await account.seedDefect(plan.id, { location: 'Kitchen' });
  await account.seedDefect(plan.id, { location: 'Bedroom', status: 'fixed' });
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  const url = await createLink(page, ['All open defects']);
  await button(page, 'Close').click();
  await button(page, /^(Hall|Kitchen) \(\w+\), (Hall|Kitchen) \(\w+\) 2 defects/).click();
  await expect(page.getByText(url)).toBeVisible();
  await button(page, 'Close').click();
  await expectAccessible(page);
  expect((await fetch(url)).status).toBe(200);

  await button(page, /^Revoke the link/).click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('Active links')).toBeHidden();
  await expect.poll(async () => (await fetch(url)).status).toBe(410);
});

test('a revoke that the server has not taken is shown as such, also at sign-out', async ({
  page,
  device,
  account,
}) => {
  const plan = await account.seedPlan();
  await account.seedDefect(plan.id);
  await device.signIn({ path: `/plan/${plan.id}/defects` });
  const url = await createLink(page, ['Bathroom wall']);
  await button(page, 'Close').click();
  await device.failRequests('**/shares/*');

  await button(page, /^Revoke the link/).click();
  await button(page, 'Revoke').click();
  await expect(page.getByText('Not revoked yet')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Sign out').click();
  await expect(page.getByText('is not revoked yet, and will still open')).toBeVisible();
  expect((await fetch(url)).status).toBe(200);

  await page.unroute('**/shares/*');
  await page.goto(`/plan/${plan.id}/defects`);
  await expect.poll(async () => (await fetch(url)).status).toBe(410);
  await expect(button(page, 'Add defect')).toBeVisible();
  await expect(page.getByText('Active links')).toBeHidden();
});

test('no link is made while a photo cannot be uploaded', async ({
  page,
  device,
  account,
  openPlan,
}) => {
  await openPlan({}, 'defects');
  await device.failRequests('**/photos');
  await addDefect(page, 'Hall', 1);
  await button(page, 'Share').click();
  await button(page, 'Create link').click();
  await expect(page.getByText(/are not uploaded yet/)).toBeVisible();
  expect(await account.request('GET', '/shares')).toEqual([]);

  await page.unroute('**/photos');
  await button(page, 'Create link').click();
  await expect(button(page, 'Copy link')).toBeVisible();
});
