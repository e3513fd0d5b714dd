import { readFile } from 'node:fs/promises';
import { expect, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('a save that moves dates lists who to tell, old date → new', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan({
    details: { flooring: { contactName: 'Floor crew', contactPhone: '010-2000-0000' } },
  });
  await app.pin('Wallpaper', '2027-03-22');
  await app.button('Save').click();
  await expect(app.sheet).toContainText(
    /2 crews left.*Wed 17 Mar – Thu 18 Mar\s→ Mon 22 Mar – Tue 23 Mar.*Mon 22 Mar\s→ Thu 25 Mar/,
  );
  await expect(app.sheetButton(/^Call/)).toHaveAccessibleName('Call: Flooring');
  await expect(app.sheetButton(/^Text/)).toHaveCount(2);
  await app.sheetButton('Copy: Flooring').click();
  expect(await clipboard(page)).toBe(
    '[Our flat] Flooring has moved from Mon 22 Mar to Thu 25 Mar. Does that work for you?',
  );
});

test('the copied schedule has the saved dates and the noisy days', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan({ codes: ['demolition', 'wallpaper'] });
  await app.pin('Wallpaper', '2027-03-22');
  await app.button('Share schedule').click();
  await page.getByRole('tab', { name: 'Text' }).click();
  await expect(app.sheet).toContainText('These are the saved dates');
  await app.sheetButton('Copy as text').click();
  await expect(app.text('Copied')).toBeVisible();
  expect(await clipboard(page)).toMatch(
    /2\. Wallpaper: Wed 10 Mar – Thu 11 Mar\n.*\n\nNoisy days: Mon 8 Mar – Tue 9 Mar$/,
  );
});

test('calendar events keep their ids from one export to the next', async ({
  app,
  openPlan,
  page,
}) => {
  await openPlan({ codes: ['wallpaper'] });
  const exported = async () => {
    await app.button('Share schedule').click();
    await page.getByRole('tab', { name: 'Text' }).click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.sheetButton(/^Export/).click(),
    ]);
    await app.sheetButton('Close').click();
    return readFile(await download.path(), 'utf8');
  };
  const first = await exported();
  await app.pin('Wallpaper', '2027-03-22');
  await app.button('Save').click();
  await app.sheetButton('Done').click();
  const second = await exported();
  expect(second).toContain('DTSTART;VALUE=DATE:20270322\r\nDTEND;VALUE=DATE:20270324');
  expect(second.match(/^UID:.+/gm)).toEqual([first.match(/^UID:.+/m)[0]]);
});
