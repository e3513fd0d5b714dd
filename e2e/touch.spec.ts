import type { Locator } from '@playwright/test';
import { starterSets } from '@chagok/scheduler';
import { expect, test } from './core/fixtures';

test.use({ hasTouch: true });

/** Puts a finger on the target, moves it by each step in turn, and lifts it. */
async function touch(target: Locator, steps: { x: number; y: number }[] = []) {
  const box = await target.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const session = await target.page().context().newCDPSession(target.page());
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x, y });
  for (const step of steps) await send('touchMove', { x: x + step.x, y: y + step.y });
  await send('touchEnd');
}

test('each tap acts once, and what was being typed is kept', async ({ app, openPlan, account }) => {
  const plan = await openPlan();
  await app.row('Demolition').getByRole('button').tap();
  await app.button('Work days: one more').tap();
  await app.button('Work days: one more').tap();
  await expect(app.field('Work days')).toHaveValue('4');

  await app.field('Notes').fill('Gate code 1234');
  await app.button('Back to schedule').tap();
  await expect
    .poll(async () => (await account.request('GET', `/plans/${plan.id}/processes`))[0].notes)
    .toBe('Gate code 1234');

  await app.button('Undo').tap();
  await expect(app.row('Demolition')).toContainText('3 work days');
});

test('a date typed on a keyboard counts when a finger saves', async ({ app, openPlan, page }) => {
  await openPlan({}, 'budget');
  await app.button('Add expense').tap();
  await app.field('Amount').fill('5000');
  await app.field('Date').focus();
  await page.keyboard.type('0203');
  await app.sheetButton('Save').tap();
  await expect(app.text('Wed 3 Feb')).toBeVisible();
});

test('a finger that slides off a button, or scrolls, presses nothing', async ({
  app,
  openPlan,
}) => {
  await openPlan({ codes: starterSets.wholeHome });
  await touch(app.button(/^Menu for/), [{ x: -60, y: 0 }]);
  const row = app.rows.nth(3);
  const { y } = await row.boundingBox();
  await touch(
    row,
    [-40, -80, -120].map((up) => ({ x: 0, y: up })),
  );
  await expect.poll(async () => (await row.boundingBox()).y).toBeLessThan(y - 50);
  await expect(app.sheet).toHaveCount(0);
});
