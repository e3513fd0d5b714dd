import { formatFor } from '../support/appWords';
import { inspectScreen } from '../support/inspectScreen';
import { expect, test } from './fixtures';

test('a crew’s Saturday and its day away are kept, and noise is warned of', async ({
  app,
  page,
  account,
  openPlan,
}) => {
  const plan = await openPlan({ codes: ['tiling', 'wallpaper'], startDate: '2027-03-11' });
  await app.inProcess('Tiling', async () => {
    await app.button(/^Crew’s days/).click();
    await page.getByRole('switch', { name: 'Works Saturdays' }).click();
    await expect(app.sheet.getByRole('status')).toContainText(/Thu.11.Mar.–.Sat.13.Mar/);
    await app.field('Add a day that the crew is away').fill('2027-03-12');
    await expect(app.sheet.getByRole('status')).toContainText(/Mon.15.Mar/);
    await app.sheetButton('Done').click();
    await expect(app.text('Most buildings forbid noisy work')).toBeVisible();
    await app.button('Work on weekdays only').click();
    await expect(app.text('Most buildings forbid noisy work')).toBeHidden();
  });
  await app.button('Save').click();
  await expect
    .poll(async () => (await account.processes(plan.id))[0])
    .toMatchObject({ end: '2027-03-16', awayDates: ['2027-03-12'], worksSaturdays: false });
});

test('a warning that only strict order gives offers the flexible plan', async ({
  app,
  account,
  openPlan,
}) => {
  await openPlan({ codes: ['demolition', 'plumbing', 'electrical'] });
  await app.pin('Electrical wiring', '2027-03-10');
  await app.button('Save').click();
  await app.sheetButton('Make the plan flexible').click();
  await expect(app.text('No new warnings.')).toBeVisible();
  await app.sheetButton('Save').click();
  await expect.poll(async () => (await account.plans())[0].arrangement).toBe('flexible');
});

for (const language of ['en', 'ko'] as const) {
  test.describe(language, () => {
    test.use({ language });
    const { t, processName } = formatFor(language);
    const nameOf = (code) => processName({ code, name: '', secondVisit: false });

    test('a short visit joins another day, and the floor goes first', async ({
      app,
      page,
      account,
      openPlan,
    }) => {
      const plan = await openPlan();
      const look = (name) => inspectScreen(page, `site-${name}-${language}`);
      await page.getByRole('listitem').getByText(nameOf('electrical'), { exact: true }).click();
      await app.button(new RegExp(`^${t('site.crew.title')}`)).click();
      await page.getByRole('radio', { name: t('site.sharing.short') }).click();
      await app.field(t('site.sharing.time')).fill('오후 2시 반');
      await app.sheetButton(t('site.sharing.sameDayAs')).click();
      await look('same-day');
      await app.sheetButton(new RegExp(`^${nameOf('demolition')}`)).click();
      await expect(app.field(t('site.sharing.time'))).toHaveValue('14:30');
      await look('crew');
      await app.sheetButton(t('common.done')).click();
      await look('process');
      await app.button(t('process.backToSchedule')).click();

      await app.button(new RegExp(`^${t('site.arrangement.title')}`)).click();
      await page.getByRole('switch', { name: t('site.arrangement.floorFirst') }).click();
      await expect(page.getByRole('radio', { name: t('site.arrangement.flexible') })).toBeChecked();
      await look('arrangement');
      await app.sheetButton(t('common.done')).click();
      await app.button(t('common.save')).click();

      await expect.poll(async () => (await account.plans())[0].arrangement).toBe('flexible');
      const saved = Object.fromEntries(
        (await account.processes(plan.id)).map((it) => [it.code, it]),
      );
      expect(saved.electrical).toMatchObject({ start: '2027-03-08', visitTime: '14:30' });
      expect(saved.wallpaper.start >= saved.flooring.waitUntil).toBe(true);
    });
  });
}
