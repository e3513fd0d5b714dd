import { catalogueEntry } from '@chagok/scheduler';
import { choosePhotos, jpegs, loadedImages } from '../defects/defectActions';
import { screenshot } from '../support';
import { formatFor } from '../support/appWords';
import { expect, test } from './fixtures';

for (const language of ['en', 'ko']) {
  test.describe(language, () => {
    test.use({ language, standIn: true, now: '2027-03-02T09:00:00+09:00' });
    const { t, date, range, krw } = formatFor(language);
    const nameOf = (code) => catalogueEntry(code).name[language];

    test('a renovation is planned, slips twice, overspends, has defects shared, and is erased', async ({
      app,
      page,
      device,
      backend,
      newDevice,
      problems,
    }) => {
      test.slow();
      const look = (name, on = page) => screenshot(on, `story-${name}-${language}`);
      const row = (code) =>
        page.getByRole('listitem').filter({ has: page.getByText(nameOf(code), { exact: true }) });
      const dock = (name) => page.getByRole('tab', { name: t(`common.dock.${name}`) }).click();
      const saveAndTell = async (newDates) => {
        await app.button(t('common.save')).click();
        await expect(app.sheet).toContainText(newDates);
        await app.sheetButton(t('common.done')).click();
      };

      await page.goto('/');
      await expect(device.signInButton).toBeVisible();
      await look('01-sign-in');
      await device.signInWithPopup();
      await app.button(t('plans.create')).click();
      await app.field(t('planForm.name')).fill(language === 'ko' ? '우리 집' : 'Our flat');
      await app.field(t('planForm.startDate')).fill('2027-03-08');
      await app.field(t('planForm.budget')).fill('700만');
      await app.button(t('common.area', { area: 84 })).click();
      await app.button(t('common.save')).click();
      await app.button(t('picker.set.wallpaperAndFloor')).click();
      await look('02-picker');
      await app.button(t('picker.arrange')).click();
      await app.text(t('estimates.unpriced', { count: 5 })).click();
      await app.field(nameOf('wallpaper')).fill('260만');
      await app.field(nameOf('flooring')).fill('4,200,000');
      await look('03-estimates');
      await app.button(t('common.done')).click();
      await look('04-suggested');
      await app.button(t('common.save')).click();
      await expect(row('flooring')).toContainText(date('2027-03-15'));

      // The first crew comes a day late.
      await device.wakeOn('2027-03-09');
      await expect(row('protection')).toContainText(t('schedule.overdue'));
      await look('05-overdue');
      await app.button(t('schedule.now.doing')).first().click();
      await app.button(t('schedule.now.done')).click();
      await expect(row('protection')).toContainText(t('common.status.done'));
      await look('06-slipped');
      await saveAndTell(range('2027-03-11', '2027-03-12'));

      // Demolition runs a day over.
      await device.wakeOn('2027-03-10');
      await app.button(t('schedule.now.doing')).click();
      await expect(row('demolition')).toContainText(t('common.status.doing'));
      await device.wakeOn('2027-03-12');
      await app.button(t('process.extendToToday')).click();
      await page.getByRole('tab', { name: t('schedule.tab.bars') }).click();
      await look('07-bars');
      await saveAndTell(range('2027-03-15', '2027-03-16'));
      await page.getByRole('tab', { name: t('schedule.tab.calendar') }).click();
      await look('08-calendar');

      await dock('budget');
      await look('09-no-expenses');
      await app.button(t('budget.add')).click();
      await app.field(t('budget.amount')).fill('45만');
      await look('10-expense');
      await app.sheetButton(t('common.save')).click();
      await expect(app.text(t('budget.overBudget', { amount: krw(250_000) }))).toBeVisible();
      await look('11-overspent');

      await backend.advanceClock(10 * 86_400_000);
      await dock('defects');
      await look('12-no-defects');
      await app.button(t('defects.add')).click();
      await choosePhotos(page, await jpegs(2), t('defects.photos.library'));
      await expect(app.text(t('defects.photos.label', { count: 2, limit: 10 }))).toBeVisible();
      await app.field(t('defects.location')).fill(language === 'ko' ? '안방 벽' : 'Bedroom wall');
      await look('13-defect');
      await app.sheetButton(t('common.save')).click();
      await app.button(t('defects.share.open')).click();
      await app.sheet.getByRole('checkbox').last().check();
      await app.sheetButton(t('defects.share.create')).click();
      const url = await page.getByText(/\/s\/[\w-]{22}$/).innerText();
      await look('14-link');
      await app.sheetButton(t('common.close')).click();
      await look('15-defects');

      const { page: worker } = await newDevice();
      await worker.goto(url);
      await expect.poll(() => loadedImages(worker)).toBe(2);
      await look('16-shared', worker);

      await app.button(t('common.back')).click();
      await app.button(t('plans.settings')).click();
      await look('17-settings');
      await app.button(t('settings.deletion.open')).click();
      const word = t('settings.deletion.word');
      await app.field(t('settings.deletion.label', { word })).fill(word);
      await look('18-delete');
      await app.sheetButton(t('settings.deletion.confirm')).click();
      await expect(app.text(t('signIn.deleted'))).toBeVisible();
      problems.allowStatus(410);
      expect((await worker.reload()).status()).toBe(410);
    });
  });
}
