import { starterSets } from '@chagok/scheduler';
import { expect, test } from '../core/fixtures';
import { docImage, docShot } from './docShot';

test.use({ now: '2027-04-09T09:00:00+09:00' });

test('the handover guide', async ({ app, page, openPlan }) => {
  await openPlan({
    name: '우리 집',
    codes: starterSets.wholeHome,
    startDate: '2027-04-26',
    address: '101동 1203호',
    workHours: '평일 09:00~17:00',
    siteContact: '010-2000-0000',
  });
  await app.button(/^What to do next/).click();
  await app.sheet.getByRole('checkbox').first().click();
  await expect(app.sheet.getByRole('checkbox').first()).toBeChecked();
  await docShot(page, 'todos');
  await app.sheetButton('Close').click();

  await app.button('Share schedule').click();
  await app.sheet.getByRole('checkbox', { name: 'In Korean' }).click();
  for (const tab of ['Picture', 'Notice']) {
    await page.getByRole('tab', { name: tab }).click();
    const [image] = await Promise.all([
      page.waitForEvent('download'),
      app.sheetButton('Share image').click(),
    ]);
    await docImage(await image.path(), `page-${tab.toLowerCase()}`, 794);
  }
});
