import { button } from './defects/defectActions';
import { SAMPLES, seedRecords } from './defects/seedRecords';
import { expect, test } from './support';
import { formatFor } from './support/appWords';
import { inspectScreen } from './support/inspectScreen';

const SETUPS = [
  { name: 'ko-320', language: 'ko', largeText: false },
  { name: 'en-320-large', language: 'en', largeText: true },
] as const;

for (const { name, language, largeText } of SETUPS) {
  test.describe(name, () => {
    test.use({ language, viewport: { width: 320, height: 640 } });

    test('budget, defects and settings fit a small screen', async ({ page, device, account }) => {
      test.slow();
      const { t } = formatFor(language);
      const sample = SAMPLES[language];
      const inspect = (screen: string) => inspectScreen(page, `${screen}-${name}`, { largeText });
      const close = () => button(page, t('common.close')).click();
      await device.signIn({ path: `/plan/${await seedRecords(account, sample)}/budget` });
      await expect(page.getByText(sample.memos[0])).toBeVisible();
      await inspect('budget');
      await button(page, new RegExp(sample.memos[0])).click();
      await inspect('expense');
      await close();

      await page.getByRole('tab', { name: t('common.dock.defects') }).click();
      await button(page, new RegExp(sample.locations[0])).click();
      await inspect('defect');
      await button(page, t('defects.photos.one', { number: 1 })).click();
      await inspect('photo');
      await close();
      await close();
      await button(page, t('defects.share.open')).click();
      await page.getByRole('checkbox', { name: t('defects.share.allOpen') }).check();
      await inspect('share');
      await button(page, t('defects.share.create')).click();
      await expect(button(page, t('defects.share.copy'))).toBeVisible();
      await inspect('link');
      await close();
      await inspect('defects');
      await page.getByText(t('defects.share.revoke'), { exact: true }).click();
      await inspect('revoke');

      await page.goto('/settings');
      await expect(page.getByText(sample.offDay, { exact: true })).toBeVisible();
      await inspect('settings');
      await button(page, t('settings.offDays.add')).click();
      await inspect('off-day');
      await close();
      await button(page, t('settings.deletion.open')).click();
      await inspect('delete-account');
    });
  });
}
