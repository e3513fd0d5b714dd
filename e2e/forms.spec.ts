import { expect, test } from './core/fixtures';

test('an open form follows another device, except where the user has typed', async ({
  app,
  account,
  device,
}) => {
  const plan = await account.seedPlan();
  const { id } = await account.seedExpense(plan.id, { memo: 'Tiles' });
  await device.signIn({ path: `/plan/${plan.id}/budget` });
  await app.button(/Tiles/).click();
  await app.field('Memo').fill('Tiles and grout');
  await account.request('PATCH', `/plans/${plan.id}/expenses/${id}`, { amountKrw: 72_000 });
  await device.foreground();
  await expect(app.field('Amount')).toHaveValue('72,000');
  await expect(app.field('Memo')).toHaveValue('Tiles and grout');

  const patch = app.page.waitForRequest((request) => request.method() === 'PATCH');
  await app.sheetButton('Save').click();
  expect((await patch).postDataJSON()).not.toHaveProperty('amountKrw');
  await expect
    .poll(() => account.expenses(plan.id))
    .toMatchObject([{ amountKrw: 72_000, memo: 'Tiles and grout' }]);
});

test('the plan form follows another device too', async ({ app, account, device, openPlan }) => {
  const plan = await openPlan({}, 'edit?then=back');
  await app.field('Name').fill('Mapo flat');
  await account.request('PATCH', `/plans/${plan.id}`, { budgetKrw: 41_000_000 });
  await device.foreground();
  await expect(app.field('Total budget')).toHaveValue('41,000,000');
  await app.button('Save').click();
  await expect
    .poll(() => account.plans())
    .toMatchObject([{ name: 'Mapo flat', budgetKrw: 41_000_000 }]);
});

test('a save that the device cannot store leaves its sheet in sight, to try again', async ({
  app,
  page,
  account,
  device,
  openPlan,
}) => {
  const plan = await openPlan({}, 'budget');
  await device.waitUntilKept();
  await app.button('Add expense').click();
  await app.field('Amount').fill('8,000');
  // The device's database is in a worker.
  const mend = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
    return () => (Worker.prototype.postMessage = postMessage);
  });
  await app.sheetButton('Save').click();
  await expect(app.sheet).toContainText('This device could not store the change');
  await expect(app.sheet).toHaveCSS('opacity', '1');

  await mend.evaluate((run) => void run());
  await app.sheetButton('Save').click();
  await expect(app.sheet).toHaveCount(0);
  await expect.poll(() => account.expenses(plan.id)).toMatchObject([{ amountKrw: 8_000 }]);
});

test('a save from an inner sheet leaves the one beneath in sight', async ({ app, openPlan }) => {
  await openPlan({ codes: ['wallpaper'] });
  await app.button('Share schedule').click();
  await app.page.getByRole('tab', { name: 'Notice' }).click();
  await app.sheetButton('Add site details').click();
  await app.field('Address and unit').fill('101동 1203호');
  await app.sheetButton('Save').click();
  await expect(app.sheetButton('Print on A4')).toBeVisible();
  await expect(app.sheet).toHaveCSS('opacity', '1');
});

test.describe('above a keyboard', () => {
  test.use({ viewport: { width: 390, height: 380 } });

  test('a refused form scrolls to its first error, each time', async ({ app, device, page }) => {
    await device.signIn();
    await app.button('Create').click();
    await app.fillPlan({ area: 'wide' });
    for (let round = 0; round < 2; round++) {
      await app.field('Name').click();
      await expect(app.field('Area')).not.toBeInViewport();
      await app.button('Save').click();
      await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
    }
  });
});
