import { expect, test } from './core/fixtures';
import { BarsChart } from './support/BarsChart';
import { inspectScreen } from './support/inspectScreen';

const codes = [
  ...['protection', 'demolition', 'plumbing', 'windows', 'electrical', 'carpentry', 'tiling'],
  ...['bathroom', 'film', 'painting', 'wallpaper', 'flooring', 'kitchen', 'lighting', 'cleaning'],
];

test('eight rows fit a screen, and all the tasks are one tap away', async ({ app, openPlan }) => {
  await openPlan({ codes });
  await expect(app.rows).toHaveCount(codes.length);
  await expect(app.button('Save')).toBeHidden();
  // From here, four of the eight have a wait beneath them.
  await app.row('Tiling').evaluate((row) => row.scrollIntoView());
  for (const name of ['Tiling', 'Lights and switches'])
    await expect(app.row(name)).toBeInViewport({ ratio: 0.98 });

  await expect(app.row('Demolition')).not.toContainText('Haul away the debris');
  await app.button('Show tasks').click();
  await expect(app.row('Demolition')).toContainText('Haul away the debris');
});

test.describe('mid-renovation', () => {
  test.use({ now: '2027-03-15T09:00:00+09:00' });

  test('finished work folds away, and large text breaks nothing', async ({
    app,
    page,
    openPlan,
  }) => {
    const details = Object.fromEntries(codes.slice(0, 4).map((code) => [code, { status: 'done' }]));
    await openPlan({ codes, details });
    await expect(app.rows).toHaveCount(codes.length - 4);
    await expect(app.rows.first()).toContainText('Electrical wiring');
    await inspectScreen(page, 'timeline-under-way');

    await app.button(/^4 finished/).click();
    await expect(app.rows).toHaveCount(codes.length);
    await inspectScreen(page, 'timeline-under-way-large', { largeText: true });
  });
});

test('a row is dragged or stepped into place, as one undo step each', async ({
  app,
  page,
  openPlan,
}) => {
  await openPlan();
  await app.button('Reorder').click();
  await inspectScreen(page, 'reorder');
  const from = await page.getByTestId('handle-5').boundingBox();
  const to = await page.getByTestId('handle-3').boundingBox();
  await page.mouse.move(from.x + 20, from.y + 20);
  await page.mouse.down();
  await page.mouse.move(from.x + 20, from.y + 10, { steps: 2 });
  await page.mouse.move(to.x + 20, to.y + 10, { steps: 6 });
  await page.mouse.up();
  await expect(app.text('Flooring is now 3 of 5.')).toBeVisible();

  await app.button('Move Flooring down').press('Enter');
  await expect(app.text('Flooring is now 4 of 5.')).toBeVisible();
  await expect(app.button('Move Flooring down')).toBeFocused();

  await app.button('Undo').click();
  await app.button('Done').click();
  await expect(app.rows.nth(2)).toContainText('Flooring');
  await app.button('Undo').click();
  await expect(app.rows.nth(4)).toContainText('Flooring');
});

test('a pin in the wrong year stands above Save on every tab', async ({ app, page, openPlan }) => {
  await openPlan();
  await app.pin('Flooring', '2028-03-22');
  await expect(app.row('Flooring')).toContainText('Pinned: check the date');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await app.button(/^Check the year: Flooring is pinned to Wed 22 Mar 2028/).click();
  await expect(app.field('Pinned start date')).toHaveValue('2028-03-22');
});

test('a flexible bar lands where it is dropped, and the rows follow the dates', async ({
  app,
  page,
  openPlan,
}) => {
  await openPlan({ codes: ['waterproofing', 'aircon_piping', 'tiling'], arrangement: 'flexible' });
  const chart = await new BarsChart(page).open();
  await chart.hold(2);
  const { y } = await chart.box(2);
  await chart.moveDays(7);
  await expect(chart.readout).toContainText('Tue 16 Mar');
  expect((await chart.box(2)).y).toBe(y);
  await chart.release();
  await expect(chart.row('Air-conditioner piping')).toHaveAccessibleName(/Tue 16 Mar.*Pinned/);
});
