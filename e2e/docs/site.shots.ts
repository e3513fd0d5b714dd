import { expect, test } from '../core/fixtures';
import { docShot } from './docShot';

test('A crew’s days', async ({ app, page, openPlan }) => {
  await openPlan();
  await app.row('Wallpaper').getByRole('button').first().click();
  await app.button(/^Crew’s days/).click();
  await page.getByRole('switch', { name: 'Works Saturdays' }).click();
  await app.field('Add a day that the crew is away').fill('2027-03-18');
  await expect(app.sheet.getByText(/^Away on/)).toBeVisible();
  await docShot(page, 'crew-days');
});
