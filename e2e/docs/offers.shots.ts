import { starterSets } from '@chagok/scheduler';
import { expect, test } from '../core/fixtures';
import { docShot } from './docShot';

test.use({ now: '2027-02-22T09:00:00+09:00' });

test('Fewest calls', async ({ app, page, openPlan }) => {
  await openPlan({ codes: starterSets.wholeHome, pins: { bathroom: '2027-04-01' } });
  await app.inProcess('Tiling', async () => {
    await app.button('Work days: one more').click();
    await app.button('Work days: one more').click();
  });
  await app.button(/^Call 1 other crew instead/).click();
  await docShot(page, 'fewest-calls');
});

test('Finish sooner', async ({ app, page, openPlan }) => {
  await openPlan({ codes: starterSets.wholeHome, moveInDate: '2027-04-08' });
  await app.button(/^Finish up to/).click();
  await expect(app.sheet.getByRole('radio')).toHaveCount(3);
  await docShot(page, 'finish-sooner');
});
