import { screenshot } from '../support';
import { expect, test } from './fixtures';

test.use({ now: '2027-03-10T09:00:00+09:00' });

test('a renovation slips twice, and what happened outlasts Discard and a restart', async ({
  app,
  page,
  device,
  account,
  openPlan,
}) => {
  const plan = await openPlan({ codes: ['plumbing', 'waterproofing', 'tiling', 'bathroom'] });

  // The plumber comes two days late, and a double tap is one step.
  await app.button('Started today').first().dblclick();
  await expect(app.row('Plumbing')).toContainText('In progress');
  await app.button('Finished today').click();
  await screenshot(page, 'facts-recorded');
  await app.button(/^Undo: Plumbing: done/).click();
  await expect(app.row('Plumbing')).toContainText('In progress');
  await app.button('Finished today').click();
  await expect(app.row('Plumbing')).toContainText('Done');
  await expect(app.row('Waterproofing')).toContainText('Thu 11 Mar');

  // Nothing is saved, and the waterproofing is ticked off a day later, as it is shown.
  await device.wakeOn('2027-03-12');
  await screenshot(page, 'facts-overdue');
  await app.button('Done as planned').click();
  await expect(app.row('Waterproofing')).toContainText('Done');
  await app.button('Discard').click();
  await app.sheetButton('Discard').click();
  await expect(app.row('Tiling')).toContainText('starts 2 days early');
  await screenshot(page, 'facts-discarded');
  await app.button('Review the new dates').click();
  await expect(app.row('Tiling')).toContainText('Mon 15 Mar – Wed 17 Mar');
  await app.button('Save').click();
  await app.sheetButton('Done').click();

  // The tiler comes a day late too.
  await device.wakeOn('2027-03-16');
  await expect(app.row('Tiling')).toContainText('Overdue');
  await app.button('Started today').click();
  await expect(app.row('Bathroom fixtures')).toContainText('Mon 22 Mar');
  await expect
    .poll(async () =>
      (await account.processes(plan.id)).map((it) => [it.actualStart, it.actualEnd]),
    )
    .toEqual([
      ['2027-03-10', '2027-03-10'],
      ['2027-03-11', '2027-03-11'],
      ['2027-03-16', null],
      [null, null],
    ]);
  await page.reload();
  await app.inProcess('Tiling', async () => {
    await app.field('Started on').fill('2027-03-17');
    await expect(app.text('That day is still ahead')).toBeVisible();
    await expect(app.text('Work started on Tue 16 Mar')).toBeVisible();
    await screenshot(page, 'facts-refused');
  });
});

test('a wait that is too long is not dropped without a word', async ({ app, openPlan }) => {
  await openPlan();
  await app.row('Wallpaper').getByRole('button').click();
  await app.button('Wait and order').click();
  await app.field('Days to wait afterwards').fill('999');
  await app.sheetButton('Done').click();
  await expect(app.text('The wait was not changed. It can be 0 to 60 days.')).toBeVisible();
});

test('starting on a floor that may still be wet is asked about first', async ({
  app,
  device,
  openPlan,
}) => {
  await openPlan({
    codes: ['waterproofing', 'tiling'],
    details: { waterproofing: { status: 'doing' } },
  });
  await device.wakeOn('2027-03-11');
  await app.inProcess('Tiling', async () => {
    await app.page.getByRole('radio', { name: 'In progress' }).click();
    await expect(app.sheet).toContainText('Waterproofing is not marked as done');
    await screenshot(app.page, 'facts-wet');
    await app.sheetButton('Cancel').click();
    await expect(app.page.getByRole('radio', { name: 'To do' })).toBeChecked();
    await app.page.getByRole('radio', { name: 'In progress' }).click();
    await app.sheetButton('Record the start anyway').dblclick();
  });
  await expect(app.row('Tiling')).toContainText(/In progress.*starts 3 days early/);
});
