import { catalogue, starterSets } from '@chagok/scheduler';
import { formatFor } from '../support/appWords';
import { inspectScreen } from '../support/inspectScreen';
import { expect, test } from './fixtures';

const SETUPS = [
  { language: 'en', width: 390, height: 844, largeText: false },
  { language: 'ko', width: 390, height: 844, largeText: false },
  { language: 'en', width: 320, height: 640, largeText: false },
  { language: 'ko', width: 320, height: 640, largeText: false },
  { language: 'en', width: 390, height: 844, largeText: true },
];

for (const { language, largeText, ...viewport } of SETUPS) {
  const setup = `${language}-${viewport.width}${largeText ? '-large' : ''}`;
  test.describe(setup, () => {
    test.use({ language, viewport, now: '2027-04-28T09:00:00+09:00' });
    const { t, processName } = formatFor(language);
    const nameOf = (code) => processName({ code, name: '', secondVisit: false });
    const looker = (page) => (name) => inspectScreen(page, `${name}-${setup}`, { largeText });

    test('every screen and sheet of the core job is accessible and fits', async ({
      app,
      page,
      account,
      device,
    }) => {
      test.slow();
      const look = looker(page);
      const row = (code) => page.getByRole('listitem').getByText(nameOf(code), { exact: true });
      const close = () => app.sheetButton(t('common.close')).click();
      await device.signIn();
      await expect(app.text(t('plans.empty'))).toBeVisible();
      await look('plans-empty');
      await app.button(t('plans.create')).click();
      await app.field(t('planForm.budget')).fill('3800만');
      await app.field(t('planForm.area')).fill('32평');
      await app.button(t('common.save')).click();
      await look('plan-form');
      await app.button(t('common.back')).click();
      await app.sheetButton(t('common.discard')).click();

      await account.seedPlan({
        name: language === 'ko' ? '우리 집 리모델링' : 'Our flat',
        codes: starterSets.wholeHome.slice(0, 14),
        areaM2: 84.9,
        moveInDate: '2027-06-25',
        details: {
          protection: { status: 'done', estimateKrw: 300_000 },
          demolition: { status: 'doing', estimateKrw: 2_800_000 },
          tiling: { estimateKrw: 4_200_000, paidKrw: 400_000, contactPhone: '010-2000-0000' },
          flooring: { estimateKrw: 3_800_000, contactPhone: '010-2000-0000' },
        },
      });
      await account.seedPlan({
        name: language === 'ko' ? '부모님 댁 욕실' : 'Parents’ bathroom',
        startDate: '2027-09-06',
        budgetKrw: 5_000_000,
      });
      await device.foreground();
      await expect(app.text(t('plans.limit'))).toBeVisible();
      await look('plans');
      await app.text(t('plans.progress')).first().click();
      await expect(row('kitchen')).toBeVisible();
      await look('timeline');

      await row('flooring').click();
      await app.field(t('process.pin')).fill('2027-06-03');
      await expect(app.button(t('process.unpin'))).toBeVisible();
      await look('process');
      await app.field(t('process.notes')).scrollIntoViewIfNeeded();
      await look('process-details');
      await app.button(t('process.adjust')).click();
      await look('wait-and-order');
      await close();
      await app.button(t('process.backToSchedule')).click();
      await row('flooring').evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await look('timeline-draft');
      await app.button(t('common.save')).click();
      await look('warnings');
      await app.sheetButton(t('risks.saveAnyway')).click();
      await expect(app.text(t('crews.title'))).toBeVisible();
      await look('tell-crews');
      await close();
      await app.button(t('crews.share')).click();
      await look('share-schedule');
      await close();
      await app.button(t('schedule.add.open')).click();
      await look('add-process');
      await close();

      const menu = async (item) => {
        await page.getByRole('button', { name: /^Menu for|메뉴$/ }).click();
        await app.sheetButton(t(`plans.menu.${item}`)).click();
      };
      await menu('estimates');
      await look('estimates');
      await app.button(t('common.done')).click();
      await menu('pick');
      await look('picker');
      await app.button(t('common.back')).click();
      await menu('delete');
      await look('delete-plan');
    });

    test('the smallest and the largest plan fit', async ({ page, account, device }) => {
      const small = await account.seedPlan({ codes: ['wallpaper'], startDate: '2027-05-10' });
      const large = await account.seedPlan({
        name: '가'.repeat(40),
        codes: catalogue.map(({ code }) => code),
        workDays: { carpentry: 60 },
        budgetKrw: 0,
        details: { consent: { estimateKrw: 10_000_000_000 } },
      });
      await device.signIn({ path: `/plan/${small.id}/schedule` });
      await expect(page.getByRole('listitem')).toHaveCount(1);
      await looker(page)('timeline-1');
      await page.goto(`/plan/${large.id}/schedule`);
      await expect(page.getByRole('listitem')).toHaveCount(catalogue.length);
      await looker(page)('timeline-28');
    });
  });
}
