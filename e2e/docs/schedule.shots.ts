import { expect, test } from '../core/fixtures';
import { BarsChart } from '../support/BarsChart';
import { docShot } from './docShot';

const QUOTES = {
  protection: 300_000,
  demolition: 2_800_000,
  plumbing: 1_500_000,
  waterproofing: 800_000,
  electrical: 1_800_000,
  carpentry: 4_500_000,
  tiling: 4_200_000,
  bathroom: 2_600_000,
  film: 1_700_000,
  wallpaper: 2_400_000,
  flooring: 3_800_000,
  kitchen: 6_500_000,
  lighting: null,
  cleaning: null,
};

const seed = {
  codes: Object.keys(QUOTES),
  startDate: '2027-04-26',
  areaM2: 84.9,
  moveInDate: '2027-06-25',
  details: Object.fromEntries(
    Object.entries(QUOTES).map(([code, estimateKrw], index) => [
      code,
      { estimateKrw, contactPhone: '010-2000-0000', status: ['done', 'doing'][index] ?? 'todo' },
    ]),
  ),
};

test.use({ now: '2027-04-28T09:00:00+09:00' });

test('the schedule guide', async ({ app, page, openPlan }) => {
  await openPlan(seed);
  await expect(app.rows).toHaveCount(14);
  await docShot(page, 'timeline');

  await app.menu('Pick processes');
  await docShot(page, 'picker');
  await app.button('Back').click();
  await app.menu('Estimates');
  await docShot(page, 'estimates');
  await app.button('Done').click();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await app.button(/^Next month/).click();
  await docShot(page, 'calendar');
  await page.getByRole('tab', { name: 'Timeline' }).click();

  await app.pin('Carpentry', '2027-05-11');
  await new BarsChart(page).open();
  await docShot(page, 'bars');
  await app.button('Save').click();
  await docShot(page, 'tell-crews');
  await app.sheetButton('Done').click();

  await page.getByRole('tab', { name: 'Timeline' }).click();
  await app.inProcess('Bathroom fixtures', async () => {
    await app.field('Pinned start date').fill('2027-05-21');
    await expect(app.text('Short wait')).toBeVisible();
    await docShot(page, 'process');
  });
  await app.button('Save').click();
  await docShot(page, 'warnings');
});

test('reordering', async ({ app, page, openPlan }) => {
  await openPlan(seed);
  await app.button('Reorder').click();
  await docShot(page, 'reorder');
});

test('the views of a flexible plan', async ({ page, openPlan }) => {
  await openPlan({
    ...seed,
    details: {},
    startDate: '2027-05-10',
    arrangement: 'flexible',
    sharesDays: true,
  });
  await page
    .getByRole('listitem')
    .nth(2)
    .evaluate((row) => row.scrollIntoView());
  await docShot(page, 'timeline-shared-days');
  await new BarsChart(page).open();
  await docShot(page, 'bars-holds');
});

test.describe(() => {
  test.use({ language: 'ko' });

  test('the Timeline in Korean', async ({ page, openPlan }) => {
    await openPlan({ ...seed, name: '우리 집' });
    await page
      .getByText('방수', { exact: true })
      .evaluate((row) => row.closest('[role=listitem]').scrollIntoView());
    await docShot(page, 'timeline-ko');
  });
});
