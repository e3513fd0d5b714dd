import { randomUUID } from 'node:crypto';
import { expect, test } from './core/fixtures';
import { button, choosePhotos, jpegs, loadedImages, storedPhotos } from './defects/defectActions';
import { expectAccessible } from './support';

test('a double tap does not reach the next screen, and a stepper takes both taps', async ({
  app,
  device,
  page,
}) => {
  await device.signIn();
  await app.button('Create').dblclick();
  await expect(app.field('Name')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await app.fillPlan();
  await app.button('Save').click();
  await app.checkbox('Demolition').click();
  await app.button('Arrange').dblclick();

  await app.row('Demolition').getByRole('button').click();
  await expect(app.field('Work days')).toHaveValue('2');
  await app.button('Work days: one more').dblclick();
  await expect(app.field('Work days')).toHaveValue('4');
  await app.button('Back to schedule').dblclick();
  await expect(app.button('Save')).toBeEnabled();
});

test('a double tap removes one non-work day', async ({ app, account, device }) => {
  for (const date of ['2027-04-27', '2027-04-28', '2028-01-04'])
    await account.request('POST', '/me/off-days', { id: randomUUID(), date });
  await device.signIn({ path: '/settings' });
  await app.button(/^Remove Tue 27 Apr/).dblclick();
  await app.button(/^Remove Tue 4 Jan 2028/).click();
  await expect
    .poll(() => account.request('GET', '/me/off-days'))
    .toMatchObject([{ date: '2027-04-28' }]);
});

test('a double tap removes one photo, and Undo puts it back', async ({ openPlan, page }) => {
  await openPlan({}, 'defects');
  await button(page, 'Add defect').click();
  await choosePhotos(page, await jpegs(3));
  await button(page, 'Remove photo 1').dblclick();
  await expect(page.getByText('Photos (2 of 10)')).toBeVisible();
  await button(page, 'Undo: Photo removed').click();
  await expect(page.getByText('Photos (3 of 10)')).toBeVisible();
  await expect.poll(() => loadedImages(button(page, 'Photo 1'))).toBe(1);

  await button(page, 'Remove photo 3').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, /2 photos/)).toBeVisible();
  await expect(button(page, 'Undo: Photo removed')).toBeHidden();
  await expect.poll(() => storedPhotos(page, 'waiting-photos')).toBe(0);
});
